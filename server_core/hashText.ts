import { hash } from 'node:crypto';

/** The first 64 bits of the SHA-256 digest of `text`, in hexadecimal. */
export function hashText(text: string): string {
  return hash('sha256', text).slice(0, 16);
}
