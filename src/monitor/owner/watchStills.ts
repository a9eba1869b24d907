import { LISTENER_TIMEOUT_SEC } from '@doorstep/core';
import type { MonitorApi, StoredStill } from '../../api/monitorApi';
import type { Unsubscribe } from '../../services/device';

/** Reports each new still. One from before the call is omitted, because its age is unknown. */
export function watchStills(
  api: MonitorApi,
  uid: string,
  clipId: string,
  onStill: (jpegBase64: string) => void,
): Unsubscribe {
  let latestCapturedAt: number | undefined;
  let hasListenerFired = false;

  function handleStill(still: StoredStill | undefined): void {
    if (latestCapturedAt === undefined) {
      latestCapturedAt = still?.capturedAt ?? 0;
    } else if (still && still.capturedAt > latestCapturedAt) {
      latestCapturedAt = still.capturedAt;
      onStill(still.jpegBase64);
    }
  }

  const unsubscribe = api.subscribeToStill(uid, clipId, still => {
    hasListenerFired = true;
    handleStill(still);
  });
  const timer = setInterval(() => {
    if (!hasListenerFired) {
      // The next interval repeats a failed poll.
      api.readStill(uid, clipId).then(handleStill, () => {});
    }
    hasListenerFired = false;
  }, LISTENER_TIMEOUT_SEC * 1000);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
