import { useEffect, useState } from 'react';
import {
  startMonitorDevice,
  type ActiveRecording,
} from '../../monitor/device/monitorDevice';
import type { CameraController } from '../../services/media';
import { useServices } from '../../services/Services';
import { useAccount } from '../useAccount';
import { useAuthSession } from '../useAuthSession';
import { useIsOnline } from '../useIsOnline';

const CAMERA_RESTART_DELAY_MS = 5_000;

type MonitorConnection = 'connecting' | 'linked' | 'offline' | 'signedOut';

export interface MonitorDevice {
  connection: MonitorConnection;
  recording: ActiveRecording | undefined;
  /** The preview must be unmounted meanwhile; mounting it again restarts the camera. */
  hasCameraError: boolean;
  /** True from a recording that failed until the next one starts. */
  hasRecordingFailed: boolean;
  setController(controller: CameraController | undefined): void;
  reportCameraError(): void;
}

function useConnection(isReachable: boolean | undefined): MonitorConnection {
  const isOnline = useIsOnline();
  const { isSignInRequired } = useAuthSession();
  if (isOnline && isSignInRequired) {
    return 'signedOut';
  }
  if (!isOnline || isReachable === false) {
    return 'offline';
  }
  return isReachable ? 'linked' : 'connecting';
}

/** This device is a live monitor exactly while its camera runs. */
export function useMonitorDevice(): MonitorDevice {
  const { backend, clock, fileSystem } = useServices();
  const { store, sync } = useAccount();
  const [controller, setController] = useState<CameraController>();
  const [recording, setRecording] = useState<ActiveRecording>();
  const [isReachable, setIsReachable] = useState<boolean>();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [hasRecordingFailed, setHasRecordingFailed] = useState(false);
  const connection = useConnection(controller && isReachable);

  useEffect(
    () =>
      controller &&
      startMonitorDevice({
        store,
        clock,
        fileSystem,
        api: backend.monitor,
        camera: controller,
        requestSync: sync.requestSync,
        onRecordingChange(activeRecording) {
          setRecording(activeRecording);
          if (activeRecording) {
            setHasRecordingFailed(false);
          }
        },
        onReachabilityChange: setIsReachable,
        onCameraError() {
          setHasCameraError(true);
          setHasRecordingFailed(true);
        },
      }),
    [backend, clock, controller, fileSystem, store, sync],
  );

  useEffect(() => {
    if (!hasCameraError) {
      return undefined;
    }
    const timer = setTimeout(
      () => setHasCameraError(false),
      CAMERA_RESTART_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [hasCameraError]);

  function reportCameraError(): void {
    setHasCameraError(true);
    if (recording) {
      setHasRecordingFailed(true);
    }
  }

  return {
    connection,
    recording,
    hasCameraError,
    hasRecordingFailed,
    setController,
    reportCameraError,
  };
}
