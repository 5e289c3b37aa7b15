import pick from 'lodash/pick';
import { buildWine } from '../../../../test/support/catalog';
import { catalogEntrySchema } from '../catalogEntry';
import {
  createEntryViews,
  decodeEntries,
  decodeEntriesLazily,
  encodeEntries,
} from './storedEntries';

const ENTRIES = [
  { name: 'Merlot', grapes: ['Merlot'], vintage: 2020, isFlagship: true },
  { name: 'Syrah', region: 'Cornas', body: 4.4, isFlagship: false },
].map(fields => catalogEntrySchema.parse(buildWine(fields)));
const TABLE = encodeEntries(ENTRIES);

test('decoding restores the entries', () => {
  expect(decodeEntries(TABLE)).toEqual(ENTRIES);
});

describe('a lazily decoded array', () => {
  const entries = decodeEntriesLazily(TABLE);

  test('iterates over every entry', () => {
    expect([...entries]).toEqual(ENTRIES);
  });

  test('gives every entry to an array method', () => {
    expect(entries.filter(Boolean)).toEqual(ENTRIES);
  });

  test('gives the same object on each read', () => {
    expect(entries[1]).toBe(entries[1]);
  });

  test('gives undefined past its last entry', () => {
    expect(entries[ENTRIES.length]).toBeUndefined();
  });
});

describe('a view', () => {
  test('has every field of its entry', () => {
    const { views } = createEntryViews(TABLE);
    expect(pick(views[1], catalogEntrySchema.keyof().options)).toEqual(ENTRIES[1]);
  });

  test('decodes to a plain entry with its ratings', () => {
    const { views, decodeView } = createEntryViews(TABLE);
    views[1].ratingAvg = 4.5;
    expect({ ...decodeView(views[1]) }).toEqual({ ...ENTRIES[1], ratingAvg: 4.5 });
  });

  test('is replaced by its decoded entry', () => {
    const { views, decodeView } = createEntryViews(TABLE);
    const entry = decodeView(views[1]);
    expect(views[1]).toBe(entry);
  });
});
