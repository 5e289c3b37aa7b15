import type { CellarOrder } from '../../../../functions/src/sommelier/plan/plan';

// prettier-ignore
const CELLAR_PATTERNS = [
  /\b(?:in|from|of|on) (?:my|our) (?:own )?(?:cellar|collection|stash|rack|wine rack|bottles|wines|reds|whites)\b/,
  /\b(?:(?:any|which) of my|my cellar|of mine|my (?:most \w+|\w+est) (?:bottle|wine|red|white))\b/,
  /\b(?:bottles?|wines?|reds?|whites?|thing|something|anything|what) (?:that )?(?:(?:i|we) (?:have|own)|ive got)\b(?! (?:to|had|been|tried|ever|never)\b)/,
  /\b(?:what|which)(?: \w+){0,2} (?:(?:should|can|could|shall|do) (?:i|we)|to) (?:open|drink (?:first|soon\w*|up|next))\b(?! (?:it|a|the|wine)\b)/,
  /\b(?:have (?:i|we) got|do (?:i|we) (?:already |still )?(?:have|own))\b(?! to\b)/,
  /\b(?:i|we) (?:already (?:have|own)|own a bottle|have (?:\w+ ){0,2}at home)\b/,
  /\b(?:anything|bottles|wines|whats|what is|any of \w+)(?: \w+){0,2} (?:ready to drink|past (?:its|their) (?:best|prime)|needs? drinking|drink (?:soon|up))\b/,
];

const ADDITION =
  /\b(?:should i (?:buy|add)|start\w*|build\w*|missing)\b.*\bmy (?:own )?(?:cellar|collection|rack)\b/;

// prettier-ignore
const ORDER_ROWS: [CellarOrder, RegExp][] = [
  ['dueLast', /\b(?:(?:keep|last|age|save|hold on to|lay down)(?: for)?(?: the)?(?: longest| years| later| a while| well)|longest|(?:keep|save|age|hold|saving|aging|keeping)$)\b/],
  ['dueFirst', /\b(?:soon(?:est)?|past(?: (?:its|their) \w+)?|(?:go\w* )?(?:bad|off(?! dry))|(?:too|getting) old|be drinking|expir\w+|due|urgent\w*|first(?! date)|needs? (?:drinking|to be \w+|to))\b/],
  ['oldest', /\boldest\b/],
  ['youngest', /\b(?:youngest|newest)\b/],
  ['priciest', /\b(?:priciest|fanciest|dearest|most (?:expensive|valuable|special)|worth(?! open| drink)(?: the most)?|special(?: occasion)?|fancy|impress\w*)\b/],
  ['cheapest', /\b(?:cheapest|least expensive)\b/],
];

export function isAboutCellar(text: string): boolean {
  return !ADDITION.test(text) && CELLAR_PATTERNS.some(pattern => pattern.test(text));
}

/** The order that a question about the cellar asks for, and its text without the words for that. */
export function extractCellarOrder(text: string): {
  cellarOrder: CellarOrder;
  remainingText: string;
} {
  const [cellarOrder = 'best', pattern = ''] = ORDER_ROWS.find(row => row[1].test(text)) ?? [];
  return { cellarOrder, remainingText: text.replace(pattern, '') };
}
