import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useAuthSession } from '../../hooks/useAuthSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignIn } from '../../hooks/useSignIn';
import { Banner } from '../ui';

/** Renders the offline or sign-in-required notice. */
export function ConnectionBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const { isSignInRequired } = useAuthSession();
  const { startSignIn, isSigningIn, errorMessage } = useSignIn();

  if (!isOnline) {
    return (
      <Banner
        tone="mild"
        icon={WifiOff}
        message="You’re offline. Sessions are saved on this phone."
      />
    );
  }
  if (!isSignInRequired) {
    return null;
  }
  if (isSigningIn) {
    return <Banner icon={LogIn} message="Signing in…" />;
  }
  return (
    <Banner
      tone="mild"
      icon={LogIn}
      message={
        errorMessage ??
        'Please sign in again to back up your sessions. You can keep training meanwhile.'
      }
      action={{ label: 'Sign in', onPress: startSignIn }}
    />
  );
}
