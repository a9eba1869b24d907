import {
  getDayStatus,
  isOpenSession,
  isSessionInProgress,
  toLocalDate,
  type DayStatus,
} from '@doorstep/core';
import { useMemo } from 'react';
import { useServices } from '../services/Services';
import { useClockValue } from './useClockValue';
import { useSessions } from './useRecords';
import { useSessionRuns } from './useSessionSnapshot';

export function useDayStatus(dogId: string): DayStatus {
  const { clock } = useServices();
  const runs = useSessionRuns();
  const sessions = useSessions(dogId);
  const openSessions = useMemo(
    () => sessions.filter(isOpenSession),
    [sessions],
  );

  // The status changes with time in two cases: at midnight, and when a run stops being resumable.
  useClockValue(
    now =>
      [
        toLocalDate(now),
        ...openSessions.map(session =>
          isSessionInProgress(session, runs.get(session.id), now),
        ),
      ].join(),
    1_000,
  );

  return getDayStatus(sessions, runs, clock.getNow());
}
