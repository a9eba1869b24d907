import type { SafetyAssessment } from '@doorstep/core';
import type { CoachContext } from '../context';
import { needsVetReferral } from './progressFacts';
import type { Facts } from './types';

export function buildSafetyFacts(
  context: CoachContext,
  safety: SafetyAssessment,
): Facts {
  const earlierReports = context.sameDayReplies.flatMap(
    reply => reply.state.safety ?? [],
  );
  const followsRedFlag = earlierReports.some(
    ({ isEmergency, redFlags }) =>
      isEmergency || redFlags.some(redFlag => redFlag !== 'worsening'),
  );
  const followsCrisis = earlierReports.some(report => report.isOwnerInCrisis);
  return {
    reportsEmergency: safety.isEmergency,
    reportsCrisis: safety.isOwnerInCrisis,
    reportsInjury: safety.redFlags.includes('selfInjury'),
    reportsNotEating: safety.redFlags.includes('refusesFoodOrWater'),
    reportsAggression: safety.redFlags.includes('aggression'),
    reportsWorsening: safety.redFlags.includes('worsening'),
    followsRedFlag,
    followsCrisis,
    canTrain: !followsRedFlag && !followsCrisis && !needsVetReferral(context),
  };
}
