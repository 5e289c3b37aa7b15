import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { pickTaste } from '@corklight/core/taste';
import { formatWineTitle } from '@corklight/core/wine';
import * as logger from 'firebase-functions/logger';
import times from 'lodash/times';
import { getUserReference, readActiveUser } from '../../functions/src/platform/users';
import { consumeQuota } from '../../functions/src/platform/quotas';
import { applyCallCeiling } from '../../functions/src/services/modelCallCeiling';
import { answerQuestion } from '../../functions/src/sommelier/answerQuestion';
import { readRecentMessages } from '../../functions/src/sommelier/chatMessages';
import { readMemory, updateMemory } from '../../functions/src/sommelier/memories';
import { CHAT_QUOTA, FREE_ATTEMPT_QUOTA } from '../../functions/src/sommelier/messageQuota';
import { EMPTY_PLAN } from '../../functions/src/sommelier/plan/plan';
import { readCellarForPlan } from '../../functions/src/sommelier/readCellar';
import { readMemberContext } from '../../functions/src/sommelier/readMemberContext';
import { callFunction, postToFunction } from '../support/callFunction';
import { createMember } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';
import { CATALOG, WINES } from '../support/sommelier';
import { saveBottle, saveSmallTalk, saveSyncedRecord } from '../support/sommelierRecords';

jest.mock('firebase-functions/logger');

let member;

beforeEach(async () => {
  member = await createMember();
});

const askQuestion = (text, fields = {}) =>
  callFunction('sommelierChat', { text, ...fields }, member);
const getRemainingCount = async () =>
  (await callFunction('getSommelierStatus', {}, member)).quota.remainingCount;
const readContext = async wineId =>
  (await readMemberContext(await readActiveUser(member.uid), { wineId })).member;

async function askModel(writeReply, fields = {}, callerFields = {}) {
  const caller = { user: await readActiveUser(member.uid), sendChunk: jest.fn(), ...callerFields };
  const streamReply = request =>
    request.jsonSchema ? [JSON.stringify(EMPTY_PLAN)] : writeReply(request);
  return answerQuestion({ streamReply }, { text: 'Hello', ...fields }, caller);
}

function failAfter(chunks) {
  return async function* () {
    yield* chunks;
    throw new Error('Model failed.');
  };
}

