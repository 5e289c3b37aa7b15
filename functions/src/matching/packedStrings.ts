/** Strings without line breaks, each followed by one. They decode many times faster than an array. */
export type PackedStrings = string;

export function packStrings(strings: readonly string[]): PackedStrings {
  return [...strings, ''].join('\n');
}

export function unpackStrings(packedStrings: PackedStrings): string[] {
  return packedStrings.split('\n').slice(0, -1);
}
