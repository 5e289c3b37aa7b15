import { hasErrorCode, OFFLINE_MESSAGE } from '@corklight/core/errors';
import { describeError } from '../../utils/describeError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const actions = [{ label: 'Try again', onPress: onRetry }];
  return hasErrorCode(error, 'offline') ? (
    <EmptyState
      scene="offline"
      title={OFFLINE_MESSAGE}
      hint="Check your signal or Wi-Fi, then try again."
      actions={actions}
    />
  ) : (
    <EmptyState
      scene="error"
      title="That didn’t work"
      hint={describeError(error)}
      actions={actions}
    />
  );
}
