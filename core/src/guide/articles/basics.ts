import type { ArticleRow } from '../articleRow';

export const BASICS_ROWS: ArticleRow[] = [
  {
    id: 'where-to-start',
    title: 'Where to start',
    paragraphs: [
      'Start from what you already drink. If you like soda or sweet tea, try Moscato or a slightly sweet Riesling. If you like lemonade, try Sauvignon Blanc. If you take coffee black, try Malbec or Cabernet. Pinot Noir and Merlot are gentle first reds.',
      'Spend $10 to $15, try one new style at a time and note what you thought. Nobody’s taste is wrong.',
    ],
    phrasings:
      'I’m new to wine, where do I start|I know nothing about wine|best wine for a beginner|how do I get into wine|first wine to try|never had wine before|easy starter wine for a newbie or novice|how can I learn about wine|I just turned 21|I have never drunk wine|I don’t usually drink wine, what should I try|an easy way in|I’d like to become a wine person but have no idea how|everyone drinks it and I’ve never bought a bottle|where should someone who knows zero begin|what do I try first if I’ve barely had any|total beginner, point me in the right direction|I’m just getting started|teach me the basics|wine 101 for dummies|I drink black coffee, what wine would I like|I usually drink soda, juice or sweet tea|I’ve never bought wine and want to give it a go|everyone talks about wine and I feel left out|what is the easiest wine to like|what should my very first bottle be|I’m clueless about wine, what do I try|I drink iced coffee or lemonade|what wine should I get if I like Sprite or Coke|wine scares me, what is the least intimidating one|a wine for someone who never drinks it|I love sour candy or lemonade, what wine would suit me',
    keywords:
      'beginner new start first begin entry gateway intro approachable clueless inexperienced total never tried learning rookie amateur basics scratch dummies introduction starting beginning newcomer virgin dip toe',
  },
  {
    id: 'popular-wines',
    title: 'The most popular wines',
    paragraphs: [
      'Cabernet Sauvignon and Chardonnay are the best-selling wines in the United States. Pinot Grigio, Sauvignon Blanc, Pinot Noir and red blends follow, and Prosecco is the world’s best-selling sparkling wine.',
      'Popular wines are easy to find and rarely offend, which makes them a good place to start. Whether you like them is another matter.',
    ],
    phrasings:
      'what is the most popular wine|what do most people drink|what is the best-selling red or white|what do normal people order|which wine sells the most|what is the most common wine',
    keywords: 'popular selling seller mainstream',
  },
  {
    id: 'finding-your-taste',
    title: 'Finding out what you like',
    paragraphs: [
      'Taste two different wines side by side and ask only which you prefer. Then ask why: is it sweeter, fresher, smoother or heavier? A few such pairs teach you more than a book.',
      'Photograph the labels that you enjoy, and look for a grape or a place that keeps coming back. Name one to Corklight’s sommelier to get similar wines. Taste changes with time, so give a style a second chance next year.',
    ],
    phrasings:
      'how do I figure out what wine I like|how to develop or train my palate|get better at tasting|how do I remember wines I enjoyed|discover my preferences|will my taste change over time|keep track of wines in a journal|is wine an acquired taste|I don’t know what kind I like|how do I find my style|I liked one once and can’t remember what it was called|some I love and some I hate and I can’t see the pattern|how do I work out which kinds suit me|I always buy the same bottle and want to branch out|I keep buying bottles that I end up not liking|how do I narrow down my type|I always forget which ones were good|stuck in a rut and want to expand my horizons|how do I know what wine I like|am I a red or a white person|I never remember what I liked last time|how do I stop guessing what I’ll enjoy|how should I keep notes on what I’ve tried|how do I find wines similar to one that I liked|how do I get better at tasting wine|how do you know what wine you like',
    keywords:
      'palate preference discover figure explore practice improve skill learn personal style favorite remember log notes diary refine educate pattern branch experiment adventurous rut',
  },
  {
    id: 'telling-wines-apart',
    title: 'When all wine tastes the same',
    paragraphs: [
      'At first most wine tastes alike, because it’s hard to compare a glass with a memory. Pour two very different wines side by side, and the difference is plain at once.',
      'Try Pinot Noir beside Cabernet Sauvignon, or Sauvignon Blanc beside an oaked Chardonnay. Bottles at $10 to $15 will do, and once open each keeps for three to five days in the fridge.',
    ],
    phrasings:
      'all red wine tastes the same to me|I can’t tell wines apart|I can’t taste the difference|is there a way to learn the difference without spending much|give me two really different reds to compare|two whites to taste side by side|how do I train my palate',
    keywords: 'apart alike contrast train',
  },
  {
    id: 'learning-more',
    title: 'Learning more about wine',
    paragraphs: [
      'Tasting teaches the most: try two wines side by side, and go to the free tastings that many wine shops hold. One illustrated beginner’s book covers the rest.',
      'For a course, WSET Level 1 takes about a day and assumes nothing. Sommeliers usually learn on the job in restaurants, and many take exams with the Court of Master Sommeliers or WSET.',
    ],
    phrasings:
      'how do I become a sommelier|are there wine classes or courses|which book should I read about wine|how can I learn more about wine|what is WSET|how do I become a wine expert|is a wine certification worth it|how do I get a job in wine|how can I study wine without spending much|any good resources for getting better at this|what is the cheapest way to try a bunch of wines',
    keywords:
      'learn class course book study exam certification qualification career school podcast become resources YouTube lessons',
  },
  {
    id: 'no-wrong-taste',
    title: 'Liking the “wrong” wine',
    paragraphs: [
      'There is no wrong wine to like. Sweet, pink, cheap and big-brand wines are real wine, and some of the world’s most prized bottles are sweet. No style belongs to men or to women, or to one season.',
      'Merlot’s poor image is largely fashion, helped by the film Sideways. If someone sneers, “it’s what I enjoy” is a complete answer. A good server is glad to bring whatever you like.',
    ],
    phrasings:
      'is it bad that I only like sweet wine|is it embarrassing to like cheap wine|is rosé only for women|can a man order rosé or white|will people judge me for drinking Moscato or White Zinfandel|my friend is a wine snob and ridicules what I drink|is sweet wine lower quality or just for beginners|does liking it make me basic|why do people look down on Merlot|why are wine people so pretentious|can I drink rosé in winter or red in summer|is Moscato real wine|people roll their eyes or make fun of me for what I order|is it weird for a guy to drink pink wine|is rosé just for girls|is it OK that I prefer the cheap stuff|my friends laugh at my taste|is sweet wine for amateurs|why does everyone hate Merlot or Chardonnay|is Merlot or Sherry only for old people|why does wine have so many rules|why is wine so complicated',
    keywords:
      'snob snobby snobbery pretentious girly manly feminine men women guy basic ashamed shame unsophisticated uncultured ridicule tease guilty laugh judge embarrassing trashy classy girls masculine',
  },
  {
    id: 'not-liking-wine',
    title: 'If you don’t like wine yet',
    paragraphs: [
      'Work out what puts you off. If it’s bitter or dries your mouth, leave big reds for whites, rosé or Beaujolais. If it’s sour, try Moscato, Viognier or a soft Merlot. If it burns, look for 11% alcohol or less and serve it cool.',
      'Food makes most wine friendlier. And it’s fine never to like wine at all.',
    ],
    phrasings:
      'I hate the taste of wine|all wine tastes gross to me|why don’t I like wine|wine that doesn’t taste like wine|how can I learn to like red wine|wine for people who don’t like wine|wine tastes nasty and disgusting|how to enjoy wine when I can’t stand it|why does everyone like wine except me|I keep trying it and it always tastes terrible|my friends love it but I pull a face at every sip|I have to force it down|is something wrong with me if I don’t enjoy it|will I ever get used to the taste|every glass I’ve had tasted like cough syrup|I don’t get the hype|does it grow on you|I want to like it but I just don’t|I want to spit it out every time I try it|I pretend to enjoy it at parties|it all tastes like sour alcohol to me, does it get better|a wine that doesn’t taste like alcohol|I’ve never found one that I like|how do people enjoy this stuff|all wine tastes bitter to me|how long does it take to start enjoying wine',
    keywords:
      'hate dislike gross yuck awful horrible disgusting nasty acquire enjoy tolerate never everyone loves gag revolting vile yucky hype force grimace pretend unpleasant icky ew',
  },
  {
    id: 'for-beer-drinkers',
    title: 'Wine for beer, cider and cocktail drinkers',
    paragraphs: [
      'Lager drinkers tend to enjoy Cava or Pinot Grigio. For IPA, try Sauvignon Blanc; for stout, Shiraz; for sour beer, dry Lambrusco or a cloudy fizz called pét-nat. Cider leads to Chenin Blanc or Prosecco.',
      'If you like margaritas or gin and tonic, try Albariño or dry Riesling. Bourbon and whiskey fans often take to Zinfandel, Rioja or tawny Port.',
    ],
    phrasings:
      'I usually drink beer, what wine would I like|wine for an IPA or lager lover|I like whiskey or bourbon, which wine|wine for a cocktail or margarita person|I drink cider or hard seltzer|switching from beer to wine|gin or vodka drinker|my husband only likes beer|I’m more of a pint person|my usual is a rum and Coke or a vodka soda|my partner only touches hoppy ales|I normally order a mojito or an old fashioned|I live on White Claw|what would convert a Guinness fan|closest thing to beer|my dad only drinks Bud Light|is there a wine equivalent of a hazy IPA|she only drinks espresso martinis or vodka cranberry',
    keywords:
      'beer ale lager ipa stout craft whiskey whisky scotch bourbon rum tequila spirits liquor cocktail cider seltzer drinker guy pint hops hoppy pilsner brew martini negroni gin vodka convert Bud Budweiser Coors Corona Heineken Guinness Truly Claw mojito daiquiri cosmo equivalent',
  },
  {
    id: 'red-and-white',
    title: 'Red and white: the difference',
    paragraphs: [
      'Nearly all grape juice is pale. Red wine ferments with dark grape skins, which give it color, weight and the drying feel called tannin. White wine ferments without skins, so it’s usually lighter and fresher.',
      'Whites tend to taste of citrus, apple or peach and are served cold. Reds taste of berries, plum and spice and are served just cool. Neither is better.',
    ],
    phrasings:
      'what is the difference between red and white wine|why is red wine red|where does the color come from|can white wine be made from red grapes|is white wine made from green grapes|red versus white, which is better|how are reds and whites different|apart from the color, are red and white really different|why is one dark and the other clear|do red and white come from different grapes|does red taste different from white|what gives it the color|should I go for red or white|is white just red with the skins off|what makes one red and one white|what makes wine red or white|why is white wine white',
    keywords: 'color skins difference green purple black grapes apart besides',
  },
  {
    id: 'main-types',
    title: 'The main kinds of wine',
    paragraphs: [
      'There are six main kinds of wine: red, white, rosé, sparkling, dessert and fortified. Sparkling wine has bubbles, dessert wine is very sweet, and fortified wine, such as Port, has brandy added to make it stronger. Table wine is the ordinary kind, with no bubbles or added spirit.',
      'Reds run from light (Pinot Noir) through medium (Merlot) to bold (Cabernet). Whites run from crisp (Pinot Grigio, Sauvignon Blanc) through fragrant (Riesling) to rich (oaked Chardonnay).',
    ],
    phrasings:
      'what are the different types of wine|how many kinds of wine are there|basic wine categories|overview of wine styles|what is still wine|what is table wine|what are my options besides red and white|give me a rundown of the big groups|cheat sheet of the styles|what sorts of wine exist|there are so many kinds, break them down for me|explain the basic types like I’m five|what kinds of red and white wine are there|why is it called table wine',
    keywords:
      'types kinds categories sorts families varieties classification main overview groups rundown',
  },
  {
    id: 'common-grapes',
    title: 'Eight grapes worth knowing',
    paragraphs: [
      'Among reds, Pinot Noir is light and silky, Merlot soft and plummy, Syrah dark and peppery, and Cabernet Sauvignon full and firm.',
      'Among whites, Pinot Grigio is light and mild, Sauvignon Blanc sharp and grassy, Riesling fragrant and anything from dry to sweet, and Chardonnay round, often with oak. Those eight cover most of a supermarket shelf.',
    ],
    phrasings:
      'what are the most common or popular grapes|main grape varieties I should know|what is a varietal|is Merlot a grape or a brand|are wine grapes the same as table grapes that we eat|famous grape names|what are all these names like Merlot, Chardonnay and Cabernet|is Chardonnay a company or a type|why do lots of different brands all say Cabernet|which few names should I learn first|the names that I see on every menu and shelf|can I make it from the grapes in the supermarket|is Cab or Cabernet short for Cabernet Sauvignon|are Pinot and Merlot companies|what are the main red grapes|name some common white wines|what do the names on the bottles mean',
    keywords: 'grape variety varietal names popular common noble classic major memorize',
  },
  {
    id: 'light-to-bold',
    title: 'From lightest to boldest',
    paragraphs: [
      'Among reds, Beaujolais and Pinot Noir are the lightest. Merlot, Chianti and Rioja are in the middle, and Malbec, Shiraz and Cabernet Sauvignon are the boldest.',
      'Among whites, Vinho Verde and Pinot Grigio are the lightest, then come Riesling and Sauvignon Blanc. Viognier and oaked Chardonnay are the richest.',
    ],
    phrasings:
      'what is the lightest red wine|which red is the heaviest or boldest|which white is the lightest|what is the richest or fullest white|rank the reds from light to heavy|which reds are light|which wines are full-bodied|put the reds in order from weakest to most powerful|which reds are on the lighter side|what counts as a light red or a full-bodied red',
    keywords: 'lightest boldest heaviest fullest richest spectrum rank ranking powerful intense',
  },
  {
    id: 'old-and-new-world',
    title: 'Old World and New World',
    paragraphs: [
      'Old World means Europe’s traditional wine countries, such as France, Italy and Spain. New World means the Americas, Australia, New Zealand and South Africa.',
      'Old World wines are often named after a place, and tend to be lighter, tarter and more savory. New World wines usually name the grape, and tend to be riper and fruitier. There are many exceptions.',
    ],
    phrasings:
      'what does old world mean|old world versus new world|difference between European and American wine|is French wine better than Californian|someone said that they only drink old world|does European wine taste different from Australian|is imported better than local|is French wine really the best|which countries count as new world',
    keywords: 'world europe european french france american california imported domestic',
  },
  {
    id: 'countries',
    title: 'What each country is known for',
    paragraphs: [
      'France is known for Champagne, Bordeaux and Burgundy, Italy for Chianti, Barolo and Prosecco, Spain for Rioja and Cava, Portugal for Port, and Germany for Riesling.',
      'California is known for Cabernet and Chardonnay, Oregon for Pinot Noir, Argentina for Malbec, Chile for Cabernet, Australia for Shiraz, New Zealand for Sauvignon Blanc and South Africa for Chenin Blanc. No country is best: each makes both plain and great wine.',
    ],
    phrasings:
      'which country makes the best wine|which country makes the best Riesling, Malbec or Pinot Noir|what is Spain, Italy or Australia famous for|what are the main wine regions|where does good wine come from|the shop is sorted by country and I don’t know what each is good at|which countries make wine|is Australian, Chilean or Spanish wine good|is Italian, German or Argentinian wine any good|is South African or Portuguese wine good|is Chile or Portugal any good at making it|which country makes the most wine|is French or Italian wine better',
    keywords:
      'country countries known famous specialty signature regions France Italy Spain Portugal Germany Chile Argentina Australia Zealand Africa',
  },
  {
    id: 'famous-regions',
    title: 'Famous regions in brief',
    paragraphs: [
      'Bordeaux is known for Cabernet and Merlot blends, Burgundy for Pinot Noir and Chardonnay, the Loire for Sauvignon Blanc and Chenin Blanc, the Rhône for Syrah and Grenache, and Provence for rosé. Tuscany makes Chianti and Brunello, and Piedmont makes Barolo.',
      'In California, Napa is known for Cabernet, and neighboring Sonoma for Pinot Noir, Chardonnay and Zinfandel. Mendoza means Malbec, Barossa Shiraz, Marlborough Sauvignon Blanc and the Mosel Riesling.',
    ],
    phrasings:
      'what is Napa known for|what wine is Tuscany famous for|Napa versus Sonoma|which wines come from the Loire, the Rhône or Piedmont|what are the famous wine regions|what is so special about Napa Valley|which wine region is the best in the world',
    keywords: 'Napa Sonoma Tuscany Piedmont Loire Mendoza valley region known famous',
  },
  {
    id: 'bordeaux-and-burgundy',
    title: 'Bordeaux and Burgundy',
    paragraphs: [
      'Bordeaux and Burgundy are France’s two most famous wine regions. Red Bordeaux is a blend, mostly of Merlot and Cabernet: dark, firm and full. Red Burgundy is Pinot Noir: paler, lighter and silkier.',
      'White Bordeaux is mostly Sauvignon Blanc and Sémillon, and white Burgundy is Chardonnay. Good Bordeaux starts at about $15, and good Burgundy at about $25.',
    ],
    phrasings:
      'what is the difference between Bordeaux and Burgundy|Burgundy vs Bordeaux|is Burgundy the same as Bordeaux',
    keywords: 'Bordeaux Burgundy',
  },
  {
    id: 'climate',
    title: 'Why one grape tastes different from place to place',
    paragraphs: [
      'Warm places ripen grapes further, so their wine is fuller, softer and stronger. Cool places make lighter, tarter wine. Soil, slope and the maker’s choices add the rest.',
      'The French word terroir (tehr-WAHR) means this mark of a place. To taste it, put a Chablis beside a California Chardonnay: they are the same grape.',
    ],
    phrasings:
      'what is terroir|does the region matter|cool climate versus warm climate|why does the same grape taste different|does soil or weather affect the flavor|why does it matter where grapes are grown|two bottles of the same grape from different countries taste nothing alike|why do people care where it’s from|does the dirt that the vines grow in change anything|I loved a New Zealand one but the French one was totally different|do hot countries make stronger wine|does it matter which hill the grapes came from',
    keywords:
      'terroir region soil weather climate location geography altitude grown origin place land ground sunshine hillside',
  },
  {
    id: 'history',
    title: 'Where wine began',
    paragraphs: [
      'The oldest evidence of grape wine is about 8,000 years old, and comes from clay jars in Georgia, in the Caucasus. Nobody invented it, since crushed grapes ferment by themselves. The Phoenicians, Greeks and Romans spread it around the Mediterranean.',
      'Corked glass bottles became common in the 1600s and 1700s. The oldest known unopened bottle, found near Speyer in Germany, is about 1,700 years old.',
    ],
    phrasings:
      'who invented wine|where did wine originate|what is the history of wine|how long has wine been around|what is the oldest wine in the world|when was wine first made|who came up with wine|tell me a fun fact about wine|tell me something interesting about wine',
    keywords: 'history invented originate ancient Romans discovered origin fact trivia',
  },
  {
    id: 'pronunciation',
    title: 'Saying wine names',
    paragraphs: [
      'Cabernet Sauvignon is kab-er-NAY soh-vin-YOHN, Merlot mur-LOH, Pinot Noir PEE-noh NWAHR, Pinot Grigio PEE-noh GREE-joh and Riesling REES-ling. Rioja is ree-OH-hah, Chianti kee-AHN-tee, Viognier vee-oh-NYAY and Gewürztraminer guh-VURTS-trah-mee-ner.',
      'Each style’s page shows how to say it. Pointing at the list and saying “this one, please” is completely normal.',
    ],
    phrasings:
      'how do I pronounce wine names|how do you say it|I’m afraid of saying the name wrong|pronunciation of French wines|what if I can’t pronounce or mispronounce the wine|how is it pronounced|I don’t want to say it wrong in front of the waiter|is the t in Merlot silent|I avoid ordering the ones that I can’t say|someone corrected how I said it|how do I say these French words out loud|I always mangle the names|is it mer-lot or mer-low',
    keywords: 'pronounce saying silent accent butcher aloud spoken name sound phonetic mangle loud',
  },
  {
    id: 'saying-brands',
    title: 'Saying famous brands',
    paragraphs: [
      'Moët is mo-ET, with the t sounded. Veuve Clicquot is vuhv klee-KOH, Dom Pérignon dom pay-reen-YOHN, Taittinger tet-an-ZHAY and Perrier-Jouët pair-YAY zhoo-ET.',
      'Freixenet is fresh-eh-NET, Meiomi may-OH-mee, Caymus KAY-mus and Louis Jadot loo-EE zhah-DOH.',
    ],
    phrasings:
      'how do you say Moët|how do I pronounce Veuve Clicquot|is the t in Moët silent|how is Freixenet, Meiomi or Dom Pérignon pronounced|how do you say Moët et Chandon',
    keywords: 'Moët Chandon Veuve Clicquot Freixenet Taittinger pronounce',
  },
  {
    id: 'saying-wine-words',
    title: 'Saying wine words',
    paragraphs: [
      'Rosé is roh-ZAY, brut broot, cuvée koo-VAY, cru kroo, château shah-TOH and blanc blahn.',
      'Sommelier is suh-mel-YAY, terroir tehr-WAHR, tannin TAN-in, carafe kuh-RAF, charcuterie shar-KOO-tuh-ree and demi-sec deh-mee-SEK.',
    ],
    phrasings:
      'how do you say rosé|how do I pronounce sommelier|how is brut or cuvée pronounced|how do you pronounce terroir or château|how do you say charcuterie',
    keywords: 'pronounce',
  },
  {
    id: 'sweet-wines',
    title: 'Which wines are sweet',
    paragraphs: [
      'Reds, whites and rosés can all be sweet or dry. For a light, sweet one, try Moscato, White Zinfandel, a German Riesling marked Kabinett but not trocken, or Lambrusco marked amabile or dolce. Brachetto is a sweet, fizzy red. Port, Sauternes and icewine are dessert-sweet.',
      'Cabernet, Merlot, Pinot Noir, Malbec, Chardonnay, Pinot Grigio and Sauvignon Blanc are nearly always dry. Dry Moscato exists, but is rare.',
    ],
    phrasings:
      'which wines are sweet and which are dry|what is the sweetest wine|are there sweet red wines|list from dry to sweet|is white wine sweeter than red|I have a sweet tooth|I only like sweet drinks|which wine tastes most like grape juice|I want one that tastes like juice or candy|everything I buy is too dry, what is sweeter|I love soda and sugary things|what is closest to grape juice|which red is the sweetest|which kinds should I look for if I like it sugary|I want it to taste like dessert in a glass|is red or white sweeter|are all white wines sweet|what is the least dry red|is there such a thing as dry Moscato',
    keywords: 'sweet sweetest sugary candy juice scale ranking chart Welch’s',
  },
  {
    id: 'dry-wines',
    title: 'Which wines are dry',
    paragraphs: [
      'Most wine is dry, which means not sweet. Muscadet, Chablis, Sauvignon Blanc and Pinot Grigio are reliably dry whites, and Chianti, Bordeaux and Rioja reliably dry reds. For bubbles, look for brut or extra brut.',
      'To move from sweet to dry, go in steps: Moscato, then a slightly sweet Riesling, then Prosecco, then a fruity dry wine such as Viognier or Zinfandel.',
    ],
    phrasings:
      'what is the driest or least sweet wine|which ones aren’t sweet at all|which white is the driest|which red is the driest|how do I move from sweet to dry wine|how do I learn to like dry wine|what comes after Moscato|what counts as a dry white or a dry red|I want to graduate from sweet wine|I’m trying to get off the sweet stuff|I can’t stand any sweetness, which kinds are safe|are all reds dry|what are some examples of a dry red or a dry white|which white wines are not sweet|how do I get into drier wines',
    keywords: 'dry driest transition wean graduate',
  },
  {
    id: 'smooth-reds',
    title: 'Smooth, gentle reds',
    paragraphs: [
      'A red feels smooth when it has little tannin, the part that dries your gums. Pinot Noir, Beaujolais, Grenache and inexpensive Merlot are usually gentle. Young Cabernet, Barolo and Tannat are at the other end.',
      'Salty or fatty food makes any red feel softer.',
    ],
    phrasings:
      'what does smooth mean|which reds are low in tannin|red wine that isn’t bitter or harsh|least bitter mellow red|what makes a wine easy drinking|what do silky and velvety mean|which reds are easiest to drink|a red for someone who drinks white|reds are too harsh for me, is there a softer one|a red that goes down easily|I only drink white and want to move to red|a red that won’t dry my mouth out|a red with no bite|gentlest first red for a beginner|a red that doesn’t make me pucker|I want to get into reds|reds always feel too rough, are any gentle|a red that isn’t overpowering|how do I get into red wine if I only drink white|which reds are good for people who don’t like red',
    keywords:
      'smooth soft gentle mellow easy silky velvety supple mild drying rough intense aggressive overpowering approachable',
  },
];
