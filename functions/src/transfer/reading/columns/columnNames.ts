import { COLUMN_MEANINGS, type ColumnMeaning } from '@corklight/core/transfer/columnMeanings';
import mapValues from 'lodash/mapValues';

/**
 * The column keys (see `toColumnKey`) of each field, separated by spaces, in order of precedence:
 * English, French, German, Italian, Spanish, Catalan, Portuguese, Dutch and the Nordic languages.
 */
// prettier-ignore
const COLUMN_KEYS = {
  name: 'wine winename nameofwine winetitle winedescription producerwine winerywine fullname displayname name wines title productname product itemname item vin vins nomduvin nom libelle produit wein weine weinname weinbezeichnung bezeichnung artikel produkt vino vini nome etichetta prodotto nombre producto vi vinho vinhos rotulo produto wijn wijnen wijnnaam naam navn vinnavn varenavn produktnavn namn vinnamn varunamn produktnamn viini nimi nafn heiti label bottle bottlename rowlabels etiquettesdelignes zeilenbeschriftungen',
  winery: 'producer winery producername wineryname producerwinery wineryproducer maker vintner estate domaine domain chateau brand house manufacturer grower producteur maison vigneron viticulteur encaveur propriete proprietaire recoltant weingut winzer erzeuger produzent hersteller kellerei produttore cantina azienda aziendaagricola aziendavinicola tenuta bodega bodegas productor elaborador celler marca produtor vinicola quinta producent wijnhuis wijngoed wijnmaker wijnboer domein huis vinhus vingard vingaard produsent tillverkare tuottaja valmistaja viinitila framleidandi company exploitation betrieb weinbauer gut azagricola casavinicola wijndomein wijnmakerij vinbonde bottler shipper negociant abfuller winemaker',
  designation: 'designation cuvee cuveename bottling range series gamme linea linha linie cru climat lieudit parcelle lage einzellage ried riede vigna vigneto menzione mga paraje parcela pago vinedo vinha wijngaard vinmark',
  vineyard: 'vineyard',
  classification: 'classification classement pradikat pradikatsstufe qualitat qualitatsstufe geschmack geschmacksrichtung dosage dosaggio classificazione clasificacion classificacao classificatie klassifikation klassificering',
  vintage: 'vintage vintages year years millesimes jahrgange annate anadas vintageyear vint vtg yr millesime mill mil annee jahrgang jg jahrg jahr annata vendemmia millesimo anno anada cosecha anyada collita ano safra colheita jaargang oogstjaar oogst wijnjaar jaar argang aargang ar aar vuosikerta vuosi argangur',
  type: 'type winetype typeofwine color colour winecolor winecolour category style kind couleur categorie farbe typ art weinart weintyp kategorie tipo tipologia colore categoria tipus cor soort wijnsoort kleur vintype farve farge kategori vintyp farg tyyppi vari tegund',
  grapes: 'grapes grape varietal varietals variety varieties grapevariety grapevarieties mastervarietal cultivar blend cepage cepages encepagement assemblage rebsorte rebsorten traube trauben traubensorte traubensorten rebe sorte vitigno vitigni uvaggio uve uva uvas variedad variedades cepa cepas raim varietat casta castas druif druiven druivenras druivenrassen druivensoort drue druer druesort druetype rastoff druva druvor druvsort rypale rypaleet thruga composition',
  country: 'country countryoforigin pays land herkunftsland paese nazione pais ursprungsland maa',
  appellation: 'appellation appelation ava aoc aop doc docg do dop denomination denominazione denominacion denominaciondeorigen denominacio denominacao appellatie appellasjon',
  region: 'commune village subregion region wineregion countryregion regioncountry area district origin sousregion vignoble anbaugebiet gebiet weinregion weinbaugebiet herkunft regione zona origine origen regiao origem streek wijnstreek regio gebied herkomst distrikt omrade omraade ursprung alue herad',
  locale: 'locale',
  wineCode: 'producerid wineryid vineyardid domaineid colorid colourid couleurid typeid winetypeid grapeid varietalid varietyid appellationid regionid',
  abv: 'abv alcohol alc alcoholcontent alcool degre alkohol alkoholgehalt gradazione gradi graduacion grados teoralcoolico alcoholpercentage alkoholhalt alkoholi',
  wineId: 'corklightwineid',
  entryId: 'corklightentryid',
  formatVersion: 'corklightformat',
  wineSweetness: 'winesweetness',
  wineAcidity: 'wineacidity',
  wineTannin: 'winetannin',
  wineBody: 'winebody',

  remainingQuantity: 'remaining qtyremaining quantityremaining bottlesremaining bottlesleft qtyleft left instock onhand qtyonhand quantityonhand incellar currentquantity currentqty localquantityactual localquantity usercellarcount cellarcount currentstock owned reste restant restants restante restantes enstock encave stockactuel rest restbestand aktuellerbestand lagerbestand vorrat vorhanden ubrig giacenza rimanenza rimaste rimanenti disponibili existencias quedan estoque emstock voorraad opvoorraad resterend tilbage beholdning palager igjen kvar ilager jaljella varastossa',
  isInStock: 'isinstock',
  isRemoved: 'isdeleted deleted deletedat deletedon supprime geloscht isarchived archived archivedat isconsumed isdrunk isfinished isempty',
  isOnWishList: 'wishlist iswishlist onwishlist wunschliste',
  quantity: 'quantity qty qnty quant bottles btls bottlecount numberofbottles noofbottles ofbottles numbottles count stock inventory units quantite qte qt bouteilles btles anzahl anz menge bestand flaschen flaschenanzahl stuck stueck stuckzahl stk quantita qta bottiglie pezzi cantidad cant botellas unidades uds quantitat ampolles unitats quantidade qtd qtde garrafas aantal flessen stuks antal antall flasker flaskor maara lukumaara kpl pullot fjoldi magn howmany loose singles sueltas sfuse einzelflaschen losse',
  totalQuantity: 'totalquantity totalqty totalbottles actualinventory',
  purchasedQuantity: 'purchasedquantity',
  caseCount: 'cases noofcases numberofcases ofcases caisses cartons kisten kartons casse cajas caixas dozen dozens doz kasser',
  caseSize: 'casesize packsize pack bottlespercase',
  pending: 'actualpending pending pendingquantity onorder encommande bestellt besteld',
  delivered: 'delivered',
  deliveryDate: 'deliverydate',
  bottleState: 'bottlestate',
  status: 'status bottlestatus statut etat stato estado',
  consumed: 'consumptiondate consumedate consumeddate dateconsumed consumedon consumedat datedrunk drunkon drunkdate dateopened datedrank drankon drankat drunkat openedon openedat openeddate consumed drunk drank opened finished sold gifted givenaway removed used withdrawn vendues offertes verkauft verschenkt bu bue bus bues bule consomme consommee consommees sortie sorties datesortie getrunken getrunkenam verbraucht abgang entnahme entnommen bevuto bevuta bevute consumate bebido bebida bebidas consumido consumida consumidas gedronken opgedronken drukket drucken druckna urdrucken juotu out ausgang scarico uscite salida salidas saida saidas uit',
  size: 'size bottlesize sizeml volume volumeml format bottleformat capacity ml cl dl contenance taille flaconnage grosse groesse flaschengrosse inhalt gebinde fullmenge formato capacita tamano capacidad volumen tamanho capacidade inhoud formaat storrelse volum storlek volym koko tilavuus',
  price: 'price pricepaid purchaseprice bottlecost bottleprice priceperbottle costperbottle unitprice unitcost cost paid prixunitaire prixdachat prix pu tarif kaufpreis einkaufspreis ek preis prezzo costo precio pvp coste preu preco custo pricevalue valorunitario valorunit valorpago aankoopprijs prijs indkobspris inkopspris pris hinta verd perbottle each cout pa kosten kostnad',
  casePrice: 'caseprice',
  totalPrice: 'totalprice',
  valuation: 'valuation currentvalue marketvalue estimatedvalue value worth currentprice marketprice valeur estimation cote prixactuel wert marktwert valore valor waarde vaerdi verdi varde arvo',
  currency: 'bottlecostcurrency currency devise monnaie wahrung valuta moneda divisa moeda valuutta',
  location: 'location storagelocation cellarlocation storage warehouse cellar where emplacement rangement cave lagerort lagerplatz standort keller lager ubicazione posizione ubicacion lugar sitio ubicacio localizacao local adega locatie plaats kelder placering plassering plats sijainti place spot kept lieu localisation platz kellerplatz collocazione posto posicion plek',
  bin: 'rack shelf bin slot position casier etagere clayette regal fach scaffale estante prateleira rek plank vak reol hylde hylle hylla fack hylly cubby bay drawer cabinet rang regalplatz ripiano hueco hylleplass',
  collection: 'collection',
  purchaseDate: 'purchasedate datepurchased dateofpurchase purchasedon purchased datebought boughton bought dateacquired acquired orderdate invoicedate saledate datedachat dateachat achetele achete achetees achat kaufdatum gekauftam gekauft acquistato acquistate fechadecompra comprado compradas gekocht ingekocht gekochtop kobt kjopt kopt kopta inkopt ostettu in entree entrees dateentree datedentree zugang eingang carico entrate entrada entradas',
  drinkFrom: 'drinkfrom beginconsume begindrinking drinkafter drinkstart readyfrom holduntil begin',
  drinkBy: 'drinkby endconsume enddrinking drinkuntil drinkto drinkbefore drinkend bestbefore bestby end',
  drinkWindow: 'drinkingwindow drinkwindow drinkingdates drinkdates whentodrink window maturity drink apogee trinkreife trinkfenster drinkvenster',
  store: 'store storename shop merchant retailer vendor supplier seller purchasedfrom boughtfrom boughtat wherebought wherepurchased purchaselocation fournisseur caviste vendeur lieudachat achetechez handler bezugsquelle gekauftbei lieferant acquistatoda fornitore negozio enoteca tienda proveedor loja fornecedor winkel leverancier gekochtbij waargekocht forhandler butik butikk kobthos inkopsstalle ostopaikka',
  bottleNote: 'bottlenote bottlenotes purchasenote purchasenotes cellarnote cellarnotes',

  rating: 'yourrating myrating personalrating userrating ourrating myscore yourscore personalscore rating stars starrating score points pts notation etoiles bewertung punkte sterne voto punteggio valutazione punti stelle puntuacion puntos valoracion calificacion estrellas puntuacio pontuacao pontos avaliacao estrelas beoordeling waardering cijfer punten sterren vurdering bedommelse karakter point stjerner poeng terningkast betyg poang arvosana pisteet einkunn',
  averagePersonalScore: 'pscore my',
  tastingDate: 'tastingdate tastedon datetasted tasteddate tastedate reviewdate ratingdate daterated notedate scandate tasted datededegustation',
  tastingNote: 'tastingnotes tastingnote yourreview myreview review personalnote personalnotes privatenote privatenotes consumptionnote',
  wishlistDate: 'wishlisteddate',
  sweetness: 'sweetness',
  acidity: 'acidity',
  tannin: 'tannin tannins',
  body: 'body',
  flavors: 'flavors flavours',
  dislikeReason: 'dislikereason',

  date: 'date datum fecha data dato paivamaara',
  note: 'note notes mynotes comment comments remarks thoughts impressions impression opinion verdict description commentaire commentaires remarque remarques observations avis notiz notizen bemerkung bemerkungen anmerkung anmerkungen kommentar eindruck fazit beschreibung commento commenti giudizio descrizione nota notas comentario comentarios observaciones descripcion observacoes obs descricao notitie notities opmerking opmerkingen omschrijving noter notater kommentarer bemaerkninger beskrivelse anteckningar beskrivning muistiinpanot kommentti',
  detail: 'foodpairing pairing artnr',
};
export type Field = keyof typeof COLUMN_KEYS;

