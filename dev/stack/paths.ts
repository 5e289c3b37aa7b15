import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/**
 * Returns the directory for the generated files of one stack. No path segment may start with a dot,
 * because the Functions emulator does not watch such paths.
 */
export function getStackDirectory(portOffset: number): string {
  return path.join(ROOT_DIRECTORY, 'build', `stack-${portOffset}`);
}
