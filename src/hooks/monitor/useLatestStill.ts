import { useEffect, useState } from 'react';
import { watchStills } from '../../monitor/owner/watchStills';
import { useServices } from '../../services/Services';
import { useAccount } from '../useAccount';

export interface Still {
  uri: string;
  receivedAt: number;
}

export function useLatestStill(clipId: string): Still | undefined {
  const { backend, clock } = useServices();
  const { uid } = useAccount();
  const [still, setStill] = useState<Still>();
  useEffect(
    () =>
      watchStills(backend.monitor, uid, clipId, jpegBase64 =>
        setStill({
          uri: `data:image/jpeg;base64,${jpegBase64}`,
          receivedAt: clock.getNow(),
        }),
      ),
    [backend, clipId, clock, uid],
  );
  return still;
}
