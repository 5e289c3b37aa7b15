import type { StyleRow } from '../styleRow';

// prettier-ignore
export const DESSERT_STYLE_ROWS: StyleRow[] = [
  {
    id: 'late-harvest', name: 'Late harvest', parent: 'dessert-wine', priceUsd: 22, years: [1, 8], next: 'sauternes|icewine|riesling-auslese',
    rules: [{ terms: 'Late Harvest|Auslese|Spätlese' }],
    description: 'Grapes left on the vine for extra weeks grow very sweet and start to shrivel. The wine tastes of honey and apricots, and is the lightest and cheapest kind of dessert wine.',
    pairings: ['Fruit tart, cheesecake or blue cheese.', 'Poached pears or pâté. It suits desserts based on fruit rather than chocolate.', 'Peach cobbler, or apricot clafoutis.'],
  },
  {
    id: 'noble-rot-wine', name: 'Noble rot wine', parent: 'dessert-wine', priceUsd: 40, years: [2, 15], next: 'sauternes|tokaji-aszu|beerenauslese',
    rules: [{ terms: 'Noble Rot' }],
    description: 'A helpful mold called botrytis shrivels ripe grapes and concentrates their juice. It adds a flavor of marmalade and saffron that nothing else gives.',
    pairings: ['Blue cheese, crème brûlée or apple pie.', 'Pâté or bread pudding. Its richness matches cream and contrasts with salt.', 'Foie gras, or tarte Tatin.'],
  },
  {
    id: 'sauternes', name: 'Sauternes', pronunciation: 'soh-TAIRN', parent: 'noble-rot-wine', priceUsd: 50, years: [4, 35], next: 'monbazillac|tokaji-aszu|coteaux-du-layon',
    rules: [{ regions: 'Sauternes' }],
    description: 'Bordeaux’s great sweet wine, with its neighbor Barsac, made from Sémillon shriveled by noble rot. It is golden and luscious, with apricot, honey and marmalade.',
    pairings: ['Blue cheese, crème brûlée or peach tart.', 'Pâté or roast chicken. Sweetness against salt works even better than with dessert.', 'Foie gras, or Roquefort.'],
  },
  {
    id: 'sweet-bordeaux', name: 'Sweet Bordeaux', pronunciation: 'Sweet bor-DOH', parent: 'noble-rot-wine', priceUsd: 20, years: [2, 12], next: 'sauternes|monbazillac|late-harvest',
    rules: [{ regions: 'Loupiac|Bordeaux' }],
    description: 'Loupiac, Cadillac and Sainte-Croix-du-Mont face Sauternes across the river. They make a lighter version of its honeyed wine for much less.',
    pairings: ['Fruit tart, blue cheese or pâté.', 'Roast chicken or mild curry. It is light enough for savory food.', 'Canelés, or duck liver terrine.'],
  },
  {
    id: 'monbazillac', name: 'Monbazillac', pronunciation: 'mohn-bah-zee-YAK', parent: 'noble-rot-wine', priceUsd: 20, years: [2, 15], next: 'sauternes|jurancon|sweet-bordeaux',
    rules: [{ regions: 'Monbazillac|Bergerac' }],
    description: 'Bergerac’s sweet wine uses the same grapes and noble rot as Sauternes. It is rich with honey and candied fruit, and is one of the great bargains among dessert wines.',
    pairings: ['Blue cheese, apple tart or pâté.', 'Melon or walnut cake. Its honeyed weight suits nuts and salt.', 'Périgord foie gras, or Roquefort.'],
  },
  {
    id: 'jurancon', name: 'Jurançon and Pacherenc', pronunciation: 'zhoo-rahn-SOHN and pash-RAHNK', parent: 'dessert-wine', priceUsd: 26, years: [2, 15], next: 'jurancon-sec|coteaux-du-layon|tokaji-aszu',
    rules: [{ regions: 'Jurançon|Pacherenc du Vic-Bilh' }],
    description: 'Petit Manseng grapes dry on the vine in warm autumn winds from the Pyrenees. The wine is sweet but tangy, like pineapple and mango with a squeeze of lime.',
    pairings: ['Fruit tart, sheep’s cheese or pâté.', 'Pineapple desserts or blue cheese. Its acidity keeps rich food lively.', 'Foie gras, or Ossau-Iraty.'],
    warning: 'It is sweet unless the label says sec.',
  },
  {
    id: 'coteaux-du-layon', name: 'Coteaux du Layon', pronunciation: 'koh-TOH doo lay-OHN', parent: 'dessert-wine', priceUsd: 27, years: [2, 25], next: 'vouvray|sauternes|riesling-auslese',
    rules: [{ regions: 'Coteaux du Layon' }],
    description: 'Sweet Chenin Blanc from a misty side valley of the Loire. It tastes of baked apple, quince and honey, with acidity that keeps it fresh for decades.',
    pairings: ['Apple pie, blue cheese or pâté.', 'Pear tart or pork with prunes. Its tang suits orchard fruit.', 'Tarte Tatin, or Fourme d’Ambert.'],
  },
  {
    id: 'sweet-loire-chenin-blanc', name: 'Sweet Loire Chenin Blanc', pronunciation: 'Sweet LWAHR SHEN-in BLAHN', parent: 'dessert-wine', priceUsd: 48, years: [3, 30], next: 'coteaux-du-layon|vouvray|sauternes',
    rules: [{ regions: 'Quarts de Chaume|Loire' }],
    description: 'Quarts de Chaume, Bonnezeaux and Vouvray marked moelleux come from Chenin Blanc that is picked very late. They are honeyed and tangy at once, and are among the longest-lived of all wines.',
    pairings: ['Pear tart, blue cheese or pâté.', 'Apple pie or pork with apricots. Sharp acidity keeps the sweetness fresh.', 'Tarte Tatin, or foie gras.'],
  },
  {
    id: 'vendange-tardive', name: 'Vendange Tardive', pronunciation: 'vahn-DAHNZH tar-DEEV', parent: 'late-harvest', priceUsd: 55, years: [3, 20], next: 'alsace-gewurztraminer|riesling-auslese|sauternes',
    rules: [{ regions: 'Alsace', terms: 'Late Harvest', grapes: 'Gewürztraminer?' }, { regions: 'Alsace' }],
    description: 'French for late harvest, and a strictly controlled term in Alsace. The wines are rich and spicy, and Sélection de Grains Nobles is sweeter still.',
    pairings: ['Fruit tart, strong cheese or pâté.', 'Gingerbread or spiced duck. Its perfume suits warm spices.', 'Goose foie gras, or mirabelle tart.'],
  },
  {
    id: 'beerenauslese', name: 'Beerenauslese', pronunciation: 'BAIR-en-owss-lay-zuh', parent: 'noble-rot-wine', priceUsd: 70, years: [3, 35], next: 'icewine|tokaji-aszu|riesling-auslese',
    rules: [{ terms: 'Beerenauslese|Trockenbeerenauslese|Ausbruch', grapes: 'Riesling?', priority: 1 }, { terms: 'Beerenauslese|Trockenbeerenauslese|Ausbruch', priority: 1 }],
    description: 'German and Austrian nectar from nobly rotten grapes, picked berry by berry. Trockenbeerenauslese is even sweeter: the trocken there refers to dried berries, not a dry wine.',
    pairings: ['Apple strudel, blue cheese or fruit tart.', 'Apricot desserts or crème brûlée. A few sips can also be dessert on their own.', 'Kaiserschmarrn, or apricot dumplings.'],
  },
  {
    id: 'icewine', name: 'Icewine', parent: 'dessert-wine', priceUsd: 90, years: [1, 15], next: 'beerenauslese|late-harvest|tokaji-aszu',
    rules: [{ terms: 'Icewine', grapes: 'Riesling|Vidal?', priority: 1 }, { terms: 'Icewine', priority: 1 }],
    description: 'Grapes are picked and pressed while frozen solid, so only a syrupy trickle comes out. Made mainly in Canada and Germany, it is intensely sweet and sharp, with pure peach and tropical fruit. It is nearly always sold in half bottles.',
    pairings: ['Fruit tart, cheesecake or fresh peaches.', 'Panna cotta or blue cheese. Its acidity cuts through cream.', 'Poached pears, or lemon soufflé.'],
  },
  {
    id: 'tokaji-aszu', name: 'Tokaji Aszú', pronunciation: 'TOH-kye AH-soo', parent: 'noble-rot-wine', priceUsd: 70, years: [4, 40], next: 'late-harvest-tokaji|sauternes|beerenauslese',
    rules: [{ regions: 'Tokaj', terms: 'Aszú|Eszencia' }, { terms: 'Aszú|Eszencia' }],
    description: 'Hungary’s legendary sweet wine, once the favorite of kings. It tastes of marmalade and apricot with thrilling acidity, and more puttonyos on the label means more sweetness.',
    pairings: ['Blue cheese, apricot tart or crème brûlée.', 'Pâté or orange desserts. Acidity keeps it fresh against the richest food.', 'Goose liver, or Gundel pancakes.'],
  },
  {
    id: 'late-harvest-tokaji', name: 'Late-harvest Tokaji', pronunciation: 'Late-harvest TOH-kye', parent: 'late-harvest', priceUsd: 30, years: [1, 12], next: 'tokaji-aszu|dry-furmint|jurancon',
    rules: [{ regions: 'Tokaj' }, { terms: 'Szamorodni' }],
    description: 'Tokaji made from whole late-picked bunches, sometimes labeled Szamorodni. It is lighter, fruitier and much cheaper than Aszú.',
    pairings: ['Fruit tart, cheesecake or blue cheese.', 'Apple cake or spicy duck. It is fresh enough for savory dishes.', 'Túrós pancakes, or duck liver.'],
  },
  {
    id: 'vin-santo', name: 'Vin Santo', pronunciation: 'veen SAHN-toh', parent: 'dessert-wine', priceUsd: 55, years: [4, 25], serving: 'agedFortified', next: 'passito|tawny-port|malmsey-madeira',
    rules: [{ terms: 'Vin Santo', priority: 1 }],
    description: 'Tuscany’s holy wine is made from dried grapes and sealed in small barrels for years; Santorini makes a namesake. It comes out amber, with flavors of nuts, caramel and dried apricot.',
    pairings: ['Biscotti, nuts or almond cake.', 'Walnut tart or aged pecorino. Its nutty flavor echoes the dish.', 'Cantucci for dipping, or panforte.'],
  },
  {
    id: 'passito', name: 'Passito', pronunciation: 'pahss-SEE-toh', parent: 'dessert-wine', priceUsd: 42, years: [2, 15], next: 'passito-di-pantelleria|vin-santo|recioto-della-valpolicella',
    rules: [{ terms: 'Passito' }, { regions: 'Recioto di Soave|Malvasia delle Lipari' }, { countries: 'Italy' }],
    description: 'Grapes are dried on mats or racks until they are nearly raisins, then pressed. The French call it straw wine, and it tastes of dried fruit and honey.',
    pairings: ['Cookies, almond cake or blue cheese.', 'Fruit cake or pastries. Dried-fruit flavors suit baking.', 'Sbrisolona, or Gorgonzola with honey.'],
  },
  {
    id: 'passito-di-pantelleria', name: 'Passito di Pantelleria', pronunciation: 'pahss-SEE-toh dee pahn-tel-leh-REE-ah', parent: 'passito', priceUsd: 65, years: [2, 20], next: 'vin-santo|muscat-de-beaumes-de-venise|moscatel-de-setubal',
    rules: [{ regions: 'Pantelleria' }],
    description: 'Sun-dried Muscat from a windswept volcanic island between Sicily and Tunisia. It is like liquid apricot jam, with figs and orange peel.',
    pairings: ['Almond cookies, apricot tart or blue cheese.', 'Cannoli or pistachio desserts. It is sweet enough for ricotta and candied fruit.', 'Cassata, or baci panteschi.'],
  },
  {
    id: 'recioto-della-valpolicella', name: 'Recioto della Valpolicella', pronunciation: 'reh-CHOH-toh DEL-lah val-poh-lee-CHEL-lah', parent: 'passito', priceUsd: 60, years: [3, 20], serving: 'sweetRed', next: 'amarone|late-bottled-vintage-port|banyuls-and-maury',
    rules: [{ regions: 'Recioto della Valpolicella|Valpolicella' }],
    description: 'The sweet ancestor of Amarone, from the same dried grapes. It is velvety and red, with black cherry and chocolate, like Port without the added spirit.',
    pairings: ['Dark chocolate, cherry pie or blue cheese.', 'Chocolate cake or figs. It has the depth for cocoa.', 'Pandoro, or sbrisolona.'],
  },
  {
    id: 'sweet-red-dessert-wine', name: 'Sweet red dessert wine', parent: 'dessert-wine', priceUsd: 24, years: [1, 8], serving: 'sweetRed', next: 'recioto-della-valpolicella|ruby-port|brachetto-d-acqui',
    rules: [{ color: 'red', grapes: 'Zinfandel?' }, { color: 'red' }],
    description: 'Very ripe or dried red grapes give a wine like berry jam, with a gentle grip. It is lighter in alcohol than Port.',
    pairings: ['Chocolate, berry pie or cheesecake.', 'Brownies or blue cheese. Dark fruit suits cocoa.', 'Black Forest cake, or figs in red wine.'],
  },
  {
    id: 'sweet-muscat', name: 'Sweet Muscat', pronunciation: 'Sweet MUSS-kat', parent: 'dessert-wine', priceUsd: 18, years: [0, 6], next: 'muscat-de-beaumes-de-venise|moscato-d-asti|passito-di-pantelleria',
    rules: [{ grapes: 'Muscat of Alexandria|Muscat|Moscato Giallo', terms: 'Late Harvest' }, { grapes: 'Muscat|Muscat of Alexandria|Moscato Giallo' }, { regions: 'Samos|Málaga' }],
    description: 'Muscat makes golden dessert wines all around the Mediterranean, from Samos to Valencia, and in South Africa’s Constantia. All taste of grapes, orange blossom and honey.',
    pairings: ['Fruit salad, orange cake or ice cream.', 'Baklava or almond tart. Its floral sweetness suits honey and nuts.', 'Turrón, or crema catalana.'],
  },
  {
    id: 'commandaria', name: 'Commandaria', pronunciation: 'koh-mahn-dah-REE-ah', parent: 'dessert-wine', priceUsd: 24, years: [0, 20], serving: 'agedFortified', next: 'vin-santo|pedro-ximenez|tawny-port',
    rules: [{ regions: 'Commandaria' }],
    description: 'Made on Cyprus from sun-dried grapes, under a name that dates from the Crusades. It is brown and syrupy, with raisin, fig and caramel.',
    pairings: ['Nuts, dried fruit or ice cream.', 'Baklava or blue cheese. Raisin flavors suit nuts and salt.', 'Loukoumades, or aged halloumi.'],
  },
  {
    id: 'late-harvest-riesling', name: 'Late-harvest Riesling', pronunciation: 'Late-harvest REES-ling', parent: 'late-harvest', priceUsd: 32, years: [1, 20], next: 'riesling-auslese|beerenauslese|icewine',
    rules: [{ grapes: 'Riesling', terms: 'Late Harvest|Auslese|Spätlese' }, { grapes: 'Riesling', countries: 'Germany' }],
    description: 'Riesling keeps its acidity however ripe it gets, so its sweet wines never cloy. Expect peach, honey and lime, usually with little alcohol.',
    pairings: ['Apple pie, peach tart or blue cheese.', 'Lemon tart or pâté. Its tang matches sharp fruit and cuts fat.', 'Apple strudel, or foie gras.'],
  },
];
