import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useNotificationStatus } from '../../hooks/notifications/useNotificationStatus';
import { useServices } from '../../services/Services';
import { ListGroup, ListRow } from '../ui';

/** Asks for whichever permission the "Time to go in" notification still lacks. */
export function TimerAlertHint(): ReactElement | null {
  const { notifier } = useServices();
  const { permission, allowsExactAlarms, enableNotifications } =
    useNotificationStatus();

  if (!permission || (permission === 'granted' && allowsExactAlarms)) {
    return null;
  }
  return (
    <ListGroup>
      {permission === 'granted' ? (
        <ListRow
          icon={AlarmClock}
          tone="mild"
          title="Get the timer’s alert on time"
          subtitle="Allow alarms, or it can come minutes late"
          onPress={notifier.openExactAlarmSettings}
        />
      ) : (
        <ListRow
          icon={AlarmClock}
          title="Tell me when to go in"
          subtitle="An alert, even while you’re in another app"
          onPress={enableNotifications}
        />
      )}
    </ListGroup>
  );
}
