import { RED_FLAGS, type RedFlag } from '../model/enums';
import { indexText } from './matching/findTerms';
import { matchesRule } from './matching/matchesRule';
import type { IndexedText, Rule } from './matching/types';
import { AGGRESSION_RULE } from './rules/aggression';
import { EMERGENCY_RULE } from './rules/emergency';
import { MEDICATION_RULE } from './rules/medication';
import { OWNER_CRISIS_RULE } from './rules/ownerCrisis';
import { REFUSES_FOOD_OR_WATER_RULE } from './rules/refusesFoodOrWater';
import { SELF_INJURY_RULE } from './rules/selfInjury';
import { WORSENING_RULE } from './rules/worsening';

export interface SafetyAssessment {
  redFlags: RedFlag[];
  /** The dog needs a vet immediately. */
  isEmergency: boolean;
  /** The owner may harm themselves or the dog. */
  isOwnerInCrisis: boolean;
  /** The text names a prescription or human medicine, or asks for a dose. */
  mentionsMedication: boolean;
}

const RED_FLAG_RULES: Record<RedFlag, Rule> = {
  selfInjury: SELF_INJURY_RULE,
  refusesFoodOrWater: REFUSES_FOOD_OR_WATER_RULE,
  aggression: AGGRESSION_RULE,
  worsening: WORSENING_RULE,
};

function findRedFlags(text: IndexedText): RedFlag[] {
  return RED_FLAGS.filter(redFlag =>
    matchesRule(text, RED_FLAG_RULES[redFlag]),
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
