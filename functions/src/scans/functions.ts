import type { Services } from '../services/services';

export function createScanFunctions(_services: Services) {
  return {};
}
