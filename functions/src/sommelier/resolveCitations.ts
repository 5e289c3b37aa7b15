import {
  EMPTY_LINKED_TEXT,
  linkedWineSchema,
  type LinkedText,
  type ReplyChunk,
} from '@corklight/core/sommelier/chat';
import { normalizeText } from '@corklight/core/text';
import { formatWineTitle } from '@corklight/core/wine';
import { REASONING_END_TAG } from '../services/chat';
import type { Citations } from './prompt/citations';

export const UNKNOWN_WINE_TEXT = '(a wine that isn’t in the catalog)';

/** Matches `[[anything]]`, and the `[w1]` that small models write, with the whitespace before it. */
const CITATION = /(\s*)(?:\[\[([^[\]\n]{0,80})\]\]|\[([was]\d+)\])/gi;
/** Matches the end of a text that the next chunk could complete to a CITATION. */
const PARTIAL_CITATION = /\s*(?:\[\[[^[\]\n]{0,80}\]?|\[(?:[was]\d*)?)?$/i;
const LINK_ID = /^[as]\d+$/;
const SENTENCE_END = /[.!?。][”")]?$|\]$/;

/** Moves the chunk boundaries so that none is inside a citation. Drops an unfinished last citation. */
async function* alignChunks(chunks: AsyncIterable<string>) {
  let buffer = '';
  for await (const chunk of chunks) {
    // The app renders no Markdown, and models add emphasis despite their instructions.
    buffer = chunk === REASONING_END_TAG ? chunk : buffer + chunk.replaceAll('*', '');
    const completeLength = buffer.search(PARTIAL_CITATION);
    yield buffer.slice(0, completeLength);
    buffer = buffer.slice(completeLength);
  }
}

/** Returns what replaces a citation and the `space` before it. */
function formatCitation(
  citationId: string,
  space: string,
  precedingText: string,
  citations: Citations,
): string {
  const wine = citations.wines.get(citationId);
  const link = citations.links.get(citationId);
  const title = wine ? formatWineTitle(wine) : link?.title;
  if (!title) {
    return LINK_ID.test(citationId) ? '' : space + UNKNOWN_WINE_TEXT;
  }
  const isFootnote = link?.kind === 'article' && SENTENCE_END.test(precedingText);
  const followsTitle =
    !SENTENCE_END.test(precedingText) &&
    normalizeText(precedingText).endsWith(normalizeText(title));
  return isFootnote || followsTitle ? '' : space + title;
}

/** Returns a function that resolves the consecutive chunks of one reply. */
function createChunkResolver(citations: Citations) {
  const citedIds = new Set<string>();
  let precedingText = '';
  return (chunk: string): LinkedText => {
    const previousCount = citedIds.size;
    const text = chunk.replace(
      CITATION,
      (_match, space, doubleBracketId, singleBracketId, offset) => {
        const citationId = normalizeText(doubleBracketId ?? singleBracketId);
        citedIds.add(citationId);
        return formatCitation(citationId, space, precedingText + chunk.slice(0, offset), citations);
      },
    );
    precedingText += chunk;
    const newIds = [...citedIds].slice(previousCount);
    return {
      text,
      wines: newIds
        .flatMap(id => citations.wines.get(id) ?? [])
        .map(wine => linkedWineSchema.parse(wine)),
      links: newIds.flatMap(id => citations.links.get(id) ?? []),
    };
  };
}

/** Replaces each citation in `chunks` with its title. Only an offered id yields a link, and only once. */
export async function* resolveCitations(
  chunks: AsyncIterable<string>,
  citations: Citations,
): AsyncGenerator<ReplyChunk> {
  let resolveChunk = createChunkResolver(citations);
  for await (const chunk of alignChunks(chunks)) {
    if (chunk === REASONING_END_TAG) {
      resolveChunk = createChunkResolver(citations);
      yield { ...EMPTY_LINKED_TEXT, isRestart: true };
    } else if (chunk !== '') {
      yield resolveChunk(chunk);
    }
  }
}
