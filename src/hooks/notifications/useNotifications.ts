import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { writeSchedule } from '../../notifications/scheduleWriter';
import { startScheduling } from '../../notifications/startScheduling';
import type { NotificationTarget } from '../../services/notifier';
import { useServices } from '../../services/Services';
import { setActiveDog } from '../../store/dogActions';
import { useAccount } from '../useAccount';
import { useNotificationStatus } from './useNotificationStatus';

/** Schedules the account's notifications, and opens the screen that a pressed one is about. */
export function useNotifications(): void {
  const navigation = useNavigation();
  const services = useServices();
  const { notifier } = services;
  const { store } = useAccount();
  const { permission } = useNotificationStatus();

  useEffect(() => {
    if (permission === 'granted') {
      return startScheduling(store, services);
    }
    // The system keeps the schedule after a revocation, and would deliver it outdated after a later grant.
    if (permission !== undefined) {
      writeSchedule(notifier, []);
    }
    return undefined;
  }, [notifier, permission, services, store]);

  const openTarget = useEffectEvent(
    ({ dogId, sessionId }: NotificationTarget) => {
      const dog = store.dogs.findRecord(dogId);
      // The notification can predate a deletion or a change of account.
      if (!dog || dog.deletedAt !== undefined) {
        return;
      }
      setActiveDog(store, dogId);
      if (
        sessionId !== undefined &&
        store.sessions.findRecord(sessionId)?.status === 'running'
      ) {
        navigation.navigate('SessionRunner', { sessionId }, { pop: true });
      } else {
        navigation.navigate('Home', { screen: 'Today' }, { pop: true });
      }
    },
  );

  useEffect(
    () => notifier.subscribeToPresses(target => openTarget(target)),
    [notifier],
  );
}
