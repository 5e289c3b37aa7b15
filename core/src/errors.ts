import { z } from 'zod';

/** The subset of the callable protocol's status codes that the functions return. */
export const serverErrorCodeSchema = z.enum([
  'invalid-argument',
  'unauthenticated',
  'permission-denied',
  'not-found',
  'already-exists',
  'failed-precondition',
  'resource-exhausted',
  'unavailable',
  'internal',
]);

/** The `details` payload of each error that a function returns. */
export const errorDetailsSchema = z.object({
  code: serverErrorCodeSchema,
  message: z.string(),
  /** Epoch milliseconds at which an exhausted limit resets. */
  retryAt: z.number().nullish(),
});

export type ErrorCode = z.infer<typeof serverErrorCodeSchema> | 'offline';

export const OFFLINE_MESSAGE = 'Needs a connection';
export const BUSY_MESSAGE = 'Corklight is busy. Please try again in a moment.';
export const INTERNAL_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** An expected failure. `message` is shown to the user. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly retryAt: number | null;

  constructor(code: ErrorCode, message: string, retryAt: number | null = null) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.retryAt = retryAt;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
