import {
  assessSafety,
  COACH_TOPICS,
  SUGGESTED_QUESTIONS,
} from '@doorstep/core';
import { countWords, MAX_REPLY_WORD_COUNT } from '../builtIn/replyText';
import { renderTemplates } from '../builtIn/templates';
import { buildFacts } from '../facts';
import {
  buildDogHistory,
  buildTestContext,
  composeTopicReply,
  startConversation,
} from '../testing/conversation';
import { SAMPLE_HISTORIES } from '../testing/sampleHistories';
import { GUIDANCE } from '.';
import { ELABORATIONS } from './types';

/** Their answers are the same for every dog. */
const GENERAL_TOPICS = [
  'app-help',
  'subscription',
  'off-topic',
  'urgent-safety',
];

/** Histories with zero, one or two of a count, where number agreement can fail. */
const SMALL_COUNT_HISTORIES = Object.fromEntries(
  ['c', 'cm', 'mm', 'ddd', `c${'m'.repeat(13)}`].map(outcomes => [
    outcomes,
    buildDogHistory(outcomes),
  ]),
);
const AGREEMENT_ERROR =
  /\b1 (\w+ )?(sessions|days|absences|times)\b|\b1 of \d+ sessions (have|were)|the one session have|\b(of|last) 1 session|\b1 calm session in a row/;

function listQuestions(templates = []) {
  return [templates].flat().map(template => template.replace(/^\[.*\] /, ''));
}

describe.each(
  Object.entries({ ...SAMPLE_HISTORIES, ...SMALL_COUNT_HISTORIES }),
)('guidance for the %s history', (_, history) => {
  const context = buildTestContext(history);
  const replies = COACH_TOPICS.map(
    topic => composeTopicReply(context, { topic }).text,
  );
  const factSets = [undefined, 20, 1800, 28_800].map(durationSec =>
    buildFacts(
      context,
      { text: '', durationSec, deadline: '2027-03-01' },
      assessSafety(''),
    ),
  );
  const answers = Object.values(GUIDANCE).flatMap(guidance => [
    guidance,
    ...Object.values(guidance.answers),
  ]);
  const renderFields = fields =>
    factSets.flatMap(facts =>
      answers.flatMap(answer =>
        fields.flatMap(field => renderTemplates(answer[field], facts)),
      ),
    );

  it('names the dog in every lead and elaboration', () => {
    const texts = [...replies, ...renderFields(['lead', ...ELABORATIONS])];
    expect(texts.filter(text => !text.includes(history.dog.name))).toEqual([]);
  });

  it('answers every topic within the word limit', () => {
    expect(
      replies.filter(text => countWords(text) > MAX_REPLY_WORD_COUNT),
    ).toEqual([]);
  });

  it('leaves no template syntax or missing value in any text', () => {
    const texts = renderFields([
      'question',
      'verdict',
      'lead',
      'detail',
      'step',
      ...ELABORATIONS,
    ]);
    expect(
      texts.filter(text => /[{}[\]']|undefined|NaN|\bfalse\b/.test(text)),
    ).toEqual([]);
  });

  it('keeps each count in agreement with its noun and verb', () => {
    const texts = renderFields(['lead', 'detail', 'step', ...ELABORATIONS]);
    expect(texts.filter(text => AGREEMENT_ERROR.test(text))).toEqual([]);
  });

  it("routes the app's suggested questions to their topics", () => {
    const topics = Object.values(SUGGESTED_QUESTIONS).flatMap(
      formatQuestion =>
        startConversation(history)(formatQuestion(context)).topics,
    );
    expect(topics).toEqual(Object.keys(SUGGESTED_QUESTIONS));
  });
});

describe('guidance', () => {
  it.each(COACH_TOPICS.filter(topic => !GENERAL_TOPICS.includes(topic)))(
    'answers %s differently for different dogs',
    topic => {
      const { steady, rescue, senior } = SAMPLE_HISTORIES;
      const texts = [steady, rescue, senior].map(history =>
        composeTopicReply(buildTestContext(history), { topic }).text.replaceAll(
          history.dog.name,
          '',
        ),
      );
      expect(new Set(texts).size).toBeGreaterThan(1);
    },
  );
});

describe('follow-up questions', () => {
  it.each(
    COACH_TOPICS.flatMap(topic =>
      listQuestions(GUIDANCE[topic].question).map(question => [
        question,
        topic,
      ]),
    ),
  )('routes "%s" to %s', (question, topic) => {
    expect(startConversation(SAMPLE_HISTORIES.steady)(question).topics).toEqual(
      [topic],
    );
  });

  it.each(
    COACH_TOPICS.flatMap(topic =>
      Object.entries(GUIDANCE[topic].answers).flatMap(([key, answer]) =>
        listQuestions(answer.question).map(question => [
          question,
          `${topic}.${key}`,
        ]),
      ),
    ),
  )('answers "%s" with %s', (question, answerId) => {
    expect(
      startConversation(SAMPLE_HISTORIES.puppy)(question).state.answerIds,
    ).toEqual([answerId]);
  });
});
