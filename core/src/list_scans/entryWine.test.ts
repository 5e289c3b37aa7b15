import { buildListEntry } from '../../../test/support/listEntries';
import { getWineStyle } from '../knowledge/resolveStyle';
import { getEntryWine, toPrivateWineFields } from './entryWine';

test.each(['italian-red', 'chilean-red', 'piedmont-white', 'malbec', 'chablis', 'tawny-port', 'orange-wine', 'alcohol-free-red'])(
  'a saved entry keeps the style %s that its heading gave it',
  styleId => {
    const entry = buildListEntry(styleId, [40], { name: 'Zorvath Estate' });
    expect(getWineStyle(toPrivateWineFields(entry, getEntryWine(entry))).id).toBe(styleId);
  },
);
