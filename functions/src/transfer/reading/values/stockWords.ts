import { normalizeText } from '@corklight/core/text';

// Each pattern matches normalized text.

/**
 * `opened` is about one of a row's bottles. `withdrawn` is a ledger's word, such as "Drink", which
 * elsewhere can be advice.
 */
export type StockStatus = keyof typeof STATUS_PATTERNS;

const STATUS_PATTERNS = {
  inStock:
    /^((in|en|im|op) (the )?(stock|cellar|bond|storage|cave|keller|cantina|bodega|kelder|voorraad)|cellared|stored|unopened|delivered|shipped|fulfilled|active|available|owned)$/,
  ordered:
    /^(pending|on order|ordered|pre ?(order|arrival)\w*|in transit|awaiting( \w+)?|not (yet )?(delivered|arrived|shipped)|undelivered|futures?\b|backorder(ed)?|allocated|incoming|a livrer|(en )?primeur|(en )?commandee?s?|bestellt|subskription|ordinato|pedido|encomendado|besteld|voorinschrijving|bestilt|bestalld)/,
  cancelled:
    /^(cancell?ed|refunded|returned|void|annulee?|storniert|annullat[ao]|cancelad[ao]|geannuleerd)\b/,
  consumed:
    /^(already |all |deja |wines |bottles |vins |bouteilles )?(consumed|dr[au]nk|finished|empty|gone|sold|gifted|(given|gave)( away)?|out of stock|none left|enjoyed|used|depleted|done|dumped|poured out|lost|missing|traded|donated|no longer( \w+)?|not in (stock|cellar)|inactive|unavailable|gift given|vide|finie?s?|plus en (stock|cave)|weg|(aufge|ver)braucht|konsumiert|(termina|consuma)t[aeio]|(acaba|termina|toma)d[ao]s?|tomt|removed|deleted|trash|broken|corked|spoiled|archiv\w*|histor(y|ique|ie)|bue?s?|consommee?s?|terminee?s?|epuisee?s?|vendue?s?|offerte?s?|donnee?s|cassee?s?(?<!casse)|regala[dt][aeio]s?|oferecid[ao]s?|weggegeven|verkocht|solgt|(aus)?getrunken\w*|leer|verkauft|verschenkt|bevut[aeio]|finit[aeio]|esaurit[aeio]|vendut[aeio]|bebid[ao]s?|consumid[ao]s?|agotad[ao]s?|esgotad[ao]s?|vendid[ao]s?|(op)?gedronken|leeg|(op|uit|(stock |gift )?out|sortie?s?)$|drukket|(ur|upp)?druck(en|et|na)|slut|juotu)\b/,
  opened: /^(opened|tasted|tried|ouverte?s?|degustee?s?|geoffnet|apert[ao]|abiert[ao])\b/,
  wishList:
    /^(wish( ?list)?|to (buy|try)|want(ed| to (buy|try))?|looking for|shopping( list)?|a acheter|envies|souhaits|wunsch(liste)?|einkaufsliste|da comprare|desideri|por comprar|deseos|desejos|verlanglijst|wensen|onske(list[ae])?)/,
  purchased:
    /^(bought|buy|purchase[ds]?|add(ed)?|acquired|(gift )?received|(stock )?in|opening (stock|balance)|achats?|achetee?s?|entrees?|(ein)?kaufe?|gekauft|(zu|ein)gange?|acquist[io]|carico|entrat[ae]|compras?|entradas?|gekocht|(aan|in)ko(op|pen)|(ind)?kobt?|kjopt?|(in)?kopt?)$/,
  withdrawn:
    /^(drink|tasting|degustation|verkostung|consume|consumption|open|remove|sales?|sell|withdraw(n|als?)|consommations?|ventes?|(ab|aus)gange?|entnahmen?|verbrauch|verkauf|scarico|uscit[ae]|consum[io]s?|salidas?|saidas?|verbruik|uttag|forbru[gk])$/,
};
const STATUSES = Object.keys(STATUS_PATTERNS) as StockStatus[];
const HEADING_FILLER_PATTERN =
  /\b(\d+|what|we|i|ve|have|has|been|the|my|our|so far|recently|previously|wines?|bottles|log|list|and|or|in|on|en|le|vins|bouteilles|weine|bereits|schon|am|vini|gia|vinos|ya|vinhos|ja|wijnen)\b/g;
const MAX_EXAMINED_LENGTH = 200;

