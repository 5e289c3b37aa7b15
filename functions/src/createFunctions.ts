import { createAccountFunctions } from './accounts/functions';
import { createCatalogFunctions } from './catalog/functions';
import type { Services } from './services/services';

export function createFunctions(services: Services) {
  return {
    ...createAccountFunctions(services),
    ...createCatalogFunctions(),
  };
}
