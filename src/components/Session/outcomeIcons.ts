import type { Outcome } from '@doorstep/core';
import Check from 'lucide-react-native/icons/check';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Frown from 'lucide-react-native/icons/face-slightly-frowning';
import Meh from 'lucide-react-native/icons/face-neutral';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Minus from 'lucide-react-native/icons/minus';
import type { IconComponent } from '../ui';

// Each `Outcome` is also the name of its `Tone`. The icons make outcomes differ by shape as well.

export const OUTCOME_FACES: Record<Outcome, IconComponent> = {
  calm: Smile,
  mild: Meh,
  distressed: Frown,
};

export const OUTCOME_MARKS: Record<Outcome, IconComponent> = {
  calm: Check,
  mild: Minus,
  distressed: ChevronsDown,
};
