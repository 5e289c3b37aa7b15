import sharp from 'sharp';
import { buildWine } from '../../../test/support/catalog';
import { photographPage } from '../../../test/support/photographPage';
import { renderWineList } from '../../../test/support/renderWineList';
import { createOcrListParsingService } from './ocrListParsing';

const { parseList } = createOcrListParsingService();

const WHITES = {
  heading: 'White wines',
  items: [
    { name: 'Cloudy Bay Sauvignon Blanc 2022', prices: ['12,50 €', '48,00 €'] },
    { name: 'Trimbach Riesling 2020', prices: ['9,00 €', '36,00 €'] },
  ],
};
const REDS = {
  heading: 'Red wines',
  items: [
    {
      name: 'Muga Rioja Reserva 2018',
      description: 'Ripe cherries and spice',
      prices: ['52,00 €'],
    },
    { name: 'Catena Malbec 2021', prices: ['8,00 €', '31,00 €'] },
  ],
};
const EXPECTED_ENTRIES = [
  { name: 'Cloudy Bay Sauvignon Blanc', vintage: 2022, type: 'white', prices: [12.5, 48] },
  { name: 'Trimbach Riesling', vintage: 2020, type: 'white', prices: [9, 36] },
  { name: 'Muga Rioja Reserva', vintage: 2018, type: 'red', prices: [52] },
  { name: 'Catena Malbec', vintage: 2021, type: 'red', prices: [8, 31] },
].map(entry => ({ ...entry, prices: entry.prices.map(amount => ({ amount })) }));

it('reads a dim, tilted and curled photo', async () => {
  const page = await renderWineList([WHITES, REDS]);
  const photo = await photographPage(page, {
    rotation: 8,
    perspective: 0.05,
    curl: 0.02,
    brightness: 0.5,
  });
  expect(await parseList([photo], [])).toMatchObject({ entries: EXPECTED_ENTRIES });
});

it.each([90, 270])('reads a light-on-dark page that is turned by %i degrees', async degrees => {
  const page = await renderWineList([WHITES, REDS], { isLightOnDark: true });
  const photo = await sharp(page).rotate(degrees).toBuffer();
  expect(await parseList([photo], [])).toMatchObject({ entries: EXPECTED_ENTRIES });
});

it('merges overlapping photos and reports each as it is read', async () => {
  const photos = await Promise.all([renderWineList([WHITES]), renderWineList([WHITES, REDS])]);
  const onProgress = jest.fn();
  expect(await parseList(photos, [], onProgress)).toMatchObject({ entries: EXPECTED_ENTRIES });
  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

it('reports a blurred second page and keeps the first', async () => {
  const blurredPage = await sharp(await renderWineList([REDS]))
    .blur(7)
    .toBuffer();
  expect(await parseList([await renderWineList([WHITES]), blurredPage], [])).toMatchObject({
    entries: EXPECTED_ENTRIES.slice(0, 2),
    pageStatuses: ['read', 'unreadable'],
    currency: '€',
  });
});

it('leaves a maker’s Auslese unmatched when the catalog has only their Spätlese', async () => {
  const spatlese = buildWine({
    wineryName: 'Dr. Loosen',
    name: 'Riesling Spätlese',
    type: 'white',
  });
  const items = [
    { name: 'Dr. Loosen Riesling Spätlese 2020', prices: ['48'] },
    { name: 'Dr. Loosen Riesling Auslese 2020', prices: ['72'] },
  ];
  const { entries } = await parseList([await renderWineList([{ items }])], [spatlese]);
  expect(entries.map(({ wine }) => wine)).toEqual([spatlese, null]);
});

it('finds no entry in a photo without text', async () => {
  const photo = await photographPage(await renderWineList([{ items: [] }]), { brightness: 0.5 });
  expect(await parseList([photo], [])).toMatchObject({ entries: [], pageStatuses: ['unreadable'] });
});

it('refuses a corrupt photo before it reads any page', async () => {
  const onProgress = jest.fn();
  const photos = [await renderWineList([WHITES]), Buffer.from('not a photo')];
  await expect(parseList(photos, [], onProgress)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(/^Page 2: /),
  });
  expect(onProgress).not.toHaveBeenCalled();
});

it.each([0, 5])('refuses %i photos', async photoCount => {
  const photos = new Array(photoCount).fill(Buffer.alloc(0));
  await expect(parseList(photos, [])).rejects.toThrow('1 to 4 photos');
});
