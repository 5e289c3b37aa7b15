import { packStrings, unpackStrings } from './packedStrings';

test.each([[[]], [['']], [['la tour', '', 'κτημα']]])('unpacking restores %j', strings => {
  expect(unpackStrings(packStrings(strings))).toEqual(strings);
});
