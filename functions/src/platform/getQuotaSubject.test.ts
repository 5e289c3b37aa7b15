import { getQuotaSubject } from './getQuotaSubject';

function getGuestSubject(clientAddress, secret) {
  jest.replaceProperty(process, 'env', { HASH_SECRET: secret });
  return getQuotaSubject({ user: null, clientAddress });
}

afterEach(() => jest.restoreAllMocks());

test('a member is counted by user id', () => {
  expect(getQuotaSubject({ user: { id: 'member' }, clientAddress: '192.0.2.1' })).toEqual({
    userId: 'member',
  });
});

test('a guest’s key depends on the client address', () => {
  expect(getGuestSubject('192.0.2.1', 'first')).not.toEqual(getGuestSubject('192.0.2.2', 'first'));
});

test('a guest’s key depends on HASH_SECRET', () => {
  expect(getGuestSubject('192.0.2.1', 'first')).not.toEqual(getGuestSubject('192.0.2.1', 'second'));
});
