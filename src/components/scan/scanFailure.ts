import { hasErrorCode, OFFLINE_MESSAGE } from '@corklight/core/errors';
import compact from 'lodash/compact';
import { describeError } from '../../utils/describeError';
import type { ButtonProps } from '../common/Button';

export function describeScanFailure(error: unknown, subject: 'photo' | 'barcode') {
  if (hasErrorCode(error, 'offline')) {
    return { title: OFFLINE_MESSAGE, hint: `We kept your ${subject}, so you can try again later.` };
  }
  const message = describeError(error);
  const isKept = !hasErrorCode(error, 'invalid-argument');
  return {
    title: hasErrorCode(error, 'resource-exhausted')
      ? 'That’s all for now'
      : 'That scan didn’t work',
    hint: isKept ? `${message} We kept your ${subject}.` : message,
  };
}

interface WaitingScanHandlers {
  onRetry(): void;
  onKeep(): void;
  onDiscard(): void;
}

/** The buttons for a scan that failed and was kept. Past a limit, a retry would fail again. */
export function listWaitingScanActions(
  error: unknown,
  { onRetry, onKeep, onDiscard }: WaitingScanHandlers,
): ButtonProps[] {
  const canRetry = !hasErrorCode(error, 'resource-exhausted');
  return compact<ButtonProps>([
    canRetry && { label: 'Try again', onPress: onRetry },
    { label: 'Keep it for later', variant: canRetry ? 'secondary' : 'primary', onPress: onKeep },
    { label: 'Discard it', variant: 'plainDanger', onPress: onDiscard },
  ]);
}
