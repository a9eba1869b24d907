import { isRunningSession } from '@doorstep/core';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { Banner } from '../ui';

/** Explains the `freeSessionRunning` status. */
export function RunningSessionNotice(): ReactElement {
  const { store } = useAccount();
  const session = store.sessions.getAllRecords().find(isRunningSession);
  const dog = session && store.dogs.findRecord(session.dogId);
  return (
    <Banner
      icon={Gift}
      message={`Your free session with ${dog?.name ?? 'your dog'} is still open. Finish it, or discard it to start a different one for free.`}
    />
  );
}
