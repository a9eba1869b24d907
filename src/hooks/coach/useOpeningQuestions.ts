import {
  chooseOpeningTopics,
  SUGGESTED_QUESTIONS,
  type Dog,
  type Insights,
  type SuggestedTopic,
} from '@doorstep/core';
import { useCurrentDate } from '../useClockValue';
import { usePlan } from '../usePlan';

interface OpeningQuestion {
  topic: SuggestedTopic;
  text: string;
}

export function useOpeningQuestions(
  dog: Dog,
  insights: Insights,
): OpeningQuestion[] {
  const progress = { dog, plan: usePlan(dog), insights };
  return chooseOpeningTopics(progress, useCurrentDate()).map(topic => ({
    topic,
    text: SUGGESTED_QUESTIONS[topic](progress),
  }));
}
