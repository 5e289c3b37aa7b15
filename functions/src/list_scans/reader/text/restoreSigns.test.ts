import { createTextBoxes, parseTextPage } from '../../../../../test/support/textBoxes';
import { restoreLeadingSigns } from './restoreSigns';

function restoreSigns(texts, firstGlyphIndents) {
  const boxes = createTextBoxes(texts.join('\n')).map(box => ({ ...box, firstGlyphIndents }));
  return restoreLeadingSigns(boxes).map(({ text }) => text);
}

it.each([
  [{ top: 0.25, bottom: 0 }, '£24'],
  [{ top: 0.25, bottom: 0.18 }, '€24'],
  [{ top: 0, bottom: 0.3 }, '¤24'],
])('reads a sign with the indents %j as "%s"', (indents, expectedText) => {
  expect(restoreSigns(['¤24', '¤30', '¤45'], indents)[0]).toBe(expectedText);
});

it('takes no bullet before a vintage for a sign', () => {
  const texts = ['¤2019', '¤2020', '¤2021'];
  expect(restoreSigns(texts, { top: 0.25, bottom: 0.18 })).toEqual(texts);
});

it('reads prices in rand', () => {
  const entries = parseTextPage(`
    Kanonkop Pinotage       R95   R295
    Guardian Peak Merlot    R75   R225
  `);
  expect(entries.map(({ price }) => price)).toEqual(['R95 / R295', 'R75 / R225']);
});

it('reads consecutive numbers after an R as bins', () => {
  const entries = parseTextPage(`
    R10   Kanonkop Pinotage       45
    R11   Guardian Peak Merlot    30
    R12   Catena Malbec           38
  `);
  expect(entries.map(({ amounts }) => amounts)).toEqual([[45], [30], [38]]);
});
