import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { defineContract } from '../callable';
import { AppError } from '../errors';
import { idSchema } from '../primitives';
import { normalizeText } from '../text';

/** Increment when a column or field is removed or changes its meaning. */
export const EXPORT_FORMAT_VERSION = 1;

export function assertFormatVersion(version: number): void {
  if (version > EXPORT_FORMAT_VERSION) {
    throw new AppError('invalid-argument', 'This file is from a newer version of Corklight.');
  }
}

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
const SORT_PREFIX_LENGTH = 100;

const csvKindSchema = z.enum(['cellar', 'journal']);
export type CsvKind = z.infer<typeof csvKindSchema>;
export type ExportKind = CsvKind | 'account';

export const exportCsvPageContract = defineContract(
  'exportCsvPage',
  z.object({ kind: csvKindSchema, cursor: idSchema.nullable() }),
  z.object({ header: z.string(), rows: z.array(z.string()), nextCursor: idSchema.nullable() }),
);
export type CsvPage = z.infer<typeof exportCsvPageContract.response>;

const accountCursorSchema = z.object({ collectionIndex: z.int().min(0), documentId: idSchema });
export type AccountCursor = z.infer<typeof accountCursorSchema>;

export const exportAccountPageContract = defineContract(
  'exportAccountPage',
  z.object({ cursor: accountCursorSchema.nullable() }),
  z.object({
    collections: z.record(z.string(), z.array(z.unknown())),
    nextCursor: accountCursorSchema.nullable(),
  }),
);
export type AccountPage = z.infer<typeof exportAccountPageContract.response>;

/** Joins `pages` into one CSV file, with the rows ordered by their leading columns. */
export function joinCsvPages(pages: CsvPage[]): string {
  const rows = sortBy(
    pages.flatMap(page => page.rows),
    row => normalizeText(row.slice(0, SORT_PREFIX_LENGTH)),
  );
  return `${BYTE_ORDER_MARK}${[pages[0].header, ...rows].join('\r\n')}\r\n`;
}

export function joinAccountPages(pages: AccountPage[], exportedAt: Date): string {
  const collections: AccountPage['collections'] = {};
  for (const [name, documents] of pages.flatMap(page => Object.entries(page.collections))) {
    collections[name] = (collections[name] ?? []).concat(documents);
  }
  // Each page lists the catalog wines of its own records.
  collections.wines &&= uniqBy(collections.wines, 'id');
  const file = { format: 'corklight', version: EXPORT_FORMAT_VERSION, exportedAt, collections };
  return JSON.stringify(file, null, 2);
}
