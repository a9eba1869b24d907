import fc from 'fast-check';
import { historyArbitrary, PROPERTY_OPTIONS } from '../testing/arbitraries';
import { buildDog, buildHistory, FIRST_DATE } from '../testing/builders';
import { addDays } from '../time/localDate';
import { buildNeighborNotes, findVocalSigns } from './neighborNote';

const CURRENT_DATE = addDays(FIRST_DATE, 10);
const PROGRESS_CLAIM_PATTERN = /grown|stayed calm/;
const IMPROVING_HISTORY = [45, 90, 201].map(plannedSec => ({ plannedSec }));

function buildNote(history, currentDate = CURRENT_DATE) {
  return buildNeighborNotes(buildDog(), buildHistory(history), currentDate)
    .neighbor;
}

describe('findVocalSigns', () => {
  it('combines the profile with logged signs', () => {
    const sessions = buildHistory([{ signs: ['pace', 'howl'] }]);
    expect(findVocalSigns(buildDog(), sessions)).toEqual(['bark', 'howl']);
  });

  it('returns no sign for a silent dog', () => {
    expect(findVocalSigns(buildDog({ symptoms: ['chew'] }), [])).toEqual([]);
  });
});

describe('buildNeighborNotes', () => {
  it.each(['neighbor', 'landlord'])(
    'tells the %s about an increase in calm time',
    recipient => {
      const sessions = buildHistory(IMPROVING_HISTORY);
      expect(
        buildNeighborNotes(buildDog(), sessions, CURRENT_DATE)[recipient],
      ).toMatch(/3 sessions.*from 45 seconds to 3 minutes 21 seconds/);
    },
  );

  it('states an unchanged calm time without claiming an increase', () => {
    expect(buildNote(['calm', 'calm', 'calm'])).toContain(
      'Maple recently stayed calm alone for 60 seconds.',
    );
  });

  it('does not count absences with mild signs as calm time', () => {
    const mildAbsence = { outcome: 'mild', plannedSec: 600 };
    expect(buildNote(['calm', mildAbsence, mildAbsence])).toContain(
      'stayed calm alone for 60 seconds',
    );
  });

  it.each([
    ['no sessions', [], 'about to start'],
    ['only deleted sessions', [{ deletedAt: 1 }], 'about to start'],
    ['only door practice', [{ predepartureLevel: 2 }], 'my leaving routine'],
    ['no calm absence', ['mild', 'mild'], 'still finding'],
    [
      'a setback in the last session',
      [...IMPROVING_HISTORY, 'distressed'],
      'smaller steps',
    ],
    ['a declining trend', [...IMPROVING_HISTORY].reverse(), 'smaller steps'],
  ])('claims no progress with %s', (_, history, expected) => {
    const note = buildNote(history);
    expect(note).toContain(expected);
    expect(note).not.toMatch(PROGRESS_CLAIM_PATTERN);
  });

  it('claims no progress after two weeks without a session', () => {
    const note = buildNote(IMPROVING_HISTORY, addDays(FIRST_DATE, 16));
    expect(note).toContain('after a break');
    expect(note).not.toMatch(PROGRESS_CLAIM_PATTERN);
  });

  it('claims no progress for any history without a calm session', () => {
    fc.assert(
      fc.property(historyArbitrary, history => {
        const sessions = history.filter(({ outcome }) => outcome !== 'calm');
        const notes = buildNeighborNotes(
          buildDog(),
          sessions,
          addDays(FIRST_DATE, 60),
        );
        expect(notes.neighbor).not.toMatch(PROGRESS_CLAIM_PATTERN);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
