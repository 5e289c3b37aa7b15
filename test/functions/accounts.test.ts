import { DAY_MS, HOUR_MS, MINUTE_MS } from '@corklight/core/primitives';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { consumeEmailCode, sendEmailCode } from '../../functions/src/accounts/emailCodes';
import { createSmtpMailService } from '../../functions/src/services/smtpMail';
import { auth, firestore } from '../support/admin';
import { callFunction, createClientAddress } from '../support/callFunction';
import { readLatestCode, readMessages } from '../support/inbox';
import {
  createAuthUser,
  createEmailAddress,
  createMember,
  createSession,
} from '../support/members';
import { startTcpServer } from '../support/tcpServer';

jest.mock('firebase-functions/logger');

async function requestCode(email = createEmailAddress()) {
  await callFunction('requestEmailCode', { email });
  return { email, code: await readLatestCode(email) };
}

async function signInByEmail(email) {
  const { customToken } = await callFunction('verifyEmailCode', await requestCode(email));
  return createSession(customToken);
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Verifies `request` `count` times in parallel, and counts the outcomes by error code. */
async function countVerifyOutcomes(request, count) {
  const outcomes = await Promise.allSettled(
    times(count, () => callFunction('verifyEmailCode', request)),
  );
  return countBy(outcomes, outcome => outcome.reason?.code ?? 'success');
}

afterEach(() => jest.restoreAllMocks());

describe('requestEmailCode', () => {
  test('replies the same for a member and an unknown address', async () => {
    const member = await createMember();
    const memberReply = await callFunction('requestEmailCode', { email: member.email });
    const unknownReply = await callFunction('requestEmailCode', { email: createEmailAddress() });
    expect(unknownReply).toEqual(memberReply);
  });

  test('creates no account before the code is verified', async () => {
    const { email } = await requestCode();
    await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('stores neither the code nor the address in plain text', async () => {
    const { email, code } = await requestCode();
    const { docs } = await firestore.collection('emailCodes').get();
    const storedText = JSON.stringify(docs.map(document => [document.id, document.data()]));
    expect(docs).not.toHaveLength(0);
    expect(storedText).not.toContain(email);
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('sends one message for parallel requests', async () => {
    const email = createEmailAddress();
    await Promise.allSettled(times(4, () => callFunction('requestEmailCode', { email })));
    expect(await readMessages(email)).toHaveLength(1);
  });

  test.each(['\r\nBcc: other@example.com', '\nSubject: Hello', ', other@example.com'])(
    'rejects an address followed by %j',
    async suffix => {
      const request = callFunction('requestEmailCode', { email: createEmailAddress() + suffix });
      await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
    },
  );
});

describe('verifyEmailCode', () => {
  test('creates a verified account for a new address', async () => {
    const email = createEmailAddress();
    const { uid } = await signInByEmail(email);
    expect(await auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  test('signs a member in to the existing account', async () => {
    const member = await createMember();
    expect((await signInByEmail(member.email)).uid).toBe(member.uid);
  });

  test('does not join an account whose address was never verified', async () => {
    const unverifiedUser = await createAuthUser({ emailVerified: false });
    expect((await signInByEmail(unverifiedUser.email)).uid).not.toBe(unverifiedUser.uid);
  });

  test('ignores case and surrounding spaces in the address', async () => {
    const { email, code } = await requestCode();
    const reply = await callFunction('verifyEmailCode', {
      email: ` ${email.toUpperCase()} `,
      code,
    });
    expect(reply).toHaveProperty('customToken');
  });

  test('rejects a code that was already used', async () => {
    const request = await requestCode();
    await callFunction('verifyEmailCode', request);
    await expect(callFunction('verifyEmailCode', request)).rejects.toThrow('expired');
  });

  test('accepts a code once when it is sent in parallel', async () => {
    const outcomes = await countVerifyOutcomes(await requestCode(), 4);
    expect(outcomes).toEqual({ success: 1, 'failed-precondition': 3 });
  });

  test('checks only 5 of 12 parallel guesses', async () => {
    const { email, code } = await requestCode();
    const outcomes = await countVerifyOutcomes({ email, code: getWrongCode(code) }, 12);
    expect(outcomes).toEqual({ 'invalid-argument': 5, 'resource-exhausted': 7 });
  });
});

// These tests call the handlers in this process, in order to control the clock and the settings.
describe('e-mail code limits', () => {
  const mail = createSmtpMailService();
  // A future time would exceed the deadline of every Firestore request.
  const dayStart = Date.UTC(2020, 0, 1);
  let email;
  let clientAddress;

  function setElapsedTime(elapsedMs) {
    jest.spyOn(Date, 'now').mockReturnValue(dayStart + elapsedMs);
  }

  async function sendCodeAt(elapsedMs) {
    setElapsedTime(elapsedMs);
    await sendEmailCode(mail, email, clientAddress);
    return readLatestCode(email);
  }

  function submitCode(code) {
    return consumeEmailCode(email, code, clientAddress);
  }

  async function submitWrongCodes(code, count) {
    for (let attempt = 0; attempt < count; attempt++) {
      await expect(submitCode(getWrongCode(code))).rejects.toThrow('isn’t right');
    }
  }

  beforeEach(() => {
    email = createEmailAddress();
    clientAddress = createClientAddress();
  });

  test('a code is valid just under 10 minutes later', async () => {
    const code = await sendCodeAt(0);
    setElapsedTime(10 * MINUTE_MS - 1);
    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  test('a code expires after 10 minutes', async () => {
    const code = await sendCodeAt(0);
    setElapsedTime(10 * MINUTE_MS);
    await expect(submitCode(code)).rejects.toThrow('expired');
  });

  test('the right code is accepted on the 5th try', async () => {
    const code = await sendCodeAt(0);
    await submitWrongCodes(code, 4);
    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  test('the right code is rejected on the 6th try', async () => {
    const code = await sendCodeAt(0);
    await submitWrongCodes(code, 5);
    await expect(submitCode(code)).rejects.toThrow('5 tries');
  });

  test('a resend within 60 seconds is rejected', async () => {
    await sendCodeAt(0);
    await expect(sendCodeAt(MINUTE_MS - 1)).rejects.toMatchObject({
      code: 'already-exists',
      retryAt: dayStart + MINUTE_MS,
    });
  });

  test('a resend invalidates the previous code', async () => {
    const previousCode = await sendCodeAt(0);
    await sendCodeAt(MINUTE_MS);
    await expect(submitCode(previousCode)).rejects.toThrow('isn’t right');
  });

  test('an address gets 5 codes an hour from one client', async () => {
    for (let minute = 0; minute < 5; minute++) {
      await sendCodeAt(minute * MINUTE_MS);
    }
    await expect(sendCodeAt(HOUR_MS - 1)).rejects.toThrow('5 codes an hour');
    await expect(sendCodeAt(HOUR_MS)).resolves.toMatch(/^\d{6}$/);
  });

  test('an address gets 15 wrong tries a day from one client', async () => {
    for (let hour = 0; hour < 3; hour++) {
      await submitWrongCodes(await sendCodeAt(hour * HOUR_MS), 5);
    }
    const code = await sendCodeAt(DAY_MS - 1);
    await expect(submitCode(code)).rejects.toThrow('15 wrong codes');
    setElapsedTime(DAY_MS);
    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  test('15 wrong tries from another client do not lock the member out', async () => {
    for (let minute = 0; minute < 3; minute++) {
      await submitWrongCodes(await sendCodeAt(minute * MINUTE_MS), 5);
    }
    clientAddress = createClientAddress();
    await expect(submitCode(await sendCodeAt(3 * MINUTE_MS))).resolves.toBeUndefined();
  });

  test('an address gets 60 wrong tries a day from all clients', async () => {
    for (let minute = 0; minute < 12; minute++) {
      await submitWrongCodes(await sendCodeAt(minute * MINUTE_MS), 5);
      clientAddress = createClientAddress();
    }
    await expect(submitCode(await sendCodeAt(HOUR_MS))).rejects.toThrow('60 wrong codes');
  });

  test('an address gets 20 codes an hour from all clients', async () => {
    for (let minute = 0; minute < 20; minute++) {
      await sendCodeAt(minute * MINUTE_MS);
      clientAddress = createClientAddress();
    }
    await expect(sendCodeAt(HOUR_MS - 1)).rejects.toThrow('20 codes');
  });

  test('a resend within 60 seconds of an exhausted code states the remaining delay', async () => {
    await submitWrongCodes(await sendCodeAt(0), 5);
    await expect(sendCodeAt(20_000)).rejects.toMatchObject({
      code: 'resource-exhausted',
      message: expect.stringContaining('40 seconds'),
    });
  });

  test('a sixth request in an hour reports that the fifth code is still valid', async () => {
    for (let minute = 0; minute < 5; minute++) {
      await sendCodeAt(minute * MINUTE_MS);
    }
    await expect(sendCodeAt(6 * MINUTE_MS)).rejects.toMatchObject({
      code: 'already-exists',
      retryAt: dayStart + HOUR_MS,
    });
  });

  test('a failed resend leaves the delivered code valid', async () => {
    const code = await sendCodeAt(0);
    jest.spyOn(mail, 'sendMail').mockRejectedValueOnce(new Error('SMTP is down.'));
    await expect(sendCodeAt(MINUTE_MS)).rejects.toThrow('SMTP is down.');
    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  test('a client gets 60 codes an hour', async () => {
    const silentMail = { sendMail: jest.fn() };
    setElapsedTime(0);
    for (let index = 0; index < 60; index++) {
      await sendEmailCode(silentMail, createEmailAddress(), clientAddress);
    }
    await expect(sendEmailCode(silentMail, email, clientAddress)).rejects.toThrow(
      '60 codes an hour',
    );
  });

  describe('while the mail server drops connections', () => {
    const inboxUrl = process.env.SMTP_URL;
    let server;

    beforeEach(async () => {
      server = await startTcpServer();
      process.env.SMTP_URL = `smtp://127.0.0.1:${server.port}`;
    });

    afterEach(async () => {
      process.env.SMTP_URL = inboxUrl;
      await server.close();
    });

    test('a request fails with a typed error', async () => {
      await expect(sendCodeAt(0)).rejects.toMatchObject({ code: 'unavailable' });
    });

    test('failed requests do not count against the address', async () => {
      for (let attempt = 0; attempt < 5; attempt++) {
        await expect(sendCodeAt(0)).rejects.toThrow('couldn’t send');
      }
      process.env.SMTP_URL = inboxUrl;
      await expect(sendCodeAt(0)).resolves.toMatch(/^\d{6}$/);
    });
  });
});

describe('completeSignUp', () => {
  const request = { displayName: 'Robin', isOfLegalAge: true };

  test('creates a beginner with the chosen name and no tokens', async () => {
    const authUser = await createAuthUser();
    const { user } = await callFunction('completeSignUp', request, authUser);
    expect(user).toMatchObject({
      id: authUser.uid,
      displayName: 'Robin',
      tier: 'beginner',
      tokenBalance: 0,
    });
  });

  test('leaves an existing member unchanged', async () => {
    const member = await createMember({ displayName: 'Sam', tokenBalance: 40 });
    const { user } = await callFunction('completeSignUp', request, member);
    expect(user).toMatchObject({ displayName: 'Sam', tokenBalance: 40 });
  });

  test('ignores server-only fields in the request', async () => {
    const data = { ...request, role: 'moderator', tokenBalance: 500 };
    const { user } = await callFunction('completeSignUp', data, await createAuthUser());
    expect(user).toMatchObject({ role: 'member', tokenBalance: 0 });
  });

  test.each([
    { isOfLegalAge: false },
    { displayName: '  ' },
    { displayName: 'n'.repeat(41) },
    { displayName: 'Former member' },
  ])('rejects %j', async fields => {
    const call = callFunction('completeSignUp', { ...request, ...fields }, await createAuthUser());
    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('rejects a guest', async () => {
    const call = callFunction('completeSignUp', request);
    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('rejects an unverified address', async () => {
    const authUser = await createAuthUser({ emailVerified: false });
    const call = callFunction('completeSignUp', request, authUser);
    await expect(call).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  test('rejects the token of a deleted account', async () => {
    const authUser = await createAuthUser();
    await auth.deleteUser(authUser.uid);
    const call = callFunction('completeSignUp', request, authUser);
    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

test('a lone surrogate in a request is stored as a replacement character', async () => {
  const request = { displayName: 'Sam 🍷 \ud83c', isOfLegalAge: true };
  const { user } = await callFunction('completeSignUp', request, await createAuthUser());
  expect(user.displayName).toBe('Sam 🍷 \ufffd');
});

test('setDisplayName rejects a reserved name', async () => {
  const call = callFunction(
    'setDisplayName',
    { displayName: 'Corklight Moderator' },
    await createMember(),
  );
  await expect(call).rejects.toThrow('reserved');
});
