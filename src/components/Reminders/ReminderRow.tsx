import { toLocalTime } from '@doorstep/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { formatTime, toPickerDate } from '../../format/dates';
import { useNotificationStatus } from '../../hooks/notifications/useNotificationStatus';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useUser } from '../../hooks/useRecords';
import { useServices } from '../../services/Services';
import { Button, ListGroup, ListRow, Sheet, useSheet } from '../ui';

export function ReminderRow(): ReactElement | null {
  const { DateTimePicker } = useServices();
  const { store, uid } = useAccount();
  const user = useUser();
  const currentDate = useCurrentDate();
  const { permission, enableNotifications } = useNotificationStatus();
  const sheet = useSheet();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!user) {
    return null;
  }
  const isOn = user.isReminderEnabled && permission === 'granted';
  const isDenied = permission === 'denied';
  const reminderDate = toPickerDate(currentDate, user.reminderTime);
  const time = formatTime(reminderDate.getTime());

  function enableReminder(): void {
    store.users.updateRecord(uid, { isReminderEnabled: true });
    enableNotifications();
  }

  function disableReminder(): void {
    store.users.updateRecord(uid, { isReminderEnabled: false });
    sheet.close();
  }

  function saveTime(date: Date): void {
    setIsPickerOpen(false);
    store.users.updateRecord(uid, {
      reminderTime: toLocalTime(date.getTime()),
    });
    if (!isOn) {
      enableReminder();
    }
  }

  return (
    <>
      <ListRow
        icon={isOn ? Bell : BellOff}
        title="Daily reminder"
        value={isOn ? time : 'Off'}
        onPress={sheet.open}
      />
      <Sheet
        controller={sheet}
        icon={Bell}
        title="Daily reminder"
        description={
          isDenied
            ? 'Notifications for Doorstep are off in your phone’s settings.'
            : 'One nudge at a time that suits you, and none on days when you’ve already practiced.'
        }
      >
        {!isDenied && (
          <ListGroup>
            <ListRow
              icon={Clock}
              title="Time"
              value={time}
              onPress={() => sheet.close(() => setIsPickerOpen(true))}
            />
          </ListGroup>
        )}
        {!isOn && (
          <Button
            label={isDenied ? 'Open settings' : 'Turn on'}
            onPress={() => sheet.close(enableReminder)}
          />
        )}
        {user.isReminderEnabled && (
          <Button
            label={isOn ? 'Turn off' : 'No reminders, thanks'}
            variant="secondary"
            onPress={disableReminder}
          />
        )}
      </Sheet>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          initialValue={reminderDate}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
