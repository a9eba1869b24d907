import { clipReadingSchema, MAX_CLIP_EVENT_COUNT } from '@doorstep/core';
import fc from 'fast-check';
import { buildReading } from './buildReading';

function buildClip({
  durationSec = 96,
  barkTimesSec = [],
  isMoving = () => false,
} = {}) {
  const seconds = Array.from({ length: durationSec }, (_, startSec) => ({
    startSec,
    endSec: startSec + 1,
  }));
  return {
    durationSec,
    audioBlocks: seconds.map(second => ({
      ...second,
      totalPower: 2e-6,
      vocalPower: 1e-6,
    })),
    vocalizations: barkTimesSec.map(startSec => ({
      sign: 'bark',
      startSec,
      endSec: startSec + 0.2,
    })),
    keyframePairs: seconds.map(second => ({
      ...second,
      isDark: false,
      changedFraction: isMoving(second.startSec) ? 0.04 : 0,
      centroidX: (second.startSec % 5) / 5,
      centroidY: 0.5,
    })),
  };
}

function buildTimes(startSec, count, stepSec = 1) {
  return Array.from(
    { length: count },
    (_, index) => startSec + index * stepSec,
  );
}

const absences = [
  { startSec: 0, endSec: 10 },
  { startSec: 40, endSec: 90 },
];

it('does not report two barks as a sign', () => {
  expect(buildReading(buildClip({ barkTimesSec: [5, 6] })).signs).toEqual([]);
});

it('lowers the confidence in calm after an isolated bark', () => {
  expect(
    buildReading(buildClip({ barkTimesSec: [5] })).confidence,
  ).toBeLessThan(buildReading(buildClip()).confidence);
});

it('returns distressed for 30 s of barking', () => {
  const clip = buildClip({
    durationSec: 600,
    barkTimesSec: buildTimes(10, 30),
  });
  expect(buildReading(clip).outcome).toBe('distressed');
});

it('returns distressed when barking fills most of a warm-up', () => {
  const clip = buildClip({ barkTimesSec: buildTimes(2, 7) });
  expect(buildReading(clip, absences).outcome).toBe('distressed');
});

it('returns mild for continuous movement without vocalization', () => {
  expect(buildReading(buildClip({ isMoving: () => true }))).toMatchObject({
    outcome: 'mild',
    signs: ['pace'],
  });
});

it('ignores barking and movement between departures', () => {
  const clip = buildClip({
    barkTimesSec: buildTimes(11, 25),
    isMoving: timeSec => timeSec >= 8 && timeSec < 44,
  });
  expect(buildReading(clip, absences).outcome).toBe('calm');
});

it('counts firstSignSec from the start of its departure', () => {
  const clip = buildClip({ barkTimesSec: buildTimes(52, 3) });
  expect(buildReading(clip, absences)).toMatchObject({
    firstSignSec: 12,
    firstSignClipSec: 52,
  });
});

it('counts firstSignSec from a departure that began before the recording', () => {
  const clip = buildClip({ barkTimesSec: buildTimes(5, 3) });
  expect(buildReading(clip, [{ startSec: -2, endSec: 60 }]).firstSignSec).toBe(
    7,
  );
});

it('returns no outcome when a quiet clip ends before the owner returns', () => {
  expect(
    buildReading(buildClip(), [{ startSec: 0, endSec: 300 }]),
  ).toMatchObject({ outcome: null, limitations: ['incomplete'] });
});

it('returns no outcome when absenceIntervals is empty', () => {
  expect(buildReading(buildClip(), [])).toMatchObject({
    outcome: null,
    limitations: ['tooShort'],
  });
});

it('marks only the bars that contain a sign', () => {
  const { bars } = buildReading(
    buildClip({ barkTimesSec: buildTimes(20, 4) }),
  ).timeline;
  expect(bars.flatMap(({ sign }, index) => (sign ? [index] : []))).toEqual([
    10, 11,
  ]);
});

it('keeps the last sign when events exceed MAX_CLIP_EVENT_COUNT', () => {
  const clip = buildClip({
    durationSec: 1000,
    barkTimesSec: buildTimes(0, 100, 10),
  });
  const { events } = buildReading(clip).timeline;
  expect(events.length).toBeLessThanOrEqual(MAX_CLIP_EVENT_COUNT);
  expect(events.at(-1).endSec).toBe(991);
});

it('always returns a reading that is valid and survives serialization', () => {
  const timeArbitrary = fc.nat(2990).map(tenths => tenths / 10);
  fc.assert(
    fc.property(
      fc.array(timeArbitrary, { maxLength: 120, size: 'max' }),
      timeArbitrary,
      timeArbitrary,
      (barkTimesSec, offsetSec, lengthSec) => {
        const startSec = offsetSec - 20;
        const reading = buildReading(
          buildClip({ durationSec: 300, barkTimesSec }),
          [{ startSec, endSec: startSec + lengthSec }],
        );
        const storedReading = JSON.parse(JSON.stringify(reading));
        expect(
          clipReadingSchema.validateSync(storedReading, { strict: true }),
        ).toEqual(reading);
      },
    ),
    { seed: 7 },
  );
});