export const KEYS_BY_FIELD = mapValues(COLUMN_KEYS, keys => keys.split(' '));
export const FIELDS_BY_KEY = new Map(
  (Object.keys(KEYS_BY_FIELD) as Field[]).flatMap(field =>
    KEYS_BY_FIELD[field].map(key => [key, field] as const),
  ),
);

export const TITLE_FIELDS: Field[] = ['name', 'winery', 'designation', 'vineyard', 'appellation'];

export const QUANTITY_FIELDS: Field[] = [
  'remainingQuantity',
  'quantity',
  'totalQuantity',
  'purchasedQuantity',
];

export const MONEY_FIELDS: Field[] = ['price', 'casePrice', 'totalPrice', 'valuation'];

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
  'isInStock',
  'purchaseDate',
];

/** In CellarTracker: a note's author, a count of comments, a label image and a critic's score. */
export const CELLARTRACKER_UNRELATED_KEYS = ['name', 'comments', 'label', 'jg'];

const SHARED_MEANINGS: Partial<Record<Field, ColumnMeaning>> = {
  vineyard: 'designation',
  classification: 'designation',
  locale: 'region',
  remainingQuantity: 'quantity',
  totalQuantity: 'quantity',
  purchasedQuantity: 'quantity',
  bin: 'location',
  bottleNote: 'note',
  tastingNote: 'note',
  averagePersonalScore: 'detail',
};

/** Returns null for a field that a member cannot choose. */
export function getColumnMeaning(field: Field): ColumnMeaning | null {
  return SHARED_MEANINGS[field] ?? COLUMN_MEANINGS.find(meaning => meaning === field) ?? null;
}
