import type { ClipEvent, DetectableSign } from '@doorstep/core';
import { getLengthSec, groupIntervals } from '../intervals';
import { sumBy } from '../statistics';
import { STEP_SEC, VOCAL_SIGNS, type AudioStep } from './network';

/** A vocalization is a run of steps above `SEGMENT_LOGIT` that reaches `DETECTION_LOGIT`. */
export const SEGMENT_LOGIT = -2.5;
/** Choose it again after training: see docs/sound-model.md. */
export const DETECTION_LOGIT = 0.65;
const MIN_DETECTION_COUNT = 3;
const MAX_DETECTION_GAP_SEC = 30;

function selectSign(steps: readonly AudioStep[]): DetectableSign {
  return VOCAL_SIGNS.map((sign, index) => ({
    sign,
    logit: sumBy(steps, ({ signLogits }) => signLogits[index] ?? 0),
  })).reduce((best, candidate) =>
    candidate.logit > best.logit ? candidate : best,
  ).sign;
}

/** Extracts each single bark, howl and whine from a stream of predictions. */
export class VocalizationSegmenter {
  readonly vocalizations: ClipEvent[] = [];
  private segmentSteps: AudioStep[] = [];
  private stepCount = 0;

  pushStep(step: AudioStep): void {
    if (step.dogLogit > SEGMENT_LOGIT) {
      this.segmentSteps.push(step);
    } else {
      this.endSegment();
    }
    this.stepCount += 1;
  }

  /** Emits the vocalization in progress, if any. Call it once more at the end of the stream. */
  endSegment(): void {
    const { segmentSteps, stepCount } = this;
    if (segmentSteps.some(({ dogLogit }) => dogLogit >= DETECTION_LOGIT)) {
      this.vocalizations.push({
        sign: selectSign(segmentSteps),
        // The onset can be anywhere in the first step.
        startSec: (stepCount - segmentSteps.length + 0.5) * STEP_SEC,
        endSec: stepCount * STEP_SEC,
      });
    }
    this.segmentSteps = [];
  }
}

/**
 * Discards isolated vocalizations. A sustained one counts once per second, to the nearest
 * second, because its detected length omits the quiet onset.
 */
export function selectRepeated(
  vocalizations: readonly ClipEvent[],
): ClipEvent[] {
  const countDetections = (event: ClipEvent): number =>
    Math.max(1, Math.round(getLengthSec(event)));
  return groupIntervals(vocalizations, MAX_DETECTION_GAP_SEC)
    .filter(
      ({ members }) => sumBy(members, countDetections) >= MIN_DETECTION_COUNT,
    )
    .flatMap(({ members }) => members);
}
