import { readFile } from 'node:fs/promises';
import { getWineMatcher } from '../../functions/src/matching/wineMatcher';
import { loadModels } from '../../functions/src/ocr/models';
import { readWineList } from '../../functions/src/list_scans/reader/readWineList';
import type { CreateInspector } from './inspector';

/** Reads each photo as a list of its own. */
export const createInspector: CreateInspector = async loadWines => {
  const [wines] = await Promise.all([loadWines(), loadModels()]);
  // Builds the catalog's indexes, which a running function keeps between lists.
  getWineMatcher(wines).matchText({ text: '' });
  return async photoPath => {
    const entries = await readWineList([await readFile(photoPath)], wines);
    return [
      {
        entries: entries.map(({ wine, ...entry }) => ({
          ...entry,
          wine: wine && { winery: wine.wineryName, name: wine.name },
        })),
      },
    ];
  };
};
