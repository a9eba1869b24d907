import { idSchema, MAX_DEVICE_NAME_LENGTH } from '@doorstep/core';
import { boolean, object, string, type ObjectSchema } from 'yup';
import { CAMERA_POSITIONS, type CameraPosition } from '../../services/media';
import type { AccountStore } from '../../store/accountStore';
import { createId } from '../../store/createId';
import type { Table } from '../../store/table';

export interface MonitorSettings {
  /** The id of this device's `MonitorLink`. */
  id: string;
  deviceName: string;
  cameraPosition: CameraPosition;
  /** True from opening Monitor Mode until the owner closes it, across restarts. */
  isMonitorModeOpen?: boolean;
}

export const deviceNameSchema = string()
  .trim()
  .required('Please give this phone a name.')
  .max(
    MAX_DEVICE_NAME_LENGTH,
    `Please keep the name to ${MAX_DEVICE_NAME_LENGTH} characters.`,
  );

const settingsSchema: ObjectSchema<MonitorSettings> = object({
  id: idSchema.required(),
  deviceName: deviceNameSchema,
  cameraPosition: string().oneOf(CAMERA_POSITIONS).required(),
  isMonitorModeOpen: boolean(),
});

function getSettingsTable(store: AccountStore): Table<MonitorSettings> {
  return store.getLocalTable<MonitorSettings>({
    name: 'monitorSettings',
    schema: settingsSchema,
  });
}

function saveMonitorSettings(
  store: AccountStore,
  settings: MonitorSettings,
): MonitorSettings {
  getSettingsTable(store).putRows([settings]);
  return settings;
}

export function findMonitorSettings(
  store: AccountStore,
): MonitorSettings | undefined {
  return getSettingsTable(store).getAllRows()[0];
}

/** Stores the defaults on first use, so that the link id stays the same. */
export function loadMonitorSettings(store: AccountStore): MonitorSettings {
  return (
    findMonitorSettings(store) ??
    saveMonitorSettings(store, {
      id: createId(),
      deviceName: 'Spare phone',
      cameraPosition: 'back',
    })
  );
}

/** Unlike `loadMonitorSettings`, this stores nothing on a phone that has never been a monitor. */
export function isMonitorModeOpen(store: AccountStore): boolean {
  return findMonitorSettings(store)?.isMonitorModeOpen ?? false;
}

export function updateMonitorSettings(
  store: AccountStore,
  changes: Partial<MonitorSettings>,
): MonitorSettings {
  return saveMonitorSettings(store, {
    ...loadMonitorSettings(store),
    ...changes,
  });
}
