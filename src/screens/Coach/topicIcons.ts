import type { SuggestedTopic } from '@doorstep/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Timer from 'lucide-react-native/icons/timer';
import { GUIDE_ICONS } from '../../components/Coach/guideIcons';
import type { IconComponent } from '../../components/ui';

export const TOPIC_ICONS: Record<SuggestedTopic, IconComponent> = {
  'professional-help': GUIDE_ICONS.professionalHelp,
  'last-session': CalendarDays,
  regression: GUIDE_ICONS.setbacks,
  plateau: GUIDE_ICONS.plateau,
  'missed-days': Repeat,
  'how-it-works': GUIDE_ICONS.method,
  'plan-reason': Timer,
  pattern: Search,
  'new-rescue': GUIDE_ICONS.rescueFirstMonths,
  puppy: GUIDE_ICONS.puppy,
  senior: GUIDE_ICONS.senior,
  'departure-cues': GUIDE_ICONS.departureCues,
  forecast: Flag,
  'progress-summary': ChartLine,
  'reading-signs': GUIDE_ICONS.readingSigns,
  'warm-ups-and-rests': Repeat,
  'session-frequency': CalendarDays,
  'greetings-and-goodbyes': DoorOpen,
  'must-leave': GUIDE_ICONS.realAbsences,
};
