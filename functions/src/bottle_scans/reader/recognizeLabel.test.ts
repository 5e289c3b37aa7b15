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

test('combines the words of several passes', async () => {
  const passes = [createLabelPass(['NIEPOORT']), createLabelPass(['REDOMA'])];
  expect((await matchPasses(passes, WINES)).isConfident).toBe(true);
});

test('requests no pass after a sure one', async () => {
  const onSecondPass = jest.fn();
  async function* readPasses() {
    yield createLabelPass(['NIEPOORT', 'REDOMA']);
    onSecondPass();
  }
  await matchPasses(readPasses(), WINES);
  expect(onSecondPass).not.toHaveBeenCalled();
});
