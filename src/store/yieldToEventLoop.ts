/** Lets pending renders and touch events run before synchronous work continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
