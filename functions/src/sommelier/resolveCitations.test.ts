import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { collectReply } from '../../../scripts/evaluate_sommelier/scoreCase';
import { WINES } from '../../../test/support/sommelier';
import { REASONING_END_TAG } from '../services/chat';
import { resolveCitations, UNKNOWN_WINE_TEXT } from './resolveCitations';

const ARTICLE_LINK = { kind: 'article', id: 'decanting', title: 'Decanting' };
const CITATIONS = {
  wines: new Map([
    ['w1', WINES.merlot],
    ['w12', WINES.syrah],
  ]),
  links: new Map([['a1', ARTICLE_LINK]]),
};

async function resolveChunks(...chunks) {
  const { text, wines } = await collectReply(resolveCitations(chunks, CITATIONS));
  return { text, names: wines.map(wine => wine.name) };
}

test.each(range(1, 10))('citations resolve in chunks of %i characters', async size => {
  const chunks = chunk('Try [[w12]] [dry] or [w1].', size).map(characters => characters.join(''));
  expect(await resolveChunks(...chunks)).toEqual({
    text: 'Try Cinderpeak Syrah [dry] or Otter Bank Merlot.',
    names: ['Syrah', 'Merlot'],
  });
});

test.each(['w2', WINES.cabernet.id])(
  'the id %s, which was not offered, gives no link',
  async id => {
    expect(await resolveChunks('Try [[', id, ']].')).toEqual({
      text: `Try ${UNKNOWN_WINE_TEXT}.`,
      names: [],
    });
  },
);

test('a wine cited twice is linked once', async () => {
  expect((await resolveChunks('[[w1]] is soft. ', 'Buy [[w1]].')).names).toEqual(['Merlot']);
});

test('a citation after its own title does not repeat the title', async () => {
  expect(await resolveChunks('Try **Otter Bank Merlot** ', '[[w1]].')).toEqual({
    text: 'Try Otter Bank Merlot.',
    names: ['Merlot'],
  });
});

test('a citation cut off by the end of the reply is dropped', async () => {
  expect(await resolveChunks('Try [[w1')).toEqual({ text: 'Try', names: [] });
});

test.each([
  ['Use a jug.\n[[a1]]', 'Use a jug.'],
  ['See [[a1]].', 'See Decanting.'],
  ['Use a jug. [[a1]] [[a2]]', 'Use a jug.'],
])('%j links its article and reads %j', async (reply, expectedText) => {
  expect(await collectReply(resolveCitations([...reply], CITATIONS))).toMatchObject({
    text: expectedText,
    links: [ARTICLE_LINK],
  });
});

test('retracted reasoning leaves neither text nor links', async () => {
  expect(await resolveChunks('Maybe [[w1]] or [[w12]]', REASONING_END_TAG, 'Try [[w1]].')).toEqual({
    text: 'Try Otter Bank Merlot.',
    names: ['Merlot'],
  });
});
