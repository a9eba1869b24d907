import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useOnForeground(listener: () => void): void {
  const handleChange = useEffectEvent((status: AppStateStatus) => {
    if (status === 'active') {
      listener();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, []);
}
