// The parser with which import/no-cycle reads each imported module. That rule needs only the
// imports, and converting the rest to an ESLint syntax tree is slow.
const typescriptParser = require('@typescript-eslint/parser');
const ts = require('typescript');

function truncateAfterImports(source, filePath) {
  const { statements } = ts.createSourceFile(filePath, source, ts.ScriptTarget.Latest);
  const lastImport = statements.findLast(statement => statement.moduleSpecifier);
  return source.slice(0, lastImport?.end ?? 0);
}

function parseForESLint(source, options) {
  const hasDynamicImport = source.includes('import(');
  const parsedSource = hasDynamicImport ? source : truncateAfterImports(source, options.filePath);
  return typescriptParser.parseForESLint(parsedSource, options);
}

module.exports = { parseForESLint };
