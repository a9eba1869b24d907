import { MAX_STILL_BASE64_LENGTH } from '@doorstep/core';
import { withTimeout } from '../../api/withTimeout';
import type { Unsubscribe } from '../../services/device';
import type { DeviceContext } from './deviceContext';

const STILL_INTERVAL_MS = 2_500;
/** Shorter than the request timeout, so that one hung request delays few stills. */
const STILL_TIMEOUT_MS = 5_000;

/** Sends stills until the returned function is called, and then removes the last one. */
export function streamStills(
  { store, api, camera, fileSystem }: DeviceContext,
  clipId: string,
): Unsubscribe {
  let isStopped = false;

  async function sendStill(): Promise<void> {
    const path = await camera.captureStill();
    const jpegBase64 = await fileSystem
      .readBase64(path)
      .finally(() => fileSystem.removeFile(path));
    if (!isStopped && jpegBase64.length <= MAX_STILL_BASE64_LENGTH) {
      await api.putStill(store.uid, clipId, jpegBase64);
    }
  }

  async function sendUntilStopped(): Promise<void> {
    while (!isStopped) {
      // A failed still is skipped; the owner sees the age of the previous one.
      await withTimeout(sendStill(), STILL_TIMEOUT_MS).catch(() => {});
      await new Promise<void>(resolve => {
        setTimeout(resolve, STILL_INTERVAL_MS);
      });
    }
    // The server removes it too, which covers a monitor that is offline.
    await api.removeStill(store.uid, clipId).catch(() => {});
  }

  sendUntilStopped();
  return () => {
    isStopped = true;
  };
}
