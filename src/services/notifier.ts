import type { Unsubscribe } from './device';

export interface NotificationTarget {
  dogId: string;
  /** Set on a timer notification. */
  sessionId?: string;
}

export interface ScheduledNotification {
  id: string;
  channel: 'reminders' | 'timers';
  title: string;
  body: string;
  fireAt: number;
  target: NotificationTarget;
}

export interface NotificationSettings {
  isAllowed: boolean;
  /** When false, Android can deliver a notification minutes late. */
  allowsExactAlarms: boolean;
}

/** Notifications that are scheduled on the phone. */
export interface Notifier {
  getSettings(): Promise<NotificationSettings>;
  requestPermission(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports the press that launched the app, once. */
  subscribeToPresses(
    listener: (target: NotificationTarget) => void,
  ): Unsubscribe;
}
