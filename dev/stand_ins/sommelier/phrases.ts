import { formatCount } from '@corklight/core/text';
import type { PromptWine } from '../../../functions/src/sommelier/prompt/promptData';
import type { ParsedPrompt } from './readPrompt';

type OptionalText = string | false | null | undefined;

export const PRICE_NOTE = 'I can’t see prices or shops, so check the price before you buy.';

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function joinParagraphs(...paragraphs: OptionalText[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Turns "a, b, c" into "a, b and c". */
export function formatList(commaList: string, conjunction = 'and'): string {
  return commaList.replace(/, (?!.*, )/, ` ${conjunction} `);
}

export function citeWine({ id }: Pick<PromptWine, 'id'>): string {
  return `[[${id}]]`;
}

export function listTermNotes({ terms }: ParsedPrompt): string[] {
  return terms.map(({ term, explanation }) => `${term}: ${explanation}`);
}

export function describeStock({ stock }: PromptWine, { year }: ParsedPrompt): string {
  if (!stock) {
    return '';
  }
  const { quantity, vintage, drinkFrom, drinkBy } = stock;
  return joinSentences(
    `You have ${formatCount(quantity, 'bottle')}${vintage ? ` of the ${vintage}` : ''}.`,
    drinkBy !== null && drinkBy <= year && `It’s best by ${drinkBy}, so now is the time.`,
    drinkFrom !== null &&
      drinkFrom > year &&
      `It will be better from ${drinkFrom}, if you can wait.`,
  );
}

/** Returns a noun phrase with as much detail as the member's tier calls for. */
export function describeWine(wine: PromptWine, { tier }: ParsedPrompt): string {
  const flavors = formatList(wine.flavors);
  if (tier === 'beginner') {
    return `${wine.style.replace('medium-bodied', 'medium-weight')} with hints of ${flavors}`;
  }
  const description = joinSentences(
    wine.style,
    wine.origin && `from ${wine.origin.split(', ')[0]}`,
    wine.grapes && `(${wine.grapes})`,
    `with ${flavors}`,
  );
  const tannin = wine.tannin > 1.5 ? `tannin ${wine.tannin}, ` : '';
  return tier === 'expert'
    ? `${description}; ${tannin}acidity ${wine.acidity} and body ${wine.body} out of 5`
    : description;
}
