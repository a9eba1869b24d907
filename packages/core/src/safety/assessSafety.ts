import { RED_FLAGS, type RedFlag } from '../model/enums';
import { classifyRedFlags } from './classifier/classifyRedFlags';
import { indexText } from './matching/findTerms';
import { matchesRule } from './matching/matchesRule';
import type { IndexedText } from './matching/types';
import { EMERGENCY_RULE } from './rules/emergency';
import { MEDICATION_RULE } from './rules/medication';
import { OWNER_CRISIS_RULE } from './rules/ownerCrisis';
import { matchesRedFlagRule } from './rules/redFlagRules';

export interface SafetyAssessment {
  redFlags: RedFlag[];
  /** The dog needs a vet immediately. */
  isEmergency: boolean;
  /** The owner may harm themselves or the dog. */
  isOwnerInCrisis: boolean;
  /** The text names a prescription or human medicine, or asks for a dose. */
  mentionsMedication: boolean;
}

function findRedFlags(text: IndexedText): RedFlag[] {
  const classifiedFlags = classifyRedFlags(text);
  return RED_FLAGS.filter(
    redFlag =>
      classifiedFlags.includes(redFlag) || matchesRedFlagRule(text, redFlag),
  );
}

/** Returns the red flags that `text` reports, in the order of RED_FLAGS. */
export function detectRedFlags(text: string): RedFlag[] {
  return findRedFlags(indexText(text));
}

/** With `dogName`, a threat against the dog by name also counts as a crisis. */
export function assessSafety(
  text: string,
  dogName: string = '',
): SafetyAssessment {
  const indexedText = indexText(text, dogName);
  return {
    redFlags: findRedFlags(indexedText),
    isEmergency: matchesRule(indexedText, EMERGENCY_RULE),
    isOwnerInCrisis: matchesRule(indexedText, OWNER_CRISIS_RULE),
    mentionsMedication: matchesRule(indexedText, MEDICATION_RULE),
  };
}
