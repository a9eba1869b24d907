import { SIGN_LABELS } from '../model/labels';
import { formatList } from '../model/text';
import { formatDuration, formatTimer } from '../time/duration';
import type { ClipEvent, ClipLimitation, ClipReading } from './types';

const LIMITATION_DESCRIPTIONS: Record<ClipLimitation, string> = {
  noAudioTrack:
    'The clip has no sound, so we couldn’t listen for barking, howling or whining.',
  silent:
    'The microphone picked up nothing, so we couldn’t listen for barking, howling or whining.',
  dark: 'The picture is too dark to check for pacing. A lamp left on will help next time.',
  tooFewFrames: 'There isn’t enough picture in this clip to check for pacing.',
  tooShort: 'The clip shows too little time alone to judge.',
  incomplete: 'The clip misses part of the time you were out.',
  unreadable: 'We couldn’t open this video. MP4 and MOV files work best.',
};

export function describeClipLimitation(limitation: ClipLimitation): string {
  return LIMITATION_DESCRIPTIONS[limitation];
}

/** Returns "Barking at 2:20". */
export function describeClipEvent({ sign, startSec }: ClipEvent): string {
  return `${SIGN_LABELS[sign]} at ${formatTimer(startSec)}`;
}

/** Returns a summary to show above the descriptions of `limitations`. */
export function describeClipReading(
  { outcome, signs, firstSignSec }: ClipReading,
  dogName: string,
): string {
  if (outcome === null) {
    return `This clip can’t tell us whether ${dogName} stayed calm, so go by what you noticed.`;
  }
  if (firstSignSec === null) {
    return `We noticed no repeated barking, howling, whining or pacing from ${dogName}. We can’t spot quieter signs like panting, so the clip is still worth a look.`;
  }
  const signList = formatList(
    signs.map(sign => SIGN_LABELS[sign].toLowerCase()),
  );
  const onset =
    firstSignSec === 0
      ? 'right away'
      : `${formatDuration(firstSignSec)} after you left`;
  return `${dogName} seemed to be ${signList}, starting ${onset}.`;
}
