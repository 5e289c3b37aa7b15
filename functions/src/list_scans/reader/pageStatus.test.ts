import { createTextBoxes } from '../../../../test/support/textBoxes';
import { getPageStatus } from './pageStatus';
import { parsePage } from './parsePage';

const ROW_COUNT = 10;

/** Judges a page of equal rows, of which the first `doubtfulRowCount` were read with less confidence. */
function judgePage({ height, doubtfulRowCount }) {
  const boxes = createTextBoxes('Muga Rioja Reserva 2018      48\n'.repeat(ROW_COUNT));
  const doubtfulBoxCount = (boxes.length * doubtfulRowCount) / ROW_COUNT;
  return getPageStatus(
    boxes.map((box, index) => ({
      ...box,
      height,
      confidence: index < doubtfulBoxCount ? 0.88 : 1,
    })),
    parsePage(boxes),
  );
}

it.each([
  [0, 'read'],
  [3, 'partlyRead'],
  [6, 'unreadable'],
])('judges small print with %i doubtful rows of ten as %s', (doubtfulRowCount, expectedStatus) => {
  expect(judgePage({ height: 8, doubtfulRowCount })).toBe(expectedStatus);
});

it('accepts the same confidence in print of the usual size', () => {
  expect(judgePage({ height: 18, doubtfulRowCount: 6 })).toBe('read');
});
