export const REQUEST_TIMEOUT_MS = 20_000;

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`operation did not settle within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` after `timeoutMs`. The operation itself is not cancelled. */
export function withTimeout<T>(
  operation: Promise<T>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(timeoutMs)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
