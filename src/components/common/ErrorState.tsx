import { hasErrorCode, OFFLINE_MESSAGE } from '@corklight/core/errors';
import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../stores/connectivity';
import { describeError } from '../../utils/describeError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const navigation = useNavigation();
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
    return (
      <EmptyState
        scene="search"
        title="Not here anymore"
        hint={describeError(error)}
        actions={
          navigation.canGoBack()
            ? [{ label: 'Go back', onPress: navigation.goBack }]
            : [retryAction]
        }
      />
    );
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
