import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { tokenizeText } from '@corklight/core/text';
import type { Wine } from '@corklight/core/wine';

/** Builds a valid catalog wine. The default ids derive from `wineryName` and `name`. */
export function buildWine(overrides: Partial<Wine> = {}): Wine {
  const { wineryName = 'Heron Ridge', name = 'Estate Red', barcodes = [] } = overrides;
  return {
    id: tokenizeText(`${wineryName} ${name}`).join('-'),
    name,
    wineryId: tokenizeText(wineryName).join('-'),
    wineryName,
    type: 'red',
    country: 'France',
    region: '',
    grapes: [],
    vintage: null,
    isNonVintage: false,
    abv: 13,
    barcode: barcodes[0] ?? null,
    barcodes,
    styleId: null,
    typicalPriceUsd: null,
    isPriceEstimated: true,
    imageUrl: null,
    sweetness: 1.2,
    acidity: 3.4,
    tannin: 3.2,
    body: 3.5,
    isTasteEstimated: false,
    tastingNotes: 'Dry, with black cherry and plum.',
    areNotesEstimated: false,
    pairings: [
      { tier: 'beginner', text: 'Burgers or pizza.' },
      { tier: 'intermediate', text: 'Lamb, because fat softens tannin.' },
      { tier: 'expert', text: 'Duck confit.' },
    ],
    curatedTier: null,
    sources: ['csv'],
    ...EMPTY_RATINGS,
    ...overrides,
  };
}
