import { Linking, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { DeviceServices } from '../services/Services';
import { nativeCamera } from './camera';
import { createNativeConnectivity } from './connectivity';
import { AndroidPickerDialog } from './dateTimePicker/AndroidPickerDialog';
import { IosPickerSheet } from './dateTimePicker/IosPickerSheet';
import { nativeFilePicker } from './files/filePicker';
import { nativeFileSystem } from './files/fileSystem';
import { nativeShareSheet } from './files/shareSheet';
import { nativeHaptics } from './haptics';
import { nativeNotifier } from './notifier';
import { nativeThumbnails } from './thumbnails';
import { createNativeWakeLock } from './wakeLock';

/** Each `storageId` names a separate MMKV file. */
export function createNativeDevice(storageId: string): DeviceServices {
  return {
    camera: nativeCamera,
    connectivity: createNativeConnectivity(),
    DateTimePicker:
      Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog,
    filePicker: nativeFilePicker,
    fileSystem: nativeFileSystem,
    haptics: nativeHaptics,
    // By default, MMKV discards the whole file after a checksum error.
    keyValueStore: createMMKV({
      id: storageId,
      recoveryStrategy: 'recover-on-error',
    }),
    notifier: nativeNotifier,
    shareSheet: nativeShareSheet,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    thumbnails: nativeThumbnails,
    wakeLock: createNativeWakeLock(),
  };
}
