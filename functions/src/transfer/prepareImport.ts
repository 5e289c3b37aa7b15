import type { ImportRequest } from '@corklight/core/transfer/imports';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { consumeQuota } from '../platform/quotas';
import { readMemberRecords } from './importStore';
import { assertAccountCapacity } from './planning/assertAccountCapacity';
import { planImport } from './planning/planImport';
import { readImportFile } from './reading/readImportFile';
import { IMPORT_QUOTA } from './transferQuotas';

/** Plans `request` against the member's current records. Writes no records. */
export async function prepareImport(userId: string, request: ImportRequest) {
  await consumeQuota(IMPORT_QUOTA, { userId });
  const file = readImportFile(Buffer.from(request.content, 'base64'), request);
  const [records, catalog] = await Promise.all([readMemberRecords(userId), getCatalogIndex()]);
  const plan = planImport(file, { userId, today: request.today, records, catalog });
  assertAccountCapacity(records, plan.changes);
  return { ...plan, records };
}
