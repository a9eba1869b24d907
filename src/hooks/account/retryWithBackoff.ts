import { getRetryDelayMs } from '../../sync/backoff';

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
