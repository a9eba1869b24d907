import type { DogProfile, SessionLog } from '../model/records';

const ONE_MINUTE_ONSET_MAX_CALM_SEC = 120;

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
