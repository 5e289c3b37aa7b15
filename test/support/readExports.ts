import { joinAccountPages, joinCsvPages } from '@corklight/core/transfer/exports';
import { callFunction } from './callFunction';
import type { Session } from './members';

async function fetchPages(name: string, request: object, member: Session) {
  const pages = [await callFunction(name, { ...request, cursor: null }, member)];
  while (pages.at(-1).nextCursor) {
    pages.push(await callFunction(name, { ...request, cursor: pages.at(-1).nextCursor }, member));
  }
  return pages;
}

export async function exportCsv(kind: string, member: Session): Promise<string> {
  return joinCsvPages(await fetchPages('exportCsvPage', { kind }, member));
}

export async function exportAccount(member: Session): Promise<string> {
  return joinAccountPages(await fetchPages('exportAccountPage', {}, member), new Date());
}

/** The sorted lines of a CSV export, without the ids that differ between accounts. */
export function listContentRows(csv: string): string[] {
  return csv
    .replace(/private-[\w-]+|[\w-]+\.\d{13}/g, '')
    .split('\r\n')
    .sort();
}
