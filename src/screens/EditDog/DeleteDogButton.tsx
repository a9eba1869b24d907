import { formatCount, isCompletedSession, type Dog } from '@doorstep/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button, ConfirmSheet, Text, useSheet } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDogs, useSessions } from '../../hooks/useRecords';
import { useServices } from '../../services/Services';
import { deleteDog } from '../../store/deletionActions';

export function DeleteDogButton({ dog }: { dog: Dog }): ReactElement {
  const { clock } = useServices();
  const { store } = useAccount();
  const sheet = useSheet();
  const isLastDog = useDogs().length === 1;
  const sessionCount = useSessions(dog.id).filter(isCompletedSession).length;
  const records =
    sessionCount > 0
      ? `profile, ${formatCount(sessionCount, 'session')} and any clips`
      : 'profile and plan';

  return (
    <>
      <Button
        label="Delete this profile"
        variant="destructiveOutline"
        icon={Trash}
        onPress={sheet.open}
      />
      <ConfirmSheet
        controller={sheet}
        title={`Delete ${dog.name}’s profile?`}
        description={`This removes the ${records} from all of your phones. It can’t be undone.`}
        confirmLabel="Yes, delete the profile"
        cancelLabel="Keep the profile"
        isDestructive
        onConfirm={() => deleteDog(store, dog.id, clock.getNow())}
      >
        {isLastDog && (
          <Text color="textSecondary">
            Your account and any subscription continue, and you can set up a dog
            again at any time.
          </Text>
        )}
      </ConfirmSheet>
    </>
  );
}
