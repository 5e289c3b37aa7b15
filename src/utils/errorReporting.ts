export interface ErrorContext {
  kind: 'crash' | 'unhandled' | 'response' | 'storage';
  /** The name of the function, collection or stored format. Never a member's text or id. */
  source?: string;
}

export type ErrorReporter = (error: unknown, context: ErrorContext) => void;

let registeredReporter: ErrorReporter | null = null;

export function registerErrorReporter(reporter: ErrorReporter): void {
  registeredReporter = reporter;
}

/** Passes an unexpected failure to the reporter that the entry point gave to `App`. */
export function reportError(error: unknown, context: ErrorContext): void {
  registeredReporter?.(error, context);
}
