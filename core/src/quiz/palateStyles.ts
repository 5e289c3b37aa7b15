import type { PalateType } from '../palate';
import type { Taste } from '../taste';
import type { WineType } from '../wine';

interface PalateStyle {
  label: string;
  /** Completes "for a change from …". */
  pluralNoun: string;
  description: string;
  /** What to say to a shop assistant or a waiter. */
  shopSentence: string;
  type: WineType;
  /** The taste of a typical wine of this style. */
  typicalTaste: Taste;
  /** Canonical names of the grapes whose scent suits it, which the four tastes do not measure. */
  signatureGrapes: string[];
  /** Widely sold styles to start with. */
  styleIds: string[];
}

export const PALATE_STYLES: Record<PalateType, PalateStyle> = {
  crisp_white: {
    label: 'Crisp white',
    pluralNoun: 'crisp whites',
    description: 'You like it cold, clean and zesty, like a squeeze of lemon.',
    shopSentence: 'I like dry, crisp whites, something like a Sauvignon Blanc or an Albariño.',
    type: 'white',
    typicalTaste: { sweetness: 1.1, acidity: 4.2, tannin: 1, body: 1.9 },
    signatureGrapes: ['Sauvignon Blanc', 'Albariño', 'Grüner Veltliner', 'Verdejo'],
    styleIds: ['sauvignon-blanc', 'albarino', 'pinot-grigio', 'vinho-verde'],
  },
  aromatic_white: {
    label: 'Aromatic white',
    pluralNoun: 'aromatic whites',
    description: 'You like ripe fruit, a flowery scent and a soft, rounded feel.',
    shopSentence: 'I like fragrant, fruity whites, something like a Viognier or a Gewürztraminer.',
    type: 'white',
    typicalTaste: { sweetness: 1.8, acidity: 2.8, tannin: 1, body: 3.1 },
    signatureGrapes: ['Viognier', 'Gewürztraminer', 'Torrontés', 'Riesling', 'Pinot Gris'],
    styleIds: ['viognier', 'gewurztraminer', 'torrontes', 'off-dry-riesling'],
  },
  light_red: {
    label: 'Light red',
    pluralNoun: 'light reds',
    description: 'You like juicy red berries in a smooth wine that never feels heavy.',
    shopSentence: 'I like light, smooth reds, something like a Pinot Noir or a Beaujolais.',
    type: 'red',
    typicalTaste: { sweetness: 1.1, acidity: 3.7, tannin: 2.2, body: 2.6 },
    signatureGrapes: ['Pinot Noir', 'Gamay'],
    styleIds: ['pinot-noir', 'beaujolais', 'valpolicella', 'barbera'],
  },
  bold_red: {
    label: 'Bold red',
    pluralNoun: 'bold reds',
    description: 'You like dark fruit and deep flavors in a wine that fills the mouth.',
    shopSentence: 'I like full, dry reds, something like a Cabernet Sauvignon or a Malbec.',
    type: 'red',
    typicalTaste: { sweetness: 1.1, acidity: 3.1, tannin: 3.8, body: 4.4 },
    signatureGrapes: ['Cabernet Sauvignon', 'Malbec', 'Syrah'],
    styleIds: ['malbec', 'cabernet-sauvignon', 'shiraz', 'monastrell'],
  },
  sweet: {
    label: 'Sweet',
    pluralNoun: 'sweet wines',
    description: 'You like honey and ripe fruit, with nothing bitter or sharp.',
    shopSentence:
      'I like sweet, fruity wines, something like a Moscato or a late-harvest Riesling.',
    type: 'dessert',
    typicalTaste: { sweetness: 4.1, acidity: 3.1, tannin: 1, body: 2.4 },
    signatureGrapes: ['Muscat', 'Riesling', 'Brachetto', 'Sémillon'],
    styleIds: ['moscato-d-asti', 'moscato', 'riesling-spatlese', 'late-harvest'],
  },
  sparkling: {
    label: 'Sparkling',
    pluralNoun: 'dry sparkling wines',
    description: 'You like lively bubbles in a wine that feels light and refreshing.',
    shopSentence: 'I like fresh, bubbly wines, something like a Prosecco or a Cava.',
    type: 'sparkling',
    typicalTaste: { sweetness: 1.7, acidity: 4.1, tannin: 1, body: 2 },
    signatureGrapes: ['Glera', 'Macabeo'],
    styleIds: ['prosecco', 'cava', 'cremant', 'champagne'],
  },
};
