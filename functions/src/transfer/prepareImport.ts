import type { ImportRequest } from '@corklight/core/transfer/imports';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { deriveId } from '../platform/deriveId';
import { consumeQuota } from '../platform/quotas';
import { listImports } from './importStore';
import { assertAccountCapacity } from './planning/assertAccountCapacity';
import { planImport } from './planning/planImport';
import { readMemberProfile, readMemberRecords } from './readMemberRecords';
import { IMPORT_QUOTA } from './transferQuotas';

/** Plans `request` against the member's current records. Writes no records. */
export async function prepareImport(userId: string, request: ImportRequest) {
  const { content, encoding, today } = request;
  await consumeQuota(IMPORT_QUOTA, { userId });
  const catalog = await getCatalogIndex();
  // Imported on first use, so that the other functions load no file reader.
  const { readImportFile } = await import('./reading/readImportFile');
  const file = await readImportFile(Buffer.from(content, encoding ?? 'base64'), request, catalog);
  const fileHash = file.backup?.id ?? deriveId(content);
  const [records, imports] = await Promise.all([readMemberRecords(userId), listImports(userId)]);
  const sameFileImportIds = imports
    .filter(record => record.fileHash === fileHash)
    .map(({ id }) => id);
  const profile = file.backup && (await readMemberProfile(userId));
  const plan = planImport(file, {
    userId,
    today,
    records,
    profile,
    catalog,
    sameFileImportIds,
    answers: request,
  });
  assertAccountCapacity(records, plan.changes, profile);
  return { ...plan, fileHash };
}
