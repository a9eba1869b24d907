import { formatDuration, type SessionTarget } from '@doorstep/core';

/** Returns "3 min 21 s" or "Level 3". */
export function formatTarget(target: SessionTarget): string {
  return target.type === 'absence'
    ? formatDuration(target.plannedSec)
    : `Level ${target.predepartureLevel}`;
}

export function formatSuggestion(target: SessionTarget): string {
  return `Your coach suggests ${formatTarget(target).toLowerCase()}`;
}

/** Rounds to whole minutes, since the rests make the total an estimate. */
export function formatSessionLength(estimatedTotalSec: number): string {
  return formatDuration(Math.round(estimatedTotalSec / 60) * 60);
}
