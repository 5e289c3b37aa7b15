import { watchUnhandledErrors } from './unhandledErrors';

jest.useFakeTimers();

const ERROR = new Error('Failed.');
const defaultHandler = jest.fn();
let globalHandler;
let rejectionTracker;

beforeEach(() => {
  global.__DEV__ = false;
  global.ErrorUtils = {
    getGlobalHandler: () => defaultHandler,
    setGlobalHandler: handler => (globalHandler = handler),
  };
  global.HermesInternal = {
    enablePromiseRejectionTracker: options => (rejectionTracker = options),
  };
});

test('a fatal error reaches the default handler only after the listener has finished', async () => {
  watchUnhandledErrors(() => new Promise(resolve => setTimeout(resolve, 50)));
  globalHandler(ERROR, true);
  await jest.advanceTimersByTimeAsync(49);
  expect(defaultHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test('a listener that hangs does not suppress a fatal error', async () => {
  watchUnhandledErrors(() => new Promise(() => {}));
  globalHandler(ERROR, true);
  await jest.runAllTimersAsync();
  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test('an unhandled rejection reaches the listener', () => {
  const listener = jest.fn();
  watchUnhandledErrors(listener);
  rejectionTracker.onUnhandled(1, ERROR);
  expect(listener).toHaveBeenCalledWith(ERROR, false);
});
