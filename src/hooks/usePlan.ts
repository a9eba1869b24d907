import {
  computeInsights,
  computePlan,
  type Dog,
  type Insights,
  type Plan,
} from '@doorstep/core';
import { useMemo } from 'react';
import { memoizeLastCall } from './memoizeLastCall';
import { useCurrentDate } from './useClockValue';
import { useSessions } from './useRecords';

const selectPlan = memoizeLastCall(computePlan);
const selectInsights = memoizeLastCall(computeInsights);

export function usePlan(dog: Dog): Plan {
  const sessions = useSessions(dog.id);
  return useMemo(() => selectPlan(dog, sessions), [dog, sessions]);
}

export function useInsights(dog: Dog): Insights {
  const sessions = useSessions(dog.id);
  const currentDate = useCurrentDate();
  return useMemo(
    () => selectInsights(dog, sessions, currentDate),
    [dog, sessions, currentDate],
  );
}
