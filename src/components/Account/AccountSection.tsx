import { formatCount } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAuthSession } from '../../hooks/useAuthSession';
import { useUnsyncedCount } from '../../hooks/useUnsyncedCount';
import { ConfirmSheet, ListGroup, ListRow, useSheet } from '../ui';
import { BackupStatusRow } from './BackupStatusRow';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { signOut } = useAuthSession();
  const signOutSheet = useSheet();
  const unsyncedCount = useUnsyncedCount();
  const hasUnsynced = unsyncedCount > 0;
  const changes = formatCount(unsyncedCount, 'change');

  return (
    <>
      <ListGroup title="Account">
        <BackupStatusRow unsyncedCount={unsyncedCount} />
        <ListRow icon={LogOut} title="Sign out" onPress={signOutSheet.open} />
        <ListRow
          icon={Trash}
          tone="distressed"
          title="Delete account"
          titleColor="distressed"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ConfirmSheet
        controller={signOutSheet}
        title={hasUnsynced ? 'Sign out before syncing?' : 'Sign out?'}
        description={
          hasUnsynced
            ? `This phone has ${changes} that your account doesn’t have yet. Nothing is erased: syncing continues when you sign in again on this phone.`
            : 'Your dogs and their history stay in your account. Reminders stop until you sign in again.'
        }
        confirmLabel={hasUnsynced ? 'Sign out anyway' : 'Yes, sign out'}
        isDestructive={hasUnsynced}
        onConfirm={signOut}
      />
    </>
  );
}
