import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import type { IconComponent } from '../ui';

/** Index 0 is level 1. */
export const CUE_ICONS: readonly IconComponent[] = [
  KeyRound,
  Footprints,
  Hand,
  DoorOpen,
  LogOut,
  DoorClosed,
];
