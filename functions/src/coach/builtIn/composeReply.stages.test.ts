import { addDays, COACH_TOPICS, formatDuration } from '@doorstep/core';
import { getRecommendedTarget } from '../facts/planFacts';
import {
  buildDogHistory,
  buildTestContext,
  composeTopicReply,
  CURRENT_DATE,
  getLastReply,
  startConversation,
} from '../testing/conversation';
import { SAMPLE_HISTORIES } from '../testing/sampleHistories';

const { steady, levelsFinished, awaitingLog, running } = SAMPLE_HISTORIES;

describe('after the last door level', () => {
  it.each([
    'How are we doing?',
    'What’s today’s session?',
    'What level are we on?',
    'When do real absences start?',
    'Do I still need to practice keys?',
  ])('says that door practice is finished for "%s"', message => {
    expect(getLastReply(levelsFinished, message).text).toMatch(
      /finished .*door practice/,
    );
  });

  it('reports improvement before there are enough absences for a trend', () => {
    const history = buildDogHistory('c'.repeat(12), levelsFinished.dog);
    expect(getLastReply(history, 'Is she improving?').text).toMatch(/^Yes\./);
  });
});

describe('with an open session', () => {
  it.each(['What’s tomorrow’s plan?', 'How did today go?', 'Thanks!'])(
    'asks for the log in the reply to "%s"',
    message => {
      expect(getLastReply(awaitingLog, message).text).toContain(
        'still needs its log',
      );
    },
  );

  it('says that a running session is still open', () => {
    expect(getLastReply(running, 'What’s today’s session?').text).toContain(
      'still open',
    );
  });

  it('states no next target on any topic', () => {
    const context = buildTestContext(awaitingLog);
    const nextTarget = formatDuration(getRecommendedTarget(context).plannedSec);
    const texts = COACH_TOPICS.map(
      topic => composeTopicReply(context, { topic }).text,
    );
    expect(texts.filter(text => text.includes(nextTarget))).toEqual([]);
  });
});

describe('a question from the previous date', () => {
  const askedOn = addDays(CURRENT_DATE, -1);

  it.each([
    ['How did today go?', askedOn],
    ['How did yesterday go?', addDays(askedOn, -1)],
  ])('resolves "%s" to %s', (message, date) => {
    expect(
      startConversation(steady)(message, { askedOn }).attachments,
    ).toMatchObject([{ date }]);
  });

  it('answers "tomorrow" with the session of the current date', () => {
    expect(
      startConversation(steady)('What’s tomorrow’s plan?', { askedOn }).text,
    ).toMatch(/^Today, Maple has/);
  });
});

describe('after repeated signs', () => {
  it.each(['cmm', 'cccmmm'])('does not call %s one session', outcomes => {
    expect(
      getLastReply(buildDogHistory(outcomes), 'Are we going backwards?').text,
    ).toContain('a little too hard');
  });
});
