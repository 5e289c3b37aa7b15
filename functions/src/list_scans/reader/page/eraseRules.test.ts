import { inRange } from 'lodash';
import { eraseRules } from './eraseRules';
import { STRIP_HEIGHT } from './lineStrip';

const WIDTH = 200;
const isLetter = (column, row) => inRange(column, 60, 70) && inRange(row, 17, 39);

function drawInk(hasInk) {
  return Float32Array.from({ length: WIDTH * STRIP_HEIGHT }, (_, index) =>
    Number(hasInk(index % WIDTH, Math.floor(index / WIDTH))),
  );
}

it.each([
  ['vertical', column => column === 40],
  ['horizontal', (_, row) => row === 48],
])('erases a %s rule and keeps the text', (_, isRule) => {
  const ink = drawInk((column, row) => isLetter(column, row) || isRule(column, row));
  eraseRules({ ink, width: WIDTH });
  expect(ink).toEqual(drawInk(isLetter));
});
