import { setTimeout as sleep } from 'node:timers/promises';
import { FieldValue } from 'firebase-admin/firestore';
import { getVoteReference } from '../../../functions/src/reviews/reconcileRatings';
import { REVIEW_INPUT } from '../../functions/accessMatrixRecords';
import { firestore } from '../../support/admin';
import { waitUntil } from '../../support/waitUntil';
import type { AcknowledgedWrites } from '../acknowledgedWrites';
import type { Scenario } from '../scenario';
import * as checks from './checks';
import { readDatabase, type Database } from './database';

const BACKLOG_TIMEOUT_MS = 300_000;
const TRIGGER_TIMEOUT_MS = 15_000;
const RECOUNT_INTERVAL_MS = 3000;

interface Corruption {
  path: string;
  fields: object;
  /** The path that the check must report, if it is not `path`. */
  reportedPath?: string;
}

/** The emulator delivers events in order, so a new review is counted after the backlog. */
async function waitForTriggerBacklog(wineId: string): Promise<void> {
  const reference = firestore.collection('reviews').doc();
  await reference.set({
    ...REVIEW_INPUT,
    id: reference.id,
    userId: null,
    wineId,
    authorTier: 'beginner',
    hidden: false,
    createdAt: new Date(),
  });
  const isCounted = async () => (await getVoteReference(reference.id).get()).exists;
  await waitUntil(isCounted, BACKLOG_TIMEOUT_MS);
}

/** Returns the discrepancies that remain once the triggers have had time to finish. */
export async function recountDatabase({ writes, wines }: Scenario): Promise<string[]> {
  await waitForTriggerBacklog(wines[0].id);
  const deadline = performance.now() + TRIGGER_TIMEOUT_MS;
  while (true) {
    const database = await readDatabase();
    const discrepancies = Object.values(checks).flatMap(check => check(database, writes));
    if (discrepancies.length === 0 || performance.now() > deadline) {
      return discrepancies;
    }
    await sleep(RECOUNT_INTERVAL_MS);
  }
}

function listCorruptions(
  { findDocuments }: Database,
  { deletedUserIds }: AcknowledgedWrites,
): Record<keyof typeof checks, Corruption> {
  const [user] = findDocuments('users');
  const [palate] = findDocuments('palateProfiles');
  const [wine] = findDocuments('wines');
  const [perk] = findDocuments('perks', { kind: 'partner_code' });
  const [bottle] = findDocuments('cellarBottles', { isDeleted: false, importId: null });
  const increment = FieldValue.increment(1);
  return {
    checkBalances: { path: user.path, fields: { tokenBalance: increment } },
    checkTokenEvents: {
      path: 'tokenEvents/corrupt',
      fields: { userId: user.id, kind: 'tasting', refId: 'missing', amount: 0 },
      reportedPath: user.path,
    },
    checkTriedCounts: { path: user.path, fields: { triedCount: increment } },
    checkPalates: { path: palate.path, fields: { body: increment } },
    checkRatings: { path: wine.path, fields: { ratingAvg: FieldValue.increment(0.001) } },
    checkPerks: { path: perk.path, fields: { stock: increment } },
    checkBottleCollections: { path: bottle.path, fields: { collectionId: 'missing' } },
    checkImports: {
      path: 'imports/corrupt',
      fields: { userId: user.id, tastingCount: 1000 },
      reportedPath: user.path,
    },
    checkWriteQuotas: {
      path: `writeQuotas/${user.id}`,
      fields: { created: { tastings: { count: increment } } },
    },
    checkAcknowledgedWrites: { path: bottle.path, fields: { quantity: increment } },
    checkDeletedAccounts: { path: 'favorites/corrupt', fields: { userId: deletedUserIds[0] } },
  };
}

/** Corrupts one document for each check, and returns a message for each check that misses it. */
export async function findUndetectedCorruptions(writes: AcknowledgedWrites): Promise<string[]> {
  const corruptions = listCorruptions(await readDatabase(), writes);
  for (const { path, fields } of Object.values(corruptions)) {
    await firestore.doc(path).set(fields, { merge: true });
  }
  const database = await readDatabase();
  return Object.entries(checks).flatMap(([name, check]) => {
    const { path, reportedPath = path } = corruptions[name];
    const isDetected = check(database, writes).some(message => message.startsWith(reportedPath));
    return isDetected ? [] : [`${name} did not detect the corruption of ${path}.`];
  });
}
