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

export interface Rule {
  /**
   * What a match must be in order to count: a `fact` is neither negated nor
   * hypothetical, a `possibility` is not negated, and a `mention` always counts.
   */
  requires: 'fact' | 'possibility' | 'mention';
  patterns: readonly Pattern[];
  /** A match is discarded when one of its terms lies inside one of these. */
  exclusions: readonly Pattern[];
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
  tokens: string[];
  indexesByToken: Map<string, number[]>;
  spanCache: Map<Terms, Span[]>;
}
