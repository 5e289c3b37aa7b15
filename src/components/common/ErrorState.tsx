import { hasErrorCode, OFFLINE_MESSAGE } from '@corklight/core/errors';
import { useIsOnline } from '../../stores/connectivity';
import { describeError } from '../../utils/describeError';
import { EmptyState } from './EmptyState';
import { MissingState } from './MissingState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const isOnline = useIsOnline();
  const retryAction = { label: 'Try again', onPress: onRetry };

  if (hasErrorCode(error, 'offline')) {
    return (
      <EmptyState
        scene="offline"
        title={OFFLINE_MESSAGE}
        hint={
          isOnline
            ? 'We couldn’t reach Corklight. Try again in a moment.'
            : 'Check your signal or Wi-Fi, then try again.'
        }
        actions={[retryAction]}
      />
    );
  }
  if (hasErrorCode(error, 'not-found')) {
    return <MissingState hint={describeError(error)} />;
  }
  return (
    <EmptyState
      scene="error"
      title="That didn’t work"
      hint={describeError(error)}
      actions={[retryAction]}
    />
  );
}
