import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import type { Checkout, CheckoutResult } from '../../hooks/billing/useCheckout';
import { Banner } from '../ui';
import { STORE_NAME } from './billingText';

const SLOW_NOTICE_DELAY_MS = 4_000;

const FAILURE = { tone: 'distressed', icon: CircleAlert } as const;

const NOTICES: Record<CheckoutResult, ComponentProps<typeof Banner>> = {
  subscribed: {
    tone: 'calm',
    icon: BadgeCheck,
    message: 'Your subscription is active.',
  },
  cancelled: {
    icon: Info,
    message: 'Canceled. You haven’t been charged.',
  },
  awaitingApproval: {
    icon: Hourglass,
    message:
      'Your payment is waiting for approval. Everything unlocks once it goes through.',
  },
  nothingToRestore: {
    icon: Info,
    message:
      'Nothing to restore. Is this phone using the store account you paid with?',
  },
  offline: {
    tone: 'mild',
    icon: WifiOff,
    message: 'Needs connection. Try again when you’re back online.',
  },
  purchaseFailed: {
    ...FAILURE,
    message: 'The purchase didn’t go through. Please try again.',
  },
  restoreFailed: {
    ...FAILURE,
    message: `We couldn’t reach ${STORE_NAME}. Please try again.`,
  },
  unavailable: {
    icon: Info,
    message: 'Subscriptions aren’t available right now.',
  },
  unverified: {
    icon: Hourglass,
    message: 'We found your purchase and will confirm it as soon as we can.',
  },
  invalidReceipt: {
    ...FAILURE,
    message: `We couldn’t confirm that purchase. If you were charged, try restoring it or ask ${STORE_NAME} for a refund.`,
  },
  claimedByOtherAccount: {
    ...FAILURE,
    message:
      'That subscription belongs to another Doorstep account. Sign in to that account to use it.',
  },
};

function SlowNotice(): ReactElement | null {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isSlow ? (
    <Banner
      icon={Hourglass}
      message={`Still waiting for ${STORE_NAME}. You can leave this screen, and it will carry on.`}
    />
  ) : null;
}

export function CheckoutNotice({
  checkout: { isRunning, result },
}: {
  checkout: Checkout;
}): ReactElement | null {
  if (isRunning) {
    return <SlowNotice />;
  }
  return result ? <Banner {...NOTICES[result]} /> : null;
}
