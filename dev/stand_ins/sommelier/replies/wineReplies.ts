import { MIN_PAIRING_FITS } from '@corklight/core/advice/rankWines';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import { TASTE_AXES } from '@corklight/core/taste';
import { describeTasteLevel, TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { normalizeText } from '@corklight/core/text';
import lowerFirst from 'lodash/lowerFirst';
import sortBy from 'lodash/sortBy';
import { isAnswered } from '../reading/findGuideTopic';
import type { Aspect } from '../reading/readMessage';
import { listArticles } from './generalReplies';
import {
  acknowledgeFact,
  describeStock,
  describeWine,
  formatCitation,
  formatList,
  formatPrice,
  joinParagraphs,
  joinSentences,
  type Subject,
} from './phrases';
import { listWines, type ParsedPrompt, type ReplyRule } from './readPrompt';

const MIN_NOTICEABLE_GAP = 0.3;
const VERDICT_SENTENCES = {
  high: 'I think you’ll enjoy it.',
  medium: 'It’s worth a try.',
  low: 'It may not be your style.',
};

function describeVerdict({ verdict }: Subject): string {
  return verdict ? `${VERDICT_SENTENCES[verdict.grade]} ${verdict.reason}` : '';
}

function describeSubject(subject: Subject, prompt: ParsedPrompt): string {
  return 'description' in subject
    ? `${formatCitation(subject)}: ${subject.description}`
    : `${formatCitation(subject)} is ${describeWine(subject, prompt)}.`;
}

function describeInFull(subject: Subject, prompt: ParsedPrompt): string {
  return joinParagraphs(
    joinSentences(
      describeSubject(subject, prompt),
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
  character: (subject, prompt) =>
    joinSentences(
      `${formatCitation(subject)} is ${describeWine(subject, prompt)}.`,
      'description' in subject && subject.description,
    ),
  verdict: (subject, prompt) =>
    joinParagraphs(
      describeInFull(subject, prompt),
      !subject.verdict && 'Take the palate quiz, and I can tell you whether it suits you.',
    ),
  pronunciation: subject =>
    subject.use?.pronunciation && 'description' in subject
      ? `${formatCitation(subject)} is said “${subject.use.pronunciation}”.`
      : `I don’t know how ${formatCitation(subject)} is said. Pointing at the name is completely normal.`,
  shops: subject =>
    `I can’t see shops’ stock. Ask a wine shop for ${formatCitation(subject)} or something like it, and expect to pay ${formatPrice(subject)}.`,
  alcohol: subject =>
    'abv' in subject && subject.abv !== null
      ? `${formatCitation(subject)} has about ${subject.abv}% alcohol. Most wine has 11 to 15%.`
      : `${formatCitation(subject)}: ${subject.warning?.includes('%') ? subject.warning : 'I don’t have a figure, so check the label. Most wine has 11 to 15% alcohol.'}`,
  price: subject =>
    `${formatCitation(subject)} usually costs ${formatPrice(subject)} in a US shop. That’s an estimate, and restaurants charge two to three times as much.`,
  food: subject => `Good with ${formatCitation(subject)}: ${subject.use?.foods}`,
  decanting: subject =>
    subject.tannin >= TASTE_THRESHOLDS.tannin.firm
      ? `${formatCitation(subject)} is a firm wine, so a young bottle softens with 30 to 60 minutes in a jug.`
      : `${formatCitation(subject)} doesn’t need decanting or time to breathe. Just open it and pour.`,
  serving: subject => `${formatCitation(subject)} is ${subject.taste}. ${subject.use?.serving}`,
  keeping: subject =>
    joinSentences(
      `${formatCitation(subject)}, unopened:`,
      lowerFirst(('stock' in subject && describeStock(subject)) || subject.use?.keeping),
      ['red', 'white', 'rose'].includes(subject.type) &&
        'Once open, it keeps for three to five days in the fridge.',
    ),
  sweetness: subject => {
    const level = describeTasteLevel('sweetness', subject.sweetness).toLowerCase();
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
    return `${formatCitation(subject)} is a very good match for ${name}. ${advice}`;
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

function listUnreadWords({ title }: Subject, { reading }: ParsedPrompt): string[] {
  return reading.otherWords.filter(word => !normalizeText(title).includes(word));
}

/** True for "the cork of my Meiomi broke", which the guide answers for any wine. */
function isOnlyMentioned(wine: Subject, prompt: ParsedPrompt): boolean {
  const { intent, aspect, topic } = prompt.reading;
  return (
    intent === 'guide' &&
    aspect === null &&
    isAnswered(topic) &&
    listUnreadWords(wine, prompt).length > 0
  );
}

/** The wines or styles that the question is about. A wine that it only mentions is not one. */
function listSubjects(prompt: ParsedPrompt): Subject[] {
  const { reading, request, styles } = prompt;
  const isExclusion =
    reading.intent === 'recommend' && reading.request.exclusions.some(({ name }) => name);
  const wines =
    request.resembles || isExclusion
      ? []
      : listWines(prompt, 'asked').filter(wine => !isOnlyMentioned(wine, prompt));
  return wines.length > 0 ? wines : styles;
}

export const describeAskedWines: ReplyRule = prompt => {
  const subjects = listSubjects(prompt);
  const [subject] = subjects;
  if (!subject) {
    return null;
  }
  const { reading, request } = prompt;
  const aspect = reading.aspect ?? 'description';
  // The oysters of "Oyster Bay" are no dish.
  const hasDish = request.dishes.some(
    ({ name }) => !subjects.some(({ title }) => normalizeText(title).includes(name)),
  );
  if (hasDish) {
    return judgePairing(subjects, prompt);
  }
  if (subjects.length > 1 && ['comparison', 'description', 'verdict'].includes(aspect)) {
    return compareSubjects(subjects, prompt);
  }
  const isUnsure =
    reading.aspect === null && !prompt.statedFact && listUnreadWords(subject, prompt).length > 0;
  const reply = joinParagraphs(
    joinSentences(
      acknowledgeFact(prompt),
      isUnsure && 'I’m not sure about that, but here is what I know.',
      'isGuess' in subject &&
        subject.isGuess &&
        reading.styleNames.length === 0 &&
        'That maker has several wines, so I’ll go by its best-known one.',
      request.source === 'cellar' && !('stock' in subject) && 'I don’t see it in your cellar.',
    ),
    ...subjects.map(item => ASPECT_WRITERS[aspect](item, prompt)),
  );
  return joinSentences(reply, ...(isUnsure ? listArticles(prompt).map(formatCitation) : []));
};
