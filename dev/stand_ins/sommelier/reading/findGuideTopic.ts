import { formatArticleText, getArticle, type Article } from '@corklight/core/guide/guide';
import { searchGuide, type GuideMatch } from '@corklight/core/guide/searchGuide';
import { listKeywords, listSearchTerms } from '@corklight/core/guide/searchTerms';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import type { Occasion, Plan } from '../../../../functions/src/sommelier/plan/plan';
import { findKinds, findNames } from './findKinds';
import { BEGINNER } from './parseRequest';
import { tokenizeMessage } from './tokenizeMessage';
import { listContentWords } from './vocabulary';

export interface GuideTopic {
  /** The best article, then a close runner-up unless `isCertain`. */
  articles: Article[];
  /** From 0 to 1. */
  relevance: number;
  /** The question's content words that the best article lacks. */
  unreadWords: string[];
  /** True if the article is given as the answer. Otherwise it is offered as the nearest. */
  isCertain: boolean;
}

/** The relevance from which an article is offered, is preferred to another reading, or needs no caveat. */
export const RELEVANCE = { possible: 0.25, likely: 0.45, good: 0.6 };
/** For a question with no word about wine. */
const MIN_OFF_TOPIC = { relevance: 0.55, wordingSimilarity: 0.2 };
/** The share of the best score at which a runner-up is offered. It is higher beside a good match. */
const MIN_RUNNER_UP_RATIOS = { goodMatch: 0.88, poorMatch: 0.75 };
const MAX_ARTICLE_COUNT = 2;
/** An article is certain only for a question that is nearly one of its phrasings. */
const MIN_CERTAIN = { relevance: 0.8, wordingSimilarity: 0.5, scoreLead: 0.1 };
/** An article answers these words of a question without using them. */
const IMPLIED_WORD =
  /\b(?:why|not|drink|still|too|long|matter|work|give|example|good|better|worse|ok|safe|much|least|most|(?:do|does|is|are|wo)n[’']?t)\b/gi;
const CLAUSE_BOUNDARY = /[,.?!] /;
const WINE_WORD =
  /\b(?:wines?|vino|winer\w+|bottles?|glass\w*|cork\w*|dr[aiu]nk\w*|grapes?|labels?|pour\w*|sip\w*|waiter|server|sommelier|tast\w+|smells?|vineyard|alcohol|swirl\w*|aerat\w+|magnum|punt|legs|opener|cup|mug|twist offs?|order|cellar|steakhouse|menu|foil|ice in|chill\w*|hungover|screw ?(?:top|cap)s?|decant\w*|bartender|somm|byob?|hostess|housewarming)\b/;

const OWN_TASTE = String.raw`\bi (?:only |really )?(?:like|love|prefer|drink|hate|cant stand|dont like)\b`;
const OTHER_TASTE = String.raw`\b(?:my \w+|s?he) (?:only |really )?(?:likes|loves|prefers|drinks|hates|cant stand|doesnt like)\b`;

type TopicRow = [articleId: string, pattern: RegExp];

/** Conditions that the catalog does not record, so that only an article can address them. */
// prettier-ignore
const UNRECORDED_ROWS: TopicRow[] = [
  ['headaches', /\b(?:headaches?|migraines?)\b/],
  ['hangovers', /\bh[au]ng ?overs?\b/],
  ['vegan', /\bvegans?\b(?! (?:food|dish|meal|dinner|burger|curry|pizza|chili|lasagna))/],
  ['sulfites', /\bsul(?:f|ph)[ia]tes?\b/],
  ['gluten', /\b(?:gluten|co?eliac)\b/],
  ['calories', /\bcalories?\b/],
  ['sugar', /\b(?:keto|carbs?|(?:low|no|less|least|much|more|most) sugar|sugar free)\b/],
  ['how-wine-is-made', /^what(?:s| is| even is) wine$/],
  ['similar-names', /(?<!the )\bpinots?(?: mean)?$/],
  ['natural-wine', /\bnatural wines?\b/],
  ['boxed-wine', /\b(?:box|boxed|canned) wines?\b/],
  ['kosher', /\bkosher\b/],
  ['organic', /\b(?:organic|biodynamic)\b/],
  ['health-claims', /\b(?:good|bad|better|best) for (?:you|(?:your|my|the) (?:health|heart|liver))\b/],
  ['sangria', /\bsangria\b/],
  ['mulled-wine', /\bmull(?:ed|ing)\b/],
  ['spritzers', /\b(?:mimosas?|spritz\w*|bellinis?)\b/],
  ['not-liking-wine', /\b(?:hates?|(?:dont|doesnt) (?:really )?(?:like|enjoy)) (?:the taste of )?wine\b(?! that| with)/],
  ['for-beer-drinkers', /\b(?:drinks?|likes?|loves?|prefers?|into) (?:an? |craft |hard |fruity |sweet |light |dark )?(?<!(?:tastes?|smells?) like (?:an? )?)(?:beers?|ipas?|lagers?|stouts?|whiske?y|scotch|bourbon|ciders?|seltzers?|vodka|gin|margaritas?|cocktails|white claws?|tequila|rum)\b(?! (?:and|before|after|then) wine)|\b(?:beer|whiske?y|cocktail) (?:drinker|person|lover|fan|guy|girl)\b/],
  ['different-tastes', new RegExp(`${OWN_TASTE}.* (?:and|but) ${OTHER_TASTE}|${OTHER_TASTE}.* ${OWN_TASTE}`)],
  ['vintage', /\b(?:best|good|bad|which|what) (?:year|vintage)s?\b/],
];

function matchRows(rows: TopicRow[], text: string): Article | null {
  return getArticle(rows.find(([, pattern]) => pattern.test(text))?.[0] ?? '');
}

export function findUnrecordedTopic(text: string): Article | null {
  return matchRows(UNRECORDED_ROWS, text);
}

export function mentionsWine(text: string): boolean {
  return (
    WINE_WORD.test(text) ||
    findGlossaryEntries(text).length > 0 ||
    findKinds(text.split(' ')).some(
      ({ name, traits }) => traits.length > 0 || resolveStyle({ name })?.parentId,
    )
  );
}

function isKnownPhrasing([best, runnerUp]: GuideMatch[]): boolean {
  return (
    best.relevance >= MIN_CERTAIN.relevance &&
    best.wordingSimilarity >= MIN_CERTAIN.wordingSimilarity &&
    best.score - (runnerUp?.score ?? 0) >= MIN_CERTAIN.scoreLead
  );
}

function listContentTerms(text: string): string[][] {
  return listContentWords(listKeywords(text)).map(listSearchTerms);
}

/** True if `text` has each content word of `question`, or a synonym. */
export function hasEveryWord(text: string, question: string): boolean {
  const textTerms = listContentTerms(text).flat();
  return listContentTerms(question.replace(IMPLIED_WORD, '')).every(
    terms => intersection(terms, textTerms).length > 0,
  );
}

/** False if the text that the member would read lacks a named wine, or every word of `question`. */
function isVisiblyAbout(article: Article, question: string): boolean {
  const text = `${article.title} ${formatArticleText(article)}`;
  return (
    findNames(tokenizeMessage(question)).every(name => text.includes(name)) &&
    intersection(listContentTerms(question).flat(), listContentTerms(text).flat()).length > 0
  );
}

function searchTopic(question: string, context = ''): GuideTopic | null {
  const matches = searchGuide(question, context);
  const [best] = matches;
  if (!best) {
    return null;
  }
  const isOnTopic =
    context !== '' ||
    mentionsWine(tokenizeMessage(question).join(' ')) ||
    hasEveryWord(best.article.title, question);
  const minimums = isOnTopic
    ? { relevance: RELEVANCE.possible, wordingSimilarity: 0 }
    : MIN_OFF_TOPIC;
  if (best.relevance < minimums.relevance || best.wordingSimilarity < minimums.wordingSimilarity) {
    return null;
  }
  const unreadWords = listContentWords(best.unmatchedWords);
  const isCertain =
    unreadWords.length === 0 &&
    isOnTopic &&
    context === '' &&
    isKnownPhrasing(matches) &&
    isVisiblyAbout(best.article, question);
  const minRatio =
    MIN_RUNNER_UP_RATIOS[best.relevance >= RELEVANCE.good ? 'goodMatch' : 'poorMatch'];
  const articles = matches
    .filter(({ score }) => score >= minRatio * best.score)
    .slice(0, isCertain ? 1 : MAX_ARTICLE_COUNT)
    .map(({ article }) => article);
  return { articles, relevance: best.relevance, unreadWords, isCertain };
}

/** Puts `article` first. The topic stays certain only if the search agrees. */
function preferArticle(topic: GuideTopic | null, article: Article | null | undefined) {
  if (!article) {
    return topic;
  }
  return {
    articles: uniq([article, ...(topic?.articles ?? [])]).slice(0, MAX_ARTICLE_COUNT),
    relevance: Math.max(topic?.relevance ?? 0, RELEVANCE.likely),
    unreadWords: topic?.unreadWords ?? [],
    isCertain: topic?.articles[0] === article && topic.isCertain,
  };
}

export function findGuideTopic(question: string): GuideTopic | null {
  const topic = searchTopic(question);
  // The story around a question can outweigh the clause that asks it.
  const clauseTopic = topic?.isCertain
    ? null
    : question
        .split(CLAUSE_BOUNDARY)
        .map(clause => searchTopic(clause))
        .find(found => found?.isCertain);
  return preferArticle(
    topic,
    findUnrecordedTopic(tokenizeMessage(question).join(' ')) ?? clauseTopic?.articles[0],
  );
}

/** `context` is the question on which `question` follows up, and `previousArticle` its answer. */
export function findFollowUpTopic(
  question: string,
  context: string,
  previousArticle: Article | undefined,
): GuideTopic | null {
  // "Why?" and "for how long?" have no word to search for.
  const topic =
    previousArticle && hasEveryWord('', question) ? null : searchTopic(question, context);
  return !previousArticle || hasEveryWord(formatArticleText(previousArticle), question)
    ? preferArticle(topic, previousArticle)
    : topic && { ...topic, articles: uniq([topic.articles[0], previousArticle]) };
}

/** The article for a member who has a reason not to drink and asks for alcohol-free wine. */
export function findAlternative({ alcohol }: Plan): Article | null {
  return alcohol === 'free' ? getArticle('alcohol-free') : null;
}

/** The article that introduces the picks for `request`, if one does. */
export function findIntroduction(
  { alcohol, occasion, styles, dishes }: Plan,
  text: string,
): Article | null {
  if (alcohol !== 'any') {
    return getArticle(alcohol === 'low' ? 'low-alcohol' : 'alcohol-free');
  }
  if (styles.length > 0) {
    return null;
  }
  const occasionArticleIds: Partial<Record<Occasion, string>> = {
    celebration: 'toasts',
    gift: 'gifts',
    hostGift: 'host-gift',
    party: 'party-wines',
    date: 'date-night',
    hotWeather: 'outdoors',
  };
  const rows: TopicRow[] = [
    ['holiday-meals', /\b(?:thanksgiving|christmas|easter) ?(?!gift|present)\b/],
    ['where-to-start', BEGINNER],
  ];
  return (
    (occasion && dishes.length === 0 ? getArticle(occasionArticleIds[occasion] ?? '') : null) ??
    matchRows(rows, text)
  );
}
