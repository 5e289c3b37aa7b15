import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { parsePrice } from '../../../../functions/src/catalog/search/parsePrice';
import {
  EMPTY_PLAN,
  formatWineKind,
  type Occasion,
  type Plan,
  type WineKind,
} from '../../../../functions/src/sommelier/plan/plan';
import { findNames, findTraits, isTypeTrait, namesTypeOrStyle } from './findKinds';
import { findResembledName, STEP_UP } from './findResembledName';
import { extractCellarOrder, isAboutCellar } from './parseCellarRequest';
import { applyComplaint } from './parseComplaint';
import { findExcludedBrands, parsePreferences, type Preferences } from './parsePreferences';
import { BRAND_PLACEHOLDER } from './parseStatement';
import { canonicalizeClauses } from './tokenizeMessage';

interface ParsedRequest {
  request: Plan;
  unreadWords: string[];
}

const STEP_UP_MIN_USD = 18;
const BRANCHING_OUT = /\bbut (?=(?:i )?want)|\b(?:branch out|bored(?! of| with)|in a rut)\b/;
const VARIATION_PATTERNS = [
  /(?<!\b(?:no|not|nothing) )\b(?<comparative>\w+er) than (?<name>.+)/,
  /\b(?:like|similar to) (?<name>.+) but (?:(?:a|bit|little|slightly|even|want|something) )*(?<comparative>\w+er)\b/,
];
const CHEAPER =
  /\b(?:cheaper|less (?:expensive|pricey)|too (?:expensive|pricey)|^(?:thats )?too much(?= [.,] |$| (?:any|some)thing)|more affordable|for less(?: money)?|(?:half|fraction of) the (?:price|cost)|dupes?|(?:its|but) so (?:expensive|pricey)|cheap (?:alternative|version)|cant afford)\b/;
const INEXPENSIVE =
  /\b(?:(?:wont|doesnt|without) (?:break\w* the bank|cost\w* (?:a fortune|much|a lot))|(?:im|am|a) broke|(?:not|isnt|nothing|arent) (?:too |super |crazy |that |very )?(?:expensive|pricey|spendy|dear|fancy)|nothing (?:too )?crazy|cheaply|(?:dont want to|dont wanna|cant|without|not) spend\w* (?:too much|much|a lot|a fortune|a ton)|bargain)\b/;
const SPLURGE =
  /\b(?:splurge|fancy|fancier|special|impressive|high end|more expensive|treat myself|money(?:s| is)? no object)\b/;
