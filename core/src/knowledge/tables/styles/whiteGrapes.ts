import type { StyleRow } from '../styleRow';

// prettier-ignore
export const WHITE_GRAPES_STYLE_ROWS: StyleRow[] = [
  {
    id: 'chardonnay', name: 'Chardonnay', pronunciation: 'shar-doh-NAY', parent: 'white-wine', priceUsd: 14, years: [1, 4], serving: 'richWhite', next: '',
    rules: [{ grapes: 'Chardonnay' }],
    description: 'A round, dry white that takes its character from where and how it is made. Cool places give apple and lemon, warm ones give peach and pineapple, and oak barrels add vanilla and toast.',
    pairings: ['Roast chicken, salmon or creamy pasta.', 'Crab cakes or risotto. It has the weight to match butter and cream.', 'Lobster with drawn butter, or chicken with morels.'],
  },
  {
    id: 'sauvignon-blanc', name: 'Sauvignon Blanc', pronunciation: 'soh-vin-YOHN BLAHN', parent: 'white-wine', priceUsd: 13, years: [0, 3], next: '',
    rules: [{ grapes: 'Sauvignon Blanc|Sauvignon Gris' }],
    description: 'A sharp, dry white that smells of grapefruit and freshly cut grass. It is one of the easiest wines to recognize, and is best while young.',
    pairings: ['Green salad, goat cheese or grilled fish.', 'Asparagus or pesto. Its own green flavors suit herbs and vegetables that trouble other wines.', 'Ceviche, or sea bass with salsa verde.'],
  },
  {
    id: 'riesling', name: 'Riesling', pronunciation: 'REES-ling', parent: 'white-wine', priceUsd: 14, years: [1, 8], next: '',
    rules: [{ grapes: 'Riesling' }],
    description: 'A light, fragrant white with flavors of lime, apple and peach and mouthwatering acidity. It can be bone dry or sweet, and the alcohol is your clue: under 11% usually means some sweetness.',
    pairings: ['Thai food, pork chops or sushi.', 'Stir fry or roast pork. High acidity cuts fat, and any sweetness calms chili.', 'Smoked trout with horseradish, or Peking duck.'],
  },
];
