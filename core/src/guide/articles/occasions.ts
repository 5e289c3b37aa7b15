import type { ArticleRow } from '../articleRow';

export const OCCASIONS_ROWS: ArticleRow[] = [
  {
    id: 'party-amounts',
    title: 'How much wine for a party',
    paragraphs: [
      'Allow half a bottle for each wine drinker at a dinner or a short party, and up to three quarters for a long evening. A bottle pours five glasses. So 10 guests need 5 to 8 bottles, and 20 need 10 to 15.',
      'Buy about half as much if there is beer or cocktails too. Always offer water and something alcohol-free.',
    ],
    phrasings:
      'how much wine do I need for a party|how many bottles for 10, 12 or 20 people|how many bottles per person|how much should I buy for dinner with eight guests|quantity so that we don’t run out|I’m hosting and friends are coming over, how much is enough|how many bottles should I buy|how much do guests drink|how much should I order for an event or barbecue|is one bottle enough for us|thirty people are coming and I don’t want to run dry|how many cases for a backyard party|I’m having six friends to dinner, is three bottles enough|how much per head should I plan|I don’t want to overbuy for my birthday|how much do I get for 15 of us|I’m having 12 over for dinner, how many bottles|how do I make sure that we don’t run out|how many bottles do I need|how many should I get',
    keywords:
      'many much bottles people party enough quantity amount estimate calculate plan head hosting coming number',
  },
  {
    id: 'party-wines',
    title: 'Wines that please a crowd',
    paragraphs: [
      'Keep it simple: one white, one red and perhaps a sparkling wine. Pinot Grigio or Sauvignon Blanc, Pinot Noir or Malbec, and Prosecco or Cava suit most people at $10 to $15.',
      'Buy about equal amounts of red and white, with more white and rosé in hot weather.',
    ],
    phrasings:
      'what wine should I serve at a party|crowd pleaser that everyone likes|how much red versus white|safe choice for a group with different tastes|wine for a get-together, book club or gathering|I don’t know what my guests like, what do I put out|should I get more red or more white|what will nobody complain about|inexpensive bottles that suit a mixed group|which kinds do I buy for a big get-together|red or white for a party',
    keywords: 'crowd party pleaser everyone serve ratio group',
  },
  {
    id: 'non-drinkers',
    title: 'Guests who don’t drink',
    paragraphs: [
      'Offer something just as festive, in the same glasses: sparkling water with citrus, sparkling tea or juice, or alcohol-free wine. Put it out beside the wine, and don’t ask why they aren’t drinking.',
      'Check before serving alcohol-free wine or a dish made with wine. Both can hold a little alcohol, and some people in recovery avoid the taste as well.',
    ],
    phrasings:
      'what do I serve friends who don’t drink|my guest is sober, what can I offer|what do I bring to a host who doesn’t drink|is it rude to drink in front of someone who quit|what can I offer a friend who has given up alcohol|what can I give instead',
    keywords: 'sober teetotal nondrinker abstain',
  },
  {
    id: 'wedding',
    title: 'Wine for a wedding',
    paragraphs: [
      'With beer or cocktails also on offer, allow about half a bottle for each adult: 50 bottles for 100 guests, split between red and white. For the toast, add one bottle of sparkling wine for every eight people.',
      'Brut Cava, Crémant or Prosecco does the job for much less than Champagne. Ask about the venue’s fee for serving your own wine, case discounts and returning unopened bottles.',
    ],
    phrasings:
      'how much wine for a wedding reception|how many bottles of Champagne for a toast|wine for 100 or 150 guests|what to serve at our wedding|we’re getting married|engagement party bubbles|how much sparkling wine for the speeches|we’re tying the knot and supplying our own drinks|planning drinks for our reception with 120 guests|my daughter’s big day, how much do we order|the venue lets us bring our own|my fiancé and I need to stock the bar|we’re getting hitched and have 140 guests|how much Champagne for 80 people to toast',
    keywords:
      'wedding reception married bride marriage rehearsal engagement fiance fiancee groom venue hitched',
  },
  {
    id: 'toasts',
    title: 'Toasts and celebrations',
    paragraphs: [
      'A dry sparkling wine marked brut is the classic: Champagne for a splurge, or Cava, Crémant or Prosecco for less. Pour half glasses, about eight to a bottle.',
      'Keep the words short, raise your glass and sip. Clinking is optional, and gentlest bowl to bowl. Any drink counts, water included.',
    ],
    phrasings:
      'how do I give a toast|etiquette for clinking glasses and saying cheers|what to drink to celebrate|New Year’s Eve, graduation or promotion|can I toast with water|I have to say a few words and raise a glass|do I have to clink with everyone|we got good news, what do we pop|what do we drink at midnight|is it bad luck to say cheers without alcohol|what is the right way to do cheers',
    keywords: 'toast cheers clink speech celebrate celebration',
  },
  {
    id: 'host-gift',
    title: 'Bringing wine to someone’s home',
    paragraphs: [
      'For a bottle to bring, $15 to $25 is plenty, and less is no insult. Sparkling wine is usually welcome, and Pinot Noir, Rioja or Sauvignon Blanc suits most tables when you don’t know the menu.',
      'It’s a gift, so the host may save it for another day, and it stays when you leave. If you aren’t sure that they drink, bring flowers or chocolate.',
    ],
    phrasings:
      'what wine should I bring to a dinner party|bottle for a host or hostess|invited to a friend’s house and don’t know what they’re cooking|do I have to open the wine that a guest brought|meeting my partner’s parents or in-laws|can I take my bottle back home|housewarming or potluck|what should I take to a friend’s dinner|going to someone’s house|asked over for supper, which bottle do I show up with|I’m a guest, what do I bring|I don’t want to turn up empty-handed|they never opened the bottle that I brought|my neighbors are having us over|first dinner at my girlfriend’s parents’ place|how much should I spend on a bottle to take along|a guest handed me a bottle, do I serve it tonight|should I be offended that they didn’t open my wine|I’m invited to dinner and don’t know what is being served|should I chill a bottle that I’m bringing|is it rude to bring cheap wine to a party|how much do I spend on a hostess gift|is 25 enough or does that look stingy',
    keywords:
      'bring take host hostess invited house parents laws neighbor housewarming potluck empty handed someones',
  },
  {
    id: 'guests-bottle',
    title: 'Opening a bottle that a guest brought',
    paragraphs: [
      'A bottle that a guest brings is a gift, so the host may open it or save it, and neither is rude. If you’re the host, thank them and ask whether they’d like it opened.',
      'If you’re the guest and hope to taste it, say so when you accept the invitation, and bring it ready to pour. Leave it behind when you go, opened or not.',
    ],
    phrasings:
      'do I have to open the wine that a guest brought|should I expect them to open it|is it rude if they don’t open the bottle I brought|can I take my bottle home if it wasn’t opened|is it rude not to serve their wine|should I chill the bottle before I bring it|can I ask the host to open my wine',
    keywords: 'guest brought expect host rude',
  },
  {
    id: 'disliked-as-guest',
    title: 'When you dislike the wine that you’re served',
    paragraphs: [
      'Thank your host, take a sip or two and leave the rest: nobody has to finish a glass. Food often makes it easier, and it’s always fine to switch to water.',
      'If you’re asked, “it’s not my usual style” is honest and kind.',
    ],
    phrasings:
      'what do I do if I don’t like the wine that my host served|is it rude not to finish my glass at a friend’s house|how do I politely say that I don’t like a friend’s wine',
    keywords: 'host served politely',
  },
  {
    id: 'gifts',
    title: 'Wine as a gift',
    paragraphs: [
      'If you know a wine that they like, buy a better bottle of the same kind. If you don’t, Champagne, Rioja Reserva, Chianti Classico and Oregon Pinot Noir all feel special. $25 to $50 is generous for a boss or a birthday.',
      'For someone who knows a lot, ask a shop for something unusual from a small maker. Check first that they drink. A gift bag or a ribbon is all the wrapping that it needs.',
    ],
    phrasings:
      'what wine makes a good gift|present for my boss, coworker or client|how much should I spend on a gift bottle|I don’t know what they like|what to buy for a wine lover or snob|birthday, retirement or thank-you bottle|something that looks impressive|which bottle should I give someone|buying wine for somebody else|what should I get my manager|a safe bottle for Secret Santa, Christmas or Mother’s Day|my father-in-law knows a lot and I need to get him a bottle|a colleague is leaving and I want to get her something|I want to thank my neighbor with a bottle|what can I wrap up that won’t look cheap|a bottle for my sister’s 40th|my boss is retiring and likes wine|is it tacky to regift a bottle|a bottle for new parents who just had a baby|is it better to give red or white',
    keywords: 'gift give boss colleague teacher birthday thank connoisseur enthusiast buff regift',
  },
  {
    id: 'gifts-for-enthusiasts',
    title: 'A gift for a wine lover',
    paragraphs: [
      'Enthusiasts enjoy a discovery more than a famous name, so you needn’t spend a lot. Tell a wine shop your budget, and ask for something unusual from a small maker. Champagne is also hard to get wrong.',
      'If you’d rather not choose a bottle, give two good glasses, a waiter’s corkscrew, a sparkling wine stopper, a wine atlas or a voucher for a tasting.',
    ],
    phrasings:
      'they are really into wine and I’m scared of getting it wrong|what do I get a wine snob|he knows a lot about wine|she is a wine expert|what wine accessories make a good gift|gift for a wine lover that isn’t wine|how do I impress someone who knows about wine|present for a collector',
    keywords: 'enthusiast snob expert lover accessories collector',
  },
  {
    id: 'presenting-a-gift',
    title: 'Wrapping and handing over a bottle',
    paragraphs: [
      'Peel off the price sticker, and add a gift bag or a ribbon if you like. A line on why you chose it means more than the wrapping. The bottle needn’t be cold, unless it’s meant to be opened right away.',
      'Until you give it, any cool cupboard or drawer will do. Passing on an unopened bottle that you were given is fine, outside the giver’s circle.',
    ],
    phrasings:
      'is it tacky to leave the price sticker on|should I wrap it|do I need a gift bag|is it ok to regift wine|what do I write on the card|should a gift bottle be chilled|can it sit in my desk drawer until I give it|do I bring it cold',
    keywords: 'wrap wrapping regift card ribbon tag',
  },
  {
    id: 'sympathy',
    title: 'Wine for a funeral or a wake',
    paragraphs: [
      'For a funeral or a wake, choose something familiar: Pinot Grigio or Sauvignon Blanc, and Pinot Noir or Merlot, at $10 to $15. Skip sparkling wine unless the family asks for it.',
      'As a gesture of sympathy, food is usually more welcome than a bottle.',
    ],
    phrasings:
      'what wine for a funeral or a memorial|is wine an appropriate sympathy gift|what do I serve at a wake|a bottle for someone who is grieving',
    keywords: 'funeral memorial sympathy condolence grieving',
  },
  {
    id: 'keepsake-bottle',
    title: 'A bottle to keep for years',
    paragraphs: [
      'For a birth year or a far-off anniversary, choose a wine built to last 20 years: vintage Port, Sauternes, Barolo, Rioja Gran Reserva or a good Bordeaux. They go on sale two to six years after the harvest.',
      'Storage matters more than the name. Keep it on its side somewhere dark, near 55°F (13°C).',
    ],
    phrasings:
      'wine to save for my baby’s 21st birthday|birth year wine for my child|bottle to open on our tenth anniversary|what can I buy now and open in 20 years|time capsule wine|we just had a baby and want something to open when she’s 18|a bottle from our wedding year to drink in 25 years|something to put away for my godson|what will still be good when my kid graduates',
    keywords:
      'birth born newborn daughter son keepsake future milestone anniversary godson goddaughter niece nephew grandchild',
  },
  {
    id: 'date-night',
    title: 'Wine for a date',
    paragraphs: [
      'Ask what they like: it’s more charming than guessing. If it’s a surprise, sparkling rosé or Pinot Noir feels special and suits most food.',
      'About $20 to $30 in a shop is plenty. One bottle is enough for two.',
    ],
    phrasings:
      'what wine for a first date|romantic dinner wine|Valentine’s Day bottle|impress my girlfriend or boyfriend|anniversary dinner at home|I’m cooking for someone I like and want to impress them|she’s coming over for the first time|a bottle for a candlelit night in for two|what do I pour for someone I just started seeing|how much should I spend on wine for a date',
    keywords: 'date romantic valentine girlfriend boyfriend crush candlelit romance',
  },
  {
    id: 'different-tastes',
    title: 'When two people like different wines',
    paragraphs: [
      'Between sweet and dry, meet at a slightly sweet Riesling, a Vouvray or a Prosecco marked extra dry. Between red and white, try a dry rosé or a lightly chilled Pinot Noir or Beaujolais.',
      'Or open one of each: closed and in the fridge, both keep for three to five days. In a restaurant, order by the glass.',
    ],
    phrasings:
      'my partner likes sweet and I like dry|I like red and my wife only drinks white|one bottle that we can both enjoy|we never agree on wine|what is halfway between red and white|he likes big reds and I like sweet whites|I hate dry wine but my girlfriend loves it',
    keywords: 'compromise both agree middle halfway opposite',
  },
  {
    id: 'holiday-meals',
    title: 'Thanksgiving and holiday meals',
    paragraphs: [
      'A table with many dishes needs fresh, fruity wine that doesn’t dry the mouth. Pinot Noir, Beaujolais, Riesling, dry rosé and sparkling wine all suit turkey, ham and sweet side dishes.',
      'For roast beef or lamb, move up to Cabernet or Rioja. Put out a red and a white, and let people choose.',
    ],
    phrasings:
      'what wine for Thanksgiving|Christmas dinner wine|Easter lunch|holiday feast with the family|turkey with all the trimmings|the whole family is coming for turkey|I’m in charge of the wine for Christmas lunch|what goes with stuffing and cranberry sauce|one wine for a big festive spread',
    keywords: 'thanksgiving christmas xmas easter holiday festive friendsgiving',
  },
  {
    id: 'outdoors',
    title: 'Picnics and hot days',
    paragraphs: [
      'Choose something light and serve it cold: dry rosé, Vinho Verde, Sauvignon Blanc, Prosecco or a chilled Beaujolais. Screw caps and cans save you a corkscrew.',
      'Keep it in a cooler in the shade, drink water alongside, and check that alcohol and glass are allowed where you’re going.',
    ],
    phrasings:
      'best wine for a picnic|what to drink on a hot summer day|wine for the beach, pool, park or camping|refreshing patio wine|keep wine cold outside|it’s boiling out and red feels too heavy|what do I pack for a day at the lake|something refreshing for the garden|what to take to an outdoor concert|what is good for sitting in the sun|what do I bring on a boat in the heat',
    keywords:
      'picnic summer beach pool park patio outside outdoor boat hike sunny weather lake garden deck rooftop blanket refreshing',
  },
  {
    id: 'flasks-and-bottles',
    title: 'Carrying wine in another container',
    paragraphs: [
      'A stainless steel flask or a food-safe plastic bottle is fine for a day out. Wash it well, fill it to the top and keep it cold. Don’t seal sparkling wine in one, because the pressure can blow the lid.',
      'Check that you may carry and drink it where you’re going, since open-container laws vary.',
    ],
    phrasings:
      'can I put wine in a Hydro Flask or a thermos|is wine OK in a plastic water bottle|does a metal tumbler ruin wine|can I drink wine in a public park|can you put wine in a water bottle',
    keywords: 'flask Hydroflask thermos Yeti Stanley canteen public',
  },
  {
    id: 'home-tasting',
    title: 'Hosting a tasting at home',
    paragraphs: [
      'Pick four to six wines with a theme, such as one grape from several countries. One bottle gives twelve small tastes. Go from light to heavy, and put out water, plain crackers and a cup for pouring away.',
      'For more fun, hide the labels in paper bags and vote before you reveal the prices.',
    ],
    phrasings:
      'how do I host a wine tasting party|blind tasting with friends|wine night ideas and games|how to cleanse the palate between wines|I want friends to come over and compare a few bottles|a game where we cover the labels and guess|how do I set up a taste test in my living room|everyone brings a bottle and we rate them',
    keywords: 'host blind tasting home organize theme game friends guess',
  },
];
