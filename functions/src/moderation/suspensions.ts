import { userSchema } from '@corklight/core/account';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { suspendedMemberSchema } from '@corklight/core/moderation';
import type { TimeCursor } from '@corklight/core/reviews';
import { readAddressCounter, readAddressHash } from '../accounts/addressCounters';
import { firestore, readDocumentsById } from '../platform/database';
import { readNewestPage } from '../platform/readPage';
import { getUserReference, readActiveUser } from '../platform/users';
import { readReview, runForEachReview } from '../reviews/reviewDocuments';
import { prepareVisibilityChange, setReviewHidden } from './moderateReviews';
import { logAction } from './moderationLog';

async function writeSuspension(memberId: string, isSuspended: boolean, moderatorId: string) {
  const addressHash = await readAddressHash(memberId);
  await firestore.runTransaction(async transaction => {
    const member = await readActiveUser(memberId, transaction);
    if (!member) {
      throw new AppError('not-found', 'That author is no longer a member.');
    }
    if (isSuspended && member.role === 'moderator') {
      throw new AppError(
        'failed-precondition',
        'That author is a moderator. Change their role first.',
      );
    }
    if (member.isSuspended === isSuspended) {
      return;
    }
    const addressCounter = await readAddressCounter(transaction, addressHash, 'suspension');

    transaction.update(getUserReference(memberId), { isSuspended });
    addressCounter.writeCount(isSuspended ? 1 : 0);
    const action = isSuspended ? 'suspendMember' : 'reinstateMember';
    logAction(transaction, { action, moderatorId, memberId });
  });
}

/** Reads the member's stored state for each review, so repeated and concurrent calls converge. */
function reconcileReviewVisibility(memberId: string): Promise<void> {
  return runForEachReview(memberId, async (transaction, reviewId) => {
    const [member, review] = await Promise.all([
      readActiveUser(memberId, transaction),
      readReview(reviewId, transaction),
    ]);
    if (member && review && (member.isSuspended ? !review.hidden : review.isHiddenBySuspension)) {
      const changes = { hidden: member.isSuspended, isHiddenBySuspension: member.isSuspended };
      const writeVisibility = await prepareVisibilityChange(transaction, review, changes);
      writeVisibility();
    }
  });
}

export async function suspendAuthor(reviewId: string, moderatorId: string): Promise<void> {
  const memberId = (await readReview(reviewId))?.userId;
  if (!memberId) {
    throw new AppError('not-found', 'That review or its author’s account has been deleted.');
  }
  await writeSuspension(memberId, true, moderatorId);
  await reconcileReviewVisibility(memberId);
  // This review stays hidden after a reinstatement. Last, so that a failed call leaves it queued.
  await setReviewHidden(reviewId, true, moderatorId);
}

export async function reinstateMember(memberId: string, moderatorId: string): Promise<void> {
  await writeSuspension(memberId, false, moderatorId);
  await reconcileReviewVisibility(memberId);
}

export function listSuspendedMembers(cursor?: TimeCursor | null) {
  const query = firestore.collection(COLLECTIONS.users).where('isSuspended', '==', true);
  return readNewestPage(query, suspendedMemberSchema, cursor);
}

export async function readSuspendedIds(memberIds: string[]): Promise<string[]> {
  const members = await readDocumentsById(
    firestore.collection(COLLECTIONS.users),
    memberIds,
    userSchema.pick({ isSuspended: true }),
  );
  return memberIds.filter(id => members.get(id)?.isSuspended);
}
