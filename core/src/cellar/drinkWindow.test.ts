import { buildBottle } from '../../../test/support/cellarRecords';
import { getWineStyle } from '../knowledge/resolveStyle';
import { calculateDrinkWindow, describeDrinkWindow } from './drinkWindow';

const wine = { name: 'Barolo', type: 'red' };
const { readyFrom, bestBy } = getWineStyle(wine).keepingYears;
const calculateWindow = fields => calculateDrinkWindow(buildBottle(fields), wine, 2026);

test.each([
  [2010, 2025, 'pastBest', 'Best by 2025'],
  [2010, 2026, 'thisYear', 'Drink in 2026'],
  [2026, 2027, 'ready', 'Drink by 2027'],
  [2027, 2035, 'hold', 'Hold until 2027'],
])('in 2026, %i–%i is %s', (drinkFrom, drinkBy, status, text) => {
  const window = calculateWindow({ drinkFrom, drinkBy });
  expect([window.status, describeDrinkWindow(window)]).toEqual([status, text]);
});

test('a missing window is estimated from the style and vintage', () => {
  expect(calculateWindow({ vintage: 2016 })).toMatchObject({
    fromYear: 2016 + readyFrom,
    byYear: 2016 + bestBy,
    isEstimated: true,
  });
});

test('a bottle with no vintage is ready when it is bought', () => {
  expect(calculateWindow({ purchaseDate: '2026-03-01' }).status).toBe('ready');
});

test('a stated last year overrides an estimated first year', () => {
  expect(calculateWindow({ vintage: 2025, drinkBy: 2026 })).toMatchObject({
    status: 'thisYear',
    isEstimated: false,
  });
});

test('a stated first year overrides an estimated last year', () => {
  expect(calculateWindow({ vintage: 1960, drinkFrom: 2030 })).toMatchObject({
    status: 'hold',
    isEstimated: false,
  });
});
