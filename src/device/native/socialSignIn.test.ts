import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createSocialSignIn } from './socialSignIn';

const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };
const { requestCredential } = createSocialSignIn(CLIENT_IDS);

test.each([
  [true, ['apple', 'google']],
  [false, ['google']],
])('with appleAuth.isSupported %s, offers %j', (isSupported, expected) => {
  jest.spyOn(appleAuth, 'isSupported', 'get').mockReturnValueOnce(isSupported);

  expect(createSocialSignIn(CLIENT_IDS).providers).toEqual(expected);
});

describe('Apple', () => {
  const performRequest = jest.spyOn(appleAuth, 'performRequest');

  test('returns the token, the raw nonce and the authorization code', async () => {
    performRequest.mockResolvedValueOnce({
      identityToken: 'token',
      nonce: 'nonce',
      authorizationCode: 'code',
    });

    expect(await requestCredential('apple')).toEqual({
      provider: 'apple',
      idToken: 'token',
      rawNonce: 'nonce',
      authorizationCode: 'code',
    });
  });

  test('resolves to null when the user cancels', async () => {
    performRequest.mockRejectedValueOnce({ code: appleAuth.Error.CANCELED });

    expect(await requestCredential('apple')).toBeNull();
  });

  test('rejects a response without a token', async () => {
    performRequest.mockResolvedValueOnce({ identityToken: null });

    await expect(requestCredential('apple')).rejects.toThrow('identityToken');
  });
});

describe('Google', () => {
  test('returns the ID token', async () => {
    expect(await requestCredential('google')).toEqual({
      provider: 'google',
      idToken: 'mockIdToken',
    });
  });

  test('ends the Google session, so that the next user sees the account chooser', async () => {
    const signOut = jest.spyOn(GoogleSignin, 'signOut');

    await requestCredential('google');

    expect(signOut).toHaveBeenCalled();
  });

  test('resolves to null when the user cancels', async () => {
    jest.spyOn(GoogleSignin, 'signIn').mockResolvedValueOnce({ type: 'cancelled', data: null });

    expect(await requestCredential('google')).toBeNull();
  });

  test('suggests e-mail on a phone without Play services', async () => {
    jest.spyOn(GoogleSignin, 'hasPlayServices').mockRejectedValueOnce(new Error('Not available'));

    await expect(requestCredential('google')).rejects.toThrow('Use your e-mail instead');
  });
});
