import {
  blockAuthorContract,
  deleteReviewContract,
  editReviewContract,
  getOwnReviewContract,
  listBlockedAuthorsContract,
  listReviewsContract,
  postReviewContract,
  unblockAuthorContract,
  type ReviewInput,
  type ReviewPageRequest,
} from '@corklight/core/reviews';
import { callFunction } from './callFunction';

export function fetchReviewPage(request: ReviewPageRequest) {
  return callFunction(listReviewsContract, request);
}

export function fetchOwnReview(wineId: string) {
  return callFunction(getOwnReviewContract, { wineId });
}

export function postReview(wineId: string, input: ReviewInput) {
  return callFunction(postReviewContract, { wineId, ...input });
}

export function editReview(reviewId: string, input: ReviewInput) {
  return callFunction(editReviewContract, { reviewId, ...input });
}

export function deleteReview(reviewId: string) {
  return callFunction(deleteReviewContract, { reviewId });
}

export function blockAuthor(reviewId: string) {
  return callFunction(blockAuthorContract, { reviewId });
}

export function unblockAuthor(blockId: string) {
  return callFunction(unblockAuthorContract, { blockId });
}

export async function fetchBlockedAuthors() {
  return (await callFunction(listBlockedAuthorsContract, {})).blocks;
}
