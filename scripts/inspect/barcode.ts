import { normalizeBarcode } from '@corklight/core/barcode';
import { createCatalogIndex } from '../../functions/src/catalog/catalogIndex';
import type { CreateInspector } from './inspector';
import { toInspectResult } from './toInspectResult';

export const createInspector: CreateInspector = async loadWines => {
  const index = createCatalogIndex(await loadWines());
  return async digits => {
    const gtin = normalizeBarcode(digits);
    return [
      gtin
        ? { gtin, results: index.findByBarcode(gtin).map(toInspectResult) }
        : { error: 'Not a barcode: the length or the check digit is wrong.', results: [] },
    ];
  };
};