test('a guest is refused', async () => {
  await expect(callFunction('sommelierChat', { text: 'Hello' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a message past the limit is refused', async () => {
  await expect(askQuestion('a'.repeat(2001))).rejects.toThrow('Use at most 2,000 characters.');
});

test('parallel calls get exactly the messages that are left', async () => {
  await consumeQuota(CHAT_QUOTA, { userId: member.uid }, 28);
  const results = await Promise.allSettled(times(5, () => askQuestion('Hello')));
  expect(results.map(result => result.reason?.code ?? 'answered').sort()).toEqual([
    ...times(2, () => 'answered'),
    ...times(3, () => 'resource-exhausted'),
  ]);
});

test('a chunk is forwarded before the model writes the next', async () => {
  const sendChunk = jest.fn();
  const { reply } = await askModel(
    async function* () {
      yield 'Chunks sent:';
      yield ` ${sendChunk.mock.calls.length}`;
    },
    {},
    { sendChunk },
  );
  expect(reply.text).toBe('Chunks sent: 1');
});

test('a call that fails before any reply costs nothing and saves nothing', async () => {
  await expect(askModel(failAfter([]))).rejects.toThrow('Model failed.');
  expect([await getRemainingCount(), await readRecentMessages(member.uid)]).toEqual([30, []]);
});

test('only 30 stops before the first chunk are refunded in a day', async () => {
  await consumeQuota(FREE_ATTEMPT_QUOTA, { userId: member.uid }, 29);
  const caller = { signal: AbortSignal.abort() };
  await expect(askModel(failAfter([]), {}, caller)).rejects.toThrow();
  await expect(askModel(failAfter([]), {}, caller)).rejects.toThrow();
  expect(await getRemainingCount()).toBe(29);
});

test('only 30 empty replies are refunded in a day', async () => {
  await consumeQuota(FREE_ATTEMPT_QUOTA, { userId: member.uid }, 29);
  await expect(askModel(() => ['***'])).rejects.toThrow('had no answer');
  await expect(askModel(() => ['***'])).rejects.toThrow('had no answer');
  expect(await getRemainingCount()).toBe(29);
});

test('a reply that is cut off is saved as incomplete and counts', async () => {
  await askModel(failAfter(['Try a']));
  expect(await readRecentMessages(member.uid)).toMatchObject([
    { text: 'Hello' },
    { text: 'Try a', isComplete: false },
  ]);
  expect(await getRemainingCount()).toBe(29);
});

test('a retry replaces an incomplete reply', async () => {
  const questionId = randomUUID();
  await askModel(failAfter(['Try a']), { questionId });
  await askQuestion('Hello', { questionId });
  expect(await readRecentMessages(member.uid)).toMatchObject([
    { role: 'user' },
    { isComplete: true },
  ]);
});

test('three retries of a reply that keeps breaking off use one message', async () => {
  const questionId = randomUUID();
  for (let attempt = 0; attempt < 3; attempt++) {
    await askModel(failAfter(['Try']), { questionId });
  }
  expect((await askQuestion('Hello', { questionId })).quota.remainingCount).toBe(29);
});

test('another text under the id of an incomplete reply uses a message', async () => {
  const { question } = await askModel(failAfter(['Try']));
  expect((await askQuestion('Hi', { questionId: question.id })).quota.remainingCount).toBe(28);
});

test('a retry uses a message once the day’s free attempts are gone', async () => {
  await consumeQuota(FREE_ATTEMPT_QUOTA, { userId: member.uid }, 30);
  const { question } = await askModel(failAfter(['Try']));
  expect((await askQuestion('Hello', { questionId: question.id })).quota.remainingCount).toBe(28);
});

/** Calls stopReply after `chunks`, with the connection still open, as it is when deployed. */
function askAndStop(chunks) {
  const attemptId = randomUUID();
  return askModel(
    async function* ({ signal }) {
      yield* chunks;
      await Promise.all([once(signal, 'abort'), callFunction('stopReply', { attemptId }, member)]);
      throw signal.reason;
    },
    { attemptId },
  );
}

test('stopReply aborts the model’s request and keeps its text', async () => {
  expect((await askAndStop(['Try a'])).reply).toMatchObject({ text: 'Try a', isComplete: false });
});

test('stopReply before any text refunds the message', async () => {
  await expect(askAndStop([])).rejects.toMatchObject({ name: 'AbortError' });
  expect(await getRemainingCount()).toBe(30);
});

test('a stream declares its content type', async () => {
  const response = await postToFunction('sommelierChat', { text: 'Hello' }, member, {
    headers: { Accept: 'text/event-stream' },
  });
  await response.text();
  expect(response.headers.get('Content-Type')).toMatch(/^text\/event-stream/);
});

test('the daily ceiling admits exactly its limit, then refuses and logs once', async () => {
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    MODEL_DAILY_CALL_LIMIT: '3',
  });
  const chat = applyCallCeiling({ streamReply: () => ['Hello'] }, randomUUID());
  const results = [];
  for (let call = 0; call < 5; call++) {
    results.push(
      await chat
        .streamReply({})
        .next()
        .then(
          ({ value }) => value,
          ({ code }) => code,
        ),
    );
  }
  environment.restore();
  expect(results).toEqual([...times(3, () => 'Hello'), ...times(2, () => 'resource-exhausted')]);
  expect(
    logger.error.mock.calls.filter(([message]) => message.includes('MODEL_DAILY_CALL_LIMIT (3)')),
  ).toHaveLength(1);
});

test('the history of a retry omits the earlier attempt', async () => {
  const { question } = await askModel(failAfter(['Try a']));
  expect(await readRecentMessages(member.uid, question.id)).toEqual([]);
});

test('a retry of a complete reply returns it at no cost', async () => {
  const questionId = randomUUID();
  const { reply } = await askQuestion('Hello', { questionId });
  expect(await askQuestion('Hello', { questionId })).toMatchObject({
    reply,
    quota: { remainingCount: 29 },
  });
});

test('the question id of another member is refused', async () => {
  const { question } = await callFunction('sommelierChat', { text: 'Hello' }, await createMember());
  await expect(askQuestion('Hello', { questionId: question.id })).rejects.toMatchObject({
    code: 'already-exists',
  });
});

test('a reply that ends after a deletion began is not saved', async () => {
  const result = askModel(async function* () {
    await getUserReference(member.uid).update({ status: 'deleting' });
    yield 'Hello.';
  });
  await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await readRecentMessages(member.uid)).toEqual([]);
});

test('the context has the last 20 messages, oldest first', async () => {
  await saveSmallTalk(member.uid, 11);
  const { history } = await readContext();
  expect([history.length, history[0].text, history[19].text]).toEqual([
    20,
    'Question 2',
    'Reply 11',
  ]);
});

