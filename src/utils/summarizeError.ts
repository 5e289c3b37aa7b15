import {
  identifierSchema,
  MAX_SCHEMA_ISSUES,
  MAX_STACK_FRAMES,
} from '@corklight/core/errorReports';
import { ZodError } from 'zod';

const FIELD_NAME_PATTERN = /^[a-z][a-zA-Z]*$/;
/** A frame of Hermes or V8, such as `at WineScreen (address at index.bundle:1:48211)`. */
const STACK_FRAME_PATTERN = /^ +at (?:(\S+) )?.*:(\d+):(\d+)\)?$/gm;

function toIdentifier(value: unknown): string | null {
  return identifierSchema.safeParse(value).data ?? null;
}

/** Masks array indexes and record keys, which can be ids or a member's words. */
function formatIssuePath(path: PropertyKey[]): string | null {
  const segments = path.map(String).map(key => (FIELD_NAME_PATTERN.test(key) ? key : '*'));
  return toIdentifier(segments.join('.'));
}

function listStackFrames({ stack = '', message }: Error) {
  // A stack starts with the message, and a line of the message can look like a frame.
  return [...stack.replace(message, '').matchAll(STACK_FRAME_PATTERN)]
    .slice(0, MAX_STACK_FRAMES)
    .map(([, functionName, line, column]) => ({
      functionName: toIdentifier(functionName),
      line: Number(line),
      column: Number(column),
    }));
}

/** Describes `error` without its message, which can quote a member's text. */
export function summarizeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { errorName: null, errorCode: null, schemaIssues: [], stackFrames: [] };
  }
  const issues = error instanceof ZodError ? error.issues.slice(0, MAX_SCHEMA_ISSUES) : [];
  return {
    errorName: toIdentifier(error.name),
    errorCode: 'code' in error ? toIdentifier(error.code) : null,
    schemaIssues: issues.map(({ path, code }) => ({ path: formatIssuePath(path), code })),
    stackFrames: listStackFrames(error),
  };
}
