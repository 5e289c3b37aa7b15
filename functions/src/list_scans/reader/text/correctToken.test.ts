import { correctToken } from './correctToken';

it.each([
  ['riofa', ['rioja']],
  ['ross1', ['rossi']],
  ['sparklng', ['sparkling']],
  ['redwines', ['red', 'wines']],
])('corrects "%s" to %j', (token, expected) => {
  expect(correctToken(token)).toEqual(expected);
});

it.each(['campagnes', 'rosemount', 'montille', 'merlet'])('keeps the name "%s"', token => {
  expect(correctToken(token)).toEqual([token]);
});
