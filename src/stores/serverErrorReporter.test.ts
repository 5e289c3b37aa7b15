import AsyncStorage from '@react-native-async-storage/async-storage';
import times from 'lodash/times';
import { logClientError } from '../api/errorReports';

jest.mock('../api/errorReports', () => ({ logClientError: jest.fn() }));
jest.mock('../device/deviceRegistry', () => ({ getDevice: () => ({ appVersion: '1.2.3' }) }));
jest.useFakeTimers();

const ERROR = new TypeError('wine is undefined');

let reporter;
let AppError;

function restartApp() {
  logClientError.mockReset().mockResolvedValue();
  jest.isolateModules(() => {
    reporter = require('./serverErrorReporter').serverErrorReporter;
    ({ AppError } = require('@corklight/core/errors'));
  });
}

async function captureCrash(source) {
  await reporter.captureError(ERROR, { kind: 'crash', source });
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  restartApp();
});

test('a repeated error is sent once', async () => {
  await captureCrash();
  await captureCrash();
  expect(logClientError.mock.calls).toMatchObject([
    [{ kind: 'crash', errorName: 'TypeError', appVersion: '1.2.3', platform: 'ios' }],
  ]);
});

test('one launch sends at most 10 reports', async () => {
  await Promise.all(times(12, index => captureCrash(`source${index}`)));
  expect(logClientError).toHaveBeenCalledTimes(10);
});

test.each([
  ['offline', 1],
  ['unavailable', 1],
  ['resource-exhausted', 0],
])(
  'a report that failed as %s is sent %d times at the next launch',
  async (code, expectedCount) => {
    logClientError.mockRejectedValue(new AppError(code, 'Failed.'));
    await captureCrash('firstLaunch');
    restartApp();
    await captureCrash('secondLaunch');
    const resentCalls = logClientError.mock.calls.filter(
      ([report]) => report.source === 'firstLaunch',
    );
    expect(resentCalls).toHaveLength(expectedCount);
  },
);
