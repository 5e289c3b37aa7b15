import { z } from 'zod';
import { reportError } from '../utils/errorReporting';
import { parseStoredContent, type StoredFormat } from './formats/storedFormat';

const envelopeSchema = z.looseObject({ version: z.int().positive().default(1) });

/**
 * Parses a JSON object with a `version`. Its content is the property `contentKey`, or else the
 * object itself. Reports unreadable text, and returns null for it.
 */
export function parseStoredJson<Value>(
  text: string,
  format: StoredFormat<Value>,
  contentKey?: string,
): Value | null {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    const content = contentKey ? envelope[contentKey] : envelope;
    return parseStoredContent(format, envelope.version, content);
  } catch (error) {
    reportError(error, { kind: 'storage', source: format.name });
    return null;
  }
}
