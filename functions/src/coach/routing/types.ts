import type { CoachTopic, SafetyAssessment } from '@doorstep/core';

export interface RoutedQuestion {
  /** The part of the message that asks this question, as the owner wrote it. */
  text: string;
  topic: CoachTopic;
  /** When false, the reply offers `nearestTopics` instead of an answer. */
  isConfident: boolean;
  /** True when the wording fits any topic, as "is that enough?" does. */
  isGeneric: boolean;
  /** Three distinct topics that an owner could tap, most likely first. */
  nearestTopics: CoachTopic[];
}

export interface MessageRoute {
  safety: SafetyAssessment;
  /** One question, or two with different topics. A safety topic comes first. */
  questions: [RoutedQuestion, ...RoutedQuestion[]];
}

/** Factors on the odds of each topic. An omitted topic has a factor of 1. */
export type TopicPriors = Partial<Record<CoachTopic, number>>;

export interface RouteOptions {
  /** Read as a pronoun, so that a name such as Kong does not select a topic. */
  dogName?: string;
  /** The owner’s other dogs, whose names are read in the same way. */
  otherDogNames?: readonly string[];
  priors?: TopicPriors;
}
