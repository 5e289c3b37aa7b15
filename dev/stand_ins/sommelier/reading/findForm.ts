import { canonicalizeClauses } from './tokenizeMessage';

/** A request asks for a bottle, and a question for information. */
export type Form = 'request' | 'question' | 'statement';

const CLAUSE_START = String.raw`(?:^|[,.] )(?:(?:and|but|so|ok|okay|hey|hi|yo|um|also|wait|please|just|now|like) )*`;

// prettier-ignore
const REQUEST_PATTERNS = [
  /\b(?:recommend\w*|suggest\w*|ideas|looking for|mood for|craving|id (?:like|love)|name an?|examples?|branch out|step up|surprise me|closest|your (?:top |best )?pick|hit me)\b/,
  /\b(?:find|give|show|get|pick) (?:me|us)\b|\bhelp me (?:pick|choose|find)\b|\b(?:pick|choose) (?:an?|something|one)\b/,
  /\b(?:want|wanna|need|fancy|like to|after) (?:to )?(?:(?:try|buy|get|bring|find) )?(?:an?|some|something|wine|bubbles|\w+ bottles)\b/,
  /\b(?:good|best|nice|decent|great|solid|safe) (?:\w+ ){0,2}(?:wines?|reds?|whites?|bottles?|one|bet|choice)\b/,
  /\bwhat(?:s| is| are| would be) (?:something|good|nice|easy|best|\w+er than|(?:an?|the|some) (?:good|best|nice|decent|cheap\w*|nicer|better|fancier)|an? (?:\w+ ){0,2}(?:wine|red|white) (?:thats?|for|under|to|i))\b/,
  /\b(?:what|which)(?: \w+){0,4} (?:(?:should|can|could|shall|do|would|might|will) (?:i|we|you|she|he|they)|to) (?:buy|get|grab|try|drink|order|serve|bring|take|have|pick|choose|pour|pair|open|like|enjoy|go for|start|celebrate|toast)\b/,
  /\b(?:what|which|whats)\b.*\b(?:go|goes|pairs?|works?|match\w*|suits?|good|similar)\b(?: (?:well|best|good|nicely))?(?: with| to|$| [,.])/,
  /\b(?:what|which) (?:kind of )?(?:wines?|reds?|whites?|bottle)(?: (?:for|with|and|under|to|if|[,.]|(?:is|would be) (?:good|best|right|nice))|$)|\bwhich of my\b|\bbest i can\b|\bwines? (?:for|with|to go)\b/,
  /\b(?:like|similar to) (?:\w+ ){1,3}but (?:\w+ ){0,2}\w+er\b/,
  /^(?:an? )?(?:\w+ )?(?:red|white|rose|bubbly|bottle) (?:under|around|for|please|to go)\b/,
  /^an? (?:\w+ ){1,3}(?:, )?please\b/,
  new RegExp(`${CLAUSE_START}(?:something|anything|any|other|another|best|pick|got any\\w*)\\b`),
  /\bwhat (?:else|now|next|other)\b|\b(?:is|are) there (?:an?|any|some|something|anything|wines)\b|\bdo you (?:have|know) (?:an?|any\w*)\b/,
];
/** These outweigh the words of a request: "how do I pick a good wine?" */
const EXPLANATION_QUESTION = new RegExp(
  String.raw`\b(?:how (?!about|(?:do|can) i (?:level up|step up|upgrade))|why\b|means?\b|meaning|difference|examples? of(?! (?:one|that|those|it|them|an?)\b)|versus|vs\b|what (?:do|should|can) i (?:do|say)|what (?:if|happens|makes)|what(?:s| is| was) (?:that|this)|on (?:it|the label)\b|way to\b|(?:best|good|right) (?:way|time|place|temp\w*)|(?:kind|type|sort) of wine is(?! good| best| for))|${CLAUSE_START}(?:compare|describe|explain|tell me about|who|where|when (?:do|does|should|is|can|will|to)|(?:what|which) (?:kind of |type of )?(?:temp\w*|glass\w*|size|order|time))\b`,
);
export const YES_NO_QUESTION = new RegExp(
  String.raw`${CLAUSE_START}(?:is|are|does|do|did|can|could|should|will|would|must|am|has|isnt|doesnt) (?!you (?:please )?(?:recommend|suggest|pick|find|give|help|have|know|name|show|choose)|there (?:an?|any\w*|some\w*|wines)\b|i get an?\b)|\b(?:is (?:it|that|this)|does (?:it|that)|do i (?:have|need) to)\b`,
);
/** States a belief in order to have it confirmed. */
const SUPPOSITION =
  /^(?!.*\b(?:what|which|recommend|suggest|any\w*|something)\b)(?:(?:oh |wait (?:, )?)?so (?:its|thats|theyre)|.*\b(?:i (?:thought|heard|read|was told)|right$|true$))\b/;
/** Its question word asks nothing: "no idea what they're serving". */
const UNKNOWN_DETAIL = /(?<=\b(?:know|clue|idea|sure) )(?:what|which|how) (?:they\w*|s?hes?)\b/;
const OTHER_QUESTION =
  /\b(?:what|whats|which|wheres|(?:can|should|do|does|will|would) (?:i|we|you|it))\b/;

export function findForm(message: string): Form {
  const text = canonicalizeClauses(message).replace(UNKNOWN_DETAIL, '');
  if (EXPLANATION_QUESTION.test(text) || YES_NO_QUESTION.test(text) || SUPPOSITION.test(text)) {
    return 'question';
  }
  if (REQUEST_PATTERNS.some(pattern => pattern.test(text))) {
    return 'request';
  }
  return OTHER_QUESTION.test(text.replace('what about', '')) ? 'question' : 'statement';
}
