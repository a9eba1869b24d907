import { useEffect } from 'react';
import { startMonitorControl } from '../../monitor/owner/monitorControl';
import { useServices } from '../../services/Services';
import { useAccount } from '../useAccount';

export function useMonitorControl(): void {
  const { backend, clock } = useServices();
  const { store } = useAccount();
  useEffect(
    () => startMonitorControl({ store, api: backend.monitor, clock }),
    [backend, clock, store],
  );
}
