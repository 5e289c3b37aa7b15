import type { WineType } from '../../wine';

/** Color words of labels and section headings of wine lists. */
// prettier-ignore
export const TYPE_TERM_ROWS: [type: WineType, aliases: string][] = [
  ['red', 'reds|red wine|red wines|red blend|claret|rouge|rouges|vin rouge|vins rouges|rosso|rossi|vino rosso|vini rossi'],
  ['red', 'tinto|tintos|vino tinto|vinos tintos|vinho tinto|vinho tinto fino|vinhos tintos|negre|negres|rot|rotwein|rotweine|rotweincuvée|rode wijn|rode wijnen|rood|rödvin|rødvin|rött vin|röda viner|vörösbor|červené|czerwone'],
  // American jug wines that borrow a French place name.
  ['red', 'hearty burgundy|california burgundy|mountain burgundy'],
  ['white', 'california chablis|mountain chablis'],
  ['white', 'whites|white wine|white wines|white blend|blanc|blancs|vin blanc|vins blancs|bianco|bianchi|vino bianco|vini bianchi'],
  ['white', 'blanco|blancos|vino blanco|vinos blancos|branco|brancos|vinho branco|vinho branco fino|vinhos brancos|weiss|weisswein|weissweine|weissweincuvée|vitt vin|vita viner|fehérbor|bílé|białe|hvitvin|hvidvin|witte wijn|witte wijnen|orange wine|orange wines'],
  ['rose', 'rosés|rosé wine|rosé wines|blush|pink|vin rosé|vins rosés|vin gris|gris de gris|clairet|oeil de perdrix|rosato|rosati|vini rosati|vino rosa|chiaretto|cerasuolo|clarete'],
  ['rose', 'rosado|rosados|vinos rosados|rosat|roséwein|roséweine|weissherbst|rotling|schillerwein|schilcher|kretzer|Dôle Blanche|White Zinfandel|White Zin|White Merlot|White Grenache'],
  ['sparkling', 'sparkling wine|sparkling wines|bubbles|bubbly|fizz|dry sparkling|Champagne|champagnes|champagner|bulles|mousseux|effervescent|effervescents|vins effervescents|pétillant|pétillants|crémant|crémants'],
  ['sparkling', 'Prosecco|Lambrusco|Cava|cavas|bollicine|spumante|spumanti|frizzante|frizzanti|espumoso|espumosos|burbujas|espumante|espumantes|frisante|frisantes|champanhe|champanhes|escumós|escumosos|vino de aguja|sekt|sekte|winzersekt|rieslingsekt|schaumwein|schaumweine|perlwein|bubbels|mousserend|mousserende wijnen|mousserande|musserende|pezsgő|penina|spumant'],
  ['dessert', 'dessert wine|dessert wines|sweet wines|pudding wine|pudding wines|stickies|vin de dessert|vins de dessert|vins liquoreux|vins moelleux|vini dolci|vini da dessert|vini da meditazione|passiti'],
  ['dessert', 'vinos dulces|vino de postre|vinos de postre|vinho de sobremesa|vinhos de sobremesa|dessertwein|dessertweine|süsswein|süssweine|edelsüss|dessertwijn|dessertwijnen'],
  ['fortified', 'fortified wine|fortified wines|Port|ports|Sherry|sherries|vin doux naturel|vins doux naturels|doux naturel|vin muté|vin de liqueur|liquoroso|vini liquorosi|generoso|generosos|vinos generosos|vino de licor'],
  ['fortified', 'licoroso|vinho licoroso|fortificado|fortificados|likörwein|likörweine|floc de gascogne|macvin|ratafia|mistela|jeropiga|jerepigo|muscadel|abafado|liqueur muscat|topaque'],
];

/** The one-word aliases of colors that head a section, and never describe a single wine. */
export const PLURAL_COLOR_TOKENS = new Set(
  'reds rouges rossi tintos negres whites blancs bianchi blancos brancos roses rosati rosados'.split(
    ' ',
  ),
);
