import NetInfo from '@react-native-community/netinfo';
import { subscribeToConnectivity } from './connectivity';

const [configuration] = NetInfo.configure.mock.lastCall;

test('turns off the reachability probe on import', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce(handler => handler({ isConnected }));

  subscribeToConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
