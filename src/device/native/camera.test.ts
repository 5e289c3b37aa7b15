import { VisionCamera } from 'react-native-vision-camera';
import { camera } from './camera';

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the permission status %s as %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await camera.getPermission()).toBe(expected);
});

test('reports a refusal as denied although Android would ask again', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await camera.requestPermission()).toBe('denied');
});
