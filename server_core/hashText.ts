import { createHash } from 'node:crypto';

/** The first 64 bits of the SHA-256 digest of `text`, in hexadecimal. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}
