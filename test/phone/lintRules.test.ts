import { mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ESLint } from 'eslint';
import { PROJECT_ROOT } from './runProgram';

const eslint = new ESLint({ cwd: PROJECT_ROOT });

async function findHermesErrors(source, filePath) {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.filter(({ message }) => message.includes('Hermes'));
}

describe.each(['src/example.tsx', 'core/src/example.ts'])('linting %s', filePath => {
  test.each([
    'new TextDecoder()',
    'structuredClone(wine)',
    'wines.toSorted()',
    'Object.groupBy(wines, getType)',
    'new Intl.RelativeTimeFormat()',
    'AbortSignal.timeout(1000)',
    'winesById.values().filter(isRed)',
    'count.toLocaleString("en", { notation: "compact" })',
    '/[a-z]/v',
  ])('rejects %s', async source => {
    expect(await findHermesErrors(source, filePath)).toHaveLength(1);
  });

  test.each(['Object.values(wines).filter(isRed)', 'name.normalize("NFD").split(/\\p{M}/u)'])(
    'accepts %s',
    async source => {
      expect(await findHermesErrors(source, filePath)).toEqual([]);
    },
  );
});

test('an import cycle through a re-export at the end of a module is reported', async () => {
  const directory = mkdtempSync(path.join(realpathSync(tmpdir()), 'corklight-cycle-'));
  const entryPath = path.join(directory, 'first.ts');
  writeFileSync(entryPath, "export { count } from './second';");
  writeFileSync(
    path.join(directory, 'second.ts'),
    "export const count = 1; export * from './first';",
  );
  const overrideConfigFile = path.join(PROJECT_ROOT, '.eslintrc.js');

  const [{ messages }] = await new ESLint({ cwd: PROJECT_ROOT, overrideConfigFile }).lintFiles(
    entryPath,
  );
  rmSync(directory, { recursive: true });

  expect(messages).toMatchObject([{ ruleId: 'import/no-cycle' }]);
});
