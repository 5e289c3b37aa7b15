import { layOutLabelText } from './labelText';

const box = { centerY: 0, width: 54, height: 32 };

test.each([
  ['Barefoot', ['Barefoot']],
  ['Kendall-Jackson', ['Kendall-', 'Jackson']],
  ['Marqués de Riscal', ['Marqués', 'de Riscal']],
  ['Frank Family Vineyards', ['Frank']],
  ['x'.repeat(200), [`${'x'.repeat(15)}…`]],
])('%s wraps as %j', (producer, expected) => {
  expect(layOutLabelText(producer, box).lines.map(line => line.text)).toEqual(expected);
});

test('a long name takes at most three lines', () => {
  expect(layOutLabelText('Château Pichon Longueville Comtesse de Lalande', box).lines).toHaveLength(
    3,
  );
});

test('an empty name has a finite font size', () => {
  expect(Number.isFinite(layOutLabelText('', box).fontSize)).toBe(true);
});
