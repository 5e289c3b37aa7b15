import type { StyleRow } from '../styleRow';

// prettier-ignore
export const RED_GRAPES_STYLE_ROWS: StyleRow[] = [
  {
    id: 'cabernet-sauvignon', name: 'Cabernet Sauvignon', pronunciation: 'kab-er-NAY soh-vin-YOHN', parent: 'red-wine', priceUsd: 16, years: [2, 8], serving: 'boldRed', next: 'malbec',
    rules: [{ grapes: 'Cabernet Sauvignon' }],
    description: 'The world’s most planted wine grape makes dark, firm reds that taste of blackcurrant, often with cedar from oak barrels. Its thick skins give plenty of tannin, the drying feel that makes it so good with meat.',
    pairings: ['Steak, burgers or aged cheddar.', 'Ribeye or lamb chops. Fat and salt soften the tannin and let the fruit through.', 'Rack of lamb with rosemary, or braised short ribs.'],
  },
  {
    id: 'merlot', name: 'Merlot', pronunciation: 'mur-LOH', parent: 'red-wine', priceUsd: 13, years: [1, 6], next: 'malbec',
    rules: [{ grapes: 'Merlot' }],
    description: 'Plummy, round and gentler than Cabernet, Merlot is one of the easiest reds to like. Cheaper bottles are soft and simple, while the best are deep and velvety.',
    pairings: ['Meatloaf, roast chicken or burgers.', 'Roast pork or mushroom pasta. Its mild tannin needs no fatty cut to soften it.', 'Duck breast with cherries, or beef Wellington.'],
  },
  {
    id: 'pinot-noir', name: 'Pinot Noir', pronunciation: 'PEE-noh NWAHR', parent: 'red-wine', priceUsd: 19, years: [1, 6], serving: 'lightRed', next: '',
    rules: [{ grapes: 'Pinot Noir|Pinot Meunier|Frühburgunder' }],
    description: 'A pale, silky red that is more about scent than power: cherries, raspberries and a hint of damp leaves. The grape is hard to grow, so good bottles cost a little more.',
    pairings: ['Roast chicken, salmon or mushroom pasta.', 'Duck or roast turkey. Its freshness cuts the fat, and there is too little tannin to bury mild meat.', 'Roast quail with lentils, or seared tuna.'],
  },
  {
    id: 'syrah', name: 'Syrah', pronunciation: 'sih-RAH', parent: 'red-wine', priceUsd: 18, years: [2, 8], serving: 'boldRed', next: '',
    rules: [{ grapes: 'Syrah' }],
    description: 'A dark, savory red that tastes of blackberries, black pepper and sometimes smoked meat. It is the same grape as Shiraz, but makers who write Syrah usually mean a fresher, less jammy wine.',
    pairings: ['Sausages, lamb chops or steak.', 'Pepper steak or lamb kebabs. The grape has the same aroma compound as black pepper.', 'Venison with juniper, or daube of beef with olives.'],
  },
  {
    id: 'malbec', name: 'Malbec', pronunciation: 'MAL-bek', parent: 'red-wine', priceUsd: 14, years: [1, 6], next: '',
    rules: [{ grapes: 'Malbec' }],
    description: 'Deep purple and full of plum and blackberry, Malbec feels rich without being harsh. It comes from southwest France but found fame in Argentina.',
    pairings: ['Steak, burgers or beef tacos.', 'Flank steak or roast pork. Its rounded tannin suits leaner cuts than Cabernet does.', 'Skirt steak with chimichurri, or lamb with cumin.'],
  },
];
