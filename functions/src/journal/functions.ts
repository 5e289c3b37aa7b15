export function createJournalFunctions() {
  return {};
}
