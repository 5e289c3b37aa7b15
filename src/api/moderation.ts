import type { CallableContract } from '@corklight/core/callable';
import {
  dismissReportsContract,
  listAllPerksContract,
  listHiddenReviewsContract,
  listReportsContract,
  reportContentContract,
  savePerkContract,
  setModeratorRoleContract,
  setReviewHiddenContract,
  type ReportReason,
  type ReportTarget,
  type SavePerkRequest,
} from '@corklight/core/moderation';
import type { ReviewCursor } from '@corklight/core/reviews';
import type { z } from 'zod';
import { callFunction } from './callFunction';
import { getFirebase } from './firebase';
import { runRequest } from './request';

/** An ID token issued before the appointment lacks the moderator claim. */
async function refreshModeratorClaim(): Promise<void> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  const token = await auth.currentUser?.getIdTokenResult();
  if (token?.claims.moderator !== true) {
    await auth.currentUser?.getIdToken(true);
  }
}

async function callAsModerator<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
) {
  await runRequest(refreshModeratorClaim);
  return callFunction(contract, request);
}

export function reportContent(target: ReportTarget, reason: ReportReason) {
  return callFunction(reportContentContract, { ...target, reason });
}

export async function fetchReportedItems() {
  return (await callAsModerator(listReportsContract, {})).items;
}

export function dismissReports({ kind, targetId }: ReportTarget) {
  return callAsModerator(dismissReportsContract, { kind, targetId });
}

export function fetchHiddenReviews(cursor: ReviewCursor | null) {
  return callAsModerator(listHiddenReviewsContract, { cursor });
}

export function setReviewHidden(reviewId: string, hidden: boolean) {
  return callAsModerator(setReviewHiddenContract, { reviewId, hidden });
}

export async function fetchAllPerks() {
  return (await callAsModerator(listAllPerksContract, {})).perks;
}

export function savePerk(request: SavePerkRequest) {
  return callAsModerator(savePerkContract, request);
}

export function setModeratorRole(request: { email: string; isModerator: boolean }) {
  return callAsModerator(setModeratorRoleContract, request);
}
