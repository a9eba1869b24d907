import {
  getCurrentStep,
  getStepDeadline,
  type Session,
  type SessionRun,
} from '@doorstep/core';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useClockValue } from '../../hooks/useClockValue';
import { useServices } from '../../services/Services';

/** Returns whether the current countdown has ended, and signals the moment when it does. A cue has none. */
export function useIsStepDue(session: Session, run: SessionRun): boolean {
  const { haptics } = useServices();
  const { kind } = getCurrentStep(session, run);
  const deadline = getStepDeadline(session, run);
  const isDue = useClockValue(now => kind !== 'cue' && now >= deadline);

  useEffect(() => {
    if (isDue) {
      haptics.playPattern('success');
      AccessibilityInfo.announceForAccessibility(
        kind === 'rest' ? 'The rest is over' : 'Time to go in',
      );
    }
  }, [haptics, isDue, kind]);

  return isDue;
}
