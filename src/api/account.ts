import {
  completeSignUpContract,
  setDisplayNameContract,
  userSchema,
  type User,
} from '@corklight/core/account';
import { COLLECTIONS } from '@corklight/core/collections';
import { palateProfileSchema, type Palate, type PalateProfile } from '@corklight/core/palate';
import { pickTaste } from '@corklight/core/taste';
import { serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { callFunction } from './callFunction';
import { fetchDocument, getDocumentReference } from './documents';
import { runRequestAs } from './request';

export function fetchUser(userId: string): Promise<User | null> {
  return fetchDocument(COLLECTIONS.users, userId, userSchema);
}

export async function completeSignUp(displayName: string): Promise<User> {
  return (await callFunction(completeSignUpContract, { displayName, isOfLegalAge: true })).user;
}

export function saveDisplayName(userId: string, displayName: string) {
  return runRequestAs(userId, () => callFunction(setDisplayNameContract, { displayName }));
}

export function fetchPalateProfile(userId: string): Promise<PalateProfile | null> {
  return fetchDocument(COLLECTIONS.palateProfiles, userId, palateProfileSchema);
}

export function saveQuizResult(userId: string, palate: Palate): Promise<void> {
  const taste = pickTaste(palate);
  return runRequestAs(userId, () =>
    setDoc(getDocumentReference(COLLECTIONS.palateProfiles, userId), {
      userId,
      wineType: palate.wineType,
      ...taste,
      quizTaste: taste,
      quizTakenAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    }),
  );
}
