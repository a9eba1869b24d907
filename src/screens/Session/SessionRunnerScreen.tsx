import { isOpenSession, type RunEndReason } from '@doorstep/core';
import { useEffect, type ReactElement } from 'react';
import { Button, Sheet, useSheet } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useDog, useSession, useSessionRun } from '../../hooks/useRecords';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { StackScreenProps } from '../../navigators/routes';
import { useServices } from '../../services/Services';
import {
  advanceSession,
  discardSession,
  endSession,
  recordFirstSign,
} from '../../store/sessionActions';
import { AbsenceRunner } from './AbsenceRunner';
import { DoorPracticeRunner } from './DoorPracticeRunner';

export function SessionRunnerScreen({
  navigation,
  route,
}: StackScreenProps<'SessionRunner'>): ReactElement | null {
  const { sessionId } = route.params;
  const { clock, haptics } = useServices();
  const { store } = useAccount();
  const session = useSession(sessionId);
  const run = useSessionRun(sessionId);
  const dog = useDog(session.dogId);
  const cancelSheet = useSheet();
  const isOpen = isOpenSession(session);
  const isRunning = session.status === 'running' && run !== undefined;
  useWakeLock();
  useAndroidBackButton(cancelSheet.open);

  // Navigation follows the stored session, which another device can change too.
  useEffect(() => {
    if (!isOpen) {
      navigation.popToTop();
    } else if (!isRunning) {
      navigation.replace('LogResult', { sessionId });
    }
  }, [isOpen, isRunning, navigation, sessionId]);

  if (!run) {
    return null;
  }

  function handleAdvance(): void {
    haptics.playPattern('impact');
    advanceSession(store, sessionId, clock.getNow());
  }

  function handleEnd(reason: RunEndReason): void {
    haptics.playPattern('impact');
    endSession(store, sessionId, reason, clock.getNow());
  }

  function handleMarkFirstSign(): void {
    haptics.playPattern('selection');
    recordFirstSign(store, sessionId, clock.getNow());
  }

  const Runner =
    session.type === 'absence' ? AbsenceRunner : DoorPracticeRunner;
  return (
    <>
      <Runner
        dog={dog}
        session={session}
        run={run}
        onAdvance={handleAdvance}
        onEnd={handleEnd}
        onMarkFirstSign={handleMarkFirstSign}
        onCancel={cancelSheet.open}
      />
      <Sheet
        controller={cancelSheet}
        title="Stop this session?"
        description={`If ${dog.name} found it hard, logging it makes the next one easier. Discarding leaves the plan as it is.`}
      >
        <Button
          label="Log how it went"
          onPress={() => cancelSheet.close(() => handleEnd('cameBack'))}
        />
        <Button
          label="Discard session"
          variant="destructiveOutline"
          onPress={() =>
            cancelSheet.close(() => discardSession(store, sessionId))
          }
        />
        <Button
          label="Keep going"
          variant="plain"
          onPress={() => cancelSheet.close()}
        />
      </Sheet>
    </>
  );
}
