import type { ServingKind } from '@corklight/core/list_scans/listPrice';
import { WINERY_PREFIXES, WINERY_SUFFIXES } from '../../../matching/genericWords';

// Words of restaurant menus in English, French, Italian, Spanish, Portuguese, German and Dutch.

/** `text` has normalized words, separated by white space. */
function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

export const SERVING_WORDS: Record<ServingKind, ReadonlySet<string>> = {
  glass: createWordSet(`
    glass glasses gl gls btg taste split splits verre verres coupe flute calice calici bicchiere
    bicchieri mescita copa copas copo copos taca tacas glas glaser glasweise offen offene offenwein
    offenweine offenausschank achtel viertel schoppen`),
  carafe: createWordSet(`
    carafe carafes pichet pichets pot caraffa quartino sfuso jarra jarro karaffe karaf litre liter
    litro`),
  half: createWordSet('half halves demie demies mezza mezze meia meias halbe'),
  bottle: createWordSet(`
    bottle bottles btl btls btle btlle blle bt bot bott bout bouteille bouteilles bottiglia bottiglie
    botella botellas garrafa garrafas flasche flaschen flaschenweine fl fles`),
  magnum: createWordSet('magnum magnums mag jeroboam'),
};

export const VINTAGE_WORDS = createWordSet(
  'vintage year millesime annee annata anno anada cosecha safra ano jahrgang jahr',
);

export const WINE_WORDS = createWordSet(`
  wine wines winelist vin vins vino vini vinos vinho vinhos wein weine weinkarte wijn wijnen wijnkaart
  offenwein offenweine flaschenweine hauswein hausweine huiswijn`);

/** Words that can be part of a section heading without naming a wine. */
export const HEADING_WORDS = createWordSet(`
  list menu carte carta lista karte selection selections selezione seleccion selecao auswahl our nos
  nostri nostre nuestros nossos unsere house maison other others more autres altri otros outros
  weitere international internazionali internacionales internacionais imported importados domestic
  nacionales nacionais local world old new monde mondo mundo interesting premium featured classic
  varietals varieties blends still fermi fermo tranquilles tranquilos sweet orange natural skin
  contact large medium small format formats bin price prices prix prezzo precio preco preis region
  producer name grape continued`);

/** Words of headings that group wines by style, and of tasting notes. */
export const TASTE_WORDS = createWordSet(`
  light crisp fresh rich bold full bodied smooth soft fruity aromatic elegant juicy spicy zesty
  refreshing intense powerful floral mineral oaky ripe round silky notes aromas flavours flavors
  finish palate nose hints tannins acidity leger legers frais fruite fruites puissant puissants
  aromes bouche nez fresco freschi fruttato profumo sentori sapore gusto colore elegante afrutado
  ligero notas aroma boca nariz frutado leve encorpado frisch fruchtig kraftig aromen gaumen abgang`);

export const PRODUCER_WORDS = new Set([...WINERY_PREFIXES, ...WINERY_SUFFIXES]);

/** Label words that the wine knowledge has no record for. */
export const LABEL_WORDS = createWordSet('doc docg doca dop igt igp aoc aop qba vdp dac cuvee cru');

/** Headings of sections that list something other than wine. */
export const OTHER_SECTION_WORDS = createWordSet(`
  beer beers draft drafts draught tap cans cider ciders cocktail cocktails mocktails martinis spirits
  liqueurs liquors whiskies whiskeys whiskys malts scotch bourbons brandies cognacs
  gins rums vodkas tequilas shots drinks beverages softs
  sodas juices coffees teas aperitif aperitifs digestif digestifs proof alcoholic
  biere bieres pression cidres spiritueux alcools rhums boissons eaux cafes
  birra birre spina liquori distillati amari grappe digestivi aperitivi bibite bevande analcolici
  caffetteria cerveza cervezas cocteles combinados licores destilados ginebras rones refrescos aguas
  bebidas zumos infusiones aperitivos vermuts sangrias cerveja cervejas coqueteis caipirinhas sucos
  sumos refrigerantes aguardentes digestivos sakes saques bier spirituosen schnapse edelbrande likore
  getranke heissgetranke alkoholfrei alkoholfreie longdrinks safte bieren frisdranken
  food starters appetizers appetisers mains courses entrees sides salads soups snacks sandwiches
  burgers pizzas pastas plates desserts cheeses plats viandes poissons salades fromages antipasti
  primi secondi contorni pizze insalate dolci formaggi entrantes tapas raciones ensaladas carnes
  pescados arroces postres entradas petiscos pratos peixes sobremesas vorspeisen suppen salate
  hauptgerichte hauptspeisen nachspeisen speisen speisekarte voorgerechten hoofdgerechten`);

/** Drinks that are not wine, even when a grape or a wine region is part of their name. */
export const OTHER_DRINK_WORDS = createWordSet(`
  spritz spritzer sprizz gespritzter schorle weinschorle gluhwein mulled sangria mimosa bellini kir
  negroni mojito caipirinha daiquiri cocktail gin vodka rum rhum tequila mezcal whisky whiskey cognac
  armagnac calvados brandy grappa orujo aguardente cachaca liqueur liquore limoncello aperol campari
  vermouth vermut beer lager ale ipa pils pilsner pilsener stout weissbier weizen hefeweizen radler
  bier biere birra cerveza cerveja cider cidre sidra sake junmai ginjo daiginjo cola lemonade tonic
  soda juice water mineralwasser syrup bitters espresso cappuccino`);

export const FOOD_WORDS = createWordSet(`
  chicken beef pork lamb steak ribs bacon ham salmon tuna shrimp prawns mussels oysters scallops
  lobster crab cheese salad soup sauce fries potatoes bread burger sandwich pizza pasta risotto
  ravioli gnocchi spaghetti tagliatelle grilled fried braised garlic onion cake
  poulet boeuf porc agneau canard veau coq jambon saumon moules huitres foie fromage salade soupe
  frites tarte entrecote pollo manzo maiale vitello brasato prosciutto mozzarella pomodoro funghi
  insalata zuppa tiramisu ternera cerdo cordero solomillo jamon chorizo queso gambas pulpo bacalao
  ensalada patatas croquetas arroz salsa frango bacalhau polvo camarao queijo salada sopa batatas molho
  schnitzel braten wurst kase suppe salat kartoffeln pommes`);

/** Words of footnotes, fees and addresses. */
export const NOTICE_WORDS = createWordSet(`
  corkage gratuity surcharge vat tax taxes included inclusive prices tva compris nets prix iva incluido
  incluida incluso inclusa coperto prezzi precios descorche precos rolha taxa mwst inkl preise korkgeld
  zapfengeld btw sulphites sulfites sulfite solfiti sulfitos allergens tel phone www page pagina seite
  hour hours request responsibly`);
