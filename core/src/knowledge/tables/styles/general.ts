import type { StyleRow } from '../styleRow';

// prettier-ignore
export const GENERAL_STYLE_ROWS: StyleRow[] = [
  {
    id: 'red-wine', name: 'Red wine', type: 'red', priceUsd: 15, years: [1, 5], serving: 'red', next: 'merlot|pinot-noir|malbec',
    rules: [],
    description: 'Dark grapes are fermented with their skins, which give the color and the drying feel called tannin. Reds run from pale and tangy to inky and powerful, and the grape or the place on the label tells you which to expect.',
    pairings: ['Burgers, roast meat or pizza.', 'Sausages or hard cheese. Fat and salt make tannin feel softer.', 'Braised beef with a fuller bottle, or roast duck with a lighter one.'],
  },
  {
    id: 'white-wine', name: 'White wine', type: 'white', priceUsd: 13, years: [0, 3], serving: 'white', next: 'sauvignon-blanc|chardonnay',
    rules: [],
    description: 'The juice is pressed off the skins before it ferments, so there is almost none of the drying feel of a red. Most whites are dry, and they range from light and lemony to round and creamy.',
    pairings: ['Chicken, fish or salad.', 'Shrimp or soft cheese. Acidity does the job of a squeeze of lemon.', 'Sole meunière with a lean bottle, or chicken in cream sauce with a rich one.'],
  },
  {
    id: 'rose', name: 'Rosé', pronunciation: 'roh-ZAY', type: 'rose', priceUsd: 13, years: [0, 2], serving: 'white', next: '',
    rules: [],
    description: 'Red grapes soak with their skins for just a few hours, long enough to turn the juice pink. It drinks like a white wine with a taste of red berries, and the shade tells you nothing about how sweet it is.',
    pairings: ['Salads, grilled chicken or a picnic.', 'Grilled shrimp or mezze. It has the freshness of a white with enough fruit for garlic and spice.', 'Salade niçoise, or grilled sardines.'],
  },
  {
    id: 'sparkling-wine', name: 'Sparkling wine', type: 'sparkling', priceUsd: 14, years: [0, 3], serving: 'sparkling', next: '',
    rules: [],
    description: 'The bubbles are gas from fermentation, trapped in the bottle or in a sealed tank. Look for Brut if you want it dry: Extra Dry, oddly, is a little sweeter.',
    pairings: ['Salty snacks, fried chicken or smoked salmon.', 'Tempura or soft cheese. Bubbles and acidity clear fat from the palate.', 'Gougères, or fritto misto.'],
  },
  {
    id: 'dessert-wine', name: 'Dessert wine', type: 'dessert', priceUsd: 25, years: [1, 10], serving: 'dessert', next: '',
    rules: [],
    description: 'Grapes are left to shrivel, dry or freeze until they hold more sugar than yeast can turn into alcohol. What remains is a rich, honeyed wine for small glasses, often sold in half bottles.',
    pairings: ['Fruit tart, cheesecake or blue cheese.', 'Crème brûlée or poached pears. Keep the dish less sweet than the wine.', 'Foie gras, or tarte Tatin.'],
  },
  {
    id: 'fortified-wine', name: 'Fortified wine', type: 'fortified', priceUsd: 20, years: [0, 10], serving: 'agedFortified', next: '',
    rules: [],
    description: 'Grape spirit is added to the wine, which makes it stronger and helps it keep. Added early, the spirit leaves the wine sweet, like Port; added late, it leaves it dry, like most Sherry.',
    pairings: ['Nuts, dried fruit or a cheese board.', 'Blue cheese or fruit cake. Strong flavors stand up to the extra alcohol.', 'Walnut tart, or aged Gouda.'],
    warning: 'At 15 to 20% alcohol it is much stronger than table wine, so pour a small glass.',
  },
];
