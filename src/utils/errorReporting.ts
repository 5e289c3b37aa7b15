import type { ErrorReport } from '@corklight/core/errorReports';

export interface ErrorContext {
  kind: ErrorReport['kind'];
  /** The name of the function, collection, query or stored format. Never a member's text or id. */
  source?: string;
}

/** An entry point passes one implementation to `App`. Its methods never reject. */
export interface ErrorReporter {
  /** Resolves once the report would survive the end of the process. */
  captureError(error: unknown, context: ErrorContext): Promise<void>;
  /** Called at launch and on each reconnection. */
  sendReports(): Promise<void>;
}

let registeredReporter: ErrorReporter | null = null;

export function registerErrorReporter(reporter: ErrorReporter): void {
  registeredReporter = reporter;
}

/** Passes an unexpected failure to the reporter that the entry point gave to `App`. */
export function reportError(error: unknown, context: ErrorContext): void {
  void registeredReporter?.captureError(error, context);
}
