import { buildUpdate } from '@corklight/core/cellar/changes';
import { findWine, getRecordWine } from '@corklight/core/cellar/wineLookup';
import { HOUR_MS } from '@corklight/core/primitives';
import omit from 'lodash/omit';
import { createFakeServer, createTestDevice } from '../../../test/app/replicaHarness';
import { buildWine } from '../../../test/support/catalog';
import {
  buildBottle,
  buildPrivateWine,
  buildTasting,
  OWNER_ID,
} from '../../../test/support/cellarRecords';
import { predictPeakTriedCount, WINE_MAX_AGE_MS } from './cacheUpdates';

let server;
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer([{ table: 'cellarBottles', records: [buildBottle()] }]);
  phone = createTestDevice(server);
  await phone.syncReplica();
});

describe('a corrected catalog wine', () => {
  const getBody = () => phone.replica.state.contents.wines.get('wine').body;

  beforeEach(() => {
    server.wineOverrides = { body: 1.1 };
  });

  test('is not downloaded by every pull', async () => {
    await phone.syncReplica();
    expect(getBody()).not.toBe(1.1);
  });

  test('replaces a stale copy', async () => {
    jest.advanceTimersByTime(WINE_MAX_AGE_MS);
    await phone.syncReplica();
    await phone.restartApp();
    expect([getBody(), (await phone.replica.readWineDetails('wine')).body]).toEqual([1.1, 1.1]);
  });

  test('replaces the copy as soon as its page downloads it', async () => {
    await phone.replica.updateStoredWine(buildWine({ id: 'wine', body: 1.1 }));
    expect(getBody()).toBe(1.1);
  });
});

describe('the stored style of a private wine', () => {
  const wine = buildPrivateWine({ name: 'Barolo' });
  const getSummary = () => findWine(phone.replica.state.contents, wine.id);

  beforeEach(async () => {
    await phone.submitChange({
      kind: 'create',
      table: 'privateWines',
      recordId: wine.id,
      fields: wine,
    });
    await phone.syncReplica();
    await phone.restartApp();
  });

  test('is used after a restart', () => {
    expect(getSummary().styleId).toBe('barolo');
  });

  test('is ignored by the next app version', async () => {
    await phone.restartApp(OWNER_ID, '2.0.0');
    expect(getSummary().styleId).toBeNull();
  });

  test('is ignored once the wine is edited', async () => {
    jest.advanceTimersByTime(1);
    await phone.submitChange(buildUpdate('privateWines', wine, { name: 'Rioja' }));
    expect(getSummary().styleId).toBeNull();
  });
});

describe('the keeping years of a long-lived name are stored', () => {
  const NAMES = { wineryName: 'Penfolds', name: 'Grange', type: 'red' };

  async function syncAndReadYears(wineId) {
    await phone.syncReplica();
    await phone.restartApp();
    return findWine(phone.replica.state.contents, wineId).yearsByName;
  }

  test('for a private wine', async () => {
    const wine = buildPrivateWine(NAMES);
    await phone.submitChange({
      kind: 'create',
      table: 'privateWines',
      recordId: wine.id,
      fields: wine,
    });
    expect(await syncAndReadYears(wine.id)).toEqual([[10, 45]]);
  });

  test('for a catalog wine that an earlier release stored', async () => {
    const wine = { ...omit(phone.replica.state.cache.wines.get('wine'), 'yearsByName'), ...NAMES };
    await phone.blobStore.setItem(`cellar-${OWNER_ID}-wines`, JSON.stringify({ content: [wine] }));
    await phone.restartApp();
    expect(await syncAndReadYears(wine.id)).toEqual([[10, 45]]);
  });
});

test('outdated keeping years are replaced when the wine becomes stale', async () => {
  const wine = { ...phone.replica.state.cache.wines.get('wine'), yearsByName: [[1, 99]] };
  await phone.blobStore.setItem(`cellar-${OWNER_ID}-wines`, JSON.stringify({ content: [wine] }));
  await phone.restartApp();
  jest.advanceTimersByTime(WINE_MAX_AGE_MS);
  await phone.syncReplica();
  expect(findWine(phone.replica.state.contents, wine.id).yearsByName).toEqual([]);
});

test('an edit does not store the placeholder of an unavailable wine', async () => {
  const bottle = buildBottle({ wineId: 'not-downloaded' });
  await phone.submitChange(
    { kind: 'create', table: 'cellarBottles', recordId: bottle.id, fields: bottle },
    getRecordWine(phone.replica.state.contents, bottle.wineId),
  );
  expect(findWine(phone.replica.state.contents, bottle.wineId)).toBeUndefined();
});

describe('a photo', () => {
  const listStoredFiles = () =>
    [...phone.blobStore.items.keys()].filter(key => key.startsWith('winePhoto-'));

  async function setPhoto(fileId) {
    await phone.blobStore.setItem(`winePhoto-owner-${fileId}`, '/9j/');
    await phone.submitChange({
      kind: 'setPhoto',
      table: 'winePhotos',
      recordId: 'owner_wine',
      wineId: 'wine',
      fileId,
    });
  }

  test('keeps its file while it is unsent', async () => {
    await setPhoto('first');
    phone.network = 'offline';
    await phone.restartApp();
    await expect(phone.syncReplica()).rejects.toThrow();
    expect(listStoredFiles()).toEqual(['winePhoto-owner-first']);
  });

  test('reaches another device', async () => {
    await setPhoto('first');
    await phone.syncReplica();
    const tablet = createTestDevice(server);
    await tablet.syncReplica();
    expect(tablet.getTables().winePhotos.get('owner_wine').fileId).toBe('first');
  });

  test('removes the file that it replaces', async () => {
    await setPhoto('first');
    await setPhoto('second');
    await phone.syncReplica();
    expect(listStoredFiles()).toEqual(['winePhoto-owner-second']);
  });

  test('is removed from the device with its account', async () => {
    await setPhoto('first');
    await phone.replica.destroy();
    expect(listStoredFiles()).toEqual([]);
  });
});

describe('the predicted peak of tried wines', () => {
  const predictPeak = () => {
    const { cache, outbox } = phone.replica.state;
    return predictPeakTriedCount(cache.tables.tastings, outbox);
  };
  const logTasting = wineId =>
    phone.submitChange({
      kind: 'create',
      table: 'tastings',
      recordId: wineId,
      fields: buildTasting({ wineId }),
    });
  const deleteTasting = recordId =>
    phone.submitChange({ kind: 'delete', table: 'tastings', recordId });

  beforeEach(() => logTasting('first'));

  test('counts an unsent tasting that is deleted again', async () => {
    await phone.syncReplica();
    await logTasting('second');
    await deleteTasting('second');
    expect(predictPeak()).toBe(2);
  });

  test('omits a deleted tasting although the device clock is behind its deletion', async () => {
    await deleteTasting('first');
    await phone.syncReplica();
    jest.setSystemTime(Date.now() - HOUR_MS);
    await logTasting('second');
    expect(predictPeak()).toBe(1);
  });
});
