import type { ArticleRow } from '../articleRow';

export const SERVING_ROWS: ArticleRow[] = [
  {
    id: 'temperature',
    title: 'Serving temperatures',
    paragraphs: [
      'Serve sparkling wine at about 45°F (7°C), whites and rosés at 45–55°F (7–13°C), light reds at 55°F (13°C) and bold reds at 60–65°F (16–18°C).',
      'With no thermometer: give sparkling wine three hours in the fridge, whites and rosés two, and reds 20 minutes. If a wine tastes of little, it’s too cold, so cup the glass in your hands.',
    ],
    phrasings:
      'what temperature should wine be served at|how cold should white wine be|how long should I chill it in the fridge before serving|should rosé be served cold|which wines are served chilled|how many degrees|do I drink it warm or cold|does white wine go in the fridge|how warm should it be|when do I take it out of the fridge|how do I serve white wine|should white wine be ice cold|do I put this white in the fridge before we drink it|guests come at seven, when does it go in the fridge|is the pink one meant to be drunk cold|which ones go in the fridge and which stay out|how cold should bubbly be|does it need chilling first|can I drink white wine warm|does white need to be in the fridge before it’s opened|how long before dinner should the white go in to cool|should Pinot Grigio be fridge cold|what temperature for red wine|do you chill rosé|how cold is too cold for white|do I put Prosecco in the fridge before opening it|does wine go in the fridge or not',
    keywords: 'temperature temp degrees fahrenheit celsius serve chill ideal rose',
  },
  {
    id: 'chilling-red',
    title: 'Chilling red wine',
    paragraphs: [
      'Most reds taste best a little cooler than a modern room, so 20 minutes in the fridge helps. Too warm, they taste heavy and alcoholic.',
      'Light reds such as Beaujolais and Pinot Noir are lovely after 45 minutes, and Lambrusco is best cold. Go easy with Cabernet and other firm reds, because cold makes them taste harsher.',
    ],
    phrasings:
      'should red wine be chilled|can I put red wine in the fridge|is red served at room temperature|is it OK to drink red wine cold|do you refrigerate Pinot Noir or Merlot|which reds are good chilled in summer|do reds belong in the fridge|is it wrong to keep red wine in the refrigerator|how do I serve red wine|I like my red cold and people tell me off|someone laughed at me for keeping Merlot in the fridge|my apartment is hot and the red tastes like soup|the restaurant brought a red in an ice bucket|does room temperature mean my warm living room|the bar served my red cold, was that a mistake|is it a sin to refrigerate red|I prefer my Malbec cold|are you not supposed to chill red|what is a chillable red',
    keywords: 'red chill fridge room warm temperature',
  },
  {
    id: 'quick-chill',
    title: 'Chilling a bottle fast',
    paragraphs: [
      'Sink the bottle in a bucket of half ice and half water, add a handful of salt and turn it now and then. It will be cold in about 15 minutes.',
      'The freezer takes 30 to 40 minutes. Set a timer, because a forgotten bottle can push out its cork or crack. Keep sparkling wine out of the freezer, where it can burst.',
    ],
    phrasings:
      'how do I chill wine quickly|fastest way to cool a warm bottle|guests arrive in ten minutes and the wine is warm|can I put wine in the freezer to get it cold|need it cold in a hurry, last minute|how to use an ice bucket|I forgot to chill it|the white is still warm|no time to chill it|people are almost here and the bottle has been on the counter|I just bought it off the shelf and want it cold now|does wrapping it in a wet paper towel work|how long can it go in the freezer|do I put Prosecco in the freezer or the fridge|I need it cold in 15 minutes|I forgot to put the white in and they’re on their way|people arrive in 20 minutes and the rosé is room temperature|how do I keep a bottle cold at the table|how long do I leave it in the freezer',
    keywords:
      'quick chill minutes min speed rush emergency bucket soon arriving lukewarm instantly',
  },
  {
    id: 'too-cold',
    title: 'Warming a wine that is too cold',
    paragraphs: [
      'To warm a wine, pour it into glasses and cup them in your hands, or stand the bottle in lukewarm water for five minutes. Left on the counter, a red from the fridge is ready in about half an hour.',
      'Keep it away from the stove, the radiator and the microwave, which easily overshoot.',
    ],
    phrasings:
      'my red is too cold, how do I warm it up|can I microwave wine|how do I bring it up to room temperature quickly|the red just came out of the fridge|the red is ice cold and dinner is ready|how long does it take to warm up|how early should I take red out of the fridge|do I have to let it warm back up',
    keywords: 'microwave warm',
  },
  {
    id: 'ice-in-wine',
    title: 'Ice in wine',
    paragraphs: [
      'It’s your glass, so add ice if you like it. It waters the wine down as it melts, which suits a simple white, rosé or Prosecco better than a special bottle.',
      'Frozen grapes chill a glass without diluting it.',
    ],
    phrasings:
      'can I put ice cubes in my wine|is it wrong or tacky to add ice|wine on the rocks|keep my glass cold without watering it down|my mom drops cubes in her glass, is that allowed|will people judge me if I ask for ice|does ice ruin it|my glass gets warm in the sun|can I use frozen grapes to keep it cool|is it weird to put ice in red wine|is rosé served with ice|is it OK to ask for ice at a restaurant',
    keywords: 'ice cubes rocks dilute faux pas sin classless',
  },
  {
    id: 'breathing',
    title: 'Letting wine breathe',
    paragraphs: [
      'Air can soften a young, mouth-drying red and clear a stuffy smell. Most everyday wine doesn’t need it. Just pulling the cork does very little, because the neck is so narrow.',
      'Taste first. If it seems harsh or has little scent, pour it into glasses or a jug and wait 20 to 30 minutes. An aerator does a similar job as you pour.',
    ],
    phrasings:
      'does wine need to breathe|what does letting it breathe mean|how long should I open it before drinking|do aerators work|should I let red wine sit or air out first|what does aerate or open up mean|can I drink it straight away after opening|do I have to wait before pouring|does leaving the bottle open for a while do anything|why do people open red wine early|let it stand|someone opened it and said that we had to wait half an hour|why leave it sitting uncorked before dinner|what is the gadget that gurgles when you pour through it|it tasted better after an hour in the glass|does air really change the taste|does white need airing too|why do people open it and then not drink it for a bit|are those pour-through gizmos a gimmick|what does it mean that a wine needs time|when should I open a bottle before dinner',
    keywords:
      'breathe air aerate aerator oxygen sit rest early ahead advance wait beforehand hour spout funnel gurgle gizmo gimmick',
  },
  {
    id: 'opening-ahead',
    title: 'Opening bottles in advance',
    paragraphs: [
      'Most wine can be opened just before you pour it. To save work, you can open reds, whites and rosés a few hours ahead, or the night before: taste each, close it again and keep it in the fridge. Take reds out half an hour before serving.',
      'Open sparkling wine, and any very old bottle, at the last moment.',
    ],
    phrasings:
      'can I open them the night before|can I open the bottles in advance|how far ahead can I open wine for a party|should I open it before guests arrive|when should I open the bottle for dinner',
    keywords: 'advance ahead beforehand',
  },
  {
    id: 'decanting',
    title: 'Decanting',
    paragraphs: [
      'Decanting is pouring wine into another vessel, to give it air or to leave sediment behind. Any clean jug will do. A young, bold red can take an hour; most wines need none.',
      'Stand an old red upright for a day, pour slowly just before serving, and stop when the sediment reaches the neck. Pour leftovers back into the bottle, and never store wine in lead crystal, because lead seeps into it.',
    ],
    phrasings:
      'what is a decanter for|do I need to decant|how long should I decant|how do I decant an old bottle|which wines need decanting|why pour wine into a carafe, pitcher or glass jug|what does decanting do|is decanting necessary|does every wine benefit from decanting|why do people tip the whole bottle into a glass vase|I was given a big glass thing with a wide bottom and a long neck|the waiter poured it into another container first|should I decant a cheap red|can I use an ordinary water jug|is it OK to serve straight from the bottle|what is the fancy glass jug for|I got a giant glass genie bottle as a present|can I leave wine in a decanter overnight|do white wines need decanting',
    keywords: 'decant decanter jug vase vessel container flask carafe pitcher transfer beaker',
  },
  {
    id: 'glasses',
    title: 'Which glass to use',
    paragraphs: [
      'One clear, medium-sized glass that narrows toward the top suits every wine, sparkling included. The shape gathers the scent. Red-wine glasses are just larger, and tall, narrow flutes keep bubbles longer.',
      'Stemless glasses, tumblers and even mugs are fine. Nobody needs a set for each grape.',
    ],
    phrasings:
      'do I need different glasses for red and white|does the glass shape matter|what wine glasses should I buy|are stemless glasses OK|flute or coupe for Champagne|can I drink wine from a mug or plastic cup|glassware|does it matter what I drink it out of|are bigger, thinner or more expensive glasses better|does the glass make a difference|I only own mugs and water glasses|are those huge balloon glasses any better|why are some glasses fat and others tall and skinny|can I serve it in jam jars or paper cups|I have no flutes for the Prosecco|I’m buying my first set of glasses|do I need special wine glasses|can I serve Champagne in normal wine glasses|are expensive glasses worth it|which glass is for red and which for white|all I have is mason jars|why are wine glasses so big|does the glass change the taste|is it OK to use a regular cup|what is the best glass for red wine|I don’t own any wine glasses',
    keywords:
      'glassware shape stemware stemless flute coupe goblet tumbler cup mug crystal riedel special separate type set balloon jar solo fishbowl',
  },
  {
    id: 'holding-a-glass',
    title: 'Holding a glass',
    paragraphs: [
      'Hold a wine glass by the stem, between your thumb and first two fingers. That keeps the wine cool and the bowl free of fingerprints.',
      'With a stemless glass, hold it low and set it down between sips. Nobody will mind either way.',
    ],
    phrasings:
      'how do I hold a wine glass|stem or bowl|why do wine glasses have stems|proper way to grip the glass|where do my fingers go|someone told me off for cupping the round part|do I pick it up by the long, thin part|am I holding it wrong|why do people hold it by the stick|does my hand warm it up|do I grab it by the skinny bit|how do I hold a Champagne flute',
    keywords: 'hold stem bowl base fingers hand grab palm cradle pinky skinny',
  },
  {
    id: 'pouring',
    title: 'How much to pour',
    paragraphs: [
      'A standard pour is 5 ounces (150 ml), which reaches about the widest part of most glasses. The space above it is for swirling and smelling.',
      'Hold the bottle by its lower half, and to avoid drips, give it a small twist as you lift it. Serve your guests first, and ask before topping up.',
    ],
    phrasings:
      'how full should I fill a wine glass|what is a standard pour or serving size|how many ounces are in a glass|how do I pour without dripping|why do restaurants fill the glass so little|what is the right way to pour|how much goes in a glass|how big is a normal glass of wine|how much is one glass|I fill it to the top and people stare|why is the glass mostly empty when they serve it|how high up the glass should it come|it dribbles down the bottle whenever I serve|when do I stop pouring|who gets served first|the restaurant’s pour looked stingy|how much is one serving supposed to be|how do I hold the bottle when pouring|do I pour for women first',
    keywords: 'pour fill ounces oz ml serving portion brim high halfway drip',
  },
  {
    id: 'glasses-per-bottle',
    title: 'Glasses in a bottle',
    paragraphs: [
      'A standard bottle holds 750 ml, about 25 ounces. That is five glasses of 5 ounces, six flutes of sparkling wine, or twelve small tastes.',
      'A magnum holds ten glasses, and a 3-liter box holds twenty.',
    ],
    phrasings:
      'how many glasses are in a bottle|how many servings or drinks per bottle|how many people does one bottle serve|how much wine is in a bottle|how many ml or ounces in a bottle|will one bottle stretch to four of us|if two of us split a bottle, how many drinks is that each|how many pours do I get out of one|how many cups are in 750 ml|how far does a bottle go|will one bottle cover three people|how many oz in a bottle',
    keywords: 'many glasses servings pours bottle per yield liter',
  },
  {
    id: 'glass-sizes',
    title: 'Small, medium and large glasses',
    paragraphs: [
      'On a US menu, 5 or 6 ounces is a regular glass and 9 ounces a large one. In the UK, small is 125 ml, medium 175 ml and large 250 ml.',
      'A large glass is about a third of a bottle. At 13% alcohol, 175 ml has 2.3 UK units, and a bottle nearly 10.',
    ],
    phrasings:
      'should I get the 6 oz or the 9 oz|the bartender asked small or large|how big is a large glass in a pub|how many units are in a glass or a bottle|what do 125, 175 and 250 ml mean|they asked 6 or 9 ounces',
    keywords: 'oz units large medium',
  },
  {
    id: 'serving-order',
    title: 'Which wine to serve first',
    paragraphs: [
      'Go from light to heavy and from dry to sweet: sparkling, then whites, rosé, light reds, bold reds and finally dessert wine. That way no wine is drowned out by the one before.',
      'Offer sparkling or white as guests arrive, and pour the rest with the meal. You can keep the same glass. Just empty it before the next wine.',
    ],
    phrasings:
      'what order should wines be served in|white before red|which bottle goes first at dinner|do I need a new glass or rinse it when switching wines|sequence for several wines|which do we drink first|can I go back to white after red|we have a white, a red and a fizz, which comes first|I’m opening three different bottles tonight, where do I begin|do I start with the light one or the heavy one|does the sweet one go last|do guests need a clean glass for the next bottle|should I rinse my glass between wines|do I serve red or white first|do I serve wine before dinner or with it',
    keywords: 'order sequence first before after progression courses switch multiple',
  },
  {
    id: 'mixing-wines',
    title: 'Switching and mixing drinks',
    paragraphs: [
      'There’s no good evidence that switching between red, white and beer, in any order, worsens a hangover. The total amount of alcohol is what counts, and mixing makes it easy to lose track.',
      'You can also pour two wines into one glass. Red and white turn pink, but rarely taste as good as a rosé.',
    ],
    phrasings:
      'can I drink red and white on the same night|can I pour two different wines together|is it bad to switch from beer to wine|is beer before wine true|can I mix red and white to make rosé|can I have wine after vodka or cocktails|does mixing grape and grain make you sick|can I combine two leftover bottles|can I go from tequila to wine|will switching from white to red make me sick|why do people say not to mix wine and beer',
    keywords: 'mix switch combine together',
  },
  {
    id: 'cleaning-glasses',
    title: 'Cleaning glasses and decanters',
    paragraphs: [
      'Rinse soon after use, wash with hot water and a little unscented soap, and dry with a lint-free cloth. Hold the bowl as you dry: twisting it against the base can snap the stem. Sturdy glasses can go in the dishwasher.',
      'For a cloudy glass or a stained decanter, soak it in white vinegar and rinse well.',
    ],
    phrasings:
      'how do I wash wine glasses|can wine glasses go in the dishwasher|how to clean a decanter|water spots and film on glasses|polish glassware|my glasses come out streaky and foggy|I can’t get my hand inside the decanter to scrub it|I keep snapping stems while washing up|there’s a purple ring in my carafe|my glasses smell of the cupboard',
    keywords: 'wash dishwasher soap polish spots smudges scrub streaky limescale sponge',
  },
  {
    id: 'spritzers',
    title: 'Spritzers, mimosas and other mixes',
    paragraphs: [
      'Mixing wine is an old habit, and an inexpensive bottle is best for it. A spritzer is white wine with soda water. A mimosa is half orange juice and half Cava or Prosecco, and a bottle makes about eight. An Aperol spritz is three parts Prosecco, two of Aperol and one of soda.',
      'A kir royale is dry sparkling wine with blackcurrant liqueur. In Spain, red wine is mixed with lemon soda or cola.',
    ],
    phrasings:
      'can I mix wine with soda, Sprite or Coke|what is a spritzer|best bubbly for mimosas at brunch|how do I make an Aperol spritz or Bellini|wine cocktails|is it a crime to add lemonade|can I top it up with sparkling water|what can I mix it with to make it weaker|the orange drink that everyone has in Italy|Champagne with orange juice|is red wine with cola a real thing|can I water it down|can I cut it with 7Up|is it OK to add seltzer or ginger ale|what do I need for mimosas|how many bottles for mimosas|what is in a kir royale',
    keywords:
      'mix mixer spritz spritzer mimosa bellini kir cocktail soda lemonade cola tonic juice dilute 7Up seltzer Fanta Aperol kalimotxo',
  },
  {
    id: 'disliked-bottle',
    title: 'A bottle that you don’t like',
    paragraphs: [
      'Chill it if it’s too sweet or too strong. Give it half an hour in a jug if it’s harsh, and try it with cheese or something salty if it’s bitter or sour.',
      'If that fails, mix it with lemon soda, make sangria, or cook with it if it’s dry. A bottle that smells musty or of vinegar is faulty, so take it back instead.',
    ],
    phrasings:
      'what to do with a bottle I don’t like|I bought a bottle and hated it|how can I make cheap wine taste better|can I fix a wine that is too sweet or too dry|I opened one that I can’t stand and don’t want to waste it|can I add sugar to it|how do I use up wine that nobody wants to drink|this bottle is gross but I paid for it, any way to save it|I opened something too dry, can I doctor it|how do I make it less bitter or sweeter|I bought a cheap bottle and it tastes like cough syrup',
    keywords: 'rescue fix salvage waste improve sweeten',
  },
  {
    id: 'leftover-uses',
    title: 'Using up leftover wine',
    paragraphs: [
      'Add leftover wine to a stew, a pasta sauce or a risotto, or freeze it in an ice cube tray, where it keeps for about three months. Flat sparkling wine cooks like any dry white.',
      'While it still tastes fresh, it also makes sangria, a spritzer or mulled wine. Once it smells of vinegar, pour it down the sink, not on your plants.',
    ],
    phrasings:
      'what can I do with leftover wine|how do I use up old wine|what can I do with flat Champagne|I hate to waste half a bottle|can I pour old wine on my plants|any uses for wine that is past it|I have a third of a bottle going stale, any ideas|can I make ice cubes out of it|can flat Prosecco be used for anything',
    keywords: 'leftover uses waste plants',
  },
  {
    id: 'sangria',
    title: 'Sangria',
    paragraphs: [
      'Use an inexpensive, fruity red such as Garnacha or young Tempranillo. For each bottle add a sliced orange and apple, two tablespoons of sugar and, if you like, a splash of brandy.',
      'Chill it for at least two hours, then serve over ice with soda water. For white sangria, use Pinot Grigio and peaches.',
    ],
    phrasings:
      'what wine is best for sangria|how do I make sangria|sangria recipe|wine punch with fruit in a pitcher|that Spanish drink with chopped fruit floating in it|a big jug of wine with oranges and apples for a party|the fruity pitcher that we had in Spain|which cheap red for a fruit punch',
    keywords: 'sangria punch',
  },
  {
    id: 'frose',
    title: 'Frosé and wine slushies',
    paragraphs: [
      'Freeze a bottle’s worth of fruity rosé in a shallow dish for six hours or more. Then blend it with a cup of strawberries, a little sugar and a squeeze of lemon.',
      'White wine works the same way with peaches. Never freeze it in the bottle, which can crack.',
    ],
    phrasings: 'how do I make frosé|can I make a wine slushie|frozen wine drinks',
    keywords: 'frose slushie blender',
  },
  {
    id: 'mulled-wine',
    title: 'Mulled wine',
    paragraphs: [
      'Choose an inexpensive, fruity red such as Merlot, Garnacha or Zinfandel. Warm a bottle with a sliced orange, two cinnamon sticks, a few cloves and three tablespoons of sugar or honey.',
      'Keep it below a simmer for 15 minutes. It is still alcoholic when you serve it.',
    ],
    phrasings:
      'what wine should I use for mulled wine|how to make hot spiced wine|Glühwein or glögg recipe|can I heat wine up and drink it warm in winter|the hot drink from Christmas markets|warm red with spices and orange on the stove|something steaming in a mug for a cold night|can I make it in a slow cooker',
    keywords: 'mulled mull spiced cinnamon cloves gluhwein',
  },
];
