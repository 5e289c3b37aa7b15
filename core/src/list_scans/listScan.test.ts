import { getWineStyle } from '../knowledge/resolveStyle';
import { getEntryWine } from './entryWine';
import { listScanSchema } from './listScan';

describe('a list stored by release 1.0.0', () => {
  const listScan = listScanSchema.parse({
    id: 'list',
    userId: 'member',
    meal: null,
    status: 'done',
    createdAt: 0,
    entries: [
      {
        rawText: 'Brunello di Montalcino, Sesti 24 120',
        name: 'Brunello di Montalcino, Sesti',
        vintage: null,
        isNonVintage: false,
        price: '24 / 120',
        glassPrice: 24,
        bottlePrice: 120,
        wineId: null,
        wine: null,
        estimatedStyle: { type: 'red', grapes: [], sweetness: 1, acidity: 4, tannin: 4, body: 4 },
        pairingFit: null,
        score: null,
      },
    ],
  });
  const [entry] = listScan.entries;

  test('has prices with servings', () => {
    expect(entry.prices).toMatchObject([
      { amount: 24, serving: 'glass' },
      { amount: 120, serving: 'bottle' },
    ]);
  });

  test('gets a style from the name', () => {
    expect(getWineStyle(getEntryWine(entry)).id).toBe('brunello-di-montalcino');
  });

  test('is unchanged by a second parse', () => {
    expect(listScanSchema.parse(listScan)).toEqual(listScan);
  });
});
