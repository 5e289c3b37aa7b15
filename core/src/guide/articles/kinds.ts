import type { ArticleRow } from '../articleRow';

export const KINDS_ROWS: ArticleRow[] = [
  {
    id: 'how-wine-is-made',
    title: 'How wine is made',
    paragraphs: [
      'Ripe grapes are crushed, and yeast turns their sugar into alcohol. That is fermentation, and it takes a week or a few. Reds ferment with their skins; whites are pressed first.',
      'The wine then rests in tanks or barrels for months or years before it’s bottled. If fermentation stops early, some sugar stays and the wine is sweet.',
    ],
    phrasings:
      'how is wine made|what is fermentation|how does grape juice become alcohol|what is wine made of|winemaking process|what makes some wine sweet|where does the alcohol come from|is it just old grape juice|do people still squash grapes with their feet|how do grapes end up as wine|how long does it take to make|could I make my own at home|could I ferment my own from grape juice|how do grapes turn boozy|how is wine different from grape juice',
    keywords: 'make fermentation yeast process grapes crush stomp feet turn winemaker homemade',
  },
  {
    id: 'grapes-and-harvest',
    title: 'Grapes and the harvest',
    paragraphs: [
      'A bottle takes about two and a half pounds of grapes, or several hundred of them. Wine grapes are smaller and sweeter than table grapes, with thicker skins and seeds. More than a thousand varieties are made into wine.',
      'They are picked once a year: from August to October north of the equator, and from February to April south of it.',
    ],
    phrasings:
      'how many grapes are in a bottle|when is the grape harvest|can you eat wine grapes|how many grape varieties are there|what time of year are grapes picked',
    keywords: 'harvest grapes season bunches',
  },
  {
    id: 'people-and-places',
    title: 'Vineyard, winery and vintner',
    paragraphs: [
      'A vineyard is where the grapes grow, and a winery is where they are made into wine. Many producers have both, and some buy all of their grapes.',
      'A winemaker makes the wine, and a vintner makes or sells it. Enology is the science of winemaking, and an oenophile (EE-nuh-file) is simply someone who loves wine.',
    ],
    phrasings:
      'what is the difference between a winery and a vineyard|what do you call someone who loves wine|what is a vintner|what is an oenophile',
    keywords: 'vintner oenophile enology winemaker',
  },
  {
    id: 'additives',
    title: 'What else is in wine',
    paragraphs: [
      'Wine is mostly fermented grape juice, and has no caffeine. Makers may add yeast, sulfites to keep it fresh, and a little acid or tannin for balance. In cool regions some add sugar before fermenting, which turns into alcohol.',
      'Some mass-market wines get grape concentrate for color and sweetness. Additives are regulated, though US labels needn’t list most of them.',
    ],
    phrasings:
      'are there additives or chemicals in wine|what ingredients are in wine|do they add sugar or coloring|why is there no ingredient list|what is Mega Purple|is it really only grapes|what else do they put in it|I heard that cheap wine is full of junk|is there dye or artificial flavoring in it|why doesn’t the bottle list what’s inside|is there caffeine in wine',
    keywords: 'additives chemicals ingredients artificial dye added junk caffeine',
  },
  {
    id: 'rose',
    title: 'What rosé is',
    paragraphs: [
      'Rosé is made from dark grapes whose skins stay in the juice for only a few hours, just long enough to turn it pink. It’s rarely a mix of red and white, except in sparkling wine.',
      'Most rosé is dry, above all from Provence. White Zinfandel and pink Moscato are sweet. The shade doesn’t tell you which. Drink it young and cold.',
    ],
    phrasings:
      'how is rosé made|is rosé red and white mixed together|why is it pink|is rosé sweet or dry|what is blush wine|is darker rosé sweeter|is White Zinfandel a rosé|is the pink stuff just two wines poured together|are there pink grapes|does paler pink mean better|is pink wine always sweet|how does rosé get its color|what is that pink wine that everyone drinks in summer|why is it called rosé',
    keywords: 'rose pink blush',
  },
  {
    id: 'bubbles',
    title: 'Where the bubbles come from',
    paragraphs: [
      'Fermentation gives off carbon dioxide. For sparkling wine, the maker ferments it a second time in a sealed bottle or tank, so that the gas dissolves into it.',
      'The bottle way, called the traditional method, gives the fine, toasty fizz of Champagne and Cava. A tank keeps Prosecco fresh and fruity. Frizzante means lightly fizzy, and spumante fully sparkling.',
    ],
    phrasings:
      'how is sparkling wine made|how do the bubbles get into Champagne|what is the traditional or Charmat method|what do frizzante and spumante mean|is Prosecco carbonated|why is Champagne fizzy|do they pump gas into it like soda|what makes it fizz|why are some only a little fizzy|what is méthode champenoise|are smaller bubbles better|how does the fizz get in there|what makes Champagne bubbly',
    keywords: 'bubbles sparkling method second fermentation gas pressure come',
  },
  {
    id: 'sparkling-red',
    title: 'Sparkling red wine',
    paragraphs: [
      'Lambrusco, from northern Italy, is the best-known fizzy red. It’s dry if marked secco, and sweet if marked amabile or dolce. Brachetto, also Italian, is light and sweet, and Australia makes a rich sparkling Shiraz.',
      'Serve them cold. Dry Lambrusco is lovely with pizza and cured meats.',
    ],
    phrasings:
      'is there such a thing as sparkling red wine|I had something red and fizzy in Italy, what was it|what is the bubbly red called|is there red Champagne|the cold, sweet, fizzy red',
    keywords: 'Lambrusco Brachetto',
  },
  {
    id: 'blanc-de-blancs',
    title: 'Blanc de blancs and blanc de noirs',
    paragraphs: [
      'Blanc de blancs is sparkling wine made only from white grapes, usually Chardonnay. It tends to be light and lemony.',
      'Blanc de noirs is a white sparkling wine from dark grapes, such as Pinot Noir, pressed gently so that the juice stays pale. It tends to be fuller.',
    ],
    phrasings:
      'what does blanc de blancs mean|what is blanc de noirs|which grapes are in Champagne|my Champagne says blanc de something|how can white bubbly come from black grapes|Champagne made only from Chardonnay',
    keywords: 'blancs noirs',
  },
  {
    id: 'orange-wine',
    title: 'Orange wine',
    paragraphs: [
      'Orange wine has no oranges in it. It’s made from white grapes that ferment with their skins, as a red does, which gives an amber color and some tannin.',
      'Expect a dry wine that tastes of dried apricot, tea and nuts. Serve it lightly chilled, with food, and try a glass before you buy a bottle.',
    ],
    phrasings:
      'what is orange wine|is it made from oranges|what does skin contact mean|amber wine|the menu had a fourth color next to red, white and rosé|the trendy amber stuff at wine bars|is there citrus in it|a white that is made like a red',
    keywords: 'orange skin',
  },
  {
    id: 'natural-wine',
    title: 'Natural wine and pét-nat',
    paragraphs: [
      'Natural wine has no single legal definition. It usually means organic grapes, wild yeast, no filtering and few or no added sulfites. It can be fresh and juicy, or cloudy and sour like cider. Pét-nat is its gently fizzy form, bottled while still fermenting.',
      'There’s no good evidence that it’s healthier or spares you a hangover.',
    ],
    phrasings:
      'what is natural wine|what does low intervention mean|what is pét-nat|natty or raw wine|why does natural wine taste like kombucha|natural versus organic|the hip bar only serves cloudy, funky stuff|what does minimal intervention mean|fizzy wine with a beer cap|isn’t all wine natural|is natural wine better for you',
    keywords: 'natural natty pet nat intervention hipster trendy kombucha',
  },
  {
    id: 'fortified',
    title: 'Port, Sherry and other fortified wines',
    paragraphs: [
      'Fortified wine has grape brandy added, which brings it to 15–22% alcohol. Port, from Portugal, is sweet: ruby tastes of berries, and tawny of nuts and caramel. Sherry, from Spain, runs from bone-dry fino to syrupy Pedro Ximénez.',
      'Madeira, Marsala and vermouth belong here too. Pour about 3 ounces, a little cool, before or after a meal.',
    ],
    phrasings:
      'what is fortified wine|difference between Port and Sherry|ruby versus tawny|how do I drink or serve Port|what is an aperitif or after-dinner wine|the strong, sweet stuff in tiny glasses after dinner|what is the Sherry that my grandma drinks|why is Port so strong|wine with brandy added|how are you supposed to drink Port|is Port a wine or a liquor',
    keywords: 'fortified port sherry madeira marsala vermouth tawny ruby brandy',
  },
  {
    id: 'brandy',
    title: 'Brandy, Cognac and vermouth',
    paragraphs: [
      'Brandy is a spirit distilled from wine, at about 40% alcohol. Cognac and Armagnac are French brandies, and grappa is distilled from leftover grape skins. None of them is wine.',
      'Vermouth is wine, strengthened with spirit and flavored with herbs. Keep it in the fridge once it’s open.',
    ],
    phrasings:
      'is brandy a wine|what is Cognac|what is grappa|what is vermouth|is wine a liquor or a spirit',
    keywords: 'brandy Cognac Armagnac grappa vermouth distilled',
  },
  {
    id: 'dessert-wine',
    title: 'Dessert wines',
    paragraphs: [
      'The great sweet wines come from grapes whose sugar was concentrated: picked late, dried, frozen on the vine for icewine, or shriveled by a helpful mold called noble rot, as in Sauternes.',
      'Each vine gives very little, hence the small bottles and high prices. Serve 2 or 3 ounces, chilled, with fruit desserts or blue cheese.',
    ],
    phrasings:
      'what is dessert wine|what is ice wine|what does late harvest mean|what is noble rot or botrytis|why do sweet wines come in small bottles|how do I serve dessert wine|the skinny little bottles that cost so much|the golden one that tastes like honey|is it really made from frozen or moldy grapes|the thick, syrupy wine at the end of a meal|when do you drink Sauternes or other sweet wine|is sweet wine the same as dessert wine|are dessert wines all expensive|do you drink it with dessert or instead of it',
    keywords: 'dessert icewine sauternes botrytis noble harvest pudding honey syrup tokaji sticky',
  },
  {
    id: 'two-names',
    title: 'One grape, two names',
    paragraphs: [
      'Syrah and Shiraz are the same grape, as are Pinot Grigio and Pinot Gris, Grenache and Garnacha, and Zinfandel and Primitivo. Fumé Blanc is Sauvignon Blanc.',
      'The name often hints at the style. Shiraz tends to be riper and Syrah more peppery; Pinot Grigio is lighter and Pinot Gris richer.',
    ],
    phrasings:
      'are Syrah and Shiraz the same|Pinot Grigio versus Pinot Gris|is Primitivo the same as Zinfandel|why does one grape have different names|what is Fumé Blanc|is Shiraz just another word for Syrah|I asked for Grigio and got Gris|are Grenache and Garnacha related|same grape with a different spelling',
    keywords: 'same synonym syrah shiraz gris grigio primitivo garnacha',
  },
  {
    id: 'similar-names',
    title: 'Names that sound alike',
    paragraphs: [
      'Pinot Noir is a light red, and Pinot Grigio a light white. Cabernet Sauvignon is a bold red, and Sauvignon Blanc a tart white. The grapes in each pair are related, but the wines taste nothing alike.',
      'Zinfandel is a strong red, while White Zinfandel is sweet and pink. Muscadet is very dry, while Moscato, or Muscat, is usually sweet.',
    ],
    phrasings:
      'are Pinot Noir and Pinot Grigio related|I asked for a Pinot and they said which one|is Sauvignon red or white|why are there two Sauvignons|I ordered Zinfandel expecting pink and it was red|is Muscadet the same as Moscato|I keep mixing up the names',
    keywords: 'pinot sauvignon confuse alike',
  },
  {
    id: 'other-fruit',
    title: 'Sake, mead and fruit wine',
    paragraphs: [
      'On its own, “wine” means fermented grapes. Fruit wine is made from other fruit, such as plums, cherries or berries, and is often sweet. Mead is made from honey, and cider from apples.',
      'Sake is called rice wine, but it’s brewed from grain, more as beer is. It has about 15% alcohol, and is served chilled or warm.',
    ],
    phrasings:
      'is sake a wine|what is mead|is all wine made from grapes|can wine be made from other fruit|is plum or strawberry wine real wine|is cider a kind of wine|what is rice wine|does wine have to be made from grapes',
    keywords: 'sake mead rice elderberry blueberry',
  },
  {
    id: 'flavored-wine',
    title: 'Flavored wines and wine coolers',
    paragraphs: [
      'Flavored wines, wine coolers and bottled sangria are sweet drinks with added fruit flavor, often at 4 to 10% alcohol, though some are far stronger. Many US coolers are now made from malt, like beer. Blue wine gets its color from added dye.',
      'If you enjoy them, try Moscato d’Asti or Brachetto, whose sweetness and fruit come from the grape alone.',
    ],
    phrasings:
      'what is a wine cooler drink|is peach or strawberry flavored wine real wine|what is blue wine|is chocolate wine a thing|what is a wine product',
    keywords: 'flavored blue',
  },
];
