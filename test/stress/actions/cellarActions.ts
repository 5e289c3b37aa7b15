import { randomUUID } from 'node:crypto';
import type { Change } from '@corklight/core/cellar/operations';
import { bottleFieldsSchema, tastingFieldsSchema } from '@corklight/core/cellar/records';
import { buildBottle, buildTasting } from '../../support/cellarRecords';
import { buildImportRequest } from '../../support/importRequests';
import { claimTokens } from './rewardActions';
import type { Session } from './session';

/** Repeats one operation until it is acknowledged, as the outbox does. */
async function sendChange(session: Session, change: Change, expectedFields: object) {
  const { client, log, writes, userId } = session;
  const { table, recordId } = change;
  const operation = { id: randomUUID(), userId, change };
  await log.sendWithRetry(`write ${table}`, () => client.sendOperation(operation));
  writes.recordWrite(`${table}/${recordId}`, { userId, isDeleted: false, ...expectedFields });
  if (table === 'tastings') {
    claimTokens(session, { kind: 'tasting', refId: recordId });
  }
}

async function createRecord(
  session: Session,
  table: Change['table'],
  fields: Record<string, unknown>,
) {
  const recordId = randomUUID();
  await sendChange(session, { kind: 'create', table, recordId, fields }, fields);
  return recordId;
}

export async function addBottle(session: Session) {
  const { random, wines, userId, bottles } = session;
  const quantity = random.drawInteger(2, 6);
  const bottle = buildBottle({ userId, quantity, wineId: random.drawElement(wines).id });
  const id = await createRecord(session, 'cellarBottles', bottleFieldsSchema.parse(bottle));
  bottles.push({ id, quantity });
}

/** Subtracts 1 from the expected quantity of a bottle in stock, and returns its expected state. */
async function decrementBottle(session: Session) {
  if (!session.bottles.some(({ quantity }) => quantity > 0)) {
    await addBottle(session);
  }
  const bottle = session.random.drawElement(session.bottles.filter(({ quantity }) => quantity > 0));
  bottle.quantity -= 1;
  return {
    target: { table: 'cellarBottles', recordId: bottle.id } as const,
    expectedFields: { quantity: bottle.quantity, isDeleted: bottle.quantity === 0 },
  };
}

export async function drinkBottle(session: Session) {
  const { target, expectedFields } = await decrementBottle(session);
  await sendChange(session, { ...target, kind: 'drink' }, expectedFields);
}

/** Half of the new collections are then deleted, which makes a trigger move the bottle back. */
export async function moveBottleToNewCollection(session: Session) {
  const { random, writes, userId } = session;
  const table = 'cellarCollections';
  const collectionId = await createRecord(session, table, { name: 'Gifts', isDefault: false });
  const { target, expectedFields } = await decrementBottle(session);
  const targetId = randomUUID();
  const move = { ...target, kind: 'move', count: 1, collectionId, targetId } as const;
  await sendChange(session, move, expectedFields);
  writes.recordWrite(`cellarBottles/${targetId}`, { userId, quantity: 1, isDeleted: false });
  if (random.drawElement([true, false])) {
    const deletion = { kind: 'delete', table, recordId: collectionId } as const;
    await sendChange(session, deletion, { isDeleted: true });
  }
}

export async function logTasting(
  session: Session,
  wine = session.random.drawElement(session.wines),
) {
  const tasting = buildTasting({ wineId: wine.id, rating: session.random.drawInteger(1, 5) });
  const id = await createRecord(session, 'tastings', tastingFieldsSchema.parse(tasting));
  session.tastingIds.push(id);
}

export async function editTasting(session: Session) {
  if (session.tastingIds.length === 0) {
    await logTasting(session);
  }
  const recordId = session.random.drawElement(session.tastingIds);
  const fields = { rating: session.random.drawInteger(1, 5), notes: randomUUID() };
  const changedKeys = Object.keys(fields);
  const update = { kind: 'update', table: 'tastings', recordId, fields, changedKeys } as const;
  await sendChange(session, update, fields);
}

export async function deleteTasting(session: Session) {
  if (session.tastingIds.length === 0) {
    await logTasting(session);
  }
  const [recordId] = session.tastingIds.splice(0, 1);
  await sendChange(session, { kind: 'delete', table: 'tastings', recordId }, { isDeleted: true });
}

/** Imports up to 35 tastings of different wines, which can promote the member to either tier. */
export async function importJournal({ client, log, writes, random, userId }: Session) {
  const tastingCount = random.drawInteger(8, 35);
  const rows = Array.from(
    { length: tastingCount },
    (_value, index) => `Garage Cellars,Lot ${index + 1},red,4,2026-01-15`,
  );
  const request = buildImportRequest(['Winery,Wine,Type,Rating,Tasted on', ...rows].join('\n'));
  const commitImport = () =>
    client.commitImport(
      userId,
      { ...request, fileKind: 'journal' },
      () => {},
      () => false,
    );
  const { importId } = await log.sendWithRetry('commitImport', commitImport);
  if (importId) {
    writes.recordWrite(`imports/${importId}`, { userId, status: 'done', tastingCount });
  }
}
