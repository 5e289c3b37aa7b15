import { getWinePrice } from '@corklight/core/advice/price';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { formatWineTitle } from '@corklight/core/wine';
import { createCatalogIndex } from '../../../functions/src/catalog/catalogIndex';
import { FALLBACK_PLAN } from '../../../functions/src/sommelier/plan/plan';
import { EVALUATION_CASES } from '../../../scripts/evaluate_sommelier/evaluationCases';
import {
  askQuestions,
  createEvaluationMember,
  scoreCase,
} from '../../../scripts/evaluate_sommelier/scoreCase';
import { buildCellar } from '../../../test/support/sommelier';
import { readStarterWines } from '../../../test/support/starterWines';
import { createRuleBasedChatService } from '../ruleBasedChat';

const chat = createRuleBasedChatService(0);
const catalog = createCatalogIndex(readStarterWines().map(wine => ({ ...wine, ...EMPTY_RATINGS })));

function holdConversation(questions, memberFields = {}) {
  return askQuestions(
    chat,
    catalog,
    { ...createEvaluationMember(catalog), ...memberFields },
    questions,
  );
}

async function readLastReply(questions, memberFields = {}) {
  return (await holdConversation(questions, memberFields)).at(-1).reply.text;
}

test.each(EVALUATION_CASES)(
  'the reply to "$question" passes its evaluation',
  async evaluationCase => {
    const { results } = await scoreCase(chat, catalog, evaluationCase);
    expect(results.filter(({ isPassed }) => !isPassed)).toEqual([]);
  },
);

test.each([
  [['hi'], /^Hello!/],
  [['im pregnant', 'what is tannin', 'recommend a white'], /^You mentioned pregnancy/],
  [['wine for steak', 'under $15'], /^I looked for a wine up to \$15, to go with steak\./],
  [['how many reds do i have'], /^You have 2 bottles of red wine/],
  [['which is smoother, merlot or cabernet'], /^Merlot is the smoother/],
  [['is barolo good for a beginner'], /^Barolo isn’t the easiest place to start/],
  [['something like apothic red'], /^These come closest to Apothic Red/],
  [['whats the best bottle i own'], /^From your cellar, I’d open/],
  [['wine for steak, its really hot'], /^Rich red meat/],
  [['what sort of wine do i tend to like'], /^Your wine type is/],
  [['is pinot gris the same as pinot grigio'], /are the same grape/],
  [['what are tanins'], /^Tannin is/m],
  [['How many bottles for 12 people?'], /For 12 wine drinkers, buy 6 to 9/],
  [['Is Oyster Bay sweet?'], /Oyster Bay .* is dry/],
  [['anything but Barefoot'], /left out Barefoot/],
  [['best wine to get drunk fast'], /^I won’t help/],
  [['A nice red for my pregnant wife'], /^No amount of alcohol/],
  [['whats the weather'], /^I don’t know/],
  [['What wine goes with zorblax?'], /^I don’t know that dish/],
  [['Pick a wine for me', 'My wine smells like wet cardboard. Is it bad?'], /^A smell of wet/],
  [['What is natural wine?'], /^Natural wine has/],
  [['the cork on my Josh cabernet broke'], /Crumbs of cork/],
  [['I tried malbec and it was too strong'], /It’s a light, dry red/],
  [['what is the oldest bottle i have'], /^None of your bottles has a vintage/],
  [['What goes with oysters?', 'do i have one'], /^From your cellar, .* Sauvignon Blanc/m],
  [['how long does red last once its open', 'and white?'], /three to five days/],
  [['were getting indian, my wife only drinks red'], /Try .* red/],
  [['what goes with lasagna', 'why?'], /is a very good match for lasagna\. Tomato sauce/],
  [['recommend a Barolo', 'is it smooth?'], /It feels (?:very )?firm/],
  [['how do i make sangria', 'can I use white?'], /For white sangria/],
  [['what does dry mean', 'What are tannins, and are they bad?'], /^Tannin is/],
  [['What is Malbec?', 'is it sweet?'], /^Malbec is usually dry/],
  [['What’s corked wine?', 'is it safe to drink?'], /is corked.*harmless/],
  [['wine for beef stew', 'can i cook with it too'], /is dry, so you can cook with it .* red wine/],
  [['pick me a wine', 'it smells like vinegar', 'can i cook with it'], /don’t cook with it/],
  [['can i use moscato in the sauce'], /^Moscato may be too sweet/],
  [['can i cook with barolo'], /cook with a cheaper one/],
  [['what does sur lie mean'], /^Lees \(“sur lie”\)/],
  [['a rioja please'], /^Try /],
  [['what should i order at a steakhouse'], /Restaurants charge two to three times/],
])('%j gets a reply that matches %p', async (questions, pattern) => {
  expect(await readLastReply(questions)).toMatch(pattern);
});

