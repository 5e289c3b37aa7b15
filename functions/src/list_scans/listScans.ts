import { AppError } from '@corklight/core/errors';
import { estimateWine } from '@corklight/core/knowledge/estimateWine';
import type { ServingKind } from '@corklight/core/list_scans/listPrice';
import {
  NO_WINE_LIST_MESSAGE,
  type ListEntry,
  type ListScan,
} from '@corklight/core/list_scans/listScan';
import { wineSummarySchema } from '@corklight/core/wine';
import min from 'lodash/min';
import truncate from 'lodash/truncate';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { consumeQuota } from '../platform/quotas';
import type { ChatService } from '../services/chat';
import type { ParsedListEntry } from '../services/listParsing';
import type { Services } from '../services/services';
import { requireCatalogWine } from '../bottle_scans/bottleScans';
import {
  createListScan,
  markListScanFailed,
  readOwnListScan,
  updateListScan,
} from './listScanStore';
import { ratePairings } from './ratePairings';
import { LIST_PHOTO_QUOTA, RERANKING_QUOTA } from './quotas';

/** Keeps 600 entries within Firestore's document size limit. */
const MAX_ENTRY_TEXT_LENGTH = 200;

function toListEntry(parsed: ParsedListEntry): ListEntry {
  const { type, taste, grapes } = estimateWine({
    name: `${parsed.name} ${parsed.rawText}`,
    type: parsed.type,
  });
  const listAmounts = (kind: ServingKind) =>
    parsed.prices.filter(({ serving }) => serving === kind).map(({ amount }) => amount);
  return {
    rawText: truncate(parsed.rawText, { length: MAX_ENTRY_TEXT_LENGTH }),
    name: truncate(parsed.name, { length: MAX_ENTRY_TEXT_LENGTH }),
    vintage: parsed.vintage,
    isNonVintage: parsed.isNonVintage,
    price: parsed.price,
    glassPrice: min(listAmounts('glass')) ?? null,
    bottlePrice: min(listAmounts('bottle')) ?? null,
    wineId: parsed.wine?.id ?? null,
    wine: parsed.wine && wineSummarySchema.parse(parsed.wine),
    estimatedStyle: type && { type, grapes, ...taste },
    pairingFit: null,
    score: null,
  };
}

interface ListScanRequest {
  userId: string;
  images: Buffer[];
  meal: string | null;
  onProgress(completedPageCount: number): void;
}

export async function scanWineList(
  { listParsing, chat }: Services,
  { userId, images, meal, onProgress }: ListScanRequest,
): Promise<ListScan> {
  await consumeQuota(LIST_PHOTO_QUOTA, { userId }, images.length);
  onProgress(0);
  const [listScanId, index] = await Promise.all([createListScan(userId, meal), getCatalogIndex()]);
  try {
    const { entries: parsedEntries } = await listParsing.parseList(
      images,
      index.entries,
      onProgress,
    );
    if (parsedEntries.length === 0) {
      throw new AppError('failed-precondition', NO_WINE_LIST_MESSAGE);
    }
    const entries = await ratePairings(chat, meal, parsedEntries.map(toListEntry));
    return await updateListScan(userId, listScanId, () => ({ entries }));
  } catch (error) {
    await markListScanFailed(userId, listScanId);
    throw error;
  }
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
  const ratedEntries = await rerateEntries(chat, userId, meal, entries);
  return updateListScan(userId, listScanId, current => ({
    meal,
    // An entry that was corrected during the model call keeps its correction, with no fit.
    entries: current.entries.map((entry, index) =>
      entry.wineId === ratedEntries[index]?.wineId
        ? ratedEntries[index]
        : { ...entry, pairingFit: null },
    ),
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
    throw new AppError('not-found', 'That entry isn’t on this list.');
  }
  const wine = wineId === null ? null : await requireCatalogWine(wineId);
  const [entry] = await rerateEntries(chat, userId, meal, [
    { ...entries[entryIndex], wineId, wine },
  ]);
  return updateListScan(userId, listScanId, current => ({
    // The fit is void if the meal changed during the model call.
    entries: current.entries.with(
      entryIndex,
      current.meal === meal ? entry : { ...entry, pairingFit: null },
    ),
  }));
}
