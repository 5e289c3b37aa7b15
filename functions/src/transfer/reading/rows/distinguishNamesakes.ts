import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { MAX_WINE_NAME_LENGTH } from '@corklight/core/privateWine';
import { containsPhrase, normalizeText } from '@corklight/core/text';
import { appendToGroup } from '../../../../../server_core/appendToGroup';
import type { ImportRow } from './importRow';
import { isCategoryName } from './readNames';
import type { FileWine } from './readWine';
import { cleanName } from './splitNameCell';

interface RowWine {
  row: ImportRow;
  wine: FileWine;
}

/** A blend changes with the vintage, and a color is shown beside every name. */
const FACT_READERS: ((rowWine: RowWine) => string)[] = [
  ({ row, wine }) => (wine.grapes.length > 1 ? '' : (wine.grapes.at(0) ?? row.getCell('grapes'))),
  ({ wine }) => wine.region,
  ({ row }) => row.getCell('region'),
  ({ row, wine }) => {
    const text = cleanName(row.getCells('type').join(' '));
    return wine.type && isWineColor(wine.type) && isCategoryName(text) ? '' : text;
  },
  ({ row }) =>
    row
      .getLabeledCells('wineCode')
      .map(text => `(${text})`)
      .join(' '),
];

function countDistinct(rowWines: RowWine[], readText: (rowWine: RowWine) => string): number {
  return new Set([...new Set(rowWines.map(readText))].map(normalizeText)).size;
}

function appendFacts(namesakes: RowWine[], readFact: (rowWine: RowWine) => string): void {
  // `getFileWineKey` hashes `shortName`, so it changes only where the keys would be equal.
  const haveDistinctKeys =
    countDistinct(namesakes, ({ wine }) => `${wine.region} ${wine.grapes}`) >=
    countDistinct(namesakes, readFact);
  for (const namesake of namesakes) {
    const { wine } = namesake;
    const name = `${wine.name} ${readFact(namesake)}`;
    if (name.length <= MAX_WINE_NAME_LENGTH && !containsPhrase(wine.name, readFact(namesake))) {
      Object.assign(wine, { name, hasNamesake: true }, !haveDistinctKeys && { shortName: name });
    }
  }
}

/** Appends the grape, place or style to the names of wines that differ in nothing else. */
export function distinguishNamesakes(rowWines: RowWine[]): void {
  let candidates = rowWines.filter(({ wine }) => wine.name);
  for (const readFact of FACT_READERS) {
    const groups = new Map<string, RowWine[]>();
    for (const rowWine of candidates) {
      const { wineryName, name, type } = rowWine.wine;
      const color = type && isWineColor(type) ? type : '';
      appendToGroup(groups, `${wineryName}\n${name}\n${color}`.toLowerCase(), rowWine);
    }
    const sharedGroups = [...groups.values()].filter(group => group.length > 1);
    for (const namesakes of sharedGroups.map(group => group.filter(readFact))) {
      if (countDistinct(namesakes, readFact) > 1) {
        appendFacts(namesakes, readFact);
      }
    }
    candidates = sharedGroups.flat();
  }
}
