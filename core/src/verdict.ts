import sortBy from 'lodash/sortBy';
import { TASTE_THRESHOLDS } from './knowledge/tasteThresholds';
import { calculateMatchScore, TASTE_AXES, toTenths, type Taste, type TasteAxis } from './taste';
import { describeTasteLevel, TASTE_VOCABULARY } from './tasteVocabulary';
import { WINE_TYPE_LABELS, type WineType } from './wine';

/** Gap sizes, in tenths. */
const NOTICEABLE_GAP = 4;
const CLEAR_GAP = 10;
const LARGE_GAP = 20;

const CLOSENESS_GRADES = {
  'Very close': 'high',
  Close: 'high',
  'A bit of a stretch': 'medium',
  'Quite different': 'low',
} as const;

interface TasteGap {
  axis: TasteAxis;
  size: number;
  isHigher: boolean;
}

function measureGaps(reference: Taste, wine: Taste): TasteGap[] {
  return TASTE_AXES.map(axis => {
    const difference = toTenths(wine[axis]) - toTenths(reference[axis]);
    return { axis, size: Math.abs(difference), isHigher: difference > 0 };
  });
}

function findLargestGap(gaps: TasteGap[]): TasteGap {
  return gaps.reduce((largest, gap) => (gap.size > largest.size ? gap : largest));
}

function describeGap({ axis, size, isHigher }: TasteGap): string {
  const comparative = TASTE_VOCABULARY[axis][isHigher ? 'higher' : 'lower'];
  if (size >= LARGE_GAP) {
    return `much ${comparative}`;
  }
  return size >= CLEAR_GAP ? comparative : `a little ${comparative}`;
}

// One large gap outweighs the score: a dry and a very sweet wine can score 75.
function describeCloseness(score: number, largestGap: TasteGap): keyof typeof CLOSENESS_GRADES {
  if (score < 70 || largestGap.size >= LARGE_GAP) {
    return 'Quite different';
  }
  if (score < 80) {
    return 'A bit of a stretch';
  }
  return score < 90 || largestGap.size >= CLEAR_GAP ? 'Close' : 'Very close';
}

/** The grade that agrees with the words of `writeVerdict`. */
export function gradeCloseness(reference: Taste, wine: Taste) {
  const gap = findLargestGap(measureGaps(reference, wine));
  return CLOSENESS_GRADES[describeCloseness(calculateMatchScore(reference, wine), gap)];
}

/**
 * One line on how `wine` differs from `reference`: the largest gap, and a difference in type.
 * `referenceName` completes "than …", as in "your favorite".
 */
export function writeVerdict(
  reference: Taste & { type?: WineType },
  wine: Taste & { type: WineType },
  referenceName: string,
): string {
  const gap = findLargestGap(measureGaps(reference, wine));
  const closeness = describeCloseness(calculateMatchScore(reference, wine), gap);
  const comparison =
    gap.size === 0
      ? `The same balance as ${referenceName}`
      : `${closeness}: ${describeGap(gap)} than ${referenceName}`;
  if (!reference.type || reference.type === wine.type) {
    return `${comparison}.`;
  }
  const wineLabel = WINE_TYPE_LABELS[wine.type].toLowerCase();
  return `${comparison}, and a ${wineLabel} wine rather than ${WINE_TYPE_LABELS[reference.type].toLowerCase()}.`;
}

type TypedTaste = Taste & { type: WineType };

/** Only red wines vary in tannin, so it describes no other wine. */
function measureTellingGaps(reference: Taste, wine: TypedTaste): TasteGap[] {
  return measureGaps(reference, wine).filter(
    ({ axis }) => axis !== 'tannin' || wine.type === 'red',
  );
}

/** A comparative such as "much sweeter". Null if no gap is noticeable. */
export function describeLargestGap(reference: Taste, wine: TypedTaste): string | null {
  const gap = findLargestGap(measureTellingGaps(reference, wine));
  return gap.size < NOTICEABLE_GAP ? null : describeGap(gap);
}

/** The two most marked tastes that `wine` shares with `reference`, as in "dry and full". Can be empty. */
export function describeSharedTastes(reference: Taste, wine: TypedTaste): string {
  const { offDry, mediumSweet } = TASTE_THRESHOLDS.sweetness;
  const areBothSweet = Math.min(reference.sweetness, wine.sweetness) >= mediumSweet;
  const sharedGaps = measureTellingGaps(reference, wine).filter(
    ({ axis, size }) => size < NOTICEABLE_GAP || (axis === 'sweetness' && areBothSweet),
  );
  // Most wines are dry, so that says least.
  return sortBy(
    sharedGaps,
    ({ axis }) => axis === 'sweetness' && wine.sweetness < offDry,
    ({ axis }) => -Math.abs(wine[axis] - 3),
  )
    .slice(0, 2)
    .map(({ axis }) => describeTasteLevel(axis, wine[axis]).toLowerCase())
    .join(' and ');
}
