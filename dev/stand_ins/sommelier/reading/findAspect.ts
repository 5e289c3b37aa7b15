import { findFoodMentions } from '@corklight/core/knowledge/findFoods';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { tokenizeText } from '@corklight/core/text';
import difference from 'lodash/difference';
import minBy from 'lodash/minBy';
import { findTraits, isTypeTrait, listNameTokens } from './findKinds';
import { listContentWords, PURPOSE_WORDS, splitWords } from './vocabulary';

/** These are stop words for the guide, but each asks for another aspect. */
const QUESTION_WORDS = ['how', 'when', 'where', 'who'];
/** These change no aspect's answer. */
const IGNORED_WORDS = splitWords(
  'only too two second considered makes restaurant choices options menu list buys drinks loves likes take put try suggested recommended supermarket holiday vacation',
);
const ORDINAL = /\bthe (first|second|third|last|other)\b/;
/** Their answers also say whether the wine is red or white. */
const ASPECTS_WITH_TYPE = ['description', 'comparison', 'serving', 'origin', 'verdict', null];
const ASPECTS_WITH_DESCRIPTION = ['description', 'comparison', 'sweetness', 'origin', null];
const TASTE_WORDS =
  'sweet dry light heavy bold smooth fruity oaky buttery bodied body full medium fizzy bubbly bubbles carbonated tannic tannin tannins acidic sour tart harsh bitter crisp rich spicy peppery earthy color colour high low';

/**
 * What a question about a particular wine or style asks. Each aspect has the pattern that suggests
 * it, in which NAME stands for a word of a style's name, and the words that its answer deals with.
 */
// prettier-ignore
const ASPECT_RULES = {
  pronunciation: [/\b(?:prono?unc\w+|how\b.*\b(?:say|said)|silent)\b/, 'how pronounce pronounced pronouncing pronunciation name word loud properly correctly correct silent t without sounding looking idiot embarrassing order ordering waiter restaurant dont sound'],
  shops: [/\bwhere (?:can|do|could) i (?:buy|get|find)\b/, 'where buy find'],
  value: [/\b(?:worth (?:it|the|that|paying)|over ?(?:rated|priced|hyped)|rip ?off|good (?:value|deal|price))\b/, 'worth money price extra hype paying more over overrated overpriced overhyped rated priced rip off ripoff good value deal marketing name'],
  ease: [/\b(?:beginners?|newbies?|new to|(?:doesnt|dont) (?:\w+ )?drink (?:much|wine|often)|starter|first (?:wine|red|white|time)|(?:start|begin) with|easy (?:to )?(?:drink\w*|like))\b(?!.*NAME.* or )(?<!NAME.* or .*)(?<!^which.*)/, 'good nice doesnt dont often beginner beginners friendly newbies new start starter begin first time red white easy drink drinking too choice'],
  gift: [/\b(?:gift|present|to (?:bring|give)|too cheap)\b/, 'good nice decent make gift present bring give party too cheap look tacky embarrassing acceptable fine'],
  alcohol: [/\b(?:alcohol\w*|abv|strong(?:er)?|booz\w+)\b/, 'how alcohol alcoholic abv strong stronger boozy booze content percent percentage more less high higher low lower'],
  price: [/\b(?:price|costs?|how much(?: (?:is|are|does|do|should|would|will|for)\b|$)|expensive|cheap(?:er)?|pric(?:ey|ier))\b/, 'how paying worth range price cost costs expensive cheap cheaper pricey pricier pay spend more less good decent roughly average run expect fair'],
  food: [/\b(?:foods?|eat|what (?:\w+ ){0,3}(?:cook|make)|dish\w*|snacks?|(?:go|goes|good|well|best|nice|pair\w*|serve|have|works?|it|NAME) with|with what|(?:that|it) (?:work|go))\b/, 'open making food foods eat eating cooking dish dishes meal meals snack snacks go goes pair pairs pairing serve serving work works good best better fine nice drink match together weird bad wrong grilled roast baked'],
  cooking: [/^(?:\w+ )?(?:can|could|should|is|would)\b.*\b(?:cook with|for cooking|(?:use|put|add|pour)\b.* (?:in|into|to|for) (?:an? |the |my )?(?:sauce|stew|gravy|risotto|recipe|pot|pan)\b)/, 'cook cooking use put add pour same also good splash sauce stew gravy risotto recipe pot pan'],
  decanting: [/\b(?:decant\w*|breathe?|aerat\w+|do anything (?:\w+ ){0,2}(?:before|first))\b/, 'how decant decanted decanting decanter breathe breath aerate let first before long drinking serving'],
  serving: [/\b(?:serve[ds]?|serving|chill\w*|cold|warm|temp|temperature|fridge|refrigerat\w+|how (?:do|should) (?:i|you) drink)\b/, 'how when early far advance serve served serving chill chilled chilling cold warm room temp temperature fridge refrigerate refrigerated refrigerator put go drink drunk drinking first before long good best better meant not'],
  keeping: [/\b(?:keep|last(?! year| night| week| time| one)|save|needs? drinking|(?:drink|open) it (?:by|now|yet)|this year|too old|still (?:good|ok\w*|drinkable)|age|ready|when (?:should|to|can) (?:i )?(?:drink|open)|how long|wait)\b/, 'how when wait hold keep keeps last lasts age ready long drink unopened good save drinking few year years old still drinkable'],
  sweetness: [/\b(?:is|are|how|will|isnt)\b.*\b(?:sweet|dry)\b|\b(?:sweet or dry|dry or sweet)\b/, 'how sweet dry not considered every taste side'],
  comparison: [/\b(?:compare\w*|diff|differ\w*|vs|versus|the same|similar|or|which (?:one |of \w+ (?:two )?)?(?:is|would|should|do|has)|better|than|(?:is|are) .+ like NAME|NAME.+ like NAME)\b/, `how compare compared comparison diff differ difference differences different between two love would enjoy vs versus same similar better best more less taste sweeter sweetest drier driest dryer lighter lightest heavier heaviest bolder boldest smoother smoothest softer richer fruitier fuller easier easiest cheapest least most recommend pick choose prefer buy try go beginner beginners drink explain ${TASTE_WORDS}`],
  origin: [/^wheres?\b|\b(?:where\b.*\b(?:from|made)|NAME from|grapes?|country|region|made (?:from|of|with|in))\b/, 'where wheres made grape grapes country region place comes originally used brand'],
  verdict: [/\b(?:(?:will|would|might|do) i (?:like|enjoy)|i(?:ll|d) like it|any good|for me$|worth|should i (?:try|buy|get)|why (?:is |does )?(?:that|this|it|did|do you|those|these)|^why$|^how come$|you sure$|(?:is|are)\b.*\b(?:good|nice|decent|bad)(?<!still good|gone bad))\b/, 'bad enjoy good nice decent worth try trying buy buying why pick choose recommend suggest work match how taste brand considered'],
  description: [/\b(?:tell me|more about|tastes? (?:like|of)|explain|describe|hear(?:d|ing)|think (?:of|about)|deal with|means?)\b|\b(?:wh?ats|is|are|does|isnt) (?:\w+ ){0,2}(?:NAME|it|they|that|this|first|second)\b|^(?:\w+ ){0,2}NAME$|^(?!.*NAME)(?:wh?ats|what is|is) /, `more less taste tastes flavor flavors explain describe deal style known famous expect never tried date mentioned ordered ordering talking keeps keep hearing normal regular called everyone menu label red white ${TASTE_WORDS}`],
} satisfies Record<string, [pattern: RegExp, words: string]>;
export type Aspect = keyof typeof ASPECT_RULES;

