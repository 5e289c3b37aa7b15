import type { Services } from '../services/services';

export function createSommelierFunctions(_services: Services) {
  return {};
}
