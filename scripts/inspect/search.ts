import { searchCatalogContract } from '@corklight/core/catalog';
import { createCatalogIndex } from '../../functions/src/catalog/catalogIndex';
import type { CreateInspector } from './inspector';
import { toInspectResult } from './toInspectResult';

export const createInspector: CreateInspector = async loadWines => {
  const index = createCatalogIndex(await loadWines());
  // The first search builds the text index, which is set-up rather than search time.
  index.searchCatalog({ text: 'wine' });

  return async text => {
    const { data: query, error } = searchCatalogContract.request.safeParse({ text, filters: {} });
    if (error) {
      throw new Error(error.issues[0]?.message);
    }
    const { wines, totalCount, reading } = index.searchCatalog(query);
    return [{ totalCount, reading, results: wines.map(toInspectResult) }];
  };
};
