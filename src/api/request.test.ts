import { extendTimeout, runRequest } from './request';

describe('extendTimeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function settleWriteAfter(durationMs) {
    const write = runRequest(() => new Promise(resolve => setTimeout(resolve, durationMs)));
    const outcomes = Promise.allSettled([write.catch(extendTimeout)]);
    await jest.advanceTimersByTimeAsync(durationMs);
    return (await outcomes)[0];
  }

  test('a write that takes 23 seconds succeeds', async () => {
    expect(await settleWriteAfter(23_000)).toMatchObject({ status: 'fulfilled' });
  });

  test('a write that takes over a minute fails as offline', async () => {
    expect(await settleWriteAfter(61_000)).toMatchObject({ reason: { code: 'offline' } });
  });
});
