import type { ClipInterval } from '@doorstep/core';
import {
  getInterdecileRange,
  getMean,
  getQuantile,
  getWeightedMean,
} from '../statistics';
import { combineBandPowers, HOP_SEC, type AudioFrame } from './audioFrames';

const MIN_PROMINENCE_DB = 10;
const MIN_PROMINENCE_RATIO = 10 ** (MIN_PROMINENCE_DB / 10);
/** A sound longer than any one breath is background. This also bounds the buffer. */
const MAX_FRAME_COUNT = 15 / HOP_SEC;

/** One sound, with the features of its frames averaged. */
export interface SoundSegment extends ClipInterval, AudioFrame {
  /** Pitch range as a fraction of `pitchHz`. */
  pitchVariation: number;
}

function buildSegment(frames: AudioFrame[], endSec: number): SoundSegment {
  const getPower = (frame: AudioFrame): number => frame.vocalPower;
  const pitchesHz = frames.map(frame => frame.pitchHz);
  const pitchHz = getQuantile(pitchesHz, 0.5);
  return {
    startSec: endSec - frames.length * HOP_SEC,
    endSec,
    centroidHz: getWeightedMean(frames, frame => frame.centroidHz, getPower),
    periodicity: getWeightedMean(frames, frame => frame.periodicity, getPower),
    pitchHz,
    pitchVariation: getInterdecileRange(pitchesHz) / pitchHz,
    ...combineBandPowers(frames, getMean),
  };
}

/** Extracts from a stream of frames each peak in vocal power that rises and falls by `MIN_PROMINENCE_DB`. */
export class SoundSegmenter {
  readonly segments: SoundSegment[] = [];
  private frames: AudioFrame[] = [];
  private minPower = 0;
  private boundaryPower = 0;

  pushFrame(frame: AudioFrame, timeSec: number): void {
    const power = frame.vocalPower;
    if (power < this.boundaryPower) {
      this.endSegment(timeSec);
      this.resetPeak(power);
    } else if (power < this.minPower || this.frames.length >= MAX_FRAME_COUNT) {
      this.resetPeak(power);
    } else if (
      this.frames.length > 0 ||
      power >= this.minPower * MIN_PROMINENCE_RATIO
    ) {
      this.frames.push(frame);
      this.boundaryPower = Math.max(
        this.boundaryPower,
        power / MIN_PROMINENCE_RATIO,
      );
    }
  }

  /** Emits the sound in progress, if any. Call it once more at the end of the stream. */
  endSegment(timeSec: number): void {
    if (this.frames.length > 0) {
      const lastQuietIndex = this.frames.findLastIndex(
        frame => frame.vocalPower < this.boundaryPower,
      );
      this.segments.push(
        buildSegment(this.frames.slice(lastQuietIndex + 1), timeSec),
      );
    }
  }

  private resetPeak(minPower: number): void {
    this.frames = [];
    this.minPower = minPower;
    this.boundaryPower = 0;
  }
}
