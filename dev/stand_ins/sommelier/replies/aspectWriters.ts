import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import { describeTasteLevel } from '@corklight/core/tasteVocabulary';
import lowerFirst from 'lodash/lowerFirst';
import type { Aspect } from '../reading/findAspect';
import { hasConditions } from '../reading/readQuestion';
import {
  describeStock,
  describeWine,
  formatCitation,
  formatList,
  formatPrice,
  joinParagraphs,
  joinSentences,
  parseMinPrice,
  type Subject,
} from './phrases';
import type { ParsedPrompt } from './readPrompt';

/** The same amounts as in the guide's articles on price and on gifts. */
const MIN_PRICES_USD = { hostGift: 15, gift: 25, famousName: 50 };
const MAX_COOKING_PRICE_USD = 15;
/** A style's record has one sweetness, which would mislead for these. */
const VARIABLE_SWEETNESS_STYLE =
  /^(?:Riesling|Chenin Blanc|Vouvray|Lambrusco|Sherry|Madeira|Marsala)$/;
const AXIS_ROWS = [
  ['tannin', /\b(?:smooth|tanni\w+|bitter|harsh)\b/],
  ['acidity', /\b(?:acidic|sour|tart|crisp)\b/],
] as const;
const CHILLING_TIMES: Partial<Record<Subject['type'], string>> = {
  white: 'It needs about two hours in the fridge.',
  rose: 'It needs about two hours in the fridge.',
  sparkling: 'It needs about three hours in the fridge.',
};
const VERDICT_SENTENCES = {
  high: 'I think you’ll enjoy it.',
  medium: 'It’s worth a try.',
  low: 'It may not be your style.',
};

function describeVerdict({ verdict }: Subject, { reading }: ParsedPrompt): string {
  const isRequestedPick =
    reading.refersBack && reading.isFollowUp && hasConditions(reading.request);
  if (verdict?.grade === 'low' && isRequestedPick) {
    return 'I picked it for what you asked, though it isn’t your usual style.';
  }
  return verdict ? `${VERDICT_SENTENCES[verdict.grade]} ${verdict.reason}` : '';
}

export function describeSubject(subject: Subject, prompt: ParsedPrompt): string {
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
      !('description' in subject) && subject.origin && `It comes from ${subject.origin}.`,
      subject.warning,
      `It usually costs ${formatPrice(subject)}.`,
    ),
    joinSentences(
      !prompt.statedFact && describeVerdict(subject, prompt),
      'stock' in subject && describeStock(subject),
    ),
  );
}

function describeValue(subject: Subject, prompt: ParsedPrompt): string {
  const isCostly = parseMinPrice(subject) >= MIN_PRICES_USD.famousName;
  return joinSentences(
    `${formatCitation(subject)} usually costs ${formatPrice(subject)} in a shop.`,
    isCostly
      ? 'At that level you pay partly for the name, and most casual drinkers don’t prefer it with the label hidden.'
      : 'That’s a fair price if you like the style, though a less known bottle often tastes as good for less.',
    describeVerdict(subject, prompt),
    'Ask me for something like it but cheaper, and I’ll look.',
  );
}

function describeEase(subject: Subject, prompt: ParsedPrompt): string {
  const isFirm = subject.tannin >= TASTE_THRESHOLDS.tannin.firm;
  return joinSentences(
    isFirm
      ? `${formatCitation(subject)} isn’t the easiest place to start, because it dries the mouth. Have it with food, or begin with Pinot Noir or Merlot.`
      : `${formatCitation(subject)} is a fine one to start with: ${describeWine(subject, prompt)}.`,
    !isFirm && subject.acidity >= TASTE_THRESHOLDS.acidity.high && 'Expect it to be tangy.',
    !isFirm && subject.warning,
  );
}

function describeAsGift(subject: Subject): string {
  const priceUsd = parseMinPrice(subject);
  const price = `${formatCitation(subject)} usually costs ${formatPrice(subject)}`;
  if (priceUsd < MIN_PRICES_USD.hostGift) {
    return `${price}, which is fine for a casual evening. For a gift, I’d spend $${MIN_PRICES_USD.hostGift} or more.`;
  }
  return `${price}, which makes it ${priceUsd >= MIN_PRICES_USD.gift ? 'a generous gift' : 'a good bottle to bring or give'}.`;
}

function describeCookingUse(subject: Subject): string {
  const { title, type, sweetness, body } = subject;
  const citation = formatCitation(subject);
  if (type === 'fortified') {
    return `${citation} is fortified, so cook with it only where the recipe calls for that kind of wine.`;
  }
  if (sweetness >= TASTE_THRESHOLDS.sweetness.offDry || VARIABLE_SWEETNESS_STYLE.test(title)) {
    return `${citation} may be too sweet for a savory dish, because sugar concentrates as wine boils down. A dry wine is safer.`;
  }
  return joinSentences(
    `${citation} is dry, so you can cook with it wherever a recipe calls for ${type === 'red' ? 'red' : 'white'} wine, unless it smells musty or of vinegar.`,
    type === 'white' &&
      body >= TASTE_THRESHOLDS.body.full &&
      'If it tastes oaky, a lighter white is better.',
    parseMinPrice(subject) > MAX_COOKING_PRICE_USD &&
      `At ${formatPrice(subject)} I’d drink it, and cook with a cheaper one.`,
  );
}

export const ASPECT_WRITERS: Record<Aspect, (subject: Subject, prompt: ParsedPrompt) => string> = {
  description: describeInFull,
  comparison: describeInFull,
  value: describeValue,
  ease: describeEase,
  gift: describeAsGift,
  cooking: describeCookingUse,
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
      : `${formatCitation(subject)} doesn’t need decanting. ${subject.type === 'red' ? 'Taste it, and if it seems harsh, give it 20 minutes in the glass.' : 'Just open it and pour.'}`,
  serving: (subject, { reading }) =>
    joinSentences(
      `${formatCitation(subject)}: ${subject.use?.serving}`,
      /\b(?:how (?:long|far|early)|when)\b/.test(reading.text) && CHILLING_TIMES[subject.type],
    ),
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
