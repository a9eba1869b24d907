import type { RedFlag } from '../../model/enums';
import { matchesRule } from '../matching/matchesRule';
import type { IndexedText, Rule } from '../matching/types';
import { AGGRESSION_RULE } from './aggression';
import { reportsLostDuration } from './lostDuration';
import { REFUSES_FOOD_OR_WATER_RULE } from './refusesFoodOrWater';
import { SELF_INJURY_RULE } from './selfInjury';
import { WORSENING_RULE } from './worsening';

export const RED_FLAG_RULES: Record<RedFlag, Rule> = {
  selfInjury: SELF_INJURY_RULE,
  refusesFoodOrWater: REFUSES_FOOD_OR_WATER_RULE,
  aggression: AGGRESSION_RULE,
  worsening: WORSENING_RULE,
};

export function matchesRedFlagRule(
  text: IndexedText,
  redFlag: RedFlag,
): boolean {
  return (
    matchesRule(text, RED_FLAG_RULES[redFlag]) ||
    (redFlag === 'worsening' && reportsLostDuration(text))
  );
}
