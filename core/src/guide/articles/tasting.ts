import type { ArticleRow } from '../articleRow';

export const TASTING_ROWS: ArticleRow[] = [
  {
    id: 'how-to-taste',
    title: 'How to taste wine',
    paragraphs: [
      'Look at it, give it a swirl, sniff, then take a small sip and hold it for a moment. Ask four things. Is it sweet? Does my mouth water? Do my gums feel dry? Is it light or heavy?',
      'Then ask the one that counts: would I like another glass? That is all that tasting is.',
    ],
    phrasings:
      'how do I taste wine properly|steps of wine tasting|what am I supposed to notice or look for when I sip|how to taste like a pro|right way to drink wine|why do people slurp or swish wine in their mouth|am I drinking it wrong|what are people doing when they look, sniff and sip|I just gulp it, what am I missing|why do people hold the glass up to the light|someone was sucking air through it and making noises|what should I pay attention to while drinking|should I hold it in my mouth before swallowing|what is the routine that people do before they swallow|what am I meant to be doing when I taste it|should I sip it or can I chug it|how do I taste wine like I know what I’m doing',
    keywords:
      'tasting technique sip steps method gargle chew swish slurp evaluate appreciate professional expert properly correctly gulp noises savor attention routine sound',
  },
  {
    id: 'swirling',
    title: 'Why people swirl and sniff',
    paragraphs: [
      'Most of flavor is smell, and swirling lifts more of the wine’s scent into the glass. Keep the base on the table and draw a few small circles, then take a short sniff.',
      'Fill the glass only a third, so that nothing spills. Sparkling wine needs no swirl, because the bubbles do the work.',
    ],
    phrasings:
      'why do people swirl wine|what is the point of spinning or twirling the glass|how to swirl without spilling|why smell wine before drinking|why stick your nose in the glass|what are nose, aroma and bouquet|am I meant to move it around in the glass|what does swirling do|people keep spinning their glass in circles, is it for show|why does everyone wave the glass about before sipping|my date kept sloshing it around and sniffing it|why do they bury their nose in it|does twirling change the taste|do I swirl white or Champagne|is swishing it around in the glass just showing off|why do people smell their wine|which direction do I swirl|what am I smelling for',
    keywords:
      'swirl slosh swish shake rotate circles whirl wiggle round around smell nose inhale pretentious',
  },
  {
    id: 'dry',
    title: 'What “dry” means',
    paragraphs: [
      'Dry means not sweet: the yeast has turned nearly all of the grape sugar into alcohol. Most wine is dry, even when it smells of ripe fruit. Off-dry or semi-dry means just a little sweet.',
      'The drying feel that some reds leave on your gums is something else, called tannin.',
    ],
    phrasings:
      'what does dry mean|what is a dry wine|how can a liquid be dry|difference between dry and sweet|what is off-dry or semi-dry|opposite of sweet|the waiter asked if I want it dry|they asked dry or sweet and I had no idea|it’s a drink, how is it not wet|what does it mean when a wine is described as dry|does dry mean no sugar|what is the word for not sweet|what does medium dry mean|they asked if I like it dry and I just nodded|is dry the opposite of sweet|does dry mean that it dries your mouth',
    keywords: 'dry dryness wet bone',
  },
  {
    id: 'tannin',
    title: 'Tannin: why red wine dries your mouth',
    paragraphs: [
      'Tannin is the drying, slightly bitter grip that you also get from strong black tea. It clings to the proteins that make saliva slippery, so your mouth feels rough. It comes from grape skins, seeds and oak barrels, so it’s mostly found in reds. It isn’t a fault, and it softens with age.',
      'Cabernet and Barolo have a lot; Pinot Noir and Beaujolais have little. Steak, cheese or anything salty makes it feel gentler.',
    ],
    phrasings:
      'what are tannins|why does red wine make my mouth feel dry|my tongue feels fuzzy, rough or like sandpaper|why is red wine bitter|what does tannic or astringent mean|chalky cotton mouth puckering gums|what is grip or structure|why does my mouth feel weird after red wine|it feels like I licked a tea bag|red sucks all the spit out of my mouth|my teeth feel like they’re wearing sweaters|my cheeks stick to my teeth after a sip|why am I thirstier after a sip of red|that rough, scratchy feeling on my tongue|it leaves a bitter, chalky film|like biting an unripe banana|my gums feel stripped after red|it feels like oversteeped tea|are tannins bad|it feels like I ate a cotton ball|does white wine have tannins|which wines have the most or the least tannin|what is the word for when wine dries out your mouth',
    keywords:
      'tannin tanin mouth tongue gums drying dries parched furry fuzzy desert sticky suck moisture saliva tea grippy chewy thirsty coating sandpaper chalky cottonmouth rough scratchy dried dryness shrivel chalk cotton sahara stripped leathery gritty puckering',
  },
  {
    id: 'acidity',
    title: 'Acidity: why wine tastes tart',
    paragraphs: [
      'Acidity is the tartness that makes your mouth water, as lemonade does. It keeps wine fresh and helps it with food. People call a wine with plenty of it crisp, bright or zesty, and one with too little flabby.',
      'Sauvignon Blanc, Riesling and Chianti are high in it. For something softer, try Viognier, oaked Chardonnay or Merlot.',
    ],
    phrasings:
      'what is acidity|why does wine taste sour or tart|what does crisp mean|what do bright, zesty and racy mean|why does my mouth water|which wines are low in acid|least acidic wine|what is flabby|it makes me wince|why is white wine so sharp|it’s like sucking on a lemon|the sides of my jaw tingle and I drool|this white is so tangy that I squint|it has a sharp, sour bite like a green apple|what is that mouthwatering zing|is it supposed to be this sour|it makes my face scrunch up like sour candy|white makes my cheeks tingle and my mouth water|people say bright, is that about color',
    keywords:
      'acidity sour tart lemon lemony citrus pucker salivate drool jaw crisp zing zippy fresh lime grapefruit mouthwatering squint puckery warhead scrunch wince zingy',
  },
  {
    id: 'body',
    title: 'Body: light, medium and full',
    paragraphs: [
      'Body is how heavy a wine feels in your mouth. Think of skim milk (light), whole milk (medium) and cream (full). It says nothing about quality.',
      'Alcohol is the best clue on the label. Under 12.5% is usually light, as Pinot Grigio is. From 14% it’s usually full, or bold, as Shiraz and Napa Cabernet are.',
    ],
    phrasings:
      'what does full-bodied mean|what is body in wine|light-bodied versus medium-bodied|what makes a wine bold, big or heavy|what is mouthfeel or weight|what do people mean by a heavy or light wine|some feel thick and others feel like water|why does one feel heavier in my mouth than another|the waiter asked if I want something light or full|what do they mean by a big red|it tastes thin and watered down|what is medium-bodied|what do people mean when they call a wine heavy|what does bold mean',
    keywords:
      'body bodied full heavy thick thin watery light bold robust rich weight big dense syrupy heft',
  },
  {
    id: 'fruity-or-sweet',
    title: 'Fruity isn’t the same as sweet',
    paragraphs: [
      'Fruity describes a smell and flavor; sweet means that there is sugar. A Malbec can be full of ripe plum and still be dry. Fruit-forward means that fruit is the first thing you notice, and jammy that it seems cooked.',
      'To tell them apart, pinch your nose and sip. Sweetness stays, and fruitiness disappears.',
    ],
    phrasings:
      'is fruity the same as sweet|what does fruit-forward mean|what does jammy mean|why does a dry wine smell sweet|can a wine be dry and fruity|it smells like berries but has no sweetness|I asked for fruity and it wasn’t sweet|it tastes sweet to me but they insist that it’s dry|does fruity mean that it has sugar|is fruity wine always sugary|it smells like jam but there is no sweetness',
    keywords: 'fruity fruitiness jam ripe forward',
  },
  {
    id: 'flavor-notes',
    title: 'Why wine tastes of cherry or vanilla',
    paragraphs: [
      'Ordinary wine has no cherries, pepper or chocolate in it. Grapes, fermentation and barrels create some of the same scent compounds that those foods have, so tasting notes are comparisons, not ingredients. A flavored wine says so on its label.',
      'If you only smell “wine”, you’re normal. Start broad: red fruit or dark fruit, citrus or peach?',
    ],
    phrasings:
      'do they add cherries or chocolate to wine|are there real berries or fruit in it|where do the flavors come from|what are tasting notes|I can’t taste the flavors on the label|all wine tastes the same to me|label says hints or notes of blackberry, leather and tobacco|I can’t smell what other people smell|the description mentions fruit and spices, are they in it|the bottle says plum and cedar but I just taste wine|my friend gets blackcurrant and I get nothing|are people making it up when they name all those flavors|I can’t tell wines apart|it says peach on the back and I’m allergic to peaches|how can grapes taste of other fruit|did they put actual strawberries in it|everyone else smells cherries and I smell nothing|does it really have vanilla in it|are tasting notes nonsense|how do people pick out all those flavors|everything tastes the same to me|do experts really taste all that|what am I meant to be smelling',
    keywords:
      'notes hints cherry berry blackberry strawberry raspberry plum peach apple pepper spice coffee chocolate vanilla added flavored infused literally description descriptors detect really put cedar tobacco blackcurrant pineapple melon licorice actual cassis nonsense imagining',
  },
  {
    id: 'oak',
    title: 'Oaky and unoaked',
    paragraphs: [
      'Time in oak barrels softens wine and adds hints of vanilla, toast, coconut or spice. New barrels give the most; cheaper wines often use oak chips or planks for a similar effect.',
      'Unoaked wine is kept in steel or concrete and tastes of fresh fruit. Compare a California Chardonnay with a Chablis to see which side you’re on.',
    ],
    phrasings:
      'what does oaky mean|oaked versus unoaked|why is wine aged in barrels|why does it taste like wood or vanilla|what does toasty mean|French or American oak|stainless steel tanks|what does a barrel do to the taste|it tastes like licking a tree or a piece of furniture|it tastes like sawdust, a campfire or pencil shavings|the label says barrel aged|why do they keep it in wooden barrels|what does naked or unwooded Chardonnay mean|what does aging in wood do|what is bourbon barrel wine|how do I avoid oaked wine',
    keywords:
      'oak oaked barrel cask wood woody wooden plank lumber vanilla smoky char coconut sawdust tree timber campfire',
  },
  {
    id: 'buttery',
    title: 'Why some Chardonnay is buttery',
    paragraphs: [
      'After fermenting, a wine can go through a natural step, malolactic conversion, that turns its sharp acid into the milder kind in milk. That also makes the compound that gives butter its smell. The flavor doesn’t come from dairy.',
      'For more of it, choose oaked California Chardonnay. For less, look for “unoaked” or Chablis.',
    ],
    phrasings:
      'what does buttery mean|why does Chardonnay taste like butter or popcorn|what is malolactic fermentation|is there butter in wine|what makes wine creamy|this white tastes like movie popcorn|it’s rich and oily like melted butter|my white tastes of cream or toffee|why does my Chardonnay taste milky|how do I avoid the buttery ones',
    keywords: 'butter buttery creamy butterscotch malolactic malo popcorn oily toffee margarine',
  },
  {
    id: 'finish',
    title: 'Finish, balance and complexity',
    paragraphs: [
      'The finish is the taste that stays after you swallow. Balance means that sweetness, tartness, tannin and alcohol fit together, with none sticking out. A complex wine shows something new with each sip.',
      'Tasters use these three to judge quality. A simple wine that you enjoy is still a good wine.',
    ],
    phrasings:
      'what is the finish|what is a long finish or aftertaste that lingers|what does balanced mean|what does complex mean|what makes a wine good|how can I tell if a wine is high quality|the taste hangs around long after I swallow|the flavor disappears right away|what do they mean when they say that it finishes well|someone called it well balanced|what separates a great wine from an ordinary one|what does it mean that it has layers',
    keywords: 'finish aftertaste linger length balance complexity layered quality elegant',
  },
  {
    id: 'earthy-and-mineral',
    title: 'Earthy, savory and mineral',
    paragraphs: [
      'Earthy, savory and mineral cover flavors that aren’t fruit. Earthy suggests damp leaves or mushrooms, as in red Burgundy. Savory suggests herbs, olives or meat. Mineral suggests wet stone or sea air, as in Chablis.',
      'They are comparisons, and usually compliments: you aren’t tasting the vineyard’s actual soil.',
    ],
    phrasings:
      'what does earthy mean|what is minerality|why does wine taste like dirt, stones or rocks|what do savory, flinty and herbaceous mean|what is forest floor|someone said that it tastes of wet rocks, is that a compliment|it tastes like a garden or damp leaves|why would anyone want it to taste like soil|described as stony, gravelly or flinty|it tastes of cut grass and herbs',
    keywords:
      'earthy mineral dirt soil mushroom stone slate chalk salty saline grassy herbal vegetal gravel rocks pebbles leaves forest',
  },
  {
    id: 'more-tasting-words',
    title: 'Round, lean, tight and spicy',
    paragraphs: [
      'Round or plush means soft and full. Lean or austere is the opposite: tart, with little fruit. Structured or firm means plenty of tannin and acidity, and chewy a great deal of tannin.',
      'Tight or closed means that a wine shows little scent yet, and opening up that air is bringing it out. Spicy or peppery means a hint of black pepper, clove or cinnamon, never chili heat.',
    ],
    phrasings:
      'what does round mean|what does it mean when a wine is tight or closed|what does spicy mean in a wine|what do lean, austere and structured mean|why does my red taste like black pepper|what does plush or opulent mean|is spicy wine hot like chili',
    keywords: 'round lean austere structured plush opulent lush peppery chewy',
  },
  {
    id: 'legs',
    title: 'Legs on the glass',
    paragraphs: [
      'The drops that creep down the glass after a swirl are called legs or tears. They form as alcohol evaporates, so a stronger wine shows more of them, and sugar makes them slower.',
      'They say nothing about quality.',
    ],
    phrasings:
      'what are wine legs|what do the streaks or drips running down the side of the glass mean|do legs mean good wine|tears of wine|droplets inside the glass|it sticks to the sides and runs down slowly|oily streaks on the inside after I swirl|someone tilted the glass and said that it has nice legs|why do people watch it trickle down the glass',
    keywords: 'legs tears streaks drips trails lines rivulets cling run slide dribble side trickle',
  },
  {
    id: 'describing-wine',
    title: 'Saying what you like',
    paragraphs: [
      'Three choices are enough: sweet or dry, light or heavy, and tart or smooth. “A light, smooth red that isn’t sweet, around $15” gives any shop or waiter plenty to go on.',
      'Even better, show a photo of a bottle that you enjoyed. Plain words work as well as wine words.',
    ],
    phrasings:
      'how do I describe wine|what words should I use to talk about wine|how to sound like I know about wine|how do I explain my taste to someone|basic wine vocabulary, terms and jargon|what do I say about a wine|how to write a tasting note or review|they ask what I like and my mind goes blank|I know what I like but can’t put it into words|all I can ever say is that it’s nice|what can I say so that I don’t sound clueless with wine people|how do I tell the shop assistant what I’m after|a few phrases to bluff with|how do I pretend to know about wine at a dinner|what do I say when someone asks what I think of it|what do I say when someone asks what kind of wine I like|what should I say about it to sound smart|how do I sound like I know about wine',
    keywords:
      'describe words vocabulary lingo terminology adjectives talk bluff pretend smart knowledgeable sophisticated comment express phrases articulate impress sound',
  },
  {
    id: 'alcohol-burn',
    title: 'Why some wine burns',
    paragraphs: [
      'A warm or burning feel in the throat is alcohol; tasters call such a wine “hot”. It shows most at 14.5% and above, and when the bottle is too warm.',
      'Twenty minutes in the fridge calms it. Next time, look for 13% or less.',
    ],
    phrasings:
      'why does wine burn my throat|what does hot mean in wine|it tastes too boozy or like rubbing alcohol|warm feeling in my chest when I swallow|it stings on the way down|it feels like doing a shot|my throat feels on fire after a sip|all I can taste is the alcohol|it smells like vodka or hand sanitizer|why does it warm my chest|it feels hot going down like whiskey|I don’t like how red wine burns, is there one that doesn’t|is it normal for wine to smell like alcohol',
    keywords: 'burn throat sting fiery hot chest fumes',
  },
  {
    id: 'tastes-different',
    title: 'Why the same wine can taste different',
    paragraphs: [
      'Mood, company and food all change how a wine tastes, which is why it often seems better on vacation or in a restaurant. Temperature matters too, and toothpaste, coffee or a cold can spoil any glass.',
      'The wine may also have changed: a new year is a new harvest, and an open bottle shifts from day to day. Try it again a little cooler, with something to eat.',
    ],
    phrasings:
      'why does wine taste better in restaurants|it was amazing on vacation and dull at home|I bought the same bottle again and it isn’t as good|I loved it at the winery but not now|why does it taste awful after brushing my teeth|my usual bottle tastes different this time|why did it taste different on the second day|the bottle that we loved abroad tastes like nothing back home|same bottle as last month and now I don’t like it|why is it better the next day|why does it taste different on the second day',
    keywords: 'same again different vacation toothpaste disappointing inconsistent Greece holiday',
  },
  {
    id: 'wine-color',
    title: 'What the color tells you',
    paragraphs: [
      'A pale wine is usually lighter than a deep one: you can see through Pinot Noir, but not Malbec. A golden white has often been in oak, or is sweet or older.',
      'With age, whites darken and reds fade from purple to brick. Color says nothing about quality.',
    ],
    phrasings:
      'what does the color of a wine tell you|is darker wine better or stronger|why is my red so pale and see-through|why are some whites more yellow than others|why is white wine called white when it’s yellow|why are some reds darker than others|is white wine supposed to be yellow',
    keywords: 'color pale darker deep hue',
  },
];
