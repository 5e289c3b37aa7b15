import { createTextBoxes, parseTextPage } from '../../../../../test/support/textBoxes';
import { parsePage } from '../parsePage';

const WINES_BY_GRAPE = {
  Chardonnay: ['Altamira Hills', 'Belmondo Ridge'],
  Riesling: ['Corvino Family', 'Dunmore Creek'],
  Merlot: ['Eastgate Farm', 'Fairhaven Ranch'],
};
const EXPECTED_NAMES = Object.entries(WINES_BY_GRAPE).flatMap(([grape, names]) =>
  names.map(name => `${name} ${grape}`),
);

/** A page without prices, on which `formatStart` gives the first line of each wine. */
function writePage(formatStart) {
  return Object.entries(WINES_BY_GRAPE)
    .flatMap(([grape, names]) => [
      `\n#${grape}`,
      ...names.map(name => `${formatStart(name)}\nand a long finish`),
    ])
    .join('\n');
}

it('separates bold names from their notes', () => {
  const boxes = createTextBoxes(writePage(name => `${name} shows ripe fruit with hints of spice`));
  const weighWords = ({ text }) =>
    text.split(' ').map((_, index) => (text.includes('shows') && index < 2 ? 1.3 : 0.9));
  const entries = parsePage(boxes.map(box => ({ ...box, wordWeights: weighWords(box) })));
  expect(entries.map(({ name }) => name)).toEqual(EXPECTED_NAMES);
});

it.each([' - ripe', ': ripe', ' Ripe'])('ends a name before "%s"', noteStart => {
  const entries = parseTextPage(writePage(name => `${name}${noteStart} fruit with hints of spice`));
  expect(entries.map(({ name }) => name)).toEqual(EXPECTED_NAMES);
});

it('keeps the whole note as the description', () => {
  const [entry] = parseTextPage(writePage(name => `${name} - ripe fruit with hints of spice`));
  expect(entry.description).toBe('ripe fruit with hints of spice and a long finish');
});

it('finds no price at the end of a note’s line', () => {
  const entries = parseTextPage(writePage(name => `${name} - ripe fruit and spice, aged for 18`));
  expect(entries.flatMap(({ prices }) => prices)).toEqual([]);
});

it('reads a column of notes as descriptions', () => {
  expect(
    parseTextPage(`
    Muga Rioja         Ripe cherries with a long finish      30
    Hugel Riesling     Lime and green apple, bone dry        28
    Banfi Chianti      Savoury and bright, good with pizza   32
  `),
  ).toMatchObject([
    { name: 'Muga Rioja', description: 'Ripe cherries with a long finish' },
    { name: 'Hugel Riesling', description: 'Lime and green apple, bone dry' },
    { name: 'Banfi Chianti', description: 'Savoury and bright, good with pizza' },
  ]);
});
