import uniq from 'lodash/uniq';
import type { Plan, PlanTrait, WineKind } from '../../../../functions/src/sommelier/plan/plan';
import { isTypeTrait } from './findKinds';
import type { Reading } from './readQuestion';

const MAX_TRAIT_COUNT = 4;

/** Asks for other wines than the last ones. */
export const CHANGE =
  /\b(?:another|else|others?|different|more|less|too|cheaper|sweeter|drier|lighter|bolder|smoother|fruitier|fancier|nicer)\b/;
const OPPOSITE_TRAITS: PlanTrait[][] = [
  ['dry', 'off dry', 'sweet'],
  ['light', 'bold'],
  ['smooth', 'tannic', 'crisp'],
];

/** A new name or type replaces the earlier kinds. A new taste adjusts them. */
function mergeKinds(
  earlierKinds: WineKind[],
  kinds: WineKind[],
  exclusions: WineKind[],
): WineKind[] {
  if (
    earlierKinds.length === 0 ||
    kinds.some(({ name, traits }) => name || traits.some(isTypeTrait))
  ) {
    return kinds;
  }
  const newTraits = kinds.flatMap(({ traits }) => traits);
  const replacedTraits = [
    ...OPPOSITE_TRAITS.filter(group => group.some(trait => newTraits.includes(trait))).flat(),
    ...exclusions.flatMap(({ traits }) => traits),
  ];
  return earlierKinds.map(({ name, traits }) => ({
    name: exclusions.some(kind => kind.name === name) ? '' : name,
    traits: uniq([...newTraits, ...traits.filter(trait => !replacedTraits.includes(trait))]).slice(
      -MAX_TRAIT_COUNT,
    ),
  }));
}

export function mergeRequests(earlier: Plan, { request, text }: Reading): Plan {
  const hasNewPrice =
    request.minPriceUsd !== null || request.maxPriceUsd !== null || request.isCheaper;
  const { minPriceUsd, maxPriceUsd } = hasNewPrice ? request : earlier;
  const hasNewDish = request.dishes.length > 0;
  const staysInCellar = earlier.source === 'cellar' && !hasNewPrice && !/\bbuy\b/.test(text);
  return {
    ...request,
    source: staysInCellar ? 'cellar' : request.source,
    styles: hasNewDish
      ? request.styles
      : mergeKinds(earlier.styles, request.styles, request.exclusions),
    exclusions: [...request.exclusions, ...earlier.exclusions],
    dishes: hasNewDish ? request.dishes : earlier.dishes,
    minPriceUsd,
    maxPriceUsd,
    alcohol: request.alcohol === 'any' ? earlier.alcohol : request.alcohol,
    occasion: request.occasion ?? earlier.occasion,
    recipient: request.recipient === 'other' ? 'other' : earlier.recipient,
    resembles: request.styles.length > 0 || hasNewDish ? null : earlier.resembles,
    skipsEarlierWines: CHANGE.test(text),
  };
}
