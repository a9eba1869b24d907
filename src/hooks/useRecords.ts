import type { Dog, Session, SessionRun, User } from '@doorstep/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './useAccount';
import { useSessionsByDogId } from './useSessionSnapshot';

const NO_SESSIONS: Session[] = [];

/** Undefined until the account's first pull on this device has finished. */
export function useUser(): User | undefined {
  const { store, uid } = useAccount();
  return useStore(store.users.rows, rows => rows.get(uid)?.record);
}

/** Returns the dogs that are not deleted, oldest first. */
export function useDogs(): Dog[] {
  const rows = useStore(useAccount().store.dogs.rows);
  return useMemo(
    () =>
      Array.from(rows.values(), row => row.record)
        .filter(dog => dog.deletedAt === undefined)
        .sort((first, second) => first.createdAt - second.createdAt),
    [rows],
  );
}

export function useDog(dogId: string): Dog {
  const { dogs } = useAccount().store;
  return useStore(dogs.rows, () => dogs.getRecord(dogId));
}

/** Returns the dog's sessions that are not deleted, in no particular order. */
export function useSessions(dogId: string): Session[] {
  return useSessionsByDogId().get(dogId) ?? NO_SESSIONS;
}

export function useSession(sessionId: string): Session {
  const { sessions } = useAccount().store;
  return useStore(sessions.rows, () => sessions.getRecord(sessionId));
}

export function useSessionRun(sessionId: string): SessionRun | undefined {
  return useStore(useAccount().store.runs.rows, runs => runs.get(sessionId));
}
