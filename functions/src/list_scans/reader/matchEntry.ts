import { omit } from 'lodash';
import { getWineStyle, resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineSummary } from '@corklight/core/wine';
import type { WineMatcher } from '../../matching/wineMatcher';
import type { ParsedListEntry } from '../../services/listParsing';
import type { PageEntry } from './entries/buildEntries';

export function matchEntry<WineRecord extends WineSummary>(
  { details, statedType, ...entry }: PageEntry,
  matcher: WineMatcher<WineRecord>,
): ParsedListEntry<WineRecord> {
  const text = `${entry.name} ${details}`;
  const wine = matcher.matchText({ text, type: statedType });
  const style = wine ? getWineStyle(wine) : resolveStyle({ name: text, type: entry.type });
  return {
    ...omit(entry, 'title', 'headingName'),
    type: wine?.type ?? entry.type,
    styleId: style?.id ?? null,
    wine,
  };
}
