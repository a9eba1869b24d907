import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/device';
import type { ScheduledNotification } from '../services/notifier';
import type { Services } from '../services/Services';
import type { AccountStore } from '../store/accountStore';
import { loadCurrentUid } from '../store/currentUid';
import { subscribeToRecords } from '../sync/unsyncedRecords';
import { buildDailyReminders } from './dailyReminders';
import { writeSchedule } from './scheduleWriter';
import { buildTimerNotifications } from './timerNotifications';

/** Keeps the computation out of the frame that handles a tap. */
const UPDATE_DELAY_MS = 300;

function buildSchedule(
  store: AccountStore,
  now: number,
  isInBackground: boolean,
): ScheduledNotification[] {
  const user = store.users.findRecord(store.uid);
  const dogs = store.dogs
    .getAllRecords()
    .filter(dog => dog.deletedAt === undefined);
  const reminders = user
    ? buildDailyReminders({
        user,
        dogs,
        sessions: store.sessions.getAllRecords(),
        now,
      })
    : [];
  // In the foreground, the runner signals the end of a timer itself.
  const runs = isInBackground ? store.runs.getAllRows() : [];
  const timers = runs.flatMap(run => {
    const session = store.sessions.findRecord(run.id);
    const dog = dogs.find(({ id }) => id === session?.dogId);
    return session && dog
      ? buildTimerNotifications(dog, session, run, now)
      : [];
  });
  return [...timers, ...reminders];
}

/** Rebuilds the schedule after each change to `store`. The returned function stops that and, after a sign-out, cancels every notification. */
export function startScheduling(
  store: AccountStore,
  {
    notifier,
    clock,
    keyValueStore,
  }: Pick<Services, 'notifier' | 'clock' | 'keyValueStore'>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isInBackground = AppState.currentState === 'background';

  function updateSchedule(): void {
    writeSchedule(
      notifier,
      buildSchedule(store, clock.getNow(), isInBackground),
    );
  }

  const unsubscribeFromRecords = subscribeToRecords(store, () => {
    clearTimeout(timer);
    timer = setTimeout(updateSchedule, UPDATE_DELAY_MS);
  });
  // `inactive` counts as background: iOS can terminate the app from the app switcher in that state.
  const appStateSubscription = AppState.addEventListener('change', status => {
    isInBackground = status !== 'active';
    updateSchedule();
  });
  updateSchedule();

  return () => {
    clearTimeout(timer);
    unsubscribeFromRecords();
    appStateSubscription.remove();
    // Android also unmounts the app when it destroys the activity, and the schedule must outlive that.
    if (loadCurrentUid(keyValueStore) !== store.uid) {
      writeSchedule(notifier, []);
    }
  };
}
