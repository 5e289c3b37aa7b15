import { getPorts } from './addresses';
import { readPortOffset } from './portOffset';

test('the default offset applies when the variable is unset', () => {
  expect(readPortOffset(2000, {})).toBe(2000);
});

test('an offset of 0 overrides the default', () => {
  expect(readPortOffset(2000, { CORKLIGHT_PORT_OFFSET: '0' })).toBe(0);
});

test.each(['150', '-100', 'ten', '70000'])('the offset %s is rejected', value => {
  expect(() => readPortOffset(0, { CORKLIGHT_PORT_OFFSET: value })).toThrow(
    `CORKLIGHT_PORT_OFFSET must be a multiple of 100 from 0 to 25000, but is "${value}".`,
  );
});

test('the port ranges of adjacent offsets do not overlap', () => {
  const highestPort = Math.max(...Object.values(getPorts(0)));
  expect(Math.min(...Object.values(getPorts(100)))).toBeGreaterThan(highestPort);
});
