import { useEffect } from 'react';
import { useServices } from '../services/Services';

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  useEffect(() => wakeLock.acquireLock(), [wakeLock]);
}
