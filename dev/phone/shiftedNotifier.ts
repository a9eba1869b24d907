import type { Clock } from '../../src/services/device';
import type { Notifier } from '../../src/services/notifier';

/** The time controls move `clock` ahead of the system clock, by which the phone fires notifications. */
export function createShiftedNotifier(
  notifier: Notifier,
  clock: Clock,
): Notifier {
  return {
    ...notifier,
    scheduleNotification(notification) {
      const clockOffsetMs = clock.getNow() - Date.now();
      return notifier.scheduleNotification({
        ...notification,
        fireAt: notification.fireAt - clockOffsetMs,
      });
    },
  };
}
