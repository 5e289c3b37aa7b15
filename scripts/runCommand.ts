export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command's body. A failure prints one line, without a stack trace, and sets exit code 1. */
export function runCommand(body: () => Promise<void>): void {
  body().catch(error => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
