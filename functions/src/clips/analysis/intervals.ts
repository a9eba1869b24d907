import type { ClipInterval } from '@doorstep/core';

export interface IntervalGroup<Member> extends ClipInterval {
  members: Member[];
}

export function getLengthSec({ startSec, endSec }: ClipInterval): number {
  return endSec - startSec;
}

export function getOverlapSec(
  first: ClipInterval,
  second: ClipInterval,
): number {
  return Math.max(
    0,
    Math.min(first.endSec, second.endSec) -
      Math.max(first.startSec, second.startSec),
  );
}

/** Returns the `intervals` that lie entirely inside `bounds`. */
export function selectContained<Interval extends ClipInterval>(
  intervals: readonly Interval[],
  bounds: ClipInterval,
): Interval[] {
  return intervals.filter(
    ({ startSec, endSec }) =>
      startSec >= bounds.startSec && endSec <= bounds.endSec,
  );
}

/** Returns the parts of `intervals` that lie inside `bounds`. */
export function clampIntervals<Interval extends ClipInterval>(
  intervals: readonly Interval[],
  bounds: ClipInterval,
): Interval[] {
  return intervals
    .filter(interval => getOverlapSec(interval, bounds) > 0)
    .map(interval => ({
      ...interval,
      startSec: Math.max(interval.startSec, bounds.startSec),
      endSec: Math.min(interval.endSec, bounds.endSec),
    }));
}

/** Groups the `intervals` that are at most `maxGapSec` apart, in time order. */
export function groupIntervals<Interval extends ClipInterval>(
  intervals: readonly Interval[],
  maxGapSec: number,
): IntervalGroup<Interval>[] {
  const groups: IntervalGroup<Interval>[] = [];
  for (const interval of sortIntervals(intervals)) {
    const { startSec, endSec } = interval;
    const group = groups.at(-1);
    if (group && startSec - group.endSec <= maxGapSec) {
      group.endSec = Math.max(group.endSec, endSec);
      group.members.push(interval);
    } else {
      groups.push({ startSec, endSec, members: [interval] });
    }
  }
  return groups;
}

export function sortIntervals<Interval extends ClipInterval>(
  intervals: readonly Interval[],
): Interval[] {
  return [...intervals].sort(
    (first, second) => first.startSec - second.startSec,
  );
}
