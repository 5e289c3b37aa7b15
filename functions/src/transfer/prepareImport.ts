import type { ImportRequest } from '@corklight/core/transfer/imports';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { readMemberRecords } from './importStore';
import { planImport } from './planning/planImport';
import { readImportFile } from './reading/readImportFile';

/** Plans `request` against the member's current records. Writes nothing. */
export async function prepareImport(userId: string, request: ImportRequest) {
  const file = readImportFile(Buffer.from(request.content, 'base64'), request);
  const [records, catalog] = await Promise.all([readMemberRecords(userId), getCatalogIndex()]);
  return { ...planImport(file, { userId, today: request.today, records, catalog }), records };
}
