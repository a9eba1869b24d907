import CameraOff from 'lucide-react-native/icons/camera-off';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { usePaidAccess } from '../../hooks/billing/usePaidAccess';
import { useCapturePermission } from '../../hooks/monitor/useCapturePermission';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { StackScreenProps } from '../../navigators/routes';
import { useServices } from '../../services/Services';
import { LiveMonitor } from './LiveMonitor';
import { MonitorIntro } from './MonitorIntro';

export function MonitorModeScreen({
  navigation,
}: StackScreenProps<'MonitorMode'>): ReactElement {
  const { camera, systemSettings } = useServices();
  const hasPaidAccess = usePaidAccess();
  const cameraStatus = useCapturePermission('camera');
  // Held in the locked state too, in which the free session's clip is still uploading.
  useWakeLock();

  async function requestPermissions(): Promise<void> {
    await camera.requestPermission('camera');
    if (camera.getPermissionStatus('camera') === 'granted') {
      await camera.requestPermission('microphone');
    }
  }

  if (!hasPaidAccess) {
    return (
      <MonitorIntro
        icon={Lock}
        title="Your own dog camera"
        description="Monitor mode comes with a subscription, and works on any spare phone."
        actionLabel="See subscriptions"
        onAction={() => navigation.navigate('Paywall')}
      />
    );
  }
  if (cameraStatus === 'undetermined') {
    return (
      <MonitorIntro
        icon={Video}
        title="Let this phone keep watch"
        description="It stays home while you step out, and needs the camera to see and the microphone to hear barking."
        actionLabel="Turn on the camera"
        onAction={requestPermissions}
      />
    );
  }
  if (cameraStatus === 'denied') {
    return (
      <MonitorIntro
        icon={CameraOff}
        title="Camera access is off"
        description="Monitor mode needs the camera to film while you’re out. Allow it in this phone’s settings. Sessions work without it too."
        actionLabel="Open system settings"
        onAction={systemSettings.openAppSettings}
      />
    );
  }
  return <LiveMonitor />;
}
