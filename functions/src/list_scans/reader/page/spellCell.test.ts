import { UNREAD_GLYPH } from '../textBox';
import { spellCell } from './spellCell';

const ADVANCE = 14;

/** `printed` gives the ink. `recognized` has "_" where the recognizer emitted nothing. */
function spellPrintedText(printed, recognized, alternatives = []) {
  const glyphs = [...printed].flatMap((character, index) =>
    character === ' '
      ? []
      : [
          {
            start: index * ADVANCE,
            end: (index + 1) * ADVANCE - 1,
            height: character === '–' ? 2 : 20,
          },
        ],
  );
  const characters = [...recognized].flatMap((character, index) =>
    character === '_' ? [] : [{ character, column: (index + 0.5) * ADVANCE, alternatives }],
  );
  const cell = { start: 0, end: printed.length * ADVANCE, glyphs, height: 20 };
  return spellCell(characters, cell)
    .map(({ text }) => text)
    .join(' ');
}

it('restores a space at a gap in the ink', () => {
  expect(spellPrintedText('PINOT NOIR', 'PINOT_NOIR')).toBe('PINOT NOIR');
});

it('joins a letter-spaced word', () => {
  expect(spellPrintedText('W H I T E', 'W H I T E')).toBe('WHITE');
});

it('marks ink after a number that was not recognized', () => {
  expect(spellPrintedText('28€', '28_')).toBe(`28${UNREAD_GLYPH}`);
});

it('takes the most probable digit for a letter inside a price', () => {
  expect(spellPrintedText('$28', '$2S', [{ character: '8', probability: 0.2 }])).toBe('$28');
});

it('takes a last 6 for a currency sign if it could also be an E', () => {
  expect(spellPrintedText('18€', '186', [{ character: 'E', probability: 0.03 }])).toBe(
    `18${UNREAD_GLYPH}`,
  );
});

it('keeps a last 6 that could be nothing else', () => {
  expect(spellPrintedText('186', '186')).toBe('186');
});

it('restores a dash that was skipped', () => {
  expect(spellPrintedText('MUGA – RIOJA', 'MUGA___RIOJA')).toBe('MUGA - RIOJA');
});

it.each([
  ['2011', '2oi1'],
  ['24.50', '2A.5o'],
])('restores the old-style figures of %s from "%s"', (printed, recognized) => {
  expect(spellPrintedText(printed, recognized)).toBe(printed);
});

it('restores the second digit of a merged 11', () => {
  const glyphs = [
    { start: 0, end: 7, height: 16 },
    { start: 8, end: 15, height: 16 },
    { start: 17, end: 30, height: 16 },
  ];
  const characters = [
    { character: '1', column: 7, alternatives: [] },
    { character: '0', column: 23, alternatives: [] },
  ];
  expect(spellCell(characters, { start: 0, end: 30, glyphs, height: 16 })[0].text).toBe('110');
});
