import type { CallableContract } from '@corklight/core/callable';
import { httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';
import { getFirebase } from './firebase';
import { parseResponse } from './parseResponse';
import { DEFAULT_TIMEOUT_MS, getIdToken, runRequest } from './request';

/** Calls a function and validates its response. Every failure rejects with an AppError. */
export function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Response>> {
  return runRequest(async () => {
    // The SDK ignores a failed token refresh and would send a member's call as a guest's.
    await getIdToken();
    const { functions, functionsUrl } = getFirebase();
    const url = `${functionsUrl}/${contract.name}`;
    const result = await httpsCallableFromURL(functions, url, { timeout: timeoutMs })(request);
    return parseResponse(contract.response, result.data, contract.name);
  }, timeoutMs);
}
