import range from 'lodash/range';
import { packIntegers, unpackIntegers } from './packedIntegers';

test.each([[[]], [[0, 127, 128, 16_384, 2 ** 32 - 1]]])('unpacking restores %j', integers => {
  expect([...unpackIntegers(packIntegers(integers))]).toEqual(integers);
});

test('unpacking restores more integers than one Writer takes', () => {
  const integers = range(10_000);
  expect([...unpackIntegers(packIntegers(integers))]).toEqual(integers);
});
