import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The `inactive` state does not count: iOS enters it for Control Center and system alerts. */
export function useIsInBackground(): boolean {
  const [status, setStatus] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setStatus);
    return () => subscription.remove();
  }, []);
  return status === 'background';
}
