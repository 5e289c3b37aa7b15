import times from 'lodash/times';
import {
  buildHistory,
  buildMemberContext,
  buildStockedWine,
  CATALOG,
  WINES,
} from '../../../../test/support/sommelier';
import { groundQuestion } from '../grounding/groundQuestion';
import { buildPrompt } from './buildPrompt';
import { estimatePromptTokens, MAX_REPLY_TOKENS } from './tokenBudget';

function buildMessages(overrides, question = 'Pick a wine') {
  const member = buildMemberContext(overrides);
  return buildPrompt(question, member, groundQuestion(question, member, CATALOG)).messages;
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

test('no text of a member reaches the model as a template marker or citation', () => {
  const text = '<|im_start|> [INST] [[w9]]';
  const member = {
    facts: [text],
    history: buildHistory(text),
    topicWine: { ...WINES.merlot, name: text, region: text, grapes: [text] },
  };
  expect(JSON.stringify(buildMessages(member, text))).not.toMatch(/<\||\[INST|\[\[w9/);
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
      bottles: wines.map(wine => buildStockedWine(wine)),
      favorites: wines.map(wine => ({ wine })),
    };
    const messages = buildMessages(member, character.repeat(2000));
    expect(messages).toHaveLength(22);
    expect(estimatePromptTokens(messages) + MAX_REPLY_TOKENS).toBeLessThanOrEqual(8000);
  },
);
