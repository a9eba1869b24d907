import { formatDuration, formatPaceQuestion } from '@doorstep/core';
import {
  buildDogHistory,
  buildTestContext,
  getLastReply,
  startConversation,
} from '../testing/conversation';
import { SAMPLE_HISTORIES } from '../testing/sampleHistories';

const { steady, office, senior, rescue, noSessions, plateau } =
  SAMPLE_HISTORIES;

describe('yes/no questions', () => {
  it.each([
    ['Is she improving?', 'Yes.', steady],
    ['Are we going backwards?', 'No.', steady],
    ['Is she improving?', 'Not right now.', senior],
    ['Are we going backwards?', 'Lately, yes.', senior],
    ['Are we stuck?', 'For now, yes.', plateau],
    ['Is she improving?', 'It’s too early to say.', noSessions],
  ])('opens the answer to "%s" with "%s"', (message, verdict, history) => {
    expect(getLastReply(history, message).text.slice(0, verdict.length)).toBe(
      verdict,
    );
  });
});

describe('dates and sessions', () => {
  it('quotes the note of the named weekday', () => {
    expect(getLastReply(steady, 'What happened on Wednesday?').text).toContain(
      'A delivery came',
    );
  });

  it('finds a session by the words of its note', () => {
    expect(
      getLastReply(steady, 'What happened on the garbage truck day?')
        .attachments,
    ).toMatchObject([{ date: '2027-01-01' }]);
  });

  it('reports a day without a session', () => {
    expect(
      getLastReply(buildDogHistory('cc-c'), 'How did Thursday go?').text,
    ).toContain('no session logged on Thursday');
  });

  it('links the session given by sessionId', () => {
    const { id: sessionId, date } = steady.sessions[3];
    const reply = startConversation(steady)('What happened in this session?', {
      sessionId,
    });
    expect(reply.attachments).toEqual([{ kind: 'session', sessionId, date }]);
  });

  it('describes no session for an unknown sessionId', () => {
    const reply = startConversation(steady)('What happened in this session?', {
      sessionId: 'other',
    });
    expect(reply.state.answerIds).toEqual(['last-session.missing']);
  });

  it('counts only the sessions of the named week', () => {
    expect(
      getLastReply(buildDogHistory('ddccm-cc-ccccc'), 'How was last week?')
        .text,
    ).toContain('From Dec 28 to Jan 3, Maple was calm in 4 of 5 sessions');
  });
});

describe('durations', () => {
  it('allows an absence within the comfortable time', () => {
    expect(getLastReply(steady, 'Can I leave for 2 minutes?').text).toMatch(
      /^That should be fine/,
    );
  });

  it.each([
    ['exceeds the comfortable time', steady, '2 hours'],
    ['is asked during a pause', senior, '1 minute'],
    ['is asked during door practice', rescue, '1 minute'],
    ['follows a long break', SAMPLE_HISTORIES.longBreak, '20 seconds'],
  ])('advises against an absence that %s', (_, history, duration) => {
    expect(
      getLastReply(history, `Can I leave for ${duration}?`).state.answerIds,
    ).toEqual(['must-leave.longDuration']);
  });

  it('forecasts a range for an improving dog', () => {
    expect(
      getLastReply(steady, 'When could we reach 30 minutes?').text,
    ).toMatch(/\d+–\d+ weeks/);
  });

  it('gives no forecast on a plateau', () => {
    expect(
      getLastReply(plateau, 'When could we reach 30 minutes?').text,
    ).toMatch(/^I can’t put a date/);
  });

  it('offers to plan cover for a goal that is out of reach', () => {
    const reply = getLastReply(office, 'Will we reach our goal in time?');
    expect(reply.text).toMatch(/^Probably not by Jan 30/);
    expect(reply.followUps).toContain(
      'How do I plan cover for the hours I’m away?',
    );
  });

  it('attaches the suggested target when asked why', () => {
    const {
      plan,
      paceSuggestion: { targetSec },
    } = buildTestContext(steady);
    const reply = getLastReply(
      steady,
      formatPaceQuestion({ type: 'absence', plannedSec: targetSec }),
    );
    expect(reply.text).toContain(`I suggest ${formatDuration(targetSec)}`);
    expect(reply.attachments).toEqual([
      { kind: 'easierTarget', targetSec, plannedSec: plan.currentAbsenceSec },
    ]);
  });
});

describe('conversation', () => {
  it.each([
    ['Should I crate him?', 'crate.general'],
    ['He broke out of the crate', 'crate.escaping'],
    ['Which room should I leave him in?', 'crate.room'],
  ])('answers "%s" with %s', (message, answerId) => {
    expect(getLastReply(steady, message).state.answerIds).toEqual([answerId]);
  });

  it.each(['why?', 'tell me more', 'ok but what if that doesn’t work?'])(
    'keeps the topic for "%s"',
    followUp => {
      expect(
        getLastReply(steady, 'Should I use a crate?', followUp).topics,
      ).toEqual(['crate']);
    },
  );

  it('resolves "the day before" from the previous answer', () => {
    const reply = getLastReply(
      steady,
      'How did the last session go?',
      'and the day before?',
    );
    expect(reply.attachments).toMatchObject([{ date: '2027-01-07' }]);
  });

  it('applies a bare duration to the previous topic', () => {
    const reply = getLastReply(
      steady,
      'When could we reach 30 minutes?',
      'what about an hour?',
    );
    expect(reply.text).toContain(`${formatDuration(3600)} is roughly`);
  });

  it('reads a bare number in the unit of the previous question', () => {
    const reply = getLastReply(
      steady,
      'Can I leave for 2 minutes?',
      'how about 20?',
    );
    expect(reply.state.query.durationSec).toBe(1200);
  });

  it('answers two questions in one message', () => {
    expect(
      getLastReply(steady, 'Should I leave a Kong? Does the radio help?')
        .topics,
    ).toEqual(['food-toys', 'background-noise']);
  });

  it('gives a different reply each time a question is repeated', () => {
    const sendMessage = startConversation(steady);
    const texts = Array.from(
      { length: 5 },
      () => sendMessage('Should I use a crate?').text,
    );
    expect(new Set(texts).size).toBe(5);
  });

  it('gives the whole answer again on a later date', () => {
    const sendMessage = startConversation(steady);
    const { text } = sendMessage('Should I use a crate?');
    expect(
      sendMessage('Should I use a crate?', { currentDate: '2027-01-10' }).text,
    ).toBe(text);
  });

  it('offers three questions for an unclear message', () => {
    const reply = getLastReply(steady, 'blorp flarn');
    expect(reply.topics).toEqual([]);
    expect(reply.followUps).toHaveLength(3);
  });
});
