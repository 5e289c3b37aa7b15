import { capitalize } from 'lodash';
import { UNREAD_GLYPH, type TextBox } from '../textBox';
import { repairPrices } from './repairPrices';
import { respellTerms } from './respellTerms';
import { markRandSigns, restoreLeadingSigns } from './restoreSigns';

/** The recognizer's usual errors, in the order in which they are corrected. */
const CORRECTIONS: [pattern: RegExp, replacement: string][] = [
  // The remains of leaders and table rules.
  [/(?: ?[.·_]){2,} ?|-{3,}/g, ' '],
  [/^[-.·:_|[\] ]+|[|[\] ]+$/g, ''],
  // Letter-spaced words: "R E D".
  [/(?<=(?:^| )\p{Lu}) (?=\p{Lu}(?: |$))/gu, ''],
  // An accented o: "Edici6n".
  [/(?<=\p{L})6(?=\p{Ll})/gu, 'ó'],
  // A sharp s: "WeiBwein", "Weifburgunder".
  [/(?<=[Ww]ei)(?:B|[fjl][Ss3]|f(?=[bwh]|e[rs]?\b))|(?<=Gro|[Ss][uü])B/g, 'ß'],
  // Dropped spaces: "PinotNoir", "Rioja,Spain", "Chablis2019", "125ml4.50".
  [/(?<=\p{Ll}{3})(?=\p{Lu})|(?<=\p{L}[,)])(?=['"‘“]?[\p{L}\d])|(?<=\p{L}{3})(?=\d)/gu, ' '],
  [/(?<=\d ?[cm]l)(?=\d)|(?<=\p{L}{2})(?=\d+(?:\/|[.,]\d\d))/gu, ' '],
  [/(?<=\b(?:19|20)\d\d)(?=[\p{Lu}0]\p{L}{2})|(?<=\bNV)(?=\p{Lu}\p{Ll})/gu, ' '],
  // An added space: "Traminer ' 15".
  [/(?<= ['’`]) (?=\d\d\b)/g, ''],
  // Look-alikes: "ltaly", "lGT", "D0C", "0ld", "vvhite", "ler Cru", "CEil", "<Cuvee>".
  [/(?<![\p{L}\d])l(?=[bclmnrst]|G[TP])/gu, 'I'],
  [/(?<=\p{Lu})0(?=\p{Lu})|(?<=^| )0(?=\p{L}{2})/gu, 'O'],
  [/(?<=\p{L}{3}) 0(?![\d.,%]| ?[\d%])/gu, 'o'],
  [/\bvv(?=\p{Ll})/giu, 'W'],
  [/\b[lI]er(?= cru)/gi, '1er'],
  [/(?<=\|.* )[Il](?= )|(?<= )[Il](?= .*\|)/g, '|'],
  [/\bCE(?=\p{Ll}{2})/gu, 'Œ'],
  [/[<>]+|["“”]{2,}/g, '"'],
  [/`/g, "'"],
  // One stroke that was read twice: "lItaly".
  [/(?<=^| )lI(?=\p{Ll}{3})/gu, 'I'],
  // Articles: "Clos de I'Oratoire", "II Molo".
  [/(?<=\p{Ll} )I(?=['’]\p{Lu})/gu, 'l'],
  [/(?<=^|[,"“-] ?)(?:II|ll)(?= \p{Lu}\p{Ll})/gu, 'Il'],
  // Spaces added around the apostrophe of a possessive.
  [/(?<=\p{L}) ?(['’]) ?(?=s(?:[ ,]|$))/gu, '$1'],
  // Quotation marks of two kinds, and spaces added inside them.
  [/(?<=^| )["“'‘] ?(\p{L}[^"“”'‘’]*?) ?["”'’](?=[ ,]|$)/gu, '"$1"'],
  [/(?<=[$£]\d+)[ilI](?!\p{L})/gu, '1'],
  // A bar between prices: "16,75156,50".
  [/(?<=\d[.,]\d\d)1(?=[1-9]\d*(?:[.,]|$))/g, '|'],
  // A letter-spaced number: "6 0".
  [/(?<=(?:^| )\d\d?) (?=0$)/g, ''],
  // Decimal separators: "4, 50", "4:50", "4'50", "0751" for 0,75 l.
  [/(?<=(?<!\d)\d{1,3}) ?([.,])[.,]? ?(?=\d[05](?!\d))/g, '$1'],
  [/(?<=\d):(?=\d0$)/g, '.'],
  [/(?<=(?<!\d)\d{1,3})['’´`](?=\d[05](?!\d\b)|\d[05][68]$)/g, ','],
  [/(?<=^| )0(?=3?75[1l]\b|[1257]l\b)/g, '0,'],
  // Servings: "bti", "Bottie", "giass".
  [/(?<=\b[Bb]t)[iI1!](?![\p{L}\d])|(?<=\b[Bb]ott)[iI1](?=e\b)|(?<=\b[Gg])[iI1](?=ass\b)/gu, 'l'],
  // Units: "500mml", "75 ct", "70d", "3oz/502".
  [/\b([1-9])[o0][z2]( ?\/ ?)([2-9])[o0][z2]\b/gi, '$1oz$2$3oz'],
  [/(?<=\b\d{1,2})[oO](?=[cm]l\b)/g, '0'],
  [/(?<=(?<!\d{3})\d ?)It\b/g, 'lt'],
  [/(?<=\d ?)(?:mm|rn|nn)l\b/g, 'ml'],
  [/(?<=\b(?:37[.,]5|[257]0|75) ?)(?:ct|d)\b(?!['’])/g, 'cl'],
  // A sign before an amount. E and C can be € or £, so they are left unread.
  [/(?<=^|[ /|])(R?)(?:S ?|s)(?=[1-9][\d.,]*(?:$| ?[/|·]| [a-z$]| S\d))/g, '$1$$'],
  [/(?<=^|[ /])f ?(?=\d)/g, '£'],
  [
    /(?<=^|[/|·¤] ?|\D )[EeCc] ?(?=[1-9][\d.,]*(?:$| ?[/|·]| [EeCc] ?\d))|(?<=\d )[EeCc](?=[1-9])/g,
    UNREAD_GLYPH,
  ],
  [/(?<=^| )E(?=[1-9]\d*(?:[-.,:]\d\d|[.,]-| ?\p{L}{3}))/gu, UNREAD_GLYPH],
  [/(?<=^|[ /|])[CcFLt(](?=\d+[-.,:·]\d\d(?:[ /|]|$))|^[Lt(](?=\d{2,4}$)/g, UNREAD_GLYPH],
  [/[£¤]¤/g, UNREAD_GLYPH],
  // A euro sign after an amount: "28E", "12E50", "4,50 6".
  [
    /(?<=\d ?)[EeCcf](?=$| ?[/|(]| \d|\d\d$)|(?<=\d)[EC](?= )|(?<=\d)(?<!(?:19|20)\d\d)¤(?!\d)/g,
    '€',
  ],
  [/(?<=[1-9]\d*[.,]\d\d ?)(?:[EeC](?= )|[68](?=$| ?\/))/g, '€'],
];

/** Letters such as C, O and V differ from their lowercase only in size: "DoCG", "COtes", "PasO". */
function restoreCapitals(word: string): string {
  if (word.replace(/\P{Lu}/gu, '').length > word.length / 2) {
    return word.toUpperCase();
  }
  return /^\p{Lu}(?:[COSUVWXZ]\p{Ll}+|\p{Ll}+[COSUVWXZ])$/u.test(word) ? capitalize(word) : word;
}

function correctText(text: string): string {
  return CORRECTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).replace(/\p{L}{3,}/gu, restoreCapitals);
}

/** Corrects the recognizer's usual errors. It has no class for `€`, so most concern prices. */
export function repairText(boxes: TextBox[]): TextBox[] {
  const correctedBoxes = boxes
    .map(box => ({ ...box, text: respellTerms(correctText(box.text), box.confidence) }))
    .filter(({ text }) => /[\p{L}\d&]/u.test(text));
  return restoreLeadingSigns(repairPrices(markRandSigns(correctedBoxes)));
}
