import { COLLECTIONS } from '@corklight/core/collections';
import {
  blockAuthorContract,
  deleteReviewContract,
  editReviewContract,
  getOwnReviewContract,
  listBlockedAuthorsContract,
  listReviewsContract,
  postReviewContract,
  unblockAuthorContract,
} from '@corklight/core/reviews';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { blockAuthor, listBlockedAuthors, unblockAuthor } from './blocks';
import { listReviews, readOwnReview } from './readReviews';
import { reconcileRatings } from './reconcileRatings';
import { deleteReview, editReview, postReview } from './writeReviews';

export function createReviewFunctions() {
  const options = { access: 'member', runtime: RUNTIMES.standard } as const;
  return {
    listReviews: createCallable(
      listReviewsContract,
      { ...options, access: 'public' },
      (filter, { user }) => listReviews(filter, user?.id ?? null),
    ),

    getOwnReview: createCallable(getOwnReviewContract, options, ({ wineId }, { user }) =>
      readOwnReview(user.id, wineId),
    ),

    postReview: createCallable(
      postReviewContract,
      options,
      async ({ wineId, ...input }, { user }) => ({
        review: await postReview(user.id, wineId, input),
      }),
    ),

    editReview: createCallable(
      editReviewContract,
      options,
      async ({ reviewId, ...input }, { user }) => ({
        review: await editReview(user.id, reviewId, input),
      }),
    ),

    deleteReview: createCallable(deleteReviewContract, options, async ({ reviewId }, { user }) => {
      await deleteReview(user.id, reviewId);
      return {};
    }),

    blockAuthor: createCallable(blockAuthorContract, options, async ({ reviewId }, { user }) => {
      await blockAuthor(user.id, reviewId);
      return {};
    }),

    unblockAuthor: createCallable(unblockAuthorContract, options, async ({ blockId }, { user }) => {
      await unblockAuthor(user.id, blockId);
      return {};
    }),

    listBlockedAuthors: createCallable(
      listBlockedAuthorsContract,
      options,
      async (_request, { user }) => ({ blocks: await listBlockedAuthors(user.id) }),
    ),

    // The callables update the averages in their own transaction. This covers every other writer.
    onReviewWritten: onDocumentWritten(
      { ...RUNTIMES.standard, document: `${COLLECTIONS.reviews}/{reviewId}`, retry: true },
      event => reconcileRatings(event.params.reviewId),
    ),
  };
}
