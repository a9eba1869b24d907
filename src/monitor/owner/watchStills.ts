import type { MonitorApi, StoredStill } from '../../api/monitorApi';
import type { Unsubscribe } from '../../services/device';

/** The listener can hang when the owner walks out of Wi-Fi range, so silence this long causes a poll. */
export const POLL_INTERVAL_SEC = 4;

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
  }, POLL_INTERVAL_SEC * 1000);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
