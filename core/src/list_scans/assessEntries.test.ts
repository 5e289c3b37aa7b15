import { buildWine } from '../../../test/support/catalog';
import { buildListEntry, buildMemberModel } from '../../../test/support/listEntries';
import { BOLD_RED_PALATE } from '../../../test/support/palates';
import { listOpinions } from '../advice/opinions';
import { pickTaste } from '../taste';
import { assessEntries } from './assessEntries';
import { getEntryWine, toPrivateWineFields } from './entryWine';
import { groupEntries } from './groupEntries';

const model = buildMemberModel({ palate: BOLD_RED_PALATE });

function buildMatchedEntry(taste, overrides = {}) {
  const wine = buildWine({
    styleId: 'cabernet-sauvignon',
    ...pickTaste(BOLD_RED_PALATE),
    ...taste,
  });
  return buildListEntry('cabernet-sauvignon', [40], { wine, wineId: wine.id, ...overrides });
}

describe('assessEntries', () => {
  test('an unmatched entry has a verdict and no score', () => {
    const entries = [buildListEntry('cabernet-sauvignon')];
    expect(assessEntries({ meal: null, entries }, model)).toMatchObject([
      { score: null, advice: { verdict: { grade: 'high' } } },
    ]);
  });

  test('a meal weighs 30% of the score', () => {
    const entries = [buildMatchedEntry({}, { pairingFit: 50 })];
    expect(assessEntries({ meal: 'fish', entries }, model)[0].score).toBe(85);
  });

  test('the wine knowledge replaces every stored fit when one is missing', () => {
    const entries = [buildMatchedEntry({}, { pairingFit: 100 }), buildMatchedEntry({})];
    const [first, second] = assessEntries({ meal: 'oysters', entries }, model);
    expect([first.score, second.score]).toEqual([70, 70]);
  });

  test('an unrated, unknown meal leaves the palate score', () => {
    const entries = [buildMatchedEntry({})];
    expect(assessEntries({ meal: 'zorvath', entries }, model)[0].score).toBe(100);
  });

  test('the model’s fit judges a meal that the wine knowledge lacks', () => {
    const entries = [buildMatchedEntry({}, { pairingFit: 20 })];
    expect(assessEntries({ meal: 'zorvath', entries }, model)[0].advice.mealFit.grade).toBe('low');
  });

  test('each of two dishes gets its own fit', () => {
    const entries = [buildListEntry('malbec')];
    const [{ advice }] = assessEntries({ meal: 'steak and sea bass', entries }, model);
    expect(advice.dishFits).toMatchObject([
      { dishName: 'steak', grade: 'high' },
      { dishName: 'sea bass', grade: 'low' },
    ]);
  });

  test('an unmatched entry takes the rating of the member’s private wine', () => {
    const entry = buildListEntry('malbec', [40], { name: 'Zorvath Malbec' });
    const wine = { id: 'private-1', ...toPrivateWineFields(entry, getEntryWine(entry)) };
    const [{ advice }] = assessEntries(
      { meal: null, entries: [entry] },
      buildMemberModel({ opinions: listOpinions([{ wine, rating: 1 }]) }),
      new Map([[wine.id, wine]]),
    );
    expect(advice.verdict.title).toBe('You didn’t like it');
  });
});

describe('groupEntries', () => {
  const groupList = entries => groupEntries(assessEntries({ meal: null, entries }, model));
  const listNames = entries =>
    groupList(entries).flatMap(group => group.entries.map(({ entry }) => entry.name));

  test('an unmatched entry sorts after a matched one that fits worse', () => {
    const entries = [buildListEntry('malbec'), buildMatchedEntry({ body: 1 }, { name: 'Matched' })];
    expect(listNames(entries)).toEqual(['Matched', 'Malbec']);
  });

  test('a wine that suits the member and one of two dishes is not among the less suited', () => {
    const entries = [buildListEntry('chablis'), buildListEntry('malbec')];
    const groups = groupEntries(assessEntries({ meal: 'steak and sea bass', entries }, model));
    expect(groups).toMatchObject([
      { kind: 'someDishes', entries: [{ entry: { name: 'Malbec' } }] },
      { kind: 'low', entries: [{ entry: { name: 'Chablis' } }] },
    ]);
  });

  test('unmatched entries are ordered by fit, with unknown styles last', () => {
    const entries = [
      buildListEntry('malbec', [], { name: 'Unknown', estimatedStyle: null }),
      buildListEntry('chablis'),
      buildListEntry('malbec'),
    ];
    expect(listNames(entries)).toEqual(['Malbec', 'Chablis', 'Unknown']);
  });

  test('the five highest scores form the first group', () => {
    const entries = [2.1, 4.5, 1.3, 3.7, 2.9, 1].map(body => buildMatchedEntry({ body }));
    const [topGroup] = groupList(entries);
    expect(topGroup.entries.map(({ score }) => score)).toEqual([100, 95, 90, 85, 80]);
  });

  test('a tie breaks by count-weighted rating', () => {
    const entries = [
      buildMatchedEntry({ id: 'a', ratingAvg: 5, ratingCount: 1 }, { name: 'One review' }),
      buildMatchedEntry({ id: 'b', ratingAvg: 4.5, ratingCount: 40 }, { name: 'Many reviews' }),
    ];
    expect(listNames(entries)).toEqual(['Many reviews', 'One review']);
  });
});
