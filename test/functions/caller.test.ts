import { getClientAddress } from '../../functions/src/platform/caller';

function createRequest(forwardedFor) {
  return { rawRequest: { header: () => forwardedFor, socket: { remoteAddress: '192.0.2.9' } } };
}

test('the client address is the X-Forwarded-For entry that the platform appended', () => {
  expect(getClientAddress(createRequest('192.0.2.1, 192.0.2.2'))).toBe('192.0.2.2');
});

test('without X-Forwarded-For, the client address is the socket peer', () => {
  expect(getClientAddress(createRequest(undefined))).toBe('192.0.2.9');
});

test('IPv6 addresses in one /64 are one client', () => {
  expect(getClientAddress(createRequest('2001:db8:1:2::1'))).toBe(
    getClientAddress(createRequest('2001:db8:1:2:a:b:c:d')),
  );
});

test('an IPv4-mapped address is its IPv4 client', () => {
  expect(getClientAddress(createRequest('::ffff:192.0.2.1'))).toBe('192.0.2.1');
});
