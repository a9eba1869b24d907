import type { ClipEvent, ClipInterval, ClipLimitation } from '@doorstep/core';
import type { DecodedClip } from './decodeClip';
import { getLengthSec, getOverlapSec, selectContained } from './intervals';
import { convertToDecibels, sumBy } from './statistics';
import {
  isUsablePair,
  MAX_KEYFRAME_GAP_SEC,
  MIN_PAIR_COUNT,
} from './video/movement';

const MIN_OBSERVED_SEC = 5;
/** Allows for the monitor's start latency and clock offset. */
const MAX_UNOBSERVED_SEC = 3;
const MIN_COVERAGE_FRACTION = 0.8;
/** About one 16-bit quantization step. A live microphone in a quiet room is louder. */
const MAX_SILENCE_DB = -90;

function getCoveredSec(
  intervals: readonly ClipInterval[],
  absences: readonly ClipInterval[],
): number {
  return sumBy(absences, absence =>
    sumBy(intervals, interval => getOverlapSec(interval, absence)),
  );
}

function findAudioLimitation(
  { audioBlocks }: DecodedClip,
  absences: readonly ClipInterval[],
): ClipLimitation | null {
  if (audioBlocks.length === 0) {
    return 'noAudioTrack';
  }
  const audibleBlocks = audioBlocks.filter(
    block => convertToDecibels(block.totalPower) > MAX_SILENCE_DB,
  );
  return getCoveredSec(audibleBlocks, absences) <
    getCoveredSec(audioBlocks, absences) * MIN_COVERAGE_FRACTION
    ? 'silent'
    : null;
}

function findVideoLimitation(
  { keyframePairs }: DecodedClip,
  absences: readonly ClipInterval[],
): ClipLimitation | null {
  const requiredSec =
    getCoveredSec(keyframePairs, absences) * MIN_COVERAGE_FRACTION;
  const nonDarkPairs = keyframePairs.filter(pair => !pair.isDark);
  if (getCoveredSec(nonDarkPairs, absences) < requiredSec) {
    return 'dark';
  }
  const usablePairs = keyframePairs.filter(isUsablePair);
  const hasEnoughFrames =
    getCoveredSec(usablePairs, absences) >= requiredSec &&
    absences.some(
      absence => selectContained(usablePairs, absence).length >= MIN_PAIR_COUNT,
    );
  return hasEnoughFrames ? null : 'tooFewFrames';
}

/** Returns the interval that all of the clip's tracks cover. A truncated file declares a longer duration. */
function getRecordedInterval(clip: DecodedClip): ClipInterval {
  return {
    startSec: 0,
    endSec: Math.min(
      clip.durationSec,
      clip.audioBlocks.at(-1)?.endSec ?? Infinity,
      (clip.keyframePairs.at(-1)?.endSec ?? Infinity) + MAX_KEYFRAME_GAP_SEC,
    ),
  };
}

/** Returns what could not be judged. A track that produced one of `events` was judged. */
export function findLimitations(
  clip: DecodedClip,
  absences: readonly ClipInterval[],
  events: readonly ClipEvent[],
): ClipLimitation[] {
  const observedSec = getCoveredSec([getRecordedInterval(clip)], absences);
  if (observedSec < MIN_OBSERVED_SEC && events.length === 0) {
    return ['tooShort'];
  }
  const hasVocalization = events.some(({ sign }) => sign !== 'pace');
  const hasMovement = events.some(({ sign }) => sign === 'pace');
  const unobservedSec = sumBy(absences, getLengthSec) - observedSec;
  const limitations: (ClipLimitation | null)[] = [
    hasVocalization ? null : findAudioLimitation(clip, absences),
    hasMovement ? null : findVideoLimitation(clip, absences),
    unobservedSec > MAX_UNOBSERVED_SEC ? 'incomplete' : null,
  ];
  return limitations.filter(limitation => limitation !== null);
}
