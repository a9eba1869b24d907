import {
  assessSafety,
  type CoachTopic,
  type SafetyAssessment,
} from '@doorstep/core';
import { classifyQuestion, type ScoredQuestion } from './classifyQuestion';
import { splitQuestions } from './splitQuestions';
import type { MessageRoute, RoutedQuestion, RouteOptions } from './types';

/** Minimum probability at which a topic counts as a separate question. */
const MIN_SEPARATE_PROBABILITY = 0.6;
const MAX_QUESTION_COUNT = 2;
const MAX_CANDIDATE_COUNT = 6;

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

function assessMessageSafety(
  text: string,
  { dogName, otherDogNames = [] }: RouteOptions,
): SafetyAssessment {
  const safety = assessSafety(text, dogName);
  const threatensOtherDog = otherDogNames.some(
    name => assessSafety(text, name).isOwnerInCrisis,
  );
  return threatensOtherDog ? { ...safety, isOwnerInCrisis: true } : safety;
}

/** Applies the safety rules to `text`, then finds the topic of each question in it. */
export function routeMessage(
  text: string,
  options: RouteOptions = {},
): MessageRoute {
  const safety = assessMessageSafety(text, options);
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
