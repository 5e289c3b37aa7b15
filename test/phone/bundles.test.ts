import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runProgram } from './runProgram';

const BUILD_TIMEOUT_MS = 1_800_000;
const HERMESC = `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'corklight-bundles-'));
process.env.TRANSFORM_CACHE_DIRECTORY = outputDirectory;

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  let modulePaths: string[];

  const findModules = (pattern: RegExp) => modulePaths.filter(name => pattern.test(name));

  beforeAll(async () => {
    await runProgram('.bin/react-native', [
      'bundle',
      `--platform=${platform}`,
      `--config=${path.join(__dirname, 'metro.config.js')}`,
      '--entry-file=index.js',
      '--dev=false',
      // Xcode and Gradle also leave minification to Hermes.
      '--minify=false',
      // Each worker would load and warm up Babel again, on a core that other tests need.
      '--max-workers=1',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    modulePaths = sources.map(source => path.relative(PROJECT_ROOT, source));
  }, BUILD_TIMEOUT_MS);

  test(
    'compiles to Hermes bytecode',
    async () => {
      const bytecodePath = `${bundlePath}.hbc`;

      await runProgram(HERMESC, ['-emit-binary', '-O0', '-w', '-out', bytecodePath, bundlePath]);

      expect(statSync(bytecodePath).size).toBeGreaterThan(0);
    },
    BUILD_TIMEOUT_MS,
  );

  test('contains the app and the native adapters', () => {
    expect(modulePaths).toEqual(
      expect.arrayContaining(['App.tsx', 'src/device/native/createNativeDevice.ts']),
    );
  });

  test('contains no dev, test or server code', () => {
    expect(findModules(/^(dev|test|functions|catalog|scripts)\/|\.test\.tsx?$/)).toEqual([]);
  });

  test('contains no browser library', () => {
    expect(findModules(/node_modules\/(react-dom|react-native-web|zxing-wasm)\//)).toEqual([]);
  });

  test('contains the React Native build of Firebase Auth', () => {
    expect(findModules(/@firebase\/auth\/dist\/rn\//)).not.toEqual([]);
  });

  test('contains one build of @firebase/app, so that all services share one registry', () => {
    expect(findModules(/@firebase\/app\/dist\//)).toHaveLength(1);
  });

  test('imports the ML Kit barcode scanner only where it is linked', () => {
    const hasScanner = findModules(/vision-camera-barcode-scanner\//).length > 0;

    expect(hasScanner).toBe(platform === 'android');
  });
});
