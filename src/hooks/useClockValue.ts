import { toLocalDate, type LocalDate } from '@doorstep/core';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/Services';

/** Polls the clock, and re-renders only when the value that `selectValue` derives changes. */
export function useClockValue<T extends string | number | boolean>(
  selectValue: (now: number) => T,
  pollIntervalMs: number = 200,
): T {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, pollIntervalMs);
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
    [pollIntervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
}

export function useCurrentDate(): LocalDate {
  return useClockValue(toLocalDate, 1_000);
}
