import type { CallableContract } from '@corklight/core/callable';
import {
  dismissReportsContract,
  listAllPerksContract,
  listHiddenReviewsContract,
  listModerationLogContract,
  listPartnerCodesContract,
  listReportsContract,
  listSuspendedMembersContract,
  movePartnerCodesContract,
  reinstateMemberContract,
  removePartnerCodesContract,
  reportContentContract,
  savePerkContract,
  setModeratorRoleContract,
  setReviewHiddenContract,
  suspendAuthorContract,
  type CodeSelection,
  type ReportReason,
  type ReportTarget,
  type SavePerkRequest,
} from '@corklight/core/moderation';
import type { TimeCursor } from '@corklight/core/reviews';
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

export function fetchReportedItems(cursor: TimeCursor | null) {
  return callAsModerator(listReportsContract, { cursor });
}

export function dismissReports({ kind, targetId }: ReportTarget) {
  return callAsModerator(dismissReportsContract, { kind, targetId });
}

export function fetchHiddenReviews(cursor: TimeCursor | null) {
  return callAsModerator(listHiddenReviewsContract, { cursor });
}

export function setReviewHidden(reviewId: string, hidden: boolean) {
  return callAsModerator(setReviewHiddenContract, { reviewId, hidden });
}

export function suspendAuthor(reviewId: string) {
  return callAsModerator(suspendAuthorContract, { reviewId });
}

export function reinstateMember(memberId: string) {
  return callAsModerator(reinstateMemberContract, { memberId });
}

export function fetchSuspendedMembers(cursor: TimeCursor | null) {
  return callAsModerator(listSuspendedMembersContract, { cursor });
}

export function fetchModerationLog(cursor: TimeCursor | null) {
  return callAsModerator(listModerationLogContract, { cursor });
}

export async function fetchAllPerks() {
  return (await callAsModerator(listAllPerksContract, {})).perks;
}

export function savePerk(request: SavePerkRequest) {
  return callAsModerator(savePerkContract, request);
}

export function fetchPartnerCodes(perkId: string, cursor: string | null) {
  return callAsModerator(listPartnerCodesContract, { perkId, cursor });
}

export function removePartnerCodes(selection: CodeSelection) {
  return callAsModerator(removePartnerCodesContract, selection);
}

export function movePartnerCodes(selection: CodeSelection, targetPerkId: string) {
  return callAsModerator(movePartnerCodesContract, { ...selection, targetPerkId });
}

export function setModeratorRole(request: { email: string; isModerator: boolean }) {
  return callAsModerator(setModeratorRoleContract, request);
}
