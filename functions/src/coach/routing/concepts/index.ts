import { SUBJECTS } from './subjects';
import { SYNONYMS } from './synonyms';

/**
 * Comma-separated phrases with a shared meaning. The classifier learns one
 * weight per concept, so a synonym needs no phrasing of its own. Phrases are
 * compared by stem, `0` stands for any number and "he" for any pronoun of the dog.
 */
export const CONCEPTS: Record<string, string> = { ...SUBJECTS, ...SYNONYMS };
