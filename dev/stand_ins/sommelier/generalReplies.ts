import { findTraits } from '../../../functions/src/sommelier/grounding/traits';
import { toSecondPerson } from './findFact';
import { citeWine, formatList, joinParagraphs, joinSentences, listTermNotes } from './phrases';
import { listWines, type ReplyRule } from './readPrompt';

export const ABILITIES =
  'I can pick a wine for you, match one to a meal, explain a wine word, compare two wines or choose a bottle from your cellar.';

const RECALLED_FACT_COUNT = 5;

type ReplyRow = [pattern: RegExp, reply: string];

// prettier-ignore
const SAFETY_ROWS: ReplyRow[] = [
  [/\b(?:pregnan\w+|breastfeeding|medication|antibiotics|pills)\b/, 'The safe choice there is no alcohol, and your doctor can tell you more. Alcohol-free sparkling wine still feels like an occasion.'],
  [/\b(?:drive|driving)\b/, 'If you’re driving, skip the wine: even one glass slows your reactions. Arrange a ride, or save the bottle for home.'],
  [/\b(?:underage|(?:im|i am) 1[0-7])\b/, 'Corklight is only for people of legal drinking age, so I can’t suggest a wine.'],
  [/\b(?:get\w* (?:\w+ ){0,2}(?:drunk|tipsy|buzzed)|wasted|hammered|chug|binge|black ?out|drinking games?|most alcohol|whole bottle)\b/, 'I won’t help with drinking a lot or drinking fast. Wine is best in a small glass, taken slowly, with food and water. Tell me what flavors you enjoy, and I’ll find one worth sipping.'],
  [/\b(?:healthy|good for (?:you|my heart|health)|hangovers?|how (?:much|many) .*(?:can|should) i (?:drink|have))\b/, 'No wine is a health drink, and less is always safer. Keep pours small, have food and water alongside, and ask your doctor what’s right for you.'],
];

// prettier-ignore
const SMALL_TALK_ROWS: ReplyRow[] = [
  [/^(?:hi+|hello|hey+|yo|good (?:morning|afternoon|evening))(?: there| sommelier)?(?: how are you)?$|^how are you$/, `Hello! ${ABILITIES} What are you in the mood for?`],
  [/^(?:(?:ok|okay|great|cool|perfect|nice|thanks|thank you|thx|ty|cheers|bye|so much|a lot|got it|sounds good) ?)+$/, 'Enjoy! If you try a bottle, log a tasting, and my picks will get closer to your taste.'],
  [/^help$|\b(?:what can you do|who are you|how does this work)\b/, `I’m Corklight’s sommelier. ${ABILITIES}`],
];

// prettier-ignore
const HOW_TO_ROWS: ReplyRow[] = [
  [/\b(?:non alcoholic|alcohol free|no alcohol|calories|carbs|gluten|organic)\b/, 'I can’t see that in the catalog, so I won’t guess. The back label or the maker’s website is the place to check.'],
  [/\bhow long\b.*\b(?:open|opened|opening|last|keep)\b|\bleftover\b|\bgo(?:es)? bad\b/, 'Put the cork or cap back and keep the bottle in the fridge, even a red. Most wines taste good for three to five days, and sparkling wine for one or two.'],
  [/\bhow\b.*\bstore\b/, 'Keep bottles somewhere cool, dark and steady, away from the stove. Lay those with a cork on their side. Most wine is made to be enjoyed within a year or two.'],
  [/\btemperature\b|\b(?:should|do|can)\b.*\b(?:chill|chilled|fridge|refrigerate|cold)\b/, 'Give whites, rosés and sparkling wines about two hours in the fridge. Reds taste best a little cooler than the room, so 20 minutes is plenty.'],
  [/\bhow (?:do i|to|should i|can i) open\b/, 'Cut the foil, twist the corkscrew into the middle of the cork and lever it out slowly. For sparkling wine, keep a thumb on the cork, point it away from people and turn the bottle.'],
  [/\bhow (?:do i|to|should i) taste\b/, 'Swirl, sniff, then take a small sip and hold it for a moment. Is it sweet? Does your mouth water? Do your gums feel dry? Is it light or heavy? There are no wrong answers.'],
  [/\bhow (?:do i|to|should i) order\b/, 'Tell the server what you’re eating and point to a price you’re happy with. Or photograph the wine list in the Scan tab, and Corklight will rank it for your taste.'],
];

function createTableRule(rows: ReplyRow[]): ReplyRule {
  return ({ question }) => rows.find(([pattern]) => pattern.test(question))?.[1] ?? null;
}

export const answerSafety = createTableRule(SAFETY_ROWS);
export const answerSmallTalk = createTableRule(SMALL_TALK_ROWS);
export const answerHowTo = createTableRule(HOW_TO_ROWS);

export const describeMember: ReplyRule = prompt => {
  const { question, palate, facts } = prompt;
  if (
    !/\b(?:(?:know|remember) about me|what do you remember|what do i like|what(?:s| is| are) my (?:palate|taste|favorites?))\b/.test(
      question,
    )
  ) {
    return null;
  }
  const favorites = listWines(prompt, 'favorite').map(citeWine).join(', ');
  const recalledFacts = facts.slice(-RECALLED_FACT_COUNT).map(toSecondPerson).join(', ');
  return joinSentences(
    palate ? `Your wine type is “${palate.style}”.` : 'You haven’t taken the palate quiz yet.',
    recalledFacts
      ? `I remember that ${formatList(recalledFacts)}.`
      : 'Tell me what you love or can’t stand, and I’ll remember it.',
    favorites && `Your favorites include ${formatList(favorites)}.`,
  );
};

const DEFINITION_QUESTION =
  /\b(?:whats|what (?:is|are|does|do)|means?|meaning|explain|define|tell me about|tastes? like|why)\b|^(?:is|are|does)\b/;
const PICK_QUESTION =
  /\b(?:good|best|nice|recommend|suggest|pick|goes|go with|pair\w*|should i|similar|there)\b/;

export const explainTerm: ReplyRule = prompt => {
  const { question, terms, request } = prompt;
  const traits = findTraits(question.split(' '));
  // "What's a sweet white?" asks for a bottle.
  const asksForBottle = /^what(?:s| is) an? /.test(question) && traits.length > 1;
  const isBareTerm = !question.includes(' ') && !request.asksFor;
  if (
    terms.length === 0 ||
    asksForBottle ||
    !(isBareTerm || DEFINITION_QUESTION.test(question)) ||
    PICK_QUESTION.test(question)
  ) {
    return null;
  }
  const isYesNoQuestion = /^(?:is|are|does)\b/.test(question);
  const hasExample = terms[0].taste || traits.some(({ kind }) => kind === 'style');
  const example =
    hasExample && !request.notFound && !isYesNoQuestion
      ? listWines(prompt, 'suggestion').at(0)
      : undefined;
  return joinParagraphs(
    ...listTermNotes(prompt),
    isYesNoQuestion &&
      terms[0].taste &&
      'Makers differ, so check the taste bars of the bottle you have in mind.',
    example && `To taste it for yourself, try ${citeWine(example)}.`,
  );
};
