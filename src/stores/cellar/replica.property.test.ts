import {
  buildBottleAddition,
  buildBottleDeletion,
  buildBottleMove,
  buildBottleUpdate,
} from '@corklight/core/cellar/changes';
import { bottleFieldsSchema, tastingFieldsSchema } from '@corklight/core/cellar/records';
import { listLiveRecords } from '@corklight/core/cellar/tables';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import uniqueId from 'lodash/uniqueId';
import { createFakeServer, createTestDevice } from '../../../test/app/replicaHarness';
import { buildBottle, buildCollection, buildTasting } from '../../../test/support/cellarRecords';
import { isPendingEntry } from './outboxStorage';

const INITIAL_QUANTITY = 3;
const table = 'cellarBottles';

/**
 * Each builder returns a change, or a falsy value if the device has nothing to apply it to.
 * `bottleDelta` is its expected effect on the number of bottles, deleted ones included.
 * `maxRemovedCount` is the number of bottles that the member saw and removed.
 */
const EDIT_BUILDERS = {
  add: ({ tables, amount }) => ({
    change: buildBottleAddition(
      tables,
      bottleFieldsSchema.parse(buildBottle({ quantity: amount })),
      uniqueId('bottle'),
    ),
    bottleDelta: amount,
  }),
  edit: ({ bottle, amount }) =>
    bottle && {
      change: buildBottleUpdate(
        bottle,
        bottleFieldsSchema.parse({ ...bottle, quantity: amount, note: uniqueId() }),
      ),
      maxRemovedCount: Math.max(0, bottle.quantity - amount),
    },
  drink: ({ bottle }) =>
    bottle && {
      change: { kind: 'drink', table, recordId: bottle.id },
      bottleDelta: -1,
      maxRemovedCount: 1,
    },
  delete: ({ bottle }) =>
    bottle && { change: buildBottleDeletion(bottle), maxRemovedCount: bottle.quantity },
  move: ({ tables, bottle, amount }) =>
    bottle && {
      change: buildBottleMove(
        tables,
        { bottle, count: Math.min(amount, bottle.quantity), collectionId: 'gifts' },
        uniqueId('bottle'),
      ),
    },
  undoDrink: ({ lastEdit }) =>
    lastEdit?.change.kind === 'drink' && {
      change: { ...lastEdit.change, kind: 'undoDrink', undoneOperationId: lastEdit.id },
      bottleDelta: 1,
    },
  undoDelete: ({ lastEdit }) =>
    lastEdit?.action === 'delete' && {
      change: { ...lastEdit.change, kind: 'undoDelete', undoneOperationId: lastEdit.id },
    },
  deleteCollection: () => ({
    change: { kind: 'delete', table: 'cellarCollections', recordId: 'gifts' },
  }),
  logTasting: () => ({
    change: {
      kind: 'create',
      table: 'tastings',
      recordId: uniqueId('tasting'),
      fields: tastingFieldsSchema.parse(buildTasting()),
    },
  }),
};

const DEVICE_EVENTS = {
  push: device => Promise.allSettled([device.replica.pushOperations()]),
  pull: device => Promise.allSettled([device.replica.pullChanges()]),
  restart: device => device.restartApp(),
};

const rareFlag = fc.nat(5).map(value => value === 5);
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.oneof(
    fc.constantFrom(...Object.keys(EDIT_BUILDERS)),
    fc.constantFrom(...Object.keys(DEVICE_EVENTS)),
  ),
  network: fc.constantFrom('online', 'online', 'offline', 'losingReplies'),
  isDenied: rareFlag,
  isCacheFull: rareFlag,
  amount: fc.integer({ min: 1, max: 4 }),
  elapsedMs: fc.integer({ min: 1, max: 15_000 }),
});

