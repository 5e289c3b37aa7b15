import { times } from 'lodash';
import { findBlocks } from './blocks';

function createBox(text, left, centerY) {
  return {
    text,
    left,
    right: left + 0.7 * text.length,
    centerY,
    height: 1,
    strokeWidth: 0.1,
    confidence: 1,
  };
}

function readRows(boxes) {
  return findBlocks(boxes)
    .flat()
    .map(row => row.map(({ text }) => text).join(' '));
}

it('pairs a distant price column that drifted by more than half a row', () => {
  const boxes = times(6).flatMap(index => [
    createBox('Rioja', 0, 1.6 * index),
    createBox(`${20 + index}`, 60, 1.6 * index + 1),
  ]);
  expect(readRows(boxes)).toEqual(times(6, index => `Rioja ${20 + index}`));
});

it('joins a price between two lines to the nearer one', () => {
  const boxes = [createBox('Rioja', 0, 0), createBox('30', 20, 0.9), createBox('Muga', 0, 2)];
  expect(readRows(boxes)).toEqual(['Rioja 30', 'Muga']);
});

it('reads a two-line table cell in one piece', () => {
  const boxes = [
    createBox('Muga Rioja', 0, 0),
    createBox('Reserva', 0, 1.7),
    createBox('Spain', 15, 0.85),
    createBox('30', 25, 0.85),
  ];
  expect(readRows(boxes)).toEqual(['Muga Rioja Reserva Spain 30']);
});

it('reads the cells of a top-aligned table row one after the other', () => {
  const boxes = [0, 4.5, 9].flatMap(y => [
    createBox('Da Luca Pinot', 0, y),
    createBox('Sicily,', 15, y),
    createBox('27', 30, y),
    createBox('Grigio', 0, y + 1.7),
    createBox('Italy', 15, y + 1.7),
  ]);
  expect(readRows(boxes)).toEqual(times(3, () => 'Da Luca Pinot Grigio Sicily, Italy 27'));
});
