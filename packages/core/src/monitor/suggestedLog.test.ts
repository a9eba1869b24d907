import { buildClipReading, buildSession } from '../testing';
import { applySuggestedLog, getSuggestedLog } from './suggestedLog';

it('suggests nothing for a reading without an outcome', () => {
  const reading = buildClipReading({ outcome: null });
  expect(getSuggestedLog(reading, buildSession())).toBeUndefined();
});

it('omits a first sign that is later than the time away', () => {
  const reading = buildClipReading({ firstSignSec: 61 });
  expect(getSuggestedLog(reading, buildSession({ actualSec: 60 }))).toEqual({
    outcome: 'mild',
    signs: ['bark'],
  });
});

it('keeps the owner’s signs and note when a suggestion is applied', () => {
  const session = buildSession({ signs: ['pant'], note: 'Doorbell' });
  expect(
    applySuggestedLog(session, { outcome: 'mild', signs: ['bark'] }),
  ).toMatchObject({ signs: ['pant', 'bark'], note: 'Doorbell' });
});

it.each([
  [10, 20, 10],
  [30, 20, 20],
  [0, undefined, 0],
  [undefined, 20, 20],
  [undefined, undefined, undefined],
])(
  'combines the owner’s first sign at %s s and the clip’s at %s s as %s s',
  (loggedSec, suggestedSec, expectedSec) => {
    const log = applySuggestedLog(buildSession({ firstSignSec: loggedSec }), {
      outcome: 'mild',
      signs: ['bark'],
      firstSignSec: suggestedSec,
    });
    expect(log.firstSignSec).toBe(expectedSec);
  },
);
