export function createCatalogFunctions() {
  return {};
}
