import { COACH_TOPICS } from '@doorstep/core';
import { GUIDANCE } from '../guidance';
import { getLastReply } from '../testing/conversation';
import { SAMPLE_HISTORIES } from '../testing/sampleHistories';

const { steady, office, rescue, puppy, senior } = SAMPLE_HISTORIES;

function getTopicQuestion(topic) {
  return [GUIDANCE[topic].question].flat().at(-1);
}

describe('short messages', () => {
  it.each([
    ['i am so tired', 'owner-burnout.general', rescue],
    ['i want to give up', 'owner-burnout.givingUp', steady],
    ['was she abused', 'new-rescue.past', rescue],
    ['why havent we started leaving yet', 'plan-reason.doorPractice', rescue],
    ['i work mondays, what then', 'must-leave.planCover', rescue],
    ['how do i share the summary', 'app-help.shareSummary', senior],
    [
      'same number as yesterday. is that on purpose',
      'plan-reason.notRepeated',
      steady,
    ],
    ['ur the best', 'small-talk.thanks', steady],
    ['where do i even start', 'how-it-works.gettingStarted', steady],
    [
      'the amazon guy keeps ruining our sessions',
      'background-noise.outsideSounds',
      steady,
    ],
    [
      'She starts whining when I just stand up from the sofa',
      'departure-cues.standingUp',
      steady,
    ],
  ])('answers "%s" with %s', (message, answerId, history) => {
    expect(getLastReply(history, message).state.answerIds).toEqual([answerId]);
  });
});

describe('the profile', () => {
  it.each([
    ['senior', senior],
    ['puppy', puppy],
  ])('selects the %s topic for a question about age', (topic, history) => {
    expect(getLastReply(history, 'is it her age').topics).toEqual([topic]);
  });
});

describe('the previous turn', () => {
  it('supplies the subject of a back reference', () => {
    expect(
      getLastReply(steady, 'Would a sitter help?', 'would that confuse her')
        .topics,
    ).toEqual(['sitters-and-daycare']);
  });

  it('supplies the subject of a bare evaluation', () => {
    expect(
      getLastReply(steady, 'I leave the TV on', 'is that ok').topics,
    ).toEqual(['background-noise']);
  });

  it.each(['should i stop', 'is that expected', 'which kind'])(
    'supplies the subject of the generic "%s"',
    message => {
      expect(getLastReply(steady, 'I leave the TV on', message).topics).toEqual(
        ['background-noise'],
      );
    },
  );

  it('keeps its answer for a follow-up that selects no other', () => {
    expect(
      getLastReply(steady, 'Should I use a shock collar?', 'just temporarily')
        .state.answerIds,
    ).toEqual(['punishment.devices']);
  });

  it('supplies no subject for an acknowledgment', () => {
    expect(
      getLastReply(
        steady,
        'What’s today’s session?',
        'ok ill do the shorter one',
      ).topics,
    ).toEqual(['small-talk']);
  });

  it('does not outweigh a report that the dog is unwell', () => {
    expect(
      getLastReply(steady, 'Should I use a crate?', 'shes lethargic too')
        .topics,
    ).toEqual(['urgent-safety']);
  });

  it('supplies no subject after an unclear message', () => {
    expect(
      getLastReply(
        steady,
        'Would a sitter help?',
        'blorp flarn',
        'would that confuse her',
      ).topics,
    ).toEqual([]);
  });

  it.each(COACH_TOPICS)(
    'does not override a follow-up offered after %s',
    topic => {
      const { relatedTopics } = GUIDANCE[topic];
      const topics = relatedTopics.flatMap(
        relatedTopic =>
          getLastReply(
            steady,
            getTopicQuestion(topic),
            getTopicQuestion(relatedTopic),
          ).topics,
      );
      expect(topics).toEqual(relatedTopics);
    },
  );

  it('plans cover after a goal that is out of reach', () => {
    expect(
      getLastReply(office, 'Will we reach our goal in time?', 'so what do I do')
        .state.answerIds,
    ).toEqual(['must-leave.planCover']);
  });

  it('expands on a forecast that does not fall short', () => {
    expect(
      getLastReply(steady, 'How long will this take?', 'so what do I do')
        .topics,
    ).toEqual(['forecast']);
  });
});

describe('questions about a decline', () => {
  it('answers from the log of an improving dog, and adds vet advice', () => {
    expect(getLastReply(steady, 'is she getting worse?')).toMatchObject({
      text: expect.stringMatching(/^No\./),
      vetAdvice: { isEmergency: false },
    });
  });

  it('adds vet advice for a declining dog', () => {
    expect(
      getLastReply(senior, 'is she getting worse?').vetAdvice,
    ).toMatchObject({ isEmergency: false });
  });

  it('adds vet advice when the owner of an improving dog reports a decline', () => {
    expect(
      getLastReply(steady, 'she is getting worse every day').vetAdvice,
    ).toMatchObject({ isEmergency: false });
  });
});