interface AspectReading {
  /** Null if the text asks nothing that a wine's or a style's record answers. */
  aspect: Aspect | null;
  unreadWords: string[];
}

function listUnreadWords(tokens: string[], aspect: Aspect | null): string[] {
  const dishTokens = findFoodMentions(tokens)
    // A style's record cannot say "what cheese" suits it.
    .filter(({ startIndex }) => !['what', 'which'].includes(tokens[startIndex - 1]))
    .flatMap(({ startIndex, endIndex }) => tokens.slice(startIndex, endIndex));
  const explainedWords = [
    ...IGNORED_WORDS,
    ...listNameTokens(tokens),
    ...(/\b(open)\b.* (?:now|yet|wait|keep it|save it)$|^when\b.* (open)\b/.exec(
      tokens.join(' '),
    ) ?? []),
    ...(ORDINAL.exec(tokens.join(' '))?.slice(1) ?? []),
    ...(ASPECTS_WITH_TYPE.includes(aspect)
      ? tokens.filter(token => findTraits([token]).some(isTypeTrait))
      : []),
    ...(aspect === 'food' && tokens.includes('what') ? ['make', 'cook'] : []),
    ...(aspect ? splitWords(ASPECT_RULES[aspect][1]) : []),
    // "What does unoaked mean on a Chardonnay?" is about the label word.
    ...(findGlossaryEntries(tokens.join(' ')).length === 0 ? ['mean', 'means'] : []),
    ...(aspect === 'food' && dishTokens.length > 0 ? [...dishTokens, ...PURPOSE_WORDS] : []),
  ];
  const questionWords = tokens.filter(token => QUESTION_WORDS.includes(token));
  return [...questionWords, ...listContentWords(tokens)].filter(
    word => !explainedWords.includes(word),
  );
}

/** The aspect that leaves the fewest words of `text` unexplained. The earlier one wins a tie. */
export function findAspect(text: string): AspectReading {
  const tokens = splitWords(text.replace(/\b(?:no (?:idea|clue)|dont know)\b/, ''));
  const nameTokens = listNameTokens(tokens);
  const outline = tokens.map(token => (nameTokens.includes(token) ? 'NAME' : token)).join(' ');
  const hasDish =
    findFoodMentions(tokens).length > 0 && /\b(?:with|for|and|having|making)\b/.test(text);
  const readings = (Object.keys(ASPECT_RULES) as Aspect[])
    .filter(aspect => ASPECT_RULES[aspect][0].test(outline) || (aspect === 'food' && hasDish))
    .map(aspect => ({ aspect, unreadWords: listUnreadWords(tokens, aspect) }));
  return (
    minBy(readings, ({ unreadWords }) => unreadWords.length) ?? {
      aspect: null,
      unreadWords: listUnreadWords(tokens, null),
    }
  );
}

/** Omits the `words` that the description of a style has, such as "green" for Vinho Verde. */
export function omitDescribedWords(
  words: string[],
  styleNames: string[],
  aspect: Aspect | null,
): string[] {
  // "My wine smells like Sherry" reports a fault.
  if (!ASPECTS_WITH_DESCRIPTION.includes(aspect) || words.includes('smells')) {
    return words;
  }
  const descriptionWords = styleNames.flatMap(name =>
    tokenizeText(resolveStyle({ name })?.description ?? ''),
  );
  return difference(words, listContentWords(descriptionWords)).length === 0 ? [] : words;
}
