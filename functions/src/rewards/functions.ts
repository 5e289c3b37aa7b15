export function createRewardFunctions() {
  return {};
}
