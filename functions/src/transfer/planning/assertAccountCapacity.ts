import { AppError } from '@corklight/core/errors';
import { formatCount } from '@corklight/core/text';
import type { AnyFields, MemberRecords } from './memberRecords';
import type { ImportPlan } from './planImport';

/** Each import reads all of the member's records into memory. */
const MAX_RECORDS_PER_TABLE = 50_000;
/** The ids of all tasted wines are stored in one document, whose limit is 1 MiB. */
export const MAX_TASTED_WINES = 20_000;

function createLimitError(limitText: string): AppError {
  return new AppError('resource-exhausted', `This file would take your account past ${limitText}.`);
}

/** Throws if the records that `changes` create would exceed a limit of the account. */
export function assertAccountCapacity(
  records: MemberRecords,
  changes: ImportPlan['changes'],
): void {
  for (const table of ['cellarBottles', 'tastings'] as const) {
    const creations = changes[table].filter(change => change.kind === 'created');
    if (creations.length === 0) {
      continue;
    }
    const liveRecords: { fields: AnyFields }[] = [
      ...records[table].filter(record => !record.isDeleted),
      ...creations,
    ];
    if (liveRecords.length > MAX_RECORDS_PER_TABLE) {
      throw createLimitError(formatCount(MAX_RECORDS_PER_TABLE, 'entry', 'entries'));
    }
    const wineIds = new Set(liveRecords.map(record => record.fields.wineId));
    if (table === 'tastings' && wineIds.size > MAX_TASTED_WINES) {
      throw createLimitError(formatCount(MAX_TASTED_WINES, 'tasted wine'));
    }
  }
}
