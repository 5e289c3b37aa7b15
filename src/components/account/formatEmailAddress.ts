/** Inserts zero-width spaces, so that a long address wraps before "@" or "." and not inside a word. */
export function formatEmailAddress(email: string): string {
  return email.replace(/[@.]/g, '\u200b$&');
}
