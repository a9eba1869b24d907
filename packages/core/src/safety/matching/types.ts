/**
 * Comma-separated phrases. A trailing `*` matches a word's regular inflections
 * (`snap*` matches "snaps", "snapped" and "snapping"); `#` matches any number.
 */
export type Terms = string;

/**
 * Terms that occur in order. A number between two of them is the maximum count
 * of other words that may separate them; without one they are adjacent.
 */
export type Pattern = readonly [Terms, ...(Terms | number)[]];

/** The only gap size that can extend past the end of a clause or sentence. */
export const NEARBY = 20;

/** Each key names a kind of wording, for the reader only. */
export type PatternGroups = Record<string, readonly Pattern[]>;

export interface Rule {
  /**
   * What a match must be in order to count: a `fact` is neither negated nor
   * hypothetical, a `possibility` is not negated, and a `mention` always counts.
   */
  requires: 'fact' | 'possibility' | 'mention';
  patterns: PatternGroups;
  /** A match is discarded when one of its terms lies inside one of these. */
  exclusions: PatternGroups;
}

/** Token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Match extends Span {
  termSpans: Span[];
}

export interface IndexedText {
  /** The tokens as typed. */
  sourceTokens: string[];
  /** The tokens with corrected spelling and `#` for each number. */
  tokens: string[];
  /** The term words that each token matches. */
  termWords: string[][];
  /** The number of clause boundaries before each token index. */
  boundaryCounts: number[];
  indexesByTermWord: Map<string, number[]>;
  spanCache: Map<Terms, Span[]>;
}
