import { hasErrorCode, OFFLINE_MESSAGE } from '@corklight/core/errors';
import { useIsOnline } from '../../stores/connectivity';
import { describeError } from '../../utils/describeError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const isOnline = useIsOnline();
  const actions = [{ label: 'Try again', onPress: onRetry }];
  return hasErrorCode(error, 'offline') ? (
    <EmptyState
      scene="offline"
      title={OFFLINE_MESSAGE}
      hint={
        isOnline
          ? 'We couldn’t reach Corklight. Try again in a moment.'
          : 'Check your signal or Wi-Fi, then try again.'
      }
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
