import type { CoachTopic } from '@doorstep/core';
import app from './app.json';
import care from './care.json';
import dogs from './dogs.json';
import environment from './environment.json';
import generic from './generic.json';
import history from './history.json';
import household from './household.json';
import method from './method.json';

/** The classifier’s training examples: model-written and model-labelled. */
export const PHRASINGS: Record<CoachTopic, readonly string[]> = {
  ...app,
  ...care,
  ...dogs,
  ...environment,
  ...history,
  ...household,
  ...method,
};

/** Follow-ups that fit any topic. As a class of their own, they keep common words from selecting one. */
export const GENERIC_PHRASINGS: readonly string[] = generic;
