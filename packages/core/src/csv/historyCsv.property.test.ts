import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SIGNS } from '../model/enums';
import { sessionSchema } from '../model/schemas';
import { compareSessions } from '../plan/countedSessions';
import { buildDog } from '../testing';
import { historyArbitrary, PROPERTY_OPTIONS } from '../testing/arbitraries';
import { toTimestamp } from '../time/localDate';
import { buildImportedSessions } from './buildImportedSessions';
import { formatHistoryCsv } from './formatHistoryCsv';
import { parseHistoryCsv } from './parseHistoryCsv';

const CURRENT_DATE = '2026-12-01';
const FUZZ_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 2000 };
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const FIXTURES = readdirSync(FIXTURE_DIRECTORY).map(fileName =>
  readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'),
);

const fragmentArbitrary = fc.string({
  unit: fc.constantFrom(
    ...',;|"\'=+-@:./ \t\r\n019hmsé🐶\uFEFF\uFFFD',
    'calm',
    'Date',
    'none',
    '99999',
  ),
  minLength: 1,
});

const mutatedFixtureArbitrary = fc
  .tuple(
    fc.constantFrom(...FIXTURES),
    fc.array(fc.tuple(fc.nat(200), fc.nat(5), fragmentArbitrary), {
      maxLength: 3,
    }),
  )
  .map(([fixture, edits]) =>
    edits.reduce(
      (text, [index, deleteCount, fragment]) =>
        text.slice(0, index) + fragment + text.slice(index + deleteCount),
      fixture,
    ),
  );

const detailedHistoryArbitrary = historyArbitrary.chain(sessions =>
  fc.tuple(
    ...sessions.map(session =>
      fc
        .record({
          note: fc.option(fragmentArbitrary, { nil: undefined }),
          signs: fc.shuffledSubarray([...SIGNS]),
          startedAt: fc
            .tuple(fc.nat(23), fc.nat(59))
            .map(time => toTimestamp(session.date, time.join(':'))),
        })
        .map(details => ({ ...session, ...details })),
    ),
  ),
);

/** Answers every ambiguity with its first choice. */
function parseWithAnswers(text, answers = {}) {
  const result = parseHistoryCsv(text, { answers, currentDate: CURRENT_DATE });
  const [question] = result.ambiguities;
  return question
    ? parseWithAnswers(text, {
        ...answers,
        [question.id]: question.choices[0].value,
      })
    : result;
}

function importRows(rows, existingSessions = []) {
  return buildImportedSessions({
    dog: buildDog(),
    rows,
    existingSessions,
    now: toTimestamp(CURRENT_DATE),
  }).sessions;
}

function exportRows(sessions, dog = buildDog()) {
  return parseHistoryCsv(formatHistoryCsv(dog, sessions)).rows;
}

it('returns rows or errors for any text without throwing', () => {
  fc.assert(
    fc.property(
      fc.oneof(mutatedFixtureArbitrary, fc.string({ unit: 'binary' })),
      text => {
        const { rows, errors } = parseWithAnswers(text);
        expect(rows.length + errors.length).toBeGreaterThan(0);
      },
    ),
    FUZZ_OPTIONS,
  );
});

it('returns only rows that build valid sessions', () => {
  fc.assert(
    fc.property(mutatedFixtureArbitrary, text => {
      const invalidSessions = importRows(parseWithAnswers(text).rows).filter(
        session => !sessionSchema.isValidSync(session, { strict: true }),
      );
      expect(invalidSessions).toEqual([]);
    }),
    FUZZ_OPTIONS,
  );
});

it('restores the exported sessions', () => {
  fc.assert(
    fc.property(
      detailedHistoryArbitrary,
      fragmentArbitrary,
      (sessions, name) => {
        const expectedSessions = [...sessions]
          .sort(compareSessions)
          .map(session => ({
            ...session,
            id: expect.any(String),
            importedAt: expect.any(Number),
            // Equal start times are offset by 1 ms each.
            startedAt: expect.closeTo(session.startedAt, -2),
          }));
        expect(importRows(exportRows(sessions, buildDog({ name })))).toEqual(
          expectedSessions,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('adds nothing when an export is imported into the same dog', () => {
  fc.assert(
    fc.property(detailedHistoryArbitrary, sessions => {
      expect(importRows(exportRows(sessions), sessions)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('adds nothing on a second import', () => {
  fc.assert(
    fc.property(mutatedFixtureArbitrary, text => {
      const { rows } = parseWithAnswers(text);
      expect(importRows(rows, importRows(rows))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('derives a distinct id for each row, including identical rows', () => {
  fc.assert(
    fc.property(historyArbitrary, sessions => {
      const rows = exportRows([...sessions, ...sessions]);
      expect(new Set(importRows(rows).map(({ id }) => id)).size).toBe(
        sessions.length * 2,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
