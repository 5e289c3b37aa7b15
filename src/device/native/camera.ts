import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';
import type { CameraPermission, CameraService } from '../types';
import { CameraPreview } from './CameraPreview';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: CameraService = {
  async getPermission() {
    return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];
  },
  async requestPermission() {
    return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
  },
  Preview: CameraPreview,
};
