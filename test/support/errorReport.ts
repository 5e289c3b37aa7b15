import type { ErrorReport } from '@corklight/core/errorReports';

export const ERROR_REPORT: ErrorReport = {
  kind: 'response',
  source: 'getWines',
  appVersion: '1.0.0',
  platform: 'android',
  errorName: 'ZodError',
  errorCode: null,
  schemaIssues: [{ path: 'wines.*.abv', code: 'invalid_type' }],
  stackFrames: [{ functionName: 'parseResponse', line: 1, column: 48211 }],
};
