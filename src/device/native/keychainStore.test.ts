import * as Keychain from 'react-native-keychain';
import { keychainStore } from './keychainStore';

beforeEach(async () => {
  const credentialsByService = new Map();
  Keychain.setGenericPassword.mockImplementation(async (username, password, { service }) =>
    credentialsByService.set(service, { username, password }),
  );
  Keychain.getGenericPassword.mockImplementation(
    async ({ service }) => credentialsByService.get(service) ?? false,
  );
  Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
    credentialsByService.delete(service),
  );
  await keychainStore.setItem('session', 'refresh-token');
});

test('keeps the session when Firebase writes and removes its probe key', async () => {
  await keychainStore.setItem('__sak', '1');
  await keychainStore.removeItem('__sak');

  expect(await keychainStore.getItem('session')).toBe('refresh-token');
});

test('returns null for a removed key', async () => {
  await keychainStore.removeItem('session');

  expect(await keychainStore.getItem('session')).toBeNull();
});
