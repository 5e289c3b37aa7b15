import { appSettings, ports } from '../support/environment';
import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { connectEmulators } from '../../dev/connectEmulators';
import { restoreSignIns } from '../../dev/stack/restoreSignIns';
import {
  requestEmailCode,
  signInWithEmailCode,
  signInWithSocialCredential,
  signOutOfFirebase,
} from '../../src/api/auth';
import { auth } from '../support/admin';
import { readLatestCode } from '../support/inbox';
import { createAuthUser, createEmailAddress } from '../support/members';
import { waitUntil } from '../support/waitUntil';

beforeAll(() => connectEmulators(appSettings, inMemoryPersistence));

describe('Google and an e-mailed code', () => {
  async function signInWithCode(email) {
    await signOutOfFirebase();
    await requestEmailCode(email);
    return signInWithEmailCode(email, await readLatestCode(email));
  }

  async function signInWithGoogle(email, { isVerified = true } = {}) {
    await signOutOfFirebase();
    // The Auth emulator accepts JSON claims in place of a signed ID token.
    const idToken = JSON.stringify({ sub: randomUUID(), email, email_verified: isVerified });
    return signInWithSocialCredential({ provider: 'google', idToken });
  }

  test('Google opens the account that a code created', async () => {
    const email = createEmailAddress();
    const uid = await signInWithCode(email);

    expect(await signInWithGoogle(email)).toBe(uid);
  });

  test('a code opens the account that Google created', async () => {
    const email = createEmailAddress();
    const uid = await signInWithGoogle(email);

    expect(await signInWithCode(email)).toBe(uid);
  });

  test('Google does not open the account of an address that it has not verified', async () => {
    const email = createEmailAddress();
    await signInWithCode(email);

    await expect(signInWithGoogle(email, { isVerified: false })).rejects.toMatchObject({
      code: 'already-exists',
    });
  });
});

test('restoreSignIns revalidates an ID token from before a restart of the emulators', async () => {
  const { uid, email, idToken } = await createAuthUser();
  // The emulator compares whole seconds.
  const { auth_time: signInSeconds } = await auth.verifyIdToken(idToken);
  await waitUntil(() => Date.now() >= (signInSeconds + 1) * 1000);
  // At start-up, the CLI imports the saved accounts through the same endpoint.
  await auth.deleteUser(uid);
  await auth.importUsers([{ uid, email, emailVerified: true }]);
  await expect(auth.verifyIdToken(idToken)).rejects.toMatchObject({
    code: 'auth/id-token-revoked',
  });

  await restoreSignIns(ports);

  expect(await auth.verifyIdToken(idToken)).toMatchObject({ uid });
});
