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
