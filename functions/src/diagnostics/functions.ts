import { logClientErrorContract } from '@corklight/core/errorReports';
import { HOUR_MS } from '@corklight/core/primitives';
import * as logger from 'firebase-functions/logger';
import { createCallable } from '../platform/callable';
import { computeHmac } from '../platform/computeHmac';
import { consumeQuota, type Quota } from '../platform/quotas';
import { RUNTIMES } from '../platform/runtime';

export const ERROR_REPORT_QUOTA: Quota = {
  name: 'errorReports',
  limit: 30,
  windowMs: HOUR_MS,
  message: 'A client can send 30 error reports an hour.',
};

export function createDiagnosticFunctions() {
  return {
    logClientError: createCallable(
      logClientErrorContract,
      { access: 'public', runtime: RUNTIMES.standard, secrets: ['HASH_SECRET'] },
      async (report, { clientAddress }) => {
        await consumeQuota(ERROR_REPORT_QUOTA, { key: computeHmac(clientAddress) });
        logger.write({ severity: 'ERROR', message: 'Client error', ...report });
        return {};
      },
    ),
  };
}
