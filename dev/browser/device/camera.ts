import type { CameraService } from '../../../src/device/types';
import { getSelectedSampleUrl } from '../selectedSample';
import { CameraPreview } from './CameraPreview';
import { openCameraStream, stopStream } from './cameraStream';

export const camera: CameraService = {
  async getPermission() {
    if (getSelectedSampleUrl()) {
      return 'granted';
    }
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission() {
    try {
      stopStream(await openCameraStream());
      return 'granted';
    } catch (error) {
      // The preview reports other failures, such as a missing camera, through `onError`.
      const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
      return isDenied ? 'denied' : 'granted';
    }
  },
  Preview: CameraPreview,
};
