import type { ArticleRow } from '../articleRow';

export const STORING_ROWS: ArticleRow[] = [
  {
    id: 'open-bottle',
    title: 'How long an open bottle lasts',
    paragraphs: [
      'Once opened, most reds, whites and rosés taste good for three to five days if resealed and kept in the fridge, and sparkling wine for one to three. Refrigerate open reds too, and take them out half an hour before pouring.',
      'After that, wine turns dull and then sour. That is unpleasant rather than dangerous, so sniff it and try a sip.',
    ],
    phrasings:
      'how long does wine last after opening|I opened a bottle last week, is it still good|how many days does an open bottle keep|should I refrigerate red wine once opened|can I drink leftover wine|didn’t finish the bottle|half a bottle has been in the fridge for two weeks|can old opened wine make me sick|how long does wine keep|do I have to finish the bottle the same day|when does opened wine go bad|how long is it good for once it’s open|opened it a few nights ago|we started it on Saturday and now it’s Thursday|there’s some left from the weekend, can I still have it|how soon do I need to use it up|I uncorked it ten days ago|do I have to finish the bottle tonight|I have one glass a night, will the bottle hold up all week|a half-empty bottle has been in the fridge door for ages|when should I throw out an open bottle|there’s an opened bottle in my fridge from two weeks ago|how many days do I have after I pop it|does wine go off if you don’t refrigerate it|how long does open wine last|can I put red in the fridge after I open it|I cracked a bottle a month ago|it has been open for a month|is it gross to drink day-old wine|how quickly does it go downhill once the cork is out|does white go bad faster than red|it was opened days ago and left on the counter with the cork in|why does my wine taste sour the next day|does red last longer than white|can I keep an open bottle at room temperature|is week-old wine safe|what if I don’t finish it|can I save the rest for tomorrow|do I have to finish the bottle in one night|I live alone and can’t finish a bottle',
    keywords:
      'opened open last days week ago since still monday tuesday wednesday thursday friday saturday sunday weekend fridge leftover long drinkable once started cracked popped',
  },
  {
    id: 'left-out',
    title: 'Wine left out overnight',
    paragraphs: [
      'A bottle left open overnight is safe to drink, and about as alcoholic, though it may taste flatter. Check for fruit flies, then try a sip. If you still like it, close it and put it in the fridge.',
      'If it’s only a little tired, cook with it. If it smells of vinegar, pour it away.',
    ],
    phrasings:
      'I left wine out overnight, is it OK|forgot to put the cork back last night|bottle sat open on the counter all night|left uncorked and unrefrigerated|can I drink yesterday’s glass|it wasn’t put in the fridge|it has been sitting out for hours|I fell asleep and the bottle stayed open until morning|we went to bed without putting the lid on|I poured a glass last night and never drank it|I found open bottles the morning after the party|it stood on the nightstand with no cap|a fruit fly got into it|I never put the cap back on|it sat on the counter uncorked since yesterday|does wine lose alcohol when it sits out|how long can wine sit in a glass',
    keywords:
      'overnight left counter table night morning uncovered yesterday flies fly bug asleep nightstand gnat',
  },
  {
    id: 'keeping-bubbles',
    title: 'Keeping the bubbles in',
    paragraphs: [
      'Open sparkling wine stays lively for one to three days if you close it with a clamp-on stopper and keep it cold.',
      'A spoon in the neck does nothing; the cold does the work. Don’t use an ordinary cork, which can shoot out, or a vacuum pump, which pulls out the bubbles.',
    ],
    phrasings:
      'how do I keep Champagne from going flat|does the spoon trick work|how long does open Prosecco last|save leftover sparkling wine|keep it fizzy until tomorrow|we didn’t finish the Champagne|stop it losing its sparkle|will it still be fizzy in the morning|the Prosecco cork won’t go back in|my grandma puts a teaspoon in the neck|half a bottle of bubbly is left from last night|how do I close Champagne again|will Prosecco still be good tomorrow if I open it now|how long does Champagne last once opened|why does my Prosecco go flat so quickly',
    keywords:
      'sparkling flat bubbles spoon fork stopper save tomorrow next day leftover opened reseal teaspoon',
  },
  {
    id: 'flat-sparkling',
    title: 'Sparkling wine with no fizz',
    paragraphs: [
      'A newly opened bottle with no bubbles has usually lost its seal or is too old. It’s safe to drink, but you can return it. Nothing brings the bubbles back.',
      'First try another glass, since traces of soap or grease kill the foam. A bottle marked frizzante is only meant to be gently fizzy.',
    ],
    phrasings:
      'my Champagne didn’t pop|the Prosecco was flat when I opened it|why does my sparkling wine have no bubbles|can I make flat Champagne fizzy again|is flat Prosecco safe to drink|I opened Champagne and there were no bubbles|what do I do if it’s flat',
    keywords: 'flat sparkling revive',
  },
  {
    id: 'storing-at-home',
    title: 'Storing wine at home',
    paragraphs: [
      'Keep unopened bottles somewhere cool, dark and steady, such as the floor of a closet. About 55°F (13°C) is ideal, and anything under 70°F (21°C) is fine for months.',
      'Avoid sunny windows, the top of the fridge, a spot beside the stove, and a garage or attic that gets hot. If your home stays above about 80°F (27°C) in summer, the fridge is the safer place.',
    ],
    phrasings:
      'how should I store wine|where do I keep unopened bottles in an apartment|best storage temperature|I don’t have a cellar|can I keep wine in the garage, basement, pantry or kitchen cupboard|does sunlight harm wine|where to put a wine rack|where is the best place to keep wine|is it OK to keep bottles at room temperature|next to the oven or on top of the fridge|is this a bad spot for my bottles|near the stove, cooker, dishwasher or heater|do I need a special place to keep bottles|I was given a case and have nowhere to put it|is under the bed or the stairs a sensible place|my rack is next to the radiator|my bottles sit on a sunny windowsill|I live in a tiny flat with no cool room|where do bottles go until I drink them|can they just live on the kitchen counter|my apartment gets really warm, where should bottles go|does unopened wine need to be refrigerated|what is cellar temperature|is it OK to keep red on top of the fridge|is it better to store wine cold or at room temperature|does light damage wine|is my kitchen too warm for storing wine|do I store white wine differently from red|is a basement good for wine|can I leave an unopened white on the counter|how should I store wine without a wine fridge',
    keywords:
      'store home apartment house closet cabinet cupboard shelf rack stairs garage attic shed window sunlight light humidity spot place room windowsill radiator oven wardrobe studio bedroom laundry balcony bookshelf drawer',
  },
  {
    id: 'on-its-side',
    title: 'On its side or upright',
    paragraphs: [
      'Lay a bottle with a natural cork on its side if you’ll keep it for more than a few months. That is the traditional way to keep the cork from drying out.',
      'Screw-capped bottles, sparkling wine and anything that you’ll drink soon can stand up. An open bottle should always stand. No bottle needs turning.',
    ],
    phrasings:
      'should wine be stored lying down|why are bottles kept on their side|can I store wine standing up|horizontal or vertical|do I need to lay it sideways|why do racks hold bottles flat|mine have been standing up for a year, is that bad|does the cork need to stay wet|which way up do I keep them|do screw tops need to lie down|should they be upside down|can an open bottle lie on its side in the fridge|do screw caps need to be stored on their side|do I need to turn my bottles',
    keywords:
      'side lie lay lying upright standing horizontal vertical sideways flat tilted position angle',
  },
  {
    id: 'unopened-in-fridge',
    title: 'Unopened wine in the fridge',
    paragraphs: [
      'A few weeks or even a couple of months in the kitchen fridge does no harm. For longer, a cool closet is better.',
      'A bottle that was chilled can also warm up and be chilled again. Real heat spoils wine; a trip back to room temperature doesn’t.',
    ],
    phrasings:
      'how long can unopened wine stay in the fridge|can I take chilled wine out and chill it again|does it ruin wine to go from cold to warm|should sealed bottles be refrigerated|rechill white wine|I chilled it for a party and we never opened it, can it go back in the cupboard|a sealed bottle has been at the back of the fridge since Christmas|it has been cold, then warm, then cold again|once it’s cold, does it have to stay cold|does it skunk like beer if it warms up|can I leave Champagne in the fridge for a year|is it OK to keep white wine in the fridge for months|can I store wine in the fridge|can I chill wine twice|it has been in the fridge since last Christmas',
    keywords: 'unopened fridge months rechill again warmed back forever indefinitely',
  },
  {
    id: 'unopened-shelf-life',
    title: 'How long unopened wine keeps',
    paragraphs: [
      'Bottled wine has no expiry date, but most is made to drink young. Enjoy everyday whites, rosés and Prosecco within one or two years, everyday reds within three, and non-vintage Champagne within three or four years of buying it.',
      'An older bottle won’t turn unsafe. It just loses its fruit, so open it and see.',
    ],
    phrasings:
      'does wine expire|does unopened wine go bad|shelf life of a sealed bottle|is there a best before or expiration date|I’ve had a bottle for five years and never opened it|how long can I keep unopened Champagne|does wine go off if it has never been opened|how long does a closed bottle last|is a bottle from a few years ago still good|I can’t find a use-by date on it|I got it as a gift three years ago and forgot about it|there’s a sealed Prosecco from two Christmases ago|is a 2018 rosé too old to drink|how long can it sit on the shelf before I open it|it has been in the cupboard since we moved in|does Champagne expire|I have a 2015 bottle, is it still good|how old is too old|a present from four years ago that I never opened',
    keywords:
      'unopened expire expiry expiration shelf life date years since sitting cupboard pantry still drinkable ago',
  },
  {
    id: 'aging',
    title: 'Which wines improve with age',
    paragraphs: [
      'Only a small share of wine gets better with years; most is best when it’s sold. A young wine is one from the last year or two. Older doesn’t mean better or stronger, and time won’t improve a cheap bottle.',
      'Good Bordeaux, Barolo, Rioja Gran Reserva, fine Cabernet, Riesling and vintage Port can improve for ten years or more in a cool place. They trade fresh fruit for flavors like leather, nuts and honey.',
    ],
    phrasings:
      'does all wine get better with age|is older wine better|which wines are worth aging or cellaring|should I save this bottle or drink it now|can I age cheap wine|what is a drinking window or peak|what happens as wine matures|will it be better in ten years|how long should I wait before opening a bottle|should I hang on to it|will it improve if I keep it|which bottles are worth laying down|if I put away a supermarket bottle for a decade, will it be amazing|why do people keep bottles for years|is there any point in saving it|will my $10 red become great in ten years|how do I know when a bottle is ready|should I drink it now or hold on to it|does wine always get better the longer you keep it|if I hide a cheap bottle for ten years, will it be fancy|how old does wine have to be to be good|what does it mean when a wine is young|is older wine stronger|should I save a nice bottle for a special occasion',
    keywords:
      'age aging ageing improve better years mature cellar cellaring potential peak wait young ready',
  },
  {
    id: 'drinking-window',
    title: 'The drinking window',
    paragraphs: [
      'A wine’s drinking window is the span of years in which it should taste best. Before it, the wine may seem harsh; after it, the fruit fades, though the wine stays safe.',
      'It’s an estimate, and assumes cool storage. For most everyday bottles it starts on the day that you buy them. Corklight shows one for each bottle in your cellar.',
    ],
    phrasings:
      'what is a drinking window|what does drink by mean|what does it mean that a wine is at its peak|what does past its best mean',
    keywords: 'peak',
  },
  {
    id: 'old-bottle',
    title: 'An old bottle that you found',
    paragraphs: [
      'A low fill level, a leaking or raised cork, or a brown color suggests that it’s past its best. Age doesn’t make wine dangerous, but old foils can contain lead, so wipe the rim well before you taste.',
      'Most old bottles have little value. If it’s a famous name that was kept cool, ask an auction house or wine merchant before you open it.',
    ],
    phrasings:
      'I found an old bottle in my grandparents’ basement|is a 20 or 30 year old wine safe to drink|inherited wine from 1985|is my old wine worth money or valuable|dusty bottle from decades ago|how can I sell a bottle|clearing out a house and there’s a bottle from 1975|my late father’s wine|can a very old bottle make me ill|we found dusty bottles while emptying my grandmother’s house|is a bottle from the 90s going to poison me|my dad left a crate from the seventies|could this 1982 bottle be worth anything|the previous owners left bottles in the cellar|my uncle gave me a 1998 Bordeaux, is it still good|how do I find out what a bottle is worth',
    keywords:
      'old found discovered inherited grandpa grandma grandfather grandmother uncle attic ancient antique worth value appraise sell year seventies eighties nineties loft passed died',
  },
  {
    id: 'heat-damage',
    title: 'Wine left in a hot car',
    paragraphs: [
      'A few hours above about 85°F (30°C) can “cook” wine, so that it tastes flat and stewed. A pushed-up cork or a sticky leak is a warning sign.',
      'It is still safe. Let it cool, then taste it; a short spell often does no harm. In summer, carry wine in the cabin and make the shop your last stop.',
    ],
    phrasings:
      'I left wine in a hot car, is it ruined|bottle sat in the trunk or sun all day|does heat spoil wine|what is cooked wine|cork is pushed out, bulging or leaking|wine delivered during a heatwave|tastes stewed|what happens if wine gets too hot|the bottle got warm|the groceries baked in the car all afternoon|the delivery sat on the doorstep in 95 degree weather|the cork is poking up and the neck is sticky|it was hot to the touch|I forgot it on the back seat in July|our air conditioning broke for a week|it rode around in my trunk all week|the cork was already pushed up when I bought it|how long can wine sit in a car|will it be ok in a hot tent|it sat in the sun all afternoon|the delivery sat on my hot porch|it was next to the radiator',
    keywords:
      'hot heat car trunk boot sun baked cooked radiator porch summer degree leak seep doorstep sweltering scorching july august truck mailbox heatwave texas arizona Phoenix Florida',
  },
  {
    id: 'frozen-wine',
    title: 'Frozen wine',
    paragraphs: [
      'Wine that froze is safe. Thaw it in the fridge and drink it soon; it may taste a little duller and drop harmless crystals. Throw it away if the glass has cracked. Frozen sparkling wine can burst, so wrap it in a towel and let it thaw away from people.',
      'Leftovers frozen in an ice cube tray are handy for cooking.',
    ],
    phrasings:
      'I forgot a bottle in the freezer|my wine froze solid, can I still drink it|can you freeze wine|does freezing ruin it|freeze leftovers for later|turned to slush|I put it in to cool quickly and now it’s a block of ice|I left it in the freezer overnight|it turned into a popsicle and pushed the cork out|it was in the car during a snowstorm|can I drink it after it thaws|I left it in the car overnight in winter|how long can wine stay frozen|I left it in the freezer overnight by accident|will the bottle break in the freezer',
    keywords:
      'freeze thaw defrost solid slushy block ice accidentally popsicle icy snow January winter subzero',
  },
  {
    id: 'wine-fridge',
    title: 'Wine fridges and starting a collection',
    paragraphs: [
      'You need a wine fridge only if you keep good bottles for years, or if your home often passes 75°F (24°C). Set it to 55°F (13°C) for reds and whites alike.',
      'A useful first collection is a dozen bottles that you’ll really drink: two sparkling, four whites, a rosé and five reds.',
    ],
    phrasings:
      'do I need a wine fridge or cooler|what should I set my wine fridge to|how do I start a wine collection|which bottles should I always have on hand at home|begin collecting and stock a small cellar|is one of those little glass-door fridges worth buying|I have about twenty bottles now, do I need proper storage|I’d like to keep a small stash for any occasion|is a normal fridge different from a wine cooler|what should I stock at home|what temperature do I set a wine fridge to|which bottles should I keep around for guests|what should I buy to fill the gaps in my cellar|what wines should I always keep at home|how do I start my own cellar|can I store red and white together',
    keywords: 'collection collect cooler cellar build stock invest dedicated appliance',
  },
  {
    id: 'open-fortified',
    title: 'How long Port, Sherry and sweet wine last',
    paragraphs: [
      'Once open and in the fridge, pale, dry fino Sherry keeps for about a week, and dessert wines for two or three. Ruby Port keeps for two to four weeks, tawny Port, cream Sherry, Marsala and vermouth for a month or two, and Madeira for many months.',
      'Old vintage Port is the exception: finish it in two or three days.',
    ],
    phrasings:
      'how long does Port last once opened|does Sherry go bad|how long does open dessert wine keep|should vermouth or Marsala be refrigerated|fortified wine shelf life|the Port from last Christmas is still open|my grandma’s Sherry has been open for a year|I used a splash of Marsala months ago, is the rest OK|does the strong, sweet stuff keep longer after opening|do you keep Port in the fridge',
    keywords: 'port sherry madeira marsala vermouth opened last',
  },
  {
    id: 'traveling',
    title: 'Traveling with wine',
    paragraphs: [
      'On a plane, wine goes in checked luggage unless you bought it after security. Seal each bottle in a plastic bag, wrap it in clothes and pack it in the middle of the case. The flight won’t make it explode, even if it’s sparkling.',
      'Check your airline’s rules and the customs allowance where you land. Cruise lines and trains set their own limits.',
    ],
    phrasings:
      'can I take wine on a plane|how to pack a bottle in a suitcase|flying home with wine from vacation|carry-on or checked bag|bring wine back from abroad through customs|transport bottles on a flight|get bottles home from Italy or France|will it burst in the hold|I bought bottles on vacation and need to get them home in one piece|can it go in my hand luggage|how many bottles can I bring into the country|how do I stop it smashing in my bag|will security take it away|can I bring wine on a cruise or a train|can it go in my carry-on',
    keywords:
      'travel plane luggage pack tsa customs duty trip holiday abroad security cargo border souvenir overseas checked carryon cruise train',
  },
];
