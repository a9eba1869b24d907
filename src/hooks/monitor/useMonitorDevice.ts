import { useEffect, useState } from 'react';
import {
  startMonitorDevice,
  type ActiveRecording,
} from '../../monitor/device/monitorDevice';
import type { CameraController } from '../../services/media';
import { useServices } from '../../services/Services';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useIsOnline';

const CAMERA_RESTART_DELAY_MS = 5_000;

export type MonitorConnection = 'connecting' | 'linked' | 'offline';

export interface MonitorDevice {
  connection: MonitorConnection;
  recording: ActiveRecording | undefined;
  /** The preview must be unmounted meanwhile; mounting it again restarts the camera. */
  hasCameraError: boolean;
  setController(controller: CameraController | undefined): void;
  reportCameraError(): void;
}

function getConnection(
  isOnline: boolean,
  isReachable: boolean | undefined,
): MonitorConnection {
  if (!isOnline || isReachable === false) {
    return 'offline';
  }
  return isReachable ? 'linked' : 'connecting';
}

/** This device is a live monitor exactly while its camera runs. */
export function useMonitorDevice(): MonitorDevice {
  const { backend, clock, fileSystem } = useServices();
  const { store, sync } = useAccount();
  const isOnline = useIsOnline();
  const [controller, setController] = useState<CameraController>();
  const [recording, setRecording] = useState<ActiveRecording>();
  const [isReachable, setIsReachable] = useState<boolean>();
  const [hasCameraError, setHasCameraError] = useState(false);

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
        onRecordingChange: setRecording,
        onReachabilityChange: setIsReachable,
        onCameraError: () => setHasCameraError(true),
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

  return {
    connection: getConnection(isOnline, controller && isReachable),
    recording,
    hasCameraError,
    setController,
    reportCameraError: () => setHasCameraError(true),
  };
}
