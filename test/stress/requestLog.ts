import { setTimeout as sleep } from 'node:timers/promises';
import { AppError, type ErrorCode } from '@corklight/core/errors';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 8000;
const MAX_ATTEMPT_COUNT = 15;
const TRANSIENT_CODES: ErrorCode[] = ['offline', 'unavailable'];

/** Counts the outcome of every request, and collects the failures that the app must never show. */
export class RequestLog {
  readonly outcomes: { name: string; code: ErrorCode | 'ok' }[] = [];
  readonly violations: string[] = [];
  /** A request that started before this `performance.now()` time may fail as `offline`. */
  offlineAllowedUntil = 0;

  countOutcomes(code: ErrorCode): number {
    return this.outcomes.filter(outcome => outcome.code === code).length;
  }

  /** Makes one attempt. Resolves to the result or to the AppError. */
  async sendOnce<Result>(name: string, sendRequest: () => Promise<Result>) {
    const startTime = performance.now();
    try {
      const result = await sendRequest();
      this.outcomes.push({ name, code: 'ok' });
      return result;
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw new Error(`${name} failed with an untyped error: ${error}`);
      }
      const { code } = error;
      this.outcomes.push({ name, code });
      if (code === 'internal') {
        this.violations.push(`${name} failed as internal.`);
      } else if (code === 'offline' && startTime > this.offlineAllowedUntil) {
        const durationMs = Math.round(performance.now() - startTime);
        this.violations.push(`${name} failed as offline after ${durationMs} ms, with no outage.`);
      }
      return error;
    }
  }

  /** Retries transient failures. Resolves to null for one of `refusalCodes`; rejects for any other. */
  async sendWithRetry<Result>(
    name: string,
    sendRequest: () => Promise<Result>,
    refusalCodes: ErrorCode[] = [],
  ): Promise<Result | null> {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const outcome = await this.sendOnce(name, sendRequest);
      if (!(outcome instanceof AppError)) {
        return outcome;
      }
      if (refusalCodes.includes(outcome.code)) {
        return null;
      }
      if (!TRANSIENT_CODES.includes(outcome.code)) {
        throw new Error(`${name} was refused as ${outcome.code}: ${outcome.message}`);
      }
      await sleep(Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attempt, MAX_RETRY_DELAY_MS));
    }
    throw new Error(`${name} failed ${MAX_ATTEMPT_COUNT} times.`);
  }
}