export const BEGINNER =
  /\b(?:beginners?|newbie|new to|start(?:ing)?|starter|get(?:ting)? into|never (?:really )?(?:had|tried|drunk|drank)|(?:rarely|barely|hardly) drinks?|(?<!serve |drink |open |pour |goes |comes )first(?= (?:wine|red|white|bottle|time)))\b/;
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
/** Puts a price into the words that the catalog search knows. */
// prettier-ignore
const PRICE_REWORDINGS: [pattern: RegExp, replacement: string][] = [
  [/\b(?:not?|nothing|never|without|(?:do|ca|wo)n[’']?t)\b(?: \w+){0,4} (?:over|above|more than|past)(?= \W?\d)/gi, 'under'],
  [/\b(?:budget(?: is| of|[’']?s)?|spend|for like)(?: like| maybe)? (\d+)\b(?! ?(?:-|to|people|guests))/gi, '$$$1'],
  [/\b(?:that )?(?:does|is|wo)n[’']?t (?:suck|(?:taste )?(?:like )?(?:gross|terrible|awful|bad|garbage|trash|crap))/gi, 'nice'],
  [/(?<![$£€\d.])\b(\d+) (?:in )?(?:total|altogether|each|(?:a|per) bottle)\b/gi, '$$$1'],
  [/\b(?:about|roughly|maybe) (\d{2,3})(?=[,.?!]|$)/gi, 'around $1'],
  [/~ ?\$?(?=\d)/g, 'around '],
  [/\ba tenner\b/gi, '$$10'],
  [/\$?(\d+) ?ish\b/gi, 'around $1'],
  [/\$?(\d+)(?: bucks| dollars| quid)? tops\b/gi, 'under $1'],
  [/\b(?:not|nothing|without|(?:does|is|wo)n[’']?t|don[’']?t want to)(?: (?:too|look\w*|seem\w*|tast\w+|feel))? cheap\b/gi, 'nice'],
  // "Cheaper" is relative to another wine.
  [/cheap (?=alternative|version)|cheaper(?! than \W?\d)/gi, ''],
];
const OFF_DRY =
  /\b(?:not|nothing|neither|isnt) (?:too |super |very )?(?:sweet|dry) (?:, )?(?:(?:but|and|or|nor|also|not) )+(?:too |super |very )?(?:sweet|dry)|\b(?:a (?:little|bit|touch)(?: bit)?|kinda|slightly) sweet|\bin between\b|\bsweet (?:, )?but not (?:too|super|overly|very|crazy) sweet\b/;
/** Asks for the kind of wine that it first rules out: "I never drink white, but want to try one". */
const SECOND_CHANCE =
  /\b(?:(?:try|find|there) (?:one|some|it|them)\b(?! \w+er\b)|want to (?:like|enjoy) |one (?:that )?i (?:might|would|could|will)|get into (?:it|them)|change my mind|convert me|another (?:chance|shot|go|try))/;
const HEAD_COUNT =
  /\b(?:\d+|two|three|four|five|six|seven|eight|nine) (?:people|guests|adults|friends|of us|women|men|ladies|girls|guys|couples)\b|\b(?:\d+|two|three|four|five|six|few|dozen)(?: bottles\b|(?= (?:good |cheap |nice )?(?:wines|reds|whites|options|ideas|suggestions)))|\b(?:for|of|turn\w+) (?:\d+|two|four|six|eight)\b|\b\d\d ?(?:th|st)\b/;

const ALCOHOL_FREE =
  /\b(?:alcohol free|(?:no|zero|without) alcohol|non ?alcoholic|dealcoholi[sz]ed|dry january|sober october|(?:fake|pretend)(?= wine)|(?:doesnt|dont) drink(?: alcohol)?$)/;
const LOW_ALCOHOL =
  /\b(?:(?:low(?:er|est)?|less|least|light|little|not much)(?: in| on)? (?:alcohol|abv|booze)|(?:not|isnt|nothing)(?: too| very| so)? (?:strong|boozy|alcoholic))\b/;
const ACQUAINTANCE = /\b(?:boss|manager|landlord|colleague|coworker|teacher|client|neighbou?r)s?\b/;
const OTHER_PERSON =
  /\b(?:for|give|get|buy|bring) (?:my|our|a|his|her) (?:\w+ )?(?:mom|mum|mother|dad|father|parents|boss|friend|wife|husband|partner|\w+friend|sister|brother|aunt|uncle|grand\w+|gran(?:ny)?|nana?|neighbou?r|colleague|coworker|teacher|client|laws?)\b|\b(?:get|buy|give) (?:him|her|them) (?:an?|some\w*)\b|\b(?:she|he|they|who|my \w+) (?:only |really |usually )?(?:likes|loves|drinks|prefers|hates)\b/;

// prettier-ignore
const OCCASION_PATTERNS: [Occasion, RegExp][] = [
  ['cooking', /\b(?:cook(?:ing)? with|for cooking|for (?:making |an? |the )?(?:gravy|marinade|sauce)|recipe|substitut\w+|(?:i|to) use (?:for|in)|goes in(?:to)? (?:it|the)|deglaz\w+|(?:put|use|add|goes|go|splash|wine) (?:in|into|to) (?:a |the |my )?(?:\w+ ){0,2}(?<!with |with \w+ )(?:risotto|stew|sauce|gravy|bolognese|pot|pan|soup|casserole))\b/],
  ['celebration', /\b(?:celebrat\w+|festive|(?<!on |french |avocado )toasts?|wedding(?! gift| present)|married|engage\w+|(?:bridal|baby) shower|bachelorette|new years?(?: eve)?|promot\w+|graduat\w+)\b/],
  ['hostGift', /\b(?:bring(?:ing)?(?!.* (?:picnic|camping|beach|pool|boat))|housewarming|host(?:ess)?|take to|invited|meet(?:ing)? (?:\w+ ){1,3}(?:parents|family|laws))\b/],
  ['gift', /\b(?:gifts?|present|to give|retir\w+|(?:mothers|fathers) day|secret santa|as a thank you|say thank(?:s| you)|thank you(?= \w*(?:wine|bottle))|turn(?:s|ing) \d\d|(?:his|her|their|\w+s) (?:birthday|\d\d ?(?:th|st)))\b/],
  ['party', /\b(?:party|crowd|book club|potluck|(?:girls|game|movie) night|get together|everyone)\b/],
  ['date', /\b(?:a date|first date|date night|romantic|valentines?|anniversary)\b/],
  ['hotWeather', /\b(?:summer|picnic|camping|boat|beach|pool|patio|garden|porch|heatwave|(?:hot|warm|sunny) (?:day|weather|evening|afternoon|out\w*))\b/],
  ['coldWeather', /\b(?:winter|co[sz]y|fireplace|by the fire|rainy|snowy|(?:cold|chilly) (?:winters?|day|night|weather|evening))\b/],
];

function extractPrice(message: string) {
  return parsePrice(
    PRICE_REWORDINGS.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      message.replace(/[a-z]+/gi, word => String(NUMBERS_BY_WORD.get(word) ?? word)),
    ),
  );
}

/** The catalog search extends "about $45" in both directions, but a budget ends at the stated amount. */
function limitToStatedAmount([minUsd, maxUsd]: number[], message: string): number[] {
  const statedAmounts = (message.match(/\d+(?:\.\d\d)?/g) ?? [])
    .map(Number)
    .filter(amount => amount > minUsd && amount <= maxUsd);
  const isBounded = minUsd > 0 && maxUsd < Infinity;
  return [minUsd, isBounded && statedAmounts.length > 0 ? Math.max(...statedAmounts) : maxUsd];
}

function parsePriceRange(message: string, text: string): (number | undefined)[] {
  const { range } = extractPrice(message);
  if (range) {
    return limitToStatedAmount(range, message).map(usd =>
      usd > 0 && usd < Infinity ? Math.round(usd) : undefined,
    );
  }
  if (STEP_UP.test(text)) {
    return [STEP_UP_MIN_USD];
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

/** Reads "lighter than Merlot" and "like Merlot but bolder" as another wine of the same type. */
function parseVariation(text: string): Pick<Plan, 'styles' | 'exclusions'> | null {
  const { name = '', comparative = '' } =
    VARIATION_PATTERNS.map(pattern => pattern.exec(text)?.groups).find(Boolean) ?? {};
  const [styleName = ''] = findNames(name.split(' '));
  const [trait] = findTraits([comparative]);
  const type = resolveStyle({ name: styleName })?.type;
  return trait && type
    ? {
        styles: [{ name: '', traits: [trait, type] }],
        exclusions: [{ name: styleName, traits: [] }],
      }
    : null;
}

/** Finds what a request that only rules wines out still asks for. */
function inferStyles(preferences: Preferences, text: string): Preferences {
  const { styles, exclusions } = preferences;
  if (styles.some(namesTypeOrStyle)) {
    return preferences;
  }
  if (SECOND_CHANCE.test(text) && exclusions.length > 0) {
    return {
      ...preferences,
      styles: exclusions.slice(0, 1).map(softenRed),
      exclusions: exclusions.slice(1),
    };
  }
  if (
    styles.length === 0 &&
    exclusions.map(formatWineKind).join() === 'dry' &&
    !/\btoo dry\b/.test(text)
  ) {
    return { ...preferences, styles: [{ name: '', traits: ['sweet'] }], exclusions: [] };
  }
  // "No oaky whites" asks for another white, and "no tannic reds" for a smooth red.
  const { traits = [] } = exclusions.find(exclusion => exclusion.traits.length > 1) ?? {};
  const type = traits.find(isTypeTrait);
  if (!type || styles.length > 0) {
    return preferences;
  }
  const kind = { name: '', traits: [type] };
  return { ...preferences, styles: [traits.includes('tannic') ? softenRed(kind) : kind] };
}

/** Removes the phrases that the fields other than styles, exclusions and dishes represent. */
function removeConditions(message: string): string {
  // prettier-ignore
  const patterns = [
    ALCOHOL_FREE, LOW_ALCOHOL, INEXPENSIVE, CHEAPER, SPLURGE, STEP_UP, BEGINNER, HEAD_COUNT, BRANCHING_OUT, ACQUAINTANCE,
    ...OCCASION_PATTERNS.map(([, pattern]) => pattern),
  ];
  return patterns.reduce(
    (text, pattern) => text.replace(new RegExp(pattern, 'g'), ''),
    canonicalizeClauses(extractPrice(message).remainingText).replace(OFF_DRY, 'off dry'),
  );
}

function parseConditions(message: string, text: string): ParsedRequest {
  const variation = parseVariation(text);
  const resembles = variation ? null : findResembledName(message, text);
  const alcohol = parseAlcohol(text);
  const excludedBrands = findExcludedBrands(message);
  const names = [
    resembles === 'it' ? '' : (resembles ?? ''),
    ...excludedBrands.map(({ name }) => name),
  ];
  const description = names
    .filter(Boolean)
    .reduce((result, name) => result.replace(name, BRAND_PLACEHOLDER), message);
  const { unreadWords, ...preferences } = applyComplaint(
    inferStyles(parsePreferences(removeConditions(description)), text),
    text,
  );
  const [minPriceUsd = null, maxPriceUsd = null] = parsePriceRange(message, text);
  const impliesGift =
    ACQUAINTANCE.test(text) && preferences.dishes.length + preferences.styles.length === 0;
  const occasion =
    OCCASION_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ??
    (impliesGift ? 'gift' : null);
  const isForOthers =
    ['gift', 'hostGift', 'party', 'cooking'].includes(occasion ?? '') ||
    /\bwedding\b/.test(text) ||
    OTHER_PERSON.test(text);
  const styles = preferences.styles.filter(({ name }) => name !== resembles);
  const request: Plan = {
    ...EMPTY_PLAN,
    ...preferences,
    styles: BEGINNER.test(text) ? styles.map(softenRed) : styles,
    exclusions: [...preferences.exclusions, ...excludedBrands],
    ...variation,
    source: 'catalog',
    minPriceUsd,
    maxPriceUsd,
    alcohol,
    occasion,
    recipient: isForOthers ? 'other' : 'member',
    resembles,
    isCheaper: CHEAPER.test(text) && !INEXPENSIVE.test(text),
  };
  return { request, unreadWords };
}

/** Reads `message` as a request for a bottle. `text` is its canonical tokens. */
export function parseRequest(message: string, text: string): ParsedRequest {
  if (!isAboutCellar(text)) {
    return parseConditions(message, text);
  }
  const { cellarOrder, remainingText } = extractCellarOrder(text);
  const { request, unreadWords } = parseConditions(
    cellarOrder === 'best' ? message : remainingText,
    remainingText,
  );
  return { request: { ...request, source: 'cellar', cellarOrder }, unreadWords };
}
