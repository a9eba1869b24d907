import { describeEmergency, OWNER_CRISIS_TEXT } from '@doorstep/core';
import { describeDogSwitch } from '../guidance/commonText';
import { buildDogHistory, getLastReply } from '../testing/conversation';
import { SAMPLE_HISTORIES } from '../testing/sampleHistories';

const history = {
  ...SAMPLE_HISTORIES.steady,
  otherHistories: [buildDogHistory('ccmc', { id: 'dog-2', name: 'Biscuit' })],
};

it.each(['how is biscuit doing', 'Can I leave Biscuit for an hour?'])(
  'explains how to switch dogs for "%s"',
  message => {
    expect(getLastReply(history, message).text).toBe(
      describeDogSwitch('Maple', 'Biscuit'),
    );
  },
);

it.each([
  ['Should I leave a biscuit?', 'food-toys.general'],
  ['How are Maple and Biscuit doing?', 'progress-summary.overall'],
  ['Should Biscuit be in the room?', 'second-dog.existingDogs'],
])('answers "%s" with %s', (message, answerId) => {
  expect(getLastReply(history, message).state.answerIds).toEqual([answerId]);
});

it('names the other dog in the advice for its emergency', () => {
  expect(getLastReply(history, 'Biscuit swallowed a sock')).toMatchObject({
    text: expect.stringContaining('Stay with Biscuit'),
    vetAdvice: { reason: describeEmergency('Biscuit'), isEmergency: true },
  });
});

it('keeps the other dog as the subject of a safety follow-up', () => {
  expect(
    getLastReply(history, 'Biscuit swallowed a sock', 'are you sure?').vetAdvice
      .reason,
  ).toBe(describeEmergency('Biscuit'));
});

it('does not suspend training for a red flag of the other dog', () => {
  expect(
    getLastReply(
      history,
      'Biscuit’s paws are bleeding',
      'Can I leave Maple for 1 minute?',
    ).state.answerIds,
  ).toEqual(['must-leave.comfortableDuration']);
});

it('detects a threat against the other dog in a message about this one', () => {
  expect(
    getLastReply(history, 'Maple won’t settle and I’m going to hurt Biscuit')
      .text,
  ).toContain(OWNER_CRISIS_TEXT);
});
