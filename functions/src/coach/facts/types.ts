/**
 * Values that guidance templates insert or test, by name. A falsy value means
 * that the dog's records do not support the fact.
 */
export type Facts = Record<string, string | boolean | undefined>;
