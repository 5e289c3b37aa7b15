import { onlineManager } from '@tanstack/react-query';
import { getFirebase } from './firebase';
import { RequestTimeoutError } from './requestTimeoutError';
import { createOfflineError, createUnauthenticatedError, toAppError } from './toAppError';

export const DEFAULT_TIMEOUT_MS = 20_000;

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
      throw createUnauthenticatedError();
    }
    return sendRequest();
  }, timeoutMs);
}
