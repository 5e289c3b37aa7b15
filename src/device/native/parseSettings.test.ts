import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { ENVIRONMENT } from '../../../test/app/environment';
import { parseSettings } from './parseSettings';

const SETTING_NAMES = Object.keys(ENVIRONMENT);

test('maps the Firebase settings', () => {
  expect(parseSettings(ENVIRONMENT).appSettings.firebase).toEqual({
    apiKey: 'api-key',
    projectId: 'demo-corklight',
    appId: 'app-id',
  });
});

test('removes a trailing slash from FUNCTIONS_URL', () => {
  const { appSettings } = parseSettings({ ...ENVIRONMENT, FUNCTIONS_URL: 'https://api.example/' });

  expect(appSettings.functionsUrl).toBe('https://api.example');
});

test.each(SETTING_NAMES)('names %s when it is missing', name => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(
    `Invalid .env: ${name} is not set.`,
  );
});

test('names every setting of an unedited .env.example', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(Object.keys(example).sort()).toEqual([...SETTING_NAMES].sort());
  expect(() => parseSettings(example)).toThrow(
    SETTING_NAMES.map(name => `${name} is not set`).join('; '),
  );
});

test.each([
  ['FUNCTIONS_URL', 'http://api.example', 'is not an https URL'],
  ['SUPPORT_EMAIL', 'support', 'is not an e-mail address'],
  ['GOOGLE_IOS_URL_SCHEME', 'com.googleusercontent.apps.1-web', 'is not the reverse'],
])('rejects %s=%s', (name, value, problem) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} ${problem}`);
});
