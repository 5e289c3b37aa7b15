import '../support/environment';
import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import {
  createDiagnosticFunctions,
  ERROR_REPORT_QUOTA,
} from '../../functions/src/diagnostics/functions';
import { computeHmac } from '../../functions/src/platform/computeHmac';
import { consumeQuota } from '../../functions/src/platform/quotas';
import { ERROR_REPORT } from '../support/errorReport';
import { runCallable } from '../support/runCallable';

jest.mock('firebase-functions/logger');

const { logClientError } = createDiagnosticFunctions();

beforeEach(() => logger.write.mockClear());

test('logs the declared fields of a report and no others', async () => {
  await runCallable(logClientError, { ...ERROR_REPORT, message: 'Private words' });
  expect(logger.write.mock.calls).toEqual([
    [{ severity: 'ERROR', message: 'Client error', ...ERROR_REPORT }],
  ]);
});

test('refuses free text in a declared field', async () => {
  await expect(
    runCallable(logClientError, { ...ERROR_REPORT, errorName: 'Private words' }),
  ).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('logs no report past a client’s hourly limit', async () => {
  const clientAddress = randomUUID();
  await consumeQuota(ERROR_REPORT_QUOTA, { key: computeHmac(clientAddress) }, 29);
  const sendReport = () => runCallable(logClientError, ERROR_REPORT, { clientAddress });
  await sendReport();
  await expect(sendReport()).rejects.toMatchObject({ code: 'resource-exhausted' });
  expect(logger.write).toHaveBeenCalledTimes(1);
});
