import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import {
  EMPTY_PLAN,
  type Occasion,
  type Plan,
  type PlanTrait,
  type WineKind,
} from '../../../../functions/src/sommelier/plan/plan';
import { isPlace, isTypeTrait, namesTypeOrStyle } from './findKinds';
import { BENEFICIARY, FOR_MEMBER, SUBSTITUTION } from './followUpCues';
import type { Reading } from './readQuestion';

const MAX_TRAIT_COUNT = 4;
const OPPOSITE_TRAITS: PlanTrait[][] = [
  ['dry', 'off dry', 'sweet'],
  ['light', 'bold'],
  ['smooth', 'tannic', 'crisp'],
];

/** A meal can be part of these occasions. Each other one calls for its own kind of wine. */
const MEAL_OCCASIONS: Occasion[] = ['party', 'date', 'hostGift'];

function widenToType({ name, traits }: WineKind): WineKind {
  return { name: '', traits: compact([...traits, resolveStyle({ name })?.type]) };
}

/** A new style replaces the earlier kinds. A new type, place or taste replaces only its counterpart. */
function mergeKinds(
  earlierKinds: WineKind[],
  kinds: WineKind[],
  exclusions: WineKind[],
): WineKind[] {
  const { name: earlierName = '', traits: earlierTraits = [] } = earlierKinds[0] ?? {};
  if (kinds.length > 0 && kinds.every(({ name, traits }) => !name && traits.every(isTypeTrait))) {
    const tastes = earlierTraits.filter(trait => !isTypeTrait(trait));
    return kinds.map(({ traits }) => ({
      name: isPlace(earlierName) ? earlierName : '',
      traits: [...tastes, ...traits].slice(-MAX_TRAIT_COUNT),
    }));
  }
  if (kinds.length > 0 && kinds.every(({ name, traits }) => isPlace(name) && traits.length === 0)) {
    return kinds.map(({ name }) => ({ name, traits: earlierTraits }));
  }
  if (earlierKinds.length === 0 || kinds.some(namesTypeOrStyle)) {
    return kinds;
  }
  const newTraits = kinds.flatMap(({ traits }) => traits);
  const replacedTraits = [
    ...OPPOSITE_TRAITS.filter(group => group.some(trait => newTraits.includes(trait))).flat(),
    ...exclusions.flatMap(({ traits }) => traits),
  ];
  return earlierKinds
    .map(kind =>
      exclusions.some(({ name }) => name && kind.name.includes(name)) ? widenToType(kind) : kind,
    )
    .map(({ name, traits }) => ({
      name,
      traits: uniq([...newTraits, ...difference(traits, replacedTraits)]).slice(-MAX_TRAIT_COUNT),
    }));
}

function isMealOccasion(occasion: Occasion | null): boolean {
  return occasion === null || MEAL_OCCASIONS.includes(occasion);
}

/** True for "and for a toast?", but not for "it's for a toast" or, after a dish, "for a crowd?" */
function changesOccasion(
  earlier: Plan,
  { request: { occasion }, question, text }: Reading,
): boolean {
  const asksAnew = SUBSTITUTION.test(text) || question.endsWith('?');
  const addsToMeal = earlier.occasion === null && isMealOccasion(occasion);
  return occasion !== null && occasion !== earlier.occasion && asksAnew && !addsToMeal;
}

/** The conditions of `earlier` that still apply. Those of another occasion or person do not. */
function selectLastingConditions(earlier: Plan, reading: Reading): Plan {
  const { request, text } = reading;
  const { dishes, styles, occasion, recipient } = earlier;
  if (changesOccasion(earlier, reading)) {
    return EMPTY_PLAN;
  }
  if (recipient === 'other' && FOR_MEMBER.test(text)) {
    return { ...EMPTY_PLAN, dishes };
  }
  if (occasion === 'cooking' && /\bto drink\b/.test(text)) {
    return { ...EMPTY_PLAN, dishes, styles };
  }
  const namesOtherPerson =
    request.recipient === 'other' && request.occasion === null && BENEFICIARY.test(text);
  if (namesOtherPerson && SUBSTITUTION.test(text)) {
    return { ...earlier, styles: [], exclusions: [], alcohol: 'any', resembles: null };
  }
  if (request.dishes.length > 0 && !isMealOccasion(occasion)) {
    // The guests of a toast stay for the meal.
    return {
      ...earlier,
      occasion: null,
      recipient: occasion === 'celebration' ? recipient : 'member',
    };
  }
  return earlier;
}

export function mergeRequests(earlierRequest: Plan, reading: Reading): Plan {
  const { request, text } = reading;
  const earlier = selectLastingConditions(earlierRequest, reading);
  const hasNewPrice =
    request.minPriceUsd !== null || request.maxPriceUsd !== null || request.isCheaper;
  // A shopping budget does not apply to bottles that the member already owns.
  const { minPriceUsd, maxPriceUsd } =
    hasNewPrice || request.source === 'cellar' ? request : earlier;
  const hasNewDish = request.dishes.length > 0;
  const staysInCellar =
    earlier.source === 'cellar' &&
    !hasNewPrice &&
    !/\b(?:buy|shop|store|should i get)\b/.test(text);
  return {
    ...request,
    source: staysInCellar ? 'cellar' : request.source,
    // "What about with salmon?" keeps the wine, and "what about salmon?" does not.
    styles:
      hasNewDish && !/\babout with\b/.test(text)
        ? request.styles
        : mergeKinds(earlier.styles, request.styles, request.exclusions),
    exclusions: [...request.exclusions, ...earlier.exclusions],
    dishes: hasNewDish ? request.dishes : earlier.dishes,
    minPriceUsd,
    maxPriceUsd,
    alcohol: request.alcohol === 'any' ? earlier.alcohol : request.alcohol,
    occasion: request.occasion ?? earlier.occasion,
    recipient: request.recipient === 'other' ? 'other' : earlier.recipient,
    resembles: request.styles.some(namesTypeOrStyle) || hasNewDish ? null : earlier.resembles,
  };
}
