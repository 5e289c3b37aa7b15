import path from 'node:path';
import { COLLECTIONS } from '@corklight/core/collections';
import { union, without } from 'lodash';
import configuration from '../../firestore.indexes.json';
import { COLLECTION_ACCESS } from '../functions/accessMatrixCollections';
import { createProgram, findFirestoreUsage } from './firestoreUsage';
import { canServeQuery, findIndexProblems } from './indexRequirements';
import { findInFile, listSourcePaths, readProjectFile } from './sourceFiles';

// ESLint confines the app's use of the Firebase SDK to src/api.
const SOURCE_PATHS = ['src/api', 'functions/src', 'scripts', 'catalog'].flatMap(listSourcePaths);
const UNANALYZABLE_PATHS = listSourcePaths('test/static/unanalyzable_queries');

const program = createProgram([...SOURCE_PATHS, ...UNANALYZABLE_PATHS]);
const { queries, collectionNames } = findFirestoreUsage(program, SOURCE_PATHS);

describe('indexes', () => {
  test('every query has its index', () => {
    expect(findIndexProblems(queries, configuration)).toEqual([]);
  });

  test('every composite index serves a query', () => {
    const unusedIndexes = configuration.indexes.filter(
      index => !queries.some(query => canServeQuery(index, query)),
    );
    expect(unusedIndexes).toEqual([]);
  });

  test.each(configuration.indexes)('removing index %# is reported', index => {
    const indexes = without(configuration.indexes, index);
    expect(findIndexProblems(queries, { ...configuration, indexes })).toContainEqual(
      expect.stringContaining(`needs an index on ${index.collectionGroup}`),
    );
  });

  test('exempting a queried field is reported', () => {
    const fieldOverrides = [{ collectionGroup: 'wines', fieldPath: 'ratedAt' }];
    expect(findIndexProblems(queries, { ...configuration, fieldOverrides })).toContainEqual(
      expect.stringContaining('uses the exempt field wines.ratedAt'),
    );
  });

  test.each(UNANALYZABLE_PATHS.map(filePath => [path.basename(filePath), filePath]))(
    'the query in %s is rejected',
    (_fileName, filePath) => {
      expect(() => findFirestoreUsage(program, [filePath])).toThrow('Cannot analyze');
    },
  );
});

describe('collections', () => {
  const ruleCollectionNames = findInFile('firestore.rules', /match \/(\w+)\/\{\w+\} \{/g);
  const allNames = union(collectionNames, ruleCollectionNames).sort();

  test('the access matrix lists every collection in the source and the rules', () => {
    expect(Object.keys(COLLECTION_ACCESS).sort()).toEqual(allNames);
  });

  test('COLLECTIONS declares every collection in the source and the rules', () => {
    expect(Object.keys(COLLECTIONS).sort()).toEqual(allNames);
  });

  test('docs/data-model.md has a row for every collection', () => {
    const documentedNames = findInFile('docs/data-model.md', /^\| `(\w+)` \|/gm);
    expect(without(allNames, ...documentedNames)).toEqual([]);
  });

  test('every field override names an existing collection', () => {
    const overriddenNames = configuration.fieldOverrides.map(override => override.collectionGroup);
    expect(without(overriddenNames, ...allNames)).toEqual([]);
  });

  test('the collections of the modules that write expiresAt have a TTL policy', () => {
    const expiringFields = SOURCE_PATHS.filter(filePath =>
      /expiresAt(:| =) Timestamp/.test(readProjectFile(filePath)),
    )
      .flatMap(filePath => findInFile(filePath, /\.collection\(COLLECTIONS\.(\w+)\)/g))
      // Permanent, but written by the same module as scanTickets.
      .filter(name => name !== 'memberBarcodes')
      .map(name => `${name}.expiresAt`);
    const ttlFields = configuration.fieldOverrides
      .filter(override => override.ttl)
      .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
    expect(new Set(ttlFields)).toEqual(new Set(expiringFields));
  });
});
