import type { CoachTopic, LocalDate } from '@doorstep/core';
import type { Elaboration } from '../guidance/types';
import type { Period } from './periods';

/** One question of a message, with its references resolved. */
export interface Query {
  topic: CoachTopic;
  /** The question after `normalizeText`, with the dog's name replaced by a pronoun. */
  text: string;
  /** True for a copy of the previous query, whose safety assessment it inherits. */
  isFollowUp?: boolean;
  /** Set when the question asks to expand on the previous reply. */
  elaboration?: Elaboration;
  sessionId?: string;
  period?: Period;
  deadline?: LocalDate;
  durationSec?: number;
  /** True when `durationSec` is the typical length of an outing that the owner named. */
  isDurationEstimated?: boolean;
}
