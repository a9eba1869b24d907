import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useState, type ReactElement } from 'react';
import { ConnectionBanner } from '../../components/Account/ConnectionBanner';
import { useSheet } from '../../components/ui';
import { useCapturePermission } from '../../hooks/monitor/useCapturePermission';
import { useMonitorDevice } from '../../hooks/monitor/useMonitorDevice';
import { useAccount } from '../../hooks/useAccount';
import { useAuthSession } from '../../hooks/useAuthSession';
import {
  loadMonitorSettings,
  saveMonitorSettings,
  type MonitorSettings,
} from '../../monitor/device/monitorSettings';
import { useServices } from '../../services/Services';
import { LeaveRecordingGuard } from './LeaveRecordingGuard';
import { MicrophoneNote } from './MicrophoneNote';
import { MonitorLayout } from './MonitorLayout';
import { MonitorNote } from './MonitorNote';
import { describeMonitorStatus } from './monitorStatusText';
import { RenameSheet } from './RenameSheet';
import { Viewfinder } from './Viewfinder';

const OPPOSITE_POSITIONS = { back: 'front', front: 'back' } as const;

export function LiveMonitor(): ReactElement {
  const { camera } = useServices();
  const { store } = useAccount();
  const { isSignInRequired } = useAuthSession();
  const [settings, setSettings] = useState(() => loadMonitorSettings(store));
  const hasAudio = useCapturePermission('microphone') === 'granted';
  const device = useMonitorDevice();
  const renameSheet = useSheet();
  const { cameraPosition } = settings;

  function updateSettings(changes: Partial<MonitorSettings>): void {
    setSettings(saveMonitorSettings(store, { ...settings, ...changes }));
  }

  const viewfinder = (
    <Viewfinder
      deviceName={settings.deviceName}
      isLinked={device.connection === 'linked'}
      recordingStartedAt={device.recording?.startedAt}
      onRename={renameSheet.open}
      onSwitchCamera={() =>
        updateSettings({ cameraPosition: OPPOSITE_POSITIONS[cameraPosition] })
      }
    >
      {!device.hasCameraError && (
        <camera.Preview
          position={cameraPosition}
          hasAudio={hasAudio}
          onControllerChange={device.setController}
          onError={device.reportCameraError}
        />
      )}
    </Viewfinder>
  );

  return (
    <>
      <MonitorLayout picture={viewfinder} {...describeMonitorStatus(device)}>
        {isSignInRequired && <ConnectionBanner />}
        <MicrophoneNote />
        <MonitorNote
          icon={PlugZap}
          message="Keep it plugged in, on silent, with the app open."
        />
      </MonitorLayout>
      <RenameSheet
        controller={renameSheet}
        deviceName={settings.deviceName}
        onRename={deviceName => updateSettings({ deviceName })}
      />
      <LeaveRecordingGuard isRecording={device.recording !== undefined} />
    </>
  );
}
