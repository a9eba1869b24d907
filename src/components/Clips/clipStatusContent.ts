import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ClipStatus } from '../../monitor/clipStatus';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

interface ClipStatusContent {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
}

export const CLIP_STATUS_CONTENT: Record<ClipStatus, ClipStatusContent> = {
  needsConnection: {
    icon: WifiOff,
    tone: 'mild',
    title: 'Needs connection',
    subtitle: 'We’ll read the clip once online.',
  },
  waitingForDevice: {
    icon: Smartphone,
    tone: 'info',
    title: 'Waiting for the clip',
    subtitle: 'Keep Doorstep open on your other phone.',
  },
  uploading: {
    icon: CloudUpload,
    tone: 'info',
    title: 'Uploading the clip',
    subtitle: 'There’s no need to wait for it.',
  },
  uploadFailed: {
    icon: CloudOff,
    tone: 'mild',
    title: 'The clip didn’t upload',
    subtitle: 'It’s safe here. We’ll try again.',
  },
  remoteUploadFailed: {
    icon: CloudOff,
    tone: 'mild',
    title: 'The clip didn’t upload',
    subtitle: 'It’s still safe on your other phone.',
  },
  subscriptionRequired: {
    icon: Lock,
    tone: 'info',
    title: 'Needs a subscription',
    subtitle: 'The clip stays on this phone.',
  },
  unavailable: {
    icon: CloudOff,
    tone: 'neutral',
    title: 'Clip reading isn’t available yet',
    subtitle: 'The clip stays on this phone.',
  },
  reading: {
    icon: Sparkles,
    tone: 'info',
    title: 'Reading the clip',
    subtitle: 'There’s no need to wait for it.',
  },
  readingFailed: {
    icon: CircleAlert,
    tone: 'mild',
    title: 'We couldn’t read the clip',
    subtitle: 'Go by what you noticed.',
  },
};
