import type { SafetyAssessment } from '@doorstep/core';
import type { CoachContext } from '../context';
import { detectPolarity, extractYesNoQuestions } from '../query/polarity';
import type { Query } from '../query/types';
import { buildDoorPracticeFacts } from './doorPracticeFacts';
import { buildDurationFacts } from './durationFacts';
import { buildPatternFacts } from './patternFacts';
import { buildPlanFacts } from './planFacts';
import { buildProfileFacts } from './profileFacts';
import { buildProgressFacts } from './progressFacts';
import { buildSafetyFacts } from './safetyFacts';
import { buildSessionFacts } from './sessionFacts';
import type { Facts } from './types';

export type { Facts } from './types';

/** Returns every fact that a guidance template can name. */
export function buildFacts(
  context: CoachContext,
  query: Query,
  safety: SafetyAssessment,
): Facts {
  const polarity = detectPolarity(query.text);
  return {
    ...buildProfileFacts(context),
    ...buildPlanFacts(context),
    ...buildDoorPracticeFacts(context),
    ...buildProgressFacts(context),
    ...buildPatternFacts(context, query.text),
    ...buildSessionFacts(context, query),
    ...buildDurationFacts(context, query),
    ...buildSafetyFacts(context, safety),
    asksYesOrNo: extractYesNoQuestions(query.text) !== '',
    asksIfImproving: polarity === 'improving',
    asksIfDeclining: polarity === 'declining',
    asksIfFlat: polarity === 'flat',
  };
}
