import {
  describeEmergency,
  describeRedFlag,
  type SafetyAssessment,
} from '../safety';
import type { VetAdvice } from './messages';
import type { DogProgress } from './suggestedQuestions';

/** True when the log itself, whatever the owner reports, calls for a vet. */
export function needsVetReferral({ plan, insights }: DogProgress): boolean {
  return plan.isPaused || insights.sustainedDecline !== undefined;
}

/** Returns undefined when `safety` gives no reason to see a vet. */
export function getVetAdvice(
  { isEmergency, redFlags }: Pick<SafetyAssessment, 'isEmergency' | 'redFlags'>,
  dogName: string,
): VetAdvice | undefined {
  const reason = isEmergency
    ? describeEmergency(dogName)
    : redFlags.map(redFlag => describeRedFlag(redFlag, dogName)).join(' ');
  return reason ? { reason, isEmergency } : undefined;
}

export function getVetAdviceTitle(isEmergency: boolean): string {
  return isEmergency ? 'Call a vet now' : 'Please talk to your vet';
}
