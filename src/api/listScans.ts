import { COLLECTIONS } from '@corklight/core/collections';
import {
  correctListEntryContract,
  deleteListScanContract,
  listProgressSchema,
  listScanSchema,
  parseWineListContract,
  renameListScanContract,
  setListMealContract,
  type ListPage,
  type ListScan,
} from '@corklight/core/list_scans/listScan';
import noop from 'lodash/noop';
import { callFunction } from './callFunction';
import { fetchDocument } from './documents';
import { streamFunction } from './streamFunction';

/** Longer than the server's timeout for the model. */
const RERANKING_TIMEOUT_MS = 75_000;

export async function parseWineList(
  images: string[],
  meal: string,
  onProgress: (completedPageCount: number) => void,
): Promise<ListScan> {
  const { listScan } = await streamFunction(
    parseWineListContract,
    { images, meal },
    { chunkSchema: listProgressSchema, onChunk: chunk => onProgress(chunk.completedPageCount) },
  );
  return listScan;
}

export async function retakeListPage(retake: ListPage, image: string): Promise<ListScan> {
  const { listScan } = await streamFunction(
    parseWineListContract,
    { images: [image], retake },
    { chunkSchema: listProgressSchema, onChunk: noop },
  );
  return listScan;
}

export function fetchListScan(listScanId: string): Promise<ListScan | null> {
  return fetchDocument(COLLECTIONS.listScans, listScanId, listScanSchema);
}

export async function setListMeal(listScanId: string, meal: string): Promise<ListScan> {
  return (await callFunction(setListMealContract, { listScanId, meal }, RERANKING_TIMEOUT_MS))
    .listScan;
}

export async function correctListEntry(
  listScanId: string,
  entryIndex: number,
  wineId: string | null,
): Promise<ListScan> {
  const request = { listScanId, entryIndex, wineId };
  return (await callFunction(correctListEntryContract, request, RERANKING_TIMEOUT_MS)).listScan;
}

export async function renameListScan(listScanId: string, name: string): Promise<ListScan> {
  return (await callFunction(renameListScanContract, { listScanId, name })).listScan;
}

export async function deleteListScan(listScanId: string): Promise<void> {
  await callFunction(deleteListScanContract, { listScanId });
}
