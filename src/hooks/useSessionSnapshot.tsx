import type { Session, SessionRun } from '@doorstep/core';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../services/useRequiredContext';
import type { SyncedRow } from '../store/syncedRow';
import { memoizeLastCall } from './memoizeLastCall';
import { useAccount } from './useAccount';

type SessionsByDogId = ReadonlyMap<string, Session[]>;
type RunsBySessionId = ReadonlyMap<string, SessionRun>;

const SessionsContext = createContext<SessionsByDogId | null>(null);
const RunsContext = createContext<RunsBySessionId | null>(null);

const groupSessionsByDog = memoizeLastCall(
  (rows: ReadonlyMap<string, SyncedRow<Session>>) => {
    const sessionsByDogId = new Map<string, Session[]>();
    for (const { record } of rows.values()) {
      if (record.deletedAt === undefined) {
        const sessions = sessionsByDogId.get(record.dogId) ?? [];
        sessions.push(record);
        sessionsByDogId.set(record.dogId, sessions);
      }
    }
    return sessionsByDogId;
  },
);

function useDeferredWhileUnfocused<T>(value: T): T {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}

/**
 * Wraps one screen. The focused screen gets each change at once. The others get
 * it in an interruptible background render, so that they do not delay a tap.
 */
export function SessionSnapshotProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { store } = useAccount();
  const sessions = useDeferredWhileUnfocused(
    groupSessionsByDog(useStore(store.sessions.rows)),
  );
  const runs = useDeferredWhileUnfocused(useStore(store.runs.rows));
  return (
    <SessionsContext value={sessions}>
      <RunsContext value={runs}>{children}</RunsContext>
    </SessionsContext>
  );
}

/** Omits deleted sessions. */
export function useSessionsByDogId(): SessionsByDogId {
  return useRequiredContext(SessionsContext, 'SessionSnapshotProvider');
}

export function useSessionRuns(): RunsBySessionId {
  return useRequiredContext(RunsContext, 'SessionSnapshotProvider');
}
