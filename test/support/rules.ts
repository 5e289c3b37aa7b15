import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildQuotaCharge, CREATION_LIMITS } from '@corklight/core/writeQuota';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  doc,
  increment,
  serverTimestamp,
  setLogLevel,
  writeBatch,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';
import { HOST } from '../../dev/stack/addresses';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { ports } from './environment';

/** Loads firestore.rules into a new, empty project, in which no trigger fires. */
export function createRulesEnvironment(): Promise<RulesTestEnvironment> {
  // The SDK logs every denied write, which these tests expect.
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: HOST,
      port: ports.firestore,
      rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8'),
    },
  });
}

/** Sets or updates a document as the app does: a metered collection also charges `userId`'s quota. */
export function writeAsMember(
  userId: string,
  method: 'set' | 'update',
  reference: DocumentReference,
  data: DocumentData,
): Promise<void> {
  const batch = writeBatch(reference.firestore)[method](reference, data);
  const collection = reference.parent.id;
  if (collection in CREATION_LIMITS) {
    const isCreation = method === 'set' || collection === 'winePhotoFiles';
    batch.set(
      doc(reference.firestore, 'writeQuotas', userId),
      buildQuotaCharge(userId, [{ collection, id: reference.id, isCreation }], {
        increment,
        serverTimestamp,
      }),
      { merge: true },
    );
  }
  return batch.commit();
}
