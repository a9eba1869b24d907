import { computePlan, type Dog, type Session } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanChangeBanner } from '../../components/Progress/PlanChangeBanner';
import { Button, ConfirmSheet, useSheet, useToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { usePlan } from '../../hooks/usePlan';
import { useSessions } from '../../hooks/useRecords';
import { useServices } from '../../services/Services';
import { deleteSession } from '../../store/deletionActions';

interface Props {
  dog: Dog;
  session: Session;
}

function DeletionPreview({ dog, session }: Props): ReactElement {
  const currentPlan = usePlan(dog);
  const remainingSessions = useSessions(dog.id).filter(
    ({ id }) => id !== session.id,
  );
  return (
    <PlanChangeBanner
      currentPlan={currentPlan}
      nextPlan={computePlan(dog, remainingSessions)}
    />
  );
}

export function DeleteSessionButton({ dog, session }: Props): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { store } = useAccount();
  const showToast = useToast();
  const sheet = useSheet();
  const subject = session.clipId ? 'the session and its clip' : 'the session';

  function confirmDeletion(): void {
    navigation.goBack();
    deleteSession(store, session.id, clock.getNow());
    showToast('success', 'Session deleted');
  }

  return (
    <>
      <Button
        label="Delete session"
        variant="destructivePlain"
        size="small"
        onPress={sheet.open}
      />
      <ConfirmSheet
        controller={sheet}
        title="Delete this session?"
        description={`This removes ${subject} from ${dog.name}’s history, and the plan is worked out again without it. It can’t be undone.`}
        confirmLabel="Yes, delete it"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={confirmDeletion}
      >
        <DeletionPreview dog={dog} session={session} />
      </ConfirmSheet>
    </>
  );
}
