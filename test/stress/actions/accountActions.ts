import { setTimeout as sleep } from 'node:timers/promises';
import { EMAIL_CODE_RESEND_DELAY_MS } from '@corklight/core/account';
import { findEmailCode } from '../../../dev/stack/inboxMessage';
import { readMessages } from '../../support/inbox';
import { BOLD_RED_PALATE, CRISP_WHITE_PALATE } from '../../support/palates';
import type { AppClient } from '../appClient';
import type { RequestLog } from '../requestLog';
import type { Session } from './session';

const MAX_CODE_REQUEST_COUNT = 5;

/** Resolves to the uid. Asks for a new code if an outage lost the mail or consumed the code. */
export async function signInByEmail(client: AppClient, log: RequestLog, email: string) {
  let usedMessageId: string | undefined;
  for (let attempt = 0; attempt < MAX_CODE_REQUEST_COUNT; attempt++) {
    const requestCode = () => client.requestEmailCode(email);
    await log.sendWithRetry('requestEmailCode', requestCode, ['already-exists']);
    const [message] = await readMessages(email);
    if (message?.id === usedMessageId) {
      await sleep(EMAIL_CODE_RESEND_DELAY_MS);
      continue;
    }
    usedMessageId = message.id;
    const verifyCode = () => client.signInWithEmailCode(email, findEmailCode(message));
    const userId = await log.sendWithRetry('verifyEmailCode', verifyCode, ['failed-precondition']);
    if (userId) {
      return userId;
    }
  }
  throw new Error(`Sign-in failed after ${MAX_CODE_REQUEST_COUNT} code requests.`);
}

export async function completeSignUp({ client, log, writes, random, userId }: Session) {
  const displayName = `Member ${random.drawInteger(1, 9999)}`;
  await log.sendWithRetry('completeSignUp', () => client.completeSignUp(displayName));
  writes.recordWrite(`users/${userId}`, { displayName });

  const palate = random.drawElement([BOLD_RED_PALATE, CRISP_WHITE_PALATE]);
  await log.sendWithRetry('write palateProfiles', () => client.saveQuizResult(userId, palate));
  writes.recordWrite(`palateProfiles/${userId}`, { userId, wineType: palate.wineType });
}

export async function deleteAccount({ client, log, writes, userId, backgroundRequests }: Session) {
  await log.sendWithRetry('deleteAccount', () => client.requestAccountDeletion(userId));
  await Promise.all(backgroundRequests);
  writes.recordAccountDeletion(userId);
}
