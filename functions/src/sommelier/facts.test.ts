import times from 'lodash/times';
import { extractFact, mergeFact } from './facts';

const FULL_MEMORY = times(30, index => `Fact ${index}`);

function extractFromReply(fact) {
  const chat = {
    async *streamReply() {
      yield JSON.stringify({ fact, contradicts: null });
    },
  };
  return extractFact(chat, { facts: [], message: 'Hello' });
}

test('the 31st fact replaces the oldest', () => {
  expect(mergeFact(FULL_MEMORY, { fact: 'New', contradicts: null })).toEqual([
    ...FULL_MEMORY.slice(1),
    'New',
  ]);
});

test('a contradiction replaces its fact instead of the oldest', () => {
  expect(mergeFact(FULL_MEMORY, { fact: 'New', contradicts: 'Fact 7' })).toEqual([
    ...FULL_MEMORY.toSpliced(7, 1),
    'New',
  ]);
});

test.each([
  ['Loves smoky reds', 'Does not like smoky red wine'],
  ['Dislikes Shiraz', 'Likes Syrah'],
  ['loves merlot.', 'Loves Merlot'],
])('"%s" is replaced by "%s" even if the model misses it', (oldFact, fact) => {
  expect(mergeFact([oldFact], { fact, contradicts: null })).toEqual([fact]);
});

test('a narrower dislike keeps the broader like', () => {
  expect(
    mergeFact(['Loves reds'], { fact: 'Dislikes sweet reds', contradicts: null }),
  ).toHaveLength(2);
});

test.each([null, '', 'None', 'null'])('the extracted value %p is no fact', async fact => {
  expect(await extractFromReply(fact)).toBeNull();
});

test('a long fact is truncated', async () => {
  expect((await extractFromReply('Loves reds. '.repeat(50))).fact).toHaveLength(120);
});
