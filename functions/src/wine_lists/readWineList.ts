import { AppError } from '@corklight/core/errors';
import { getWineMatcher } from '../matching/wineMatcher';
import type { ListParsingService } from '../services/listParsing';
import type { PageEntry } from './entries/buildEntries';
import { matchEntry } from './matchEntry';
import { mergePages } from './mergePages';
import { readPage } from './page/readPage';
import { parsePage } from './parsePage';

const MAX_LIST_PHOTOS = 4;
const MAX_LIST_ENTRIES = 600;

export const readWineList: ListParsingService['parseList'] = async (images, wines, onProgress) => {
  if (images.length === 0 || images.length > MAX_LIST_PHOTOS) {
    throw new AppError('invalid-argument', `Use 1 to ${MAX_LIST_PHOTOS} photos of the wine list.`);
  }
  const pages: PageEntry[][] = [];
  for (const image of images) {
    pages.push(parsePage(await readPage(image)));
    onProgress?.(pages.length);
  }

  const entries = mergePages(pages);
  if (entries.length > MAX_LIST_ENTRIES) {
    throw new AppError(
      'invalid-argument',
      `That list has more than ${MAX_LIST_ENTRIES} wines. Scan fewer pages at a time.`,
    );
  }
  const matcher = getWineMatcher(wines);
  return entries.map(entry => matchEntry(entry, matcher));
};
