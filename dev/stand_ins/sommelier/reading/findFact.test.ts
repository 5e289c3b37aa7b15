import { findFact } from './findFact';

test.each([
  ['I love smoky reds', 'Loves smoky reds'],
  ['i really don’t like oak, what else is there', 'Dislikes oak'],
  ['I don’t like Merlot, Malbec or Cabernet', 'Dislikes Merlot, Malbec or Cabernet'],
  ['I’m vegetarian', 'Is vegetarian'],
  ['I’d like a red', undefined],
  ['Will I like Merlot?', undefined],
  ['I love it', undefined],
  ['I hate feeling lost in the shop', undefined],
])('"%s" gives the fact %p', (message, expectedText) => {
  expect(findFact(message, [])?.text).toBe(expectedText);
});
