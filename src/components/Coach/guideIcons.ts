import type { GuideId } from '@doorstep/core';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import MoveRight from 'lucide-react-native/icons/move-right';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Video from 'lucide-react-native/icons/video';
import type { IconComponent } from '../ui';

export const GUIDE_ICONS: Record<GuideId, IconComponent> = {
  method: Footprints,
  readingSigns: Eye,
  departureCues: KeyRound,
  setbacks: TrendingDown,
  plateau: MoveRight,
  realAbsences: ShoppingBag,
  camera: Video,
  neighbors: Building2,
  puppy: PawPrint,
  senior: Heart,
  rescueFirstDays: Sunrise,
  rescueFirstWeeks: CalendarDays,
  rescueFirstMonths: House,
  professionalHelp: Stethoscope,
  ownerWellbeing: HeartHandshake,
};
