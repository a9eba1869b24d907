import { MILESTONES, type Milestone } from '@doorstep/core';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconComponent } from '../ui';

/** In the order of `MILESTONES`. */
const MILESTONE_ICONS: readonly IconComponent[] = [
  Package,
  Mailbox,
  Trash,
  Footprints,
  Coffee,
  ShoppingBag,
  ShoppingCart,
  Dumbbell,
  Utensils,
  Clapperboard,
  Briefcase,
];

export function getMilestoneIcon(milestone: Milestone): IconComponent {
  return MILESTONE_ICONS[MILESTONES.indexOf(milestone)] ?? Flag;
}
