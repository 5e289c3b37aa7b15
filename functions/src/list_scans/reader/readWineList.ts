import { AppError } from '@corklight/core/errors';
import { MAX_LIST_PHOTOS, type PageStatus } from '@corklight/core/list_scans/listScan';
import { decodePhoto } from '../../ocr/photo';
import type { ListParsingService } from '../../services/listParsing';
import type { PageEntry } from './entries/buildEntries';
import { matchEntry } from './matchEntry';
import { mergePages } from './mergePages';
import { readPage } from './page/readPage';
import { getPageStatus } from './pageStatus';
import { parsePage } from './parsePage';
import { findCurrency } from './text/currency';

const MAX_SIDE_LENGTH = 2400;

/** With several photos, a refusal says which one to retake. */
async function decodePage(image: Buffer, index: number, images: Buffer[]) {
  try {
    return await decodePhoto(image, MAX_SIDE_LENGTH);
  } catch (error) {
    throw error instanceof AppError && images.length > 1
      ? new AppError(error.code, `Page ${index + 1}: ${error.message}`)
      : error;
  }
}

export const readWineList: ListParsingService['parseList'] = async (images, wines, onProgress) => {
  if (images.length === 0 || images.length > MAX_LIST_PHOTOS) {
    throw new AppError('invalid-argument', `Use 1 to ${MAX_LIST_PHOTOS} photos of the wine list.`);
  }
  // Decoding comes first, so that a corrupt photo is refused before any page is read.
  const photos = await Promise.all(images.map(decodePage));
  const pages: PageEntry[][] = [];
  const pageStatuses: PageStatus[] = [];
  for (const photo of photos) {
    const boxes = await readPage(photo);
    const pageEntries = parsePage(boxes);
    const status = getPageStatus(boxes, pageEntries);
    pages.push(status === 'unreadable' ? [] : pageEntries);
    pageStatuses.push(status);
    onProgress?.(pages.length);
  }
  const entries = mergePages(pages).map(entry => ({
    ...matchEntry(entry, wines),
    pageIndex: pages.findIndex(page => page.includes(entry)),
  }));
  return {
    entries,
    pageStatuses,
    currency: findCurrency(entries.flatMap(({ price }) => price ?? [])),
  };
};
