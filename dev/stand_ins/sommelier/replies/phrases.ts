import { formatCount } from '@corklight/core/text';
import type {
  PromptStyle,
  PromptWine,
} from '../../../../functions/src/sommelier/prompt/promptData';
import { toSecondPerson } from '../reading/findFact';
import type { ParsedPrompt } from './readPrompt';

type OptionalText = string | false | null | undefined;
export type Subject = PromptWine | PromptStyle;

const MAX_QUOTED_PHRASE_COUNT = 4;
/** This locale omits the serial comma, as the rest of the app does. */
const listFormat = new Intl.ListFormat('en-GB');

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function joinParagraphs(...paragraphs: OptionalText[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Takes items, or one comma-separated string of them. */
export function formatList(items: string | string[]): string {
  return listFormat.format(typeof items === 'string' ? items.split(', ') : items);
}

/** Quotes the first few `words`, and joins those that are adjacent in `text`. */
export function formatUnreadWords(words: string[], text: string): string {
  const phrases: string[] = [];
  for (const word of new Set(words)) {
    const isAdjacent = phrases.length > 0 && text.includes(`${phrases.at(-1)} ${word}`);
    phrases.push(isAdjacent ? `${phrases.pop()} ${word}` : word);
  }
  return formatList(phrases.slice(0, MAX_QUOTED_PHRASE_COUNT).map(phrase => `“${phrase}”`));
}

export function formatCitation({ id }: { id: string }): string {
  return `[[${id}]]`;
}

export function formatPrice({ price }: Subject): string {
  return price.replace('Up to', 'under').replace('Over', 'over');
}

/** The lower end of a price band such as "$15–25". */
export function parseMinPrice({ price }: Subject): number {
  return Number(/^(?:Over )?\$(\d+)/.exec(price)?.[1] ?? 0);
}

export function acknowledgeFact({ statedFact }: ParsedPrompt): OptionalText {
  return statedFact && `Got it: ${toSecondPerson(statedFact)}.`;
}

export function describeStock({ stock }: PromptWine): string {
  if (!stock) {
    return '';
  }
  const { quantity, vintage, drinkWindow } = stock;
  const { status, fromYear, byYear, isEstimated } = drinkWindow;
  const hedge = isEstimated ? 'probably ' : '';
  const advice = {
    pastBest: `It was ${hedge}best by ${byYear}, so open it soon and keep a backup handy.`,
    thisYear: `It’s ${hedge}best this year, so now is the time.`,
    ready: `It’s ready, and should keep until ${byYear}.`,
    hold: `It will ${hedge}be better from ${fromYear}, if you can wait.`,
    unknown: 'I can’t tell when it’s best.',
  }[status];
  return `You have ${formatCount(quantity, 'bottle')}${vintage ? ` of the ${vintage}` : ''}. ${advice}`;
}

/** Returns a noun phrase with as much detail as the member's tier calls for. */
export function describeWine(wine: Subject, { tier }: ParsedPrompt): string {
  const flavors = formatList(wine.flavors);
  if (tier === 'beginner') {
    return `${wine.taste} with hints of ${flavors}`;
  }
  const description = joinSentences(
    wine.taste,
    wine.origin && `from ${wine.origin.split(', ')[0]}`,
    wine.grapes && `(${wine.grapes})`,
    `with ${flavors}`,
  );
  const tannin = wine.type === 'red' ? `tannin ${wine.tannin}, ` : '';
  return tier === 'expert'
    ? `${description}; ${tannin}acidity ${wine.acidity} and body ${wine.body} out of 5`
    : description;
}
