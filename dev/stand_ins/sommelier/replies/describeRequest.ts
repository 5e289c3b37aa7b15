import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import {
  formatWineKind,
  type Plan,
  type WineKind,
} from '../../../../functions/src/sommelier/plan/plan';
import { isPlace, isTypeTrait } from '../reading/findKinds';
import { parsePreferences } from '../reading/parsePreferences';
import { hasConditions } from '../reading/readQuestion';
import { formatList, formatUnreadWords, joinSentences } from './phrases';
import type { ParsedPrompt } from './readPrompt';

const NATIONALITY = /(?:an|ish|ch|ese|ek|ine)$/;

const ALCOHOL_PHRASES: Record<Plan['alcohol'], string> = {
  any: '',
  low: 'low in alcohol',
  free: 'without alcohol',
};

function formatKind({ name, traits }: WineKind): string {
  const adjectives = traits.join(' ').replace('rose', 'rosé').replace('off dry', 'slightly sweet');
  if (!isPlace(name)) {
    return joinSentences(adjectives, name || 'wine');
  }
  return NATIONALITY.test(name)
    ? joinSentences(adjectives, name, 'wine')
    : joinSentences(adjectives, `wine from ${name}`);
}

function formatExclusion(kind: WineKind): string {
  if (kind.name) {
    return NATIONALITY.test(kind.name) ? formatKind(kind) : formatWineKind(kind);
  }
  return kind.traits.some(isTypeTrait)
    ? formatKind(kind)
    : `anything ${formatWineKind(kind).replace('crisp', 'tart').replace('tannic', 'mouth-drying')}`;
}

function listConditions(request: Plan): string[] {
  const { styles, exclusions, minPriceUsd, maxPriceUsd, dishes, isCheaper, resembles } = request;
  return compact([
    styles.map(formatKind).join(' or '),
    ALCOHOL_PHRASES[request.alcohol],
    joinSentences(
      minPriceUsd !== null && `from $${minPriceUsd}`,
      maxPriceUsd !== null && `up to $${maxPriceUsd}`,
      isCheaper && !resembles && 'at a lower price',
    ),
    dishes.length > 0 && `to go with ${formatList(dishes)}`,
    exclusions.length > 0 && `and left out ${formatList(uniq(exclusions.map(formatExclusion)))}`,
  ]);
}

/** Says which conditions the picks go by, inherited ones included. */
export function describeReading({ reading, palate }: ParsedPrompt): string {
  const { request, unreadRequestWords, isFollowUp, lastingRisk } = reading;
  const conditions = listConditions(request);
  const isPartlyRead = unreadRequestWords.length > 0;
  const isObvious =
    conditions.length === 1 && !isPartlyRead && !isFollowUp && request.exclusions.length === 0;
  return joinSentences(
    lastingRisk &&
      request.alcohol !== 'free' &&
      `You mentioned ${lastingRisk.subject}, so this is for whoever else is drinking.`,
    conditions.length > 0 &&
      !isObvious &&
      `I looked for ${request.styles.length > 0 ? '' : 'a wine '}${conditions.join(', ')}.`,
    !hasConditions(request) &&
      request.source === 'catalog' &&
      (palate
        ? 'I went by your palate.'
        : 'With no food or style to go by, I chose easy ones to like.'),
  );
}

export function describeUnreadWords({
  reading: { unreadRequestWords, text },
}: ParsedPrompt): string {
  return unreadRequestWords.length > 0
    ? `I couldn’t take ${formatUnreadWords(unreadRequestWords, text)} into account, so check that this fits.`
    : '';
}

/** Empty in a follow-up that only inherits its meal. */
export function describeMeal({ request, reading }: ParsedPrompt): string {
  const statedDishes = parsePreferences(reading.question).dishes;
  const dishes = request.dishes.filter(
    ({ name }) => reading.text.includes(name) || statedDishes.includes(name),
  );
  if (dishes.length > 1) {
    const [sharedStyle] = intersection(...dishes.map(({ classicStyles }) => classicStyles));
    const classics = dishes.map(({ name, classicStyles }) => `${classicStyles[0]} for the ${name}`);
    return sharedStyle
      ? `${sharedStyle} is a classic with all of that.`
      : `By the glass, I’d have ${formatList(classics)}. One bottle has to meet them halfway.`;
  }
  // Advice to drink white would contradict the red that the member asked for.
  const otherColors = /\b(?:red|white|rose)\b/.test(request.styles)
    ? ['red', 'white'].filter(color => !request.styles.includes(color))
    : [];
  const excludedWords = [...request.exclusions.split(', '), ...otherColors];
  const namesClassics =
    request.styles === '' && request.exclusions === '' && request.source !== 'cellar';
  return joinSentences(
    ...dishes.flatMap(({ advice, classicStyles }) => [
      !excludedWords.some(word => advice.includes(` ${word} `)) && advice,
      namesClassics && `The classics are ${formatList(classicStyles)}.`,
    ]),
  );
}
