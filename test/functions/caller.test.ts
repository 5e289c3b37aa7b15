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
