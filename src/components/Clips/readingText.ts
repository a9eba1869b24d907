import {
  describeClipEvent,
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

/** Returns "Barking at 2:20 · fairly sure". */
export function getReadingSubtitle({
  outcome,
  confidence,
  timeline,
}: ClipReading): string {
  if (outcome === null) {
    return 'Go by what you noticed.';
  }
  const [firstEvent] = timeline.events;
  return [
    firstEvent ? describeClipEvent(firstEvent) : 'No barking or pacing',
    confidence >= MIN_FAIRLY_SURE_CONFIDENCE ? 'fairly sure' : 'not very sure',
  ].join(' · ');
}