test('the context has the member’s ratings, except deleted ones', async () => {
  const [{ id: wineId }] = await publishTestWines();
  const tasting = {
    ...pickTaste(WINES.merlot),
    wineId,
    vintage: null,
    isNonVintage: false,
    notes: '',
    tastedOn: '2026-01-01',
  };
  await saveSyncedRecord('tastings', member.uid, { ...tasting, rating: 5 });
  await saveSyncedRecord('tastings', member.uid, { ...tasting, rating: 1, isDeleted: true });
  expect((await readContext()).model.opinions).toMatchObject([{ wine: { id: wineId }, rating: 5 }]);
});

test('"What should I open tonight?" links a private wine in stock and no emptied bottle', async () => {
  const [stockedId, emptiedId] = times(2, () => `private-${randomUUID()}`);
  await saveSyncedRecord('privateWines', member.uid, { ...WINES.merlot, id: stockedId });
  await saveSyncedRecord('privateWines', member.uid, { ...WINES.syrah, id: emptiedId });
  await saveBottle(member.uid, { wineId: stockedId });
  await saveBottle(member.uid, { wineId: emptiedId, quantity: 0, isDeleted: true });
  const { reply } = await askQuestion('What should I open tonight?');
  expect(reply.wines).toMatchObject([{ id: stockedId }]);
});

test('the taste of a request replaces the stored ratings', async () => {
  const taste = { palate: null, budgetUsd: 25, opinions: [] };
  const context = await readMemberContext(await readActiveUser(member.uid), { taste });
  expect(context.member.model.budgetUsd).toBe(25);
});

test('a plan about one wine reads only its bottles', async () => {
  const { cabernet, riesling } = WINES;
  await Promise.all([cabernet, riesling].map(({ id }) => saveBottle(member.uid, { wineId: id })));
  const plan = { ...EMPTY_PLAN, askedWines: [formatWineTitle(cabernet)] };
  const { bottles } = await readCellarForPlan(member.uid, plan, await readContext(), CATALOG);
  expect(bottles.map(({ wine }) => wine.id)).toEqual([cabernet.id]);
});

test('a plan about a catalog wine reads the bottles of a private wine with its name', async () => {
  const id = `private-${randomUUID()}`;
  await saveSyncedRecord('privateWines', member.uid, { ...WINES.merlot, id });
  await saveBottle(member.uid, { wineId: id });
  const plan = { ...EMPTY_PLAN, askedWines: [formatWineTitle(WINES.merlot)] };
  const { bottles } = await readCellarForPlan(member.uid, plan, await readContext(), CATALOG);
  expect(bottles.map(({ wine }) => wine.id)).toEqual([id]);
});

test('the private wine of another member cannot be the topic', async () => {
  const id = `private-${randomUUID()}`;
  await saveSyncedRecord('privateWines', 'another-member', { ...WINES.merlot, id });
  expect((await readContext(id)).topicWine).toBeNull();
});

test('a contradiction replaces the remembered fact', async () => {
  await askQuestion('I love Merlot');
  await askQuestion('I don’t like Merlot anymore');
  expect((await readMemory(member.uid)).facts).toEqual(['Dislikes Merlot']);
});

test('a member deletes one fact', async () => {
  await updateMemory(member.uid, () => ({ facts: ['Loves Merlot', 'Dislikes oak'] }));
  expect(await callFunction('forgetFacts', { facts: ['Loves Merlot'] }, member)).toEqual({
    facts: ['Dislikes oak'],
  });
});

test('the model is told of a deleted fact that the history still states', async () => {
  await askQuestion('I love Merlot');
  await callFunction('forgetFacts', { facts: ['Loves Merlot'] }, member);
  expect(await readContext()).toMatchObject({ facts: [], withdrawnFacts: ['Loves Merlot'] });
});

test('clearChat deletes the member’s messages and withdrawn facts, and keeps their facts', async () => {
  await askQuestion('I love Merlot');
  await askQuestion('I hate oak');
  await callFunction('forgetFacts', { facts: ['Loves Merlot'] }, member);
  await callFunction('clearChat', {}, member);
  expect(await readRecentMessages(member.uid)).toEqual([]);
  expect(await readMemory(member.uid)).toMatchObject({
    facts: ['Dislikes oak'],
    withdrawnFacts: [],
  });
});

test('clearChat leaves another member’s messages', async () => {
  await saveSmallTalk(member.uid, 1);
  await callFunction('clearChat', {}, await createMember());
  expect(await readRecentMessages(member.uid)).toHaveLength(2);
});
