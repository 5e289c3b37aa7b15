import {
  awardTokensContract,
  getRewardsContract,
  redeemPerkContract,
  tokenEventSchema,
  type RedemptionRequest,
  type TokenEvent,
  type TokenReference,
} from '@corklight/core/rewards';
import { documentId, limit, orderBy, startAfter, Timestamp, where } from 'firebase/firestore/lite';
import { callFunction } from './callFunction';
import { queryDocuments } from './documents';
import { runRequestAs } from './request';

export const TOKEN_PAGE_SIZE = 20;

export function awardTokens(userId: string, reference: TokenReference) {
  return runRequestAs(userId, () => callFunction(awardTokensContract, reference));
}

/** Resolves to the page of events that follows `lastEvent`, newest first. */
export function fetchTokenEvents(userId: string, lastEvent: TokenEvent | null) {
  return queryDocuments(
    'tokenEvents',
    tokenEventSchema,
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(lastEvent ? [startAfter(Timestamp.fromMillis(lastEvent.createdAt), lastEvent.id)] : []),
    limit(TOKEN_PAGE_SIZE),
  );
}

export function fetchRewards() {
  return callFunction(getRewardsContract, {});
}

export function redeemPerk(request: RedemptionRequest) {
  return callFunction(redeemPerkContract, request);
}
