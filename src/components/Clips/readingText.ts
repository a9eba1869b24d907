import {
  formatTimer,
  SIGN_LABELS,
  type ClipReading,
  type Outcome,
} from '@doorstep/core';

const MIN_FAIRLY_SURE_CONFIDENCE = 0.65;

const READING_TITLES: Record<Outcome, string> = {
  calm: 'The clip suggests calm',
  mild: 'The clip suggests mild signs',
  distressed: 'The clip suggests distress',
};

export function getReadingTitle({ outcome }: ClipReading): string {
  return outcome ? READING_TITLES[outcome] : 'The clip can’t tell us';
}

/** Returns "Barking after 2:20 · fairly sure", counted from the departure as in the log. */
export function getReadingSubtitle({
  outcome,
  confidence,
  firstSignSec,
  timeline,
}: ClipReading): string {
  if (outcome === null) {
    return 'Go by what you noticed.';
  }
  const [firstEvent] = timeline.events;
  const finding =
    firstEvent && firstSignSec !== null
      ? `${SIGN_LABELS[firstEvent.sign]} after ${formatTimer(firstSignSec)}`
      : 'No barking or pacing';
  const certainty =
    confidence >= MIN_FAIRLY_SURE_CONFIDENCE ? 'fairly sure' : 'not sure';
  return `${finding} · ${certainty}`;
}
