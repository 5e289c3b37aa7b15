import { hash } from 'node:crypto';

/** The first 64 bits of the SHA-256 digest of `text`, in hexadecimal. */
export function hashText(text: string): string {
  // A slice of the hexadecimal digest would retain all of it, and V8 compares slices slowly.
  return Buffer.from(hash('sha256', text)).toString('latin1', 0, 16);
}
