export function createPendingPromise() {
  return new Promise(() => {});
}
