import { readFile } from 'node:fs/promises';
import { createOcrListParsingService } from '../../functions/src/services/ocrListParsing';
import type { CreateInspector } from './inspector';

/** Reads each photo as a list of its own. */
export const createInspector: CreateInspector = async loadWines => {
  const wines = await loadWines();
  const service = createOcrListParsingService();
  return async photoPath => {
    const entries = await service.parseList([await readFile(photoPath)], wines);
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
