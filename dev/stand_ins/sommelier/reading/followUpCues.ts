/** Repeats the previous question about something else: "and Champagne?", "what about fish?" */
export const SUBSTITUTION =
  /^(?:ok |okay |hmm |oh |cool |thanks )?(?:and(?! (?:is|are|do|does|can|should|how(?! about)|why|when|where|whats?(?! about| if))\b)|what about|how about|what if(?!(?: \w+){9})|same for)\b/;
/** Opens or ends a message that goes on from the previous one. */
export const CONTINUATION =
  /^(?:is (?:that|it|this)(?! \w+ (?:to|if) )|and|or|but|no|nah|ok|okay|maybe|actually|hmm|even|just|so|not)\b|\b(?:(?:what|how) about|what if|instead|then$|though$|tho$)\b/;
/** Asks for other wines than the last ones. */
export const CHANGE =
  /\b(?:another|else|next one|others?|different|more|less|(?<!(?:not|nothing|isnt|arent|anything) )too \w+|cheaper|pricier|sweeter|drier|lighter|heavier|fuller|richer|bolder|softer|smoother|fruitier|crisper|fancier|nicer)\b/;
export const BENEFICIARY = /\bfor (?:an?|my|our) (?!change|bit|little)\w+/;
/** Asks for the member's own wine after one for someone else: "and for me?" */
export const FOR_MEMBER =
  /^(?:(?:and|what about|how about|now|ok|one|something) )*for (?:me|myself)\b/;
export const PRONOUN = /^(?:it|that|this|these|those|them|the (?:first|second|third|last))\b/i;
/** Can only mean a wine that a reply named. */
export const PICK_REFERENCE =
  /\b(?:the (?:first|second|third|last|other|1st|2nd)(?: one| wine| two|$)|(?:which|either|both|any) of (?:those|these|them|the two)|you (?:just )?(?:suggested|recommended|picked|mentioned))\b/;
/** Chooses among wines that it does not name. */
export const CHOICE = /^(?:\w+ )?which (?:is|one|goes|works|would|should|will|do|of th\w+)\b/;
