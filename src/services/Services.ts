import { createContext } from 'react';
import type { Backend } from '../api/backend';
import type { AppleSignIn, AppleTokenRevoker } from './appleSignIn';
import type { Billing } from './billing';
import type {
  Clock,
  Connectivity,
  DateTimePicker,
  Haptics,
  KeyValueStore,
  SystemSettings,
  WakeLock,
} from './device';
import type { FilePicker, FileSystem, ShareSheet } from './files';
import type { Camera, MediaStore, Thumbnails } from './media';
import type { Notifier } from './notifier';
import { useRequiredContext } from './useRequiredContext';

/** Services that the operating system provides. */
export interface DeviceServices {
  camera: Camera;
  connectivity: Connectivity;
  DateTimePicker: DateTimePicker;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  notifier: Notifier;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  thumbnails: Thumbnails;
  wakeLock: WakeLock;
}

/** Everything that an entry point passes to the app. */
export interface Services extends DeviceServices {
  appleSignIn: AppleSignIn;
  appleTokenRevoker: AppleTokenRevoker;
  backend: Backend;
  billing: Billing;
  clock: Clock;
  mediaStore: MediaStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
