import { parseTextPage } from '../../../../../test/support/textBoxes';

const VARIETALS = ['Chardonnay', 'Pinot Grigio', 'Merlot', 'Cabernet'];
const VARIETAL_LIST = VARIETALS.join(', ');
const REDS = '#Reds\nMuga Rioja  $36\nCune Rioja  $32\nBanfi Chianti  $40';

it.each([
  ['under a priced heading', `#House Wines $8\n${VARIETAL_LIST}`, ''],
  ['after their producer', `#House Wines\nAltamira: ${VARIETAL_LIST}    $8`, 'Altamira '],
  ['under their producer', `#House Wines\nAltamira    $8\n~${VARIETAL_LIST}`, 'Altamira, '],
])('gives an entry to each of the varietals %s', (_layout, section, prefix) => {
  const entries = parseTextPage(`${section}\n\n${REDS}`);
  expect(entries.slice(0, -3)).toMatchObject(
    VARIETALS.map(varietal => ({ name: prefix + varietal, amounts: [8] })),
  );
});

it('keeps a blend of red and white grapes whole', () => {
  const entries = parseTextPage('#Rosé\nAltamira    38\n~Grenache, Cinsault, Rolle, Clairette');
  expect(entries).toHaveLength(1);
});
