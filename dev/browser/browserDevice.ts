import type { Connectivity } from '../../src/services/device';
import type { DeviceServices } from '../../src/services/Services';
import { createBrowserCamera } from './browserCamera';
import type { BrowserContext } from './browserContext';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFilePicker, browserFileSystem } from './browserFiles';
import { createBrowserNotifier } from './browserNotifier';
import { browserShareSheet } from './browserShareSheet';
import { browserThumbnails } from './browserThumbnails';
import { showSystemNotice } from './systemNotice';

const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    window.addEventListener('online', listener);
    window.addEventListener('offline', listener);
    return () => {
      window.removeEventListener('online', listener);
      window.removeEventListener('offline', listener);
    };
  },
};

export function createBrowserDevice(context: BrowserContext): DeviceServices {
  return {
    camera: createBrowserCamera(context),
    connectivity: browserConnectivity,
    DateTimePicker: BrowserDateTimePicker,
    filePicker: browserFilePicker,
    fileSystem: browserFileSystem,
    keyValueStore: context.keyValueStore,
    notifier: createBrowserNotifier(context),
    shareSheet: browserShareSheet,
    thumbnails: browserThumbnails,
    systemSettings: {
      openAppSettings: async () =>
        showSystemNotice(
          'A phone opens its settings here. Use the permission controls.',
        ),
    },
    // A desktop browser has no equivalent of these two.
    haptics: { playPattern: () => {} },
    wakeLock: { acquireLock: () => () => {} },
  };
}
