import type { Outcome, Sign } from '../model/enums';

/** The signs that have a detector. `pace` stands for sustained movement. */
export const DETECTABLE_SIGNS = [
  'bark',
  'howl',
  'whine',
  'pace',
] as const satisfies readonly Sign[];
export type DetectableSign = (typeof DETECTABLE_SIGNS)[number];

export const CLIP_LIMITATIONS = [
  'noAudioTrack',
  'silent',
  'dark',
  'tooFewFrames',
  'tooShort',
  'incomplete',
  'unreadable',
] as const;
export type ClipLimitation = (typeof CLIP_LIMITATIONS)[number];

export const MAX_CLIP_EVENT_COUNT = 40;
export const ACTIVITY_BAR_COUNT = 48;

/** Seconds from the start of the clip. */
export interface ClipInterval {
  startSec: number;
  endSec: number;
}

export interface ClipEvent extends ClipInterval {
  sign: DetectableSign;
}

export interface ActivityBar {
  /** Loudness or movement, whichever is greater, between 0 and 1. */
  level: number;
  sign: DetectableSign | null;
}

export interface ClipTimeline {
  /** At most `MAX_CLIP_EVENT_COUNT`, ordered by `startSec`. */
  events: ClipEvent[];
  /** `ACTIVITY_BAR_COUNT` equal divisions of the clip; empty when it is unreadable. */
  bars: ActivityBar[];
}

/** Times are whole seconds. No value is `undefined`, which Firestore rejects. */
export interface ClipReading {
  /** `null` when no sign was detected and `limitations` is not empty. */
  outcome: Outcome | null;
  signs: DetectableSign[];
  /** Between 0 and 1; 0 when `outcome` is `null`. */
  confidence: number;
  /** Counted from the start of the departure in which the sign appeared. */
  firstSignSec: number | null;
  /** Counted from the start of the clip. */
  firstSignClipSec: number | null;
  durationSec: number;
  timeline: ClipTimeline;
  limitations: ClipLimitation[];
}
