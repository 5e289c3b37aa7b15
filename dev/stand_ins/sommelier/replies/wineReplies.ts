import { MIN_PAIRING_FITS } from '@corklight/core/advice/rankWines';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import { TASTE_AXES } from '@corklight/core/taste';
import { describeTasteLevel, TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { normalizeText } from '@corklight/core/text';
import difference from 'lodash/difference';
import lowerFirst from 'lodash/lowerFirst';
import sortBy from 'lodash/sortBy';
import type { Aspect } from '../reading/findAspect';
import { RELEVANCE } from '../reading/findGuideTopic';
import { findSubjects } from './findSubjects';
import { offerArticles, quoteArticle } from './guideReplies';
import {
  acknowledgeFact,
  describeStock,
  describeWine,
  formatCitation,
  formatList,
  formatPrice,
  formatUnreadWords,
  joinParagraphs,
  joinSentences,
  type Subject,
} from './phrases';
import { listArticles, listWines, type ParsedPrompt, type ReplyRule } from './readPrompt';

const COMPARING_ARTICLE_IDS = ['champagne-alternatives', 'two-names', 'fortified', 'place-names'];
/** A style's record has one sweetness, which would mislead for these. */
const VARIABLE_SWEETNESS_STYLE =
  /^(?:Riesling|Chenin Blanc|Vouvray|Lambrusco|Sherry|Madeira|Marsala)$/;
const AXIS_ROWS = [
  ['tannin', /\b(?:smooth|tanni\w+|bitter|harsh)\b/],
  ['acidity', /\b(?:acidic|sour|tart|crisp)\b/],
] as const;
const MIN_NOTICEABLE_GAP = 0.2;
const VERDICT_SENTENCES = {
  high: 'I think you’ll enjoy it.',
  medium: 'It’s worth a try.',
  low: 'It may not be your style.',
};

function describeVerdict({ verdict }: Subject): string {
  return verdict ? `${VERDICT_SENTENCES[verdict.grade]} ${verdict.reason}` : '';
}

function describeSubject(subject: Subject, prompt: ParsedPrompt): string {
  if ('description' in subject && VARIABLE_SWEETNESS_STYLE.test(subject.title)) {
    return `${formatCitation(subject)} can be dry or sweet. ${subject.description}`;
  }
  return 'description' in subject
    ? `${formatCitation(subject)} is usually ${subject.taste}. ${subject.description}`
    : `${formatCitation(subject)} is ${describeWine(subject, prompt)}.`;
}

/** A description gives only body and sweetness, so "is it smooth?" needs more. */
function describeAskedAxes(subject: Subject, { reading }: ParsedPrompt): string[] {
  return AXIS_ROWS.filter(([, pattern]) => pattern.test(reading.text)).map(
    ([axis]) => `It feels ${describeTasteLevel(axis, subject[axis]).toLowerCase()} in the mouth.`,
  );
}

function describeInFull(subject: Subject, prompt: ParsedPrompt): string {
  return joinParagraphs(
    joinSentences(
      describeSubject(subject, prompt),
      ...describeAskedAxes(subject, prompt),
      subject.warning,
      `It usually costs ${formatPrice(subject)}.`,
    ),
    joinSentences(
      !prompt.statedFact && describeVerdict(subject),
      'stock' in subject && describeStock(subject),
    ),
  );
}

const ASPECT_WRITERS: Record<Aspect, (subject: Subject, prompt: ParsedPrompt) => string> = {
  description: describeInFull,
  comparison: describeInFull,
  verdict: (subject, prompt) =>
    joinParagraphs(
      describeInFull(subject, prompt),
      !prompt.palate && 'Take the palate quiz, and I can tell you whether it suits you.',
    ),
  pronunciation: subject =>
    subject.use?.pronunciation && 'description' in subject
      ? `${formatCitation(subject)} is said “${subject.use.pronunciation}”.`
      : `I don’t know how ${formatCitation(subject)} is said. Pointing at the name is completely normal.`,
  shops: subject =>
    `I can’t see shops’ stock. Ask a wine shop for ${formatCitation(subject)} or something like it, and expect to pay ${formatPrice(subject)}.`,
  alcohol: subject =>
    subject.abv === null
      ? `I have no figure for ${formatCitation(subject)}, so check the label. Most wine has 11 to 15% alcohol.`
      : `${formatCitation(subject)} ${'description' in subject ? 'typically ' : ''}has about ${subject.abv}% alcohol.`,
  price: subject =>
    `${formatCitation(subject)} usually costs ${formatPrice(subject)} in a US shop. That’s an estimate, and restaurants charge two to three times as much.`,
  food: subject => `Good with ${formatCitation(subject)}: ${subject.use?.foods}`,
  decanting: subject =>
    subject.tannin >= TASTE_THRESHOLDS.tannin.firm
      ? `${formatCitation(subject)} is a firm wine, so a young bottle softens with 30 to 60 minutes in a jug.`
      : `${formatCitation(subject)} doesn’t need decanting or time to breathe. Just open it and pour.`,
  serving: subject => `${formatCitation(subject)}: ${subject.use?.serving}`,
  keeping: subject =>
    joinSentences(
      `${formatCitation(subject)}, unopened:`,
      lowerFirst(('stock' in subject && describeStock(subject)) || subject.use?.keeping),
      ['red', 'white', 'rose'].includes(subject.type) &&
        'Once open, it keeps for three to five days in the fridge.',
    ),
  sweetness: (subject, prompt) => {
    const level = describeTasteLevel('sweetness', subject.sweetness).toLowerCase();
    if (VARIABLE_SWEETNESS_STYLE.test(subject.title)) {
      return describeSubject(subject, prompt);
    }
    return joinSentences(
      `${formatCitation(subject)} is ${'description' in subject ? 'usually ' : ''}${level === 'dry' ? 'dry, which means not sweet' : level}.`,
      'description' in subject
        ? subject.description
        : `Expect flavors of ${formatList(subject.flavors)}.`,
    );
  },
  origin: (subject, prompt) =>
    joinSentences(
      describeSubject(subject, prompt),
      subject.origin && `It comes from ${subject.origin}.`,
      subject.grapes &&
        subject.grapes !== subject.title &&
        `It’s made from ${formatList(subject.grapes)}.`,
    ),
};

function compareSubjects([first, second]: Subject[], prompt: ParsedPrompt): string {
  const differences = sortBy(TASTE_AXES, axis => -Math.abs(first[axis] - second[axis]))
    .filter(axis => Math.abs(first[axis] - second[axis]) >= MIN_NOTICEABLE_GAP)
    .map(axis => TASTE_VOCABULARY[axis][first[axis] > second[axis] ? 'higher' : 'lower']);
  const [firstSweetness, secondSweetness] = [first, second].map(({ sweetness }) =>
    describeTasteLevel('sweetness', sweetness),
  );
  const mayBeSweet = [first, second].some(
    subject => 'description' in subject && subject.description.includes('sweet'),
  );
  const grades = Object.keys(VERDICT_SENTENCES);
  const [better] = sortBy([first, second], ({ verdict }) => grades.indexOf(verdict?.grade ?? ''));
  const asksForChoice = /\b(?:better|best|choose|pick|should|prefer)\b/.test(prompt.reading.text);
  return joinParagraphs(
    ...[first, second].map(
      subject => `${describeSubject(subject, prompt)} Usually ${formatPrice(subject)}.`,
    ),
    joinSentences(
      firstSweetness === secondSweetness &&
        !mayBeSweet &&
        `Both are ${firstSweetness.toLowerCase()}.`,
      differences.length > 0
        ? `${formatCitation(first)} is ${formatList(differences)}.`
        : 'They are very close in taste.',
      better.verdict &&
        (asksForChoice || first.verdict?.grade !== second.verdict?.grade) &&
        `For you, I’d choose ${formatCitation(better)}.`,
    ),
  );
}

function judgePairing(subjects: Subject[], prompt: ParsedPrompt): string {
  const [subject] = sortBy(subjects, ({ foodFit = 0 }) => -foodFit);
  const { foodFit = 0 } = subject;
  const [{ name, advice }] = prompt.request.dishes;
  if (foodFit >= MIN_PAIRING_FITS.high) {
    return `${formatCitation(subject)}, ${subject.taste}, is a very good match for ${name}. ${advice}`;
  }
  const alternative = listWines(prompt, 'suggestion').find(
    wine => (wine.foodFit ?? 0) >= MIN_PAIRING_FITS.high,
  );
  return joinSentences(
    `${formatCitation(subject)} ${foodFit >= MIN_PAIRING_FITS.medium ? 'will be fine with' : 'wouldn’t be my choice for'} ${name}.`,
    advice,
    alternative && `For a closer match, try ${formatCitation(alternative)}.`,
  );
}

function describeSubjects(subjects: Subject[], prompt: ParsedPrompt): string {
  const { reading, request } = prompt;
  const aspect = reading.aspect ?? 'description';
  // The oysters of "Oyster Bay" are no dish.
  const hasDish = request.dishes.some(
    ({ name }) => !subjects.some(({ title }) => normalizeText(title).includes(name)),
  );
  if (hasDish && ['food', 'verdict'].includes(aspect) && reading.request.dishes.length > 0) {
    return judgePairing(subjects, prompt);
  }
  if (subjects.length === 2 && ['comparison', 'description', 'price', 'verdict'].includes(aspect)) {
    return compareSubjects(subjects, prompt);
  }
  return joinParagraphs(
    joinSentences(
      acknowledgeFact(prompt),
      subjects.some(subject => 'isGuess' in subject && subject.isGuess) &&
        reading.styleNames.length === 0 &&
        'That maker has several wines, so I’ll go by one of them.',
      request.source === 'cellar' && !('stock' in subjects[0]) && 'I don’t see it in your cellar.',
    ),
    ...subjects.map(subject => ASPECT_WRITERS[aspect](subject, prompt)),
  );
}

function isSameGrape(styleNames: string[]): boolean {
  return new Set(styleNames.map(name => resolveStyle({ name })?.grapes[0])).size === 1;
}

/** Answers a question whose every word belongs to the name of a wine or a style, or to its aspect. */
export const answerAboutSubjects: ReplyRule = prompt => {
  const { subjects, unreadWords } = findSubjects(prompt);
  const asksNothingKnown = prompt.reading.refersBack && prompt.reading.aspect === null;
  if (subjects.length === 0 || unreadWords.length > 0 || asksNothingKnown) {
    return null;
  }
  const { aspect, topic, styleNames } = prompt.reading;
  // The guide knows how Champagne and Prosecco are made, and that Syrah is Shiraz.
  const isComparedByGuide =
    styleNames.length > 1 &&
    COMPARING_ARTICLE_IDS.includes(topic?.articles[0].id ?? '') &&
    styleNames.every(name => topic?.articles[0].paragraphs[0].includes(name)) &&
    (topic?.articles[0].id !== 'two-names' || isSameGrape(styleNames)) &&
    /\b(?:same|just|diff\w*|vs|versus)\b/.test(prompt.reading.text);
  const isSaidInGuide =
    aspect === 'pronunciation' &&
    topic?.articles[0].id === 'saying-brands' &&
    topic.unreadWords.length === 0;
  const [article] = isComparedByGuide || isSaidInGuide ? listArticles(prompt, topic?.articles) : [];
  return article ? quoteArticle(article) : describeSubjects(subjects, prompt);
};

/** Says what it knows of a wine or a style, and that this leaves part of the question open. */
export const guessAboutSubjects: ReplyRule = prompt => {
  const { reading, readings } = prompt;
  const { text, topic, aspect } = reading;
  const { subjects, unreadWords } = findSubjects(prompt);
  const guideWords = difference(unreadWords, topic?.unreadWords ?? unreadWords);
  const isGeneric = aspect === null || aspect === 'description';
  // The guide answers "the cork of my Meiomi broke" for any wine.
  const isOnlyMentioned =
    (topic?.relevance ?? 0) >= RELEVANCE.likely &&
    guideWords.length >= (isGeneric ? 1 : unreadWords.length / 2);
  if (subjects.length === 0 || isOnlyMentioned || (isGeneric && reading !== readings[0])) {
    return null;
  }
  return joinParagraphs(
    `I’m not sure about ${formatUnreadWords(unreadWords, text) || 'that'}, but here is what I know.`,
    describeSubjects(subjects, prompt),
    guideWords.length > 0 && offerArticles(prompt, topic?.articles.slice(0, 1)),
  );
};
