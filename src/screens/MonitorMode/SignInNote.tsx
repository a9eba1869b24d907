import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { TextLink } from '../../components/ui';
import { useSignIn } from '../../hooks/useSignIn';
import { MonitorNote } from './MonitorNote';

export function SignInNote(): ReactElement {
  const { startSignIn, isSigningIn, errorMessage } = useSignIn();
  if (isSigningIn) {
    return <MonitorNote icon={LogIn} message="Signing in…" />;
  }
  return (
    <MonitorNote
      icon={LogIn}
      message={errorMessage ?? 'Use the same account as on your other phone.'}
      trailing={
        <TextLink label="Sign in" color="onHero" onPress={startSignIn} />
      }
    />
  );
}
