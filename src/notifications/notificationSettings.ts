import type { Services } from '../services/Services';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

export interface NotificationStatus {
  permission: 'undetermined' | 'granted' | 'denied';
  allowsExactAlarms: boolean;
}

type SettingsServices = Pick<Services, 'notifier' | 'keyValueStore'>;

export async function readNotificationStatus({
  notifier,
  keyValueStore,
}: SettingsServices): Promise<NotificationStatus> {
  const { isAllowed, allowsExactAlarms } = await notifier.getSettings();
  if (isAllowed) {
    return { permission: 'granted', allowsExactAlarms };
  }
  // Android reports a permission that was never requested as denied.
  const wasRequested =
    keyValueStore.getString(PERMISSION_REQUESTED_KEY) !== undefined;
  return {
    permission: wasRequested ? 'denied' : 'undetermined',
    allowsExactAlarms,
  };
}

export async function requestNotificationPermission({
  notifier,
  keyValueStore,
}: SettingsServices): Promise<void> {
  await notifier.requestPermission();
  keyValueStore.set(PERMISSION_REQUESTED_KEY, 'true');
}
