import type { ComponentType } from 'react';
import type { Unsubscribe } from './device';

/** Each method rejects with the `ApiError` code `unavailable` when the deployment has no storage. */
export interface MediaStore {
  /**
   * Uploads to `getClipObjectKey(uid, clipId)` and resolves once the object is
   * stored. `onProgress` receives a fraction between 0 and 1.
   */
  put(
    clipId: string,
    localPath: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  getUrl(objectKey: string): Promise<string>;
  /** Resolves also when no object has `objectKey`. */
  remove(objectKey: string): Promise<void>;
}

export const VIDEO_BIT_RATE = 500_000;
/** With `STILL_JPEG_QUALITY`, a still of a room is about 20 KB. */
export const STILL_LONG_EDGE_PX = 480;
export const STILL_JPEG_QUALITY = 0.5;

export const CAMERA_POSITIONS = ['back', 'front'] as const;
export type CameraPosition = (typeof CAMERA_POSITIONS)[number];

export type CapturePermission = 'camera' | 'microphone';
export type CapturePermissionStatus = 'undetermined' | 'granted' | 'denied';

/** A stop or a limit completes a recording. A failed one can leave a partial file. */
export type RecordingResult = 'completed' | 'failed';

export interface Recording {
  /** Resolves when the file is closed. */
  finished: Promise<RecordingResult>;
  /** Does nothing once the recording has ended. */
  stopRecording(): void;
}

export interface CameraController {
  /** Resolves once an MP4 file is being written to `filePath`. */
  startRecording(options: {
    filePath: string;
    maxDurationSec: number;
  }): Promise<Recording>;
  /** Resolves to the path of a temporary JPEG file, which the caller removes. */
  captureStill(): Promise<string>;
}

export interface CameraPreviewProps {
  position: CameraPosition;
  hasAudio: boolean;
  /** Receives a controller while the camera runs, and `undefined` when it stops. */
  onControllerChange(controller: CameraController | undefined): void;
  onError(): void;
}

export interface Camera {
  getPermissionStatus(permission: CapturePermission): CapturePermissionStatus;
  requestPermission(permission: CapturePermission): Promise<void>;
  subscribeToPermissions(listener: () => void): Unsubscribe;
  /** Fills its parent. Render it only with the camera permission. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface Thumbnails {
  /**
   * Resolves to an image URL. Pass only a `videoUrl` that the player has loaded:
   * the Android library does not catch the exception for a source that fails to open.
   */
  createThumbnail(options: {
    videoUrl: string;
    positionSec: number;
    cacheKey: string;
  }): Promise<string>;
}
