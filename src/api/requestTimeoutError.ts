import { AppError, OFFLINE_MESSAGE } from '@corklight/core/errors';

/** The request is still in flight, so a write can yet be committed. */
export class RequestTimeoutError extends AppError {
  readonly pendingRequest: Promise<unknown>;

  constructor(pendingRequest: Promise<unknown>) {
    super('offline', OFFLINE_MESSAGE);
    this.pendingRequest = pendingRequest;
  }
}
