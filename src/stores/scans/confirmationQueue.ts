import { hasErrorCode, type ErrorCode } from '@corklight/core/errors';
import without from 'lodash/without';
import { rememberBarcode } from '../../api/bottleScans';
import { getMember } from '../account';
import { getIsOnline } from '../connectivity';
import { scanConfirmationsFormat, type ConfirmationRequest } from '../formats/scanConfirmations';
import { createMemberStore } from '../persistence';
import { settleTokens } from '../tokens';

/** A weak signal fails a request without the device reporting that it is offline. */
export const RETRY_DELAY_MS = 30_000;
const PERMANENT_ERROR_CODES: ErrorCode[] = ['invalid-argument', 'not-found', 'resource-exhausted'];

/** The token claims and barcode links of confirmed scans. Both requests are idempotent. */
const getQueueStore = createMemberStore(scanConfirmationsFormat, { requests: [] });

let lastFlush = Promise.resolve();
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function sendRequest(userId: string, request: ConfirmationRequest): Promise<unknown> {
  return request.kind === 'tokens'
    ? settleTokens(userId, { kind: 'scan', refId: request.ticketId, wineId: request.wineId })
    : rememberBarcode(userId, request.barcode, request.wineId);
}

async function sendQueuedRequests(): Promise<void> {
  clearTimeout(retryTimer);
  const userId = getMember()?.id;
  if (!userId || !getIsOnline()) {
    return;
  }
  const store = getQueueStore(userId);
  for (const request of store.getState().requests) {
    try {
      await sendRequest(userId, request);
    } catch (error) {
      if (!PERMANENT_ERROR_CODES.some(code => hasErrorCode(error, code))) {
        retryTimer = setTimeout(flushConfirmations, RETRY_DELAY_MS);
        return;
      }
    }
    store.setState(({ requests }) => ({ requests: without(requests, request) }));
  }
}

/** Sends the signed-in member's queue in order. Never rejects. */
export function flushConfirmations(): Promise<void> {
  lastFlush = lastFlush.then(sendQueuedRequests);
  return lastFlush;
}

export function enqueueConfirmation(userId: string, request: ConfirmationRequest): void {
  getQueueStore(userId).setState(({ requests }) => ({ requests: [...requests, request] }));
  void flushConfirmations();
}
