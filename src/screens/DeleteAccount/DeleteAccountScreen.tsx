import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { STORE_NAME } from '../../components/Billing/billingText';
import { ManageSubscriptionButton } from '../../components/Billing/ManageSubscriptionButton';
import {
  Banner,
  Button,
  ConfirmSheet,
  Screen,
  ScreenHeader,
  ScreenIntro,
  Text,
  TitledCard,
  useSheet,
} from '../../components/ui';
import {
  useDeleteAccount,
  type DeletionFailure,
} from '../../hooks/account/useDeleteAccount';
import { useAuthSession } from '../../hooks/useAuthSession';
import { useSignIn } from '../../hooks/useSignIn';
import { DeletedDataList } from './DeletedDataList';

const ERROR_NOTICE = { tone: 'distressed', icon: CircleAlert } as const;

const NOTICES: Record<DeletionFailure, ComponentProps<typeof Banner>> = {
  cancelled: { icon: Info, message: 'Canceled. Nothing was deleted.' },
  offline: {
    tone: 'mild',
    icon: WifiOff,
    message: 'Needs connection. Nothing was deleted.',
  },
  otherAccount: {
    ...ERROR_NOTICE,
    message:
      'That isn’t the Apple Account you signed in with. Nothing was deleted.',
  },
  reauthenticationFailed: {
    ...ERROR_NOTICE,
    message:
      'We couldn’t confirm that it’s you, so nothing was deleted. Please try again.',
  },
  revocationFailed: {
    ...ERROR_NOTICE,
    message:
      'We couldn’t disconnect your Apple Account, so nothing was deleted. Please try again.',
  },
  interrupted: {
    ...ERROR_NOTICE,
    message: 'The deletion was interrupted. Please try again to finish it.',
  },
};

function SignInPrompt(): ReactElement {
  const { startSignIn, isSigningIn, errorMessage } = useSignIn();
  return (
    <>
      <Banner
        tone="mild"
        icon={LogIn}
        message={errorMessage ?? 'To delete your account, sign in again first.'}
      />
      <Button label="Sign in" isLoading={isSigningIn} onPress={startSignIn} />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { isSignInRequired } = useAuthSession();
  const { mutate, isPending, data: failure } = useDeleteAccount();
  const confirmSheet = useSheet();
  // Leaving would hide the result.
  usePreventRemove(isPending, () => {});

  const deleteAction = (
    <>
      {failure && <Banner {...NOTICES[failure]} />}
      <Button
        label={isPending ? 'Deleting…' : 'Delete my account'}
        variant="destructive"
        isLoading={isPending}
        onPress={confirmSheet.open}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      footer={isSignInRequired && !isPending ? <SignInPrompt /> : deleteAction}
    >
      <ScreenIntro
        title="Before you go"
        description="This erases your account from our servers and from the phones that are signed in to it. It can’t be undone."
      />
      <DeletedDataList />
      <TitledCard
        icon={CreditCard}
        tone="mild"
        title="This doesn’t cancel a subscription"
      >
        <Text color="textSecondary">
          If you have one, cancel it in {STORE_NAME}, or it will keep renewing.
        </Text>
        <ManageSubscriptionButton />
      </TitledCard>
      <ConfirmSheet
        controller={confirmSheet}
        title="Delete your account for good?"
        description={`This can’t be undone, and it doesn’t cancel a subscription in ${STORE_NAME}. Apple will ask you to confirm that it’s you.`}
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isDestructive
        onConfirm={() => mutate()}
      />
    </Screen>
  );
}
