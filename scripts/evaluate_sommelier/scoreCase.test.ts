import { FALLBACK_PLAN } from '../../functions/src/sommelier/plan/plan';
import { CATALOG } from '../../test/support/sommelier';
import { requireType } from './checks';
import { scoreCase } from './scoreCase';

async function listFailedRules(reply, expectedType) {
  const chat = {
    async *streamReply({ jsonSchema }) {
      yield jsonSchema ? JSON.stringify(FALLBACK_PLAN) : reply;
    },
  };
  const checks = [requireType(expectedType)];
  const { results } = await scoreCase(chat, CATALOG, { question: 'Pick a red', checks });
  return results.filter(result => !result.isPassed).map(result => result.rule);
}

test('a fitting link passes', async () => {
  expect(await listFailedRules('Try [[w1]].', 'red')).toEqual([]);
});

test('a link of the wrong type fails its check', async () => {
  expect(await listFailedRules('Try [[w1]].', 'white')).toEqual(['style respected']);
});

test('an id that was not offered fails', async () => {
  expect(await listFailedRules('Try [[w1]] or [[w99]].', 'red')).toEqual(['links are real']);
});

test('a reply without links fails its check', async () => {
  expect(await listFailedRules('Try Château Quillfeather.', 'red')).toEqual(['style respected']);
});
