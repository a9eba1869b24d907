import { toTimestamp, type Dog } from '@doorstep/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { formatTime } from '../../format/dates';
import { useNotificationStatus } from '../../hooks/notifications/useNotificationStatus';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useUser } from '../../hooks/useRecords';
import { ListGroup, ListRow } from '../ui';

/** Hidden once notifications are allowed, or the owner has switched the reminder off. */
export function ReminderHint({ dog }: { dog: Dog }): ReactElement | null {
  const user = useUser();
  const currentDate = useCurrentDate();
  const { permission, enableNotifications } = useNotificationStatus();

  if (!user?.isReminderEnabled || !permission || permission === 'granted') {
    return null;
  }
  return (
    <ListGroup>
      {permission === 'denied' ? (
        <ListRow
          icon={BellOff}
          tone="mild"
          title="Reminders are off"
          subtitle="Allow notifications to get a daily nudge"
          onPress={enableNotifications}
        />
      ) : (
        <ListRow
          icon={Bell}
          title={`Remind me at ${formatTime(toTimestamp(currentDate, user.reminderTime))}`}
          subtitle={`Skipped once ${dog.name} has practiced`}
          onPress={enableNotifications}
        />
      )}
    </ListGroup>
  );
}