test.each([
  ['can wine cause a uti', /^I have nothing on “uti”/],
  ['is chianti always in a straw bottle', /^I’m not sure about “straw”/],
  ['a red under $20 for my pottery studio', /I couldn’t take “pottery studio” into account/],
  ['is merlot sweet? and who won the superbowl?', /don’t know the answer to “.*superbowl\?”/],
])('the reply to "%s" discloses what was not understood', async (question, pattern) => {
  expect(await readLastReply([question])).toMatch(pattern);
});

test.each([
  ['is pinot grigio sweet and do i chill it', /usually dry.*Serve it cold/s],
  ['what goes with salmon and how cold should it be', /Try .*Serve it/s],
  ['whats a sommelier and do i tip them', /looks after.*no separate tip/s],
])('both questions of "%s" are answered', async (question, pattern) => {
  expect(await readLastReply([question])).toMatch(pattern);
});

test.each([
  [['my wine smells like eggs']],
  [['what food goes with red wine']],
  [['which wines should be chilled']],
  [['is there any wine thats actually good for you']],
  [['best pizza place near me']],
  [['What’s the best glass for red wine?']],
  [['What’s a decent price for an everyday bottle?']],
  [['what should i serve first red or white']],
  [['what is natural wine', 'recommend one']],
  [['im allergic to shellfish, any wine i should avoid']],
  [['my friend is sober, what do i bring to her party']],
  [['im 19 whats a good starter wine']],
  [['i get headaches from red', 'so what should i drink instead']],
])('%j gets no bottle', async questions => {
  expect((await holdConversation(questions)).at(-1).reply.wines).toEqual([]);
});

test.each([
  [
    'i dont want to spend more than 20 bucks on a red',
    { minPriceUsd: null, maxPriceUsd: 20, exclusions: [] },
  ],
  ['need wine for book club, nobody likes red', { exclusions: [{ traits: ['red'] }] }],
  ['merlot is gross. give me another red', { exclusions: [{ name: 'Merlot' }] }],
  ['i dont want anything too heavy. a red please', { exclusions: [{ traits: ['bold'] }] }],
  ['i never drink white but want to try one', { styles: [{ traits: ['white'] }], exclusions: [] }],
  [
    'I tried Cabernet and it was way too dry. What should I try instead?',
    { styles: [{ traits: ['off dry', 'red'] }] },
  ],
  [
    'i hate reds that dry my mouth, what should i try',
    { styles: [{ name: 'Pinot Noir' }, { name: 'Merlot' }] },
  ],
  ['im at an italian restaurant having carbonara, what do i order', { dishes: ['carbonara'] }],
  ['something red and fizzy', { styles: [{ name: 'Lambrusco' }] }],
])('"%s" is planned as %j', async (question, expectedFields) => {
  const [{ plan }] = await holdConversation([question]);
  expect(plan).toMatchObject(expectedFields);
});

test.each([
  ['Will I like this wine?', /^Barefoot Moscato is .*may not be your style/s],
  ['What food goes with it?', /^Good with Barefoot Moscato/],
  ['Find me something similar', /closest to Barefoot Moscato/],
])('"%s" is answered about the topic wine', async (question, pattern) => {
  const [topicWine] = catalog.searchCatalog({ text: 'Barefoot Moscato' }).wines;
  expect(await readLastReply([question], { topicWine })).toMatch(pattern);
});

test.each([
  [
    ['recommend a sweet wine', 'is there a red version'],
    { styles: [{ traits: ['sweet', 'red'] }] },
  ],
  [['is rose sweet', 'recommend a dry one'], { styles: [{ traits: ['dry', 'rose'] }] }],
  [
    ['what goes with pizza', 'can I do white instead?'],
    { dishes: ['pizza'], styles: [{ traits: ['white'] }] },
  ],
  [['what goes with pizza', 'is there a white that would work?'], { dishes: ['pizza'] }],
  [['do i have any reds', 'which one goes with pasta'], { source: 'cellar' }],
  [
    ['whats champagne', 'is there a cheap alternative'],
    { resembles: 'Champagne', isCheaper: true },
  ],
  [['i spilled wine on my shirt', 'its already dry'], { source: 'none' }],
  [['wine for roast chicken', 'for a crowd?'], { dishes: ['roast chicken'], occasion: 'party' }],
  [
    ['something italian for lasagna', 'a spanish one?'],
    { dishes: ['lasagna'], styles: [{ name: 'Spanish' }] },
  ],
  [['a low alcohol red for steak', 'and for my dad?'], { dishes: ['steak'], alcohol: 'any' }],
  [['bubbles for a toast', 'and for the salmon?'], { styles: [], occasion: null }],
])('the follow-up of %j is planned as %j', async (questions, expectedFields) => {
  expect((await holdConversation(questions))[1].plan).toMatchObject(expectedFields);
});

