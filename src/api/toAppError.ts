import {
  AppError,
  BUSY_MESSAGE,
  errorDetailsSchema,
  INTERNAL_ERROR_MESSAGE,
  OFFLINE_MESSAGE,
} from '@corklight/core/errors';
import { z } from 'zod';

/** The Functions SDK appends the HTTP status to its message: "[500]", or "[0]" for no response. */
const HTTP_STATUS_PATTERN = /\[(\d{3})\]$/;
/** Matches the message of a rejected `fetch`, which the Firestore SDK quotes in its own. */
const FETCH_FAILURE_PATTERN = /network|fetch/i;

const sdkErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});

export function createOfflineError(): AppError {
  return new AppError('offline', OFFLINE_MESSAGE);
}

export function createUnauthenticatedError(): AppError {
  return new AppError('unauthenticated', 'Please sign in again.');
}

/** The error for a function's response without error details, such as one from the platform. */
export function createStatusError(status: number): AppError {
  if (status === 401) {
    return createUnauthenticatedError();
  }
  return status === 429 || status >= 500
    ? new AppError('unavailable', BUSY_MESSAGE)
    : new AppError('internal', INTERNAL_ERROR_MESSAGE);
}

/** Converts the `details` of a function's error. Returns null if they are not in its format. */
export function parseErrorDetails(details: unknown): AppError | null {
  const { data } = errorDetailsSchema.safeParse(details);
  return data ? new AppError(data.code, data.message, data.retryAt) : null;
}

/** The SDK's code is `internal` for both HTTP 500 and a network failure, so the status decides. */
function parseFunctionStatus(message: string): AppError {
  const status = HTTP_STATUS_PATTERN.exec(message)?.[1];
  return status === undefined ? createOfflineError() : createStatusError(Number(status));
}

/** Converts an error of a Firebase SDK. The code is `offline` only if no response arrived. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const { code = '', message = '', details } = sdkErrorSchema.safeParse(error).data ?? {};
  if (code.startsWith('functions/')) {
    return parseErrorDetails(details) ?? parseFunctionStatus(message);
  }
  switch (code) {
    case 'auth/network-request-failed':
      return createOfflineError();
    // Firestore's code for both HTTP 500 and a network failure.
    case 'unknown':
      return FETCH_FAILURE_PATTERN.test(message)
        ? createOfflineError()
        : new AppError('unavailable', BUSY_MESSAGE);
    case 'aborted':
    case 'deadline-exceeded':
    case 'resource-exhausted':
    case 'unavailable':
      return new AppError('unavailable', BUSY_MESSAGE);
    case 'permission-denied':
      return new AppError('permission-denied', 'Your account isn’t allowed to do that.');
    case 'not-found':
      return new AppError('not-found', 'That no longer exists.');
    case 'unauthenticated':
    case 'auth/user-token-expired':
    case 'auth/user-disabled':
      return createUnauthenticatedError();
    case 'auth/account-exists-with-different-credential':
      return new AppError('already-exists', 'That address has an account. Continue with e-mail.');
    default:
      return new AppError('internal', INTERNAL_ERROR_MESSAGE);
  }
}
