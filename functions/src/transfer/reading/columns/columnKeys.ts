import { tokenizeText } from '@corklight/core/text';
import { distance } from 'fastest-levenshtein';
import { toColumnKey } from '../../../../../server_core/tables/readTable';
import { FIELDS_BY_KEY, KEYS_BY_FIELD, type Field } from './columnNames';

const MAX_HEADER_LENGTH = 80;
const MIN_ABBREVIATION_LENGTH = 3;
const MIN_MISSPELLED_LENGTH = 6;
/** The fields that most sheets have. Rarer ones would match more words by chance. */
const SPELLING_FIELDS: Field[] = [
  'winery',
  'vineyard',
  'vintage',
  'grapes',
  'appellation',
  'quantity',
  'remainingQuantity',
  'location',
];
/** A unit, scale or year after a name: "Price (EUR)", "Rating /10", "Score out of 20", "Drunk 2024". */
const HEADER_SUFFIX_PATTERN =
  /[([].*|(\/|out of|sur|von|su|sobre) ?\d+$|\b[01] ?- ?\d+$|(?<=\D) 20\d\d$/i;

function createWordSet(words: string): Set<string> {
  return new Set(words.split(' '));
}

/** Words that leave the meaning of a header unchanged: "Wine Year", "Nom du domaine", "Format_cl". */
const FILLER_WORDS = createWordSet(
  'wine vin vins wein weins weines vino vinho wijn vinets viinin of the in per each unit de du des d la le l en par der pro je di del della a al por do da em van pa i bottle btl bt bouteille flasche fl bottiglia botella garrafa fles flaske flaska cl ml liter liters litre litres vol pct percent eur euro euros usd gbp chf cad aud nzd dkk sek nok kr ttc ht main primary principal 1 2 3',
);
const ABBREVIATIONS = {
  bottles: 'bott bot bots bts btles bout botl btlls',
  qty: 'qnt qnty qtty qtt qt quant qta qtd qtde cant cnt amt',
  cases: 'cs cse',
  size: 'sz',
  purchase: 'purch pur acq',
  date: 'dt dte',
  location: 'loc locn',
  remaining: 'rem remain avail bal',
  description: 'desc descr',
  producer: 'prod',
  appellation: 'app appel appell',
  inventory: 'inv',
};
const WORDS_BY_ABBREVIATION = new Map(
  Object.entries(ABBREVIATIONS).flatMap(([word, abbreviations]) =>
    abbreviations.split(' ').map(abbreviation => [abbreviation, word] as const),
  ),
);
const NAME_WORDS = createWordSet('name nom nome nombre naam navn namn');
const COUNT_WORDS = createWordSet(
  'qty quantity count number num no n nr bottles btls nb nbr nbre nombre qte quantite bouteilles btles anzahl anz flaschen numero bottiglie cantidad botellas quantidade garrafas aantal flessen antal antall flasker flaskor',
);
const NUMBER_WORDS = createWordSet('number num no n nr nummer numero');
const DATE_WORDS = createWordSet('date datum data fecha dato');
const OWNER_WORDS = createWordSet(
  'my me your our own user personal moi ich io yo ik ma mon mes perso personnelle personnel mein meine eigene personliche mio mia personale mi minha meu pessoal mijn eigen min mitt mine egen oma notre votre unsere deine nostro tuo nuestra tu nossa sua onze jouw din ditt',
);

const COUNT_QUALIFIER_FIELDS = new Set<Field | undefined>([
  'caseCount',
  'remainingQuantity',
  'consumed',
  'pending',
  'isRemoved',
  'purchaseDate',
]);

export const DESCRIPTION_PATTERN = /^(descri|beschreib|omschrijv|beskriv)/;
const OTHER_RATER_PATTERN =
  /^(rp|wa|ws|we|js|jr|ct)\b|(?<!btl|bottles?) (rp|wa|ws|we|js|jr|ct)( \d+)?$|\b(parker|spectator|decanter|suckling|halliday|vinous|falstaff|penin|hachette|rvf|gambero|vivino|cellartracker|critics?|experts?|professional|community|average|avg)\b/;
const TECHNICAL_PATTERN =
  /\b(id|uuid|[fp]k|url|link|sku|(?<!currency |country )code|ref|ean|upc|barcode|image|img|photo|foto|bild|created|updated|modified|timestamp|premium|fees?|shipping)\b|^(tax|vat)$/;
const TOTAL_PATTERN = /tota+l|gesamt|summ[ae]|\bi alt\b|samlet/;
const DRINK_SOURCE =
  'dr[iu]nk|use by|(cellar|keep|hold|store) (to|until|till)|ready|peak|matur|window|boire|apogee|garde|trink|genuss|reif|lagerfahig|haltbar|bere\\b|beber|consum[oi]|consommer|dronk|bewa+r|houdbaar|drik|drick|juo';

const COUNT_SOURCE = `\\b(${[...COUNT_WORDS].filter(word => word.length > 2).join('|')}|fl)\\b`;
const CASE_SOURCE = '\\b(cases?|caisse|[ck]arton|kiste|cassa|caja|caixa|doos|kasse)\\b';
const CASE_HEADER_PATTERN = new RegExp(CASE_SOURCE, 'i');
const PRICE_SOURCE =
  'price|how much|cost|paid|bought for|prix|preis|prezzo|precio|preu\\b|preco|prijs|pris\\b|hinta|\\b(kr|euros?|chf)\\b';

function createDrinkPattern(boundarySource: string): RegExp {
  return new RegExp(`^(?=.*(${DRINK_SOURCE})).*\\b(${boundarySource})\\b`);
}

/** Word stems, for a header that is not a known key. The first match counts. */
// prettier-ignore
const STEM_PATTERNS: [Field, RegExp][] = [
  ['name', /^(what|which) (wine|bottle) (did|do|are|is|was|have)\b|^(quel vin|welche[nr] wein|(quale|che|que) vino|(que|qual) vinho|welke wijn)\b/],
  ['rating', /\b(you|we|i) (rated?|liked?|enjoy(ed)?|think|thought)\b|\b(vous aime|geschmeckt|gefallen|piaciuto|te gusto|gostou)\b/],
  ['drinkFrom', createDrinkPattern('from|start|begin|open|after|earliest|mini?|debut|partir|des|ab|von|dal|d[ae]$|desde|vanaf|van|fra|fran|tidigast')],
  ['drinkBy', createDrinkPattern('by|to|until|till|end|close|before|latest|maxi?|fin|avant|jusqu|limite|bis|entro|fino|hasta|antes|ate|tot|t m|voor|til|inden|innen|senest|senast|fore')],
  ['consumed', /(?<!be )dr[au]nk|consumed|removed|finished|opened|checked out|consommee?s?\b|\bbues?\b|\bsorti|ouverte? le|entnahme|geoffnet|uscita|(date|data|fecha)( de)? cons(ommation|umo)$|trinkdatum|getrunken|bevut|bebid|consumid|gedronken|drukket|druck(en|na)\b|juotu/],
  ['drinkWindow', new RegExp(DRINK_SOURCE)],
  ['currency', /currency/],
  ['status', /\bstatus\b/],
  ['totalPrice', new RegExp(`^(?=.*(${PRICE_SOURCE})).*(${TOTAL_PATTERN.source}|\\blot\\b)|hammer|adjudication|zuschlag`)],
  ['valuation', /valu[ea]|valeur|wert\b|valor\b|waarde\b|vaerdi|(market|current|retail) price/],
  ['casePrice', new RegExp(`^(?=.*(${PRICE_SOURCE})).*${CASE_SOURCE}`)],
  ['caseSize', new RegExp(`${COUNT_SOURCE}.*${CASE_SOURCE}`)],
  ['price', new RegExp(PRICE_SOURCE)],
  ['purchaseDate', /purchas|bought|\bbuy (date|at)|acqui|achat|kauf|compra|aankoop|kobs|kjop|inkop|osto/],
  ['store', /\bbuy (location|place|from)|^source$/],
  ['tastingNote', /(tast|degust|verkost|cata|prova|proef|sma[gk]).*(not|comm)|^(not|comm).*(degust|cata|prova)/],
  ['tastingDate', /tast(ed|ing)|\btried\b|degust|verkost|probiert|\bcata\b|prova|proef|smagt|smakt/],
  ['rating', /^out of \d+$|rating|score|points|wertung|punkte|punteggio|puntuacion|betyg/],
  ['note', /\bnotes?\b|comment|remar[kq]|noti[zt]|merk(ung|ing)/],
  ['abv', /al[ck]oh?ol/],
  ['size', /size|format|volum|gro(e)?sse|storrelse|storlek|grootte/],
  ['vintage', /vintage|millesime|jahrgang/],
  ['country', /country|\bpays\b|\bpais\b|\bland\b/],
  ['appellation', /appell?ation|denomina[czt]|\bao[cp]\b/],
  ['region', /regi[oa]|gebie[td]/],
  ['grapes', /grape|variet|cepage|rebsort|traube|vitign|\buvas?\b|drui[fv]|\bdru[ev]/],
  ['type', /\b(type|colou?r|style|tipo|(item|product) ((sub)?category|class|group))\b/],
  ['bin', /\b(rack|shelf|bin|slot|row|col|column|depth|box|casier|rangee|ligne|colonne|regal|reihe|spalte|fach)\b/],
  ['location', /locat|posi[cz]|ubica|\bwhere\b.*\b(put|kept|is)\b|storage|stored|fridge|emplacement|lager(ort|platz)/],
  ['winery', /produc(er|teur|tor|ent)|winery|\bmake[rs]\b|who made|made by|weingut|domaine|chateau|bodega|vinicola|azienda/],
  ['name', /\bname of\b.*\bwine\b|^(lot|item|product|artikel) ?(long |full )?(title|name|descr|bezeichnung)/],
];

/** Also splits camel case, and expands abbreviations. */
export function listHeaderWords(header: string): string[] {
  const text = header.slice(0, MAX_HEADER_LENGTH).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  return tokenizeText(text).map(word => WORDS_BY_ABBREVIATION.get(word) ?? word);
}

export function toBaseKey(header: string): string {
  return toColumnKey(header.slice(0, MAX_HEADER_LENGTH).replace(HEADER_SUFFIX_PATTERN, ''));
}

/** "Qty Magnum" and "Bottles (home)" give "Magnum" and "home". */
export function removeCountWords(header: string): string {
  const words = header.slice(0, MAX_HEADER_LENGTH).split(/[\s_()#]+/);
  return words.filter(word => word && !COUNT_WORDS.has(toColumnKey(word))).join(' ');
}

/** True for a header such as "My score" or "Meine Bewertung". */
export function isPersonalHeader(header: string): boolean {
  return listHeaderWords(header).some(word => OWNER_WORDS.has(word));
}

/** True for a header such as "Btls" or "Price per bottle", whose cells are not about cases. */
export function isBottleHeader(header: string): boolean {
  return /bottle|\bbtl?e?s?\b|bouteille|flas[ck]|\bfl\b|fles|bottigli|botella|garrafa/i.test(
    header,
  );
}

export function isCaseHeader(header: string): boolean {
  return CASE_HEADER_PATTERN.test(listHeaderWords(header).join(' '));
}

export function isOtherRaterHeader(header: string): boolean {
  return OTHER_RATER_PATTERN.test(listHeaderWords(header).join(' '));
}

/** True for an id, a link or a charge. */
export function isTechnicalHeader(header: string): boolean {
  return TECHNICAL_PATTERN.test(listHeaderWords(header).join(' '));
}

/** True for a row's total, which is not the price or value of one bottle. */
export function isTotalHeader(header: string): boolean {
  return TOTAL_PATTERN.test(listHeaderWords(header).join(' '));
}

export function isOverallHeader(header: string): boolean {
  return isTotalHeader(header) || /overall|final|global/i.test(header);
}

/** Also reads the composed headers of spreadsheets: "Cost/Btl", "Wine/Description", "Qty drunk". */
export function toSpreadsheetKey(header: string): string {
  // The parentheses of "Qty (cases)" hold the meaning, not a unit.
  const qualifierKey = listHeaderWords(header)
    .filter(word => !COUNT_WORDS.has(word) && !DATE_WORDS.has(word))
    .join('');
  if (COUNT_QUALIFIER_FIELDS.has(FIELDS_BY_KEY.get(qualifierKey))) {
    return qualifierKey;
  }
  const name = header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(HEADER_SUFFIX_PATTERN, '')
    .trim()
    .replace(
      /^n\.?$|^((bottle|btl|flaschen?)[ _-]?)?(#|n[°º]|nr\.?|no\.?|num\.?|nb\.?|number)$/i,
      'number',
    )
    .replace(/^(\p{Sc}|eur|euro|usd|gbp|chf|kr)(?= ?\/| per |$)/iu, 'price');
  const key = toColumnKey(name);
  if (FIELDS_BY_KEY.has(key) || key === 'number') {
    return key;
  }
  const words = listHeaderWords(name).filter(
    word => !FILLER_WORDS.has(word) && !OWNER_WORDS.has(word),
  );
  if (words.length > 0 && words.every(word => NUMBER_WORDS.has(word)) && !isBottleHeader(name)) {
    return 'number';
  }
  const joinWordsExcept = (omittedWords: Set<string>) =>
    words.filter(word => !omittedWords.has(word)).join('');
  const candidateKeys = [
    words.join(''),
    joinWordsExcept(NAME_WORDS),
    words.length > 0 ? joinWordsExcept(COUNT_WORDS) || 'quantity' : '',
    ...name
      .split(/[/&+]| - /)
      .map(toColumnKey)
      .filter((part, index) => index === 0 || !isBottleHeader(part)),
  ];
  return candidateKeys.find(candidate => FIELDS_BY_KEY.has(candidate)) ?? key;
}

export function findKnownField(header: string): Field | undefined {
  return FIELDS_BY_KEY.get(toSpreadsheetKey(header));
}

/** Reads a header with one wrong letter, such as "Quanity", an abbreviation or one unknown word. */
export function findFieldBySpelling(header: string): Field | undefined {
  const key = toBaseKey(header);
  const isSimilar = (knownKey: string) =>
    header.endsWith('.')
      ? key.length >= MIN_ABBREVIATION_LENGTH && knownKey.startsWith(key)
      : key.length >= MIN_MISSPELLED_LENGTH &&
        key[0] === knownKey[0] &&
        distance(key, knownKey) === 1;
  const words = listHeaderWords(header);
  return (
    SPELLING_FIELDS.find(field => KEYS_BY_FIELD[field].some(isSimilar)) ??
    SPELLING_FIELDS.find(
      field => words.length === 2 && words.some(word => FIELDS_BY_KEY.get(word) === field),
    )
  );
}

export function findFieldByStem(header: string): Field | undefined {
  const text = listHeaderWords(header).join(' ');
  return STEM_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
