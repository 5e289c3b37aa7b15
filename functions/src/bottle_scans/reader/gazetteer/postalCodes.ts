import type { ListCell } from '@corklight/core/knowledge/tables/rows';

interface AddressCodeFormat {
  country: string;
  /** Its first group is the code. */
  pattern: RegExp;
  /** True if no other country's addresses match `pattern`. */
  isUnique: boolean;
  /** The first region that has a prefix of the code applies. */
  prefixesByRegion: Record<string, ListCell>;
}

/** Excludes the size of a bottling: "12000 bouteilles". */
const FIVE_DIGIT_PATTERN = /(?<!\d)(\d{5})[\s-]*(?!bouteil|bottigl|botell)\p{L}{2}/iu;

/** The postal codes, and Italy's province codes, of the areas that lie in one wine region. */
// prettier-ignore
export const ADDRESS_CODE_FORMATS: AddressCodeFormat[] = [
  {
    country: 'France',
    pattern: FIVE_DIGIT_PATTERN,
    isUnique: false,
    prefixesByRegion: {
      Rhône: '07|26|84|42410|42520|69420|30126|30150|30200', Beaujolais: '69|71570', Bordeaux: '33',
      Burgundy: '21|71|89', Champagne: '02|10|51', Alsace: '67|68', Jura: '39', Savoie: '73|74',
      Loire: '18|36|37|41|44|49|58', Provence: '06|13|83', Corsica: '20', Roussillon: '66',
      'Languedoc-Roussillon': '11|30|34', 'South West France': '12|24|31|32|40|46|47|64|65|81|82',
    },
  },
  {
    country: 'Italy',
    pattern: FIVE_DIGIT_PATTERN,
    isUnique: false,
    prefixesByRegion: {
      Lazio: '00|01|02|03|04', Umbria: '05|06', Sardinia: '07|08|09', Piedmont: '10|12|13|14|15|28',
      'Aosta Valley': '11', Liguria: '16|17|18|19', 'Emilia-Romagna': '29|40|41|42|43|44',
      Romagna: '47|48', Lombardy: '2|46', Veneto: '30|31|32|35|36|37|45', 'Friuli-Venezia Giulia': '33|34',
      'Trentino-Alto Adige': '38|39', Tuscany: '5', Marche: '60|61|62|63', Abruzzo: '64|65|66|67',
      Basilicata: '75|85', Puglia: '7', Campania: '80|81|82|83|84', Molise: '86',
      Calabria: '87|88|89', Sicily: '9',
    },
  },
  {
    country: 'Italy',
    pattern: /\(([A-Z]{2})\)/,
    isUnique: false,
    prefixesByRegion: {
      Piedmont: 'AL|AT|BI|CN|NO|TO|VC', Lombardy: 'BG|BS|MN|PV|SO', Liguria: 'GE|IM|SP|SV',
      Veneto: 'PD|TV|VE|VI|VR', 'Friuli-Venezia Giulia': 'GO|PN|TS|UD', 'Trentino-Alto Adige': 'BZ|TN',
      'Emilia-Romagna': 'BO|MO|PC|PR|RE', Romagna: 'FC|RA|RN', Tuscany: 'AR|FI|GR|LI|LU|MS|PI|PO|PT|SI',
      Umbria: 'PG|TR', Marche: 'AN|AP|FM|MC|PU', Lazio: 'FR|LT|RM|VT', Abruzzo: 'AQ|CH|PE|TE',
      Molise: 'CB|IS', Campania: 'AV|BN|CE|NA|SA', Basilicata: 'MT|PZ', Puglia: 'BA|BR|BT|FG|LE|TA',
      Calabria: 'CS|CZ|KR|RC', Sicily: 'AG|CL|CT|ME|PA|RG|SR|TP', Sardinia: 'CA|NU|OR|SS|SU',
    },
  },
  {
    country: 'Spain',
    pattern: FIVE_DIGIT_PATTERN,
    isUnique: false,
    prefixesByRegion: {
      Rioja: '01|26', Navarra: '31', 'Castilla y León': '05|09|24|34|37|40|42|47|49',
      Galicia: '15|27|32|36', Catalonia: '08|17|25|43', Aragón: '22|44|50', Murcia: '30',
      'Castilla-La Mancha': '02|13|16|19|45', Valencia: '03|12|46', Extremadura: '06|10',
      Andalusia: '04|11|14|18|21|29|41', 'Balearic Islands': '07', 'Canary Islands': '35|38',
    },
  },
  {
    country: 'Germany',
    pattern: /\bD\s?-\s?(\d{5})/,
    isUnique: true,
    prefixesByRegion: {
      Ahr: '534|5350', Mosel: '54|568', Nahe: '5554|5555|5556|5558|55595',
      Rheinhessen: '551|552|675', Rheingau: '652|653', Pfalz: '671|672|674|768',
      Württemberg: '70|71|73|74', Baden: '77|79', Franken: '97',
    },
  },
  {
    country: 'Portugal',
    pattern: /(?<![\d-])(\d{4})-\d{3}\s*\p{L}{3}/u,
    isUnique: true,
    prefixesByRegion: {
      Tejo: '20|21', Lisboa: '25|26', 'Península de Setúbal': '29', Bairrada: '305|306|377|378',
      Dão: '34|35', Minho: '46|47|48|49', Douro: '50|51', Alentejo: '7', Algarve: '8',
    },
  },
];
