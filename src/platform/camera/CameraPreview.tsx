import { useEffect, useState, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraDevices,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import { VIDEO_BIT_RATE, type CameraPreviewProps } from '../../services/media';
import { createCameraController } from './cameraController';

/** The `inactive` state does not count: iOS enters it for Control Center and system alerts. */
function useIsInBackground(): boolean {
  const [status, setStatus] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setStatus);
    return () => subscription.remove();
  }, []);
  return status === 'background';
}

export function CameraPreview({
  position,
  hasAudio,
  onControllerChange,
  onError,
}: CameraPreviewProps): ReactElement | null {
  const [firstDevice] = useCameraDevices();
  const device = useCameraDevice(position) ?? firstDevice;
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

  if (!device) {
    return null;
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
