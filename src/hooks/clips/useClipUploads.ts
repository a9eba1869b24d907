import { useEffect } from 'react';
import { retryAllUploads } from '../../monitor/uploads/uploadJobs';
import { startUploadQueue } from '../../monitor/uploads/uploadQueue';
import { useServices } from '../../services/Services';
import { usePaidAccess } from '../billing/usePaidAccess';
import { useAccount } from '../useAccount';
import { useOnForeground } from '../useOnForeground';

export function useClipUploads(): void {
  const services = useServices();
  const { store, sync } = useAccount();
  const hasPaidAccess = usePaidAccess();

  useEffect(
    () =>
      startUploadQueue({
        ...services,
        api: services.backend.clips,
        store,
        sync,
      }),
    [services, store, sync],
  );

  // A new subscription admits the uploads that were refused without one.
  useEffect(() => {
    if (hasPaidAccess) {
      retryAllUploads(store);
    }
  }, [hasPaidAccess, store]);

  useOnForeground(() => retryAllUploads(store));
}
