const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles from 1 s after the first failure up to 60 s. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    MAX_RETRY_DELAY_MS,
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  );
}
