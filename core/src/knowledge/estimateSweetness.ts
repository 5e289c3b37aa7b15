import type { WineIdentity } from './identifyWine';

// prettier-ignore
const SUGAR_SCALE: [gramsPerLiter: number, sweetness: number][] = [
  [2, 1], [5, 1.4], [10, 1.8], [20, 2.4], [35, 3], [55, 3.5], [90, 4.2], [130, 4.8], [180, 5],
];

/** Fermenting this many grams of sugar a liter gives 1% of alcohol. */
const SUGAR_GRAMS_PER_ABV = 17;
const DRY_WINE_SUGAR_GRAMS = 4;
/** The alcohol that barely ripe grapes reach if all their sugar ferments. */
const DEFAULT_POTENTIAL_ABV = 11.3;
/** From this alcohol up, a style that is only sometimes off-dry is taken to be dry. */
const MIN_DRY_ABV = 12;
const DRY_SWEETNESS = 1.3;
const MIN_SWEET_TERM_SWEETNESS = 3.5;
/** Low alcohol in these regions comes from early picking, not from unfermented sugar. */
const EARLY_PICKING_REGIONS = ['Vinho Verde', 'Txakoli', 'Hunter Valley', 'Côtes de Gascogne'];

export function convertSugarToSweetness(gramsPerLiter: number): number {
  let [lowerGrams, lowerSweetness] = [0, 1];
  for (const [upperGrams, upperSweetness] of SUGAR_SCALE) {
    if (gramsPerLiter < upperGrams) {
      const fraction = (gramsPerLiter - lowerGrams) / (upperGrams - lowerGrams);
      return lowerSweetness + fraction * (upperSweetness - lowerSweetness);
    }
    [lowerGrams, lowerSweetness] = [upperGrams, upperSweetness];
  }
  return lowerSweetness;
}

function readLabelSweetness(
  { styleType, color, sweetnessTerm }: WineIdentity,
  usualSweetness: number,
) {
  if (!sweetnessTerm) {
    return undefined;
  }
  // "Dry" Port and Madeira, like "dry" sparkling wine, still hold noticeable sugar.
  const usesSparklingScale =
    (styleType === 'sparkling' && color !== 'red') ||
    (styleType === 'fortified' && usualSweetness >= 3);
  const sweetness = usesSparklingScale
    ? sweetnessTerm.sparklingSweetness
    : sweetnessTerm.stillSweetness;
  return sweetness >= MIN_SWEET_TERM_SWEETNESS ? Math.max(sweetness, usualSweetness) : sweetness;
}

/** Alcohol below the grapes' potential means that the remaining sugar is still in the wine. */
function inferSweetnessFromAbv(
  { styleType, styleTerms, region }: WineIdentity,
  usualSweetness: number,
  abv?: number,
) {
  const isPickedEarly = region?.path.some(name => EARLY_PICKING_REGIONS.includes(name));
  if (!abv || isPickedEarly || styleType === 'dessert' || styleType === 'fortified') {
    return undefined;
  }
  const potentialAbv =
    styleTerms.find(term => term.potentialAbv)?.potentialAbv ?? DEFAULT_POTENTIAL_ABV;
  const sweetness = convertSugarToSweetness(
    DRY_WINE_SUGAR_GRAMS + (potentialAbv - abv) * SUGAR_GRAMS_PER_ABV,
  );
  if (styleType === 'sparkling') {
    return Math.max(sweetness, usualSweetness);
  }
  if (abv >= Math.max(MIN_DRY_ABV, potentialAbv)) {
    return Math.min(usualSweetness, (usualSweetness + 2 * DRY_SWEETNESS) / 3);
  }
  return Math.max(sweetness, (sweetness + 2 * usualSweetness) / 3);
}

/** Prefers the label's sweetness term, then the evidence of the alcohol, then the usual style. */
export function estimateSweetness(
  identity: WineIdentity,
  baseSweetness: number,
  abv?: number,
): number {
  const usualSweetness =
    identity.styleTerms.find(term => term.sweetness)?.sweetness ?? baseSweetness;
  return (
    readLabelSweetness(identity, usualSweetness) ??
    inferSweetnessFromAbv(identity, usualSweetness, abv) ??
    usualSweetness
  );
}
