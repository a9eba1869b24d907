import {
  addDays,
  buildSessionSteps,
  COACH_TOPICS,
  computeForecast,
  computePlan,
  computeTotals,
  countDaysBetween,
  formatDuration,
  formatForecast,
  getRepetitionCount,
  SIGNS,
} from '@doorstep/core';
import {
  buildSession,
  FIRST_DATE,
  simulateHistory,
} from '@doorstep/core/testing';
import fc from 'fast-check';
import {
  dogArbitrary,
  historyArbitrary,
  PROPERTY_OPTIONS,
} from '@doorstep/core/testing/arbitraries';
import { getRecommendedTarget } from '../facts/planFacts';
import { GUIDANCE } from '../guidance';
import { ELABORATIONS } from '../guidance/types';
import {
  buildTestContext,
  composeTopicReply,
  startConversation,
} from '../testing/conversation';
import { countWords, MAX_REPLY_WORD_COUNT } from './replyText';

const currentDate = addDays(FIRST_DATE, 59);
const DURATION = /\d+\u00A0(h|min|s)(\u00A0\d+\u00A0(min|s))?/;
const FORECAST = /\d+–\d+ \w+/;
const CALENDAR_DATE = /(Mar|Apr) \d+/;
const FIGURE = new RegExp(
  `${DURATION.source}|${FORECAST.source}|${CALENDAR_DATE.source}|\\d+`,
  'g',
);
const dateFormat = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

const dogHistoryArbitrary = fc.oneof(
  fc.record({ dog: dogArbitrary, sessions: historyArbitrary }),
  fc
    .tuple(dogArbitrary, fc.nat(59), fc.nat())
    .map(([dog, sessionCount, seed]) => ({
      dog,
      sessions: simulateHistory(dog, sessionCount, {
        lastDate: currentDate,
        seed,
      }),
    })),
);

/** Lists each number and date in `value`, formatted as a reply would show it. */
function listFigures(value, key = '') {
  if (typeof value === 'number') {
    return [key.endsWith('Sec') ? formatDuration(value) : String(value)];
  }
  if (key === 'date') {
    return [dateFormat.format(new Date(value))];
  }
  return typeof value === 'object'
    ? Object.entries(value).flatMap(([childKey, child]) =>
        listFigures(child, childKey),
      )
    : [];
}

function deriveNextSession(context) {
  const { dog, countedSessions, nextSessionDate: date } = context;
  const target = getRecommendedTarget(context);
  const { steps, estimatedTotalSec } = buildSessionSteps({
    ...target,
    dogId: dog.id,
    date,
  });
  return {
    rest: steps.find(({ kind }) => kind === 'rest'),
    warmUpCount: getRepetitionCount(target) - 1,
    repetitionCount: getRepetitionCount(target),
    minuteCount: Math.round(estimatedTotalSec / 60),
    calmPlan: computePlan(dog, [
      ...countedSessions,
      buildSession({ ...target, date }),
    ]),
  };
}

function deriveCounts({ recentSessions, insights }) {
  const breakDayCount = countDaysBetween(
    insights.latestSession?.date ?? currentDate,
    currentDate,
  );
  const countNonCalm = sessions =>
    sessions.length - computeTotals(sessions).calmCount;
  return [
    recentSessions.length,
    countNonCalm(recentSessions),
    recentSessions.slice(-6).length,
    countNonCalm(recentSessions.slice(-6)),
    breakDayCount,
    Math.round(breakDayCount / 7),
    SIGNS.map(
      sign => recentSessions.filter(({ signs }) => signs.includes(sign)).length,
    ),
  ];
}

function listContextFigures(context, askedSec) {
  const { growth, milestones } = context.insights;
  const forecasts = [askedSec, milestones.next?.durationSec]
    .flatMap(
      targetSec => (targetSec && computeForecast(growth, targetSec)) ?? [],
    )
    .map(formatForecast);
  return [
    ...forecasts,
    ...listFigures([
      context,
      { askedSec },
      deriveNextSession(context),
      deriveCounts(context),
    ]),
  ];
}

describe('composeReply', () => {
  it("states only figures from the dog's context, the question or the topic's guidance", () => {
    const queryArbitrary = fc.record(
      {
        durationSec: fc.integer({ min: 1, max: 30_000 }),
        elaboration: fc.constantFrom(...ELABORATIONS),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(dogHistoryArbitrary, queryArbitrary, (history, query) => {
        const context = buildTestContext(history, { currentDate });
        const contextFigures = new Set(
          listContextFigures(context, query.durationSec),
        );
        for (const topic of COACH_TOPICS) {
          const guidanceFigures =
            JSON.stringify(GUIDANCE[topic]).match(FIGURE) ?? [];
          const text = [query, { durationSec: query.durationSec }]
            .map(
              fields => composeTopicReply(context, { ...fields, topic }).text,
            )
            .join(' ');
          const unsupportedFigures = (text.match(FIGURE) ?? []).filter(
            figure =>
              !contextFigures.has(figure) && !guidanceFigures.includes(figure),
          );
          expect({ text, unsupportedFigures }).toEqual({
            text,
            unsupportedFigures: [],
          });
        }
      }),
      { ...PROPERTY_OPTIONS, numRuns: 25 },
    );
  });

  it('names the dog within the word limit in every turn of any conversation', () => {
    const questionArbitrary = fc.constantFrom(
      ...Object.values(GUIDANCE).map(({ question }) =>
        [question].flat().at(-1),
      ),
    );
    const messageArbitrary = fc.oneof(
      fc
        .array(questionArbitrary, { minLength: 1, maxLength: 2 })
        .map(questions => questions.join(' ')),
      fc.constantFrom(
        'why?',
        'tell me more',
        'and yesterday?',
        'what about 9999 hours?',
        'how was 9999 months ago?',
      ),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(
        dogHistoryArbitrary,
        fc.array(messageArbitrary, { minLength: 8 }),
        (history, messages) => {
          const sendMessage = startConversation(history);
          for (const message of messages) {
            const { text } = sendMessage(message, { currentDate });
            expect(text).toContain(history.dog.name);
            expect(countWords(text)).toBeLessThanOrEqual(MAX_REPLY_WORD_COUNT);
          }
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 25 },
    );
  });
});
