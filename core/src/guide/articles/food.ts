import type { ArticleRow } from '../articleRow';

export const FOOD_ROWS: ArticleRow[] = [
  {
    id: 'pairing-basics',
    title: 'Matching wine with food',
    paragraphs: [
      'Match weight with weight: light dishes with light wines, and rich dishes with full ones. Go by the sauce more than the meat. Tart food needs a tart wine, and sweet food a sweeter wine.',
      'Wine and food from the same region usually get along. Above all, a wine that you like beats a perfect match that you don’t.',
    ],
    phrasings:
      'how do I pair wine with food|basic rules of pairing|does pairing really matter|how do I know what goes with what|simple way to match wine to a meal|how do I match wine to what I’m cooking|I never know what to open with dinner|is there a rule of thumb for food|can the wrong bottle ruin a meal|how do people know which one suits a dish|does it matter what I drink with what',
    keywords: 'pair pairing match food rules principles meal tips',
  },
  {
    id: 'food-for-wine',
    title: 'What to eat with the wine that you have',
    paragraphs: [
      'Bold reds like steak, lamb, burgers and hard cheese. Light reds like roast chicken, salmon, mushrooms and pizza. Crisp whites like fish, salads and goat cheese, and rich whites like creamy pasta and chicken.',
      'Rosé suits picnic food and grilled vegetables. Sparkling wine is best with anything salty or fried, and sweet wine with spicy food, blue cheese or fruit.',
    ],
    phrasings:
      'what food goes with red wine|what should I eat with white wine|what do I cook to go with rosé|what goes with sparkling wine|I have a bottle of red, what should I make for dinner|what food suits sweet wine|I’ve got a bottle of white, what should I cook',
    keywords: 'food eat',
  },
  {
    id: 'red-with-fish',
    title: 'Red with fish, white with meat',
    paragraphs: [
      '“White with fish, red with meat” is a handy habit, not a law. Mouth-drying reds can make fish taste metallic, but a light one such as Pinot Noir is good with salmon or tuna.',
      'A rich white, such as oaked Chardonnay, suits chicken and pork, and can even stand up to steak.',
    ],
    phrasings:
      'can I drink red wine with fish|is it OK to have white wine with steak or meat|does it have to be white with seafood|why does wine taste metallic with fish|is the red with meat rule true|I only like red but we’re having cod|will the waiter judge me for white with my steak|do I have to switch to white for seafood|I don’t drink red, what about beef|it tasted like tin next to the fish|I only drink white, is that OK with a ribeye|is Cabernet with halibut a crime',
    keywords:
      'fish salmon seafood meat steak chicken rule allowed wrong sin always only metallic tinny halibut tilapia crime',
  },
  {
    id: 'meat-pairing',
    title: 'Wine with meat',
    paragraphs: [
      'Steak and lamb suit bold reds, such as Cabernet, Malbec or Rioja. Burgers and barbecue like a ripe, fruity one, such as Zinfandel or Shiraz.',
      'Chicken and pork go either way: Chardonnay with a creamy sauce, Sauvignon Blanc with lemon and herbs, and Pinot Noir with a roast. Pinot Noir is also the classic with duck.',
    ],
    phrasings:
      'what goes with steak|which wine goes with roast chicken or pork chops|we’re grilling burgers and ribs|what do I drink with lamb or beef|a bottle for a barbecue',
    keywords: 'steak beef lamb pork chicken duck burger barbecue bbq grill ribeye brisket',
  },
  {
    id: 'seafood-pairing',
    title: 'Wine with fish and seafood',
    paragraphs: [
      'White fish, shrimp and oysters like a crisp white, such as Sauvignon Blanc, Albariño or Muscadet, which works like a squeeze of lemon. Lobster and buttery sauces suit Chardonnay.',
      'Salmon and tuna can take rosé or Pinot Noir. For sushi or anything fried, choose dry sparkling wine or dry Riesling.',
    ],
    phrasings:
      'what goes with fish|which wine goes with salmon or tuna|what do I drink with sushi|we’re having shrimp, crab or lobster|a bottle for oysters or fish and chips',
    keywords: 'fish seafood shellfish salmon sushi shrimp prawns scallops',
  },
  {
    id: 'pizza-and-pasta',
    title: 'Wine with pizza and pasta',
    paragraphs: [
      'Go by the sauce. Tomato is tangy, so pizza, lasagna and spaghetti need a tangy red, such as Chianti, Barbera or Montepulciano d’Abruzzo.',
      'Cream and cheese sauces suit Chardonnay or Soave. Pesto and seafood pasta like a crisp white, such as Vermentino or Pinot Grigio.',
    ],
    phrasings:
      'what goes with pizza|which wine goes with pasta|what do I drink with spaghetti or lasagna|we’re having Italian food|a bottle for carbonara or Alfredo',
    keywords: 'pizza pasta lasagna pepperoni pesto',
  },
  {
    id: 'spicy-food',
    title: 'Wine with spicy food',
    paragraphs: [
      'Strong wines and mouth-drying reds make chili burn more, while a little sweetness soothes it. Choose something cold, light and slightly sweet, such as Riesling, Vouvray or Moscato.',
      'If you want red, try a chilled Beaujolais or Lambrusco.',
    ],
    phrasings:
      'why does wine make spicy food hotter|what works with chili heat|rule for hot and spicy dishes|can I drink red with curry|my mouth was on fire after a sip with the curry|what cools down hot wings|it tasted horrible with my vindaloo|what can stand up to jalapeños or Sichuan pepper|red made my tikka masala feel like lava|what cuts the heat of spicy food',
    keywords:
      'spicy chili curry indian thai mexican vindaloo jalapeno sriracha sichuan korean wings tikka masala lava habanero',
  },
  {
    id: 'cheese',
    title: 'Wine with cheese',
    paragraphs: [
      'White wine is often an easier match than red. Try Sauvignon Blanc with goat cheese, sparkling wine or Chardonnay with Brie, Cabernet or Rioja with aged Cheddar or Manchego, and Port with blue cheese.',
      'For a mixed board, choose sparkling wine or a slightly sweet Riesling.',
    ],
    phrasings:
      'how do I pair wine and cheese|which cheeses go with wine|wine for a cheese board or charcuterie platter|I’m putting out crackers and a few cheeses|is red really best with cheese|what goes with a stinky blue|a bottle for a grazing board|is it true that red wine and cheese don’t go together',
    keywords: 'cheese brie cheddar charcuterie gouda camembert stilton parmesan platter',
  },
  {
    id: 'snacks',
    title: 'Wine with snacks and fast food',
    paragraphs: [
      'Salty and fried things, such as chips, popcorn, fries and fried chicken, are very good with dry sparkling wine. Cheesy or spicy snacks suit a slightly sweet Riesling or a rosé, and burgers and hot dogs a fruity red, such as Zinfandel.',
      'Candy makes dry wine taste sour, so have Moscato with it. Olives, nuts, cheese and cured meats go with most dry wines.',
    ],
    phrasings:
      'what wine goes with chips or popcorn|what goes with Doritos or Cheetos|wine with junk food or fast food|what goes with candy or gummy bears|what snacks go with wine|easy nibbles for a wine night|what should I put out to nibble on|what nibbles should I do|what snacks should I put out',
    keywords: 'snacks junk Doritos Cheetos Takis Pringles Skittles candy gummy crackers nibbles',
  },
  {
    id: 'dessert-pairing',
    title: 'Wine with dessert and chocolate',
    paragraphs: [
      'The wine should be at least as sweet as the dessert, or it will taste thin and sour. That is why dry reds and brut Champagne often disappoint with chocolate or cake.',
      'Try ruby Port with dark chocolate, Moscato d’Asti with fruit or light cake, and tawny Port with caramel and nuts.',
    ],
    phrasings:
      'does red wine really go with chocolate|why does wine taste sour after dessert|rule for pairing sweets|is Champagne good with cake|it turned bitter after a bite of cake|what do I pour with brownies, pie or ice cream|what goes with the sweet course|what to serve with birthday cake|should the wine be sweeter than the dessert',
    keywords: 'chocolate cake dessert pudding brownies cookies pie cheesecake tiramisu',
  },
  {
    id: 'vegetables',
    title: 'Wine with vegetarian food',
    paragraphs: [
      'Go by how it’s cooked. Salads and green vegetables like crisp whites, such as Sauvignon Blanc. Mushrooms and lentils like Pinot Noir, tomato sauces like Chianti, and roasted squash likes Chardonnay.',
      'Artichokes, asparagus and vinegar can make wine taste odd. A very dry white, such as Grüner Veltliner, copes best.',
    ],
    phrasings:
      'how do I pair wine with vegetarian or meatless meals|plant-based dishes and veggies|which foods are hard to pair or clash with wine|what should I not eat with wine|I don’t eat meat, so what do the pairing rules mean for me|what goes with lentils, beans or mushrooms|it tasted strange with asparagus|what suits a big salad|which foods ruin wine',
    keywords:
      'vegetables vegetarian veggie salad asparagus artichoke tofu clash lentils beans meatless eggplant',
  },
  {
    id: 'without-food',
    title: 'Wine on its own',
    paragraphs: [
      'Wines that are soft and fruity are the easiest without food, as with a movie or a book: Prosecco, rosé, Pinot Grigio, Riesling, Pinot Noir and Merlot. Very tart or mouth-drying ones, such as Chianti and Barolo, are built for the table.',
      'Alcohol acts faster on an empty stomach, so a snack is still a good idea.',
    ],
    phrasings:
      'can I drink wine without food|good wine for sipping by itself|wine to drink alone on the couch with a movie|do I have to eat with wine|I just want a glass in front of the TV|something to sip in the bath or with a book|we’re only having drinks, no dinner|a glass to unwind after work|a red that doesn’t need food|I’m not eating, just watching TV',
    keywords: 'without food alone itself own sipping unwind relax netflix bath',
  },
  {
    id: 'before-and-after-dinner',
    title: 'Wine before and after dinner',
    paragraphs: [
      'Before a meal, as an aperitif, pour something light, dry and cold: Prosecco, Cava, Champagne, a crisp white or fino Sherry. It wakes the appetite and suits salty snacks.',
      'Afterward, go sweet and small: about 3 ounces of tawny Port, Sauternes or Moscato d’Asti.',
    ],
    phrasings:
      'what is an aperitif|what do I serve before dinner|what to drink after dinner|what is a digestif|a welcome drink for guests|what is a good nightcap',
    keywords: 'aperitif aperitivo digestif nightcap',
  },
  {
    id: 'cooking-white',
    title: 'Cooking with white wine',
    paragraphs: [
      'When a recipe says “dry white wine”, use Pinot Grigio, Sauvignon Blanc or unoaked Chardonnay. Dry rosé, brut sparkling wine and dry vermouth work too. Avoid sweet or oaky wines, whose flavors grow as they boil down.',
      'An $8 to $12 bottle is plenty for risotto, mussels or a pan sauce.',
    ],
    phrasings:
      'which white wine should I cook with|recipe calls for dry white wine|what wine do I put in risotto, scampi or fondue|white wine for a cream or pasta sauce|best wine to use for cooking chicken or mussels|deglaze a pan|can I cook with Chardonnay or Moscato|the recipe just says a cup of white, which do I buy|what do I splash into a creamy mushroom sauce|which white for steaming clams|is Sauvignon Blanc dry enough for a recipe|what counts as a dry white for a recipe|can I cook with rosé or Champagne|can I use Prosecco instead of white wine in a sauce',
    keywords: 'cook white risotto scampi piccata sauce calls use',
  },
  {
    id: 'cooking-red',
    title: 'Cooking with red wine',
    paragraphs: [
      'Use a dry, medium-bodied red without much oak: Merlot, Pinot Noir, Côtes du Rhône or Chianti. Very mouth-drying reds can turn bitter as they boil down, and sweet ones make a stew taste odd.',
      'About $10 is plenty, since long cooking erases the fine points.',
    ],
    phrasings:
      'which red wine should I cook with|recipe calls for dry red wine|what wine do I put in beef stew, Bolognese or gravy|red to use in coq au vin or bourguignon|wine for braising short ribs or a marinade|what red goes in a tomato sauce|the pot roast needs two cups of red|which bottle goes into spaghetti sauce|what do I pour in the slow cooker with beef|can I use any red in a stew|what do I use for beef bourguignon',
    keywords: 'cook red stew braise roast bolognese ragu casserole sauce calls use',
  },
  {
    id: 'cooking-fortified',
    title: 'Cooking with Marsala, Sherry and rice wine',
    paragraphs: [
      'Use dry Marsala for chicken Marsala and other savory dishes, and sweet Marsala for desserts such as tiramisu. When a recipe says Sherry, it usually means a dry one, such as fino or amontillado. Both are good to drink, unless they’re salted “cooking” versions.',
      'Shaoxing and mirin are made from rice. Dry Sherry can replace Shaoxing, and with a little sugar it can replace mirin. Rice vinegar and wine vinegar are far too sour to stand in for wine cup for cup.',
    ],
    phrasings:
      'which Marsala do I use for chicken Marsala|sweet or dry Marsala for cooking|the recipe calls for Sherry|what can replace Shaoxing wine or mirin|is wine vinegar the same as wine|is Sherry only for cooking',
    keywords: 'Marsala Shaoxing mirin cook',
  },
  {
    id: 'cooking-wine',
    title: 'Cooking wine and leftovers',
    paragraphs: [
      'Skip bottles labeled “cooking wine”, which contain salt and preservatives and aren’t meant for drinking. Any inexpensive wine that tastes all right is better, and a costly one is wasted.',
      'Wine that has been open in the fridge for a week or two is fine in the pan, unless it smells musty or of vinegar.',
    ],
    phrasings:
      'is cooking wine the same as regular wine|can I cook with old or leftover wine|does the quality matter for cooking|can you drink cooking wine|should I cook with cheap or expensive wine|can I use any wine for cooking|which wine is best for cooking|is an opened bottle OK for a sauce|is the stuff next to the vinegar in the supermarket OK|do I need a good bottle if it’s just going in the pan|can last week’s open bottle go in a sauce|is it true that you should only cook with what you’d drink|can I cook with a bottle that has been open for two weeks|can you get drunk on cooking wine|is cooking Sherry drinkable|can I cook with wine that has gone a bit off|can I drink the rest of the bottle that I cooked with|can I use the same wine in the sauce|can I cook with the wine that I’m drinking|can it be the same bottle',
    keywords: 'cook leftover old quality cheap',
  },
  {
    id: 'cooking-substitutes',
    title: 'Replacing wine in a recipe',
    paragraphs: [
      'In place of wine, use the same amount of broth, with a teaspoon or two of lemon juice or wine vinegar for each cup. For red wine, unsweetened cranberry or pomegranate juice mixed with broth also works.',
      'In place of Marsala, use Madeira or a medium Sherry. Dry white can replace red in most dishes.',
    ],
    phrasings:
      'what can I use instead of wine in a recipe|substitute for wine in cooking|alcohol-free replacement in a sauce|can I swap red for white in a recipe|I have no Marsala|can I leave out or skip the wine|I don’t have any wine for the recipe|the recipe wants wine and we don’t keep any in the house|will stock or grape juice do|can I make risotto without it|I don’t want to buy a bottle for half a cup|can I use vinegar instead|the recipe needs wine and I have none|can I use chicken stock instead|it calls for wine but we don’t keep alcohol',
    keywords: 'substitute cook broth stock without omit none household',
  },
  {
    id: 'alcohol-in-cooking',
    title: 'Does alcohol cook off?',
    paragraphs: [
      'Cooking removes only part of the alcohol, and how much varies with the dish. Roughly 40% can remain after 15 minutes of simmering, 25% after an hour, and 5% after two and a half hours.',
      'The amount in one serving is usually small. For anyone who must avoid alcohol completely, use broth instead.',
    ],
    phrasings:
      'does the alcohol burn off or evaporate when cooking|can kids eat food cooked with wine|is there alcohol left in the sauce|how long to simmer to cook out the alcohol|is a dish made with wine safe for children|can my toddler have the stew if I put wine in it|is coq au vin safe for children|my guest is sober, can I serve a wine sauce|can you get drunk from food|does it all boil away|does the booze really cook out',
    keywords: 'cook evaporate burn boil simmer kids stew sauce dish food eat remain alcohol',
  },
];
