import type { ArticleRow } from '../articleRow';

export const RESTAURANTS_ROWS: ArticleRow[] = [
  {
    id: 'ordering',
    title: 'Ordering wine in a restaurant',
    paragraphs: [
      'Tell the server three things: what you’re eating, a wine or taste that you like, and what you want to spend. “We’re having the chicken, I like smooth reds, something around $45” is a perfect order.',
      'It helps to choose the food first. Saying that you’re new to wine gets you better help, not worse. You can also photograph the list in Corklight’s Scan tab.',
    ],
    phrasings:
      'how do I order wine at a restaurant|the wine list intimidates me|order without looking stupid, dumb or clueless|what do I say to the waiter|how to choose from the menu|nervous about picking wine when eating out|I don’t know what to order|the waiter asks which wine I want|I have to order the wine at a fancy restaurant|I freeze up when they hand me the wine menu|the list is twenty pages and I recognize nothing|I have a date at a nice place and don’t want to look like an idiot|can I admit to the server that I know nothing|I panic and point at something random|how do I ask for a recommendation|how do I not embarrass myself ordering on a date|the wine menu terrifies me|what do I say when the server asks about wine|the wine list arrives and my mind goes blank|do I order wine before or after choosing the food',
    keywords:
      'order restaurant waiter intimidated nervous anxious embarrass idiot fool confident panic',
  },
  {
    id: 'tasting-ritual',
    title: 'When the server pours a taste',
    paragraphs: [
      'The small pour is for checking that the wine isn’t faulty, not for deciding whether you love it. It goes to whoever ordered. First check that the label and year are what you ordered. Then sniff and sip.',
      'If it smells clean, say “That’s fine, thank you.” If it smells of wet cardboard or vinegar, or you aren’t sure, ask the server to try it.',
    ],
    phrasings:
      'what do I do when the waiter pours a little for me to taste|why does the server show me the bottle|why do they give you a small sip first|the waiter pours a splash and waits|what am I supposed to say after trying the sample|restaurant wine ritual|why am I asked to try it first|what am I checking for|the server gave me a thimbleful and is hovering|he poured a tiny bit and just stood there looking at me|why do they hold out the label before opening it|everyone watches while I take the first sip|can I say no after the little taste|what do I say when the waiter asks me to taste it|why do they make you try it before pouring for everyone|am I allowed to reject it after the test sip|he poured an inch and stared at me|what if I don’t like the wine that they poured me to taste|what do I say when the waiter asks if the wine is OK|who is supposed to taste the wine at a restaurant',
    keywords:
      'waiter pour taste sample splash sip tiny little bit small amount wait stare stand watch approve nod present ritual test restaurant hover drop dribble mouthful expectantly',
  },
  {
    id: 'presented-cork',
    title: 'When you’re handed the cork',
    paragraphs: [
      'You don’t have to do anything with the cork that a server hands you. The custom lets you see that it is in good shape and carries the maker’s name.',
      'Sniffing it tells you little. Leave it on the table, and smell the wine instead.',
    ],
    phrasings:
      'why does the waiter give me the cork|am I supposed to smell or sniff the cork|server put the cork on the table|what do I do with the cork at a restaurant|he set the cork down next to my plate|do people really sniff the cork|they left the cork in front of me on a little dish|am I meant to inspect the cork or keep it|the waiter laid the cork by my fork|should I be smelling the cork',
    keywords: 'cork handed hand gave give presented waiter smell table',
  },
  {
    id: 'table-service',
    title: 'Who pours at the table',
    paragraphs: [
      'The server usually tops up your glasses, and it’s fine to pour for yourselves. Fill the others’ glasses before your own. You can ask for an ice bucket for any wine, or take a white out of one.',
      'To refuse a refill, just say “no more for me, thanks”. You never have to empty your glass. For a second bottle, ask for the same again or for the list.',
    ],
    phrasings:
      'can I pour my own wine at a restaurant|do I wait for the waiter to refill my glass|the server keeps topping us up|who pours the wine|how do I signal that I don’t want more|is it rude to refill my own glass|is it rude to leave wine in my glass|why is the bottle in a bucket|is it OK to top myself up|am I meant to pour for everyone or do they|what if the wine at a restaurant is warm|what if we want a second bottle|what is a polite way to say that I don’t want more',
    keywords: 'refill topping myself yourself',
  },
  {
    id: 'sending-back',
    title: 'Sending a bottle back',
    paragraphs: [
      'In a restaurant, send a wine back if it’s faulty: musty, vinegary or stale. Say “I think this may be off. Would you try it?” A good restaurant replaces it without fuss, and the same goes for a stale or dirty glass.',
      'If nothing is wrong and you just don’t like it, you normally pay. Speak up anyway if they recommended it, since many will swap it.',
    ],
    phrasings:
      'can I send wine back at a restaurant|what if I don’t like the wine I ordered|is it rude to refuse or reject a bottle|do I have to pay if it’s bad|how do I tell the waiter that the wine is off|complain about the wine|my wine at the restaurant tastes bad|can I ask for a different one|can I return a bottle at a restaurant because I hate it|I ordered a glass and don’t like it|the glass they brought tastes like it has been open for days|I said that it was fine but now I think it’s off|I don’t want to make a scene but it tastes wrong|the waiter recommended it and I hate it|am I stuck paying for a bottle that we can’t drink|can I make them take it away if it’s nasty|I hate the glass that I ordered, can I swap it|my glass is dirty or has lipstick on it|what do I say if I don’t like it',
    keywords:
      'send back refuse reject return complain replace another ordered restaurant waiter scene fuss',
  },
  {
    id: 'wrong-bottle',
    title: 'When the wrong wine arrives',
    paragraphs: [
      'If the wrong bottle arrives, say so before it’s opened: “I think I ordered the other one.” That is why you’re shown the label. If the year differs from the list or they offer a substitute, ask the price first.',
      'Asking what a wine costs is always normal, also for one that the server suggests. If the bill shows a different price from the list, point it out.',
    ],
    phrasings:
      'the waiter brought the wrong bottle|they brought a different year than the menu said|they are out of the wine that I ordered|we were overcharged for the wine|is it rude to ask how much a glass costs|the server suggested one without saying the price|the wine that I ordered costs more than I thought',
    keywords: 'wrong overcharged mistake',
  },
  {
    id: 'stating-budget',
    title: 'Naming your budget discreetly',
    paragraphs: [
      'Point to a price on the list and say “I’m thinking of something like this.” Servers know the signal, and your guests won’t notice. Saying the number aloud is fine too.',
      'If they suggest something pricier, ask “Is there anything similar for a bit less?”',
    ],
    phrasings:
      'how do I tell the sommelier my budget without looking cheap|signal my price range in front of a date|avoid being upsold|embarrassed to say how much I want to spend|ask the waiter for something affordable discreetly|the waiter suggested something too expensive|how do I let the server know I can’t spend much without my date hearing|I don’t want to say a number out loud at the table|they keep steering me to bottles that I can’t afford|I’m scared that they’ll bring a $200 bottle|is there a code for keeping it under $50|how do I hint to the somm that I’m broke|how do I keep the sommelier from picking something pricey|how do I tell the waiter that I want something cheap without saying it|how do I ask for something cheap at a restaurant without embarrassment',
    keywords:
      'budget discreet subtle quietly secretly hint signal afford upsell limit waiter date stingy',
  },
  {
    id: 'glass-or-bottle',
    title: 'By the glass or by the bottle',
    paragraphs: [
      'A bottle holds five glasses and often costs about as much as four. If the table will drink four or more glasses of one wine, order the bottle.',
      'In the United States a glass usually costs $10 to $18. Choose glasses if you want different wines or just one each. You can usually ask for a small taste first. A carafe, often 500 ml, is about three glasses.',
    ],
    phrasings:
      'should I order a glass or a bottle|is it cheaper to get the whole bottle|is wine by the glass a rip-off|can I ask to try a wine before ordering|is it rude to ask for a taste first|how big is a carafe|one bottle for two people at dinner|is a bottle better value than glasses|we’ll each have two glasses, should we just get the bottle|when does a whole bottle make more sense|can I sample one before I commit to a glass|I want red and my partner wants white|will the bartender let me try it first|is it smarter to get a bottle or separate glasses|what is a normal price for a glass at a restaurant|what does by the glass mean|how much should I expect to pay for a glass|is it OK to order just a glass',
    keywords: 'order glass bottle carafe whole share economical deal',
  },
  {
    id: 'house-wine',
    title: 'House wine',
    paragraphs: [
      'The house wine is the restaurant’s basic red or white, sold by the glass or carafe and chosen to please most people. Where they care about food, it’s usually decent.',
      'Ask what it is, and for a taste. There is nothing embarrassing about ordering it.',
    ],
    phrasings:
      'what is house wine|is the house red any good|is it OK to order the house white|does ordering house wine look cheap|the menu just says red or white with no name|is the restaurant’s own basic wine a bad choice|what do I get if I ask for the house|is the default one that they pour decent',
    keywords: 'house wine',
  },
  {
    id: 'at-a-bar',
    title: 'Ordering at a bar or an event',
    paragraphs: [
      'Ask for a grape by name: “a glass of Pinot Grigio, please”. That and Sauvignon Blanc are safe whites, Pinot Noir and Malbec safe reds, and many bars have Prosecco.',
      'In a wine bar, say what you like and ask for a taste. At an open bar, in a pub or on a plane, where the wine is basic, a cold white or sparkling wine is usually the best bet.',
    ],
    phrasings:
      'what do I order at a wine bar|what is a safe wine to ask for at a bar|what should I get at an open bar|which wine should I have on a plane|how do I ask the bartender for a glass|what is a go-to order for happy hour|what do I order at a work event|they only have red or white, which is safer',
    keywords: 'bar bartender pub happy',
  },
  {
    id: 'flights',
    title: 'Wine flights',
    paragraphs: [
      'A flight is three to five small pours served side by side, so that you can compare them. Together they usually equal one or two glasses.',
      'Taste them in the order given, normally lightest first, and go back and forth as you like. It’s one of the cheapest ways to find out what you enjoy.',
    ],
    phrasings: 'what is a flight|what is a wine flight|which order do I drink a flight in',
    keywords: 'flight sampler',
  },
  {
    id: 'pairing-menus',
    title: 'Wine pairings with a tasting menu',
    paragraphs: [
      'A pairing is a small glass chosen for each course, for one set price. It’s an easy way to try new wines, but it can cost half as much as the food or more, and often adds up to nearly a bottle each.',
      'Many restaurants will pour half portions, let two people share one pairing, or offer an alcohol-free one.',
    ],
    phrasings:
      'is the wine pairing at a tasting menu worth it|what is a wine pairing at a fancy restaurant|can two people share a pairing',
    keywords: 'pairing menu courses Michelin',
  },
  {
    id: 'list-value',
    title: 'Finding value on a wine list',
    paragraphs: [
      'Restaurants usually charge two to three times the shop price, which pays for staff, glasses and storage. Famous names such as Napa, Burgundy and Champagne cost the most for what you get.',
      'Look to Portugal, Spain, southern Italy, Chile and South Africa, or a grape that you don’t know. The cheapest bottle is often fine, and there’s no good evidence that the second cheapest is a trap.',
    ],
    phrasings:
      'why is wine so expensive in restaurants|what is the markup|is the second cheapest bottle a bad deal|is it OK to order the cheapest wine on the list|best value on a restaurant menu|avoid getting ripped off or overpaying when dining out|why does a $15 bottle cost $50 at a restaurant|is it rude to ask for the cheapest|the same bottle is a third of the price at the supermarket|will the waiter judge me for picking the least expensive one|where are the bargains on the menu|why do restaurants charge so much|everyone says to pick the one above the cheapest|this is $12 at the store and $48 here|why is restaurant wine such a ripoff|how much should I expect to pay for a bottle in a restaurant',
    keywords: 'markup marked overpriced second cheapest restaurant list value ripoff triple charge',
  },
  {
    id: 'reading-a-list',
    title: 'Reading a wine list',
    paragraphs: [
      'Most lists run from sparkling to white, rosé and red, often lightest first. Each line gives the maker, the grape or place, and the year. NV means a blend of years.',
      'Two prices, such as 12/46, are for a glass and a bottle. A number at the start is the bin number, and you can order by it.',
    ],
    phrasings:
      'how do I read a wine list|what do the two prices on the menu mean|what is a bin number|how is a wine menu organized|what does BTG mean|there are two numbers next to each wine|what does 14/52 mean on the menu|I can’t tell which part of the line is the grape and which the maker|what are the abbreviations on the list|is the menu in any particular order|the menu shows 11/40 beside each one',
    keywords: 'list read navigate understand bin columns numbers slash',
  },
  {
    id: 'sommelier',
    title: 'What a sommelier does',
    paragraphs: [
      'A sommelier (suh-mel-YAY) looks after a restaurant’s wine and helps you to choose. The advice is free, and a good one enjoys finding a great bottle at a low price.',
      'Tell them what you’re eating, what you like and what you’d spend. You don’t need any wine words.',
    ],
    phrasings:
      'what is a sommelier|how do I talk to the somm|does it cost extra to ask the wine steward|how do you say sommelier|will the sommelier judge me|who is the person who comes to the table just for the wine|what do you call a restaurant’s wine expert|they offered to send over the wine guy, do I pay for that|is the wine person just there to upsell me|what is the wine waiter called|what does a somm do',
    keywords: 'sommelier somm steward expert specialist job',
  },
  {
    id: 'corkage',
    title: 'Bringing your own bottle',
    paragraphs: [
      'Some restaurants let you bring wine for a corkage fee, often $15 to $50 a bottle. Call ahead, because policies and local laws differ.',
      'Bring something that isn’t on their list, hand it over when you arrive, and tip as though you had bought a modest bottle. They open it and supply the glasses.',
    ],
    phrasings:
      'what is a corkage fee|can I bring my own wine to a restaurant|BYOB etiquette|do they charge to open my bottle|BYO rules|can I take a special bottle with me to a restaurant|I have a nice bottle at home and want to drink it at our anniversary dinner out|they charged us $25 to open a bottle that we brought|is it OK to bring wine to a restaurant|can I walk in with a bottle from home|what is this cork charge on the bill|can I show up to the steakhouse with my own bottle|do they provide glasses',
    keywords: 'corkage byo byob own bring fee',
  },
  {
    id: 'tipping',
    title: 'Tipping on wine',
    paragraphs: [
      'In the United States, tip on the whole bill, wine included, usually 18 to 20%. At a bar, $1 or $2 a glass or the same percentage is normal. The sommelier needs no separate tip.',
      'In a tasting room, $5 to $10 a person is welcome. In many other countries service is already included.',
    ],
    phrasings:
      'do I tip on wine|should I tip the sommelier|how much gratuity on an expensive bottle|do you tip at a wine tasting|tip the bartender|do I leave 20% on the bottle too|should I slip the wine person some cash|how much extra do I leave when the wine was half of the check|do I leave something for the person pouring at a winery',
    keywords: 'tip gratuity percent bill cash service',
  },
  {
    id: 'unfinished-bottle',
    title: 'Taking an unfinished bottle home',
    paragraphs: [
      'Most US states and many countries let you take home a bottle that you began with a meal. Ask the server, who may have to reseal and bag it.',
      'Carry it in the trunk, because open-container laws vary. You never need to finish a bottle just because you paid for it.',
    ],
    phrasings:
      'can I take leftover wine home from a restaurant|we didn’t finish the bottle at dinner out|doggy bag for wine|take the rest to go|can we keep what we don’t drink at the restaurant|can I cork it and leave with it after the meal|we’re ready for the check and half of the bottle is left|can I walk out of the restaurant with the rest|is it tacky to ask to take the bottle with us|we paid for it, do we have to leave it on the table|we only got through half the bottle and the check is here|can we take the rest with us when we leave',
    keywords: 'home take leftover finish restaurant doggy',
  },
  {
    id: 'business-dinner',
    title: 'Choosing for the table',
    paragraphs: [
      'Ask whether people prefer red or white, and order one of each for five or six guests. Pinot Noir, Côtes du Rhône, dry rosé, unoaked Chardonnay and sparkling wine all get along with many dishes.',
      'At a work dinner, stay in the lower middle of the list. If someone else is paying, let them set the price.',
    ],
    phrasings:
      'everyone ordered different food, which wine|I have to pick wine for the whole table|ordering at a business or client dinner|one wine that goes with everything|most versatile food-friendly wine|my boss handed me the wine list|one is having fish, another steak and another pasta|I’ve been put in charge of the wine for a team dinner|what do I order for six people eating different things|how much should I spend when the company is paying|I’m taking customers out to dinner|I have to choose for seven coworkers|I’m going to a steakhouse with my boss, what do I order|what is the easiest wine to pair with anything|ordering wine in front of clients',
    keywords:
      'table everyone everybody different dishes entrees mains group business client work colleagues versatile team company customers expense',
  },
  {
    id: 'splitting-the-bill',
    title: 'Who pays for the wine',
    paragraphs: [
      'Agree on a price before anyone orders a bottle for the table. Those who drink it usually split it evenly, and anyone who isn’t drinking shouldn’t pay for it.',
      'If you want something costlier than the others do, offer to cover it. When you’re someone’s guest, let them choose or set the price.',
    ],
    phrasings:
      'how do we split the cost of a bottle|do I have to pay for wine that I didn’t drink|my friend ordered an expensive bottle and wants to split the bill|who pays for the bottle|I had water and they want to split the wine evenly|my date ordered a bottle, do I offer to pay half',
    keywords: 'split bill check pays chip',
  },
  {
    id: 'winery-visit',
    title: 'Visiting a winery or a tasting',
    paragraphs: [
      'Book ahead, eat first, skip perfume and arrange a ride. You’ll get four to six small pours, lightest first, and beginners’ questions are welcome. Casual clothes are fine.',
      'It’s normal to spit or to pour the rest into the bucket. You don’t have to buy anything, though a purchase often cancels the tasting fee. In the United States the fee is commonly $15 to $50, and more in Napa.',
    ],
    phrasings:
      'what should I expect at my first wine tasting|tasting room etiquette|do I have to spit or swallow|what to wear to a vineyard|do I have to buy a bottle at a winery|tips for a wine tour or trip to Napa|friends are taking me to a vineyard and I’ve never been|what is the bucket on the counter for|do I have to finish every sample|is it awkward to leave without buying anything|we’re going to wine country this weekend|how do I behave at a cellar door|I’m going to a vineyard, what do I need to know|is it rude not to buy anything after a tasting|how does a wine tasting work|I’m going to my first wine tasting, what do I do|what is a tasting fee|do you swallow at wine tastings|why do people spit out wine|I’m going to Napa next month and know nothing|how much do tastings cost',
    keywords:
      'winery vineyard visit tour spit spittoon dump bucket wear event festival room sonoma bachelorette',
  },
];
