import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { createNativePersistence } from './nativePersistence';

test('Firebase Auth looks for the saved user in the secret store', async () => {
  const secretStore = { getItem: jest.fn(), setItem: jest.fn(), removeItem: jest.fn() };
  const persistence = createNativePersistence(secretStore);

  await initializeAuth(initializeApp({ apiKey: 'api-key' }), { persistence }).authStateReady();

  expect(secretStore.getItem).toHaveBeenCalledWith('firebase:authUser:api-key:[DEFAULT]');
});
