import { respellTerms } from './respellTerms';

const CLEAR_CONFIDENCE = 0.99;
const DOUBTFUL_CONFIDENCE = 0.85;

it.each([
  ['Ardoise Pinot Noix', 'Ardoise Pinot Noir'],
  ['Cannonaudiardegna', 'Cannonau di Sardegna'],
  ['GEWIRZTRAMINER', 'GEWÜRZTRAMINER'],
  ['Le Chardonney', 'Le Chardonnay'],
])('corrects "%s" to "%s"', (text, expected) => {
  expect(respellTerms(text, CLEAR_CONFIDENCE)).toBe(expected);
});

it('corrects more letters in a doubtful line', () => {
  expect(respellTerms('Pinot Grngic', DOUBTFUL_CONFIDENCE)).toBe('Pinot Grigio');
});

it('keeps a clearly read name that resembles a grape', () => {
  expect(respellTerms('Graziano Pra', CLEAR_CONFIDENCE)).toBe('Graziano Pra');
});

it.each(['Armand Rousseau', 'Bollinger', 'Heritage Red', 'Château Calon'])(
  'keeps "%s" even in a doubtful line',
  text => {
    expect(respellTerms(text, DOUBTFUL_CONFIDENCE)).toBe(text);
  },
);
