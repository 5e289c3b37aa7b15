import { findCountConflict } from '@corklight/core/cellar/applyBottleChange';
import {
  buildBottleAddition,
  buildBottleDeletion,
  buildBottleUpdate,
  buildCountResolution,
} from '@corklight/core/cellar/changes';
import { COMMIT_DELAY_MS } from '@corklight/core/cellar/pullCursor';
import { bottleFieldsSchema, tastingFieldsSchema } from '@corklight/core/cellar/records';
import { AppError } from '@corklight/core/errors';
import { DAY_MS } from '@corklight/core/primitives';
import { createFakeServer, createTestDevice } from '../../../test/app/replicaHarness';
import {
  buildBottle,
  buildDefaultCollection,
  buildTasting,
} from '../../../test/support/cellarRecords';

const bottle = buildBottle({ quantity: 3 });
const DRINK = { kind: 'drink', table: 'cellarBottles', recordId: bottle.id };
const DELETE = buildBottleDeletion(bottle);

const buildEdit = fields =>
  buildBottleUpdate(bottle, bottleFieldsSchema.parse({ ...bottle, ...fields }));
const getBottle = tables => tables.cellarBottles.get(bottle.id);

let server;
let phone;
let tablet;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer([
    { table: 'cellarCollections', records: [buildDefaultCollection()] },
    { table: 'cellarBottles', records: [bottle, buildBottle()] },
  ]);
  phone = createTestDevice(server);
  tablet = createTestDevice(server);
  await phone.syncReplica();
  await tablet.syncReplica();
});

async function syncBothDevices() {
  await tablet.syncReplica();
  await phone.syncReplica();
  await tablet.syncReplica();
}

describe('two devices', () => {
  test('each drink one of three bottles and end with one', async () => {
    await phone.submitChange(DRINK);
    await tablet.submitChange(DRINK);
    await syncBothDevices();
    const copies = [server.tables, phone.getTables(), tablet.getTables()];
    expect(copies.map(tables => getBottle(tables).quantity)).toEqual([1, 1, 1]);
  });

  test('keep each other’s edits of different fields', async () => {
    await phone.submitChange(buildEdit({ note: 'Gift' }));
    await tablet.submitChange(buildEdit({ location: 'Rack B' }));
    await syncBothDevices();
    expect(getBottle(server.tables)).toMatchObject({ note: 'Gift', location: 'Rack B' });
  });

  test('do not restore a deleted bottle with an edit', async () => {
    await tablet.submitChange(DELETE);
    await phone.submitChange(buildEdit({ quantity: 6 }));
    await syncBothDevices();
    expect(getBottle(phone.getTables()).isDeleted).toBe(true);
  });
});

describe('a purchase', () => {
  function addBottles(device, quantity) {
    const fields = bottleFieldsSchema.parse({ ...bottle, quantity });
    return device.submitChange(buildBottleAddition(device.getTables(), fields, 'new'));
  }

  test('survives a deletion that was made without seeing it', async () => {
    await phone.submitChange(DELETE);
    await addBottles(tablet, 12);
    await syncBothDevices();
    expect(getBottle(server.tables)).toMatchObject({ quantity: 12, isDeleted: false });
  });

  test.each([
    ['deleted', [DELETE]],
    ['emptied', [DRINK, DRINK, DRINK]],
  ])('lands on an entry that was %s meanwhile', async (_name, changes) => {
    await addBottles(phone, 6);
    await Promise.all(changes.map(change => tablet.submitChange(change)));
    await syncBothDevices();
    expect(getBottle(server.tables)).toMatchObject({ quantity: 6, isDeleted: false });
  });

  test('keeps its wine when the entry was relinked meanwhile', async () => {
    await addBottles(phone, 6);
    await tablet.submitChange(buildEdit({ wineId: 'other' }));
    await syncBothDevices();
    expect([...server.tables.cellarBottles.values()].at(-1)).toMatchObject({
      wineId: 'wine',
      quantity: 6,
    });
  });
});

describe('two typed counts', () => {
  async function typeCounts(tabletQuantity, phoneQuantity) {
    await tablet.submitChange(buildEdit({ quantity: tabletQuantity }));
    await phone.submitChange(buildEdit({ quantity: phoneQuantity, note: 'Recounted' }));
    await syncBothDevices();
  }

  test('that agree are applied once', async () => {
    await typeCounts(1, 1);
    expect(getBottle(server.tables)).toMatchObject({ quantity: 1, note: 'Recounted' });
  });

  test('that differ leave the first count and a question', async () => {
    await typeCounts(1, 2);
    const [{ operation }] = phone.replica.state.outbox;
    expect(findCountConflict(phone.getTables().cellarBottles, operation.change)).toMatchObject({
      seenQuantity: 3,
      typedQuantity: 2,
      storedQuantity: 1,
    });
  });

  test.each([1, 2])('end at the answer %i, with the rest of the edit', async quantity => {
    await typeCounts(1, 2);
    const { change } = phone.replica.state.outbox[0].operation;
    const conflict = findCountConflict(phone.getTables().cellarBottles, change);
    await phone.submitChange(buildCountResolution(conflict, quantity));
    await phone.syncReplica();
    expect(getBottle(server.tables)).toMatchObject({ quantity, note: 'Recounted' });
  });
});

test('a long queue shows the same records before and after a restart', async () => {
  const fields = bottleFieldsSchema.parse(bottle);
  for (let index = 0; index < 150; index++) {
    await phone.submitChange({
      kind: 'create',
      table: 'cellarBottles',
      recordId: `new-${index}`,
      fields,
    });
  }
  await phone.submitChange(DRINK);
  const shownBottles = [...phone.getTables().cellarBottles.values()];
  await phone.restartApp();
  expect([...phone.getTables().cellarBottles.values()]).toEqual(shownBottles);
});

