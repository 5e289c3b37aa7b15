import { estimateWine, type WineEstimateInput } from '@corklight/core/knowledge/estimateWine';
import { getStyle, type WineStyle } from '@corklight/core/knowledge/styles';
import type { EntryStyle, ListEntry } from '@corklight/core/list_scans/listScan';
import { createTaste, type Taste } from '@corklight/core/taste';
import { wineSummarySchema } from '@corklight/core/wine';
import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';
import truncate from 'lodash/truncate';
import type { ParsedListEntry } from '../services/listParsing';
import { findTasteCues, type TasteCue } from './tasteCues';

/** Keeps 600 entries within Firestore's document size limit. */
const MAX_ENTRY_TEXT_LENGTH = 200;

function truncateEntryText(text: string): string {
  return truncate(text, { length: MAX_ENTRY_TEXT_LENGTH, separator: ' ', omission: '…' });
}

function applyCue(taste: Taste, { min, max }: TasteCue): Taste {
  return createTaste(axis => clamp(taste[axis], min?.[axis] ?? 1, max?.[axis] ?? 5));
}

/** The taste of `style` within the bounds of `cues`, and another style if the cues select one. */
function estimateStyle(parsed: ParsedListEntry, style: WineStyle, cues: TasteCue[]): EntryStyle {
  const { type } = style;
  const wine: WineEstimateInput = { name: `${parsed.name} ${parsed.rawText}`, type };
  const textEstimate = estimateWine(wine);
  // The reader also knows the entry's headings, so its style prevails where the two differ.
  const { taste: typicalTaste, grapes } = textEstimate.styleId === style.id ? textEstimate : style;
  const taste = cues.reduce(applyCue, typicalTaste);
  const { styleId: cuedStyleId } = estimateWine({
    ...wine,
    name: [wine.name, ...compact(cues.map(cue => cue.styleTerm))].join(' '),
    knownTaste: taste.sweetness === typicalTaste.sweetness ? {} : { sweetness: taste.sweetness },
  });
  const styleId = cuedStyleId === textEstimate.styleId ? style.id : cuedStyleId;
  return { type, grapes, styleId, ...taste };
}

/** Converts what the reader found to a stored entry, with no pairing fit or score yet. */
export function toListEntry(parsed: ParsedListEntry, pageIndex: number): ListEntry {
  const style = getStyle(parsed.styleId);
  // The style already reflects the name, whose "Unoaked" overrides a heading "Rich and oaky".
  const cues = differenceBy(
    findTasteCues(compact([parsed.description, parsed.tasteHeading])),
    findTasteCues([parsed.name]),
    'topic',
  );
  return {
    rawText: truncateEntryText(parsed.rawText),
    name: truncateEntryText(parsed.name),
    pageIndex,
    description: parsed.description && truncateEntryText(parsed.description),
    tasteWords: cues.map(cue => cue.word),
    vintage: parsed.vintage,
    isNonVintage: parsed.isNonVintage,
    price: parsed.price,
    prices: parsed.prices,
    wineId: parsed.wine?.id ?? null,
    wine: parsed.wine && wineSummarySchema.parse(parsed.wine),
    estimatedStyle: style && estimateStyle(parsed, style, cues),
    pairingFit: null,
    score: null,
  };
}
