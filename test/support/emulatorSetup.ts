import { resetClientAddress } from './callFunction';
import { waitForQuotaWindow } from './waitForQuotaWindow';

beforeEach(async () => {
  await waitForQuotaWindow();
  resetClientAddress();
});
