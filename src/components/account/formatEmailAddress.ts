/** Inserts a zero-width space, so that a long address wraps before its "@" and not inside a word. */
export function formatEmailAddress(email: string): string {
  return email.replace('@', '\u200b@');
}
