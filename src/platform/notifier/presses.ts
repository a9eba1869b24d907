import { Platform } from 'react-native';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { Unsubscribe } from '../../services/device';
import type { NotificationTarget } from '../../services/notifier';

let pressListener: ((target: NotificationTarget) => void) | undefined;
/** A press that arrived before the app had subscribed. */
let pendingNotification: Notification | undefined;

function reportPress(notification: Notification | undefined): void {
  const { dogId, sessionId } = notification?.data ?? {};
  if (typeof dogId !== 'string') {
    return;
  }
  pendingNotification = pressListener ? undefined : notification;
  pressListener?.({
    dogId,
    sessionId: typeof sessionId === 'string' ? sessionId : undefined,
  });
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

/** Call from the entry point: a press can be delivered before React has rendered. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export function subscribeToPresses(
  listener: (target: NotificationTarget) => void,
): Unsubscribe {
  pressListener = listener;
  reportPress(pendingNotification);
  // iOS reports the press that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
  }
  return () => {
    pressListener = undefined;
  };
}
