import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { MAX_WINE_NAME_LENGTH } from '@corklight/core/privateWine';
import { containsPhrase, normalizeText, tokenizeText } from '@corklight/core/text';
import { WINE_TYPE_LABELS } from '@corklight/core/wine';
import capitalize from 'lodash/capitalize';
import { appendToGroup } from '../../../../../server_core/appendToGroup';
import { parseWineType } from '../values/parseWineFacts';
import type { ImportRow } from './importRow';
import { isCategoryName } from './readNames';
import type { FileWine } from './readWine';
import { cleanName } from './splitNameCell';

interface RowWine {
  row: ImportRow;
  wine: FileWine;
}

function isSweetnessTerm(cell: string): boolean {
  const text = cleanName(cell);
  const tokenCount = tokenizeText(text).length;
  return findFieldTerms(text).sweetnessTerms.some(term => term.tokens.length === tokenCount);
}

/** In a tasting, sweetness is the member's impression, and does not identify the wine. */
function readSweetness({ row }: RowWine): string {
  const isTasting = row.getCell('tastingDate') || row.getCell('rating');
  return isTasting ? '' : (row.getCells('detail').find(isSweetnessTerm) ?? '');
}

/** A blend changes with the vintage, and `appendTypes` handles colors. */
const FACT_READERS: ((rowWine: RowWine) => string)[] = [
  ({ row, wine }) => (wine.grapes.length > 1 ? '' : (wine.grapes.at(0) ?? row.getCell('grapes'))),
  ({ wine }) => wine.region,
  ({ row }) => row.getCell('region'),
  ({ row, wine }) => {
    const text = cleanName(row.getCells('type').join(' '));
    return wine.type && isWineColor(wine.type) && isCategoryName(text) ? '' : text;
  },
  readSweetness,
  ({ row }) =>
    row
      .getLabeledCells('wineCode')
      .map(text => `(${text})`)
      .join(' '),
];

function countDistinct(rowWines: RowWine[], readText: (rowWine: RowWine) => string): number {
  return new Set([...new Set(rowWines.map(readText))].map(normalizeText)).size;
}

function canAppend(name: string, fact: string): boolean {
  return `${name} ${fact}`.length <= MAX_WINE_NAME_LENGTH && !containsPhrase(name, fact);
}

function appendFacts(namesakes: RowWine[], readFact: (rowWine: RowWine) => string): void {
  // `getFileWineKey` hashes `shortName`, so it changes only where the keys would be equal.
  const haveDistinctKeys =
    countDistinct(namesakes, ({ wine }) => `${wine.region} ${wine.grapes}`) >=
    countDistinct(namesakes, readFact);
  for (const namesake of namesakes) {
    const { wine } = namesake;
    const name = `${wine.name} ${readFact(namesake)}`;
    if (canAppend(wine.name, readFact(namesake))) {
      Object.assign(wine, { name, hasNamesake: true }, !haveDistinctKeys && { shortName: name });
    }
  }
}

/** Uses the member's word for each type. `shortName` stays, since `getFileWineKey` hashes the type. */
function appendTypes(namesakes: RowWine[]): void {
  const labelsByType = new Map<FileWine['type'], string>();
  for (const { row, wine } of namesakes) {
    const text = row.getCell('type');
    if (wine.type && !labelsByType.has(wine.type)) {
      const isTypeWord = /^\p{L}{3,}$/u.test(text) && parseWineType(text) === wine.type;
      labelsByType.set(wine.type, isTypeWord ? capitalize(text) : WINE_TYPE_LABELS[wine.type]);
    }
  }
  for (const { wine } of labelsByType.size > 1 ? namesakes : []) {
    const label = labelsByType.get(wine.type);
    if (label && canAppend(wine.name, label)) {
      wine.name = `${wine.name} ${label}`;
    }
  }
}

/** Returns the groups of several rows that have one producer, name and `getQualifier` result. */
function groupNamesakes(rowWines: RowWine[], getQualifier?: (wine: FileWine) => string) {
  const groups = new Map<string, RowWine[]>();
  for (const rowWine of rowWines) {
    const { wine } = rowWine;
    const key = [wine.wineryName, wine.name, getQualifier?.(wine)].join('\n');
    appendToGroup(groups, key.toLowerCase(), rowWine);
  }
  return [...groups.values()].filter(group => group.length > 1);
}

/** Appends the grape, place, style or color to the names of wines that differ in nothing else. */
export function distinguishNamesakes(rowWines: RowWine[]): void {
  const allNamesakes = groupNamesakes(rowWines.filter(({ wine }) => wine.name)).flat();
  let candidates = allNamesakes;
  for (const readFact of FACT_READERS) {
    const sharedGroups = groupNamesakes(candidates, ({ type }) =>
      type && isWineColor(type) ? type : '',
    );
    for (const namesakes of sharedGroups.map(group => group.filter(readFact))) {
      if (countDistinct(namesakes, readFact) > 1) {
        appendFacts(namesakes, readFact);
      }
    }
    candidates = sharedGroups.flat();
  }
  groupNamesakes(allNamesakes).forEach(appendTypes);
}
