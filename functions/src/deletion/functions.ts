export function createDeletionFunctions() {
  return {};
}
