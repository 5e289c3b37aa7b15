import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

/** Returns the absolute paths of the TypeScript files under `directory`, without tests. */
export function listSourcePaths(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith('.ts') && !filePath.endsWith('.test.ts'))
    .map(filePath => path.join(ROOT_DIRECTORY, directory, filePath));
}

export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern` in the file. */
export function findInFile(filePath: string, pattern: RegExp): string[] {
  return [...readProjectFile(filePath).matchAll(pattern)].map(match => match[1]);
}
