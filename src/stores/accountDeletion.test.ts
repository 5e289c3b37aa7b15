import { AppError } from '@corklight/core/errors';
import { fetchUser } from '../api/account';
import {
  fetchIsAccountDeleted,
  hasAppleSignIn,
  requestAccountDeletion,
  revokeAppleSignIn,
} from '../api/deletion';
import { getDevice } from '../device/deviceRegistry';
import {
  checkLostSession,
  checkRemoteDeletion,
  deleteAccount,
  handleLostSession,
  resumeAccountDeletion,
} from './accountDeletion';
import { deleteLocalData } from './cellar/cellarStore';
import { useDialogStore } from './dialog';

jest.mock('../api/account', () => ({ fetchUser: jest.fn() }));
jest.mock('../api/deletion', () => ({
  fetchIsAccountDeleted: jest.fn(),
  hasAppleSignIn: jest.fn(),
  requestAccountDeletion: jest.fn(),
  revokeAppleSignIn: jest.fn(),
}));
jest.mock('../api/request', () => ({ runRequestAs: (_userId, sendRequest) => sendRequest() }));
jest.mock('../device/deviceRegistry', () => ({ getDevice: jest.fn() }));
jest.mock('./cellar/cellarStore', () => ({ deleteLocalData: jest.fn() }));
jest.mock('./session', () => ({ signOut: jest.fn() }));

const SETTINGS = {};
const requestCredential = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  hasAppleSignIn.mockReturnValue(true);
  getDevice.mockReturnValue({ socialSignIn: { providers: ['apple'], requestCredential } });
  requestCredential.mockResolvedValue({ authorizationCode: 'apple-code' });
});

test('revokes an Apple sign-in with a fresh authorization code', async () => {
  await deleteAccount('user', SETTINGS);
  expect(revokeAppleSignIn).toHaveBeenCalledWith(SETTINGS, 'apple-code');
});

test('keeps the account if the Apple prompt is cancelled', async () => {
  requestCredential.mockResolvedValue(null);
  await deleteAccount('user', SETTINGS);
  expect(requestAccountDeletion).not.toHaveBeenCalled();
});

test('deletes the account and explains manual unlinking if the revocation fails', async () => {
  revokeAppleSignIn.mockRejectedValueOnce(new AppError('internal', 'Failed.'));
  await deleteAccount('user', SETTINGS);
  expect(useDialogStore.getState().dialog).toMatchObject({
    title: 'Account deleted',
    message: expect.stringContaining('Sign in with Apple'),
  });
});

test('does not resume a deletion that never reached the server', async () => {
  requestAccountDeletion.mockRejectedValueOnce(new AppError('offline', 'Offline.'));
  await expect(deleteAccount('user', SETTINGS)).rejects.toThrow('Offline.');
  fetchUser.mockResolvedValue({ status: 'active' });

  await resumeAccountDeletion('user', 'active');
  expect(requestAccountDeletion).toHaveBeenCalledTimes(1);
  expect(deleteLocalData).not.toHaveBeenCalled();
});

describe('an expired sign-in after a deletion request that got no response', () => {
  beforeEach(async () => {
    requestAccountDeletion.mockRejectedValueOnce(new AppError('offline', 'Offline.'));
    await expect(deleteAccount('user', SETTINGS)).rejects.toThrow('Offline.');
    fetchUser.mockRejectedValueOnce(new AppError('unauthenticated', 'Expired.'));
  });

  test('keeps the local data of an account that still exists', async () => {
    fetchIsAccountDeleted.mockResolvedValue(false);
    await expect(resumeAccountDeletion('user', 'active')).rejects.toThrow('Expired.');
    expect(deleteLocalData).not.toHaveBeenCalled();
  });

  test('clears the local data of a deleted account', async () => {
    fetchIsAccountDeleted.mockResolvedValue(true);
    await resumeAccountDeletion('user', 'active');
    expect(deleteLocalData).toHaveBeenCalledWith('user');
  });
});

describe('a lost session', () => {
  test('keeps the local data of an account that still exists', async () => {
    fetchIsAccountDeleted.mockResolvedValue(false);
    await handleLostSession('user');
    expect(deleteLocalData).not.toHaveBeenCalled();
  });

  test('clears the local data of a deleted account once the server is reachable', async () => {
    fetchIsAccountDeleted
      .mockResolvedValue(true)
      .mockRejectedValueOnce(new AppError('offline', 'Offline.'));
    await handleLostSession('user');
    expect(deleteLocalData).not.toHaveBeenCalled();
    await checkLostSession();
    expect(deleteLocalData).toHaveBeenCalledWith('user');
  });
});

test('a deletion that another device started is finished before signing out', async () => {
  fetchIsAccountDeleted.mockResolvedValue(true);
  await checkRemoteDeletion('deleted-user');
  expect(requestAccountDeletion).toHaveBeenCalledWith('deleted-user');
});

test('a refused request never starts a deletion', async () => {
  fetchIsAccountDeleted.mockResolvedValue(false);
  await checkRemoteDeletion('active-user');
  expect(requestAccountDeletion).not.toHaveBeenCalled();
});
