import type { WineSummary } from '@corklight/core/wine';
import type { WineMatcher } from '../../matching/wineMatcher';
import type { ParsedListEntry } from '../../services/listParsing';
import type { PageEntry } from './entries/buildEntries';

export function matchEntry<WineRecord extends WineSummary>(
  entry: PageEntry,
  matcher: WineMatcher<WineRecord>,
): ParsedListEntry<WineRecord> {
  const { rawText, name, prices, price, glassPrice, bottlePrice, vintage, isNonVintage } = entry;
  const wine = matcher.matchText({ text: `${name} ${entry.details}`, type: entry.statedType });
  const type = wine?.type ?? entry.type;
  return {
    rawText,
    name,
    prices,
    price,
    glassPrice,
    bottlePrice,
    vintage,
    isNonVintage,
    type,
    wine,
  };
}
