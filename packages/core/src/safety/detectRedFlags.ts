import { RED_FLAGS, type RedFlag } from '../model/enums';

const RED_FLAG_PATTERNS: Record<RedFlag, RegExp> = {
  selfInjury: /\b(bleed\w*|blood\w*|injur\w+|hurts? (him|her|them)sel\w+)\b/i,
  refusesFoodOrWater:
    /\b(refus\w+|won['’]?t|not|stopped) (to )?(eat|drink|food|water)/i,
  aggression: /\b(aggress\w+|growl\w*|snapped|bit me)\b/i,
  worsening: /\b(getting worse|worsening)\b/i,
};

export function detectRedFlags(text: string): RedFlag[] {
  return RED_FLAGS.filter(redFlag => RED_FLAG_PATTERNS[redFlag].test(text));
}
