import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useState, type ReactElement } from 'react';
import { LeaveGuard, useSheet } from '../../components/ui';
import { useCapturePermission } from '../../hooks/monitor/useCapturePermission';
import { useMonitorDevice } from '../../hooks/monitor/useMonitorDevice';
import { useAccount } from '../../hooks/useAccount';
import {
  loadMonitorSettings,
  updateMonitorSettings,
  type MonitorSettings,
} from '../../monitor/device/monitorSettings';
import { useServices } from '../../services/Services';
import { MicrophoneNote } from './MicrophoneNote';
import { MonitorLayout } from './MonitorLayout';
import { MonitorNote } from './MonitorNote';
import { describeMonitorStatus } from './monitorStatusText';
import { RenameSheet } from './RenameSheet';
import { SignInNote } from './SignInNote';
import { Viewfinder } from './Viewfinder';

const OPPOSITE_POSITIONS = { back: 'front', front: 'back' } as const;

export function LiveMonitor(): ReactElement {
  const { camera } = useServices();
  const { store } = useAccount();
  const [settings, setSettings] = useState(() => loadMonitorSettings(store));
  const hasAudio = useCapturePermission('microphone') === 'granted';
  const device = useMonitorDevice();
  const renameSheet = useSheet();
  const { cameraPosition } = settings;

  function updateSettings(changes: Partial<MonitorSettings>): void {
    setSettings(updateMonitorSettings(store, changes));
  }

  const viewfinder = (
    <Viewfinder
      deviceName={settings.deviceName}
      isLinked={device.connection === 'linked'}
      recordingStartedAt={device.recording?.startedAt}
      hasCameraError={device.hasCameraError}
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
        {device.connection === 'signedOut' && <SignInNote />}
        {device.hasRecordingFailed && (
          <MonitorNote
            icon={CircleAlert}
            message="The last session wasn’t fully recorded. Check this phone’s camera and free space."
          />
        )}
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
      <LeaveGuard
        isEnabled={device.recording !== undefined}
        title="Stop recording?"
        description="The session goes on without a live picture. What was filmed so far is kept."
        confirmLabel="Stop and leave"
        cancelLabel="Keep recording"
      />
    </>
  );
}
