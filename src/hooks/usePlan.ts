import {
  computeInsights,
  computePlan,
  type Dog,
  type Insights,
  type Plan,
} from '@doorstep/core';
import { useMemo } from 'react';
import { useCurrentDate } from './useClockValue';
import { useSessions } from './useRecords';

export function usePlan(dog: Dog): Plan {
  const sessions = useSessions(dog.id);
  return useMemo(() => computePlan(dog, sessions), [dog, sessions]);
}

export function useInsights(dog: Dog): Insights {
  const sessions = useSessions(dog.id);
  const currentDate = useCurrentDate();
  return useMemo(
    () => computeInsights(dog, sessions, currentDate),
    [dog, sessions, currentDate],
  );
}
