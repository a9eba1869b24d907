import { useQuery } from '@tanstack/react-query';
import {
  readNotificationStatus,
  requestNotificationPermission,
  type NotificationStatus,
} from '../../notifications/notificationSettings';
import { useServices } from '../../services/Services';
import { useOnForeground } from '../useOnForeground';

interface NotificationStatusState extends Partial<NotificationStatus> {
  /** Shows the system's prompt or, once that was refused, the system's settings. */
  enableNotifications(): Promise<void>;
}

/** The status fields are undefined until the system has answered. */
export function useNotificationStatus(): NotificationStatusState {
  const services = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationStatus'],
    queryFn: () => readNotificationStatus(services),
  });
  useOnForeground(refetch);

  async function enableNotifications(): Promise<void> {
    if (status?.permission === 'denied') {
      await services.systemSettings.openAppSettings();
    } else {
      await requestNotificationPermission(services);
    }
    await refetch();
  }

  return { ...status, enableNotifications };
}
