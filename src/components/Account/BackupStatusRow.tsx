import { formatCount } from '@doorstep/core';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useAuthSession } from '../../hooks/useAuthSession';
import { useSignIn } from '../../hooks/useSignIn';
import { ListRow } from '../ui';

function SignInRow(): ReactElement {
  const { startSignIn, isSigningIn, errorMessage } = useSignIn();
  return (
    <ListRow
      icon={LogIn}
      tone="mild"
      title={isSigningIn ? 'Signing in…' : 'Sign in again to back up'}
      subtitle={errorMessage ?? 'New sessions are saved only on this phone'}
      onPress={isSigningIn ? undefined : startSignIn}
    />
  );
}

export function BackupStatusRow({
  unsyncedCount,
}: {
  unsyncedCount: number;
}): ReactElement {
  const { isSignInRequired } = useAuthSession();
  if (isSignInRequired) {
    return <SignInRow />;
  }
  if (unsyncedCount > 0) {
    return (
      <ListRow
        icon={CloudOff}
        tone="mild"
        title={`${formatCount(unsyncedCount, 'change')} not synced yet`}
        subtitle="Saved on this phone"
      />
    );
  }
  return (
    <ListRow
      icon={CloudCheck}
      tone="calm"
      title="Everything is backed up"
      subtitle="Signed in with Apple"
    />
  );
}
