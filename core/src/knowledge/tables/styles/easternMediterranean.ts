import type { StyleRow } from '../styleRow';

// prettier-ignore
export const EASTERN_MEDITERRANEAN_STYLE_ROWS: StyleRow[] = [
  {
    id: 'greek-white', name: 'Greek white', parent: 'white-wine', priceUsd: 16, years: [0, 3], next: 'assyrtiko|moschofilero|malagousia',
    rules: [{ countries: 'Greece|Cyprus' }, { countries: 'Greece', isBlend: true }, { grapes: 'Roditis|Savatiano|Robola|Xynisteri|Vidiano' }],
    description: 'Despite the heat, Greek whites are fresh and lemony, thanks to mountain vineyards and sea wind. They come from native grapes such as Roditis and Savatiano.',
    pairings: ['Greek salad, grilled fish or calamari.', 'Feta or mezze. Citrus flavors suit olive oil and oregano.', 'Fried red mullet, or spanakopita.'],
  },
  {
    id: 'assyrtiko', name: 'Assyrtiko', pronunciation: 'ah-SEER-tee-koh', parent: 'greek-white', priceUsd: 22, years: [1, 6], next: 'santorini|etna-bianco|chablis',
    rules: [{ grapes: 'Assyrtiko' }],
    description: 'Greece’s finest white grape keeps a searing acidity even under a hot sun. It is bone dry, with lemon and salt, and is fruitier on the mainland than on its home island.',
    pairings: ['Grilled fish, Greek salad or shrimp.', 'Octopus or feta. It works like lemon and sea salt.', 'Sea bream with ladolemono, or shrimp saganaki.'],
  },
  {
    id: 'santorini', name: 'Santorini', pronunciation: 'san-toh-REE-nee', parent: 'assyrtiko', priceUsd: 42, years: [1, 10], serving: 'richWhite', next: 'etna-bianco|chablis-premier-cru|greco-di-tufo',
    rules: [{ regions: 'Santorini' }],
    description: 'Assyrtiko from ancient vines coiled into baskets against the wind on a volcanic island. It is powerful, smoky and intensely salty.',
    pairings: ['Grilled fish, oysters or lamb with lemon.', 'Octopus or sardines. It has the force for char and oily fish.', 'Fava with capers, or sea urchin.'],
  },
  {
    id: 'moschofilero', name: 'Moschofilero', pronunciation: 'moss-koh-FEE-leh-roh', parent: 'greek-white', priceUsd: 16, years: [0, 2], next: 'malagousia|torrontes|dry-muscat',
    rules: [{ grapes: 'Moschofilero' }],
    description: 'A pink-skinned grape from a cool plateau in the Peloponnese. It smells of roses and lemon, and is light, dry and low in alcohol.',
    pairings: ['Salad, mezze or shrimp.', 'Sushi or fried zucchini. Its floral lift suits fresh herbs.', 'Dolmades, or whitebait.'],
  },
  {
    id: 'malagousia', name: 'Malagousia', pronunciation: 'mah-lah-goo-ZYAH', parent: 'greek-white', priceUsd: 19, years: [0, 3], next: 'moschofilero|viognier|assyrtiko',
    rules: [{ grapes: 'Malagousia' }],
    description: 'Rescued from near extinction in the 1970s. It is round and fragrant, with peach, jasmine and basil.',
    pairings: ['Chicken, salad or grilled shrimp.', 'Stuffed vegetables or artichokes. Its herbal scent suits dill and mint.', 'Artichokes à la polita, or mussel pilaf.'],
  },
  {
    id: 'retsina', name: 'Retsina', pronunciation: 'ret-SEE-nah', parent: 'greek-white', priceUsd: 11, years: [0, 2], next: 'assyrtiko|fino-sherry|dry-vermouth',
    rules: [{ regions: 'Retsina', priority: 1 }],
    description: 'A Greek white flavored with pine resin, a habit left from the days when resin sealed wine jars. Good ones are fresh and herbal, like rosemary and lemon.',
    pairings: ['Mezze, Greek salad or fried fish.', 'Tzatziki or sardines. Pine stands up to raw garlic as few wines can.', 'Taramasalata, or salt cod with skordalia.'],
    warning: 'It tastes of pine, on purpose.',
  },
  {
    id: 'greek-red', name: 'Greek red', parent: 'red-wine', priceUsd: 17, years: [1, 6], next: 'agiorgitiko|xinomavro|sicilian-red',
    rules: [{ areas: 'Peloponnese|Crete' }, { countries: 'Greece|Cyprus' }, { countries: 'Greece', isBlend: true }, { grapes: 'Kotsifali|Mavrodaphne' }, { grapes: 'Mavrotragano|Limnio|Limniona|Liatiko|Mandilaria', isFallback: true }],
    description: 'Greek reds often mix native grapes with Syrah or Merlot. They are warm and savory, with red fruit and dried herbs.',
    pairings: ['Lamb kebabs, moussaka or meatballs.', 'Roast lamb or baked eggplant. Herbal fruit suits oregano and cinnamon.', 'Stifado, or kleftiko.'],
  },
  {
    id: 'agiorgitiko', name: 'Agiorgitiko', pronunciation: 'ah-yor-YEE-tee-koh', parent: 'greek-red', priceUsd: 18, years: [1, 7], next: 'xinomavro|merlot|sangiovese',
    rules: [{ grapes: 'Agiorgitiko' }],
    description: 'The St. George grape of Nemea makes Greece’s most approachable red. It is smooth, with ripe cherry and sweet spice, a little like Merlot.',
    pairings: ['Lamb kebabs, burgers or moussaka.', 'Beef in tomato sauce or sausages. Its spice echoes cinnamon in the sauce.', 'Pastitsio, or soutzoukakia.'],
  },
  {
    id: 'xinomavro', name: 'Xinomavro', pronunciation: 'ksee-NOH-mah-vroh', parent: 'greek-red', priceUsd: 24, years: [4, 18], serving: 'decantedRed', next: 'nebbiolo|aglianico|agiorgitiko',
    rules: [{ grapes: 'Xinomavro' }],
    description: 'The name means sour black, and Naoussa in northern Greece is its home. It is pale, firm and savory, like Barolo with a taste of sun-dried tomato and olive.',
    pairings: ['Roast lamb, beef stew or mushrooms.', 'Lamb with tomato or game. Fat softens its tannin and tomato matches its tang.', 'Lamb giouvetsi, or wild boar with quince.'],
    warning: 'It is far more mouth-drying than its color suggests.',
  },
  {
    id: 'lebanese-red', name: 'Lebanese red', parent: 'red-wine', priceUsd: 26, years: [3, 15], serving: 'boldRed', next: 'chateauneuf-du-pape|red-bordeaux|rioja-gran-reserva',
    rules: [{ regions: 'Bekaa Valley' }, { countries: 'Lebanon', priority: 1 }],
    description: 'The high Bekaa Valley blends Cabernet with Cinsault, Carignan and Syrah, a legacy of French rule. The wines are warm and spicy, with dried fruit and cedar.',
    pairings: ['Lamb kebabs, steak or grilled eggplant.', 'Roast lamb or kofta. Its spice matches cumin and allspice.', 'Kibbeh, or lamb with freekeh.'],
  },
  {
    id: 'eastern-mediterranean-red', name: 'Eastern Mediterranean red', parent: 'red-wine', priceUsd: 21, years: [1, 7], next: 'lebanese-red|saperavi|agiorgitiko',
    rules: [{ countries: 'Israel|Türkiye|Armenia|Morocco|Tunisia' }, { countries: 'Israel|Türkiye|Armenia|Morocco|Tunisia', isBlend: true }, { grapes: 'Öküzgözü|Boğazkere|Areni' }, { grapes: 'Kalecik Karası', isFallback: true }],
    description: 'Some of the oldest wine country on earth, from Armenia and Türkiye to Israel and across to North Africa. High vineyards temper the sun, giving ripe reds with dried herbs and spice.',
    pairings: ['Kebabs, lamb chops or grilled vegetables.', 'Kofta or tagine. Ripe fruit suits cumin and char.', 'Adana kebab, or lamb with pomegranate.'],
  },
  {
    id: 'plavac-mali', name: 'Plavac Mali', pronunciation: 'PLAH-vahts MAH-lee', parent: 'red-wine', priceUsd: 25, years: [2, 10], serving: 'boldRed', next: 'primitivo|zinfandel|negroamaro',
    rules: [{ grapes: 'Plavac Mali' }, { areas: 'Dalmatia' }],
    description: 'The red of Croatia’s Dalmatian coast is an offspring of Zinfandel. Grown on sea cliffs such as Dingač, it is strong and firm, with fig, black cherry and sage.',
    pairings: ['Steak, lamb or beef stew.', 'Grilled lamb or aged sheep’s cheese. High alcohol and tannin need rich food.', 'Pašticada, or lamb peka.'],
  },
  {
    id: 'eastern-european-red', name: 'Eastern European red', parent: 'red-wine', priceUsd: 13, years: [1, 6], next: 'saperavi|blaufrankisch|plavac-mali',
    rules: [{ countries: 'Romania|Hungary|Bulgaria|Moldova|North Macedonia|Serbia|Montenegro|Croatia|Slovenia|Ukraine|Czech Republic|Slovakia|Russia' }, { grapes: 'Fetească Neagră|Rară Neagră|Mavrud|Vranac|Kadarka' }, { grapes: 'Melnik|Prokupac', isFallback: true }],
    description: 'Romania, Moldova and the Balkans have long wine histories and low prices. Native grapes such as Fetească Neagră, Mavrud and Vranac give dark, plummy, spicy reds.',
    pairings: ['Sausages, stew or grilled pork.', 'Stuffed cabbage or kebabs. Plummy fruit suits smoky, peppery meat.', 'Sarmale, or ćevapi with ajvar.'],
  },
  {
    id: 'eastern-european-white', name: 'Eastern European white', parent: 'white-wine', priceUsd: 13, years: [0, 3], next: 'dry-furmint|welschriesling|malvasia',
    rules: [{ countries: 'Romania|Hungary|Bulgaria|Moldova|Slovenia|Croatia|Georgia|Serbia|Czech Republic|Slovakia|Ukraine|Russia' }, { grapes: 'Fetească Albă|Fetească Regală|Pošip|Rkatsiteli|Mtsvane|Kisi' }],
    description: 'From Slovenia to the Black Sea, local grapes such as Fetească, Pošip and Rkatsiteli make fresh, gently floral whites. They are little known abroad, which keeps them cheap.',
    pairings: ['Chicken, grilled fish or salad.', 'Trout or salty white cheese. Fresh, simple fruit offsets brine.', 'Grilled carp with polenta, or shopska salad.'],
  },
  {
    id: 'eastern-mediterranean-white', name: 'Eastern Mediterranean white', parent: 'white-wine', priceUsd: 19, years: [0, 4], next: 'greek-white|southern-french-white|assyrtiko',
    rules: [{ countries: 'Lebanon|Israel|Türkiye|Armenia' }, { countries: 'Lebanon|Israel|Türkiye|Armenia', isBlend: true }, { grapes: 'Narince' }],
    description: 'Whites from Lebanon, Israel, Türkiye and Armenia, mostly grown high in the hills where nights are cool. They are dry and rounded, with peach, citrus and a touch of herbs.',
    pairings: ['Hummus, grilled fish or chicken kebabs.', 'Mezze or grilled halloumi. Soft, ripe fruit balances lemon, garlic and tahini.', 'Sea bream with tahini, or stuffed vine leaves.'],
  },
];
