import { readFile } from 'node:fs/promises';
import { pick } from 'lodash';
import { requireStyle } from '@corklight/core/knowledge/styles';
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
    const { entries, pageStatuses, currency } = await readWineList(
      [await readFile(photoPath)],
      wines,
    );
    return [
      {
        status: pageStatuses[0],
        currency,
        entries: entries.map(({ wine, styleId, prices, ...entry }) => ({
          ...entry,
          prices: prices.map(({ amount }) => amount),
          servings: prices,
          wine: wine && { winery: wine.wineryName, name: wine.name },
          style: styleId && pick(requireStyle(styleId), 'name', 'type'),
        })),
      },
    ];
  };
};
