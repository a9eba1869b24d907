import {
  assessSafety,
  type CoachTopic,
  type SafetyAssessment,
} from '@doorstep/core';
import { rankTopics } from './rankTopics';
import { replaceDogName } from './replaceDogName';
import { splitQuestions, type Question } from './splitQuestions';
import type { MessageRoute, RoutedQuestion, RouteOptions } from './types';

interface ScoredQuestion {
  question: RoutedQuestion;
  probability: number;
}

const MIN_CONFIDENT_PROBABILITY = 0.4;
/** A topic this likely stands as a question of its own beside another. */
const MIN_SEPARATE_PROBABILITY = 0.6;
const NEAREST_TOPIC_COUNT = 3;
const MAX_QUESTION_COUNT = 2;
const MAX_CANDIDATE_COUNT = 6;

/** Topics that make no sense as a question to tap. */
const UNSUGGESTED_TOPICS: readonly CoachTopic[] = ['small-talk', 'off-topic'];

function classifyQuestion(
  { text, focus }: Question,
  dogName: string,
): ScoredQuestion {
  const scores = rankTopics(
    [...new Set([text, focus])].map(part => replaceDogName(part, dogName)),
  );
  const { topic, probability } = scores[0] ?? {
    topic: 'off-topic',
    probability: 0,
  };
  const nearestTopics = scores
    .map(score => score.topic)
    .filter(candidate => !UNSUGGESTED_TOPICS.includes(candidate))
    .slice(0, NEAREST_TOPIC_COUNT);
  return {
    question: {
      text,
      topic,
      isConfident: probability >= MIN_CONFIDENT_PROBABILITY,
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
  { dogName = '' }: RouteOptions = {},
): MessageRoute {
  const safety = assessSafety(text, dogName);
  const parts = splitQuestions(text);
  const whole = classifyQuestion(
    { text, focus: parts.map(part => part.focus).join(' ') },
    dogName,
  );
  const separateQuestions = selectSeparateQuestions(
    parts.length > 1
      ? parts
          .slice(0, MAX_CANDIDATE_COUNT)
          .map(part => classifyQuestion(part, dogName))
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
  if (
    !firstQuestion ||
    (safetyTopics.length === 0 && otherQuestions.length === 0)
  ) {
    return { safety, questions: [whole.question] };
  }
  return { safety, questions: [firstQuestion, ...otherQuestions] };
}
