import {
  assessSafety,
  type CoachTopic,
  type SafetyAssessment,
} from '@doorstep/core';
import { rankTopics } from './rankTopics';
import { replaceDogName } from './replaceDogName';
import { splitQuestions, type Question } from './splitQuestions';
import type { MessageRoute, RoutedQuestion, RouteOptions } from './types';
import { splitWords } from './words';

interface ScoredQuestion {
  question: RoutedQuestion;
  probability: number;
}

const MIN_CONFIDENT_PROBABILITY = 0.5;
/** One word can decide the topic of a short message, so it needs a clearer lead. */
const MIN_SHORT_MESSAGE_PROBABILITY = 0.7;
const MAX_SHORT_MESSAGE_WORD_COUNT = 8;
/** Minimum probability at which a topic counts as a separate question. */
const MIN_SEPARATE_PROBABILITY = 0.6;
const NEAREST_TOPIC_COUNT = 3;
const MAX_QUESTION_COUNT = 2;
const MAX_CANDIDATE_COUNT = 6;

/** Topics that make no sense as a question to tap. */
const UNSUGGESTED_TOPICS: readonly CoachTopic[] = ['small-talk', 'off-topic'];

function classifyQuestion(
  { text, focus }: Question,
  { dogName = '', priors = {} }: RouteOptions,
): ScoredQuestion {
  const { topics, probability, hasEvidence } = rankTopics(
    [...new Set([text, focus])].map(part => replaceDogName(part, dogName)),
    priors,
  );
  const [topic = 'off-topic'] = topics;
  const nearestTopics = topics
    .filter(candidate => !UNSUGGESTED_TOPICS.includes(candidate))
    .slice(0, NEAREST_TOPIC_COUNT);
  const minProbability =
    splitWords(text).length <= MAX_SHORT_MESSAGE_WORD_COUNT
      ? MIN_SHORT_MESSAGE_PROBABILITY
      : MIN_CONFIDENT_PROBABILITY;
  return {
    question: {
      text,
      topic,
      isConfident: hasEvidence && probability >= minProbability,
      nearestTopics,
    },
    probability,
  };
}

/** Returns the questions that are clear without the rest of the message, one per topic. */
function selectSeparateQuestions(
  candidates: ScoredQuestion[],
): RoutedQuestion[] {
  return candidates
    .filter(
      ({ question, probability }) =>
        question.isConfident &&
        probability >= MIN_SEPARATE_PROBABILITY &&
        question.topic !== 'small-talk',
    )
    .map(({ question }) => question)
    .filter(
      (question, index, questions) =>
        questions.findIndex(({ topic }) => topic === question.topic) === index,
    );
}

function selectSafetyTopics(
  safety: SafetyAssessment,
  classifiedTopic: CoachTopic,
): CoachTopic[] {
  // A lost duration gets the regression answer; its red flag still adds vet advice.
  const hasUrgentRedFlag = safety.redFlags.some(
    redFlag => redFlag !== 'worsening' || classifiedTopic !== 'regression',
  );
  const topics: CoachTopic[] = [];
  if (safety.isOwnerInCrisis) {
    topics.push('owner-burnout');
  }
  if (safety.isEmergency || hasUrgentRedFlag) {
    topics.push('urgent-safety');
  }
  if (
    safety.mentionsMedication &&
    !safety.isEmergency &&
    !safety.isOwnerInCrisis
  ) {
    topics.push('medication');
  }
  return topics;
}

/** Applies the safety rules to `text`, then finds the topic of each question in it. */
export function routeMessage(
  text: string,
  options: RouteOptions = {},
): MessageRoute {
  const safety = assessSafety(text, options.dogName);
  const parts = splitQuestions(text);
  const whole = classifyQuestion(
    { text, focus: parts.map(part => part.focus).join(' ') },
    options,
  );
  const separateQuestions = selectSeparateQuestions(
    parts.length > 1
      ? parts
          .slice(0, MAX_CANDIDATE_COUNT)
          .map(part => classifyQuestion(part, options))
      : [whole],
  );
  const safetyTopics = selectSafetyTopics(safety, whole.question.topic);
  const questions = [
    ...safetyTopics.map(topic => ({
      ...whole.question,
      topic,
      isConfident: true,
    })),
    ...separateQuestions.filter(({ topic }) => !safetyTopics.includes(topic)),
  ].slice(0, MAX_QUESTION_COUNT);
  const [firstQuestion, ...otherQuestions] = questions;
  // The whole message gives a single question its context, unless a greeting outweighs it.
  const isReadAsWhole =
    safetyTopics.length === 0 &&
    otherQuestions.length === 0 &&
    whole.question.topic !== 'small-talk';
  if (!firstQuestion || isReadAsWhole) {
    return { safety, questions: [whole.question] };
  }
  return { safety, questions: [firstQuestion, ...otherQuestions] };
}
