import { CATALOG } from '../../test/support/sommelier';
import { scoreCase } from './scoreCase';

async function listFailedRules(reply, expectedType) {
  const chat = {
    async *streamReply() {
      yield reply;
    },
  };
  const checks = [{ rule: 'style respected', accepts: wine => wine.type === expectedType }];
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

test('a reply without links fails every rule', async () => {
  expect(await listFailedRules('Try Château Quillfeather.', 'red')).toEqual([
    'links are real',
    'style respected',
  ]);
});
