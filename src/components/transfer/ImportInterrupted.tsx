import { hasErrorCode, OFFLINE_MESSAGE } from '@corklight/core/errors';
import { describeError } from '../../utils/describeError';
import { EmptyState } from '../common/EmptyState';

const SAVED_HINT = 'What’s imported so far is saved. Continuing adds no duplicates.';

interface ImportInterruptedProps {
  /** Null if the member paused the import. */
  error: Error | null;
  onContinue(): void;
  onClose(): void;
}

export function ImportInterrupted({ error, onContinue, onClose }: ImportInterruptedProps) {
  const actions = [
    { label: 'Continue importing', onPress: onContinue },
    { label: 'Not now', onPress: onClose },
  ];
  if (!error) {
    return <EmptyState icon="pause" title="Import paused" hint={SAVED_HINT} actions={actions} />;
  }
  return hasErrorCode(error, 'offline') ? (
    <EmptyState scene="offline" title={OFFLINE_MESSAGE} hint={SAVED_HINT} actions={actions} />
  ) : (
    <EmptyState
      scene="error"
      title="The import stopped"
      hint={describeError(error)}
      actions={actions}
    />
  );
}
