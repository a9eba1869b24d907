import { useEffect, useState } from 'react';
import { watchStills } from '../../monitor/owner/watchStills';
import { useServices } from '../../services/Services';
import { useAccount } from '../useAccount';
import { useIsInBackground } from './useIsInBackground';

interface Still {
  uri: string;
  receivedAt: number;
}

export function useLatestStill(clipId: string): Still | undefined {
  const { backend, clock } = useServices();
  const { uid } = useAccount();
  const isInBackground = useIsInBackground();
  const [still, setStill] = useState<Still>();
  useEffect(() => {
    // A subscription that outlasted a suspension would deliver an old still as a new one.
    if (isInBackground) {
      return undefined;
    }
    return watchStills(backend.monitor, uid, clipId, jpegBase64 =>
      setStill({
        uri: `data:image/jpeg;base64,${jpegBase64}`,
        receivedAt: clock.getNow(),
      }),
    );
  }, [backend, clipId, clock, isInBackground, uid]);
  return still;
}
