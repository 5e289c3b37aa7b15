import once from 'lodash/once';
import { stem } from 'porter2';
import { createWordSet } from '../names/genericWords';
import { tokenizeText } from '../text';
import { SYNONYM_LINES } from './synonyms';

export const STOP_WORDS = createWordSet(`
  a about actually also am an and any anyone anything anyway apparently are as at basically be
  been being btw but by can could did do does doing even ever exactly for from get gets getting
  gonna got gotta had has have having he hello her here hey hi him his honestly how i id idk if im
  in into is it its ive just kinda like lol maybe me might mine must my of omg on one or our
  please pls plz question r really rn s say says seriously she should so some someone something
  super supposed tbh tell than thanks that thats the their them then there theres these they thing
  things this those thx to totally u ugh um ur us very vino wanna want was wat we were what whats
  when where whether which who will wine wines with wondering would wtf wut y you your
`);

/** People, times and everyday doings. They set the scene of a question and rarely change its answer. */
export const SETTING_WORDS = createWordSet(`
  afternoon aunt boss bosses bought boyfriend brother brought buddy came colleague colleagues come coming
  cousin coworker coworkers dad daughter day dinner evening family father fiance fiancee folks
  friday friend friends gave girlfriend girls given going grabbed gran grandfather grandma grandmother
  grandpa granny guest guests guy home hubby husband lady later law laws lunch mates mom monday mother
  mum nan nana neighbor neighbors neighbour night parents partner people picked roommate saturday
  saw see seeing seen sister son sunday supper thursday today tomorrow tonight tuesday uncle
  wednesday weekend weeknight wife january february april june july august september october november
  december yesterday
`);

/** Its "last" is not the one of "how long does it last?" */
export const PAST_TIME =
  /\b(?:last night|(?<!since |from )last (?:week|weekend|month|year|summer))\b/gi;
const APOSTROPHE = /['’]/g;
/** "How do you open it?" asks the same as "how do I open it?" */
const GENERIC_SUBJECT = /\b(?:you|u|we)\b/gi;

/** Drops filler, reduces a number to its kind, and replaces a word whose sense depends on its neighbors. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [APOSTROPHE, ''],
  [PAST_TIME, 'yesterday'],
  [/\b(dumb|stupid|silly|quick|random|noob) (question|q)\b/g, ''],
  [
    /\b(so (that )?i dont|without) (look|sound|seem)(ing)? (like )?(an? )?(total |complete )?(idiot|dumb|stupid|fool|noob)\b/g,
    '',
  ],
  [
    /\bin (simple|plain|normal|laymans?) (terms|english|words)\b|\blike im (5|five)\b|\beli5\b|\byes or no\b/g,
    '',
  ],
  [/\bis it (weird|strange|odd|gross|terrible) (to|if)\b/g, 'ok'],
  [
    / (is (it|that|this) (bad|ok|okay|normal|a problem)|what gives)\W*$|\b(any|some) (tips|advice|ideas)\b|^tips (for|on)\b/,
    '',
  ],
  [/\bwhat(s| is) (a|the) (good|best|nice|decent)( way)?\b/g, ''],
  [/\b(bottle )?openers?\b/g, 'corkscrew'],
  [/\bscrew[ -](top|cap)s?\b/g, 'screwcap'],
  [/\bw\/o(ut)?\b/g, 'without'],
  [/\b(cork|left|hang|hung|head|over|super) (screw|overs?|aches?|night|market)\b/g, '$1$2'],
  [/\b(never|not|havent|hasnt|didnt)( been| yet)? open(ed)?\b(?! a\b)/g, 'unopened'],
  [/\b(throw(ing|s)?|threw) up\b/g, 'vomit'],
  [/\bthrow(ing)?( it)? (out|away)\b/g, 'discard'],
  [/\b(dont|didnt|doesnt|do not|did not) (like|enjoy)\b|\bcant stand\b/g, 'dislike'],
  [/\b(nice|fancy|posh|italian|french) place\b/g, 'restaurant'],
  [/[$£€] ?\d+|\d+ ?(\$|dollars?|bucks|quid|euros?)/g, ' price '],
  [/(?<=\d)(ml|am)\b/g, ' $1'],
  [/(?<=\d)x\b/g, ' times'],
  [/[\d.]* ?%/g, ' percent '],
  [/\b((19|20)\d\ds?|\d0s)\b/g, ' year '],
  [
    /\b(\d+|two|three|four|five|six|seven|eight|nine|ten|twelve|fifteen|twenty|thirty|forty|fifty)\b/g,
    ' 0 ',
  ],
  [/\b(eat|eating|dinner|meal|dine) out\b|\bout (to|for) (dinner|eat|a meal)/g, 'restaurant'],
  [/\b(a|the|this|wine|liquor|grocery) stores?\b/g, 'shop'],
  [/\b(have|ive|never|half|be|been|best)[ -]drunk/g, '$1 drink'],
  [/\b(good|bad|better|worse) for (you|u|me|my health|your health)\b/g, 'healthy'],
  [/\b(in|from|of) (a can|cans)\b/g, 'canned'],
  [/\b(one more|another) (thing|question)\b/g, ''],
  [/\b(im|i am|were|shes) expecting\b(?! \w)/g, 'pregnant'],
  [/\bhow ((do|would) (you|u|i)|to) say\b(?! (no|that i|what|i)\b)/g, 'pronounce'],
  [/\bwine (fridge|refrigerator)/g, 'winefridge'],
  [
    /\bapartments?\b|\bin (a|my|our) (\w+ )?flat\b|\b(my|our) flat(?= (is|gets|has)\b)/g,
    'dwelling',
  ],
  [/\bcorked\b/g, 'corktaint'],
  [/\bhouse (wine|red|white)/g, 'housewine'],
  [/\b(what|which|right|correct|serving) order\b/g, 'sequence'],
  [/\b(the point|a bit|kind of|sort of|the deal|at all|a lot of|(best|right) way)\b/g, ''],
  [/\bmakes? (me|my|you|your)\b/g, ''],
];

const getSynonymKeysByStem = once(() => {
  const keysByStem = new Map<string, Set<string>>();
  for (const words of SYNONYM_LINES.split('\n').map(tokenizeText)) {
    for (const wordStem of words.map(word => stem(word))) {
      keysByStem.set(wordStem, new Set(keysByStem.get(wordStem)).add(`~${words[0]}`));
    }
  }
  return keysByStem;
});

/** The words of `text` that carry its meaning. */
export function listKeywords(text: string): string[] {
  const plainText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
  return tokenizeText(plainText).filter(token => !STOP_WORDS.has(token));
}

/** The stem of `keyword`, then a key for each of its synonym groups. */
export function listSearchTerms(keyword: string): string[] {
  const wordStem = stem(keyword);
  return [wordStem, ...(getSynonymKeysByStem().get(wordStem) ?? [])];
}

/** The pairs of adjacent words, stop words included. They tell "how do I know" from "I don't know". */
export function listWordPairs(text: string): string[] {
  const words = tokenizeText(text.replace(APOSTROPHE, '').replace(GENERIC_SUBJECT, 'I'));
  return words.slice(1).map((word, index) => `${words[index]} ${word}`);
}
