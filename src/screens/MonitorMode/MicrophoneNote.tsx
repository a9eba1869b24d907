import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { TextLink } from '../../components/ui';
import { useCapturePermission } from '../../hooks/monitor/useCapturePermission';
import { useServices } from '../../services/Services';
import { MonitorNote } from './MonitorNote';

export function MicrophoneNote(): ReactElement | null {
  const { camera, systemSettings } = useServices();
  const status = useCapturePermission('microphone');
  if (status === 'granted') {
    return null;
  }
  return (
    <MonitorNote
      icon={MicOff}
      message="The microphone is off, so clips are silent and we can’t listen for barking."
      trailing={
        <TextLink
          label="Turn on"
          color="onHero"
          onPress={() =>
            status === 'denied'
              ? systemSettings.openAppSettings()
              : camera.requestPermission('microphone')
          }
        />
      }
    />
  );
}
