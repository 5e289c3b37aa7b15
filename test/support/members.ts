import { randomBytes, randomUUID } from 'node:crypto';
import type { User } from '@corklight/core/account';
import type { Palate } from '@corklight/core/palate';
import { tasteSchema } from '@corklight/core/taste';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { auth, firestore } from './admin';
import { appSettings, ports } from './environment';
import { getOrigin } from '../../dev/stack/addresses';
import {
  buildUserDocument,
  getPalateReference,
  getUserReference,
} from '../../functions/src/platform/users';

/** The length of the ids that Firebase Authentication generates. */
const UID_LENGTH = 28;

export interface Session {
  uid: string;
  idToken: string;
  /** The user record as the Firebase client SDK persists it. */
  serializedUser: string;
}

export interface Member extends Session {
  email: string;
}

export interface MemberOptions extends Partial<
  Pick<User, 'displayName' | 'role' | 'tier' | 'tokenBalance' | 'unlockedFeatures'>
> {
  palate?: Palate;
  email?: string;
}

export function createEmailAddress(): string {
  return `member-${randomUUID()}@example.com`;
}

/** Signs in to the Auth emulator through the client SDK. */
export async function createSession(customToken: string): Promise<Session> {
  const app = initializeApp(appSettings.firebase, randomUUID());
  const clientAuth = initializeAuth(app);
  connectAuthEmulator(clientAuth, getOrigin(ports.auth), { disableWarnings: true });
  const { user } = await signInWithCustomToken(clientAuth, customToken);
  const idToken = await user.getIdToken();
  const serializedUser = JSON.stringify(user);
  await deleteApp(app);
  return { uid: user.uid, idToken, serializedUser };
}

/** Creates a signed-in Auth user that has no user document yet. */
export async function createAuthUser({
  email = createEmailAddress(),
  emailVerified = true,
  claims = {},
} = {}): Promise<Member> {
  const uid = randomBytes(UID_LENGTH / 2).toString('hex');
  // One request; createUser and setCustomUserClaims would make three.
  const { errors } = await auth.importUsers([{ uid, email, emailVerified, customClaims: claims }]);
  if (errors.length > 0) {
    throw errors[0].error;
  }
  return { email, ...(await createSession(await auth.createCustomToken(uid))) };
}

/** Creates a signed-in member. `tokenBalance` is set directly, without a token event. */
export async function createMember(options: MemberOptions = {}): Promise<Member> {
  const { displayName = 'Test Member', role = 'member', palate, email, ...userFields } = options;
  const member = await createAuthUser({
    email,
    claims: role === 'moderator' ? { moderator: true } : {},
  });
  const user = { ...buildUserDocument(member.uid, displayName), role, ...userFields };
  const batch = firestore.batch().create(getUserReference(member.uid), user);
  if (palate) {
    batch.create(getPalateReference(member.uid), {
      ...palate,
      userId: member.uid,
      quizTaste: tasteSchema.parse(palate),
      quizTakenAt: Timestamp.now(),
      updatedAt: Timestamp.now(),
    });
  }
  await batch.commit();
  return member;
}
