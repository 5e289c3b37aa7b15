import type { Wine } from '@corklight/core/wine';
import { hashText } from '../../server_core/hashText';

/** The wineries whose wines an emulator or browser test needs. */
const TESTED_WINERY_NAMES = [
  'Alamos',
  'Antinori',
  'Campo Viejo',
  'Catena',
  'Cloudy Bay',
  'Ecco Domani',
  'Josh Cellars',
  'Kim Crawford',
  'Martín Códax',
  'Meiomi',
  'Mouton Cadet',
  'Rombauer Vineyards',
  'Yellow Tail',
  // The sample lacks these two of the five styles that dinner advice offers for steak.
  'Château Beaumont',
  "Domaine de l'Hortus",
];
const WINERY_SAMPLING_INTERVAL = 12;

/** Depends only on `wineryId`, so that a new winery in the starter catalog displaces no other. */
function isSampledWinery(wineryId: string): boolean {
  return parseInt(hashText(wineryId).slice(0, 8), 16) % WINERY_SAMPLING_INTERVAL === 0;
}

/**
 * Returns the curated wines, the wines that tests need, and a sample of the other wineries' wines.
 * In the Firestore emulator, the time of every query grows with the project's document count.
 */
export function selectCatalogSubset<CatalogWine extends Wine>(wines: CatalogWine[]): CatalogWine[] {
  return wines.filter(
    wine =>
      wine.curatedTier !== null ||
      TESTED_WINERY_NAMES.includes(wine.wineryName) ||
      isSampledWinery(wine.wineryId),
  );
}
