import type { ClipEvent } from '@doorstep/core';
import { getLengthSec, groupIntervals } from '../intervals';
import { sumBy } from '../statistics';
import { BARK_MODEL, type BarkModel } from './barkModel';
import { classifySound } from './classifySound';
import { flatMapWithContext, type Sound } from './sounds';

const MIN_DETECTION_COUNT = 3;
const MAX_DETECTION_GAP_SEC = 30;

/** Returns each single bark, howl and whine. */
export function detectVocalizations(
  sounds: readonly Sound[],
  barkModel: BarkModel = BARK_MODEL,
): ClipEvent[] {
  return flatMapWithContext(sounds, (sound, context) => {
    const sign = classifySound(sound, context, barkModel);
    return sign
      ? [{ sign, startSec: sound.startSec, endSec: sound.endSec }]
      : [];
  });
}

/** Discards isolated vocalizations. A sustained one counts once per whole second. */
export function selectRepeated(
  vocalizations: readonly ClipEvent[],
): ClipEvent[] {
  const countDetections = (event: ClipEvent): number =>
    Math.max(1, Math.floor(getLengthSec(event)));
  return groupIntervals(vocalizations, MAX_DETECTION_GAP_SEC)
    .filter(
      ({ members }) => sumBy(members, countDetections) >= MIN_DETECTION_COUNT,
    )
    .flatMap(({ members }) => members);
}
