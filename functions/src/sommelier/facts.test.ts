import times from 'lodash/times';
import { addFact, listActiveWithdrawals, withdrawFacts } from './facts';

const buildMemory = (...facts) => ({ facts, withdrawnFacts: [] });

test.each([
  ['repeats', { text: 'loves merlot', replaces: null }],
  ['contradicts', { text: 'Dislikes Merlot', replaces: 'Loves Merlot' }],
])('a fact replaces one that it %s', (_name, fact) => {
  expect(addFact(buildMemory('Loves Merlot', 'Dislikes oak'), fact).facts).toEqual([
    'Dislikes oak',
    fact.text,
  ]);
});

test('the 31st fact replaces the oldest', () => {
  const { facts } = addFact(buildMemory(...times(30, index => `Fact ${index}`)), {
    text: 'New',
    replaces: null,
  });
  expect([facts.length, facts[0], facts.at(-1)]).toEqual([30, 'Fact 1', 'New']);
});

test.each([
  [[90, 110], ['Loves Merlot']],
  [[110, 120], []],
])(
  'with messages from times %j, the withdrawals from time 100 are %j',
  (messageTimes, expectedFacts) => {
    const memory = withdrawFacts(
      buildMemory('Loves Merlot'),
      ['Loves Merlot', 'Never stored'],
      100,
    );
    expect(
      listActiveWithdrawals(
        memory,
        messageTimes.map(createdAt => ({ createdAt })),
      ),
    ).toEqual(expectedFacts);
  },
);

test('stating a withdrawn fact again ends its withdrawal', () => {
  const memory = withdrawFacts(buildMemory('Loves Merlot'), ['Loves Merlot'], 100);
  expect(addFact(memory, { text: 'Loves Merlot', replaces: null })).toEqual(
    buildMemory('Loves Merlot'),
  );
});
