import { isEqual, uniq, uniqBy, xor } from 'lodash';
import { DOCUMENT_ID_FIELD, type SourceQuery } from './firestoreUsage';

interface IndexField {
  fieldPath: string;
  order: string;
}

interface CompositeIndex {
  collectionGroup: string;
  fields: IndexField[];
}

interface IndexConfiguration {
  indexes: CompositeIndex[];
  fieldOverrides: { collectionGroup: string; fieldPath: string }[];
}

const EQUALITY_OPERATORS = ['==', 'in'];
const RANGE_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];
const DIRECTIONS = ['asc', 'desc'];
const SUPPORTED_OPERATORS = [...EQUALITY_OPERATORS, ...RANGE_OPERATORS, ...DIRECTIONS];

function filterConstraints(query: SourceQuery, operators: string[]) {
  return query.constraints.filter(({ operator }) => operators.includes(operator));
}

function getEqualityFields(query: SourceQuery): string[] {
  return uniq(filterConstraints(query, EQUALITY_OPERATORS).map(({ field }) => field));
}

/** A range filter implies an ascending order on its field, after the explicit orderings. */
function getSortFields(query: SourceQuery): IndexField[] {
  const fields = uniqBy(
    [...filterConstraints(query, DIRECTIONS), ...filterConstraints(query, RANGE_OPERATORS)],
    'field',
  ).map(({ field, operator }) => ({
    fieldPath: field,
    order: operator === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  // Every index ends with the document id, in the direction of its last field.
  const implicitField = {
    fieldPath: DOCUMENT_ID_FIELD,
    order: fields.at(-2)?.order ?? 'ASCENDING',
  };
  return fields.filter(field => !isEqual(field, implicitField));
}

/** Firestore merges single-field indexes for a query that has only equality filters. */
function needsCompositeIndex(query: SourceQuery): boolean {
  const sortFieldCount = getSortFields(query).length;
  return sortFieldCount > 0 && sortFieldCount + getEqualityFields(query).length > 1;
}

export function canServeQuery(index: CompositeIndex, query: SourceQuery): boolean {
  const equalityFields = getEqualityFields(query);
  const leadingFields = index.fields.slice(0, equalityFields.length).map(field => field.fieldPath);
  return (
    index.collectionGroup === query.collectionName &&
    xor(leadingFields, equalityFields).length === 0 &&
    isEqual(index.fields.slice(equalityFields.length), getSortFields(query))
  );
}

function findQueryProblems(query: SourceQuery, configuration: IndexConfiguration): string[] {
  const { collectionName, constraints } = query;
  const unsupported = constraints.filter(({ operator }) => !SUPPORTED_OPERATORS.includes(operator));
  if (unsupported.length > 0) {
    return unsupported.map(({ operator }) => `uses the unsupported operator ${operator}`);
  }
  if (needsCompositeIndex(query)) {
    const sortFields = getSortFields(query).map(({ fieldPath, order }) => `${fieldPath} ${order}`);
    const fields = [...getEqualityFields(query), ...sortFields].join(', ');
    return configuration.indexes.some(index => canServeQuery(index, query))
      ? []
      : [`needs an index on ${collectionName ?? 'an unknown collection'} (${fields})`];
  }
  return configuration.fieldOverrides
    .filter(({ collectionGroup }) => collectionName === null || collectionGroup === collectionName)
    .filter(({ fieldPath }) =>
      constraints.some(({ field }) => `${field}.`.startsWith(`${fieldPath}.`)),
    )
    .map(
      ({ collectionGroup, fieldPath }) => `uses the exempt field ${collectionGroup}.${fieldPath}`,
    );
}

/** Describes each of `queries` that Cloud Firestore would reject under `configuration`. */
export function findIndexProblems(
  queries: SourceQuery[],
  configuration: IndexConfiguration,
): string[] {
  return uniq(
    queries.flatMap(query =>
      findQueryProblems(query, configuration).map(problem => `${query.location} ${problem}`),
    ),
  );
}
