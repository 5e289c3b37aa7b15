import type { ArticleRow } from '../articleRow';

export const LABELS_ROWS: ArticleRow[] = [
  {
    id: 'reading-a-label',
    title: 'Reading a label',
    paragraphs: [
      'Look for five things: the maker, the grape, the place, the year and the alcohol. A narrower place, such as Napa Valley instead of California, usually means more character and a higher price.',
      'If there is no grape, the wine is probably named after its region, or is a blend. The story on the back is advertising.',
    ],
    phrasings:
      'how do I read a wine label|what does all the information on the bottle mean|which part is the producer or brand name|understand or decode a label|labels confuse me|what should I look at on the label|I can’t make sense of anything written on the front|which of these words is the actual name|there’s so much text on the bottle, what matters|how do I tell the maker from the grape|can I believe the blurb on the back|what should I be looking at on the bottle|what is important on a label',
    keywords: 'label read front decode decipher understand information written blurb gibberish',
  },
  {
    id: 'foreign-words',
    title: 'Blanc, rouge, tinto and other foreign words',
    paragraphs: [
      'Blanc, bianco, blanco and branco mean white. Rouge, rosso and tinto mean red, and rosato and rosado mean rosé. In a grape’s name, noir or nero (black) usually means red wine, and gris or grigio (gray) white.',
      'Vin, vino and vinho mean wine. A bodega, cantina, quinta or Weingut is a winery or an estate, and cosecha, vendemmia and millésime give the harvest year.',
    ],
    phrasings:
      'what does blanc mean|what does noir mean|what is vino tinto|what do rosso and bianco mean|what does rouge mean|what is rosado|what does bodega mean on a label|how do I ask for red wine in Spanish, French or Italian',
    keywords: 'translate translation foreign',
  },
  {
    id: 'place-names',
    title: 'When the label names no grape',
    paragraphs: [
      'Many European wines are named after their place, whose rules set the grapes. Red Burgundy is Pinot Noir; white Burgundy and Chablis are Chardonnay. White Sancerre is Sauvignon Blanc, and red Bordeaux is mostly Merlot and Cabernet.',
      'Chianti is mainly Sangiovese, Barolo is Nebbiolo, red Rioja is mainly Tempranillo, and Beaujolais is Gamay.',
    ],
    phrasings:
      'why doesn’t French wine say the grape|is Bordeaux a grape or a place|which grape is in Burgundy, Chianti or Rioja|why are European wines named after regions|understand French and Italian labels|I can’t find the type of grape anywhere on this French bottle|I asked for Chardonnay and got Chablis|is Chianti a grape or a town|why is French wine so confusing|the Italian ones only show a village|how do I find Pinot Noir in the French section|what is the difference between a grape and a region|is Burgundy the same as Pinot Noir|is Chablis the same as Chardonnay|is Sancerre the same as Sauvignon Blanc',
    keywords: 'grape place region named bordeaux burgundy french listed village town',
  },
  {
    id: 'vintage',
    title: 'The year on the label',
    paragraphs: [
      'The vintage is the year in which the grapes were picked. Weather makes years differ, which matters for fine wine and hardly at all for everyday bottles. For most whites and rosés, take the newest.',
      'No year, or NV for non-vintage, means a blend of several years. That is normal for sparkling wine, Port and Sherry.',
    ],
    phrasings:
      'what does vintage mean|does the year on the bottle matter|is the date when it was bottled or harvested|what is a good year|what does NV or non-vintage mean|why is there no year on my Champagne|should I buy an older or a newer year|what is the number on the label|it says 2021 on the front, is that when it expires|what does the date on a wine tell you|the shop has the same bottle in 2019 and 2022, does it matter|this bottle has no date at all|why do people say that it was a good year|is the 2020 different from the 2021|what does the year tell me|do different years taste different',
    keywords: 'vintage year date printed harvest nv front number',
  },
  {
    id: 'reserve',
    title: 'Reserve, Reserva and Riserva',
    paragraphs: [
      'In Spain and Italy Reserva and Riserva are legal terms that mean longer aging before sale. A red Rioja is aged at least two years for Crianza, three for Reserva and five for Gran Reserva.',
      'In the United States and many other countries, “Reserve” has no legal meaning. It may mark a maker’s best wine, or just be marketing, like “Private Selection”.',
    ],
    phrasings:
      'what does reserve mean on a label|is reserve wine better|Crianza versus Reserva versus Gran Reserva|what is Riserva|do private selection, special or winemaker’s reserve mean anything|is it worth paying more for a Reserve|the same brand has a regular one and a Reserve for $5 more|is Gran Reserva just marketing|does special selection mean that it’s better',
    keywords: 'reserve reserva riserva crianza gran',
  },
  {
    id: 'appellations',
    title: 'AOC, DOC, DOCG and AVA',
    paragraphs: [
      'Letters such as DOC say that the wine comes from a legally defined area, called an appellation. France’s AOC or AOP, Italy’s DOC and stricter DOCG, and Spain’s DO also set the grapes and methods. IGT and IGP are looser, and Vin de France can come from anywhere in that country. An American AVA defines only the place.',
      'They guarantee origin, not that you’ll like the wine.',
    ],
    phrasings:
      'what does DOCG mean|DOC versus DOCG|what is an appellation|what do the letters AOC, AOP, IGT or AVA stand for|paper strip on the neck of Italian wine|there’s a numbered band around the neck of my Chianti|what are the capital letters under the name|what is denominación de origen|it says appellation contrôlée|is the official seal a sign of quality|what is Vin de France',
    keywords:
      'doc docg doca aoc aop ava igt igp appellation letters acronym abbreviation initials denominazione',
  },
  {
    id: 'cru',
    title: 'Grand cru, premier cru and château',
    paragraphs: [
      'A cru is a vineyard, village or estate with an official rank. In Burgundy, grand cru is the top and premier cru is next. In Bordeaux’s Médoc, premier cru is the top, while plain Saint-Émilion Grand Cru is a much broader class.',
      'Château and domaine just mean a wine estate, and promise nothing about quality.',
    ],
    phrasings:
      'what does grand cru mean|is premier cru better than grand cru|what is 1er cru or cru classé|what do château and domaine mean|what is a first growth|does château on the label mean that it’s fancy|what is the ranking on French bottles|it says 1er on the label|what does grand vin mean',
    keywords: 'cru grand premier chateau domaine growth classification castle',
  },
  {
    id: 'classico',
    title: 'Classico and Superiore',
    paragraphs: [
      'On an Italian label, Classico means that the grapes grew in the historic heart of the area, often its best land. Chianti Classico carries a black rooster.',
      'Superiore usually means slightly riper grapes, more alcohol or longer aging. On Prosecco it marks the best hillside areas.',
    ],
    phrasings:
      'what does Classico mean|Chianti versus Chianti Classico|what does Superiore mean|black rooster on the bottle|why is there a chicken on my Chianti|is Classico better than the plain one|the Prosecco says Superiore, is it superior',
    keywords: 'classico superiore rooster cockerel',
  },
  {
    id: 'brut',
    title: 'Brut, extra dry and demi-sec',
    paragraphs: [
      'Words such as brut give a sparkling wine’s sweetness. From driest to sweetest: brut nature, extra brut, brut, extra dry, dry or sec, demi-sec and doux.',
      'So, confusingly, extra dry is a little sweeter than brut. Choose brut for dry, and demi-sec or Asti for sweet.',
    ],
    phrasings:
      'what does brut mean|is extra dry sweeter than brut|which Champagne is sweet|what is demi-sec|sweetness levels of sparkling wine|is brut Prosecco dry|what is dosage or brut nature|I bought extra dry Prosecco and it was sweet|what is the difference between dry and brut|which word means the least sweet bubbly|every Champagne says brut, is that the brand|which bubbly is the sweetest',
    keywords: 'brut extra sec demi doux dosage',
  },
  {
    id: 'sweetness-on-label',
    title: 'Telling sweetness from the label',
    paragraphs: [
      'Check the alcohol. A wine under about 11% is often sweet, and one at 12.5% or more is usually dry. Dessert wines and fortified wines such as Port are the exceptions.',
      'Sec, secco, seco and trocken mean dry on a wine without bubbles. Demi-sec, amabile and halbtrocken are in between. Doux, dolce, dulce, moelleux and late harvest are sweet.',
    ],
    phrasings:
      'how can I tell if a wine is sweet or dry before buying|how do I know from the bottle whether it’s sweet|which label words mean sweet|what do sec, dolce and amabile mean|avoid buying sweet wine by accident|I keep bringing home sweet ones by mistake|nothing on the bottle says whether it’s sweet|is there a trick to spot a dry one in the shop|can I tell how sugary it is without opening it|how do I avoid accidentally grabbing a sugary one',
    keywords: 'sweet label tell know before buy shelf clue spot',
  },
  {
    id: 'german-labels',
    title: 'German Riesling labels',
    paragraphs: [
      'Not all Riesling is sweet. Trocken means dry, and halbtrocken or feinherb slightly sweet. Kabinett, Spätlese and Auslese mean ever riper grapes, and are usually sweet unless the label also says trocken.',
      'The alcohol helps: 8 or 9% is sweet, and 12% or more is dry or close to it.',
    ],
    phrasings:
      'is all Riesling sweet|how do I find a dry Riesling|what does trocken mean|what are Kabinett, Spätlese and Auslese|how to read a German wine label|feinherb or halbtrocken|one Riesling was like syrup and the next was bone dry|what are the long German words|how do I know whether this Riesling is sweet',
    keywords: 'german germany riesling trocken kabinett spatlese auslese',
  },
  {
    id: 'alcohol-level',
    title: 'How strong wine is',
    paragraphs: [
      'ABV means alcohol by volume. Most wine has 11 to 15%, against about 5% for beer. Moscato d’Asti has about 5.5%, Zinfandel and Amarone often 15% or more, and Port about 20%. Reds average a little more than whites, and sweet table wines less than dry ones. A higher figure doesn’t mean better wine.',
      'A 5-ounce glass at 12% is one US standard drink, the same alcohol as a 12-ounce beer or a 1.5-ounce shot of spirits.',
    ],
    phrasings:
      'how much alcohol is in wine|what does ABV or the percentage mean|is wine stronger than beer|is 14% a lot|does red have more alcohol than white|what is a standard drink or unit|alcohol content|which wine is the strongest|how many beers equal one glass|what is the 13.5% on the bottle|is a glass the same as a shot|which kind has the most kick|is there much difference between 12% and 15%|what does alc by vol mean|how many shots is a bottle of wine|how does a glass stack up against a beer|what percent is wine|does sweet wine have more alcohol|what do numbers such as 13.5% mean|is a higher alcohol wine better',
    keywords: 'strong alcohol percent percentage proof content volume beer shots vodka equal',
  },
  {
    id: 'blends',
    title: 'Blends and single grapes',
    paragraphs: [
      'A blend is made from more than one grape, so that each adds something, such as fruit, color or firmness. It’s no lower in quality: Bordeaux, Rioja and most Champagne are blends. Cuvée usually just means a particular blend or batch.',
      'A US wine named after one grape needs only 75% of it. Inexpensive bottles labeled “red blend” are often soft and slightly sweet.',
    ],
    phrasings:
      'what is a red blend|are blends worse than single varietals|what does cuvée mean|why mix different grapes|the label lists three different grapes|is a blend just the leftovers mixed together|it says Cabernet-Merlot, which is it|is one grape better than several',
    keywords: 'blend blended cuvee',
  },
  {
    id: 'super-tuscans',
    title: 'Super Tuscans, claret and other nicknames',
    paragraphs: [
      'A Super Tuscan is an ambitious red from Tuscany made outside the traditional rules, often with Cabernet or Merlot. Claret is the British word for red Bordeaux, and Meritage an American blend of the Bordeaux grapes.',
      'GSM is Grenache, Syrah and Mourvèdre. Cab, Chard and Zin are Cabernet Sauvignon, Chardonnay and Zinfandel. Plonk is any cheap, plain wine.',
    ],
    phrasings:
      'what is a Super Tuscan|what is claret|what does GSM stand for|what does plonk mean|what is Meritage',
    keywords: 'Tuscan claret plonk nickname slang',
  },
  {
    id: 'old-vines',
    title: 'Old vines and estate bottled',
    paragraphs: [
      'Old vines give fewer grapes, often with more flavor, but most countries set no minimum age for the words. Vieilles vignes is the French for it.',
      'Estate bottled, or mis en bouteille au château, means that the winery grew the grapes and made the wine itself. Single vineyard means that they came from one named site.',
    ],
    phrasings:
      'what does old vine mean|what is estate bottled or estate grown|what does single vineyard mean|vieilles vignes|mis en bouteille|does the age of the plant matter|my Zinfandel says old vine, is the wine old|what does bottled at the property mean|grown, produced and bottled by',
    keywords: 'vine vines estate vineyard',
  },
  {
    id: 'organic',
    title: 'Organic, biodynamic and sustainable',
    paragraphs: [
      'Organic grapes are grown without synthetic pesticides or fertilizers. In the United States, “organic wine” also has no added sulfites, while “made with organic grapes” and European organic wine may have some. Biodynamic farming adds its own composts and calendar. Sustainable labels cover such things as water and energy.',
      'They describe farming. The alcohol, and its effects, are the same.',
    ],
    phrasings:
      'what is organic wine|is organic wine better or healthier|what does biodynamic mean|are there pesticides in wine|sustainable or eco-friendly wine|what is clean wine|is the one with the green leaf logo worth it|are the grapes sprayed with chemicals|the kind that is farmed by the moon|which wine is better for the planet|is biodynamic just marketing',
    keywords:
      'organic biodynamic sustainable pesticides eco environment green moon planet sprayed glyphosate hippie',
  },
  {
    id: 'kosher',
    title: 'Kosher wine',
    paragraphs: [
      'Kosher wine is made like any other, but is handled by Sabbath-observant Jews and uses only kosher ingredients. It comes in every style, and much of it is dry.',
      'Look for a certification mark, with a P for Passover. Mevushal means that it was briefly heated, so that it stays kosher whoever pours it.',
    ],
    phrasings:
      'what makes a wine kosher|wine for Passover, a seder or Shabbat|what is mevushal|is all kosher wine sweet|what can I bring to a Jewish friend’s dinner|my hosts are observant, which bottle can they drink|what is the U in a circle on the label|is it blessed by a rabbi',
    keywords: 'kosher jewish passover mevushal rabbi hanukkah orthodox shabbat seder',
  },
  {
    id: 'halal',
    title: 'Wine and halal',
    paragraphs: [
      'Wine is not halal, because Islam forbids alcoholic drinks. Most scholars say the same of food cooked with it. Opinions differ on alcohol-free wine, since it begins as wine and can keep a trace of alcohol.',
      'For a Muslim guest or host, choose juice or a drink with halal certification, or simply ask.',
    ],
    phrasings:
      'is wine halal|is alcohol-free wine halal or haram|can Muslims drink wine|can I serve a wine sauce to a Muslim friend',
    keywords: 'halal haram Muslim Islam',
  },
];
