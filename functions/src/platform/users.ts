import { userSchema, type User } from '@corklight/core/account';
import { COLLECTIONS } from '@corklight/core/collections';
import { palateProfileSchema, type PalateProfile } from '@corklight/core/palate';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { firestore, readDocument, readDocumentsById } from './database';

const userNameSchema = userSchema.pick({ displayName: true, status: true });

export function getUserReference(userId: string) {
  return firestore.collection(COLLECTIONS.users).doc(userId);
}

export function getPalateReference(userId: string) {
  return firestore.collection(COLLECTIONS.palateProfiles).doc(userId);
}

/**
 * Returns null if the user is missing or being deleted. A transaction that calls this before it
 * writes cannot recreate records of a deleted account.
 */
export async function readActiveUser(
  userId: string,
  transaction?: Transaction,
): Promise<User | null> {
  const user = await readDocument(getUserReference(userId), userSchema, transaction);
  return user?.status === 'active' ? user : null;
}

/** Returns the display name of each active user among `userIds`. */
export async function readDisplayNames(userIds: string[]): Promise<Map<string, string>> {
  const users = await readDocumentsById(
    firestore.collection(COLLECTIONS.users),
    userIds,
    userNameSchema,
  );
  const activeUsers = [...users].filter(([, user]) => user.status === 'active');
  return new Map(activeUsers.map(([id, user]) => [id, user.displayName]));
}

export function readPalateProfile(
  userId: string,
  transaction?: Transaction,
): Promise<PalateProfile | null> {
  return readDocument(getPalateReference(userId), palateProfileSchema, transaction);
}

export function buildUserDocument(uid: string, displayName: string, isSuspended = false) {
  return {
    id: uid,
    authId: uid,
    displayName,
    tier: 'beginner',
    triedCount: 0,
    tokenBalance: 0,
    role: 'member',
    unlockedFeatures: [],
    status: 'active',
    isSuspended,
    createdAt: Timestamp.now(),
  };
}

/** Creates the user document for the Auth user `uid`, or returns the existing one. */
export function createUser(
  uid: string,
  displayName: string,
  { isSuspended = false } = {},
): Promise<User> {
  return firestore.runTransaction(async transaction => {
    const existingUser = await readDocument(getUserReference(uid), userSchema, transaction);
    if (existingUser) {
      return existingUser;
    }
    const document = buildUserDocument(uid, displayName, isSuspended);
    transaction.create(getUserReference(uid), document);
    return userSchema.parse(document);
  });
}
