import type { ArticleRow } from '../articleRow';

export const BUYING_ROWS: ArticleRow[] = [
  {
    id: 'choosing-in-a-shop',
    title: 'Choosing a bottle in a shop',
    paragraphs: [
      'Decide on a color, a price and what it’s for before you look at the shelf. In a wine shop, tell the staff those three things. In a supermarket, go by a grape or place that you’ve enjoyed, and take a recent year for whites and rosés.',
      'Pretty labels and heavy bottles tell you nothing. Scan a label, and Corklight says whether it suits you.',
    ],
    phrasings:
      'how do I pick a good wine at the grocery store|overwhelmed in the wine aisle|what should I look for when buying wine|what do I ask at a wine shop or liquor store|is supermarket wine any good|should I choose by the label|how do I choose a wine|too many bottles to choose from|I feel lost in the shop|hundreds of bottles and no idea which to buy|how can I tell whether I’ll like it before I buy|I stand in front of the shelves and stare|I just grab whichever has the prettiest label|there’s a wall of bottles and I have five minutes|how do I avoid picking a dud|any trick for spotting a decent one at the store|is the top shelf better|how do I pick something without going by the cute label|how do I know if a wine is good before buying it|are wines with animals or funny names on the label bad|what do I look for on the shelf|what if the shop has none of these|what if I can’t find it|what do I ask for in the shop',
    keywords:
      'choose shop store buy aisle shelf overwhelmed options choices random wall pretty cute dud paralyzed',
  },
  {
    id: 'where-to-buy',
    title: 'Where to buy wine',
    paragraphs: [
      'An independent wine shop is the best place for advice, and most have good bottles at $15. Supermarkets and warehouse stores are usually cheapest for big brands.',
      'In some US states, supermarkets can’t sell wine, so try a liquor store. To find a particular bottle, search for its name online or ask a shop to order it.',
    ],
    phrasings:
      'where is the best place to buy wine|where should I buy wine|where is wine cheapest|should I go to a wine shop, a liquor store or the supermarket|where can I find a particular bottle|where do I buy good wine|is a wine shop better than the supermarket|can I get it at Walmart',
    keywords: 'buy shop merchant liquor',
  },
  {
    id: 'store-brands',
    title: 'Supermarket wines and store brands',
    paragraphs: [
      'Store brands, such as those of Costco, Trader Joe’s, Aldi and Lidl, are made for the chain by ordinary wineries. They save on marketing, so many are good value, above all those that name a specific region.',
      'Big national brands aim to taste the same every year, and are often a little sweet. Corklight can’t see a shop’s stock, so scan a label there to learn whether it suits you.',
    ],
    phrasings:
      'is Trader Joe’s wine any good|what should I buy at Costco|who makes Kirkland wine|is Aldi or Lidl wine OK|what is Two Buck Chuck|is own-label wine worse|is gas station wine bad|what can I get at Walmart or Target',
    keywords:
      'Costco Kirkland Trader Joe’s Aldi Lidl Walmart Target Tesco Sainsbury’s Kroger Safeway brand',
  },
  {
    id: 'price-and-quality',
    title: 'Is expensive wine better?',
    paragraphs: [
      'Price buys quality only up to a point. From about $8 to $25, more money usually buys better grapes and more character. Above $50 or so, you pay increasingly for fame, costly land and scarcity.',
      'With the labels hidden, most casual drinkers don’t prefer the costlier wine. Cheap wine meets the same safety rules. For everyday bottles, $12 to $20 is plenty.',
    ],
    phrasings:
      'does expensive wine taste better|how much should I spend on a decent bottle|is cheap wine bad|difference between a $10 and a $100 bottle|why are some wines so pricey|is it worth paying more|does price matter or mean quality|what is a normal price to pay|is a pricier bottle nicer|do you get what you pay for|can people taste the price|is a $6 wine any good|is budget wine awful|would I even notice if I spent $50 instead of $15|am I wasting money on the nicer bottle|I like the $7 one more than the fancy one|what is the least I can pay for something decent|why does one cost ten times as much as another|what is the sweet spot for price|will a $5 bottle be gross|why is some wine so expensive|can people really tell cheap from expensive|how much does a good bottle cost|is a $60 bottle four times better than a $15 one|do you have to be rich to be into wine|is a $4 bottle safe to drink|should I spend more for a special occasion|what is a decent price for an everyday bottle|is a twenty dollar bottle considered nice',
    keywords: 'expensive cheap price worth better nicer quality difference splurge much',
  },
  {
    id: 'famous-bottles',
    title: 'The world’s most expensive wines',
    paragraphs: [
      'The costliest wines are rare bottles from famous vineyards. Burgundy’s Romanée-Conti sells for around $20,000 a bottle, and a 1945 fetched $558,000 at auction in 2018. Pétrus and Screaming Eagle cost thousands.',
      'That buys rarity, not a thousand times the pleasure. As an investment wine is risky: storage and selling cost money, forgeries exist, and ordinary bottles almost never gain value.',
    ],
    phrasings:
      'what is the most expensive wine in the world|what is the priciest bottle ever sold|is wine a good investment|why do people pay thousands for a bottle|what is the best wine in the world|can I make money from wine|what is the rarest or most famous wine|what do rich people drink|why would anyone pay ten grand for wine|what is the most expensive wine ever',
    keywords: 'invest investment auction rarest thousands millionaire record counterfeit',
  },
  {
    id: 'good-value',
    title: 'Where the good value is',
    paragraphs: [
      'Look beside the famous places. For reds, try Portugal, Spanish Garnacha, Argentine Malbec, Chilean Cabernet and Montepulciano d’Abruzzo. For whites, try Vinho Verde, Muscadet, Rueda and South African Chenin Blanc.',
      'For bubbles, Cava and Crémant are made like Champagne at half the price or less. Many shops take 10% off a case, which is any twelve bottles.',
    ],
    phrasings:
      'which wines are the best value for money|best bang for the buck|which countries or regions make good inexpensive wine|how do I find bargains and deals|underrated affordable wines|how many bottles are in a case, and is there a discount|I’m a student on a tight budget, what should I look for|what tastes expensive but isn’t|where do I get the most for my money|cheap but good kinds to look out for|how can I spend less and still drink well|is it cheaper to buy in bulk|which places punch above their price|which country has the best cheap wine',
    keywords:
      'value bargain deal discount sale case bang underrated hidden gems student bulk dozen',
  },
  {
    id: 'lesser-known-places',
    title: 'Wine from less famous places',
    paragraphs: [
      'Good wine comes from far more places than the famous few, and an unfamiliar origin often costs less. Greece has the crisp white Assyrtiko, Austria Grüner Veltliner, Hungary sweet Tokaji, and the country of Georgia amber wine.',
      'England is known for sparkling wine, Canada for icewine, Lebanon for rich reds, and New York’s Finger Lakes for Riesling.',
    ],
    phrasings:
      'is wine from unusual countries any good|do they make wine in Canada|is Greek wine good|is Georgian wine good|which wine countries are underrated',
    keywords: 'Greece Hungary Georgia Lebanon Canada England Austria underrated',
  },
  {
    id: 'scores',
    title: 'Scores and medals',
    paragraphs: [
      'A score such as “92 points” is one critic’s opinion, on a scale where nearly everything lands between 85 and 100. It suggests that the wine is well made, not that you’ll like its style.',
      'Many competitions give a medal to most entries. Check that a shelf tag is for the year on the bottle, and trust your own ratings first.',
    ],
    phrasings:
      'what does 90 points mean|can I trust wine ratings|do gold medal or award stickers matter|how does the 100 point scale work|who are the critics|number on the shelf tag|the tag says 93, out of what|this one has a shiny gold sticker, does that make it good|who hands out these numbers|it was highly rated and I hated it|it says award winning|should I care about the points on the shelf',
    keywords: 'score medal award sticker critic parker spectator reviews pts badge prize winner',
  },
  {
    id: 'boxed-wine',
    title: 'Boxed and canned wine',
    paragraphs: [
      'The package doesn’t decide the quality, and plenty of good everyday wine comes in boxes and cans. A 3-liter box equals four bottles, and stays fresh in the fridge for about a month after opening, because its bag keeps air out.',
      'Like wine in a large jug, neither is for aging, so check the date. A 375 ml can is half a bottle.',
    ],
    phrasings:
      'is boxed wine any good|how long does box wine last|is wine in a can OK|bag-in-box or carton versus bottle|how many bottles are in a box|is the stuff with a tap terrible|will people judge me for bringing a box|the big cardboard ones with a bag inside|how many weeks does the box keep once it’s started|are the little cans real wine|is boxed wine worse than bottled|is a box cheaper than bottles|what is jug wine|why is some wine sold in a jug',
    keywords: 'box boxed canned carton cask pouch tetra Franzia spigot tap cans',
  },
  {
    id: 'bottle-sizes',
    title: 'Bottle sizes',
    paragraphs: [
      'A standard bottle is 750 ml. A split or piccolo is 187 ml, one generous glass. A half bottle is 375 ml, a magnum is two bottles, and a double magnum is four.',
      'Half bottles suit one or two people. A magnum looks festive, and ages more slowly.',
    ],
    phrasings:
      'what is a magnum|names of wine bottle sizes|what is a split or half bottle|what are the big or giant bottles called|mini single-serve bottles|what do you call the double-size bottle|do they sell little ones for one person|the enormous bottles that racing drivers spray|how big is a normal bottle|the tiny ones that you get on a plane|what is the name for the comically large bottle|how many bottles is a magnum|what are the little bottles of Champagne called|why are bottles 750 ml',
    keywords: 'size magnum jeroboam split piccolo mini format oversized jumbo enormous double',
  },
  {
    id: 'bottle-shapes',
    title: 'Bottle shapes, weight and the dent',
    paragraphs: [
      'The dent in the base, called a punt, is a leftover from glassblowing that also helps sparkling bottles to bear pressure. Neither a deep punt nor heavy glass means better wine.',
      'Shapes follow tradition: high shoulders for Cabernet, sloping ones for Pinot Noir and Chardonnay, tall and slim for Riesling. Dark glass protects wine from light.',
    ],
    phrasings:
      'why is there a dent, dimple or indent in the bottom of the bottle|what is a punt|does a heavier bottle mean better wine|why are bottles different shapes|why is the glass green|why is the bottom pushed in|I heard that a deeper hole underneath means better quality|why are some bottles tall and skinny and others round|what is the thumb hole for|this bottle weighs a ton, is it good|why are some bottles clear and others dark|why is there a crater under the bottle',
    keywords:
      'punt dent dimple indentation hollow dip hole concave bottom base underneath shape heavy thick thumb divot shoulders crater cavity',
  },
  {
    id: 'champagne-alternatives',
    title: 'Champagne, Prosecco and Cava',
    paragraphs: [
      'Champagne, Prosecco and Cava are all sparkling wine. Champagne comes only from Champagne in France. It gets its bubbles in the bottle and ages there, so it’s toasty, and usually costs $40 or more. Prosecco, from Italy, is made in tanks: fruitier, softer and about $15.',
      'Spain’s Cava and France’s Crémant are made like Champagne, and come closest to it for $12 to $25.',
    ],
    phrasings:
      'difference between Champagne and Prosecco|is all sparkling wine Champagne|is Cava the same as Champagne|why is Champagne so expensive|cheaper alternative to Champagne|what is Crémant|why can’t it be called Champagne|what makes Champagne special|someone corrected me for calling Prosecco Champagne|why is one bubbly $12 and another $60|are all the fizzy ones the same thing|will anyone notice if I serve Cava instead|what tastes like Champagne for less|is Prosecco just cheap Champagne|why can’t they call it Champagne if it’s from California|is sparkling wine the same as Champagne|is cheap Champagne just Prosecco',
    keywords: 'champagne prosecco cava cremant difference same called alternative dupe',
  },
  {
    id: 'wine-clubs',
    title: 'Wine clubs and buying online',
    paragraphs: [
      'A club is an easy way to try new things, but many send their own brands, whose prices you can’t compare. Check the cost after the first box, and how to cancel. A local shop’s club is often better value.',
      'Delivery laws vary by place, and an adult must usually sign. Avoid shipping in very hot or freezing weather.',
    ],
    phrasings:
      'are wine clubs or subscriptions worth it|can I order wine online|get wine delivered or shipped|can I mail wine to someone|I keep seeing ads for a box of bottles every month|I got a voucher for twelve bottles, is there a catch|can I have it sent to my door|do I have to be home to sign for it|is it safe to buy from a website|is Naked Wines or Firstleaf a scam',
    keywords:
      'club subscription online internet delivery ship mail website monthly voucher membership subscribe scam cancel Naked Firstleaf Winc',
  },
];
