/** A native module can reject with a plain object, so `instanceof Error` is not reliable. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
