import { readCsvFile } from '../readImportFile';

const readFirstWine = (...lines) => readCsvFile(Buffer.from(`${lines.join('\n')}\n`)).rows[0].wine;

test('without a producer or a name, the appellation precedes the grape', () => {
  const wine = readFirstWine('Domaine,Appellation,Cépage', ',Chablis,Chardonnay');
  expect(wine.name).toBe('Chablis Chardonnay');
});
