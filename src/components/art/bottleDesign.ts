import { normalizeText } from '@corklight/core/text';
import type { WineSummary } from '@corklight/core/wine';
import { glassColors, labelPalettes } from '../../theme/artColors';
import { LABEL_LAYOUTS, type BottleShapeName } from './bottleShapes';

export type DrawableWine = Pick<WineSummary, 'name' | 'wineryName' | 'type' | 'grapes'> &
  Partial<Pick<WineSummary, 'region'>>;

const SHAPES_BY_TYPE: Partial<Record<DrawableWine['type'], BottleShapeName>> = {
  sparkling: 'sparkling',
  fortified: 'port',
  dessert: 'halfBottle',
};

/** The first match applies, so a region's tradition takes precedence over its grape's. */
const SHAPE_RULES: [RegExp, BottleShapeName][] = [
  [/\b(alsace|mosel|rheingau|nahe|wachau|vinho verde)\b/, 'flute'],
  [/\b(bordeaux|rioja|chianti)\b/, 'bordeaux'],
  [/\b(bourgogne|burgundy|beaujolais|chablis|rhone|sancerre|pouilly|loire|touraine)\b/, 'burgundy'],
  [/riesling|gewurz|gruner|s[iy]lvaner|albarino|alvarinho|picpoul/, 'flute'],
  [
    /pinot n|burgunder|chardonnay|syrah|shiraz|grenache|garnacha|gamay|nebbiolo|viognier|chenin/,
    'burgundy',
  ],
];

const ROSE_NAME = /\b(rose|rosado|rosato)\b/;
const HASH_MODULUS = 1_000_003;

function selectShape({ type, name, grapes, region = '' }: DrawableWine): BottleShapeName {
  const description = normalizeText(`${region} ${grapes[0] ?? name}`);
  if (type === 'rose' && description.includes('provence')) {
    return 'provence';
  }
  return (
    SHAPES_BY_TYPE[type] ??
    SHAPE_RULES.find(([pattern]) => pattern.test(description))?.[1] ??
    'bordeaux'
  );
}

/** The same `seed` always selects the same option. */
function selectByHash<Option>(
  options: readonly Option[] & { 0: NoInfer<Option> },
  seed: string,
): Option {
  const hash = [...seed].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return options[hash % options.length] ?? options[0];
}

/**
 * The shape and glass follow the kind of wine. A producer's wines share a label layout, and each
 * has its own colors.
 */
export function designBottle(wine: DrawableWine) {
  const producer = wine.wineryName || wine.name;
  const isSparklingRose = wine.type === 'sparkling' && ROSE_NAME.test(normalizeText(wine.name));
  return {
    producer,
    shape: selectShape(wine),
    glassColor: selectByHash(glassColors[isSparklingRose ? 'rose' : wine.type], producer),
    layout: selectByHash(LABEL_LAYOUTS, producer),
    palette: selectByHash(labelPalettes, `${producer} ${wine.name}`),
  };
}
export type BottleDesign = ReturnType<typeof designBottle>;
