import { buildWine } from '../../../test/support/catalog';
import { createLabelPass } from '../../../test/support/labelPasses';
import { createLattice } from './characterLattice';
import { createLexiconSelector } from './selectLexicons';
import { getWineIndex } from './wineIndex';

const WINES = [
  buildWine({ wineryName: 'Greysac' }),
  ...['Templier', 'Bellevue'].map(wineryName => buildWine({ wineryName, sources: ['lwin'] })),
];
const selectLexicons = createLexiconSelector(WINES, getWineIndex(WINES), 1);

function listSpellings(text) {
  const { slots } = createLattice(createLabelPass([text]).lines[0].frames);
  return selectLexicons(slots).flatMap(({ entries }) => entries.map(entry => entry.spelling));
}

test.each(['EMPLIER', 'TEMPLIFR', 'TE[NM]P[IL]IER'])(
  '%s shortlists the word that it resembles',
  text => {
    expect(listSpellings(text)).toContain('templier');
  },
);

test('a well-known word is always tried', () => {
  expect(listSpellings('TEMPLIER')).toContain('greysac');
});

test('an unrelated word of a bulk source is not', () => {
  expect(listSpellings('TEMPLIER')).not.toContain('bellevue');
});
