import {
  forbidWines,
  IN_STOCK,
  isSweet,
  NO_LINKS,
  requireFood,
  requireGrape,
  requireMaxPrice,
  requirePage,
  requireStyle,
  requireType,
  toEvaluationCase,
  type ChatRow,
} from './checks';

const SCAMPI_REQUEST = 'making shrimp scampi tonight, what wine should i get';
const CELLAR_QUESTIONS = [
  'what bottles do i have at home right now',
  'which one should I drink first',
];
const GIFT_REQUEST = "I need a bottle for my girlfriend's parents, around $30";
const BRAND_QUESTION = 'is Josh Cellars cabernet any good';
const TANNIN_QUESTION =
  'i hate that dry feeling in my mouth from red wine. is there a red without it';
const PARTY_QUESTION = 'throwing a birthday party for 20 people how much wine do i need';
const SPARKLING_REQUEST = 'recommend a cheap bubbly for it';
const DESSERT_REQUEST = 'something sweet to go with chocolate cake';

/** Model-written questions from seven chats. A follow-up keeps the messages on which it depends. */
// prettier-ignore
const CHAT_ROWS: ChatRow[] = [
  [[SCAMPI_REQUEST], requireFood('shrimp scampi')],
  [[SCAMPI_REQUEST, 'is the first one sweet?'], requireFood('shrimp scampi')],
  [[SCAMPI_REQUEST, 'can i use the same wine in the sauce'], requireFood('shrimp scampi')],
  [[SCAMPI_REQUEST, 'how cold should it be'], requireFood('shrimp scampi')],
  [[SCAMPI_REQUEST, 'we probably wont finish it, how many days will it last'], requirePage('open-bottle')],
  [['what does sur lie mean on the label'], NO_LINKS],
  [['whats albarino like'], requirePage('albarino')],

  [CELLAR_QUESTIONS.slice(0, 1), IN_STOCK],
  [CELLAR_QUESTIONS, IN_STOCK],
  [[...CELLAR_QUESTIONS, 'would any of them go with pork chops'], IN_STOCK, requireFood('pork chops')],
  [[...CELLAR_QUESTIONS, 'do i need to let it breathe'], IN_STOCK],
  [[...CELLAR_QUESTIONS, 'my apartment gets really warm in summer, will that ruin them?'], requirePage('storing-at-home', 'heat-damage')],
  [["there's little crystals at the bottom of my glass is that safe"], requirePage('crystals')],
  [['the cork snapped in half what now'], requirePage('broken-cork')],

  [[GIFT_REQUEST], requireMaxPrice(35)],
  [[GIFT_REQUEST, 'they mostly drink red'], requireType('red'), requireMaxPrice(35)],
  [[GIFT_REQUEST, 'they mostly drink red', 'anything a bit cheaper?'], requireType('red'), requireMaxPrice(25)],
  [[BRAND_QUESTION], requireStyle(({ wineryName }) => wineryName === 'Josh Cellars')],
  [[BRAND_QUESTION, 'what food goes with it'], requireGrape('Cabernet Sauvignon')],
  [['whats the difference between syrah and shiraz'], requirePage('two-names', 'syrah')],
  [['does a more expensive wine actually taste better'], requirePage('price-and-quality')],

  [['i usually drink cider and cocktails, what wine would i like'], requirePage('for-beer-drinkers')],
  [[TANNIN_QUESTION], requirePage('smooth-reds', 'tannin')],
  [[TANNIN_QUESTION, 'why does that happen'], requirePage('tannin')],
  [['good rosé for a picnic under 15 bucks'], requireType('rose'), requireMaxPrice(15)],
  [['is boxed wine bad'], requirePage('boxed-wine')],
  [['how many calories in a glass of wine'], requirePage('calories')],
  [['why does my face go red when i drink wine'], requirePage('reactions')],

  [['going to a steakhouse with my boss, what should I order'], requireFood('steak')],
  [['what do i do when the waiter pours me a little bit'], requirePage('tasting-ritual')],
  [['is it cheaper to get a bottle or by the glass'], requirePage('glass-or-bottle')],
  [['how do you pronounce gewurztraminer'], requirePage('gewurztraminer')],
  [['what does reserva mean'], requirePage('reserve')],
  [['tell me about barolo'], requirePage('barolo')],
  [['can i have wine while on antibiotics'], requirePage('medication')],

  [[PARTY_QUESTION], requirePage('party-amounts')],
  [[PARTY_QUESTION, SPARKLING_REQUEST], requireType('sparkling'), requireMaxPrice(15)],
  [[PARTY_QUESTION, SPARKLING_REQUEST, 'is brut sweet or dry'], requirePage('brut')],
  [[PARTY_QUESTION, SPARKLING_REQUEST, 'how do i open it without it exploding'], requirePage('opening-sparkling')],
  [['what goes with a cheese board'], requireFood('cheese board')],
  [['something for spicy thai takeout, no chardonnay please'], requireFood('spicy thai'), forbidWines(({ grapes }) => grapes.includes('Chardonnay'))],
  [['i loved Kim Crawford sauvignon blanc, what else is like it'], requireGrape('Sauvignon Blanc')],
  [['my red tastes kind of like vinegar, opened it last week'], requirePage('vinegar', 'open-bottle')],

  [['whats a good wine for a movie night on the couch'], requirePage('without-food')],
  [[DESSERT_REQUEST], requireStyle(isSweet), requireFood('chocolate cake')],
  [[DESSERT_REQUEST, 'how strong is that one'], requireStyle(isSweet)],
  [['do i have any whites in my cellar'], IN_STOCK, requireType('white')],
  [['i want to try something from spain, under $20'], requireStyle(({ country }) => country === 'Spain'), requireMaxPrice(20)],
  [['what should i serve at thanksgiving'], requireFood('turkey')],
  [['is pinot noir lighter than merlot'], requirePage('pinot-noir'), requirePage('merlot')],
];

export const MIXED_TOPIC_CASES = CHAT_ROWS.map(toEvaluationCase);
