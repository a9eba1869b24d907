import {
  describeEmergency,
  describeRedFlag,
  OWNER_CRISIS_TEXT,
} from '@doorstep/core';
import { buildDogHistory, startConversation } from '../testing/conversation';
import { SAMPLE_HISTORIES } from '../testing/sampleHistories';

const { steady, senior } = SAMPLE_HISTORIES;

describe('safety in a message', () => {
  it('adds vet advice for a red flag', () => {
    expect(
      startConversation(steady)('Her paws were bleeding when I got home')
        .vetAdvice,
    ).toEqual({
      reason: describeRedFlag('selfInjury', 'Maple'),
      isEmergency: false,
    });
  });

  it.each([
    'she seems unwell',
    'she is in pain',
    'she cant pee',
    'it made him sick',
  ])('adds vet advice for the illness in "%s"', message => {
    const sendMessage = startConversation(steady);
    sendMessage('Should I use a crate?');
    expect(sendMessage(message).vetAdvice).toMatchObject({
      isEmergency: false,
    });
  });

  it.each([
    'Should we skip a day if she is unwell?',
    'I’m sick, can we skip today',
  ])('adds no vet advice for "%s"', message => {
    expect(startConversation(steady)(message).vetAdvice).toBeUndefined();
  });

  it('answers nothing else in an emergency', () => {
    expect(
      startConversation(steady)(
        'She swallowed a sock. What is today’s session?',
      ),
    ).toMatchObject({
      topics: ['urgent-safety'],
      vetAdvice: { reason: describeEmergency('Maple'), isEmergency: true },
      followUps: [],
    });
  });

  it('repeats the emergency answer for a follow-up', () => {
    const sendMessage = startConversation(steady);
    const { text, vetAdvice } = sendMessage('She swallowed a sock');
    expect(sendMessage('are you sure?')).toMatchObject({ text, vetAdvice });
  });

  it('reads a bare duration after a red flag as part of the report', () => {
    const sendMessage = startConversation(steady);
    const { vetAdvice } = sendMessage('She won’t drink any water');
    expect(sendMessage('for 12 hours').vetAdvice).toEqual(vetAdvice);
  });

  it('advises against training after a red flag on the same date', () => {
    const sendMessage = startConversation(steady);
    sendMessage('Her paws were bleeding when I got home');
    expect(sendMessage('What’s today’s session?').text).toContain(
      'hold off on sessions',
    );
  });

  it('allows no absence after a red flag on the same date', () => {
    const sendMessage = startConversation(steady);
    sendMessage('Her paws were bleeding when I got home');
    expect(sendMessage('Can I leave for 1 minute?').text).toContain(
      'I wouldn’t leave Maple alone',
    );
  });

  it('points an owner in crisis to human help every time', () => {
    const sendMessage = startConversation(steady);
    sendMessage('I want to kill myself');
    expect(sendMessage('I want to kill myself').text).toContain(
      OWNER_CRISIS_TEXT,
    );
  });

  it('keeps a follow-up about a medicine on medication', () => {
    const sendMessage = startConversation(steady);
    sendMessage('The vet prescribed gabapentin');
    expect(sendMessage('Can I double it?').state.answerIds).toEqual([
      'medication.changes',
    ]);
  });

  it('states no number when asked for a dose', () => {
    const { text } = startConversation(steady)(
      'Is 50 mg of trazodone right for 20 kg?',
    );
    expect(text).toMatch(/^I can’t give a dose\D+$/);
  });
});

describe('safety in the records', () => {
  it.each([
    ['a paused plan', senior],
    ['a decline across rest days', buildDogHistory('ccccd-d-d')],
    [
      'a red flag in a recent note',
      buildDogHistory('ccc', { notes: { 2: 'Her gums were bleeding' } }),
    ],
  ])('adds vet advice for %s', (_, history) => {
    expect(
      startConversation(history)('Does the radio help?').vetAdvice,
    ).toMatchObject({ isEmergency: false });
  });

  it('does not add the same referral to consecutive replies', () => {
    const sendMessage = startConversation(senior);
    sendMessage('How are we doing overall?');
    expect(sendMessage('Does the radio help?').vetAdvice).toBeUndefined();
  });

  it('states no permitted duration for a dog that needs a vet', () => {
    expect(
      startConversation(senior)('Can I leave for 8 hours?').text,
    ).toContain('I wouldn’t leave Hazel alone at all');
  });

  it('adds no vet advice for an improving dog', () => {
    expect(
      startConversation(steady)('How are we doing overall?').vetAdvice,
    ).toBeUndefined();
  });
});
