import type {
  ClipEvent,
  ClipInterval,
  ClipReading,
  Outcome,
} from '@doorstep/core';
import { selectRepeated } from './audio/vocalizations';
import type { DecodedClip } from './decodeClip';
import {
  clampIntervals,
  getLengthSec,
  groupIntervals,
  selectContained,
  sortIntervals,
} from './intervals';
import { findLimitations } from './limitations';
import { roundFraction, sumBy } from './statistics';
import { buildTimeline, listSigns, MAX_EVENT_GAP_SEC } from './timeline';
import { detectSustainedMovement } from './video/movement';

/** Vocalizing for `fraction` of a departure, within these bounds, is distress. */
const DISTRESS_VOCAL_TIME = { fraction: 1 / 3, minSec: 5, maxSec: 30 };
const CONFIDENCE = {
  calm: 0.7,
  calmWithIsolatedSounds: 0.5,
  signBase: 0.5,
  perDetection: 0.04,
  signMax: 0.9,
  perLimitation: -0.1,
};

interface Departure extends ClipInterval {
  hasVocalization: boolean;
  /** Repeated vocalizations and sustained movement, in time order. */
  events: ClipEvent[];
}

function analyzeDeparture(clip: DecodedClip, absence: ClipInterval): Departure {
  const vocalizations = clampIntervals(clip.vocalizations, absence);
  return {
    ...absence,
    hasVocalization: vocalizations.length > 0,
    events: sortIntervals([
      ...selectRepeated(vocalizations),
      // A keyframe from outside the absence can show the owner.
      ...detectSustainedMovement(selectContained(clip.keyframePairs, absence)),
    ]),
  };
}

/** Movement alone is never distress: the detector cannot tell pacing from play. */
function isDistressed(departure: Departure): boolean {
  const { fraction, minSec, maxSec } = DISTRESS_VOCAL_TIME;
  const vocalEvents = departure.events.filter(({ sign }) => sign !== 'pace');
  return (
    sumBy(groupIntervals(vocalEvents, MAX_EVENT_GAP_SEC), event =>
      Math.ceil(getLengthSec(event)),
    ) >= Math.min(maxSec, Math.max(minSec, getLengthSec(departure) * fraction))
  );
}

function decideOutcome(
  departures: readonly Departure[],
  limitationCount: number,
): { outcome: Outcome | null; confidence: number } {
  const detectionCount = sumBy(departures, ({ events }) => events.length);
  if (detectionCount > 0) {
    const confidence = Math.min(
      CONFIDENCE.signMax,
      CONFIDENCE.signBase + detectionCount * CONFIDENCE.perDetection,
    );
    return {
      outcome: departures.some(isDistressed) ? 'distressed' : 'mild',
      confidence: roundFraction(
        confidence + limitationCount * CONFIDENCE.perLimitation,
      ),
    };
  }
  if (limitationCount > 0) {
    return { outcome: null, confidence: 0 };
  }
  return {
    outcome: 'calm',
    confidence: departures.some(({ hasVocalization }) => hasVocalization)
      ? CONFIDENCE.calmWithIsolatedSounds
      : CONFIDENCE.calm,
  };
}

export function buildReading(
  clip: DecodedClip,
  absenceIntervals: readonly ClipInterval[] = [
    { startSec: 0, endSec: clip.durationSec },
  ],
): ClipReading {
  const departures = sortIntervals(absenceIntervals).map(absence =>
    analyzeDeparture(clip, absence),
  );
  const events = departures.flatMap(departure => departure.events);
  const limitations = findLimitations(clip, departures, events);
  const firstDeparture = departures.find(
    departure => departure.events.length > 0,
  );
  const firstEvent = firstDeparture?.events[0];
  return {
    ...decideOutcome(departures, limitations.length),
    signs: listSigns(events),
    firstSignSec: firstEvent
      ? Math.floor(firstEvent.startSec - firstDeparture.startSec)
      : null,
    firstSignClipSec: firstEvent ? Math.floor(firstEvent.startSec) : null,
    durationSec: Math.round(clip.durationSec),
    timeline: buildTimeline(clip, events),
    limitations,
  };
}

export function buildUnreadableReading(): ClipReading {
  return {
    outcome: null,
    signs: [],
    confidence: 0,
    firstSignSec: null,
    firstSignClipSec: null,
    durationSec: 0,
    timeline: { events: [], bars: [] },
    limitations: ['unreadable'],
  };
}