test('an edit above the rate limit stays pending', async () => {
  jest
    .spyOn(server, 'sendOperation')
    .mockRejectedValue(new AppError('resource-exhausted', 'Limit.'));
  await phone.submitChange(DRINK);
  await expect(phone.syncReplica()).rejects.toThrow('Limit.');
  expect(phone.replica.state.outbox).toMatchObject([{ refusalReason: null }]);
});

describe('a lost reply', () => {
  async function loseReply(change) {
    await phone.submitChange(change);
    phone.network = 'losingReplies';
    await expect(phone.syncReplica()).rejects.toMatchObject({ code: 'offline' });
    phone.network = 'online';
  }

  test('leaves one tasting when the save is sent again', async () => {
    const fields = tastingFieldsSchema.parse(buildTasting());
    await loseReply({ kind: 'create', table: 'tastings', recordId: 'tasting', fields });
    await phone.syncReplica();
    expect([...server.tables.tastings.values()]).toMatchObject([
      { operationIds: [expect.any(String)] },
    ]);
    expect(phone.replica.state.outbox).toEqual([]);
  });

  test('is not counted twice on screen after a pull', async () => {
    await loseReply(DRINK);
    await phone.replica.pullChanges();
    expect(getBottle(phone.getTables()).quantity).toBe(2);
  });
});

describe('a refused edit', () => {
  beforeEach(async () => {
    phone.deniedOperationIds.add(await phone.submitChange(buildEdit({ note: 'Typed' })));
    await phone.submitChange(DRINK);
    await phone.syncReplica();
  });

  test('rolls back', () => {
    expect(getBottle(phone.getTables()).note).toBe('');
  });

  test('does not block the next edit', () => {
    expect(getBottle(server.tables).quantity).toBe(2);
  });

  test('keeps its reason and text through a restart', async () => {
    await phone.restartApp();
    expect(phone.replica.state.outbox).toMatchObject([
      { refusalReason: 'Denied.', operation: { change: { fields: { note: 'Typed' } } } },
    ]);
  });
});

describe('storage', () => {
  test.each(['{"version":1,"conte', '{"version":99,"content":[]}'])(
    'the unreadable cache %s does not affect the outbox',
    async text => {
      await phone.submitChange(DRINK);
      phone.blobStore.items.forEach((_value, key, items) => items.set(key, text));
      await phone.restartApp();
      await phone.syncReplica();
      expect([...phone.getTables().cellarBottles.values()]).toMatchObject([
        { quantity: 2 },
        { quantity: 3 },
      ]);
    },
  );

  test('a corrupt outbox entry does not affect the others', async () => {
    await phone.submitChange(DRINK);
    phone.asyncStorage.items.set('outbox:owner:corrupt', '{');
    await phone.restartApp();
    expect(phone.replica.state.outbox).toHaveLength(1);
  });

  test('a sent edit stays visible after a restart when the cache could not be saved', async () => {
    await phone.submitChange(DRINK);
    phone.blobStore.isFull = true;
    await expect(phone.syncReplica()).rejects.toThrow();
    await phone.restartApp();
    expect(getBottle(phone.getTables()).quantity).toBe(2);
  });

  test('an edit that cannot be stored is rejected and not shown', async () => {
    phone.asyncStorage.isFull = true;
    await expect(phone.submitChange(DRINK)).rejects.toThrow();
    expect(getBottle(phone.getTables()).quantity).toBe(3);
  });

  test('the outbox refuses an edit that would exceed its share of AsyncStorage', async () => {
    const change = { ...buildEdit({}), fields: { note: 'x'.repeat(600_000) } };
    await phone.submitChange(change);
    await expect(phone.submitChange(change)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('another account on the device sees neither records nor edits', async () => {
    await phone.submitChange(DRINK);
    await phone.restartApp('other');
    expect([phone.replica.state.outbox.length, phone.getTables().cellarBottles.size]).toEqual([
      0, 0,
    ]);
  });

  test('the details of a cellared wine are readable after a restart', async () => {
    await phone.restartApp();
    expect(await phone.replica.readWineDetails(bottle.wineId)).toHaveProperty('tastingNotes');
  });

  test('nothing stays stored when the replica is destroyed during a sync', async () => {
    await phone.submitChange(DRINK);
    await Promise.all([phone.syncReplica(), phone.replica.destroy()]);
    expect([phone.asyncStorage.items.size, phone.blobStore.items.size]).toEqual([0, 0]);
  });
});

describe('a pull', () => {
  test('reads only the records that changed', async () => {
    jest.advanceTimersByTime(COMMIT_DELAY_MS);
    await phone.syncReplica();
    await tablet.submitChange(DRINK);
    await tablet.syncReplica();
    server.readCount = 0;
    await phone.restartApp();
    await phone.syncReplica();
    expect(server.readCount).toBe(1);
  });

  test('stops rereading after one sync with the clock a day ahead', async () => {
    const newDevice = createTestDevice(server);
    const now = Date.now();
    for (const time of [now + DAY_MS, now, now + COMMIT_DELAY_MS]) {
      jest.setSystemTime(time);
      await newDevice.syncReplica();
    }
    server.readCount = 0;
    await newDevice.syncReplica();
    expect(server.readCount).toBe(0);
  });

  test('finds a commit that became visible after a newer one', async () => {
    const lateBottle = buildBottle({ updatedAt: Date.now() - COMMIT_DELAY_MS / 2 });
    server.tables.cellarBottles.set(lateBottle.id, lateBottle);
    jest.advanceTimersByTime(COMMIT_DELAY_MS);
    await phone.syncReplica();
    expect(phone.getTables().cellarBottles.has(lateBottle.id)).toBe(true);
  });
});
