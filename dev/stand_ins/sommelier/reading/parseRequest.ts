import { isGuideWord } from '@corklight/core/guide/guideWords';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { parsePrice } from '../../../../functions/src/catalog/search/parsePrice';
import {
  EMPTY_PLAN,
  type Occasion,
  type Plan,
  type WineKind,
} from '../../../../functions/src/sommelier/plan/plan';
import { findNames, findTraits, isTypeTrait, namesTypeOrStyle } from './findKinds';
import { applyComplaint } from './parseComplaint';
import { findExcludedBrands, parsePreferences, type Preferences } from './parsePreferences';
import { BRAND_PLACEHOLDER } from './parseStatement';
import { canonicalizeClauses, tokenizeMessage } from './tokenizeMessage';
import { listContentWords } from './vocabulary';

const CELLAR_QUESTION =
  /\b(?:(?:in|from|of) my (?:own )?(?:cellar|collection|stash|rack|wine rack|bottles|wines|reds|whites)|any of my|my cellar|(?:bottles?|wines?|reds?|whites?|something|anything|what) (?:that )?(?:i|we) (?:have|own)(?! (?:to|had|been|tried|ever|never))|of mine|which of my|(?:what|which)(?: \w+){0,2} (?:(?:should|can|could|shall|do) (?:i|we)|to) (?:open|drink (?:first|soon|up))(?! (?:it|a|the|wine)\b)|have (?:i|we) got(?! to)|do (?:i|we) (?:already |still )?(?:have|own)(?! to)|(?:i|we) (?:already (?:have|own)|own a bottle|have at home)|(?:anything|bottles|wines|whats|what is)(?: \w+){0,2} (?:ready to drink|past (?:its|their) best|needs? drinking))\b/;
/** In a question about the cellar, asks for the bottles whose drink window ends first. */
export const DUE_QUESTION =
  /\b(?:soon|past|bad|off(?! dry)|expire|first(?! date)|needs? (?:drinking|to))\b/;
