import { MAX_TARGET_SEC } from '../model/limits';

export interface Milestone {
  durationSec: number;
  /** A lowercase verb phrase that completes "Enough time to …". */
  label: string;
}

export interface MilestoneProgress {
  /** Shortest first. */
  reached: Milestone[];
  /** Absent once four hours is reached. */
  next?: Milestone;
  /** The best time as a fraction of `next.durationSec`; 1 when there is no next. */
  progress: number;
}

export const MILESTONES: readonly Milestone[] = [
  { durationSec: 30, label: 'bring in a package' },
  { durationSec: 2 * 60, label: 'check the mail' },
  { durationSec: 5 * 60, label: 'take out the trash' },
  { durationSec: 10 * 60, label: 'walk around the block' },
  { durationSec: 20 * 60, label: 'pick up a coffee' },
  { durationSec: 30 * 60, label: 'run a quick errand' },
  { durationSec: 60 * 60, label: 'make a grocery run' },
  { durationSec: 90 * 60, label: 'go to the gym' },
  { durationSec: 120 * 60, label: 'go out to dinner' },
  { durationSec: 180 * 60, label: 'see a movie' },
  { durationSec: MAX_TARGET_SEC, label: 'work a half day' },
];

export function getMilestoneProgress(bestSec: number): MilestoneProgress {
  const next = MILESTONES.find(({ durationSec }) => durationSec > bestSec);
  return {
    reached: MILESTONES.filter(({ durationSec }) => durationSec <= bestSec),
    next,
    progress: next ? bestSec / next.durationSec : 1,
  };
}
