import type { ErrorReport } from '@corklight/core/errorReports';
import { hasErrorCode } from '@corklight/core/errors';
import { Platform } from 'react-native';
import { logClientError } from '../api/errorReports';
import { getDevice } from '../device/deviceRegistry';
import type { ErrorContext, ErrorReporter } from '../utils/errorReporting';
import { summarizeError } from '../utils/summarizeError';
import { errorReportsFormat } from './formats/errorReports';
import { createPersistedStore, loadPersistedStores } from './persistence';

const MAX_REPORTS_PER_LAUNCH = 10;
const MAX_UNSENT_REPORTS = 20;

const unsentReportStore = createPersistedStore(errorReportsFormat, { reports: [] });
/** The JSON of each report since the launch. */
const capturedReports = new Set<string>();
let isSending = false;

/** Resolves to false if the server is unreachable or down. A refused report is not sent again. */
function deliverReport(report: ErrorReport): Promise<boolean> {
  return logClientError(report).then(
    () => true,
    error => !hasErrorCode(error, 'offline') && !hasErrorCode(error, 'unavailable'),
  );
}

async function sendReports(): Promise<void> {
  if (isSending) {
    return;
  }
  isSending = true;
  let [report] = unsentReportStore.getState().reports;
  while (report && (await deliverReport(report))) {
    unsentReportStore.setState(({ reports }) => ({ reports: reports.slice(1) }));
    [report] = unsentReportStore.getState().reports;
  }
  isSending = false;
}

async function captureError(error: unknown, { kind, source }: ErrorContext): Promise<void> {
  const report: ErrorReport = {
    kind,
    source: source ?? null,
    appVersion: getDevice().appVersion,
    platform: Platform.OS,
    ...summarizeError(error),
  };
  const json = JSON.stringify(report);
  if (capturedReports.has(json) || capturedReports.size >= MAX_REPORTS_PER_LAUNCH) {
    return;
  }
  capturedReports.add(json);
  await loadPersistedStores();
  await unsentReportStore.setState(({ reports }) => ({
    reports: [...reports, report].slice(0, MAX_UNSENT_REPORTS),
  }));
  void sendReports();
}

/** Logs errors through the `logClientError` function. A report stays on the device until it is sent. */
export const serverErrorReporter: ErrorReporter = { captureError, sendReports };
