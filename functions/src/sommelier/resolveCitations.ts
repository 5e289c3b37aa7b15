import type { LinkedText } from '@corklight/core/sommelier/chat';
import { normalizeText } from '@corklight/core/text';
import { formatWineTitle, wineSummarySchema, type WineSummary } from '@corklight/core/wine';

export const UNKNOWN_WINE_TEXT = '(a wine that isn’t in the catalog)';

/** Matches `[[anything]]`, and the `[w1]` that small models write, with the space before it. */
const CITATION = /( ?)(?:\[\[([^[\]\n]{0,80})\]\]|\[(w\d+)\])/gi;
/** Matches the end of a text that the next chunk could complete to a CITATION. */
const PARTIAL_CITATION = / ?(?:\[\[[^[\]\n]{0,80}\]?|\[(?:w\d*)?)?$/i;

/** Moves the chunk boundaries so that none is inside a citation. Drops an unfinished last citation. */
async function* alignChunks(chunks: AsyncIterable<string>) {
  let buffer = '';
  for await (const chunk of chunks) {
    // The app renders no Markdown, and models add emphasis despite their instructions.
    buffer += chunk.replaceAll('*', '');
    const completeLength = buffer.search(PARTIAL_CITATION);
    yield buffer.slice(0, completeLength);
    buffer = buffer.slice(completeLength);
  }
}

/**
 * Replaces each citation in `chunks` with its wine's title. Only the ids in `offeredWines` yield a
 * linked wine, and each wine is linked once.
 */
export async function* resolveCitations(
  chunks: AsyncIterable<string>,
  offeredWines: Map<string, WineSummary>,
): AsyncGenerator<LinkedText> {
  const linkedWines = new Set<WineSummary>();
  let precedingText = '';
  for await (const chunk of alignChunks(chunks)) {
    const previousLinkCount = linkedWines.size;
    const text = chunk.replace(
      CITATION,
      (_match, space, doubleBracketId, singleBracketId, offset) => {
        const wine = offeredWines.get(normalizeText(doubleBracketId ?? singleBracketId));
        if (!wine) {
          return space + UNKNOWN_WINE_TEXT;
        }
        linkedWines.add(wine);
        const title = formatWineTitle(wine);
        const followsTitle = normalizeText(precedingText + chunk.slice(0, offset)).endsWith(
          normalizeText(title),
        );
        return followsTitle ? '' : space + title;
      },
    );
    precedingText += chunk;
    const wines = [...linkedWines]
      .slice(previousLinkCount)
      .map(wine => wineSummarySchema.parse(wine));
    if (text !== '' || wines.length > 0) {
      yield { text, wines };
    }
  }
}
