import { matchesWords } from './text';
import type { Query } from './types';

/** Statements only: "is she in pain?" and "if he is unwell" report nothing. */
const ILLNESS_PATTERNS = [
  /(?<!(if|when) )s?he(s| is| has been|s been| seems| looks) (really |very |a bit |quite )?(unwell|ill|sick(?! of)|poorly|lethargic|wobbly|coughing|vomiting|in pain)\b/,
  /(?<!if )s?he (cant|cannot|is straining to) (pee|wee|urinate)\W*$/,
  /made (him|her|he) (sick|ill|vomit|throw up)/,
];

/** Reads a report of illness, which is none of the four red flags, as a matter for a vet. */
export function resolveIllnessReport(query: Query): Query | undefined {
  return ILLNESS_PATTERNS.some(pattern => matchesWords(pattern, query.text))
    ? { ...query, topic: 'urgent-safety' }
    : undefined;
}
