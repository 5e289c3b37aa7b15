import { z } from 'zod';

/** The record that a row of a Corklight export was written from. */
export const recordOriginSchema = z.object({
  /** From the file, so it is never used as a document id unless the member has that record. */
  id: z.string(),
  /** When the exported values last changed, in epoch milliseconds. */
  version: z.number(),
});
export type RecordOrigin = z.infer<typeof recordOriginSchema>;

/** One cell, because a spreadsheet would round the version if it were a number. */
export function serializeOrigin({ id, version }: RecordOrigin): string {
  return `${id}.${Math.floor(version)}`;
}

export function parseOrigin(cell: string): RecordOrigin | undefined {
  const [, id, version] = /^([\w-]{1,200})\.(\d{1,15})$/.exec(cell) ?? [];
  return id ? { id, version: Number(version) } : undefined;
}
