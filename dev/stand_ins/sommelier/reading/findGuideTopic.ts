import { getArticle, type Article } from '@corklight/core/guide/guide';
import { searchGuide, type GuideMatch } from '@corklight/core/guide/searchGuide';
import { listKeywords } from '@corklight/core/guide/searchTerms';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { createWordSet } from '@corklight/core/names/genericWords';
import type { Plan } from '../../../../functions/src/sommelier/plan/plan';
import { findKinds } from './findKinds';
import { BEGINNER } from './parseRequest';

export interface GuideTopic {
  /** The best article, then the runners-up unless the evidence is strong. */
  articles: Article[];
  /** From 0 to 1. */
  confidence: number;
  /** Whether the best article is given as the answer, quoted as a guess, or only named. */
  evidence: 'strong' | 'partial' | 'weak';
}

/** The confidence from which an article is considered at all, preferred to a style, or preferred to a pick. */
export const CONFIDENCE = { possible: 0.25, likely: 0.5, certain: 0.68 };

const MAX_ARTICLE_COUNTS = { strong: 1, partial: 2, weak: 3 };
const MIN_RUNNER_UP_RATIO = 0.7;
/** The best match is the answer if it reaches every minimum of one row. `lead` is in score. */
const STRONG_EVIDENCE_ROWS = [
  // It is worded like one of the article's phrasings.
  { relevance: 0.85, coverage: 0.95, lead: 0.03, keywordCount: 0 },
  // The article has nearly all of its words, and no other comes close.
  { relevance: 0.6, coverage: 0.85, lead: 0.15, keywordCount: 0 },
  // It describes a situation, so some of its words are incidental.
  { relevance: 0.5, coverage: 0.6, lead: 0.25, keywordCount: 5 },
];
const MIN_PARTIAL_EVIDENCE = { relevance: 0.3, lead: 0.1 };
/** The articles that name wines to choose. No other one answers a request for a wine. */
const RECOMMENDING_ARTICLE_IDS = createWordSet(`
  acidity aging alcohol-free alcohol-level boxed-wine brut business-dinner champagne-alternatives
  cheese choosing-in-a-shop cooking-red cooking-substitutes cooking-white cooking-wine countries
  date-night dessert-pairing different-tastes equipment finding-your-taste for-beer-drinkers gifts
  glasses good-value holiday-meals host-gift keepsake-bottle light-to-bold list-value low-alcohol
  meat-pairing mulled-wine not-liking-wine ordering outdoors party-wines pizza-and-pasta
  red-with-fish sangria seafood-pairing serving-order smooth-reds spicy-food spritzers sweet-wines
  toasts vegetables wedding where-to-start wine-fridge without-food
`);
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
  ['for-beer-drinkers', /\b(?:drinks?|likes?|loves?|prefers?|into) (?:an? |craft |hard )?(?<!(?:tastes?|smells?) like (?:an? )?)(?:beers?|ipas?|lagers?|stouts?|whiske?y|scotch|bourbon|ciders?|seltzers?|vodka|gin|margaritas?|cocktails)\b(?! (?:and|before|after|then) wine)|\b(?:beer|whiske?y|cocktail) (?:drinker|person|lover|fan|guy|girl)\b/],
  ['different-tastes', /\b(?:likes|loves|prefers|drinks) \w+(?: \w+)? (?:and|but) i (?:only )?(?:like|love|prefer|drink)\b|\bi (?:like|love|prefer) \w+(?: \w+)? (?:and|but) (?:my \w+|s?he) (?:only )?(?:likes|loves|prefers|drinks)\b/],
  ['vintage', /\b(?:best|good|bad|which|what) (?:year|vintage)s?\b/],
];

function toTopic(articleId: string | undefined): GuideTopic | null {
  const article = getArticle(articleId ?? '');
  return article && { articles: [article], confidence: 1, evidence: 'strong' };
}

function matchRows(rows: TopicRow[], text: string): GuideTopic | null {
  return toTopic(rows.find(([, pattern]) => pattern.test(text))?.[0]);
}

export const findSafetyTopic = (text: string) => matchRows(SAFETY_ROWS, text);
export const findRequestedArticle = (text: string) => matchRows(ARTICLE_REQUEST_ROWS, text);
export const findUnrecordedTopic = (text: string) => matchRows(UNRECORDED_ROWS, text);

function rateEvidence(
  [best, runnerUp]: GuideMatch[],
  keywordCount: number,
): GuideTopic['evidence'] {
  const { relevance, coverage, score } = best;
  const lead = score - (runnerUp?.score ?? 0);
  const isStrong = STRONG_EVIDENCE_ROWS.some(
    minimum =>
      relevance >= minimum.relevance &&
      coverage >= minimum.coverage &&
      lead >= minimum.lead &&
      keywordCount >= minimum.keywordCount,
  );
  if (isStrong) {
    return 'strong';
  }
  const standsOut =
    relevance >= MIN_PARTIAL_EVIDENCE.relevance && lead >= MIN_PARTIAL_EVIDENCE.lead;
  return standsOut || relevance >= CONFIDENCE.certain ? 'partial' : 'weak';
}

/** `text` is the canonical tokens of `question`. */
export function findGuideTopic(question: string, text: string): GuideTopic | null {
  const matches = searchGuide(question);
  const [best] = matches;
  const keywordCount = listKeywords(question).length;
  const isAboutWine =
    WINE_WORD.test(text) ||
    findKinds(text.split(' ')).length + findGlossaryEntries(text).length > 0;
  if (!best || (!isAboutWine && keywordCount === 1 && best.relevance < 0.9)) {
    return null;
  }
  const confidence = best.relevance - (isAboutWine ? 0 : OFF_TOPIC_PENALTY);
  const evidence = rateEvidence(matches, keywordCount);
  const articles = matches
    .filter(({ score }) => score >= MIN_RUNNER_UP_RATIO * best.score)
    .slice(0, MAX_ARTICLE_COUNTS[evidence])
    .map(({ article }) => article);
  return confidence < CONFIDENCE.possible ? null : { articles, confidence, evidence };
}

export function isAnswered(topic: GuideTopic | null): boolean {
  return topic !== null && topic.evidence !== 'weak';
}

export function recommendsWines(topic: GuideTopic | null): boolean {
  return isAnswered(topic) && RECOMMENDING_ARTICLE_IDS.has(topic?.articles[0].id ?? '');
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
