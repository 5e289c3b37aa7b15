import { getAppSettings, getPorts, getServerEnvironment } from '../../dev/stack/addresses';
import { readPortOffset } from '../../dev/stack/portOffset';

// Differs from the default of `npm run dev`, so that both stacks can run at once.
const DEFAULT_TEST_PORT_OFFSET = 2000;

export const portOffset = readPortOffset(DEFAULT_TEST_PORT_OFFSET);
export const ports = getPorts(portOffset);
export const appSettings = getAppSettings(ports);

Object.assign(process.env, getServerEnvironment(ports));
