import mapValues from 'lodash/mapValues';

/** The column keys (see `toColumnKey`) of each field, separated by spaces, in order of precedence. */
// prettier-ignore
const COLUMN_KEYS = {
  name: 'wine winename nameofwine winetitle winedescription producerwine winerywine fullname name wines title productname product itemname item vin nomduvin nom wein weinname vino nome nombre vinho wijn cuvee label bottle bottlename',
  winery: 'producer winery producername wineryname producerwinery wineryproducer winemaker maker vintner estate domaine chateau brand house producteur weingut winzer erzeuger produttore cantina bodega productor produtor vinicola producent',
  designation: 'designation',
  vineyard: 'vineyard',
  vintage: 'vintage year vintageyear vint yr millesime annee jahrgang jahr annata anno anada cosecha ano safra jaar',
  type: 'type winetype typeofwine color colour winecolor winecolour category style kind couleur farbe typ tipo tipologia colore',
  grapes: 'grapes grape varietal varietals variety varieties grapevariety grapevarieties mastervarietal blend cepage cepages rebsorte rebsorten vitigno uva uvas casta castas',
  country: 'country countryoforigin pays land paese pais',
  region: 'appellation ava subregion region wineregion countryregion regioncountry area origin regione regiao anbaugebiet',
  locale: 'locale',
  abv: 'abv alcohol alc alcoholcontent alcool alkohol',
  wineId: 'corklightwineid',
  formatVersion: 'corklightformat',
  wineSweetness: 'winesweetness',
  wineAcidity: 'wineacidity',
  wineTannin: 'winetannin',
  wineBody: 'winebody',

  remainingQuantity: 'remaining qtyremaining quantityremaining bottlesremaining bottlesleft qtyleft left instock onhand qtyonhand quantityonhand incellar currentquantity currentqty localquantityactual localquantity usercellarcount cellarcount currentstock owned',
  isInStock: 'isinstock',
  quantity: 'quantity qty bottles btls bottlecount numberofbottles noofbottles ofbottles numbottles count stock inventory units quantite qte bouteilles anzahl menge bestand flaschen quantita bottiglie cantidad botellas quantidade aantal antal howmany inferredquantity',
  totalQuantity: 'totalquantity totalqty totalbottles actualinventory',
  purchasedQuantity: 'purchasedquantity',
  caseCount: 'cases noofcases numberofcases ofcases',
  caseSize: 'casesize packsize bottlespercase',
  pending: 'actualpending pending pendingquantity onorder',
  delivered: 'delivered',
  deliveryDate: 'deliverydate',
  bottleState: 'bottlestate',
  status: 'status bottlestatus',
  consumed: 'consumptiondate consumedate consumeddate dateconsumed consumedon datedrunk drunkon drunkdate dateopened consumed drunk drank opened finished',
  size: 'size bottlesize sizeml volume volumeml format bottleformat ml contenance grosse flaschengrosse formato',
  price: 'price pricepaid purchaseprice bottlecost bottleprice priceperbottle costperbottle unitprice unitcost cost paid prixunitaire prixdachat prix kaufpreis preis prezzo precio preco prijs',
  location: 'location storagelocation cellarlocation storage cellar where emplacement lagerort ubicacion',
  bin: 'rack shelf bin slot position',
  collection: 'collection',
  purchaseDate: 'purchasedate datepurchased dateofpurchase purchasedon purchased datebought boughton bought dateacquired acquired datedachat dateachat kaufdatum fechadecompra',
  drinkFrom: 'drinkfrom beginconsume begindrinking drinkafter drinkstart readyfrom holduntil begin',
  drinkBy: 'drinkby endconsume enddrinking drinkuntil drinkto drinkbefore drinkend bestbefore bestby end',
  drinkWindow: 'drinkingwindow drinkwindow drinkingdates drinkdates whentodrink window maturity drink apogee trinkreife',
  store: 'store storename shop merchant retailer vendor purchasedfrom boughtfrom boughtat purchaselocation',
  bottleNote: 'bottlenote bottlenotes purchasenote purchasenotes cellarnote cellarnotes',

  rating: 'yourrating myrating personalrating userrating ourrating myscore yourscore personalscore rating stars starrating score points bewertung voto puntuacion',
  averagePersonalScore: 'pscore my',
  tastingDate: 'tastingdate tastedon datetasted tasteddate tastedate reviewdate ratingdate daterated notedate scandate tasted datededegustation',
  tastingNote: 'tastingnotes tastingnote yourreview myreview review personalnote personalnotes privatenote privatenotes consumptionnote',
  wishlistDate: 'wishlisteddate',
  sweetness: 'sweetness',
  acidity: 'acidity',
  tannin: 'tannin tannins',
  body: 'body',

  date: 'date datum fecha data',
  note: 'note notes mynotes comment comments remarks description commentaire commentaires notiz notizen bemerkung notas',
};
export type Field = keyof typeof COLUMN_KEYS;

export const KEYS_BY_FIELD = mapValues(COLUMN_KEYS, keys => keys.split(' '));
export const KNOWN_KEYS = Object.values(KEYS_BY_FIELD).flat();
export const TITLE_KEYS = [
  ...KEYS_BY_FIELD.name,
  ...KEYS_BY_FIELD.winery,
  ...KEYS_BY_FIELD.vineyard,
];

export const QUANTITY_FIELDS: Field[] = [
  'remainingQuantity',
  'quantity',
  'totalQuantity',
  'purchasedQuantity',
];

/** Fields that only a file of stored bottles has. */
export const STORAGE_FIELDS: Field[] = [
  'location',
  'bin',
  'collection',
  'drinkFrom',
  'drinkBy',
  'drinkWindow',
  'bottleState',
  'status',
  'purchaseDate',
];

/** In CellarTracker these hold the author of a note, a count of comments and a label image. */
export const CELLARTRACKER_UNRELATED_KEYS = ['name', 'comments', 'label'];
