import { toAppError } from './request';

test('a write that lost a lock conflict is unavailable, not internal', () => {
  expect(toAppError({ code: 'aborted' }).code).toBe('unavailable');
});
