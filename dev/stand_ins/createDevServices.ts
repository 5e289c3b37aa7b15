import { createServices } from '../../functions/src/services/createServices';
import type { Services } from '../../functions/src/services/services';

export function createDevServices(): Services {
  return createServices();
}
