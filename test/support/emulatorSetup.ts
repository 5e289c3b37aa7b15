import { resetClientAddress } from './callFunction';

beforeEach(() => {
  resetClientAddress();
});
