import { BOLD_RED_PALATE, CRISP_WHITE_PALATE } from '../../test/support/palates';
import { saveQuizResult } from '../api/account';
import { getUnsentPreferenceStore, sendPreferences, storePreferences } from './preferences';
import { openSession } from './session';

jest.mock('../api/account', () => ({ fetchPalateProfile: jest.fn(), saveQuizResult: jest.fn() }));
jest.mock('../api/advice', () => ({ fetchBudget: async () => null }));
jest.mock('../api/auth', () => ({ getAuthenticatedUid: () => 'user' }));

test('a guest’s quiz result replaces an unsent one of an earlier session', async () => {
  getUnsentPreferenceStore('user').setState({ palate: BOLD_RED_PALATE });
  storePreferences({ palate: CRISP_WHITE_PALATE });

  await openSession({ id: 'user', status: 'active' });
  await sendPreferences('user');

  expect(saveQuizResult).toHaveBeenLastCalledWith('user', CRISP_WHITE_PALATE);
});
