import { AppError } from '@corklight/core/errors';
import { onlineManager } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import uniqueId from 'lodash/uniqueId';
import { BOLD_RED_PALATE } from '../../test/support/palates';
import { saveQuizResult } from '../api/account';
import { saveBudget } from '../api/advice';
import { useBudget, usePalate } from '../hooks/usePalate';
import { useAccountStore } from './account';
import { sendPreferences, startPreferenceSync, storePreferences } from './preferences';
import { showErrorToast } from './toast';

jest.mock('../api/account', () => ({ saveQuizResult: jest.fn() }));
jest.mock('../api/advice', () => ({ saveBudget: jest.fn() }));
jest.mock('./toast', () => ({ showErrorToast: jest.fn() }));

let userId;

function signInNewMember() {
  userId = uniqueId('member');
  useAccountStore.setState({ user: { id: userId }, memberPalate: null, memberBudgetUsd: 25 });
}

async function readVisiblePreferences() {
  const { result } = await renderHook(() => ({ palate: usePalate(), budgetUsd: useBudget() }));
  return result.current;
}

async function storeWithFailure(preferences, errorCode) {
  const requests = [saveQuizResult, saveBudget];
  requests.forEach(request => request.mockRejectedValue(new AppError(errorCode, 'Failed.')));
  storePreferences(preferences);
  await sendPreferences(userId);
  requests.forEach(request => request.mockReset());
}

beforeEach(() => {
  jest.clearAllMocks();
  signInNewMember();
});

describe('a quiz result and a removed budget that were stored offline', () => {
  const preferences = { palate: BOLD_RED_PALATE, budgetUsd: null };

  beforeEach(() => storeWithFailure(preferences, 'offline'));

  test('apply at once', async () => {
    expect(await readVisiblePreferences()).toEqual(preferences);
  });

  test('reach the account once', async () => {
    await sendPreferences(userId);
    await sendPreferences(userId);
    expect(saveQuizResult.mock.calls).toEqual([[userId, BOLD_RED_PALATE]]);
    expect(await readVisiblePreferences()).toEqual(preferences);
  });

  test('are sent again on reconnection', async () => {
    onlineManager.setOnline(false);
    saveQuizResult.mockRejectedValueOnce(new AppError('offline', 'Failed.'));
    const stopSync = startPreferenceSync(userId);
    onlineManager.setOnline(true);
    await waitFor(() => expect(useAccountStore.getState().memberPalate).toBe(BOLD_RED_PALATE));
    stopSync();
  });

  test('are neither shown to nor sent as the next account', async () => {
    signInNewMember();
    await sendPreferences(userId);
    expect(saveQuizResult).not.toHaveBeenCalled();
    expect(await readVisiblePreferences()).toEqual({ palate: null, budgetUsd: 25 });
  });
});

test('a budget that changes during its request is sent too', async () => {
  saveBudget.mockImplementationOnce(async () => storePreferences({ budgetUsd: 50 }));
  storePreferences({ budgetUsd: 15 });
  await sendPreferences(userId);
  expect(saveBudget).toHaveBeenLastCalledWith(userId, 50);
});

test('a refused budget is reverted with an error', async () => {
  await storeWithFailure({ budgetUsd: 15 }, 'permission-denied');
  expect(await readVisiblePreferences()).toMatchObject({ budgetUsd: 25 });
  expect(showErrorToast).toHaveBeenCalledTimes(1);
});
