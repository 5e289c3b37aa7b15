import { createTextBoxes } from '../../../../../test/support/textBoxes';
import { dropStrayNumbers } from './strayNumbers';

const BOXES = createTextBoxes(`
  Guidalberto               30    110
  Banfi Chianti             13    50
  Vajra Barolo              25    95
  Muga Rioja                14    52
`);
const [, GLASS_PRICE] = BOXES;
const OUTSIDE_COLUMNS = { ...GLASS_PRICE, text: '409', left: 250, right: 290 };

it('drops a small number after small print', () => {
  const boxes = [...BOXES, { ...GLASS_PRICE, text: 'Merlot', left: 200, right: 245, height: 13 }];
  expect(dropStrayNumbers([...boxes, { ...OUTSIDE_COLUMNS, height: 13 }])).toEqual(boxes);
});

it('keeps old-style figures after a name', () => {
  const boxes = [...BOXES, { ...OUTSIDE_COLUMNS, text: '12', height: 13 }];
  expect(dropStrayNumbers(boxes)).toEqual(boxes);
});

it('drops a doubtful number outside the price columns', () => {
  expect(dropStrayNumbers([...BOXES, { ...OUTSIDE_COLUMNS, confidence: 0.6 }])).toEqual(BOXES);
});

it('keeps a small and doubtful number in a price column', () => {
  const boxes = BOXES.with(1, { ...GLASS_PRICE, height: 13, confidence: 0.6 });
  expect(dropStrayNumbers(boxes)).toEqual(boxes);
});
