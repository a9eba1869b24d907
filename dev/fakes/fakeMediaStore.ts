import { getClipObjectKey } from '@doorstep/core';
import { unavailableMediaStore } from '../../src/platform/unavailableMediaStore';
import type { MediaStore } from '../../src/services/media';
import { loadCurrentUid } from '../../src/store/currentUid';
import { getMediaUrl, sendMediaRequest } from '../mediaClient';
import type { FakeContext } from './fakeContext';

const SLOW_STEP_COUNT = 40;
const SLOW_STEP_MS = 500;

/** Copies files through the dev server into a directory that the functions also read. */
export function createFakeMediaStore({
  connectivity,
  fileSystem,
  keyValueStore,
  registry,
}: FakeContext): MediaStore {
  const behavior = registry.addChoice({
    id: 'mediaStore',
    group: 'Monitor',
    label: 'Clip uploads',
    options: ['succeed', 'slow', 'fail', 'unavailable'],
  });

  function assertOnline(): void {
    if (!connectivity.isOnline()) {
      throw new Error('the device is offline');
    }
  }

  async function delayWhileSlow(
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    let stepIndex = 0;
    while (stepIndex < SLOW_STEP_COUNT && behavior.getValue() === 'slow') {
      assertOnline();
      onProgress(stepIndex / SLOW_STEP_COUNT);
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_STEP_MS));
      stepIndex += 1;
    }
  }

  return {
    async put(clipId, localPath, onProgress) {
      const uid = loadCurrentUid(keyValueStore);
      if (uid === undefined) {
        throw new Error('put requires a signed-in user');
      }
      if (behavior.getValue() === 'unavailable') {
        return unavailableMediaStore.put(clipId, localPath, onProgress);
      }
      await delayWhileSlow(onProgress);
      assertOnline();
      if (behavior.getValue() === 'fail') {
        throw new Error('the mediaStore control is set to fail');
      }
      const file = await fetch(await fileSystem.getUrl(localPath));
      const objectKey = getClipObjectKey(uid, clipId);
      await sendMediaRequest('PUT', objectKey, await file.blob());
      onProgress(1);
    },
    async getUrl(objectKey) {
      assertOnline();
      return getMediaUrl(objectKey);
    },
    async remove(objectKey) {
      assertOnline();
      await sendMediaRequest('DELETE', objectKey);
    },
  };
}
