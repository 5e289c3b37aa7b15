import type { ArticleRow } from '../articleRow';

export const FAULTS_ROWS: ArticleRow[] = [
  {
    id: 'gone-bad',
    title: 'How to tell if wine has gone bad',
    paragraphs: [
      'Trust your nose. Wet cardboard means a fault called cork taint, bruised apple and a brown tint mean too much air, and vinegar or nail polish means that it has spoiled. Unexpected fizz with a sour taste is another sign. A metallic taste often comes from the food, above all fish.',
      'Faulty wine is unpleasant, also in cooking, but a sip won’t harm you. If it smells clean and you just don’t enjoy it, it’s simply not your style.',
    ],
    phrasings:
      'how do I know if wine is bad|signs that wine is off or spoiled|my wine tastes weird, funny or strange|can bad wine make you sick|is something wrong with this bottle|has it turned|common wine faults and flaws|how can I tell that it has gone off|it smells bad|it doesn’t taste right|is it still OK to drink|it smells funny|I can’t tell whether it’s off or I just don’t like it|what does spoiled wine taste like|I drank some that tasted wrong, will I be ill|how do I check a bottle before serving it|something seems off about this one|should I pour it down the sink|it tastes like metal or has a film on top|how would I know if it has turned|it tastes funky, should I dump it|is it supposed to taste like this|it tastes metallic, like pennies|the wine that I just opened tastes sour, is it bad or is that normal|can wine go bad, and how can I tell',
    keywords:
      'bad gone wrong weird odd strange funny faulty flawed spoil signs tell poisoning rancid dodgy iffy suspicious metallic pennies coins',
  },
  {
    id: 'corked',
    title: 'Wet cardboard: corked wine',
    paragraphs: [
      'A smell of wet cardboard, wet dog or a damp basement usually means that the wine is corked. A compound called TCA, usually from the cork, has muffled its fruit. It’s harmless, but air and cooking won’t fix it.',
      'Put the cork back and return the bottle; shops and restaurants normally replace it. Only a few bottles in a hundred have it, so another of the same wine will probably be fine.',
    ],
    phrasings:
      'my wine smells like wet cardboard|what does corked mean|smells musty, moldy or like mildew|smells like a damp basement, wet dog or old newspaper|what is cork taint or TCA|smells like old gym socks|how do I know if a wine is corked|it smells like laundry left in the machine|it smells like my grandma’s basement|it reeks of a soggy box|it smells like an old, damp towel|someone sniffed it and said that it was corked|it tastes moldy and dull|it smells like a flooded basement|how common is corked wine',
    keywords:
      'corked taint cardboard paper newspaper soggy wet musty dank basement cellar dog socks towel rag dishcloth attic books smell laundry mop sponge cave stale mildewy fusty carpet sneakers shoes feet locker library closet',
  },
  {
    id: 'oxidized',
    title: 'Brown and flat: oxidized wine',
    paragraphs: [
      'Too much air turns a white deep gold and a red brownish, and makes both taste flat, nutty or like a bruised apple. It’s harmless, and can’t be undone. Return a young bottle that is like this when you open it.',
      'An old red naturally turns brick-colored, and tawny Port and many Sherries are nutty on purpose.',
    ],
    phrasings:
      'why has my wine turned brown|what does oxidized mean|white wine looks dark yellow or orange|tastes like Sherry or bruised apples|tastes flat, stale and dull|the color changed|it tastes tired and lifeless|it tastes like cider|my white is the color of apple juice|the red looks like rust or tea|it tastes like an apple that was cut and left out|it has gone a deep golden shade and tastes of nuts|the fruit has gone and it looks muddy brown|my rosé has turned orange|my red has gone brownish and tastes like raisins|my white is the color of whiskey|it has turned kind of orange now|my rosé has gone orange|my wine smells like Sherry',
    keywords:
      'oxidized oxidised oxidation brown brownish amber rusty brick gold darker turned gone color nutty apple golden yellow copper raisins prunes',
  },
  {
    id: 'vinegar',
    title: 'Vinegar or nail polish',
    paragraphs: [
      'A sharp smell of vinegar or nail polish remover comes from microbes that work on wine when it meets air. Wine vinegar is made that way on purpose. It’s common in a bottle that has been open too long. A sip won’t hurt you, but it won’t recover, so don’t cook with it either.',
      'If you have only just opened the bottle, take it back.',
    ],
    phrasings:
      'my wine tastes like vinegar|smells like nail polish remover, acetone or paint thinner|wine went sour|what is volatile acidity|smells like glue or chemicals|vinegary and sharp|it smells like salad dressing|it smells like a nail salon|it tastes like pickle juice|the smell is so sharp that it stings my nose|it smells like paint or a marker pen|it smells like nail polish|is wine vinegar just old wine',
    keywords:
      'vinegar vinegary pickle balsamic dressing acetone nail varnish solvent salon paint glue marker remover thinner nailpolish sauerkraut turpentine',
  },
  {
    id: 'rotten-eggs',
    title: 'Rotten eggs or struck matches',
    paragraphs: [
      'A whiff of egg, rubber, cabbage or struck match is called reduction. It comes from sulfur compounds that form when wine gets very little air, and it’s harmless.',
      'Swirl hard, or pour the wine into a jug and wait 15 minutes. It often clears. If it doesn’t, return the bottle.',
    ],
    phrasings:
      'my wine smells like rotten eggs|smells of sulfur or a burnt match|smells like rubber, cabbage, onion or garlic|stinks like a fart, skunk or sewer|what is reduction or reductive|it smells like someone passed gas|it smells like drains when I unscrew it|it smells like fireworks or a match that was just lit|it stinks of burnt tires|it smells like boiled vegetables',
    keywords:
      'egg eggy rotten sulfur sulphur match rubber tire drain sewage cabbage smell fart fireworks gunpowder skunk farts farty sewer toilet onion garlic matches',
  },
  {
    id: 'barnyard',
    title: 'Barnyard and other funky smells',
    paragraphs: [
      'A smell of stables, sweaty leather or adhesive bandages comes from a wild yeast, Brettanomyces, or “brett”. It’s harmless. Some people enjoy a little; if it hides the fruit, you can return the bottle.',
      'Some odd smells belong to the grape: gasoline in Riesling, green pepper in Cabernet, and even cat pee in Sauvignon Blanc.',
    ],
    phrasings:
      'my wine smells like a barn, horse, farm or manure|smells like Band-Aids|what is brett|what does funky mean|Riesling smells like petrol or gasoline|Sauvignon Blanc smells like cat pee|it smells like a petting zoo|it smells like a cow shed or hay|it smells like a sweaty saddle|it smells like a first aid kit|my white smells like a litter box|it smells like a gas station',
    keywords:
      'barn barnyard farm farmyard horse stable manure poop sweaty bandaid plaster medicinal funk petrol gas kerosene diesel urine smell zoo cow goat sheep hay saddle litter dung animal pig fertilizer compost poo cattle ranch wool',
  },
  {
    id: 'sediment',
    title: 'Sediment in the bottle',
    paragraphs: [
      'Dark grit at the bottom is natural: color and tannin settle out of older or unfiltered reds. It’s harmless, and no sign of a bad wine, though it feels sandy.',
      'Shaking does a still wine no harm, but stirs this up. Stand the bottle up for a few hours, pour slowly and leave the last half inch.',
    ],
    phrasings:
      'what is the stuff at the bottom of my bottle|gritty sludge, gunk or residue in my glass|is sediment safe to drink|black specks, flakes or particles in red wine|dregs like sand or coffee grounds|dark stuff left in the last glass|something solid in the bottom|there’s mud at the bottom of my glass|the last mouthful was full of grit|dark flakes are stuck to the inside of the bottle|purple gunk came out with the last pour|there’s a crust along one side of the bottle|it looks like dirt has settled in it|there is sludge in the last glass|there are little floaty bits in it|is it bad to shake wine',
    keywords:
      'sediment grit bottom bits dark black dregs deposit powder dirt silt crud last mud crust settled grounds goo sludgy crunchy slime pulp',
  },
  {
    id: 'crystals',
    title: 'Crystals that look like glass',
    paragraphs: [
      'Small crystals on the cork or in the bottom of the glass are tartrates, the same thing as cream of tartar. They form from the grape’s own acid when wine gets cold. They are harmless, and don’t change the taste.',
      'They dissolve in hot water, which glass won’t. If the bottle itself is chipped, don’t drink from it.',
    ],
    phrasings:
      'there are crystals in my wine|looks like shards of glass in white wine|sugar or salt on the cork|what are wine diamonds or tartrates|sparkly clear bits|white stuff at the bottom of a chilled bottle|is that broken glass in my wine|it looks like tiny bits of glass in my white|the underside of the cork is glittery|crunchy, clear grains like salt at the bottom|something like rock sugar formed after it was in the fridge|it looks like ice but doesn’t melt|my wine has little flakes floating in it|what are the white flaky things on the cork',
    keywords:
      'crystal shards tartrate diamonds sparkly glitter shiny salt granules tiny underside crunchy gems splinters',
  },
  {
    id: 'cloudy',
    title: 'Cloudy wine',
    paragraphs: [
      'Haze is normal in unfiltered, natural and orange wines, in the fizz called pét-nat, and in an old red that was shaken. It’s harmless yeast and grape solids.',
      'If a wine that should be clear has turned cloudy and also smells sour or fizzes, it has spoiled. Take it back.',
    ],
    phrasings:
      'why is my wine cloudy|is hazy or murky wine safe|what does unfiltered mean|wine isn’t clear, looks foggy|it looks misty and I can’t see through it|it looks like dishwater|it isn’t see-through, is that normal|it looks like unfiltered apple juice|it was clear when I bought it and now it’s milky|I can’t see through my white wine',
    keywords: 'cloudy opaque milky unfiltered transparent misty',
  },
  {
    id: 'unexpected-fizz',
    title: 'Fizz in a wine that shouldn’t sparkle',
    paragraphs: [
      'A light prickle is deliberate in Vinho Verde and some young whites and rosés, and Lambrusco is a red that is meant to sparkle. A little foam that fades after pouring is only air.',
      'In an ordinary red, fizz with a sour or yeasty taste means that it began to ferment again in the bottle. It won’t harm you. Swirl it, and if it still tastes wrong, return it.',
    ],
    phrasings:
      'why is my red wine fizzy|still wine has bubbles but isn’t supposed to|tingly, prickly or carbonated on my tongue|slightly spritzy when it shouldn’t be sparkling|refermented|my red tingles like soda|it prickles on my tongue but it isn’t Champagne|there are tiny bubbles in an ordinary white|a regular bottle hissed and popped when I opened it|it feels like popping candy|it’s fizzy but it’s not supposed to be, is that safe|there is foam on my red after pouring|my glass has little bubbles on the side but it’s not sparkling',
    keywords: 'bubbles unexpected slightly normal regular still red prickle hiss foamy',
  },
  {
    id: 'moldy-cork',
    title: 'Mold or stains on the cork',
    paragraphs: [
      'Mold on top of the cork, under the foil, comes from damp storage and rarely touches the wine. Wipe the rim with a clean, damp cloth before and after you pull the cork.',
      'A cork that is soaked all the way through may have let air in, so taste before you serve.',
    ],
    phrasings:
      'there is mold on top of the cork|fuzzy or black stuff under the foil|the cork is wet and soaked through|cork looks dirty or stained|I peeled off the foil and found green fuzz|something furry is growing on top of the cork|there’s white or black crud under the wrapper|the wine has crept all the way up the cork|is it safe to drink wine with a moldy cork',
    keywords: 'mold cork foil capsule green soaked fuzz growing',
  },
  {
    id: 'raised-cork',
    title: 'A raised or leaking cork',
    paragraphs: [
      'A cork that has pushed up, or a sticky trail under the foil, usually means that the bottle got hot or froze. Air may have got in, so open it soon.',
      'It’s safe to taste. If it seems fresh, enjoy it; if it’s flat, stewed or sour, return it or pour it away.',
    ],
    phrasings:
      'the cork is pushed up|the cork is sticking out of the bottle|my bottle is leaking|wine is seeping through the cork|the top of the bottle is sticky|the cork is bulging',
    keywords: 'leak seep bulge raised protruding',
  },
  {
    id: 'returning-wine',
    title: 'Returning a bottle to the shop',
    paragraphs: [
      'Most shops replace or refund a faulty bottle, where local law allows. Put the cork back, leave the wine in it, and bring it with the receipt within a day or two.',
      'Simply not liking a wine isn’t usually grounds for a refund, but tell them anyway: it helps them to pick your next one.',
    ],
    phrasings:
      'can I return wine to the store|get a refund or my money back for a bad bottle|will the shop exchange an opened bottle|take it back to the supermarket|I bought a bottle and it’s off|the bottle I bought yesterday is undrinkable, will they swap it|will the store take it back after I’ve opened it|I paid $30 and it’s faulty, am I stuck with it|do I need the receipt|can I get a refund if I just didn’t like it|can I return wine if I don’t like it|can I return a bottle that tastes bad',
    keywords: 'return refund exchange receipt back shop store replace credit reimburse',
  },
];
