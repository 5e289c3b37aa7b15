import { formatArticleText, getArticle, type Article } from '@corklight/core/guide/guide';
import { searchGuide, type GuideMatch } from '@corklight/core/guide/searchGuide';
import { listKeywords, listSearchTerms } from '@corklight/core/guide/searchTerms';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import { findKinds, findNames } from './findKinds';
import { tokenizeMessage } from './tokenizeMessage';
import { listContentWords, splitWords } from './vocabulary';

export interface GuideTopic {
  /** The best article, then a close runner-up. */
  articles: Article[];
  /** From 0 to 1. */
  relevance: number;
  /** The question's content words that the best article lacks. */
  unreadWords: string[];
  /** The best article is given as the answer, is offered as help, or follows an admission of doubt. */
  confidence: 'high' | 'medium' | 'low';
  /** True if the best article also answered the previous question. */
  isRepeated: boolean;
}

/** The relevance from which an article is offered, is preferred to another reading, or needs no caveat. */
export const RELEVANCE = { possible: 0.25, likely: 0.45, good: 0.6 };
/** For a question with no word about wine. */
const MIN_OFF_TOPIC = { relevance: 0.55, wordingSimilarity: 0.2 };
/** The share of the best score from which a runner-up is offered. It is lower if that reads more words. */
const MIN_RUNNER_UP_RATIOS = { sameWords: 0.93, moreWords: 0.75 };
const MAX_ARTICLE_COUNT = 2;
/** Confidence is high only for a question that is near one article's phrasings, and no other's. */
const MIN_HIGH_CONFIDENCE = { relevance: 0.72, wordingSimilarity: 0.3, scoreLead: 0.1 };
/** An article answers these words of a question without using them. */
const IMPLIED_WORD =
  /\b(?:why|not|no|after|easy|never|use|often|happens?|common|wrong|instead|go|fix|wait|normal|ruined|(?:pour|throw|tip) (?:it )?(?:away|out)|another|between|difference|put|means?|vs|without|else|only|try\w*|goes|decent|same|fine|drink|still|too|long|matter|work|give|example|good|better|worse|ok|safe|much|least|most|(?:do|does|is|are|wo|ca|should|would)n[’']?t)\b/gi;
const COLOR_WORD = /\b(?:red|white)s?\b/gi;
const VAGUE_WORD = /\b(?:good|best|nice|great|better|less|more|\d+)\b/gi;
const CLAUSE_BOUNDARY = /[,.?!] /;
const WINE_WORD =
  /\b(?:wines?|vino|winer\w+|bottles?|glass\w*|cork\w*|dr[aiu]nk\w*|grapes?|labels?|pour\w*|sip\w*|waiter|server|sommelier|tast\w+|smells?|vineyard|alcohol|swirl\w*|aerat\w+|magnum|punt|legs|opener|cup|mug|twist offs?|order|cellar|steakhouse|menu|foil|ice in|chill\w*|hungover|screw ?(?:top|cap)s?|decant\w*|bartender|somm|byob?|hostess|housewarming)\b/;

const OWN_TASTE = String.raw`\bi (?:only |really )?(?:like|love|prefer|drink|hate|cant stand|dont like)\b`;
const OTHER_TASTE = String.raw`\b(?:my \w+|s?he) (?:only |really )?(?:likes|loves|prefers|drinks|hates|cant stand|doesnt like)\b`;

/** Conditions that the catalog does not record, so that only an article can address them. */
// prettier-ignore
const UNRECORDED_ROWS: [articleId: string, pattern: RegExp][] = [
  ['headaches', /\b(?:headaches?|migraines?)\b/],
  ['hangovers', /\bh[au]ng ?overs?\b/],
  ['vegan', /\bvegans?\b(?! (?:food|dish|meal|dinner|burger|curry|pizza|chili|lasagna))/],
  ['sulfites', /\bsul(?:f|ph)[ia]tes?\b/],
  ['gluten', /\b(?:gluten|co?eliac)\b/],
  ['calories', /\bcalories?\b/],
  ['sugar', /\b(?:keto|carbs?|(?:low|no|less|least|much|more|most) sugar|sugar free)\b/],
  ['how-wine-is-made', /^what(?:s| is| even is) wine$/],
  ['similar-names', /^(?:what|is|are)\b(?! about)(?!.*\b(?:the|with|good)\b).*\bpinots?(?: mean)?$/],
  ['natural-wine', /\bnatural wines?\b/],
  ['boxed-wine', /\b(?:box|boxed|canned) wines?\b/],
  ['screw-caps', /\b(?:doesnt|dont|wont) need an? (?:corkscrew|opener)|\bwith an? (?:screw ?(?:cap|top)|twist off)/],
  ['kosher', /\bkosher\b/],
  ['organic', /\b(?:organic|biodynamic)\b/],
  ['health-claims', /\b(?:good|bad|better|best) for (?:you|(?:your|my|the) (?:health|heart|liver))\b/],
  ['sangria', /\bsangria\b/],
  ['mulled-wine', /\bmull(?:ed|ing)\b/],
  ['spritzers', /\b(?:mimosas?|spritz\w*|bellinis?)\b/],
  ['not-liking-wine', /\b(?:hates?|(?:dont|doesnt) (?:really )?(?:like|enjoy)) (?:the taste of )?wine\b(?! that| with)/],
  ['for-beer-drinkers', /\b(?:drinks?|likes?|loves?|prefers?|into) (?:an? |craft |hard |fruity |sweet |light |dark )?(?<!(?:tastes?|smells?) like (?:an? )?)(?:beers?|ipas?|lagers?|stouts?|whiske?y|scotch|bourbon|ciders?|seltzers?|vodka|gin|margaritas?|cocktails|white claws?|bud|coors|guinness|corona|tequila|rum)\b(?! (?:and|before|after|then) wine)|\b(?:beer|whiske?y|cocktail) (?:drinker|person|lover|fan|guy|girl)\b/],
  ['different-tastes', new RegExp(`${OWN_TASTE}.* (?:and|but) ${OTHER_TASTE}|${OTHER_TASTE}.* ${OWN_TASTE}`)],
  ['different-tastes', /^(?!.*\b(?:having|eating|ordering)\b).*\b(?:compromise|(?:could|can) we share|(?:we|wed|well)(?: \w+)? both (?:like|drink|enjoy))\b/],
  ['vintage', /\b(?:best|good|bad|which|what) (?:year|vintage)s?\b/],
];

export function findUnrecordedTopic(text: string): Article | null {
  return getArticle(UNRECORDED_ROWS.find(([, pattern]) => pattern.test(text))?.[0] ?? '');
}

export function isLikely(topic: GuideTopic | null): boolean {
  return topic !== null && topic.confidence !== 'low';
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

const formatVisibleText = (article: Article) => `${article.title} ${formatArticleText(article)}`;

function listSpecificTerms(text: string): string[] {
  return listContentTerms(text.replace(VAGUE_WORD, '')).flat();
}

/** False if `article` matches `question` only by its hidden phrasings and keywords. */
function sharesVisibleWord(article: Article, question: string): boolean {
  const spellings = `${question} ${tokenizeMessage(question).join(' ')}`;
  return intersection(...[spellings, formatVisibleText(article)].map(listSpecificTerms)).length > 0;
}

function listUnreadWords({ unmatchedWords }: GuideMatch): string[] {
  return listContentWords(splitWords(unmatchedWords.join(' ').replace(IMPLIED_WORD, '')));
}

/** Returns null if the best match is too poor to offer. */
function rateMatches(
  [best, runnerUp]: GuideMatch[],
  question: string,
  hasContext: boolean,
): GuideTopic['confidence'] | null {
  const { article, relevance, wordingSimilarity, score } = best;
  const tokens = tokenizeMessage(question);
  const isFullyRead = listUnreadWords(best).length === 0;
  const isVisible = sharesVisibleWord(article, question);
  const isInTitle = isVisible && hasEveryWord(article.title, question);
  const isOnTopic = hasContext || isInTitle || mentionsWine(tokens.join(' '));
  const mayBeOnTopic =
    (isFullyRead &&
      relevance >= RELEVANCE.likely &&
      listContentTerms(question.replace(VAGUE_WORD, '')).length > 1) ||
    (relevance >= MIN_OFF_TOPIC.relevance && wordingSimilarity >= MIN_OFF_TOPIC.wordingSimilarity);
  if (relevance < RELEVANCE.possible || !(isOnTopic || mayBeOnTopic)) {
    return null;
  }
  const isKnownPhrasing =
    relevance >= MIN_HIGH_CONFIDENCE.relevance &&
    (isInTitle || relevance === 1 || wordingSimilarity >= MIN_HIGH_CONFIDENCE.wordingSimilarity);
  const hasScoreLead = score - (runnerUp?.score ?? 0) >= MIN_HIGH_CONFIDENCE.scoreLead;
  const hasEveryName = findNames(tokens).every(name => formatVisibleText(article).includes(name));
  // Most articles mention red and white.
  const isSpecific = isInTitle || sharesVisibleWord(article, question.replace(COLOR_WORD, ''));
  if (
    isKnownPhrasing &&
    hasScoreLead &&
    isFullyRead &&
    isSpecific &&
    hasEveryName &&
    isOnTopic &&
    !hasContext
  ) {
    return 'high';
  }
  const isRelevant = relevance >= RELEVANCE[isFullyRead ? 'likely' : 'good'];
  return isRelevant && (isKnownPhrasing || isVisible) ? 'medium' : 'low';
}

function searchTopic(question: string, context = ''): GuideTopic | null {
  const matches = searchGuide(question, context);
  const [best, ...otherMatches] = matches;
  const confidence = best && rateMatches(matches, question, context !== '');
  if (!confidence) {
    return null;
  }
  const unreadWords = listUnreadWords(best);
  const runnerUp = otherMatches.find(match => {
    const readsMore =
      match.relevance > best.relevance || listUnreadWords(match).length < unreadWords.length;
    return match.score >= MIN_RUNNER_UP_RATIOS[readsMore ? 'moreWords' : 'sameWords'] * best.score;
  });
  return {
    articles: runnerUp && confidence !== 'high' ? [best.article, runnerUp.article] : [best.article],
    relevance: best.relevance,
    unreadWords,
    confidence,
    isRepeated: false,
  };
}

/** Puts `article` first. Confidence stays high only if the search agrees. */
function preferArticle(
  topic: GuideTopic | null,
  article: Article | null | undefined,
): GuideTopic | null {
  if (!article || (topic?.articles[0] === article && topic.confidence === 'high')) {
    return topic;
  }
  const otherArticles = topic?.confidence === 'low' ? [] : (topic?.articles ?? []);
  return {
    articles: uniq([article, ...otherArticles]).slice(0, MAX_ARTICLE_COUNT),
    relevance: Math.max(topic?.relevance ?? 0, RELEVANCE.likely),
    unreadWords: topic?.unreadWords ?? [],
    confidence: 'medium',
    isRepeated: false,
  };
}

export function findGuideTopic(question: string): GuideTopic | null {
  const topic = searchTopic(question);
  // The story around a question can outweigh the clause that asks it.
  const clauseTopic =
    topic?.confidence === 'high'
      ? null
      : question
          .split(CLAUSE_BOUNDARY)
          .filter(clause => listContentTerms(clause).length > 1 || mentionsWine(clause))
          .map(clause => searchTopic(clause))
          .find(found => found?.confidence === 'high');
  return preferArticle(
    topic,
    findUnrecordedTopic(tokenizeMessage(question).join(' ')) ?? clauseTopic?.articles[0],
  );
}

/** `context` is what `question` follows up on, and `previousArticle` the answer to that. */
export function findFollowUpTopic(
  { question, topic: ownTopic }: { question: string; topic: GuideTopic | null },
  context: string,
  previousArticle: Article | undefined,
): GuideTopic | null {
  // "Why?" and "for how long?" have no word to search for.
  const contextTopic =
    previousArticle && hasEveryWord('', question) ? null : searchTopic(question, context);
  const isConfirmed =
    ownTopic?.articles[0] === contextTopic?.articles[0] && ownTopic?.confidence === 'high';
  const isAnsweredAbove =
    previousArticle && hasEveryWord(formatArticleText(previousArticle), question);
  const topic = preferArticle(
    isConfirmed ? ownTopic : contextTopic,
    isAnsweredAbove ? previousArticle : null,
  );
  return topic && { ...topic, isRepeated: topic.articles[0] === previousArticle };
}

/** The paragraphs of `text` that share the most content words with `question`. */
export function selectParagraphs(text: string, question: string): string[] {
  const questionTerms = listContentTerms(question).flat();
  const paragraphs = text.split('\n\n');
  const counts = paragraphs.map(
    paragraph => intersection(questionTerms, listContentTerms(paragraph).flat()).length,
  );
  return paragraphs.filter((_paragraph, index) => counts[index] >= Math.max(...counts) / 2);
}
