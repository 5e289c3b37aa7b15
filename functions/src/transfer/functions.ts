export function createTransferFunctions() {
  return {};
}
