import { isRunningSession } from '@doorstep/core';
import type { ReactElement } from 'react';
import { ConfirmSheet, type SheetController } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDogs } from '../../hooks/useRecords';
import { useSessionsByDogId } from '../../hooks/useSessionSnapshot';
import { discardSession } from '../../store/sessionActions';

interface Props {
  controller: SheetController;
  onDiscard(): void;
}

/** Without a subscription only one session can be open, since completing two would make both free. */
export function OpenFreeSessionSheet({
  controller,
  onDiscard,
}: Props): ReactElement {
  const { store } = useAccount();
  const dogs = useDogs();
  const sessionsByDogId = useSessionsByDogId();
  const runningSessions = dogs.flatMap(
    ({ id }) => sessionsByDogId.get(id)?.filter(isRunningSession) ?? [],
  );
  const dog = dogs.find(({ id }) => id === runningSessions[0]?.dogId);

  function discardRunningSessions(): void {
    runningSessions.forEach(session => discardSession(store, session.id));
    onDiscard();
  }

  return (
    <ConfirmSheet
      controller={controller}
      title="Start over for free?"
      description={`Your free session with ${dog?.name ?? 'your dog'} is still open. Discard it, and this one is free instead.`}
      confirmLabel="Discard it and start"
      onConfirm={discardRunningSessions}
    />
  );
}
