import { AppError } from '@corklight/core/errors';
import {
  NO_WINE_LIST_MESSAGE,
  type ListEntry,
  type ListPage,
  type ListScan,
} from '@corklight/core/list_scans/listScan';
import { clearPairingFit } from '@corklight/core/list_scans/mealFit';
import { requireCatalogWine } from '../bottle_scans/bottleScans';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { consumeQuota } from '../platform/quotas';
import type { ChatService } from '../services/chat';
import type { ListParsingService } from '../services/listParsing';
import type { Services } from '../services/services';
import {
  createListScan,
  markListScanFailed,
  readOwnListScan,
  updateListScan,
} from './listScanStore';
import { LIST_PHOTO_QUOTA, RERANKING_QUOTA } from './quotas';
import { ratePairings } from './ratePairings';
import { replacePage } from './replacePage';
import { toListEntry } from './toListEntry';

const MISSING_ENTRY_MESSAGE = 'That entry isn’t on this list.';

interface PhotoUpload {
  userId: string;
  images: Buffer[];
  onProgress(completedPageCount: number): void;
}

async function parsePhotos(listParsing: ListParsingService, { images, onProgress }: PhotoUpload) {
  onProgress(0);
  const catalog = await getCatalogIndex();
  const parsedList = await listParsing.parseList(images, catalog.entries, onProgress);
  if (parsedList.entries.length === 0) {
    throw new AppError('failed-precondition', NO_WINE_LIST_MESSAGE);
  }
  return parsedList;
}

export async function scanWineList(
  { listParsing, chat }: Services,
  upload: PhotoUpload,
  meal: string | null,
): Promise<ListScan> {
  const { userId, images } = upload;
  await consumeQuota(LIST_PHOTO_QUOTA, { userId }, images.length);
  const listScanId = await createListScan(userId, meal);
  try {
    const parsedList = await parsePhotos(listParsing, upload);
    const entries = parsedList.entries.map(entry => toListEntry(entry, entry.pageIndex));
    const setPairingFit = await ratePairings(chat, meal, entries);
    return await updateListScan(userId, listScanId, () => ({
      entries: entries.map(setPairingFit),
      pageStatuses: parsedList.pageStatuses,
      currency: parsedList.currency,
    }));
  } catch (error) {
    await markListScanFailed(userId, listScanId);
    throw error;
  }
}

/** A photo with no wines is refused, and leaves the list unchanged. */
export async function retakeListPage(
  { listParsing, chat }: Services,
  upload: PhotoUpload,
  { listScanId, pageIndex }: ListPage,
): Promise<ListScan> {
  const { userId } = upload;
  const { meal, pageStatuses } = await readOwnListScan(userId, listScanId);
  if (pageIndex >= pageStatuses.length) {
    throw new AppError('not-found', 'That page isn’t in this list.');
  }
  await consumeQuota(LIST_PHOTO_QUOTA, { userId });
  const parsedPage = await parsePhotos(listParsing, upload);
  const pageEntries = parsedPage.entries.map(entry => toListEntry(entry, pageIndex));
  const setPairingFit = await ratePairings(chat, meal, pageEntries);
  return updateListScan(userId, listScanId, current => {
    // The fits are void if the meal changed during the model call.
    const newEntries = current.meal === meal ? pageEntries.map(setPairingFit) : pageEntries;
    return {
      entries: replacePage(current.entries, pageIndex, newEntries),
      pageStatuses: current.pageStatuses.with(pageIndex, parsedPage.pageStatuses[0]),
      currency: current.currency ?? parsedPage.currency,
    };
  });
}

async function rerateEntries(
  chat: ChatService,
  userId: string,
  meal: string | null,
  entries: ListEntry[],
) {
  if (meal !== null) {
    await consumeQuota(RERANKING_QUOTA, { userId });
  }
  return ratePairings(chat, meal, entries);
}

export async function setListMeal(
  chat: ChatService,
  userId: string,
  listScanId: string,
  meal: string | null,
): Promise<ListScan> {
  const { entries } = await readOwnListScan(userId, listScanId);
  const setPairingFit = await rerateEntries(chat, userId, meal, entries);
  return updateListScan(userId, listScanId, current => ({
    meal,
    entries: current.entries.map(setPairingFit),
  }));
}

interface EntryCorrection {
  listScanId: string;
  entryIndex: number;
  wineId: string | null;
}

export async function correctListEntry(
  chat: ChatService,
  userId: string,
  { listScanId, entryIndex, wineId }: EntryCorrection,
): Promise<ListScan> {
  const { meal, entries } = await readOwnListScan(userId, listScanId);
  if (entryIndex >= entries.length) {
    throw new AppError('not-found', MISSING_ENTRY_MESSAGE);
  }
  const wine = wineId === null ? null : await requireCatalogWine(wineId);
  const entry = { ...entries[entryIndex], wineId, wine };
  const setPairingFit = await rerateEntries(chat, userId, meal, [entry]);
  return updateListScan(userId, listScanId, current => {
    // During the model call, a retaken page can move the entry, and a new meal voids its fit.
    if (current.entries.at(entryIndex)?.rawText !== entry.rawText) {
      throw new AppError('not-found', MISSING_ENTRY_MESSAGE);
    }
    const ratedEntry = current.meal === meal ? setPairingFit(entry) : clearPairingFit(entry);
    return { entries: current.entries.with(entryIndex, ratedEntry) };
  });
}
