import type { z } from 'zod';
import { reportError } from '../utils/errorReporting';

/** Validates `data` from the function or collection named `source`, and reports a mismatch. */
export function safeParseResponse<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
  source: string,
) {
  const result = schema.safeParse(data);
  if (!result.success) {
    reportError(result.error, { kind: 'response', source });
  }
  return result;
}

/** Like safeParseResponse, but returns the data or throws the ZodError. */
export function parseResponse<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
  source: string,
): z.output<Schema> {
  const result = safeParseResponse(schema, data, source);
  if (!result.success) {
    throw result.error;
  }
  return result.data;
}
