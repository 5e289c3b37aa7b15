import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { getEntryWine } from '@corklight/core/list_scans/entryWine';
import type { ListScan } from '@corklight/core/list_scans/listScan';
import { formatCount } from '@corklight/core/text';
import { format } from 'date-fns/format';
import upperFirst from 'lodash/upperFirst';
import uniq from 'lodash/uniq';
import { joinDetails } from '../../utils/joinDetails';

const PREVIEW_ENTRY_COUNT = 3;

/** The member's name for the list, or else "Steak, Saturday evening". */
export function getListTitle({ name, meal, createdAt }: ListScan): string {
  const occasion = format(createdAt, 'EEEE B').replace(/ (in the|at) /, ' ');
  return name ?? (meal ? `${upperFirst(meal)}, ${occasion}` : occasion);
}

/** "9 Jan 2027 · 19 wines · Prosecco, Champagne, Gavi…" */
export function describeListContents({ createdAt, entries }: ListScan): string {
  const firstWines = entries
    .slice(0, PREVIEW_ENTRY_COUNT)
    .flatMap(entry => getEntryWine(entry) ?? []);
  const styleNames = uniq(firstWines.map(wine => getWineStyle(wine).name)).join(', ');
  return joinDetails(
    format(createdAt, 'd MMM yyyy'),
    formatCount(entries.length, 'wine'),
    styleNames && entries.length > PREVIEW_ENTRY_COUNT ? `${styleNames}…` : styleNames,
  );
}