const ROOM_PATTERN =
  /^(at |in |en |im |wine |main |big |small |upstairs |downstairs |kitchen |garage )?(home|house|off ?site|storage|bond|warehouse|cellar|fridge|cooler|eurocave|garage|basement|kitchen|pantry|cupboard|closet|office|locker|(kitchen|wine|garage) rack|under (the )?stairs|maison|appart(ement)?|cave|cuisine|frigo|armoire|keller|kuche|(wein|klima)?(kuhl)?schrank|casa|kelder|koelkast|klimaatkast|hjemme|hemma|kaelder|kjeller|kallare|vinskap|vinkyl)( \w)?$/;
const SHELF_PATTERN =
  /^((top|middle|bottom|upper|lower|left|right) (rack|shelf)|(rack|shelf|bin|box|row|drawer|cabinet|casier|etagere|clayette|regal|fach|scaffale|estante|prateleira|rek|plank|reol|hyll[ae]|hylde) ([a-z]|[a-z]?\d{1,2}))$/;
const EMPTY_SLOT_PATTERN =
  /^(|x|(empty|free|vacant|unused|vide|li[bv]re|leer|frei|vuoto|libero|vacio|vazio|leeg|vrij|ledig|tomt)( (slot|bin|space))?)$/;

const ACCESSORY_PATTERN =
  /\b(delivery|shipping|postage|carriage|discount|voucher|glass(es)?$|glasses|corkscrew|decanter$|(fee|charge|cost)s?$|frais de|livraison|remise|verres|tire bouchon|versand\w*|rabatt|gutschein|pfand|glaser$|spedizione|sconto|gastos de|descuento|\w+(kosten|gebuhr|avgift|gebyr)|portes$|korting|fra[gk]t)\b|^gift (box|card|wrap|bag)|^(vat|tax|duty|tva|mwst|iva|btw)( \d\d)?$/;

const TOTAL_WORD_SOURCE =
  '(grand |sub ?|sous )?(totals?|totaux|totales?|totali|totais|tot|sum+a|som+a|ialt|average|moyenne|totaal|totalt|sum|somme|(zwischen)?summe|gesamt\\w*|insgesamt|ergebnis|i alt|yhteensa)';
const TOTAL_PATTERN = new RegExp(`^${TOTAL_WORD_SOURCE}\\b|\\b${TOTAL_WORD_SOURCE}$`);
const TOTAL_OBJECT_PATTERN =
  /\b(\d+|de|des|in|number of|no of|aantal|antal|antall|anzahl|general|bottles|wines|value|cost|spent|stock|cellar|bouteilles|cave|flaschen|bottiglie|botellas|garrafas|flessen|flask[eo]r)\b/g;

function normalizeStart(text: string): string {
  return normalizeText(text.slice(0, MAX_EXAMINED_LENGTH));
}

export function isOutflow(status: StockStatus | null): boolean {
  return status === 'consumed' || status === 'opened' || status === 'withdrawn';
}

/** Parses the start of a status cell, such as "Drunk at Easter". */
export function parseStatus(text: string): StockStatus | null {
  const words = text && normalizeStart(text);
  return (words && STATUSES.find(status => STATUS_PATTERNS[status].test(words))) || null;
}

/** Returns null unless all of `text` is a status. */
export function parseExactStatus(text: string): StockStatus | null {
  const status = parseStatus(text);
  return status && normalizeStart(text).replace(STATUS_PATTERNS[status], '') === '' ? status : null;
}

/** Parses a heading or a sheet's name, such as "Purchases 2024" or "What we drank or sold". */
export function parseHeadingStatus(text: string): StockStatus | null {
  const words = normalizeText(normalizeStart(text).replace(HEADING_FILLER_PATTERN, ''));
  const status = parseStatus(words);
  const remainder = status && words.replace(STATUS_PATTERNS[status], '');
  return parseExactStatus(text) ?? (remainder && !parseExactStatus(remainder) ? null : status);
}

export function isStoragePlace(text: string): boolean {
  const words = normalizeStart(text);
  return ROOM_PATTERN.test(words) || SHELF_PATTERN.test(words);
}

/** True for an invoice's line that is no wine, such as "Delivery charge". */
export function isAccessory(text: string): boolean {
  return ACCESSORY_PATTERN.test(normalizeStart(text));
}

export function isEmptySlot(text: string): boolean {
  return EMPTY_SLOT_PATTERN.test(normalizeStart(text));
}

/** "Total Rioja" gives "rioja", "Total bottles" an empty string, and text with no total null. */
export function parseTotalSubject(text: string): string | null {
  const words = normalizeStart(text);
  return TOTAL_PATTERN.test(words)
    ? words.replace(TOTAL_PATTERN, '').replace(TOTAL_OBJECT_PATTERN, '').trim()
    : null;
}
