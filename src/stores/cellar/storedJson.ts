import type { z } from 'zod';

/** Returns null if `text` is missing, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
