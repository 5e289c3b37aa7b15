import ts from 'typescript';

/** An expression, with the arguments of the calls through which it was reached. */
export interface Value {
  node: ts.Node;
  bindings?: ReadonlyMap<ts.Node, Value>;
}

function listCalls(node: ts.Node): ts.CallExpression[] {
  const calls = ts.isCallExpression(node) ? [node] : [];
  node.forEachChild(child => {
    calls.push(...listCalls(child));
  });
  return calls;
}

/** Returns `name` for both `name()` and `receiver.name()`. */
export function getCalleeName({ expression }: ts.CallExpression): string {
  return (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
}

/** Traces expressions in `sourceFiles` back to the expressions that produce their values. */
export function createDataFlow(checker: ts.TypeChecker, sourceFiles: ts.SourceFile[]) {
  const calls = sourceFiles.flatMap(listCalls);

  function findDeclaration(node: ts.Node): ts.Declaration | undefined {
    const symbol = ts.isIdentifier(node) ? checker.getSymbolAtLocation(node) : undefined;
    const isImport = symbol?.declarations?.some(ts.isImportSpecifier);
    return (symbol && isImport ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
  }

  function listArguments(parameter: ts.ParameterDeclaration): Value[] {
    const { parent: callee } = parameter;
    return calls
      .filter(call => findDeclaration(call.expression) === callee)
      .map(call => ({ node: call.arguments[callee.parameters.indexOf(parameter)] }));
  }

  function listReturnValues(callee: ts.FunctionDeclaration, callArguments: Value[]): Value[] {
    const bindings = new Map(
      callee.parameters.map((parameter, index) => [parameter, callArguments[index]]),
    );
    const values: Value[] = [];
    callee.body?.forEachChild(function visitNode(node) {
      if (ts.isReturnStatement(node) && node.expression) {
        values.push({ node: node.expression, bindings });
      } else if (!ts.isFunctionLike(node)) {
        node.forEachChild(visitNode);
      }
    });
    return values;
  }

  function listSources({ node, bindings }: Value): Value[] {
    if (ts.isParenthesizedExpression(node) || ts.isSpreadElement(node)) {
      return [{ node: node.expression, bindings }];
    }
    if (ts.isConditionalExpression(node)) {
      return [node.whenTrue, node.whenFalse].map(branch => ({ node: branch, bindings }));
    }
    if (ts.isCallExpression(node)) {
      const callee = findDeclaration(node.expression);
      const callArguments = node.arguments.map(argument => ({ node: argument, bindings }));
      return callee && ts.isFunctionDeclaration(callee)
        ? listReturnValues(callee, callArguments)
        : [];
    }
    const declaration = findDeclaration(node);
    if (declaration && ts.isParameter(declaration)) {
      const boundValue = bindings?.get(declaration);
      return boundValue ? [boundValue] : listArguments(declaration);
    }
    if (declaration && ts.isVariableDeclaration(declaration) && declaration.initializer) {
      const isConstant = declaration.parent.getText().startsWith('const ');
      return isConstant ? [{ node: declaration.initializer, bindings }] : [];
    }
    return [];
  }

  /** Follows constants, parameters, conditionals and function calls as far as they lead. */
  function traceValue(value: Value): Value[] {
    const sources = listSources(value);
    return sources.length > 0 ? sources.flatMap(traceValue) : [value];
  }

  /** Returns each string that `value` can be, with null for one that is unknown until run time. */
  function traceStrings(value: Value): (string | null)[] {
    const sourceStrings = listSources(value).flatMap(traceStrings);
    if (sourceStrings.length > 0 && !sourceStrings.includes(null)) {
      return sourceStrings;
    }
    const declaredType = checker.getTypeAtLocation(value.node);
    const type = checker.getBaseConstraintOfType(declaredType) ?? declaredType;
    const members = type.isUnion() ? type.types : [type];
    return members.every(member => member.isStringLiteral())
      ? members.map(member => member.value)
      : [...sourceStrings, null];
  }

  return { calls, findDeclaration, traceValue, traceStrings };
}
