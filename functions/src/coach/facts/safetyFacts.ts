import { needsVetReferral, type SafetyAssessment } from '@doorstep/core';
import type { CoachContext } from '../context';
import type { Facts } from './types';

function suspendsTraining({
  isEmergency,
  redFlags,
}: SafetyAssessment): boolean {
  return isEmergency || redFlags.some(redFlag => redFlag !== 'worsening');
}

export function buildSafetyFacts(
  context: CoachContext,
  safety: SafetyAssessment,
): Facts {
  const earlierStates = context.sameDayReplies.map(reply => reply.state);
  const followsRedFlag = earlierStates.some(
    state =>
      state.safety && !state.otherDogId && suspendsTraining(state.safety),
  );
  const followsCrisis = earlierStates.some(
    state => state.safety?.isOwnerInCrisis,
  );
  return {
    isUrgent: safety.isEmergency || safety.isOwnerInCrisis,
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
