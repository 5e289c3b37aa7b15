import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInspector } from './taste';

const directory = mkdtempSync(path.join(tmpdir(), 'inspect-taste-'));

afterAll(() => rmSync(directory, { recursive: true }));

async function inspectRows(rows) {
  const filePath = path.join(directory, 'wines.csv');
  writeFileSync(filePath, ['winery,name,type,abv', ...rows].join('\n'));
  const inspectFile = await createInspector(async () => []);
  return inspectFile(filePath);
}

test('repeated rows and rows without a winery each give a line, in order', async () => {
  const lines = await inspectRows(['Vietti,Barolo,red,', ',Chablis,white,', 'Vietti,Barolo,red,']);
  expect(lines.map(line => line.tannin)).toEqual([5, 1, 5]);
});

test('an invalid row gives an error line and does not stop later rows', async () => {
  const lines = await inspectRows(['Vietti,Barolo,red,strong', 'Vietti,Barolo,red,']);
  expect(lines).toMatchObject([{ error: expect.stringContaining('"strong"') }, { tannin: 5 }]);
});

test('a row that describes no wine gives an error, not a default taste', async () => {
  const lines = await inspectRows(['Total,,,']);
  expect(lines).toEqual([{ row: 2, error: expect.stringContaining('no recognized type') }]);
});
