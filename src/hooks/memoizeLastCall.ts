/** Unlike `useMemo`, shares one result among all the components that pass the same arguments. */
export function memoizeLastCall<Args extends unknown[], Result>(
  computeResult: (...args: Args) => Result,
): (...args: Args) => Result {
  let lastCall: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!lastCall?.args.every((arg, index) => arg === args[index])) {
      lastCall = { args, result: computeResult(...args) };
    }
    return lastCall.result;
  };
}
