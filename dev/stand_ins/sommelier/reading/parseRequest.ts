import { parsePrice } from '../../../../functions/src/catalog/search/parsePrice';
import {
  EMPTY_PLAN,
  type Occasion,
  type Plan,
  type WineKind,
} from '../../../../functions/src/sommelier/plan/plan';
import { applyComplaint } from './parseComplaint';
import { parsePreferences } from './parsePreferences';

const CELLAR_QUESTION =
  /\b(?:(?:in|from|of) my (?:own )?(?:cellar|collection|stash|rack|wine rack|bottles|wines|reds|whites)|any of my|my cellar|(?:bottles?|wines?|reds?|whites?|something|anything|what) (?:that )?(?:i|we) (?:have|own)(?! (?:to|had|been|tried|ever|never))|of mine|which of my|(?:what|which)(?: \w+){0,2} (?:(?:should|can|could|shall|do) (?:i|we)|to) (?:open|drink (?:first|soon|up))(?! (?:it|a|the|wine)\b)|have (?:i|we) got(?! to)|do (?:i|we) (?:already |still )?(?:have|own)(?! to)|(?:i|we) (?:already (?:have|own)|own a bottle|have at home)|(?:anything|bottles|wines|whats|what is)(?: \w+){0,2} (?:ready to drink|past (?:its|their) best|needs? drinking))\b/;
