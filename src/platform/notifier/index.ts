import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import type { Notifier } from '../../services/notifier';
import { colors } from '../../theme';
import { subscribeToPresses } from './presses';

export { registerNotificationHandlers } from './presses';

const ANDROID_CHANNELS = {
  reminders: { name: 'Daily reminder', importance: AndroidImportance.DEFAULT },
  timers: { name: 'Session timer', importance: AndroidImportance.HIGH },
};

export const nativeNotifier: Notifier = {
  async getSettings() {
    const { authorizationStatus, android } =
      await notifee.getNotificationSettings();
    return {
      isAllowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
      allowsExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },

  async requestPermission() {
    await notifee.requestPermission({ badge: false });
  },

  // The library re-arms triggers after a reboot, and uses an inexact alarm when exact ones are not allowed.
  async scheduleNotification({ id, channel, title, body, fireAt, target }) {
    await notifee.createChannel({
      id: channel,
      sound: 'default',
      ...ANDROID_CHANNELS[channel],
    });
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data: { ...target },
        android: {
          channelId: channel,
          smallIcon: 'ic_notification',
          color: colors.primary,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: id => notifee.cancelTriggerNotification(id),
  subscribeToPresses,
};
