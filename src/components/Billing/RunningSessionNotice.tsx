import { isRunningSession } from '@doorstep/core';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useAccountSessions } from '../../hooks/billing/useEntitlement';
import { useDogs } from '../../hooks/useRecords';
import { Banner } from '../ui';

/** Explains the `freeSessionRunning` status. */
export function RunningSessionNotice(): ReactElement {
  const session = useAccountSessions().find(isRunningSession);
  const dog = useDogs().find(({ id }) => id === session?.dogId);
  return (
    <Banner
      icon={Gift}
      message={`Your free session with ${dog?.name ?? 'your dog'} is still open. If you skip or discard it, you can start another for free.`}
    />
  );
}
