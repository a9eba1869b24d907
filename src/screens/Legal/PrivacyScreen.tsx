import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { STORE_NAME } from '../../components/Billing/billingText';
import { LegalDocument, type LegalSection } from './LegalDocument';

const SECTIONS: LegalSection[] = [
  {
    icon: UserRound,
    title: 'Signing in',
    paragraphs: [
      'Apple gives us an identifier for your account, and your email address or a private relay address, as you choose. We never see your Apple password.',
    ],
  },
  {
    icon: Cloud,
    title: 'Your dogs and sessions',
    paragraphs: [
      'Dog profiles, goals, sessions, notes, imported history and settings are saved on your phone and backed up to your account. Other owners can’t see them.',
      'Sign-in, the database and our server run on Google’s Firebase, which also receives technical details such as your IP address.',
    ],
  },
  {
    icon: Video,
    title: 'Camera, microphone and clips',
    paragraphs: [
      'The camera and microphone are used only in monitor mode, which records during a session that you link it to. It also sends your other phone a still picture every few seconds. Each replaces the one before, and the last is deleted afterward.',
      'Recordings, and videos you attach, are uploaded to your account with their sound, including anyone who is seen or heard. Our server checks them automatically for barking, howling, whining and movement, and saves the result.',
    ],
  },
  {
    icon: Sparkles,
    title: 'The coach',
    paragraphs: [
      'Your questions and the replies are saved in your account. To answer, our server reads your dog’s profile, sessions and notes, and your recent messages.',
      'If an outside AI language model is switched on to help word the replies, its provider receives that same information. It never receives your clips or your sign-in.',
    ],
  },
  {
    icon: CreditCard,
    title: 'Payments',
    paragraphs: [
      `You pay through ${STORE_NAME}, so we never see your card. We check the receipt with the store, and keep a reference to it, your term and its end date, and whether you’ve used your free session.`,
    ],
  },
  {
    icon: Smartphone,
    title: 'On your phone',
    paragraphs: [
      'Reminders are scheduled on your phone. An export or a summary goes only where you send it.',
      'Signing out leaves your records on the phone, so that nothing unsynced is lost. Removing the app erases them.',
    ],
  },
  {
    icon: Trash,
    title: 'Deleting',
    paragraphs: [
      'Deleting a session or a dog erases its clips and hides the rest, which stays in your account until you delete the account.',
      'Delete account, in Settings, erases every record, clip and conversation, and your sign-in. Signed-in phones clear their copy the next time the app is open and online. We keep only the account’s random identifier and when it was deleted, so that nothing can be saved to it again.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalDocument
      title="Privacy Policy"
      summary="We use what you enter and record only to coach you and your dog. Doorstep has no ads, analytics or tracking. You can export your history or delete your account at any time."
      sections={SECTIONS}
    />
  );
}
