import { formatWineTitle, type Wine, type WineType } from '@corklight/core/wine';
import { createCatalogIndex } from '../../functions/src/catalog/catalogIndex';
import {
  EMPTY_MEMBER_CONTEXT,
  type MemberContext,
  type Stock,
} from '../../functions/src/sommelier/grounding/memberContext';
import { buildWine } from './catalog';

function buildVarietal(
  wineryName: string,
  grape: string,
  type: WineType,
  [sweetness, acidity, tannin, body]: number[],
): Wine {
  return buildWine({
    wineryName,
    name: grape,
    grapes: [grape],
    type,
    sweetness,
    acidity,
    tannin,
    body,
  });
}

export const WINES = {
  cabernet: buildVarietal('Heron Ridge', 'Cabernet Sauvignon', 'red', [1.1, 3.2, 4.1, 4.5]),
  merlot: buildVarietal('Otter Bank', 'Merlot', 'red', [1.4, 2.9, 2.7, 3.4]),
  pinotNoir: buildVarietal('Larkspur', 'Pinot Noir', 'red', [1.1, 3.9, 2.2, 2.6]),
  syrah: buildVarietal('Cinderpeak', 'Syrah', 'red', [1, 3.8, 3.4, 3.6]),
  chardonnay: buildVarietal('Goldfinch', 'Chardonnay', 'white', [1.4, 2.6, 1.1, 3.9]),
  albarino: buildVarietal('Tidewater', 'Albariño', 'white', [1, 4.4, 1, 1.8]),
  riesling: buildVarietal('Slatehouse', 'Riesling', 'white', [2.9, 4.6, 1, 1.7]),
};

export const CATALOG = createCatalogIndex(Object.values(WINES));

export const BOLD_RED_PALATE = {
  wineType: 'bold_red',
  sweetness: 1.1,
  acidity: 3.1,
  tannin: 4,
  body: 4.4,
} as const;

export function buildMemberContext(overrides: Partial<MemberContext> = {}): MemberContext {
  return { ...EMPTY_MEMBER_CONTEXT, palate: BOLD_RED_PALATE, ...overrides };
}

export function buildStockedWine(wine: Wine, stock: Partial<Stock> = {}) {
  return { wine, stock: { quantity: 1, vintage: null, drinkFrom: null, drinkBy: null, ...stock } };
}

/** Builds a question and a reply that links `wines`. */
export function buildHistory(question: string, wines: Wine[] = []): MemberContext['history'] {
  return [
    { role: 'user', text: question, wines: [] },
    { role: 'assistant', text: `Try ${wines.map(formatWineTitle).join(' or ')}.`, wines },
  ];
}
