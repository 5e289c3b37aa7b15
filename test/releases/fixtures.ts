/**
 * Reads what release 1.0.0 stored for one member, who had 19 unsent edits and a refused one. That
 * release wrote every file except its input, catalog.csv. The files are never edited.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURE_DIRECTORY = path.join(__dirname, '1.0.0');

export const MEMBER_ID = '6YcS25olPGUtmT9bZKuFOD12qbsB';
export const AUTHOR_ID = 'J9FO3B8ukiztrdFs6mlJSrtJPNCN';
export const MODERATOR_ID = '6fIbFHHR4X9eO5nAiH1CgOpbXaRB';
/** From catalog.csv. The member cellared, tasted and reviewed it, and the author reviewed it. */
export const OLD_BLOCK_ID = '56401a3697808414';
/** From the starter catalog. */
export const MALBEC_ID = '240ad8b395fcd378';

export function getFixturePath(fileName: string): string {
  return path.join(FIXTURE_DIRECTORY, fileName);
}

function reviveValue(_key: string, value) {
  if (value?.$timestamp) {
    const [seconds, nanoseconds] = value.$timestamp;
    return new Date(seconds * 1000 + nanoseconds / 1e6);
  }
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/** Returns stored texts by key, or Firestore documents by path. */
export function readFixture(fileName: string, transformText = (text: string) => text) {
  return JSON.parse(transformText(readFileSync(getFixturePath(fileName), 'utf8')), reviveValue);
}

export function listDocuments(collectionName: string, documents = readFixture('firestore.json')) {
  return Object.keys(documents)
    .filter(documentPath => documentPath.startsWith(`${collectionName}/`))
    .map(documentPath => documents[documentPath]);
}