/** Runs `step`, and appends to `edits` if it makes one. */
async function runStep(device, step, edits) {
  const { action, amount, deviceIndex } = step;
  jest.advanceTimersByTime(step.elapsedMs);
  device.network = step.network;
  device.blobStore.isFull = step.isCacheFull;
  await DEVICE_EVENTS[action]?.(device);

  const tables = device.getTables();
  const bottles = listLiveRecords(tables.cellarBottles);
  const lastEdit = edits.findLast(edit => edit.deviceIndex === deviceIndex);
  const edit = EDIT_BUILDERS[action]?.({
    tables,
    amount,
    lastEdit,
    bottle: bottles[amount % bottles.length],
  });
  if (edit) {
    const id = await device.submitChange(edit.change);
    edits.push({
      bottleDelta: 0,
      maxRemovedCount: 0,
      ...edit,
      id,
      action,
      deviceIndex,
      isDenied: step.isDenied,
    });
    if (step.isDenied) {
      device.deniedOperationIds.add(id);
    }
  }
}

const countStock = tables => sumBy(listLiveRecords(tables.cellarBottles), 'quantity');
const countAllBottles = tables =>
  sumBy([...tables.cellarBottles.values()], bottle => bottle.quantity + bottle.deletedQuantity);

/** Returns a map from each operation's id to its effect on the server, summed over its repeats. */
function recordEffects(server) {
  const effects = new Map();
  const { sendOperation } = server;
  server.sendOperation = async operation => {
    const previousTables = server.tables;
    const batches = await sendOperation(operation);
    const { stockDelta = 0, totalDelta = 0 } = effects.get(operation.id) ?? {};
    effects.set(operation.id, {
      stockDelta: stockDelta + countStock(server.tables) - countStock(previousTables),
      totalDelta: totalDelta + countAllBottles(server.tables) - countAllBottles(previousTables),
    });
    return batches;
  };
  return effects;
}

/** Runs `steps` on two devices, then syncs both without faults. */
async function runScenario(steps) {
  const server = createFakeServer([
    { table, records: [buildBottle({ quantity: INITIAL_QUANTITY })] },
    { table: 'cellarCollections', records: [buildCollection({ id: 'gifts' })] },
  ]);
  const effects = recordEffects(server);
  const devices = [createTestDevice(server), createTestDevice(server)];
  await Promise.all(devices.map(device => device.syncReplica()));
  const edits = [];
  for (const step of steps) {
    await runStep(devices[step.deviceIndex], step, edits);
  }
  for (const device of [...devices, ...devices]) {
    device.network = 'online';
    device.blobStore.isFull = false;
    await device.syncReplica();
    await device.restartApp();
  }
  const entries = devices.flatMap(device => device.replica.state.outbox);
  const refusedIds = entries
    .filter(entry => !isPendingEntry(entry))
    .map(entry => entry.operation.id);
  const acceptedEdits = edits.filter(
    ({ id, change }) => !refusedIds.includes(id) && !refusedIds.includes(change.undoneOperationId),
  );
  const addEffect = edit => ({ ...edit, stockDelta: 0, totalDelta: 0, ...effects.get(edit.id) });
  return {
    server,
    devices,
    edits: edits.map(addEffect),
    acceptedEdits: acceptedEdits.map(addEffect),
  };
}

function assertForAllScenarios(checkOutcome) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async steps => {
      checkOutcome(await runScenario(steps));
    },
  );
  return fc.assert(property, { seed: 20260301, numRuns: 100 });
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('devices and server end equal', () =>
  assertForAllScenarios(({ server, devices }) => {
    expect(devices.map(device => device.getTables())).toEqual([server.tables, server.tables]);
  }));

test('each edit is applied exactly once, or is kept as refused', () =>
  assertForAllScenarios(({ server, acceptedEdits }) => {
    // The effect of a typed count depends on the stored count.
    const deltaEdits = acceptedEdits.filter(edit => edit.action !== 'edit');
    expect(deltaEdits.filter(edit => edit.totalDelta !== edit.bottleDelta)).toEqual([]);
    expect(server.tables.tastings.size).toBe(
      acceptedEdits.filter(edit => edit.action === 'logTasting').length,
    );
  }));

test('no purchase is lost', () =>
  assertForAllScenarios(({ edits }) => {
    const purchases = edits.filter(edit => edit.action === 'add' && !edit.isDenied);
    expect(purchases.filter(edit => edit.stockDelta !== edit.bottleDelta)).toEqual([]);
  }));

test('no bottle disappears unless someone saw and removed it', () =>
  assertForAllScenarios(({ edits }) => {
    expect(edits.filter(edit => -edit.stockDelta > edit.maxRemovedCount)).toEqual([]);
  }));
