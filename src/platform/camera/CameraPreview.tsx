import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevices,
  usePhotoOutput,
  useVideoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import { useIsInBackground } from '../../hooks/monitor/useIsInBackground';
import {
  VIDEO_BIT_RATE,
  type CameraPosition,
  type CameraPreviewProps,
} from '../../services/media';
import { createCameraController } from './cameraController';

/**
 * Falls back to any camera when `position` has none. The library resolves a
 * position to its default camera, and calls `onError` on a device without cameras.
 */
function useAvailableDevice(
  position: CameraPosition,
): CameraDevice | CameraPosition {
  const devices = useCameraDevices();
  const hasPosition = devices.some(device => device.position === position);
  return hasPosition ? position : (devices[0] ?? position);
}

export function CameraPreview({
  position,
  hasAudio,
  onControllerChange,
  onError,
}: CameraPreviewProps): ReactElement {
  const device = useAvailableDevice(position);
  const isInBackground = useIsInBackground();
  const [isStarted, setIsStarted] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const isRunning = isStarted && !isInterrupted && !isInBackground;

  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    targetBitRate: VIDEO_BIT_RATE,
    enableAudio: hasAudio,
    fileType: 'mp4',
  });
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    containerFormat: 'jpeg',
  });

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    onControllerChange(createCameraController(videoOutput, photoOutput));
    return () => onControllerChange(undefined);
  }, [isRunning, onControllerChange, photoOutput, videoOutput]);

  function handleStarted(): void {
    setIsStarted(true);
    setIsInterrupted(false);
  }

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[videoOutput, photoOutput]}
      isActive={!isInBackground}
      resizeMode="cover"
      // Android's default SurfaceView ignores the parent's rounded corners.
      implementationMode="compatible"
      // Before iOS 18 a photo cannot opt out of the shutter, which is a system sound.
      allowHapticsAndSystemSoundsPlayback={false}
      onStarted={handleStarted}
      onStopped={() => setIsStarted(false)}
      onInterruptionStarted={() => setIsInterrupted(true)}
      onInterruptionEnded={() => setIsInterrupted(false)}
      onError={onError}
    />
  );
}
