import path from 'node:path';
import { compact, uniq } from 'lodash';
import ts from 'typescript';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { createDataFlow, getCalleeName, type Value } from './dataFlow';

export interface Constraint {
  field: string;
  /** A filter's operator, or an ordering's `asc` or `desc`. */
  operator: string;
}

export interface SourceQuery {
  /** Null if the collection is unknown until run time. */
  collectionName: string | null;
  constraints: Constraint[];
  location: string;
}

export const DOCUMENT_ID_FIELD = '__name__';

const CONSTRAINT_NAMES = ['where', 'orderBy'];
const INDEX_NEUTRAL_METHODS = ['limit', 'select', 'startAfter', 'startAt', 'endBefore', 'endAt'];
/** The app's functions that take a source and then constraints. */
const CLIENT_QUERY_NAMES = ['query', 'queryDocuments'];
/** These need kinds of index that `findIndexProblems` does not check. */
const UNSUPPORTED_NAMES = ['collectionGroup', 'limitToLast', 'findNearest'];

function getLocation(node: ts.Node): string {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative(ROOT_DIRECTORY, sourceFile.fileName)}:${line + 1}`;
}

function throwAnalysisError(node: ts.Node): never {
  throw new Error(`Cannot analyze \`${node.getText()}\` at ${getLocation(node)}.`);
}

/** Whether `call` is a query method whose result receives no further constraint in its chain. */
function isLastConstraintMethod({ expression, parent }: ts.CallExpression): boolean {
  const isContinued =
    ts.isPropertyAccessExpression(parent) && CONSTRAINT_NAMES.includes(parent.name.text);
  return ts.isPropertyAccessExpression(expression) && !isContinued;
}

export function createProgram(filePaths: string[]): ts.Program {
  const options = {
    module: ts.ModuleKind.Preserve,
    lib: ['lib.es2023.d.ts'],
    target: ts.ScriptTarget.ES2023,
    strict: true,
    types: [],
  };
  const host = ts.createCompilerHost(options);
  // Most of the text in the libraries' declaration files is JSDoc.
  host.jsDocParsingMode = ts.JSDocParsingMode.ParseNone;
  return ts.createProgram(filePaths, options, host);
}

/** Finds the collections and queries in `filePaths`. Throws for a query that it cannot analyze. */
export function findFirestoreUsage(program: ts.Program, filePaths: string[]) {
  const { calls, findDeclaration, traceValue, traceStrings } = createDataFlow(
    program.getTypeChecker(),
    compact(filePaths.map(filePath => program.getSourceFile(filePath))),
  );
  const analyzedCalls = new Set<ts.Node>();

  function readString(value: Value): string {
    if (ts.isCallExpression(value.node) && getCalleeName(value.node) === 'documentId') {
      return DOCUMENT_ID_FIELD;
    }
    const [text, ...alternatives] = uniq(traceStrings(value));
    return text && alternatives.length === 0 ? text : throwAnalysisError(value.node);
  }

  function readConstraint(call: ts.CallExpression, bindings: Value['bindings']): Constraint {
    analyzedCalls.add(call);
    const [field, operator = 'asc'] = call.arguments
      .slice(0, 2)
      .map(node => readString({ node, bindings }));
    return { field, operator };
  }

  function readCollections(name: Value): SourceQuery[] {
    const location = getLocation(name.node);
    return traceStrings(name).map(collectionName => ({
      collectionName,
      constraints: [],
      location,
    }));
  }

  /** Returns the queries to which `call` adds its constraints. */
  function readBaseQueries(call: ts.CallExpression, bindings: Value['bindings']): SourceQuery[] {
    const name = getCalleeName(call);
    if (name === 'collection') {
      return readCollections({ node: call.arguments[call.arguments.length - 1], bindings });
    }
    if (name === 'queryDocuments') {
      return readCollections({ node: call.arguments[0], bindings });
    }
    if (name === 'query') {
      return readQueries({ node: call.arguments[0], bindings });
    }
    const isQueryMethod = [...CONSTRAINT_NAMES, ...INDEX_NEUTRAL_METHODS].includes(name);
    return isQueryMethod && ts.isPropertyAccessExpression(call.expression)
      ? readQueries({ node: call.expression.expression, bindings })
      : throwAnalysisError(call);
  }

  function readQueryCall({ node, bindings }: Value): SourceQuery[] {
    const call = ts.isCallExpression(node) ? node : throwAnalysisError(node);
    const constraints = [call, ...call.arguments]
      .filter(ts.isCallExpression)
      .filter(isFirestoreConstraint)
      .map(constraintCall => readConstraint(constraintCall, bindings));
    return readBaseQueries(call, bindings).map(query => ({
      collectionName: query.collectionName,
      constraints: [...query.constraints, ...constraints],
      location: getLocation(call),
    }));
  }

  function readQueries(value: Value): SourceQuery[] {
    return traceValue(value).flatMap(readQueryCall);
  }

  function isFirestoreConstraint(call: ts.CallExpression): boolean {
    const declarationPath = findDeclaration(call.expression)?.getSourceFile().fileName ?? '';
    // lodash exports an orderBy function too.
    return (
      CONSTRAINT_NAMES.includes(getCalleeName(call)) &&
      (ts.isPropertyAccessExpression(call.expression) || declarationPath.includes('firestore'))
    );
  }

  /** One aggregation over a whole collection needs only the automatic index of its field. */
  function needsCompositeIndex({ expression, arguments: [fields] }: ts.CallExpression): boolean {
    return (
      !ts.isPropertyAccessExpression(expression) ||
      !ts.isObjectLiteralExpression(fields) ||
      fields.properties.length > 1 ||
      readQueries({ node: expression.expression }).some(query => query.constraints.length > 0)
    );
  }

  const findCalls = (names: string[]) => calls.filter(call => names.includes(getCalleeName(call)));
  const constraintCalls = calls.filter(isFirestoreConstraint);
  const queries = [
    ...constraintCalls.filter(isLastConstraintMethod),
    ...findCalls(['collection', ...CLIENT_QUERY_NAMES]),
  ].flatMap(node => readQueryCall({ node }));

  findCalls(UNSUPPORTED_NAMES).forEach(throwAnalysisError);
  findCalls(['aggregate']).filter(needsCompositeIndex).forEach(throwAnalysisError);
  constraintCalls.filter(call => !analyzedCalls.has(call)).forEach(throwAnalysisError);

  return { queries, collectionNames: uniq(compact(queries.map(query => query.collectionName))) };
}
