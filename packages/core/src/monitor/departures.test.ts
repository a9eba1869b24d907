import fc from 'fast-check';
import { MAX_TARGET_SEC, MIN_TARGET_SEC } from '../model/limits';
import { advanceRun, createRun } from '../session/sessionRun';
import { buildClip, buildSession } from '../testing';
import { clipSchema } from './clip';
import { getAbsenceIntervals, measureDepartures } from './departures';

function advanceRunAt(session, offsetsSec) {
  return offsetsSec.reduce(
    (run, offsetSec) =>
      run.endReason
        ? run
        : advanceRun(session, run, session.startedAt + offsetSec * 1000),
    createRun(session),
  );
}

describe('measureDepartures', () => {
  it('omits the rests between departures', () => {
    const session = buildSession();
    const run = advanceRunAt(session, [10, 70, 90]);
    expect(measureDepartures(session, run, run.stepStartedAt)).toEqual([
      { startSec: 0, endSec: 10 },
      { startSec: 70, endSec: 90 },
    ]);
  });

  it('ends an open departure at its deadline when the log comes a day later', () => {
    const session = buildSession({ plannedSec: 1800 });
    const now = session.startedAt + 86_400_000;
    expect(measureDepartures(session, createRun(session), now)).toEqual([
      { startSec: 0, endSec: 1800 },
    ]);
  });

  it('returns storable intervals for any target and any clock changes', () => {
    const property = fc.property(
      fc.integer({ min: MIN_TARGET_SEC, max: MAX_TARGET_SEC }),
      fc.array(fc.integer({ min: -200_000, max: 200_000 }), { maxLength: 20 }),
      (plannedSec, offsetsSec) => {
        const session = buildSession({ plannedSec });
        const run = advanceRunAt(session, offsetsSec);
        const departures = measureDepartures(session, run, session.startedAt);
        expect(clipSchema.isValidSync(buildClip({ departures }))).toBe(true);
        departures.forEach(({ startSec, endSec }) =>
          expect(endSec).toBeGreaterThanOrEqual(startSec),
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('getAbsenceIntervals', () => {
  it('shifts departures by the delay before the recording began', () => {
    const departures = [{ startSec: 0, endSec: 60 }];
    expect(
      getAbsenceIntervals(buildClip({ departures, startOffsetSec: 2 })),
    ).toEqual([{ startSec: -2, endSec: 58 }]);
  });

  it('returns undefined for an attached video', () => {
    expect(getAbsenceIntervals(buildClip())).toBeUndefined();
  });
});
