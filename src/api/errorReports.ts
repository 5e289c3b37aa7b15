import { logClientErrorContract, type ErrorReport } from '@corklight/core/errorReports';
import { callFunction } from './callFunction';

export async function logClientError(report: ErrorReport): Promise<void> {
  await callFunction(logClientErrorContract, report);
}
