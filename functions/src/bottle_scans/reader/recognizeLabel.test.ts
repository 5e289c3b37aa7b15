import { createLabelPass } from '../../../../test/support/labelPasses';
import { matchPasses } from './recognizeLabel';

const WINES = ['Primata', 'Redoma'].map(name => ({
  id: name,
  name,
  wineryName: 'Niepoort',
  type: 'red',
  country: '',
  region: '',
  grapes: [],
}));

test('matches a word that is split over two lines', async () => {
  const { candidates } = await matchPasses([createLabelPass(['RE', 'DOMA'])], WINES);
  expect(candidates[0].id).toBe('Redoma');
});

test('uses the best of two readings of one line', async () => {
  const pass = createLabelPass([{ text: 'EMPLIER', confidence: 0.8 }]);
  const lines = [...pass.lines, ...createLabelPass(['TEMPLIER']).lines];
  expect((await matchPasses([{ ...pass, lines }], WINES)).reading.text).toBe('TEMPLIER');
});

test.each([
  ['a sure match', ['NIEPOORT', 'REDOMA'], true, 0],
  ['a name and an origin', ['BELORME', 'DOURO'], false, 0],
  ['a doubtful headline', ['BELORME', 'DOURO'], true, 1],
  ['a barely legible name', [{ text: 'BELORME', confidence: 0.72 }, 'DOURO'], false, 1],
  ['a candidate that is not sure', ['NIEPOORT', 'DOURO'], false, 1],
  ['only a name', ['BELORME'], false, 1],
])(
  'after %s, %j with isHeadlinePending %s requests %i more passes',
  async (_name, lines, isHeadlinePending, expected) => {
    const onSecondPass = jest.fn();
    async function* readPasses() {
      yield { ...createLabelPass(lines), isHeadlinePending };
      onSecondPass();
    }
    await matchPasses(readPasses(), WINES);
    expect(onSecondPass).toHaveBeenCalledTimes(expected);
  },
);
