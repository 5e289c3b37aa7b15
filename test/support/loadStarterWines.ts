import { loadCatalog } from '../../catalog/loadCatalog';

export async function loadStarterWines() {
  return (await loadCatalog(['starter'])).wines;
}
