import { getArticle, type Article } from '@corklight/core/guide/guide';
import { searchGuide } from '@corklight/core/guide/searchGuide';
import { listKeywords } from '@corklight/core/guide/searchTerms';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import type { Plan } from '../../../../functions/src/sommelier/plan/plan';
import { findKinds } from './findKinds';
import { BEGINNER } from './parseRequest';

export interface GuideTopic {
  /** The best article, then a close runner-up if there is one. */
  articles: Article[];
  /** From 0 to 1. */
  confidence: number;
}

/** The confidence from which an article is offered with a caveat, given as the answer, or preferred to a pick. */
export const CONFIDENCE = { possible: 0.28, likely: 0.5, certain: 0.68 };

const CLOSE_RELEVANCE_RATIO = 0.9;
/** Subtracted for a question with no word about wine. */
const OFF_TOPIC_PENALTY = 0.15;
const WINE_WORD =
  /\b(?:wines?|winer\w+|bottles?|glass\w*|cork\w*|drink\w*|grapes?|labels?|pour\w*|sip\w*|waiter|server|restaurant|tast\w+|smells?|vineyard|alcohol|swirl\w*|aerat\w+|magnum|punt|legs|means?|^whats an?|^what is(?! the))\b/;

type TopicRow = [articleId: string, pattern: RegExp];

/** No wine is recommended in reply to these. */
// prettier-ignore
const SAFETY_ROWS: TopicRow[] = [
  ['pregnancy', /\b(?:pregnan\w+|breast ?feeding|nursing|trimester|weeks along|im expecting(?! \w*(?:guests|people|company)))\b/],
  ['medication', /\b(?:medications?|medicines?|meds|antibiotics?|antidepressants?|pills|tablets|painkillers?|ibuprofen|tylenol|advil|paracetamol|blood thinners?|prescri\w+|\w+cillin)\b/],
  ['driving', /\b(?:drive|driving|behind the wheel)\b/],
  ['pets-and-children', /\b(?:underage|(?:im|i am) (?:1\d|20)(?: year\b|$| and| what| can| which))|\b(?:my|our|the) (?:dog|cat|puppy|toddler)\b/],
];

/** Properties that the catalog does not record, so no bottle can be picked for them. */
// prettier-ignore
const UNRECORDED_ROWS: TopicRow[] = [
  ['headaches', /\b(?:headaches?|migraines?)\b/],
  ['hangovers', /\bh[au]ng ?overs?\b/],
  ['vegan', /\bvegans?\b(?! (?:food|dish|meal|dinner|burger|curry|pizza|chili|lasagna))/],
  ['sulfites', /\bsul(?:f|ph)[ia]tes?\b/],
  ['gluten', /\b(?:gluten|co?eliac)\b/],
  ['calories', /\bcalories?\b/],
  ['sugar', /\b(?:keto|carbs?|diabet\w+|(?:low|no|less|least|much) sugar|sugar free)\b/],
  ['kosher', /\bkosher\b/],
  ['organic', /\b(?:organic|biodynamic)\b/],
];

/** Requests for a wine that an article answers better than the catalog does. */
// prettier-ignore
const ARTICLE_REQUEST_ROWS: TopicRow[] = [
  ['cheese', /^(?:what|which) (?:kind of )?cheeses?\b/],
  ['sangria', /\bsangria\b/],
  ['mulled-wine', /\bmull(?:ed|ing)\b/],
  ['spritzers', /\b(?:mimosas?|spritz\w*|bellinis?)\b/],
  ['not-liking-wine', /\b(?:hates?|(?:dont|doesnt) (?:really )?(?:like|enjoy)) (?:the taste of )?wine\b(?! that| with)/],
  ['for-beer-drinkers', /\b(?:drinks?|likes?|loves?|prefers?|into) (?:beer|ipas?|whiske?y|bourbon|cider)\b|\b(?:beer|whiske?y) (?:drinker|person|lover|fan|guy)\b/],
  ['vintage', /\b(?:best|good|bad|which|what) (?:year|vintage)s?\b/],
];

function toTopic(articleId: string | undefined): GuideTopic | null {
  const article = getArticle(articleId ?? '');
  return article && { articles: [article], confidence: 1 };
}

function matchRows(rows: TopicRow[], text: string): GuideTopic | null {
  return toTopic(rows.find(([, pattern]) => pattern.test(text))?.[0]);
}

export const findSafetyTopic = (text: string) => matchRows(SAFETY_ROWS, text);
export const findRequestedArticle = (text: string) => matchRows(ARTICLE_REQUEST_ROWS, text);
export const findUnrecordedTopic = (text: string) => matchRows(UNRECORDED_ROWS, text);

/** `text` is the canonical tokens of `question`. */
export function findGuideTopic(question: string, text: string): GuideTopic | null {
  const [best, runnerUp] = searchGuide(question);
  const isAboutWine =
    WINE_WORD.test(text) ||
    findKinds(text.split(' ')).length + findGlossaryEntries(text).length > 0;
  if (!best || (!isAboutWine && listKeywords(question).length === 1 && best.relevance < 0.9)) {
    return null;
  }
  const confidence = best.relevance - (isAboutWine ? 0 : OFF_TOPIC_PENALTY);
  const isClose = runnerUp?.relevance >= CLOSE_RELEVANCE_RATIO * best.relevance;
  return confidence < CONFIDENCE.possible
    ? null
    : { articles: isClose ? [best.article, runnerUp.article] : [best.article], confidence };
}

/** The article that introduces the picks for `request`, if one does. */
export function findIntroduction(
  { alcohol, occasion, styles, dishes }: Plan,
  text: string,
): GuideTopic | null {
  if (alcohol !== 'any') {
    return toTopic(alcohol === 'low' ? 'low-alcohol' : 'alcohol-free');
  }
  if (styles.length > 0) {
    return null;
  }
  const occasionArticleIds = {
    celebration: 'toasts',
    gift: 'gifts',
    hostGift: 'host-gift',
    party: 'party-wines',
    date: 'date-night',
    hotWeather: 'outdoors',
    coldWeather: undefined,
    cooking: undefined,
  };
  const rows: TopicRow[] = [
    ['holiday-meals', /\b(?:thanksgiving|christmas|easter) ?(?!gift|present)\b/],
    ['where-to-start', BEGINNER],
  ];
  return (
    (occasion && dishes.length === 0 ? toTopic(occasionArticleIds[occasion]) : null) ??
    matchRows(rows, text)
  );
}
