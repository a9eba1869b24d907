import type {
  NotificationTarget,
  Notifier,
  ScheduledNotification,
} from '../../src/services/notifier';

interface MemoryNotifier extends Notifier {
  scheduled: Map<string, ScheduledNotification>;
  pressNotification(target: NotificationTarget): void;
}

export function createMemoryNotifier(
  permissions: Pick<
    Notifier,
    'getSettings' | 'requestPermission' | 'openExactAlarmSettings'
  >,
): MemoryNotifier {
  const scheduled = new Map<string, ScheduledNotification>();
  const listeners = new Set<(target: NotificationTarget) => void>();
  return {
    ...permissions,
    scheduled,
    getScheduledIds: async () => [...scheduled.keys()],
    async scheduleNotification(notification) {
      scheduled.set(notification.id, notification);
    },
    async cancelNotification(id) {
      scheduled.delete(id);
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressNotification: target =>
      listeners.forEach(listener => listener(target)),
  };
}
