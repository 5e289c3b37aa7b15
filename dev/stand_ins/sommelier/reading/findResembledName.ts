import { isGuideWord } from '@corklight/core/guide/guideWords';
import { findNames, findTraits, isTypeTrait } from './findKinds';
import { PRONOUN } from './followUpCues';
import { parsePreferences } from './parsePreferences';
import { tokenizeMessage } from './tokenizeMessage';
import { listContentWords } from './vocabulary';

export const STEP_UP =
  /\b(?:step up|upgrade|next level|level up|nicer|(?:bit|little|slightly|something) better)\b/;
const RESEMBLANCE_PATTERNS = [
  /\b(?:try|like|drink)(?: next)? if I (?:like|love|enjoy) (.+?)(?=[,.?!]|$)/i,
  /(?:step up from|upgrade from|can[’']?t afford) (.+?)(?=[,.?!]|$)/i,
  /\b(?:had|drink|drinking|buying|like|love) (.+?)(?: forever| for \w+)?[,.] .*(?:step up|upgrade|level up)/i,
  /(?:similar to|close to|closest (?:thing )?to|alternatives? to|dupe for|version of|(?:something|anything|wines?|one|more|else|bottles?|reds?|whites?|what[’']?s|what is)(?: \w+er)?(?: that tastes)? like|^like) (.+?)(?= but\b| for\b| under\b| that\b| only\b|[,.?!]|$)/i,
  /\bI (?:only|usually|always) (?:drink|buy|get|order) (.+?)(?:[,.]| and| but).*\b(?:bored|rut|a change|something (?:new|else|different))/i,
  /\bI (?:really )?(?:loved?|liked?|enjoy(?:ed)?|(?:usually|always) (?:drink|buy|get)) (.+?)[,.]? (?:so |and |but )?(?:what (?:else|other|should I try|next)|(?:any|some)thing similar|(?:I )?want (?:to branch out|(?:to try )?something (?:new|different)))/i,
];
const LIKED_OBJECT =
  /(?<!\b(?:can|could|should|do|would|will|if) )\b(?:I|we|s?he|my \w+) (?:(?:really|usually|always|only|normally) )?(?:love[ds]?|like[ds]?|enjoy(?:ed|s)?|drinks?|buys?|(?<=usually |always )get) ((?:\S+ ){0,3}?\S+?)(?= (?:and|at|but|so|what|which|any\w*|is)\b|[,.?!]|$)/i;
const TRIED_OBJECT =
  /\b(?:had|tried|drank|bought) (?:(?:an?|this|some) (?:\w+ (?:called|of) )?)?((?:\S+ ){0,3}?\S+?)(?: (?:at|last|on|the other) [^,.]*?)?(?:[,.]| and) (?:I )?(?:really )?(?:loved|liked|enjoyed)\b/i;
/** "Apothic Red" names a wine, although its only wine term is a color. */
const BRAND_AND_COLOR = /^(?!(?:an?|the|that|this|some) )(?:\S+ ){1,2}(?:red|white)$/i;
const SOFT_DRINK = /^(?:sprite|coke|pepsi|fanta)$/;
const SIMILAR_QUESTION = /\b(?:similar|closest|alternatives?)\b/;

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
export function findResembledName(message: string, text: string): string | null {
  const name =
    findLikedBrand(message) ??
    RESEMBLANCE_PATTERNS.map(pattern => pattern.exec(message)?.[1]).find(Boolean);
  if (!name) {
    return SIMILAR_QUESTION.test(text) && !/^(?:are|is|how)\b(?! there)/.test(text)
      ? (findNames(text.split(' '))[0] ?? 'it')
      : null;
  }
  if (PRONOUN.test(name)) {
    // In "I had a Rioja, what is like that?" the pronoun stands for the style.
    return (
      parsePreferences(message.split(/\b(?:like|similar to) (?:it|th\w+)/i)[0]).styles[0]?.name ||
      name
    );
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
    !/favou?rite/i.test(name) &&
    listContentWords(tokenizeMessage(name)).every(
      word => isGuideWord(word) || SOFT_DRINK.test(word),
    );
  if (isOrdinaryPhrase && !/\p{Lu}\p{L}+ \p{Lu}/u.test(name)) {
    return null;
  }
  // A step up from a cheap Moscato is a better Moscato.
  return isDescription || (STEP_UP.test(text) && styles.length > 0) ? null : name;
}
