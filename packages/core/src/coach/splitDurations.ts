const DURATION_PATTERN =
  /(\b\d+(?:\.\d+)?\s(?:h|min|s)\b(?:\s\d+\s(?:min|s)\b)?)/;

interface TextSegment {
  text: string;
  isDuration: boolean;
}

/** Splits `text` around each duration that has the form of `formatDuration`. */
export function splitDurations(text: string): TextSegment[] {
  // `split` puts the captured matches at the odd indexes.
  return text
    .split(DURATION_PATTERN)
    .map((segment, index) => ({ text: segment, isDuration: index % 2 === 1 }));
}
