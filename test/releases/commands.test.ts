import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { loadCatalog } from '../../catalog/loadCatalog';
import { scripts } from '../../package.json';
import { findChromium } from '../e2e/support/chromium';
import { findInFile, listSourcePaths } from '../static/sourceFiles';
import { writeTemporaryFile } from '../support/catalogFiles';
import { renderLabel } from '../support/renderLabel';
import { renderWineList } from '../support/renderWineList';
import { ADDITIONS_2_1, ADDITIONS_2_2, OLD_BLOCK_ID, RELEASES } from './fixtures';

const FIXTURE_HASHES = {
  '1.0.0': 'eb397d8365bb627189c76b08d2f0a7653b4937702f246f012d6487c3809eeddc',
  '2.0.0': '184eda36fcb906d66ba5738b8e8c9485dfa459677318aa3d2fe61e7e3e34137e',
  'additions-2.1.0': '1ab8e878bbc248c96d32b7f4a03d2e80d070a4c4829777161f4affb83458ed8a',
  'additions-2.2.0': '255d239c49704d5fa69a76aec48c5979667a9617f3c0bf18adce6790fff13bce',
};
/** Every release imported the same file. */
const CATALOG_PATH = RELEASES[0].getPath('catalog.csv');
const OLD_BLOCK = { winery: 'Heron Ridge', name: 'Old Block' };

function runScript(name, ...scriptArguments) {
  return execFileSync(
    'npm',
    ['run', '-s', '--no-update-notifier', name, '--', ...scriptArguments],
    { encoding: 'utf8' },
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([...RELEASES, ADDITIONS_2_1, ADDITIONS_2_2])(
  'the fixtures of $version are unedited',
  ({ version, directory, getPath }) => {
    const contents = readdirSync(directory)
      .filter(name => !name.startsWith('.'))
      .sort()
      .map(name => readFileSync(getPath(name)));
    expect(createHash('sha256').update(Buffer.concat(contents)).digest('hex')).toBe(
      FIXTURE_HASHES[version],
    );
  },
);

test('every documented npm script exists', () => {
  const documentedNames = `dev test lint typecheck test:unit test:phone test:integration
    test:deployment inspect catalog:import moderator eval:sommelier bench stress start android ios
    pods icons catalog:edit account:delete reviews:recount test:llama`.split(/\s+/);
  expect(Object.keys(scripts)).toEqual(expect.arrayContaining(documentedNames));
});

test('the functions read every documented setting', () => {
  const documentedNames = [
    'HASH_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'MODEL_API_KEY',
    'MODEL_BASE_URL',
    'MODEL_NAME',
  ];
  const readNames = listSourcePaths('functions/src').flatMap(filePath =>
    findInFile(filePath, /(?:Setting\('|process\.env\.)(\w+)/g),
  );
  expect(readNames).toEqual(expect.arrayContaining(documentedNames));
});

test('CHROMIUM_PATH selects the browser', () => {
  jest.replaceProperty(process, 'env', { CHROMIUM_PATH: process.execPath });
  expect(findChromium()).toBe(process.execPath);
});

test('catalog:import --dry-run reads the documented CSV', () => {
  expect(runScript('catalog:import', '--dry-run', '--verbose', CATALOG_PATH)).toContain(
    'Read 4 wines from 3 wineries; skipped 0 rows.',
  );
});

test.each([
  [
    'Old Block',
    {
      id: OLD_BLOCK_ID,
      type: 'red',
      country: 'Australia',
      region: 'Barossa Valley',
      vintage: 2021,
    },
  ],
  [
    'Chalk Hill Riesling',
    {
      vintage: 2022,
      barcodes: ['02000000000022', '02000000000039'],
      abv: 12.5,
      sweetness: 1.4,
      acidity: 4.6,
      tannin: 1,
      body: 2.1,
      isTasteEstimated: false,
      tastingNotes: 'Lime and wet stone.',
    },
  ],
  [
    'Brut Réserve',
    { grapes: ['Chardonnay', 'Pinot Noir'], isNonVintage: true, curatedTier: 'expert' },
  ],
  ['Tawny Port', { imageUrl: 'https://images.example/tawny.jpg' }],
])('the documented CSV columns describe %s', async (name, expectedFields) => {
  const { wines } = await loadCatalog([CATALOG_PATH]);
  expect(wines.find(wine => wine.name === name)).toMatchObject(expectedFields);
});

describe('inspect', () => {
  /** Runs in this process, which saves the start of a command for each kind. */
  async function inspectInput(kind, input) {
    const { createInspector } = require(`../../scripts/inspect/${kind}`);
    const inspector = await createInspector(async () => (await loadCatalog([CATALOG_PATH])).wines);
    return inspector(input);
  }

  test('barcode prints one line of JSON', () => {
    const output = runScript('inspect', 'barcode', '--catalog', CATALOG_PATH, '2000000000015');
    expect(JSON.parse(output)).toMatchObject({ ms: expect.any(Number), results: [OLD_BLOCK] });
  });

  test('search gives results', async () => {
    expect(await inspectInput('search', 'old block')).toMatchObject([{ results: [OLD_BLOCK] }]);
  });

  test('taste gives one line a row', async () => {
    const expectedTaste = { sweetness: expect.any(Number), body: expect.any(Number) };
    expect(await inspectInput('taste', CATALOG_PATH)).toMatchObject(Array(4).fill(expectedTaste));
  });

  test.each(RELEASES)('export gives the counts of a file from $version', async ({ getPath }) => {
    expect(await inspectInput('export', getPath('cellar-export.csv'))).toMatchObject([
      { bottles: 17, tastings: 0, skipped: [] },
    ]);
  });

  test('label gives candidates', async () => {
    const photoPath = writeTemporaryFile(await renderLabel(['HERON RIDGE', 'Old Block']));
    const [{ candidates }] = await inspectInput('label', photoPath);
    expect(candidates[0]).toMatchObject(OLD_BLOCK);
  });

  test('list gives entries', async () => {
    const items = [
      { name: 'Heron Ridge Old Block 2021', prices: ['48'] },
      { name: 'Zorvath Hollow Petite Sirah', prices: ['55'] },
    ];
    const photoPath = writeTemporaryFile(await renderWineList([{ heading: 'Red wines', items }]));
    expect(await inspectInput('list', photoPath)).toMatchObject([
      { entries: [{ wine: OLD_BLOCK, prices: [48] }, { wine: null }] },
    ]);
  });
});
