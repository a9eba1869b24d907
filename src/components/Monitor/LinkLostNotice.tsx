import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, type ReactElement } from 'react';
import { useServices } from '../../services/Services';
import { Banner, useAnnouncement } from '../ui';

export function LinkLostNotice({
  deviceName,
}: {
  deviceName: string;
}): ReactElement {
  const { haptics } = useServices();
  const message = `We lost the link to ${deviceName}. Your timer goes on, so stay close enough to listen.`;
  useAnnouncement(message);
  useEffect(() => {
    haptics.playPattern('warning');
  }, [haptics]);

  return <Banner tone="mild" icon={VideoOff} message={message} />;
}
