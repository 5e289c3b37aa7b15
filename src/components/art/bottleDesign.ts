import { normalizeText } from '@corklight/core/text';
import type { WineSummary } from '@corklight/core/wine';
import { labelPalettes } from '../../theme/artColors';

export type DrawableWine = Pick<WineSummary, 'name' | 'wineryName' | 'type' | 'grapes'>;

/** Coordinates are in a 100 × 300 view box. */
export const BOTTLE_SHAPES = {
  bordeaux: {
    outline:
      'M39 8H61V72C61 88 86 88 86 120V286Q86 296 76 296H24Q14 296 14 286V120C14 88 39 88 39 72Z',
    foil: 'M38 7Q38 4 41 4H59Q62 4 62 7V56H38Z',
    bodyWidth: 72,
  },
  burgundy: {
    outline:
      'M39 8H61V56C61 104 88 116 88 166V286Q88 296 78 296H22Q12 296 12 286V166C12 116 39 104 39 56Z',
    foil: 'M38 7Q38 4 41 4H59Q62 4 62 7V52H38Z',
    bodyWidth: 76,
  },
  flute: {
    outline:
      'M40 4H60V44C60 100 82 124 82 172V286Q82 296 72 296H28Q18 296 18 286V172C18 124 40 100 40 44Z',
    foil: 'M39 3Q39 0 42 0H58Q61 0 61 3V50H39Z',
    bodyWidth: 64,
  },
  champagne: {
    outline:
      'M38 20H62V50C62 104 90 118 90 168V286Q90 296 80 296H20Q10 296 10 286V168C10 118 38 104 38 50Z',
    foil: 'M34 13Q34 2 50 2Q66 2 66 13Q66 21 63 25V50Q63 76 70 98L50 114L30 98Q37 76 37 50V25Q34 21 34 13Z',
    bodyWidth: 80,
  },
  port: {
    outline:
      'M39 34H61C61 54 67 76 62 98C62 108 88 104 88 132V286Q88 296 78 296H22Q12 296 12 286V132C12 104 38 108 38 98C33 76 39 54 39 34Z',
    foil: 'M36 29Q36 26 39 26H61Q64 26 64 29V66H36Z',
    bodyWidth: 76,
  },
} as const;

const FLUTE_GRAPES = /riesling|gewurz|gruner|silvaner|albarino|alvarinho|loureiro/;
const BURGUNDY_GRAPES =
  /pinot n|chardonnay|syrah|shiraz|grenache|garnacha|gamay|nebbiolo|viognier|chenin/;
const GENERIC_WINERY_WORDS =
  /^(chateau|domaine|bodegas?|weingut|tenuta|quinta|cantina|maison|vina|casa|the|l[aeo]s?|el|d[aeiou]s?|del)$/;

function selectShape(wine: DrawableWine): keyof typeof BOTTLE_SHAPES {
  if (wine.type === 'sparkling') {
    return 'champagne';
  }
  if (wine.type === 'fortified') {
    return 'port';
  }
  const mainGrape = normalizeText(wine.grapes[0] ?? wine.name);
  if (FLUTE_GRAPES.test(mainGrape)) {
    return 'flute';
  }
  return BURGUNDY_GRAPES.test(mainGrape) ? 'burgundy' : 'bordeaux';
}

function getMonogram(producer: string): string {
  const words = normalizeText(producer).split(' ');
  const [firstLetter = ''] = words.find(word => !GENERIC_WINERY_WORDS.test(word)) ?? producer;
  return firstLetter.toUpperCase();
}

/** The shape follows the style. The label follows the winery, so that its wines look related. */
export function designBottle(wine: DrawableWine) {
  const producer = wine.wineryName || wine.name;
  const hash = [...producer].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  return {
    shape: selectShape(wine),
    palette: labelPalettes[hash % labelPalettes.length] ?? labelPalettes[0],
    hasCrest: hash % 2 === 0,
    monogram: getMonogram(producer),
  };
}
