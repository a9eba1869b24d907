import type {
  Notifier,
  ScheduledNotification,
} from '../../src/services/notifier';
import { createMemoryNotifier } from '../fakes/memoryNotifier';
import type { BrowserContext } from './browserContext';
import { showSystemNotice } from './systemNotice';

export function createBrowserNotifier({ registry }: BrowserContext): Notifier {
  const permission = registry.addChoice({
    id: 'notificationPermission',
    group: 'Notifications',
    label: 'Permission',
    options: ['undetermined', 'granted', 'denied'],
    // On a phone, the app returns to the foreground after a visit to the settings.
    onChange: () => document.dispatchEvent(new Event('visibilitychange')),
  });

  const notifier = createMemoryNotifier({
    getSettings: async () => ({
      isAllowed: permission.getValue() === 'granted',
      allowsExactAlarms: true,
    }),
    async requestPermission() {
      if (permission.getValue() === 'undetermined') {
        permission.setValue('granted');
      }
    },
    openExactAlarmSettings: async () =>
      showSystemNotice('Android opens its alarm settings here.'),
  });

  function showNotification({
    id,
    title,
    body,
    target,
  }: ScheduledNotification): void {
    notifier.scheduled.delete(id);
    showSystemNotice(`${title}\n${body}`, () =>
      notifier.pressNotification(target),
    );
  }

  registry.addAction({
    id: 'showNextNotification',
    group: 'Notifications',
    label: 'Show the next one',
    runAction() {
      const [next] = [...notifier.scheduled.values()].sort(
        (first, second) => first.fireAt - second.fireAt,
      );
      if (next) {
        showNotification(next);
      } else {
        showSystemNotice('No notification is scheduled.');
      }
    },
  });

  return notifier;
}
