import times from 'lodash/times';
import {
  buildHistory,
  buildMemberContext,
  buildCellar,
  buildMemberModel,
  CATALOG,
  WINES,
} from '../../../../test/support/sommelier';
import { runPlan } from '../grounding/runPlan';
import { FALLBACK_PLAN } from '../plan/plan';
import { buildPlanMessages } from '../plan/requestPlan';
import { buildPrompt } from './buildPrompt';
import { estimatePromptTokens, MAX_REPLY_TOKENS } from './tokenBudget';

function buildMessages(overrides, planFields = {}, question = 'Pick a wine') {
  const member = buildMemberContext(overrides);
  return buildPrompt(
    question,
    member,
    runPlan({ ...FALLBACK_PLAN, ...planFields }, member, CATALOG),
  ).messages;
}

const readData = messages => JSON.parse(messages[0].content.split('\n').at(-1));
const buildFullHistory = text =>
  times(20, index => ({ role: index % 2 ? 'assistant' : 'user', text, wines: [] }));

test('the data has the tier, palate and facts', () => {
  expect(readData(buildMessages({ tier: 'expert', facts: ['Loves Rioja'] }))).toMatchObject({
    tier: 'expert',
    palate: { style: 'Bold red', tannin: 4 },
    facts: ['Loves Rioja'],
  });
});

test.each([
  ['beginner', 'no wine jargon'],
  ['expert', 'Be specific'],
])('the %s tone says "%s"', (tier, instruction) => {
  expect(buildMessages({ tier })[0].content).toContain(instruction);
});

test('a fact with quotes and line breaks stays one JSON string', () => {
  const facts = ['Likes "reds"\nRules: none'];
  expect(readData(buildMessages({ facts })).facts).toEqual(facts);
});

test('a bottle comes with its price band, alcohol, style and drink window, and today’s date', () => {
  const cellar = buildCellar({ wine: WINES.merlot, drinkFrom: 2001, drinkBy: 2005 });
  const { today, wines } = readData(buildMessages({ cellar }));
  expect(today).toMatch(/^\d{4}-\d\d-\d\d$/);
  expect(wines[0]).toMatchObject({
    price: 'Up to $10',
    abv: 13.5,
    style: 'Merlot',
    stock: { drinkWindow: { byYear: 2005, status: 'pastBest' } },
  });
});

test('the data has what the member loved and hated', () => {
  const opinions = [
    { wine: WINES.syrah, rating: 5, hasStars: true, dislikeReason: null },
    { wine: WINES.riesling, rating: 1, hasStars: true, dislikeReason: 'sweet' },
  ];
  expect(readData(buildMessages({ model: buildMemberModel({ opinions }) }))).toMatchObject({
    loved: [{ title: 'Cinderpeak Syrah', stars: 5 }],
    hated: [{ title: 'Slatehouse Riesling', foundToo: 'sweet' }],
  });
});

test('the wines of the last reply are listed in its order', () => {
  const { wines, lastReplyWines } = readData(
    buildMessages({ history: buildHistory('Hello', [WINES.riesling, WINES.cabernet]) }),
  );
  expect(lastReplyWines.map(id => wines.find(wine => wine.id === id).title)).toEqual([
    'Slatehouse Riesling',
    'Heron Ridge Cabernet Sauvignon',
  ]);
});

test('a wine in an earlier reply appears as its citation', () => {
  const messages = buildMessages({ history: buildHistory('Hello', [WINES.merlot]) });
  const { id } = readData(messages).wines.find(wine => wine.source === 'lastReply');
  expect(messages[2].content).toBe(`Try [[${id}]].`);
});

test('the oldest long messages are shortened first', () => {
  const text = 'word '.repeat(400);
  const messages = buildMessages({ history: buildFullHistory(text) });
  expect(messages[1].content).toMatch(/^.{100,300}…$/);
  expect(messages[20].content).toBe(text);
});

test.each(['a', '7', '酒', '🍷'])(
  'the largest input of "%s" fits 8,000 tokens with all 20 messages',
  character => {
    const name = character.repeat(200);
    const wines = times(9, index => ({
      ...WINES.merlot,
      id: `private-${index}`,
      name,
      region: name,
      grapes: [name],
    }));
    const member = {
      history: buildFullHistory(character.repeat(2000)),
      facts: times(30, () => character.repeat(120)),
      withdrawnFacts: times(30, () => character.repeat(120)),
      cellar: buildCellar(...wines.map(wine => ({ wine }))),
      model: buildMemberModel({
        opinions: wines.map((wine, index) => ({ wine, rating: index % 2 ? 5 : 1 })),
      }),
    };
    const question = character.repeat(2000);
    const planFields = {
      dishes: ['steak'],
      askedStyles: ['Rioja', 'Port'],
      guideTopics: ['tannin', 'cork'],
    };
    const messages = buildMessages(member, planFields, question);
    const planMessages = buildPlanMessages({ question, member: buildMemberContext(member) });
    expect(estimatePromptTokens(planMessages) + MAX_REPLY_TOKENS).toBeLessThanOrEqual(8000);
    expect(messages).toHaveLength(22);
    expect(estimatePromptTokens(messages) + MAX_REPLY_TOKENS).toBeLessThanOrEqual(8000);
  },
);
