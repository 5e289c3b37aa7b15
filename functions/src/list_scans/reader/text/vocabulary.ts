import type { ServingKind } from '@corklight/core/list_scans/listPrice';
import {
  createWordSet,
  FUNCTION_WORDS,
  WINERY_PREFIXES,
  WINERY_SUFFIXES,
} from '@corklight/core/names/genericWords';
import { MIXED_SECTION_WORDS, OTHER_SECTION_WORDS } from './nonWineVocabulary';

// Words of restaurant menus in English, French, Italian, Spanish, Portuguese, German and Dutch.

export const SERVING_WORDS: Record<ServingKind, ReadonlySet<string>> = {
  glass: createWordSet(`
    glass glasses gl gls btg dl taste split splits verre verres coupe flute calice calici bicchiere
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

export const ORANGE_WINE_WORDS = createWordSet('orange amber skin maceration macerati');

/** Words that can be part of a section heading without naming a wine. */
const HEADING_WORDS = createWordSet(`
  list menu carte carta lista karte selection selections selezione seleccion selecao auswahl our nos
  nostri nostre nuestros nossos unsere house maison casa other others more autres altri otros outros
  weitere international internazionali internacionales internacionais imported importados domestic
  nacionales nacionais local world old new monde mondo mundo interesting premium featured classic
  varietals varieties blends still fermi fermo tranquilles tranquilos sweet orange amber maceration macerati natural skin
  contact large medium small format formats bin price prices prix prezzo precio preco preis region
  producer name grape grapes varietal country appellation continued cont suite bins north south
  east west northern southern eastern western hemisphere europe european america americas iberia
  low rest otras denominaciones regions regionen`);

/** Words of headings that group wines by style, and of tasting notes. */
export const TASTE_WORDS = createWordSet(`
  light lighter crisp fresh rich richer bold full fuller bodied smooth soft fruity aromatic elegant
  juicy spicy zesty refreshing intense powerful floral mineral oaky oaked unoaked ripe round rounded
  silky velvety creamy buttery delicate delicious lively bright vibrant balanced complex earthy
  savoury savory peppery warming herbaceous fragrant robust structured mellow sweeter easy drinking
  driven notes aroma aromas flavour flavours flavor flavors finish palate nose hint hints tannins
  acidity leger legers frais fruite fruites puissant puissants souple souples gourmand gourmands
  charpente charpentes rond vif boise tanins aromes bouche nez robe finale fresco freschi
  fruttato sapido morbido armonico strutturato intenso profumo sentori sapore gusto colore elegante
  afrutado afrutados ligero ligeros sabroso equilibrado notas boca nariz frutado leve encorpado
  frisch fruchtig kraftig leicht saftig wurzig mineralisch vollmundig samtig spritzig duft bukett
  saure aromen gaumen abgang`);

/** What tasting notes compare a wine to. */
export const FLAVOR_WORDS = createWordSet(`
  fruit fruits apple apples pear peach apricot citrus lemon lime grapefruit melon pineapple tropical
  gooseberry cherry cherries berry berries strawberry raspberry blackberry blueberry cranberry
  blackcurrant currant cassis plum plums vanilla spice spices pepper chocolate mocha tobacco leather
  honey honeysuckle blossom brioche toast zest herbs agrumes epices cerise framboise peche pomme
  fleurs vanille frutta frutti ciliegia agrumi mela pesca fiori spezie vaniglia fruta frutas frutos
  citricos citricas manzana cereza vainilla especias cereja baunilha frucht fruchte apfel birne
  pfirsich aprikose quitte zitrus kirsche kirschen brombeere himbeere erdbeere beeren pflaume`);

/** Words that occur in sentences and not in names. */
export const SENTENCE_WORDS = createWordSet(`
  is are has this that with very from for est avec tres pour aux con molto muy para com muito ist mit
  sehr ein eine`);

export const PRODUCER_WORDS = new Set([...WINERY_PREFIXES, ...WINERY_SUFFIXES]);

/** Label words that the wine knowledge has no record for. */
export const LABEL_WORDS = createWordSet('doc docg doca dop igt igp aoc aop qba vdp dac cuvee cru');

export const SECTION_WORD_SETS = [
  WINE_WORDS,
  MIXED_SECTION_WORDS,
  OTHER_SECTION_WORDS,
  ...Object.values(SERVING_WORDS),
];
export const NEUTRAL_WORD_SETS = [
  HEADING_WORDS,
  TASTE_WORDS,
  FUNCTION_WORDS,
  VINTAGE_WORDS,
  LABEL_WORDS,
];
