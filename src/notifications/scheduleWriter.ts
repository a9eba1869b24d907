import type { Notifier, ScheduledNotification } from '../services/notifier';

type WriteSchedule = (notifications: ScheduledNotification[]) => void;

const writers = new WeakMap<Notifier, WriteSchedule>();

function createScheduleWriter(notifier: Notifier): WriteSchedule {
  const scheduledJsonById = new Map<string, string>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function applySchedule(
    notifications: ScheduledNotification[],
  ): Promise<void> {
    const scheduledIds = await notifier.getScheduledIds();
    const obsoleteIds = scheduledIds.filter(id =>
      notifications.every(notification => notification.id !== id),
    );
    const changedNotifications = notifications.filter(
      notification =>
        !scheduledIds.includes(notification.id) ||
        scheduledJsonById.get(notification.id) !== JSON.stringify(notification),
    );
    // One failure, such as a time that has just passed, must not stop the others.
    await Promise.allSettled([
      ...obsoleteIds.map(id => notifier.cancelNotification(id)),
      ...changedNotifications.map(async notification => {
        await notifier.scheduleNotification(notification);
        scheduledJsonById.set(notification.id, JSON.stringify(notification));
      }),
    ]);
  }

  return notifications => {
    // The next write compares against the system's schedule, and so repairs a failed one.
    lastWrite = Promise.allSettled([
      lastWrite.then(() => applySchedule(notifications)),
    ]);
  };
}

/** Makes the system's schedule equal to `notifications`. Writes apply in call order, across accounts too. */
export function writeSchedule(
  notifier: Notifier,
  notifications: ScheduledNotification[],
): void {
  const writeNotifications =
    writers.get(notifier) ?? createScheduleWriter(notifier);
  writers.set(notifier, writeNotifications);
  writeNotifications(notifications);
}
