import { randomUUID } from 'node:crypto';
import { REVIEW_ORDERS } from '@corklight/core/reviews';
import type { Random } from '../random';
import { claimTokens } from './rewardActions';
import type { Session } from './session';

const MAX_DECISIONS_PER_VISIT = 5;

function drawReviewInput(random: Random) {
  return { stars: random.drawInteger(1, 5), text: `Review ${randomUUID()}` };
}

export async function postReview(session: Session) {
  const { client, log, writes, random, wines, userId } = session;
  const wineId = random.drawElement(wines).id;
  const input = drawReviewInput(random);
  const sendReview = () => client.postReview(wineId, input);
  const response = await log.sendWithRetry('postReview', sendReview, ['already-exists']);
  if (response) {
    const { id } = response.review;
    writes.recordWrite(`reviews/${id}`, { ...input, userId, wineId });
    session.reviewIds.push(id);
    claimTokens(session, { kind: 'review', refId: id });
  }
}

export async function editReview({ client, log, writes, random, reviewIds }: Session) {
  const reviewId = reviewIds.at(-1);
  const input = drawReviewInput(random);
  if (reviewId) {
    await log.sendWithRetry('editReview', () => client.editReview(reviewId, input));
    writes.recordWrite(`reviews/${reviewId}`, input);
  }
}

export async function deleteReview(session: Session) {
  const { client, log, writes, reviewIds } = session;
  const reviewId = reviewIds.shift();
  if (reviewId) {
    await log.sendWithRetry('deleteReview', () => client.deleteReview(reviewId));
    writes.deletedPaths.add(`reviews/${reviewId}`);
    claimTokens(session, { kind: 'review', refId: reviewId });
  }
}

/** `not-found` is expected: the author can delete the review or their account at any time. */
export async function reportAndBlockAuthor({ client, log, random, wines }: Session) {
  const wineId = random.drawElement(wines).id;
  const order = random.drawElement([...REVIEW_ORDERS]);
  const listReviews = () => client.fetchReviewPage({ wineId, tier: null, order, cursor: null });
  const { items } = await log.sendWithRetry('listReviews', listReviews);
  const review = items.find(({ isOwn }) => !isOwn);
  if (review) {
    const sendReport = () => client.reportContent({ kind: 'review', targetId: review.id }, 'spam');
    await log.sendWithRetry('reportContent', sendReport, ['not-found']);
    await log.sendWithRetry('blockAuthor', () => client.blockAuthor(review.id), ['not-found']);
  }
}

async function setReviewHidden(
  { client, log, writes }: Session,
  reviewId: string,
  hidden: boolean,
) {
  const sendDecision = () => client.setReviewHidden(reviewId, hidden);
  if (await log.sendWithRetry('setReviewHidden', sendDecision, ['not-found'])) {
    writes.recordWrite(`reviews/${reviewId}`, { hidden });
  }
}

export async function moderateReports(session: Session) {
  const { client, log, random, moderatedReviewIds } = session;
  const page = await log.sendWithRetry('listReports', () => client.fetchReportedItems(null));
  const items = page.items
    .filter(({ targetId }) => !moderatedReviewIds.has(targetId))
    .slice(0, MAX_DECISIONS_PER_VISIT);
  items.forEach(({ targetId }) => moderatedReviewIds.add(targetId));
  for (const item of items) {
    const decision = random.drawElement(['dismiss', 'hide', 'hide', 'hideAndRestore']);
    if (decision === 'dismiss') {
      await log.sendWithRetry('dismissReports', () => client.dismissReports(item));
    } else {
      await setReviewHidden(session, item.targetId, true);
    }
    if (decision === 'hideAndRestore') {
      await setReviewHidden(session, item.targetId, false);
    }
  }
}
