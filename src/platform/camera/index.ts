import { AppState } from 'react-native';
import {
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type { Camera, CapturePermissionStatus } from '../../services/media';
import { CameraPreview } from './CameraPreview';

const PERMISSION_STATUSES: Record<PermissionStatus, CapturePermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

const permissionListeners = new Set<() => void>();

export const nativeCamera: Camera = {
  Preview: CameraPreview,

  getPermissionStatus: permission =>
    PERMISSION_STATUSES[
      permission === 'camera'
        ? VisionCamera.cameraPermissionStatus
        : VisionCamera.microphonePermissionStatus
    ],

  async requestPermission(permission) {
    await (permission === 'camera'
      ? VisionCamera.requestCameraPermission()
      : VisionCamera.requestMicrophonePermission());
    permissionListeners.forEach(listener => listener());
  },

  subscribeToPermissions(listener) {
    // A permission can change in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', listener);
    permissionListeners.add(listener);
    return () => {
      subscription.remove();
      permissionListeners.delete(listener);
    };
  },
};
