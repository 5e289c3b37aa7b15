import mapValues from 'lodash/mapValues';
import { ENVIRONMENT } from '../../app/environment';

const ROOT_NAME = `projects/${ENVIRONMENT.FIREBASE_PROJECT_ID}/databases/(default)/documents`;

/** Documents in the REST format, by resource name. */
const documents = new Map();

function encodeValue(value) {
  if (value === null) {
    return { nullValue: null };
  }
  if (Array.isArray(value)) {
    return { arrayValue: { values: value.map(encodeValue) } };
  }
  if (typeof value === 'object') {
    return { mapValue: { fields: mapValues(value, encodeValue) } };
  }
  const keysByType = { boolean: 'booleanValue', number: 'doubleValue', string: 'stringValue' };
  return { [keysByType[typeof value]]: value };
}

function applyWrite({ update: { name, fields }, updateTransforms = [] }) {
  const updateTime = new Date().toISOString();
  const timeFields = updateTransforms
    .filter(transform => transform.setToServerValue)
    .map(({ fieldPath }) => [fieldPath, { timestampValue: updateTime }]);
  documents.set(name, {
    name,
    updateTime,
    fields: { ...documents.get(name)?.fields, ...fields, ...Object.fromEntries(timeFields) },
  });
}

export function storeDocument(path, data) {
  applyWrite({ update: { name: `${ROOT_NAME}/${path}`, fields: mapValues(data, encodeValue) } });
}

export function listDocuments(collectionId) {
  return [...documents.values()].filter(({ name }) =>
    name.startsWith(`${ROOT_NAME}/${collectionId}/`),
  );
}

export function clearDocuments() {
  documents.clear();
}

/** The REST methods that the lite SDK calls. A query returns its whole collection. */
export const FIRESTORE_HANDLERS = {
  'documents:batchGet': request =>
    request.documents.map(name => ({
      ...(documents.has(name) ? { found: documents.get(name) } : { missing: name }),
      readTime: new Date().toISOString(),
    })),
  'documents:runQuery': ({ structuredQuery }) =>
    listDocuments(structuredQuery.from[0].collectionId).map(document => ({ document })),
  'documents:commit': ({ writes }) => {
    writes.filter(write => write.update).forEach(applyWrite);
    return {};
  },
};
