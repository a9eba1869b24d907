import type { DogProfile, SessionLog } from '../model/records';

const ONE_MINUTE_ONSET_MAX_CALM_SEC = 120;
const MIN_IMPLAUSIBLE_OVERTIME_SEC = 120;

export function isLogContradictory(
  log: Pick<SessionLog, 'outcome' | 'signs'>,
): boolean {
  return log.outcome === 'calm' && log.signs.includes('panic');
}

export function isProfileContradictory(
  profile: Pick<DogProfile, 'onsetTiming' | 'baselineCalmSec'>,
): boolean {
  return (
    profile.onsetTiming === 'withinOneMinute' &&
    profile.baselineCalmSec > ONE_MINUTE_ONSET_MAX_CALM_SEC
  );
}

/** True when the timer most likely kept running after the owner had come back. */
export function isOvertimeImplausible(
  plannedSec: number,
  actualSec: number,
): boolean {
  return (
    actualSec - plannedSec >
    Math.max(MIN_IMPLAUSIBLE_OVERTIME_SEC, plannedSec / 2)
  );
}
