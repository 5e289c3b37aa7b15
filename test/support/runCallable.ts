import { createClientAddress } from './callFunction';

/** Runs the handler of a callable in this process, as the user `uid` or as a guest. */
export function runCallable(
  callable,
  data: unknown,
  { uid, token = {}, clientAddress = createClientAddress() } = {},
) {
  return callable.run({
    data,
    auth: uid && { uid, token },
    rawRequest: { header: () => clientAddress },
  });
}
