import { getPorts, getServerEnvironment } from '../dev/stack/addresses';
import { selectProject } from './selectProject';

test('the default target is the development stack', () => {
  const environment = { CORKLIGHT_PORT_OFFSET: '300' };
  const expected = getServerEnvironment(getPorts(300));
  selectProject(undefined, environment);
  expect(environment).toMatchObject({
    GOOGLE_CLOUD_PROJECT: expected.GCLOUD_PROJECT,
    FIRESTORE_EMULATOR_HOST: expected.FIRESTORE_EMULATOR_HOST,
    FIREBASE_AUTH_EMULATOR_HOST: expected.FIREBASE_AUTH_EMULATOR_HOST,
    METADATA_SERVER_DETECTION: 'none',
  });
});

test('a real project is refused while an emulator address is set', () => {
  expect(() => selectProject('corklight', { FIRESTORE_EMULATOR_HOST: '127.0.0.1:5182' })).toThrow(
    'FIRESTORE_EMULATOR_HOST',
  );
});
