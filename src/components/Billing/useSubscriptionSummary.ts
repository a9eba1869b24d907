import { PRODUCT_TERMS } from '@doorstep/core';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import {
  useCachedEntitlement,
  useSubscriptionStatus,
} from '../../hooks/billing/useEntitlement';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';
import { formatExpiryDate } from './billingText';

interface SubscriptionSummary {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function useSubscriptionSummary(): SubscriptionSummary {
  const status = useSubscriptionStatus();
  const { productId, expiresAt } = useCachedEntitlement() ?? {};

  switch (status) {
    case 'loading':
      return {
        icon: Hourglass,
        tone: 'neutral',
        title: 'Your subscription',
        subtitle: 'Checking…',
      };
    case 'verifying':
      return {
        icon: Hourglass,
        tone: 'info',
        title: 'Confirming your purchase',
        subtitle: 'There’s no need to buy again',
      };
    case 'subscribed':
      return {
        icon: BadgeCheck,
        tone: 'calm',
        title: productId ? PRODUCT_TERMS[productId].label : 'Subscribed',
        subtitle: expiresAt
          ? `Active until ${formatExpiryDate(expiresAt)}`
          : 'Active',
      };
    case 'freeSessionUnused':
    case 'freeSessionRunning':
      return {
        icon: Gift,
        tone: 'info',
        title: 'Not subscribed',
        subtitle: 'Your first session is free',
      };
    case 'freeSessionUsed':
      return {
        icon: Lock,
        tone: 'info',
        title: 'Not subscribed',
        subtitle: 'You’ve used your free session',
      };
    case 'expired':
      return {
        icon: Lock,
        tone: 'mild',
        title: 'Subscription ended',
        subtitle: expiresAt
          ? `Was active until ${formatExpiryDate(expiresAt)}`
          : 'No longer active',
      };
  }
}
