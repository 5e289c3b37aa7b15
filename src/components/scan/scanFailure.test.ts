import { AppError } from '@corklight/core/errors';
import { listWaitingScanActions } from './scanFailure';

function listActionLabels(errorCode) {
  const handlers = { onRetry: jest.fn(), onKeep: jest.fn(), onDiscard: jest.fn() };
  return listWaitingScanActions(new AppError(errorCode, ''), handlers).map(({ label }) => label);
}

test('a scan that failed offline leads with a retry', () => {
  expect(listActionLabels('offline')).toEqual(['Try again', 'Keep it for later', 'Discard it']);
});

test('a scan past the limit offers no retry', () => {
  expect(listActionLabels('resource-exhausted')).toEqual(['Keep it for later', 'Discard it']);
});
