import type { ClipReading } from '../clips/types';
import { createPendingClip, type Clip } from '../monitor/clip';

/** Defaults to an attached video that is not uploaded yet. */
export function buildClip(overrides: Partial<Clip> = {}, uid = 'user-1'): Clip {
  const { id = 'clip-1', sessionId = 'session-1', source = 'file' } = overrides;
  return { ...createPendingClip(uid, { id, sessionId, source }), ...overrides };
}

/** Defaults to mild, with barking 20 s into a 60 s clip. */
export function buildClipReading(
  overrides: Partial<ClipReading> = {},
): ClipReading {
  return {
    outcome: 'mild',
    signs: ['bark'],
    confidence: 0.8,
    firstSignSec: 20,
    firstSignClipSec: 20,
    durationSec: 60,
    timeline: {
      events: [{ sign: 'bark', startSec: 20, endSec: 24 }],
      bars: [],
    },
    limitations: [],
    ...overrides,
  };
}
