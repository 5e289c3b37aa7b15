import { resetClientAddress } from './callFunction';
import { waitForQuotaWindow } from './waitForQuotaWindow';

// The Firestore SDKs format a stack trace for each request, and Jest would parse their source maps.
const formatStackTrace = Error.prepareStackTrace;
Error.prepareStackTrace = (error, frames) =>
  formatStackTrace(
    error,
    frames.filter(frame => !frame.getFileName()?.includes('node_modules')),
  );

beforeEach(async () => {
  await waitForQuotaWindow();
  resetClientAddress();
});
