import {
  ACTIVITY_BAR_COUNT,
  DETECTABLE_SIGNS,
  MAX_CLIP_EVENT_COUNT,
  type ActivityBar,
  type ClipEvent,
  type ClipInterval,
  type ClipTimeline,
} from '@doorstep/core';
import type { DecodedClip } from './decodeClip';
import { getOverlapSec, groupIntervals, sortIntervals } from './intervals';
import { convertToDecibels, getQuantile, roundFraction } from './statistics';
import { isUsablePair } from './video/movement';

/** Detections at most this far apart form one continuous event. */
export const MAX_EVENT_GAP_SEC = 3;

const EMPTY_BAR_DB = -60;
const FULL_BAR_DB = -15;
const FULL_BAR_CHANGED_FRACTION = 0.08;

/** Widens the merge gap until the events fit, so that a long clip keeps its later events. */
function mergeEvents(
  events: readonly ClipEvent[],
  maxGapSec: number,
): ClipEvent[] {
  const mergedEvents = DETECTABLE_SIGNS.flatMap(sign =>
    groupIntervals(
      events.filter(event => event.sign === sign),
      maxGapSec,
    ).map(({ startSec, endSec }) => ({ sign, startSec, endSec })),
  );
  return mergedEvents.length > MAX_CLIP_EVENT_COUNT
    ? mergeEvents(mergedEvents, maxGapSec * 2)
    : sortIntervals(mergedEvents);
}

function buildBar(
  clip: DecodedClip,
  events: readonly ClipEvent[],
  barIndex: number,
): ActivityBar {
  const barSec = clip.durationSec / ACTIVITY_BAR_COUNT;
  const bar = { startSec: barIndex * barSec, endSec: (barIndex + 1) * barSec };
  const overlapsBar = (interval: ClipInterval): boolean =>
    getOverlapSec(interval, bar) > 0;
  const powers = clip.audioBlocks
    .filter(overlapsBar)
    .map(block => block.vocalPower);
  const changedFractions = clip.keyframePairs
    .filter(pair => overlapsBar(pair) && isUsablePair(pair))
    .map(pair => pair.changedFraction);
  const peakDb = convertToDecibels(getQuantile(powers, 1));
  const loudness = (peakDb - EMPTY_BAR_DB) / (FULL_BAR_DB - EMPTY_BAR_DB);
  const movement =
    getQuantile(changedFractions, 0.5) / FULL_BAR_CHANGED_FRACTION;
  return {
    level: roundFraction(Math.max(loudness, movement)),
    sign: listSigns(events.filter(overlapsBar))[0] ?? null,
  };
}

/** Returns the distinct signs of `events`, vocal signs first. */
export function listSigns(events: readonly ClipEvent[]): ClipEvent['sign'][] {
  return DETECTABLE_SIGNS.filter(sign =>
    events.some(event => event.sign === sign),
  );
}

export function buildTimeline(
  clip: DecodedClip,
  events: readonly ClipEvent[],
): ClipTimeline {
  return {
    events: mergeEvents(events, MAX_EVENT_GAP_SEC).map(
      ({ sign, startSec, endSec }) => ({
        sign,
        startSec: Math.floor(startSec),
        endSec: Math.min(Math.ceil(endSec), Math.round(clip.durationSec)),
      }),
    ),
    bars: Array.from({ length: ACTIVITY_BAR_COUNT }, (_, barIndex) =>
      buildBar(clip, events, barIndex),
    ),
  };
}
