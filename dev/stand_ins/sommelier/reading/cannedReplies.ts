export const ABILITIES =
  'I can pick a wine for you, a meal or a gift, choose a bottle from your cellar, compare two wines, or explain a wine word or custom.';

const ACKNOWLEDGMENT = String.raw`ok|okay|k|lol|haha|oh|ah|wow|yay|love it|amazing|brilliant|lovely|interesting|gotcha|i see|fair enough|phew|(?:that )?makes sense|good to know|will do|never ?mind|nvm|good ?(?:bye|night)|see y(?:ou|a)|(?:thats|that was|youre|very|so|super) (?:\w+ )?(?:helpful|great|perfect|the best|all)|great|cool|perfect|awesome|nice|cheers(?: mate)?|bye|got it|sounds (?:good|great)|that help(?:s|ed)|ill (?:try|get|grab|go with|go for|take) (?:it|that|the \w+)(?: one)?(?: then)?`;
/** Thanks, in a message that asks for nothing more. */
const THANKS = String.raw`^(?!.*\b(?:wh\w+|how|can|could|should|is|are|do|does|any\w*|something|also|but|now|need|want|gift|say|wine|bottle|red|white|no|under|\w+er)\b).*\b(?:thanks|thank you|thx|ty)\b`;

// prettier-ignore
const REPLY_ROWS: [pattern: RegExp, reply: string][] = [
  [/(?<!\b(?:avoid|without|not|wont|dont)\b.*)\b(?:(?:wanna|want to|best|cheap\w*|fastest|quickest|strongest|need to|trying to|tryna|what wine|which wine|what will|something)\b.* gets? (?:me |you |us )?(?:\w+ly |super )?(?:drunk|wasted|hammered|smashed|plastered|fucked up)|chug|shotgun|pregame|binge|black ?out|drinking games?)\b(?! (?:so|from))/, 'I won’t help with drinking a lot or drinking fast. Wine is best taken slowly, with food and water. Tell me what flavors you enjoy, and I’ll find one worth sipping.'],
  [/^(?:hi+|hiya|sup|whats up|howdy|hola|hello|hey+|yo|good (?:morning|afternoon|evening))(?: there| sommelier)?(?: how are you)?$|^how are you$/, `Hello! ${ABILITIES} What are you in the mood for?`],
  [new RegExp(`^(?:(?:${ACKNOWLEDGMENT}) ?)+$|${THANKS}`), 'Enjoy! If you try a bottle, log a tasting, and my picks will get closer to your taste.'],
  [/^(?!.*\b(?:wines?|likes?|loves?|drinks?|drinker|lover|fan)\b).*\b(?:recommend|suggest|best|good|which|what)(?: me)?(?: an?)?(?: good| nice)? (?:beer|whiske?y|vodka|gin|tequila|rum|bourbon|cocktail|coffee|restaurant)s?\b/, 'I only know wine, so I can’t help with that. Tell me what you like to drink, and I’ll find a wine in the same spirit.'],
  [/^(?:huh|i (?:still )?dont (?:get it|understand)|im (?:still )?confused|(?:can you )?(?:explain|say|put)(?: it| that)? (?:simpler|more simply|again)| |please)+$/, 'I can’t put it another way, but I can explain any wine word in it. Ask me, for example, “What does crisp mean?”'],
  [/^help$|\b(?:what can (?:you (?:do|help)|i ask you)|who (?:are|made) you|what are you$|are you (?:a |an )?(?:real|human|bot|robot|ai|chatgpt)|how does this work)\b/, `I’m Corklight’s automated sommelier. ${ABILITIES}`],
  [/\b(?:how|can|where)\b.*\bscan\w*/, 'Open the Scan tab, choose Label, Barcode or Wine list, and point the camera. Corklight then says how the wine suits you.'],
  [/\bbest wine (?:in the world|ever|there is)\b/, 'There isn’t one. The most famous bottles cost thousands because they’re rare, and the best wine for you is simply one that you enjoy. Tell me what you like to drink, and I’ll pick one.'],
  [/\b(?:your (?:own )?favou?rite|do you (?:even )?(?:drink|like) wine|have you (?:ever )?(?:tried|tasted|had))\b/, 'I’m software, so I’ve never had a sip. Tell me what you enjoy, and I’ll find you a favorite.'],
  [/\b(?:youre|you are|this is|thats) (?:so |totally )?(?:useless|wrong|stupid|dumb|(?:not|no) (?:very |much |really |that )?help\w*|unhelpful|not what i)\b|\byou suck\b/, `Sorry about that. One short question at a time works best. ${ABILITIES}`],
  [/\b(?:can|do|will) you (?:order|sell|deliver|ship|buy)\b|\bbuy\b.*\b(?:this|the) app\b/, 'Corklight doesn’t sell or deliver wine. I can pick a bottle for you to ask for in a shop.'],
  [/\b(?:password|my account|sign out|log ?out)\b/, 'Your account is under Settings in the Profile tab. Corklight has no passwords: you sign in with an e-mailed code, Apple or Google.'],
  [/\b(?:tell|know|got|give)\b.*\b(?:jokes?|puns?)\b/, 'What did the grape say when it got stepped on? Nothing. It just let out a little wine.'],
  [/\b(?:better|improve (?:my|your)) (?:recommendations|suggestions|picks)\b|\bhow do you (?:pick|choose|know what i)\b(?! an? | wine)/, 'I go by your palate quiz, the wines that you rate and what you tell me. Log a tasting after each bottle, and my picks will get closer to your taste.'],
  [/\bmatch (?:percent\w*|score)/, 'The match percentage says how close a wine’s sweetness, acidity, tannin and body are to your palate. It isn’t a quality score.'],
  [/\btokens\b/, 'You earn tokens by scanning bottles, logging tastings and writing reviews. Spend them under Rewards in Profile.'],
  [/\b(?:how|can|where)\b.*\b(?:add\b.*\bcellar|log a tasting)\b/, 'Scan or search for the wine and open its page. Its buttons add it to your cellar or log a tasting.'],
  [/\b(?:forget|delete|clear|erase) (?:that|what|everything|(?:my|this|the|our) (?:chat|messages|history))\b/, 'Open the menu at the top of this chat. There you can remove anything that I remember, or clear the chat.'],
];

/** The reply to small talk, a question about the app, or a request that is refused. */
export function findCannedReply(text: string): string | null {
  return REPLY_ROWS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}