const STEP_UP = /\b(?:step up|upgrade|next level)\b/;
const RESEMBLANCE_PATTERNS = [
  /\b(?:try|like|drink) if I (?:like|love|enjoy) (.+?)(?=[,.?!]|$)/i,
  /(?:step up|upgrade) from (.+?)(?=[,.?!]|$)/i,
  /\b(?:had|drink|like|love) (.+?)[,.] .*(?:step up|upgrade)/i,
  /(?:similar to|close to|alternatives? to|dupe for|version of|(?:something|anything|wines?|one|more|else|bottles?|reds?|whites?|what[’']?s|what is)(?: \w+er)?(?: that tastes)? like|^like) (.+?)(?= but\b| for\b| under\b| that\b| only\b|[,.?!]|$)/i,
  /\bI (?:really )?(?:loved?|liked?|enjoy(?:ed)?|usually drink|always buy) (.+?)[,.]? (?:so |and )?(?:what else|what other|what should I try|what next|anything similar|something similar)/i,
];
const SIMILAR_QUESTION = /\b(?:similar|alternatives?)\b/;
const CHEAPER =
  /\b(?:cheaper|less (?:expensive|pricey)|too (?:expensive|pricey)|more affordable|for less|dupe)\b/;
const INEXPENSIVE =
  /\b(?:break the bank|broke|(?:not|isnt|nothing) (?:too )?(?:expensive|pricey)|bargain)\b/;
const SPLURGE =
  /\b(?:splurge|fancy|fancier|special|impressive|high end|nicer|more expensive|treat myself)\b/;
export const BEGINNER =
  /\b(?:beginners?|new to|start|starter|never (?:had|tried|drunk)|first (?:wine|red))\b/;
const INEXPENSIVE_MAX_USD = 15;
const NUMBERS_BY_WORD = new Map(
  Object.entries({
    ten: 10,
    twelve: 12,
    fifteen: 15,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    hundred: 100,
  }),
);
const SPLURGE_RANGE_USD = [35, 90];

const ALCOHOL_FREE =
  /\b(?:alcohol free|(?:no|zero|without) alcohol|non ?alcoholic|dealcoholi[sz]ed|(?:doesnt|dont) drink(?: alcohol)?$)/;
const LOW_ALCOHOL =
  /\b(?:(?:low(?:er|est)?|less|least|light|little|not much)(?: in| on)? (?:alcohol|abv|booze)|(?:not|isnt|nothing)(?: too| very| so)? (?:strong|boozy|alcoholic))\b/;
const OTHER_PERSON =
  /\b(?:for|give|get|buy|bring) (?:my|our|a|his|her) (?:\w+ )?(?:mom|mum|mother|dad|father|parents|boss|friend|wife|husband|partner|\w+friend|sister|brother|aunt|uncle|grand\w+|neighbou?r|colleague|coworker|teacher|client|laws?)\b|\b(?:she|he|they|who|my \w+) (?:only |really |usually )?(?:likes|loves|drinks|prefers|hates)\b/;

// prettier-ignore
const OCCASION_PATTERNS: [Occasion, RegExp][] = [
  ['cooking', /\b(?:cook(?:ing)? with|for cooking|recipe|deglaz\w+|(?:put|use|add|goes|go|splash|wine) (?:in|into|to) (?:a |the |my )?(?:\w+ ){0,2}(?<!with |with \w+ )(?:risotto|stew|sauce|gravy|bolognese|pot|pan|soup|casserole))\b/],
  ['celebration', /\b(?:celebrat\w+|(?<!on |french |avocado )toasts?|wedding(?! gift| present)|engage\w+|(?:bridal|baby) shower|bachelorette|new years?|promot\w+|graduat\w+)\b/],
  ['hostGift', /\b(?:bring|housewarming|host(?:ess)?|take to|invited)\b/],
  ['gift', /\b(?:gifts?|present|to give|retir\w+|(?:his|her|their|\w+s) (?:birthday|\d\d ?(?:th|st)))\b/],
  ['party', /\b(?:party|crowd|book club|(?:girls|game|movie) night|get together|everyone)\b/],
  ['date', /\b(?:a date|first date|date night|romantic|valentines?|anniversary)\b/],
  ['hotWeather', /\b(?:summer|picnic|beach|pool|patio|heatwave|(?:hot|warm|sunny) (?:day|weather|evening|afternoon|out\w*))\b/],
  ['coldWeather', /\b(?:winter|co[sz]y|fireplace|by the fire|(?:cold|rainy|snowy) (?:day|night|weather|evening))\b/],
];

function parsePriceRange(message: string, text: string): (number | undefined)[] {
  const pricedText = message.replace(/[a-z]+/gi, word => String(NUMBERS_BY_WORD.get(word) ?? word));
  // "Cheaper" is relative to another wine.
  const { range } = parsePrice(pricedText.replace(/cheaper(?! than \W?\d)/gi, ''));
  if (range) {
    return range.map(usd => (usd > 0 && usd < Infinity ? Math.round(usd) : undefined));
  }
  if (STEP_UP.test(text)) {
    return [INEXPENSIVE_MAX_USD];
  }
  if (INEXPENSIVE.test(text)) {
    return [undefined, INEXPENSIVE_MAX_USD];
  }
  return SPLURGE.test(text) && !/\b(?:nothing|not|i) fancy|nothing special/.test(text)
    ? SPLURGE_RANGE_USD
    : [];
}

function parseAlcohol(text: string): Plan['alcohol'] {
  if (ALCOHOL_FREE.test(text)) {
    return 'free';
  }
  return LOW_ALCOHOL.test(text) ? 'low' : 'any';
}

function softenRed(kind: WineKind): WineKind {
  return kind.name === '' && kind.traits.join() === 'red'
    ? { name: '', traits: ['smooth', 'red'] }
    : kind;
}

/** The name in "like Dom Pérignon", or "it". Null if the words only describe a taste: "I like dry reds". */
function findResembledName(message: string, text: string): string | null {
  const name = RESEMBLANCE_PATTERNS.map(pattern => pattern.exec(message)?.[1]).find(Boolean);
  if (!name) {
    return SIMILAR_QUESTION.test(text) && !/^(?:are|is|how)\b/.test(text) ? 'it' : null;
  }
  const { styles } = parsePreferences(name);
  const isDescription =
    styles.length > 0 && !/\p{Lu}/u.test(name) && styles.every(kind => kind.name === '');
  // A step up from a cheap Moscato is a better Moscato.
  return isDescription || (STEP_UP.test(text) && styles.length > 0) ? null : name;
}

/** Reads `message` as a request for a bottle. `text` is its canonical tokens. */
export function parseRequest(
  message: string,
  text: string,
): { request: Plan; otherWords: string[] } {
  const resembles = findResembledName(message, text);
  const alcohol = parseAlcohol(text);
  const description = message.replace(resembles === 'it' ? '' : (resembles ?? ''), '');
  const statedPreferences = parsePreferences(
    parsePrice(description).remainingText.replace(
      new RegExp(`${LOW_ALCOHOL.source}|non-?alcoholic|no alcohol`, 'i'),
      '',
    ),
  );
  const { otherWords, ...preferences } = applyComplaint(statedPreferences, text);
  const [minPriceUsd = null, maxPriceUsd = null] = parsePriceRange(message, text);
  const occasion = OCCASION_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
  const isForOthers =
    ['gift', 'hostGift', 'party', 'cooking'].includes(occasion ?? '') ||
    /\bwedding\b/.test(text) ||
    OTHER_PERSON.test(text);
  const request: Plan = {
    ...EMPTY_PLAN,
    ...preferences,
    styles: BEGINNER.test(text) ? preferences.styles.map(softenRed) : preferences.styles,
    source: CELLAR_QUESTION.test(text) ? 'cellar' : 'catalog',
    minPriceUsd,
    maxPriceUsd,
    alcohol,
    occasion,
    recipient: isForOthers ? 'other' : 'member',
    resembles,
    isCheaper: CHEAPER.test(text) && !INEXPENSIVE.test(text),
  };
  return { request, otherWords };
}
