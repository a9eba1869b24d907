import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import {
  CANCELLATION_STEPS,
  RENEWAL_TERMS,
  STORE_NAME,
} from '../../components/Billing/billingText';
import { LegalDocument, type LegalSection } from './LegalDocument';

const SECTIONS: LegalSection[] = [
  {
    icon: Stethoscope,
    title: 'Training, not veterinary care',
    paragraphs: [
      'Doorstep is educational. It doesn’t diagnose or treat, and it doesn’t replace a vet or a veterinary behaviorist. Talk to one if your dog hurts themselves, refuses food or water, is aggressive or is getting worse.',
      'Progress takes weeks to months and depends on the dog, so we can’t promise a result. You decide whether it’s safe to leave your dog, and for how long.',
    ],
  },
  {
    icon: Sparkles,
    title: 'The coach can be wrong',
    paragraphs: [
      'Coach replies and clip readings are automatic. No person writes or checks them. Treat them as suggestions, and trust what you see in your dog.',
    ],
  },
  {
    icon: Gift,
    title: 'What’s free',
    paragraphs: [
      'Each account gets one completed session free. After that, new sessions, the coach, the monitor and clip readings need a subscription.',
      'Viewing, editing, exporting and deleting your history are always free, and so is advice on when to see a vet.',
    ],
  },
  {
    icon: CreditCard,
    title: 'Subscriptions',
    paragraphs: [
      'A subscription runs for one or three months, at the price shown before you buy. It covers one account, with all its dogs and phones.',
      RENEWAL_TERMS,
      `You can cancel at any time and keep access until the term ends. ${CANCELLATION_STEPS} Refunds are handled by ${STORE_NAME}.`,
    ],
  },
  {
    icon: Video,
    title: 'Your notes and clips',
    paragraphs: [
      'They stay yours. Film only where you’re allowed to, and tell anyone who might be seen or heard. The monitor can lose its connection, so don’t rely on it to keep your dog safe.',
    ],
  },
  {
    icon: UserRound,
    title: 'Leaving',
    paragraphs: [
      'You can delete your account in Settings at any time. Deleting the account or the app doesn’t cancel a subscription.',
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalDocument
      title="Terms of Use"
      summary="Doorstep helps you train your dog, and doesn’t replace your vet. The first session is free. A subscription renews until you cancel it."
      sections={SECTIONS}
    />
  );
}
