import type { ClipInterval } from '../clips/types';
import { MAX_RECORDED_SEC } from '../model/limits';
import type { Session } from '../model/records';
import {
  endRun,
  getStepDeadline,
  type SessionRun,
} from '../session/sessionRun';
import type { Clip } from './clip';

/** Returns whole seconds within the range of a stored duration, even after a clock change. */
export function toRecordedSec(durationMs: number): number {
  return Math.min(MAX_RECORDED_SEC, Math.max(0, Math.round(durationMs / 1000)));
}

/**
 * Returns the departures in seconds from the start of the session. One that is
 * still open ends at its deadline at the latest, since the time of return is unknown.
 */
export function measureDepartures(
  session: Session,
  run: SessionRun,
  now: number,
): ClipInterval[] {
  const latestEndAt = Math.min(now, getStepDeadline(session, run));
  const { departures } = run.endReason
    ? run
    : endRun(session, run, 'cameBack', latestEndAt);
  return departures.map(({ startedAt, endedAt }) => ({
    startSec: toRecordedSec(startedAt - session.startedAt),
    endSec: toRecordedSec(endedAt - session.startedAt),
  }));
}

/** Returns the departures in clip time, or `undefined` when the whole clip counts. */
export function getAbsenceIntervals({
  departures,
  startOffsetSec = 0,
}: Clip): ClipInterval[] | undefined {
  return departures?.map(({ startSec, endSec }) => ({
    startSec: startSec - startOffsetSec,
    endSec: endSec - startOffsetSec,
  }));
}
