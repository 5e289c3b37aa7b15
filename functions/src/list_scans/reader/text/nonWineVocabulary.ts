import { createWordSet } from '@corklight/core/names/genericWords';

// What else a drinks menu lists, in the languages of vocabulary.ts.

/** Headings under which Champagne, port or sherry can stand among other things. */
export const MIXED_SECTION_WORDS = createWordSet(`
  drinks beverages aperitif aperitifs digestif digestifs dessert desserts pudding puddings boissons digestivi
  aperitivi aperitivo bevande bebidas aperitivos digestivos getranke postres sobremesas`);

/** Headings of sections that list no wine. One of several words is written without its spaces. */
export const OTHER_SECTION_WORDS = createWordSet(`
  beers brews ales lagers draft drafts draught tap cans ciders seltzers cocktails mocktails martinis
  margaritas mules spritzes highballs spirits liqueurs liquor liquors whiskies whiskeys whiskys malt
  malts bourbons brandies cognacs gins rums vodkas tequilas agave shots softs mixers sodas juices
  waters coffee coffees tea teas proof alcoholic notwine otherthanwine
  bieres pression cidres spiritueux alcools rhums eaux cafes jus
  birre spina liquori distillati amari grappe bibite analcolici caffetteria
  cervezas cocteles combinados licores destilados ginebras rones refrescos aguas zumos infusiones
  vermuts sangrias cervejas coqueteis caipirinhas sucos sumos refrigerantes aguardentes sakes saques
  spirituosen schnapse edelbrande brande likore heissgetranke longdrinks
  safte fass bieren frisdranken
  food starters appetizers appetisers mains courses entrees sides salads soups snacks nibbles bites
  sandwiches burgers pizzas pastas plates cheeses plats viandes poissons salades fromages antipasti
  primi secondi contorni pizze insalate dolci formaggi entrantes tapas raciones ensaladas carnes
  pescados arroces entradas petiscos pratos peixes vorspeisen suppen salate
  hauptgerichte hauptspeisen nachspeisen speisen speisekarte voorgerechten hoofdgerechten`);

const WINE_LIKE_DRINKS = `
  cocktail spritz spritzer sprizz gespritzter gespritzt schorle weinschorle gluhwein mulled sangria
  verano kalimotxo rebujito mimosa bellini kir frose negroni sbagliato aperol campari lillet vermouth
  vermut cognac armagnac grappa orujo aguardente aguardiente pisco liqueur liquore likor
  cider cidre sidra sake junmai ginjo daiginjo tequila mezcal rum rhum bacardi`;

const MIXED_DRINKS = `
  martini margarita manhattan cosmopolitan fashioned mule mojito caipirinha daiquiri colada sazerac
  gimlet`;

const SPIRITS = `
  gin ginebra vodka wodka whisky whiskey bourbon scotch rye vsop xo calvados
  brandy cachaca schnaps obstler amaro amaretto limoncello sambuca pastis ouzo pacharan bitters
  cointreau marnier baileys kahlua disaronno fernet averna ramazzotti jagermeister
  ricard pernod suze pimm pimms hennessy courvoisier martell tanqueray hendricks bombay
  beefeater absolut smirnoff titos havana jameson macallan glenlivet glenfiddich glenmorangie
  balvenie lagavulin laphroaig talisker chivas`;

const BEERS = `
  beer lager ale ipa pils pilsner pilsener stout weissbier weizen hefeweizen radler bier biere birra
  cerveza cerveja chopp pint seltzer shochu soju
  heineken guinness peroni budweiser coors michelob carlsberg artois mahou`;

const SOFT_DRINKS = `
  cola coke pepsi fanta sprite lemonade limonade tonic soda juice syrup sirop kombucha water
  mineralwasser apfelschorle pellegrino espresso cappuccino latte americano`;

/** Drinks that are made from wine or labeled like it, and so can state a grape, a color or "brut". */
export const WINE_LIKE_DRINK_WORDS = createWordSet(WINE_LIKE_DRINKS);

/** Drinks that are not wine, even when a grape or a wine region is part of their name. */
export const OTHER_DRINK_WORDS = createWordSet(
  WINE_LIKE_DRINKS + MIXED_DRINKS + SPIRITS + BEERS + SOFT_DRINKS,
);

export const FOOD_WORDS = createWordSet(`
  chicken beef pork lamb steak ribs bacon ham salmon tuna shrimp prawns mussels oysters scallops
  lobster crab cheese salad soup sauce fries potatoes bread burger sandwich pizza pasta risotto
  ravioli gnocchi spaghetti tagliatelle grilled fried braised garlic onion cake cheesecake
  brownie sorbet gelato olives charcuterie calamari wings tacos
  poulet boeuf porc agneau canard veau coq jambon saumon moules huitres foie fromage salade soupe
  frites tarte entrecote pollo manzo maiale vitello brasato prosciutto mozzarella pomodoro funghi
  insalata zuppa tiramisu ternera cerdo cordero solomillo jamon chorizo queso gambas pulpo bacalao
  ensalada patatas croquetas arroz salsa frango bacalhau polvo camarao queijo salada sopa batatas molho
  schnitzel braten wurst kase suppe salat kartoffeln pommes`);

/** Small pours of several wines at one price. */
export const FLIGHT_WORDS = createWordSet('flight flights sampler weinprobe wijnproeverij');

/** These name a flight in an item's title, but not in a heading such as "Tasting notes". */
export const TASTING_WORDS = createWordSet(`
  tasting pairing degustation degustazione degustacion degustacao cata maridaje weinbegleitung`);

/** Fees that no wine is named after. */
export const FEE_WORDS = createWordSet(
  'corkage cakeage byo byob gratuity surcharge coperto descorche korkgeld zapfengeld',
);

/** Words of footnotes, offers and addresses, which a wine's name or note can have too. */
export const NOTICE_WORDS = createWordSet(`
  vat tax taxes included inclusive prices tva compris nets prix iva incluido incluida incluso inclusa
  prezzi precios precos rolha taxa mwst inkl preise btw sulphites sulfites sulfite solfiti sulfitos
  allergens tel phone www page pagina seite hour hours request responsibly
  supplement suplemento supplemento cubierto couvert bouchon tappo person persona personne
  guests fee charge monday tuesday wednesday thursday friday saturday sunday`);
