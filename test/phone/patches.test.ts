import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runProgram } from './runProgram';

const RESIZER_DIRECTORY = 'node_modules/@bam.tech/react-native-image-resizer';
const SLIDER_DIRECTORY = 'node_modules/@react-native-community/slider';

const projectCopy = mkdtempSync(path.join(tmpdir(), 'corklight-patches-'));

beforeAll(async () => {
  for (const entry of ['package.json', 'patches', RESIZER_DIRECTORY, SLIDER_DIRECTORY]) {
    cpSync(path.join(PROJECT_ROOT, entry), path.join(projectCopy, entry), { recursive: true });
  }
  // A patch made for another version of the package is only a warning by default.
  await runProgram('.bin/patch-package', ['--error-on-fail', '--error-on-warn'], projectCopy);
});

afterAll(() => rmSync(projectCopy, { recursive: true }));

test.each(['react-native-image-resizer.podspec', 'ios/ImageResizer.mm'])(
  'the patched %s needs neither RCT-Folly nor AssetsLibrary',
  fileName => {
    const source = readFileSync(path.join(projectCopy, RESIZER_DIRECTORY, fileName), 'utf8');

    expect(source).not.toMatch(/RCT-Folly|AssetsLibrary/);
  },
);

test('the patched iOS slider checks the direction of a pan', () => {
  const sourcePath = path.join(projectCopy, SLIDER_DIRECTORY, 'ios/RNCSliderComponentView.mm');

  expect(readFileSync(sourcePath, 'utf8')).toContain('gestureRecognizerShouldBegin');
});
