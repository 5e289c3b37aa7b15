import { readCatalog } from '../../catalog/loadCatalog';
import { addDescriptions } from '../../catalog/merging/wineRecord';

/** Set by nodeEnvironment.js. */
declare const fixtureCache: Map<string, string>;

/** Returns a copy of the starter catalog's wines. A Jest worker reads the catalog only once. */
export function readStarterWines() {
  if (!fixtureCache.has('starterWines')) {
    fixtureCache.set('starterWines', JSON.stringify(readCatalog(['starter']).wines));
  }
  return JSON.parse(fixtureCache.get('starterWines'));
}

/** Like `readStarterWines`, with notes and pairings. */
export function readDescribedStarterWines() {
  return readStarterWines().map(addDescriptions);
}
