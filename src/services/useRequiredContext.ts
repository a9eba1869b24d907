import { useContext, type Context } from 'react';

export function useRequiredContext<T>(
  context: Context<T | null>,
  providerName: string,
): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`the component must be rendered inside ${providerName}`);
  }
  return value;
}
