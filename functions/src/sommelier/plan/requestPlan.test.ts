import { AppError } from '@corklight/core/errors';
import { buildMemberContext } from '../../../../test/support/sommelier';
import { TRAITS_BY_PHRASE } from '../../catalog/search/traits';
import { EMPTY_PLAN, FALLBACK_PLAN, PLAN_TRAITS } from './plan';
import { requestPlan } from './requestPlan';

jest.mock('firebase-functions/logger');

function planQuestion(streamReply, memberFields = {}) {
  return requestPlan(
    { streamReply },
    { question: 'I love Merlot!', member: buildMemberContext(memberFields) },
  );
}

const replyWithPlan = fields => () => [JSON.stringify({ ...EMPTY_PLAN, ...fields })];
const failWith = code => () => {
  throw new AppError(code, 'Failed.');
};

test('the catalog search knows every trait of a plan', () => {
  expect(PLAN_TRAITS.filter(trait => !TRAITS_BY_PHRASE.has(trait))).toEqual([]);
});

test.each([
  ['text', () => ['Sure! Here is a plan.']],
  ['an unknown value', replyWithPlan({ source: 'internet' })],
  ['an overlong value', replyWithPlan({ resembles: 'a'.repeat(121) })],
  ['a failure', failWith('unavailable')],
])('%s from the model gives the fallback plan', async (_name, streamReply) => {
  expect(await planQuestion(streamReply)).toBe(FALLBACK_PLAN);
});

test('the daily ceiling is not taken for a failed plan', async () => {
  await expect(planQuestion(failWith('resource-exhausted'))).rejects.toThrow('Failed.');
});

test.each([
  ['kept', { text: ' Loves\nMerlot' }, {}, 'Loves Merlot'],
  ['dropped if it is the word "none"', { text: 'None' }, {}, undefined],
  ['dropped if it is known', {}, { facts: ['Loves Merlot'] }, undefined],
  [
    'kept after a withdrawal if the message states it',
    {},
    { withdrawnFacts: ['Loves Merlot'] },
    'Loves Merlot',
  ],
  [
    'dropped after a withdrawal if it quotes an earlier message',
    { quote: 'I adore Merlot' },
    { withdrawnFacts: ['Adores Merlot'] },
    undefined,
  ],
])('a fact is %s', async (_name, factFields, memberFields, expectedText) => {
  const fact = { text: 'Loves Merlot', quote: 'i love merlot', replaces: null, ...factFields };
  expect((await planQuestion(replyWithPlan({ fact }), memberFields)).fact?.text).toBe(expectedText);
});
