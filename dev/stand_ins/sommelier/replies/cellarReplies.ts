import { MIN_PAIRING_FITS } from '@corklight/core/advice/rankWines';
import { formatCount } from '@corklight/core/text';
import { WINE_TYPE_LABELS, WINE_TYPES } from '@corklight/core/wine';
import sumBy from 'lodash/sumBy';
import type { CellarOrder } from '../../../../functions/src/sommelier/plan/plan';
import type { PromptWine } from '../../../../functions/src/sommelier/prompt/promptData';
import { describeMeal } from './describeRequest';
import {
  describeStock,
  describeWine,
  formatCitation,
  formatList,
  formatPrice,
  joinParagraphs,
  joinSentences,
} from './phrases';
import { listWines, type ParsedPrompt } from './readPrompt';

const OTHER_BOTTLE_COUNT = 2;
const INVENTORY_QUESTION =
  /^(?!.*\b(?:open|drink|something|best|nicest|pick|choose|suggest|recommend|tonight|good|one)\b).*\b(?:have|own|got|many|list|show|(?:whats|is|are|there|any \w+) in my)\b/;
const RANK_PHRASES: Record<Exclude<CellarOrder, 'best'>, string> = {
  dueFirst: 'The one to drink first is',
  dueLast: 'The one that will keep longest is',
  oldest: 'Your oldest vintage is',
  youngest: 'Your youngest vintage is',
  priciest: 'Going by shop prices, your finest bottle is',
  cheapest: 'Going by shop prices, your least expensive bottle is',
};

function describeInventory(wines: PromptWine[], { cellar, request }: ParsedPrompt): string {
  const { bottleCounts = {}, isPartlySearched } = cellar ?? {};
  const citations = formatList(wines.map(formatCitation));
  const types = WINE_TYPES.filter(
    type => bottleCounts[type] && ['', type].includes(request.styles),
  );
  if (types.length === 0) {
    return `You have ${citations}. ${wines.length === 1 ? describeStock(wines[0]) : ''}`.trim();
  }
  const bottleCount = sumBy(types, type => bottleCounts[type]);
  const counts = types.map(type => `${bottleCounts[type]} ${WINE_TYPE_LABELS[type].toLowerCase()}`);
  const isFullyListed = sumBy(wines, ({ stock }) => stock?.quantity ?? 0) === bottleCount;
  const total = `You have ${isPartlySearched ? 'at least ' : ''}${formatCount(bottleCount, 'bottle')}`;
  return joinSentences(
    types.length > 1
      ? `${total}: ${formatList(counts)}.`
      : `${total} of ${WINE_TYPE_LABELS[types[0]].toLowerCase()} wine.`,
    isFullyListed
      ? `That’s ${citations}.`
      : `They include ${citations}. The Cellar tab lists them all.`,
  );
}

function describeRanking(
  [first, ...others]: PromptWine[],
  order: keyof typeof RANK_PHRASES,
  { cellar }: ParsedPrompt,
): string {
  if (['oldest', 'youngest'].includes(order) && !first.stock?.vintage) {
    return 'None of your bottles has a vintage recorded, so I can’t tell.';
  }
  return joinParagraphs(
    joinSentences(
      order === 'dueFirst' && cellar?.dueBottleCount === 0 && 'Nothing is urgent or past its best.',
      `${RANK_PHRASES[order]} ${formatCitation(first)}.`,
      ['priciest', 'cheapest'].includes(order) && `It usually costs ${formatPrice(first)}.`,
      describeStock(first),
    ),
    others.length > 0 &&
      `After it: ${formatList(others.slice(0, OTHER_BOTTLE_COUNT).map(formatCitation))}.`,
    cellar?.isPartlySearched &&
      'I checked only part of your cellar. The Cellar tab can sort it all.',
  );
}

export function describeMissingBottle({ cellar }: ParsedPrompt): string {
  if (!cellar || Object.keys(cellar.bottleCounts).length === 0) {
    return 'Your cellar is empty, so here’s what I’d buy.';
  }
  return cellar.isPartlySearched
    ? 'I checked your newest bottles and those due soonest, and none fits. The Cellar tab can search them all. Here’s what I’d buy.'
    : 'Nothing in your cellar fits that, so here’s what I’d buy.';
}

/** Returns null if no bottle of the cellar meets the request. */
export function answerFromCellar(prompt: ParsedPrompt): string | null {
  const { text, request } = prompt.reading;
  const wines = listWines(prompt, 'cellar');
  const [first, ...others] = wines;
  if (!first || prompt.request.unmet.cellar.length > 0) {
    return null;
  }
  if (request.cellarOrder !== 'best') {
    return describeRanking(wines, request.cellarOrder, prompt);
  }
  if (request.dishes.length === 0 && !request.occasion && INVENTORY_QUESTION.test(text)) {
    return describeInventory(wines, prompt);
  }
  const readyWines = others
    .filter(({ stock }) => stock?.drinkWindow.status !== 'hold')
    .filter(({ foodFit }) => foodFit === undefined || foodFit >= MIN_PAIRING_FITS.high)
    .slice(0, OTHER_BOTTLE_COUNT);
  return joinParagraphs(
    joinSentences(
      describeMeal(prompt),
      (first.foodFit ?? Infinity) < MIN_PAIRING_FITS.high &&
        'You have no ideal match, but this will do.',
    ),
    `From your cellar, I’d open ${formatCitation(first)}, ${describeWine(first, prompt)}. ${describeStock(first)}`,
    readyWines.length > 0 && `You also have ${formatList(readyWines.map(formatCitation))}.`,
  );
}
