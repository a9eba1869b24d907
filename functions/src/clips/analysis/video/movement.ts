import type { ClipEvent } from '@doorstep/core';
import { getLengthSec, groupIntervals } from '../intervals';
import { getInterdecileRange, sumBy } from '../statistics';
import type { KeyframePair } from './decodeKeyframes';

export const MAX_KEYFRAME_GAP_SEC = 12;
export const MIN_PAIR_COUNT = 3;

const MIN_CHANGED_FRACTION = 0.005;
const MIN_MOVEMENT_SEC = 10;
const MAX_PAUSE_SEC = 3;
/** A fraction of the frame. A television, a fan or a wagging tail changes pixels in one position. */
const MIN_DISPLACEMENT = 0.12;

export function isUsablePair(pair: KeyframePair): boolean {
  return !pair.isDark && getLengthSec(pair) <= MAX_KEYFRAME_GAP_SEC;
}

function isSustained(pairs: readonly KeyframePair[]): boolean {
  const displacement = Math.hypot(
    getInterdecileRange(pairs.map(pair => pair.centroidX)),
    getInterdecileRange(pairs.map(pair => pair.centroidY)),
  );
  return (
    pairs.length >= MIN_PAIR_COUNT &&
    sumBy(pairs, getLengthSec) >= MIN_MOVEMENT_SEC &&
    displacement >= MIN_DISPLACEMENT
  );
}

export function detectSustainedMovement(
  pairs: readonly KeyframePair[],
): ClipEvent[] {
  const changedPairs = pairs.filter(
    pair => isUsablePair(pair) && pair.changedFraction >= MIN_CHANGED_FRACTION,
  );
  return groupIntervals(changedPairs, MAX_PAUSE_SEC)
    .filter(({ members }) => isSustained(members))
    .map(({ startSec, endSec }) => ({ sign: 'pace', startSec, endSec }));
}
