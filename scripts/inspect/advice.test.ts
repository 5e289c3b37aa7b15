import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPalate, buildStyleWine } from '../../test/support/advice';
import { createInspector } from './advice';

const directory = mkdtempSync(path.join(tmpdir(), 'corklight-advice-'));
const [lovedWine, otherWine] = [
  buildStyleWine('malbec'),
  buildStyleWine('malbec', { typicalPriceUsd: 12 }),
];
const toWineName = ({ wineryName, name }) => ({ winery: wineryName, name });
const missingWine = { winery: 'Zzyzx', name: 'Qwxz' };

async function inspectMember(member) {
  const filePath = path.join(directory, 'member.json');
  writeFileSync(filePath, JSON.stringify(member));
  const inspectFile = await createInspector(
    async () => [lovedWine, otherWine],
    () => [],
  );
  return (await inspectFile(filePath))[0];
}

afterAll(() => rmSync(directory, { recursive: true }));

test('it prints the recommendations, and null for a wine that is not found', async () => {
  const line = await inspectMember({
    palate: buildPalate('bold_red'),
    tastings: [
      { ...toWineName(lovedWine), rating: 4.5 },
      { ...missingWine, rating: 1 },
    ],
    wines: [toWineName(otherWine), missingWine],
  });
  expect(line).toMatchObject({
    picks: [
      {
        ...toWineName(otherWine),
        type: 'red',
        style: { name: 'Malbec', type: 'red' },
        typicalPriceUsd: 12,
      },
    ],
    wines: [{ expectedRating: expect.any(Number) }, null],
    skippedTastingCount: 1,
  });
});

test('a rating outside 1 to 5 is an error that names the field', async () => {
  await expect(inspectMember({ tastings: [{ ...missingWine, rating: 9 }] })).rejects.toThrow(
    'tastings[0].rating',
  );
});
