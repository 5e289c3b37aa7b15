import { IMPORTED_COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { EMPTY_PROFILE, type MemberRecords, type StoredRecord } from './memberRecords';
import { listCreations, type ChangesByTable, type ImportTableName } from './recordChange';

/** Each import reads the member's records into memory. */
const RECORD_LIMITS: Record<ImportTableName, { maxCount: number; noun: string }> = {
  cellarCollections: { maxCount: 500, noun: 'collections' },
  privateWines: { maxCount: 50_000, noun: 'wines of your own' },
  cellarBottles: { maxCount: 50_000, noun: 'entries' },
  tastings: { maxCount: 50_000, noun: 'entries' },
  winePhotos: { maxCount: 10_000, noun: 'photos' },
  favorites: { maxCount: 20_000, noun: 'favorites' },
};
/** The ids of all tasted wines are stored in one document, whose limit is 1 MiB. */
export const MAX_TASTED_WINES = 20_000;

function assertCount(count: number, maxCount: number, noun: string): void {
  if (count > maxCount) {
    const limit = `${maxCount.toLocaleString('en-US')} ${noun}`;
    throw new AppError('resource-exhausted', `This file would take your account past ${limit}.`);
  }
}

/** Live records and past wines. */
function isCounted({ isDeleted, fields }: StoredRecord<object>): boolean {
  return !isDeleted || ('quantity' in fields && fields.quantity === 0);
}

/** Throws if the records that `changes` create would exceed a limit of the account. */
export function assertAccountCapacity(
  records: MemberRecords,
  changes: ChangesByTable,
  { winePhotos, favoriteWineIds } = EMPTY_PROFILE,
): void {
  const recordsByTable = { ...records, winePhotos };
  for (const table of IMPORTED_COLLECTIONS) {
    const creationCount = listCreations(changes[table]).length;
    const storedCount =
      table === 'favorites'
        ? favoriteWineIds.length
        : recordsByTable[table].filter(isCounted).length;
    const { maxCount, noun } = RECORD_LIMITS[table];
    if (creationCount > 0) {
      assertCount(storedCount + creationCount, maxCount, noun);
    }
  }
  if (changes.tastings.length > 0) {
    const tastings = [...records.tastings.filter(isCounted), ...listCreations(changes.tastings)];
    const wineIds = new Set(tastings.map(tasting => tasting.fields.wineId));
    assertCount(wineIds.size, MAX_TASTED_WINES, 'tasted wines');
  }
}
