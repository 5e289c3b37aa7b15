import { packIntegers, unpackIntegers } from './packedIntegers';

test.each([[[]], [[0, 127, 128, 16_384, 2 ** 32 - 1]]])('unpacking restores %j', integers => {
  expect([...unpackIntegers(packIntegers(integers))]).toEqual(integers);
});
