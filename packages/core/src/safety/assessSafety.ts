import type { RedFlag } from '../model/enums';
import { detectRedFlags } from './detectRedFlags';

export interface SafetyAssessment {
  redFlags: RedFlag[];
  /** The dog needs a vet immediately. */
  isEmergency: boolean;
  /** The owner may harm themselves or the dog. */
  isOwnerInCrisis: boolean;
  /** The text names a prescription or human medicine, or asks for a dose. */
  mentionsMedication: boolean;
}

export function assessSafety(text: string): SafetyAssessment {
  return {
    redFlags: detectRedFlags(text),
    isEmergency: /\b(swallowed|collapsed|seizure)\b/i.test(text),
    isOwnerInCrisis: /\b(suicidal|kill myself)\b/i.test(text),
    mentionsMedication: /\b(medication|dose)\b/i.test(text),
  };
}
