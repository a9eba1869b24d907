const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles from 1 s after the first failure up to 60 s. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    MAX_RETRY_DELAY_MS,
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  );
}

/** Runs `operation` until it resolves. The returned function cancels further attempts. */
export function retryWithBackoff(
  operation: () => Promise<unknown>,
): () => void {
  let isCancelled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runAttempt(attemptNumber: number): void {
    operation().catch(() => {
      if (!isCancelled) {
        timer = setTimeout(
          () => runAttempt(attemptNumber + 1),
          getRetryDelayMs(attemptNumber),
        );
      }
    });
  }

  runAttempt(1);
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
