import { EMPTY_PLAN, type Plan } from '../../../../functions/src/sommelier/plan/plan';
import { YES_NO_QUESTION } from './findForm';
import { isTypeTrait } from './findKinds';
import { parseRequest } from './parseRequest';
import type { Reading } from './readQuestion';

/** The wines that each article advises, worded as a request. */
const EXAMPLES_BY_ARTICLE_ID: Partial<Record<string, string>> = {
  'where-to-start': 'riesling, pinot noir or merlot',
  'not-liking-wine': 'moscato or beaujolais',
  'sweet-wines': 'sweet',
  'dry-wines': 'dry',
  'smooth-reds': 'smooth red',
  'without-food': 'prosecco, riesling or pinot noir',
  'good-value': 'garnacha, malbec or vinho verde under $15',
  'champagne-alternatives': 'cava or cremant',
  'different-tastes': 'dry rose',
  'holiday-meals': 'pinot noir or riesling',
  'business-dinner': 'pinot noir or cotes du rhone',
  'party-amounts': 'for a party',
  'party-wines': 'for a party',
  'host-gift': 'for the host',
  'low-alcohol': 'low alcohol',
  'cooking-white': 'pinot grigio or sauvignon blanc under $12',
  'cooking-red': 'merlot or chianti under $12',
  'mulled-wine': 'merlot or garnacha under $12',
  gifts: 'for a gift',
  wedding: 'cava or prosecco',
  sangria: 'garnacha or tempranillo under $12',
  spritzers: 'cava or prosecco under $15',
  calories: 'cava or vinho verde',
  sugar: 'dry',
};

/** The advice of the article for-beer-drinkers. */
const DRINK_ROWS: [pattern: RegExp, example: string][] = [
  [/\bipas?\b/, 'sauvignon blanc'],
  [/\bstouts?\b/, 'shiraz'],
  [/\b(?:ciders?|seltzers?|claws?)\b/, 'chenin blanc or prosecco'],
  [/\b(?:whiske?y|scotch|bourbon|rum)\b/, 'zinfandel or rioja'],
  [/\b(?:beers?|lagers?)\b/, 'cava or pinot grigio'],
  [/\b(?:margaritas?|gin|vodka|tequila|cocktails?)\b/, 'dry albarino or riesling'],
];

/** The request that "recommend one" means after a question to the guide. */
export function findExampleRequest({ text, topic, request }: Reading): Plan | null {
  const articleId = topic?.articles[0].id ?? '';
  const example =
    articleId === 'for-beer-drinkers'
      ? DRINK_ROWS.find(([pattern]) => pattern.test(text))?.[1]
      : EXAMPLES_BY_ARTICLE_ID[articleId];
  if (example) {
    return parseRequest(example, example).request;
  }
  const { dishes, alcohol, occasion, recipient } = request;
  // "Is rosé sweet?" asks about a taste, and not for it.
  const styles = request.styles.map(({ name, traits }) => ({
    name,
    traits:
      YES_NO_QUESTION.test(text) && traits.some(isTypeTrait) ? traits.filter(isTypeTrait) : traits,
  }));
  return styles.length + dishes.length > 0 || alcohol !== 'any'
    ? { ...EMPTY_PLAN, source: 'catalog', styles, dishes, alcohol, occasion, recipient }
    : null;
}
