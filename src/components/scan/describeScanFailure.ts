import { hasErrorCode, OFFLINE_MESSAGE } from '@corklight/core/errors';
import { describeError } from '../../utils/describeError';

export function describeScanFailure(error: unknown, subject: 'photo' | 'barcode') {
  const keptNote = `Your ${subject} is kept on this phone, so you can retry later.`;
  if (hasErrorCode(error, 'offline')) {
    return { title: OFFLINE_MESSAGE, hint: keptNote };
  }
  const isKept = !hasErrorCode(error, 'invalid-argument');
  const message = describeError(error);
  return { title: 'That scan didn’t work', hint: isKept ? `${message} ${keptNote}` : message };
}
