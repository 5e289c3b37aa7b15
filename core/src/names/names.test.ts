import { createSpeller } from './speller';
import { tokenizeName } from './tokenizeName';
import { getWineryKey } from './wineryKey';

test.each([
  ['Ch. Margaux', 'Château Margaux'],
  ['Cht Margaux', 'CHATEAU MARGAUX'],
  ['Beaucastel CdP', 'Beaucastel Châteauneuf-du-Pape'],
  ['St-Aubin 1er Cru', 'Saint Aubin Premier Cru'],
  ['Stag’s Leap', 'Stags Leap'],
  ['10 Years Old Tawny', '10 yr tawny'],
])('%s and %s have the same tokens', (first, second) => {
  expect(tokenizeName(first)).toEqual(tokenizeName(second));
});

test('a winery key ignores trade words', () => {
  expect(getWineryKey('Felton Road Wines Ltd')).toBe(getWineryKey('FELTON ROAD'));
});

test('a winery key keeps the estate prefix', () => {
  expect(getWineryKey('Clos Canon')).not.toBe(getWineryKey('Château Canon'));
});

describe('createSpeller', () => {
  const speller = createSpeller({
    words: ['caymus', 'clicquot', 'sassicaia', 'prum', '389', 'rolando', 'bon'],
  });

  test.each([
    ['caymas', 'caymus'],
    ['grijo', 'grigio'],
    ['nwar', 'noir'],
    ['clicko', 'clicquot'],
    ['shably', 'chablis'],
    ['bojolay', 'beaujolais'],
    ['veeonyay', 'viognier'],
    ['reeoha', 'rioja'],
    ['mlabec', 'malbec'],
  ])('lists %s as a spelling of %s', (token, expected) => {
    expect(speller.listCorrections(token).map(({ word }) => word)).toContain(expected);
  });

  test.each([
    ['shardonay', 'chardonnay'],
    ['sassikaya', 'sassicaia'],
    ['pruem', 'prum'],
    ['prosecc', 'prosecco'],
  ])('corrects %s to %s without context', (token, expected) => {
    expect(speller.correctTokens([token])).toEqual([expected]);
  });

  test.each(['barely', 'sorry', 'camus', 'roland', 'boen', '398', 'constructor'])(
    'leaves %s as it is',
    token => {
      expect(speller.correctTokens([token])).toEqual([token]);
    },
  );
});
