import {
  AppError,
  BUSY_MESSAGE,
  errorDetailsSchema,
  INTERNAL_ERROR_MESSAGE,
  OFFLINE_MESSAGE,
} from '@corklight/core/errors';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { getFirebase } from './firebase';
import { RequestTimeoutError } from './requestTimeoutError';

export const DEFAULT_TIMEOUT_MS = 20_000;

/** The codes with which the Firebase SDKs report a request that got no response. */
const NETWORK_ERROR_CODES = new Set([
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
  'auth/network-request-failed',
]);

const sdkErrorSchema = z.object({ code: z.string(), details: z.unknown().optional() });

export function createOfflineError(): AppError {
  return new AppError('offline', OFFLINE_MESSAGE);
}

/** Converts the `details` of a function's error. Returns null if they are not in its format. */
export function parseErrorDetails(details: unknown): AppError | null {
  const { data } = errorDetailsSchema.safeParse(details);
  return data ? new AppError(data.code, data.message, data.retryAt) : null;
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const { code = '', details } = sdkErrorSchema.safeParse(error).data ?? {};
  const serverError = parseErrorDetails(details);
  if (serverError) {
    return serverError;
  }
  if (NETWORK_ERROR_CODES.has(code)) {
    return createOfflineError();
  }
  switch (code) {
    case 'permission-denied':
      return new AppError('permission-denied', 'Your account isn’t allowed to do that.');
    case 'aborted':
    case 'resource-exhausted':
    case 'functions/resource-exhausted':
      return new AppError('unavailable', BUSY_MESSAGE);
    case 'not-found':
      return new AppError('not-found', 'That no longer exists.');
    case 'unauthenticated':
    case 'functions/unauthenticated':
    case 'auth/user-token-expired':
    case 'auth/user-disabled':
      return new AppError('unauthenticated', 'Please sign in again.');
    case 'auth/account-exists-with-different-credential':
      return new AppError('already-exists', 'That address has an account. Continue with e-mail.');
    default:
      return new AppError('internal', INTERNAL_ERROR_MESSAGE);
  }
}

const accessErrorListeners = new Set<() => void>();

/** Calls `listener` whenever a request fails as `unauthenticated` or `permission-denied`. */
export function subscribeToAccessErrors(listener: () => void): () => void {
  accessErrorListeners.add(listener);
  return () => accessErrorListeners.delete(listener);
}

/** Runs a Firebase request with a timeout. Every failure rejects with an AppError. */
export async function runRequest<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) {
    throw createOfflineError();
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const request = sendRequest();
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(() => reject(new RequestTimeoutError(request)), timeoutMs);
    });
    return await Promise.race([request, timeout]);
  } catch (error) {
    const appError = toAppError(error);
    if (appError.code === 'unauthenticated' || appError.code === 'permission-denied') {
      accessErrorListeners.forEach(listener => listener());
    }
    throw appError;
  } finally {
    clearTimeout(timer);
  }
}

/** A rejection handler that gives a timed-out request a second, longer timeout. */
export async function extendTimeout(error: unknown): Promise<void> {
  if (!(error instanceof RequestTimeoutError)) {
    throw error;
  }
  await runRequest(() => error.pendingRequest, 2 * DEFAULT_TIMEOUT_MS);
}

/** Returns a valid ID token once the stored sign-in has loaded, or null for a guest. */
export async function getIdToken(): Promise<string | null> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  return (await auth.currentUser?.getIdToken()) ?? null;
}

/** Like runRequest, but rejects with `unauthenticated` unless `userId` is the signed-in user. */
export function runRequestAs<Result>(
  userId: string,
  sendRequest: () => Promise<Result>,
  timeoutMs?: number,
): Promise<Result> {
  return runRequest(async () => {
    await getIdToken();
    if (getFirebase().auth.currentUser?.uid !== userId) {
      throw new AppError('unauthenticated', 'Please sign in again.');
    }
    return sendRequest();
  }, timeoutMs);
}
