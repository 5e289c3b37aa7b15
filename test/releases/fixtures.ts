/**
 * Each directory holds what one release stored after the same scenario, with the same user ids: a
 * member with unsent and refused edits, another author and a moderator. The release wrote every
 * file except its input, catalog.csv. The files are never edited.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MEMBER_ID = '6YcS25olPGUtmT9bZKuFOD12qbsB';
export const AUTHOR_ID = 'J9FO3B8ukiztrdFs6mlJSrtJPNCN';
export const MODERATOR_ID = '6fIbFHHR4X9eO5nAiH1CgOpbXaRB';
/** From catalog.csv. The member cellared, tasted and reviewed it, and the author reviewed it. */
export const OLD_BLOCK_ID = '56401a3697808414';
/** From the starter catalog. */
export const MALBEC_ID = '240ad8b395fcd378';

const VERSION_PATTERN = /^\d+\.\d+\.\d+$/;

function reviveValue(_key: string, value) {
  if (value?.$timestamp) {
    const [seconds, nanoseconds] = value.$timestamp;
    return new Date(seconds * 1000 + nanoseconds / 1e6);
  }
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/** `transformText` is applied to the text of each file that is read. */
export function openRelease(version: string, transformText = (text: string) => text) {
  const directory = path.join(__dirname, version);
  const getPath = (fileName: string) => path.join(directory, fileName);
  const readText = (fileName: string) => transformText(readFileSync(getPath(fileName), 'utf8'));
  /** Returns stored texts by key, or Firestore documents by path. */
  const readJson = (fileName: string) => JSON.parse(readText(fileName), reviveValue);

  function listDocuments(collectionName: string, fileName = 'firestore.json') {
    const documents = readJson(fileName);
    return Object.keys(documents)
      .filter(documentPath => documentPath.startsWith(`${collectionName}/`))
      .map(documentPath => documents[documentPath]);
  }
  return { version, directory, getPath, readText, readJson, listDocuments };
}

export const RELEASES = readdirSync(__dirname)
  .filter(name => VERSION_PATTERN.test(name))
  .map(version => openRelease(version));

/**
 * What release 2.1.0 stores beyond the formats of 2.0.0. It wrote the catalog documents by importing
 * bulk-2.0.0/catalog and this directory's catalog.csv into bulk-2.0.0/firestore.json.
 */
export const ADDITIONS_2_1 = openRelease('additions-2.1.0');

/**
 * What release 2.2.0 added: the keeping years in the cellar cache, and a catalog snapshot with an
 * excerpt. It wrote the catalog documents by importing this directory's catalog.csv.
 */
export const ADDITIONS_2_2 = openRelease('additions-2.2.0');
