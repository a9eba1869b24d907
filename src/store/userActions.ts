import type { AccountStore } from './accountStore';

const DEFAULT_REMINDER_TIME = '18:00';

/** Call only after a pull, so that the defaults cannot replace a returning owner's settings. */
export function ensureUser(store: AccountStore, now: number): void {
  if (!store.users.findRecord(store.uid)) {
    store.users.saveRecords([
      {
        id: store.uid,
        authSubject: store.uid,
        createdAt: now,
        reminderTime: DEFAULT_REMINDER_TIME,
        isReminderEnabled: true,
      },
    ]);
  }
}
