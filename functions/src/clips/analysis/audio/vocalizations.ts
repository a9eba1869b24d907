import type { ClipEvent } from '@doorstep/core';
import { getLengthSec, groupIntervals } from '../intervals';
import { sumBy } from '../statistics';
import { classifySound } from './classifySound';
import { BLOCK_SEC, type DecodedAudio } from './decodeAudio';
import type { SoundSegment } from './soundSegments';

const CONTEXT_SEC = 3;
const MIN_DOG_ENERGY_FRACTION = 0.6;
const MIN_DETECTION_COUNT = 3;
const MAX_DETECTION_GAP_SEC = 30;

/** Returns the entries of a per-block array that are within `CONTEXT_SEC` of `sound`. */
function selectContext<Entry>(
  entries: readonly Entry[],
  sound: SoundSegment,
): Entry[] {
  return entries.slice(
    Math.max(0, Math.floor((sound.startSec - CONTEXT_SEC) / BLOCK_SEC)),
    Math.ceil((sound.endSec + CONTEXT_SEC) / BLOCK_SEC),
  );
}

/**
 * Returns each single bark, howl and whine. Fragments of speech or crying can
 * be classified as one, so dog sounds must also dominate the nearby sounds.
 */
export function detectVocalizations({
  blocks,
  sounds,
}: DecodedAudio): ClipEvent[] {
  const signs = sounds.map(sound =>
    classifySound(sound, selectContext(blocks, sound)),
  );
  const blockEnergies = blocks.map(() => ({ dog: 0, total: 0 }));
  sounds.forEach((sound, index) => {
    const soundBlockEnergies = blockEnergies.slice(
      Math.floor(sound.startSec / BLOCK_SEC),
      Math.ceil(sound.endSec / BLOCK_SEC),
    );
    const energy =
      (sound.vocalPower * getLengthSec(sound)) / soundBlockEnergies.length;
    for (const blockEnergy of soundBlockEnergies) {
      blockEnergy.total += energy;
      blockEnergy.dog += signs[index] ? energy : 0;
    }
  });
  return sounds.flatMap((sound, index) => {
    const sign = signs[index];
    const context = selectContext(blockEnergies, sound);
    const isDominant =
      sumBy(context, ({ dog }) => dog) >=
      sumBy(context, ({ total }) => total) * MIN_DOG_ENERGY_FRACTION;
    return sign && isDominant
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