const STEP_UP_MIN_USD = 18;
const STEP_UP = /\b(?:step up|upgrade|next level|level up|nicer)\b/;
const BRANCHING_OUT = /\bbut (?=(?:i )?want)|\bbranch out\b/;
const RESEMBLANCE_PATTERNS = [
  /\b(?:try|like|drink) if I (?:like|love|enjoy) (.+?)(?=[,.?!]|$)/i,
  /(?:step up from|upgrade from|can[’']?t afford) (.+?)(?=[,.?!]|$)/i,
  /\b(?:had|drink|drinking|buying|like|love) (.+?)(?: forever| for \w+)?[,.] .*(?:step up|upgrade|level up)/i,
  /(?:similar to|close to|alternatives? to|dupe for|version of|(?:something|anything|wines?|one|more|else|bottles?|reds?|whites?|what[’']?s|what is)(?: \w+er)?(?: that tastes)? like|^like) (.+?)(?= but\b| for\b| under\b| that\b| only\b|[,.?!]|$)/i,
  /\bI (?:really )?(?:loved?|liked?|enjoy(?:ed)?|(?:usually|always) (?:drink|buy|get)) (.+?)[,.]? (?:so |and |but )?(?:what (?:else|other|should I try|next)|(?:any|some)thing similar|(?:I )?want (?:to branch out|(?:to try )?something (?:new|different)))/i,
];
const LIKED_OBJECT =
  /(?<!\b(?:can|could|should|do|would|will|if) )\b(?:I|we|s?he|my \w+) (?:(?:really|usually|always|only|normally) )?(?:love[ds]?|like[ds]?|enjoy(?:ed|s)?|drinks?|buys?|(?<=usually |always )get) ((?:\S+ ){0,3}?\S+?)(?= (?:and|but|so|what|which|any\w*|is)\b|[,.?!]|$)/i;
const TRIED_OBJECT =
  /\b(?:had|tried|drank|bought) (?:(?:an?|this|some) (?:\w+ (?:called|of) )?)?((?:\S+ ){0,3}?\S+?)(?: (?:at|last|on|the other) [^,.]*?)?(?:[,.]| and) (?:I )?(?:really )?(?:loved|liked|enjoyed)\b/i;
const VARIATION_PATTERNS = [
  /(?<!\b(?:no|not|nothing) )\b(?<comparative>\w+er) than (?<name>.+)/,
  /\b(?:like|similar to) (?<name>.+) but (?:(?:a|bit|little|slightly|even|want|something) )*(?<comparative>\w+er)\b/,
];
/** "Apothic Red" names a wine, although its only wine term is a color. */
const BRAND_AND_COLOR = /^(?!(?:an?|the|that|this|some) )(?:\S+ ){1,2}(?:red|white)$/i;
const SOFT_DRINK = /^(?:sprite|coke|pepsi|fanta)$/;
const SIMILAR_QUESTION = /\b(?:similar|alternatives?)\b/;
const CHEAPER =
  /\b(?:cheaper|less (?:expensive|pricey)|too (?:expensive|pricey)|^(?:thats )?too much(?= [.,] |$| (?:any|some)thing)|more affordable|for less(?: money)?|(?:half|fraction of) the (?:price|cost)|dupe|cheap (?:alternative|version)|cant afford)\b/;
const INEXPENSIVE =
  /\b(?:(?:wont|doesnt|without) (?:break\w* the bank|cost\w* (?:a fortune|much|a lot))|(?:im|am|a) broke|(?:not|isnt|nothing|arent) (?:too |super |crazy |that |very )?(?:expensive|pricey|fancy)|(?:dont want to|dont wanna|cant|without|not) spend\w* (?:too much|much|a lot|a fortune|a ton)|bargain)\b/;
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
  [/~ ?\$?(?=\d)/g, 'around '],
  [/\ba tenner\b/gi, '$$10'],
  [/\$?(\d+) ?ish\b/gi, 'around $1'],
  [/\$?(\d+)(?: bucks| dollars| quid)? tops\b/gi, 'under $1'],
  [/\b(?:not|nothing|without|(?:does|is|wo)n[’']?t)(?: (?:too|look\w*|seem\w*|tast\w+|feel))? cheap\b/gi, 'nice'],
  // "Cheaper" is relative to another wine.
  [/cheap (?=alternative|version)|cheaper(?! than \W?\d)/gi, ''],
];
const OFF_DRY =
  /\b(?:not|nothing|neither|isnt) (?:too |super |very )?(?:sweet|dry) (?:, )?(?:(?:but|and|or|nor|also|not) )+(?:too |super |very )?(?:sweet|dry)|\b(?:a (?:little|bit|touch)(?: bit)?|kinda|slightly) sweet|\bin between\b|\bsweet (?:, )?but not (?:too|super|overly|very|crazy) sweet\b/;
/** Asks for the kind of wine that it first rules out: "I never drink white, but want to try one". */
const SECOND_CHANCE =
  /\b(?:(?:try|find|there) (?:one|some|it|them)\b(?! \w+er\b)|want to (?:like|enjoy) |one (?:that )?i (?:might|would|could|will)|get into (?:it|them)|change my mind|convert me|another (?:chance|shot|go|try))/;
const HEAD_COUNT =
  /\b\d+ (?:people|guests|adults|friends|of us|women|men|ladies|girls|guys|couples)\b|\b(?:\d+|two|three|four|five|six|few|dozen) bottles\b|\b(?:for|of|turning) \d+\b|\b\d\d ?(?:th|st)\b/;

const ALCOHOL_FREE =
  /\b(?:alcohol free|(?:no|zero|without) alcohol|non ?alcoholic|dealcoholi[sz]ed|(?:doesnt|dont) drink(?: alcohol)?$)/;
const LOW_ALCOHOL =
  /\b(?:(?:low(?:er|est)?|less|least|light|little|not much)(?: in| on)? (?:alcohol|abv|booze)|(?:not|isnt|nothing)(?: too| very| so)? (?:strong|boozy|alcoholic))\b/;
const OTHER_PERSON =
  /\b(?:for|give|get|buy|bring) (?:my|our|a|his|her) (?:\w+ )?(?:mom|mum|mother|dad|father|parents|boss|friend|wife|husband|partner|\w+friend|sister|brother|aunt|uncle|grand\w+|gran(?:ny)?|nana?|neighbou?r|colleague|coworker|teacher|client|laws?)\b|\b(?:she|he|they|who|my \w+) (?:only |really |usually )?(?:likes|loves|drinks|prefers|hates)\b/;

// prettier-ignore
const OCCASION_PATTERNS: [Occasion, RegExp][] = [
  ['cooking', /\b(?:cook(?:ing)? with|for cooking|recipe|substitut\w+|(?:i|to) use (?:for|in)|goes in(?:to)? (?:it|the)|deglaz\w+|(?:put|use|add|goes|go|splash|wine) (?:in|into|to) (?:a |the |my )?(?:\w+ ){0,2}(?<!with |with \w+ )(?:risotto|stew|sauce|gravy|bolognese|pot|pan|soup|casserole))\b/],
  ['celebration', /\b(?:celebrat\w+|festive|(?<!on |french |avocado )toasts?|wedding(?! gift| present)|engage\w+|(?:bridal|baby) shower|bachelorette|new years?|promot\w+|graduat\w+)\b/],
  ['hostGift', /\b(?:bring(?!.* (?:picnic|camping|beach|pool|boat))|housewarming|host(?:ess)?|take to|invited|meet(?:ing)? (?:\w+ ){1,3}(?:parents|family|laws))\b/],
  ['gift', /\b(?:gifts?|present|to give|retir\w+|(?:mothers|fathers) day|secret santa|say thank(?:s| you)|thank you(?= \w*(?:wine|bottle))|turning \d\d|(?:his|her|their|\w+s) (?:birthday|\d\d ?(?:th|st)))\b/],
  ['party', /\b(?:party|crowd|book club|potluck|(?:girls|game|movie) night|get together|everyone)\b/],
  ['date', /\b(?:a date|first date|date night|romantic|valentines?|anniversary)\b/],
  ['hotWeather', /\b(?:summer|picnic|camping|boat|beach|pool|patio|heatwave|(?:hot|warm|sunny) (?:day|weather|evening|afternoon|out\w*))\b/],
  ['coldWeather', /\b(?:winter|co[sz]y|fireplace|by the fire|(?:cold|rainy|snowy) (?:day|night|weather|evening))\b/],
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
  // "No oaky whites" asks for another white, and "no tannic reds" for a smooth red.
  const { traits = [] } = exclusions.find(exclusion => exclusion.traits.length > 1) ?? {};
  const type = traits.find(isTypeTrait);
  if (!type || styles.length > 0) {
    return preferences;
  }
  const kind = { name: '', traits: [type] };
  return { ...preferences, styles: [traits.includes('tannic') ? softenRed(kind) : kind] };
}

/** True if `name` has a word that is neither a wine term nor an ordinary word. */
function hasBrandWord(name: string): boolean {
  return parsePreferences(name).unreadWords.some(word => !word.includes(' ') && !isGuideWord(word));
}

/** The object of "I love…", if it may be a brand. */
function findLikedBrand(message: string): string | undefined {
  const name = (TRIED_OBJECT.exec(message) ?? LIKED_OBJECT.exec(message))?.[1];
  return name && !/^wine\b/i.test(name) && hasBrandWord(name) ? name : undefined;
}

/** The name in "like Dom Pérignon", or "it". Null if the words only describe a taste: "I like dry reds". */
function findResembledName(message: string, text: string): string | null {
  const name =
    findLikedBrand(message) ??
    RESEMBLANCE_PATTERNS.map(pattern => pattern.exec(message)?.[1]).find(Boolean);
  if (!name) {
    return SIMILAR_QUESTION.test(text) && !/^(?:are|is|how)\b(?! there)/.test(text)
      ? (findNames(text.split(' '))[0] ?? 'it')
      : null;
  }
  const namesNoTaste = findTraits(tokenizeMessage(name)).every(isTypeTrait);
  if (BRAND_AND_COLOR.test(name) && namesNoTaste && hasBrandWord(name)) {
    return name;
  }
  const { styles, dishes } = parsePreferences(`tastes like ${name}`);
  const isDescription =
    styles.length + dishes.length > 0 &&
    !/\p{Lu}/u.test(name) &&
    styles.every(kind => kind.name === '') &&
    !findLikedBrand(message);
  const isOrdinaryPhrase =
    styles.length === 0 &&
    !/^(?:it|th(?:at|is|ese|ose|em)|the (?:first|second|third|last))\b|favou?rite/i.test(name) &&
    listContentWords(tokenizeMessage(name)).every(
      word => isGuideWord(word) || SOFT_DRINK.test(word),
    );
  if (isOrdinaryPhrase && !/\p{Lu}\p{L}+ \p{Lu}/u.test(name)) {
    return null;
  }
  // A step up from a cheap Moscato is a better Moscato.
  return isDescription || (STEP_UP.test(text) && styles.length > 0) ? null : name;
}

/** Removes the phrases that the fields other than styles, exclusions and dishes represent. */
function removeConditions(message: string): string {
  // prettier-ignore
  const patterns = [
    ALCOHOL_FREE, LOW_ALCOHOL, INEXPENSIVE, CHEAPER, SPLURGE, STEP_UP, BEGINNER, HEAD_COUNT, BRANCHING_OUT,
    ...OCCASION_PATTERNS.map(([, pattern]) => pattern),
  ];
  return patterns.reduce(
    (text, pattern) => text.replace(new RegExp(pattern, 'g'), ''),
    canonicalizeClauses(extractPrice(message).remainingText).replace(OFF_DRY, 'off dry'),
  );
}

/** Reads `message` as a request for a bottle. `text` is its canonical tokens. */
export function parseRequest(
  message: string,
  text: string,
): { request: Plan; unreadWords: string[] } {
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
  const occasion = OCCASION_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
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
    source: CELLAR_QUESTION.test(text) ? 'cellar' : 'catalog',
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
