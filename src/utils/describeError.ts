import { AppError, INTERNAL_ERROR_MESSAGE } from '@corklight/core/errors';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

/** Formats the reset of an hourly or daily limit in local time, such as "at 4:00 PM". */
export function formatResetTime(resetAt: number): string {
  return `${isToday(resetAt) ? '' : 'tomorrow '}at ${format(resetAt, 'p')}`;
}

/** Returns the text to show for any thrown value. */
export function describeError(error: unknown): string {
  if (!(error instanceof AppError)) {
    return INTERNAL_ERROR_MESSAGE;
  }
  return error.retryAt
    ? `${error.message} Try again ${formatResetTime(error.retryAt)}.`
    : error.message;
}