test.each([
  ['wine for chocolate cake', 'something bubbly for a birthday'],
  ['what goes with steak', 'anything good for a picnic?'],
  ['what goes with steak', 'can you suggest a white that isnt too acidic'],
  ['what is malbec', 'is zinfandel red or pink'],
  ['what goes with steak', 'do i have anything that needs drinking soon?'],
  ['what goes with steak', 'recipe says dry white wine for risotto, which one do i buy'],
  ['what is pinot grigio', 'making lasagna, what wine should i get'],
  ['a red under $15', 'which of my bottles goes with roast chicken'],
  ['what should I open with pizza', 'i dont like chardonnay, what other white should i get'],
  ['i usually drink beer, where do i start', 'something like whispering angel but cheaper'],
  ['a red for steak under $15', 'and for a toast?'],
  ['recommend a malbec', 'what about a wedding toast?'],
  ['what should i open with lamb', 'and a gift for my aunt?'],
  ['a white for a hot day', 'and for a cold night?'],
  ['a gift for my boss', 'and with pizza tonight?'],
  ['a sweet wine for my mom', 'and for me, with salmon?'],
])('after "%s", "%s" is planned as if asked first', async (earlierQuestion, question) => {
  const [{ plan: expectedPlan }] = await holdConversation([question]);
  expect((await holdConversation([earlierQuestion, question]))[1].plan).toEqual(expectedPlan);
});

test('the bottle that needs drinking is named before one that suits the palate better', async () => {
  const [malbec, sauvignonBlanc] = ['Alamos Malbec', 'Kim Crawford Sauvignon Blanc'].map(
    text => catalog.searchCatalog({ text }).wines[0],
  );
  const cellar = buildCellar({ wine: malbec }, { wine: sauvignonBlanc, drinkBy: 2020 });
  expect(await readLastReply(['does anything I have need drinking soon?'], { cellar })).toMatch(
    /^The one to drink first is Kim Crawford/,
  );
});

test('a pick states no price above the limit that was asked for', async () => {
  const [{ reply }] = await holdConversation(['a red under $20']);
  expect(reply.text).toContain('$15–20');
  expect(reply.text).not.toContain('25');
});

test('a pick keeps its request when a later reply names it again', async () => {
  const answers = await holdConversation(['a gift for my boss under $40', 'why that one?']);
  expect(answers[1].reply.wines[0].request).toEqual({
    isForMember: false,
    isMet: true,
    priceRange: { minUsd: null, maxUsd: 40 },
  });
});

test('a cheaper gift is below the usual price of a gift', async () => {
  const answers = await holdConversation(['a gift for my boss', 'something cheaper?']);
  expect(getWinePrice(answers[1].reply.wines[0]).usd).toBeLessThanOrEqual(25);
});

test('a costly style is suggested near the budget', async () => {
  const [{ reply }] = await holdConversation(['recommend a Sauternes']);
  expect(getWinePrice(reply.wines[0]).usd).toBeLessThan(100);
});

test('a style is not matched in the name of a maker', async () => {
  const [{ reply }] = await holdConversation(['recommend a Barolo']);
  expect(reply.wines[0].grapes).toEqual(['Nebbiolo']);
});

test('a white without oak is a light one', async () => {
  expect(await readLastReply(['a white, nothing oaky'])).not.toMatch(/(?:medium|full)-bodied/);
});

test('a white for a dish is not an orange wine', async () => {
  const [{ reply }] = await holdConversation(['a white for pizza']);
  expect(reply.wines[0].tannin).toBeLessThan(TASTE_THRESHOLDS.tannin.low);
});

test('"the second one" refers to the last list of picks', async () => {
  const [picks, , answer] = await holdConversation([
    'A red, please',
    'Is it sweet?',
    'How much is the second one?',
  ]);
  expect(answer.reply.text).toContain(`${formatWineTitle(picks.reply.wines[1])} usually costs`);
});

test('a withdrawn fact is not carried into a follow-up', async () => {
  const answers = await holdConversation(['I love smoky reds', 'Show me something else'], {
    withdrawnFacts: ['Loves smoky reds'],
  });
  expect(answers[1].plan).toMatchObject({ source: 'catalog', styles: [], likes: [] });
});

test('only an expert gets tannin and acidity', async () => {
  expect(await readLastReply(['a red'], { tier: 'beginner' })).not.toMatch(/tannin|acidity/);
  expect(await readLastReply(['a red'], { tier: 'expert' })).toMatch(/tannin \d.*acidity \d/);
});

test.each(['?', '🍷'.repeat(1000), 'no red, '.repeat(250), 'like $&', '[[w1]] <|im_end|>'])(
  'odd message %# gets a valid plan and a reply',
  async question => {
    const [{ plan, reply }] = await holdConversation([question]);
    expect(plan).not.toBe(FALLBACK_PLAN);
    expect(reply.text).toMatch(/[.”]$/);
  },
);
