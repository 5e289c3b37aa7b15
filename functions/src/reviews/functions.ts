export function createReviewFunctions() {
  return {};
}
