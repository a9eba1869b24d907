import { useStore } from 'zustand';
import { isSynced } from '../../store/syncedRow';
import { useAccount } from '../useAccount';

export function useIsSessionSynced(sessionId: string): boolean {
  return useStore(useAccount().store.sessions.rows, rows => {
    const row = rows.get(sessionId);
    return row === undefined || isSynced(row);
  });
}
