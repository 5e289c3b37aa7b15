import { existsSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { PROJECT_ROOT, runProgram } from './runProgram';

const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(path.join(PROJECT_ROOT, 'node_modules', name, 'android')),
);

let config;

function findUnlinkedPackages(platform) {
  return nativePackages.filter(name => !config.dependencies[name]?.platforms[platform]);
}

beforeAll(async () => {
  config = JSON.parse(await runProgram('.bin/react-native', ['config']));
});

test('finds both projects', () => {
  expect(config.project).toMatchObject({
    android: { applicationId: 'com.corklight.app' },
    ios: { xcodeProject: { name: expect.stringMatching(/^Corklight\./) } },
  });
});

test('links every native package on Android', () => {
  expect(findUnlinkedPackages('android')).toEqual([]);
});

test('links every native package except the ML Kit barcode scanner on iOS', () => {
  expect(findUnlinkedPackages('ios')).toEqual(['react-native-vision-camera-barcode-scanner']);
});
