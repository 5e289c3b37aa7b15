import { isDeepStrictEqual } from 'node:util';
import type { DocumentData } from 'firebase-admin/firestore';
import filter from 'lodash/filter';
import groupBy from 'lodash/groupBy';
import { getCatalogIndex } from '../../../functions/src/catalog/getCatalogIndex';
import { firestore } from '../../support/admin';

/** Reads every document, with its `path` added, and the search index as a function loads it. */
export async function readDatabase() {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  const documents: DocumentData[] = snapshots
    .flatMap(snapshot => snapshot.docs)
    .map(document => ({ ...document.data(), path: document.ref.path }));
  const documentsByCollection = groupBy(documents, ({ path }) => path.split('/')[0]);
  const documentsByPath = new Map(documents.map(document => [document.path, document]));
  return {
    documents,
    catalogIndex: await getCatalogIndex(),
    getDocument: (path: string) => documentsByPath.get(path),
    findDocuments: (collectionName: string, fields = {}) =>
      filter(documentsByCollection[collectionName], fields),
  };
}

export type Database = Awaited<ReturnType<typeof readDatabase>>;

/** Returns a message that starts with `label` if the values differ, and no message otherwise. */
export function compareValues(label: string, actual: unknown, expected: unknown): string[] {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [`${label} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}.`];
}
