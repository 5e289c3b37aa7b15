import { createMemberModel, type MemberTaste } from '@corklight/core/advice/memberModel';
import { calculateDrinkWindow } from '@corklight/core/cellar/drinkWindow';
import { formatWineTitle, type Wine, type WineType } from '@corklight/core/wine';
import { createCatalogIndex } from '../../functions/src/catalog/catalogIndex';
import {
  EMPTY_MEMBER_CONTEXT,
  type MemberContext,
} from '../../functions/src/sommelier/memberContext';
import { buildWine } from './catalog';

function buildVarietal(
  wineryName: string,
  grape: string,
  type: WineType,
  [sweetness, acidity, tannin, body]: number[],
  typicalPriceUsd: number,
  abv = 13.5,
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
    typicalPriceUsd,
    abv,
    styleId: null,
    country: '',
    region: '',
  });
}

export const WINES = {
  cabernet: buildVarietal('Heron Ridge', 'Cabernet Sauvignon', 'red', [1.1, 3.2, 4.1, 4.5], 24),
  merlot: buildVarietal('Otter Bank', 'Merlot', 'red', [1.4, 2.9, 2.7, 3.4], 9),
  pinotNoir: buildVarietal('Larkspur', 'Pinot Noir', 'red', [1.1, 3.9, 2.2, 2.6], 60),
  syrah: buildVarietal('Cinderpeak', 'Syrah', 'red', [1, 3.8, 3.4, 3.6], 14),
  chardonnay: buildVarietal('Goldfinch', 'Chardonnay', 'white', [1.4, 2.6, 1.1, 3.9], 18),
  albarino: buildVarietal('Tidewater', 'Albariño', 'white', [1, 4.4, 1, 1.8], 16),
  riesling: buildVarietal('Slatehouse', 'Riesling', 'white', [2.9, 4.6, 1, 1.7], 13, 8.5),
};

export const CATALOG = createCatalogIndex(Object.values(WINES));

export const BOLD_RED_PALATE = {
  wineType: 'bold_red',
  sweetness: 1.1,
  acidity: 3.1,
  tannin: 4,
  body: 4.4,
} as const;

export function buildMemberModel(taste: Partial<MemberTaste> = {}) {
  return createMemberModel({ palate: BOLD_RED_PALATE, budgetUsd: null, opinions: [], ...taste });
}

export function buildMemberContext(overrides: Partial<MemberContext> = {}): MemberContext {
  return { ...EMPTY_MEMBER_CONTEXT, model: buildMemberModel(), ...overrides };
}

/** Each entry is a wine with any of a bottle's fields. */
export function buildCellar(...entries) {
  const bottles = entries.map(entry => {
    const bottle = {
      quantity: 1,
      vintage: null,
      drinkFrom: null,
      drinkBy: null,
      purchaseDate: null,
      createdAt: Date.now(),
      ...entry,
    };
    return {
      ...bottle,
      window: calculateDrinkWindow(bottle, bottle.wine, new Date().getFullYear()),
    };
  });
  return { bottles, isPartial: false };
}

/** Builds a question and a reply that links `wines`. */
export function buildHistory(question: string, wines: Wine[] = []): MemberContext['history'] {
  return [
    { role: 'user', text: question, wines: [] },
    { role: 'assistant', text: `Try ${wines.map(formatWineTitle).join(' or ')}.`, wines },
  ];
}
