import {
  createContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useServices } from '../services/Services';
import { useRequiredContext } from '../services/useRequiredContext';
import { getAccountStore, type AccountStore } from '../store/accountStore';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { useAuthSession } from './useAuthSession';
import { useOnForeground } from './useOnForeground';

export interface Account {
  uid: string;
  store: AccountStore;
  sync: SyncEngine;
}

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({
  uid,
  children,
}: {
  uid: string;
  children: ReactNode;
}): ReactElement {
  const { backend, clock, connectivity, keyValueStore } = useServices();
  const { isSignInRequired } = useAuthSession();

  const account = useMemo((): Account => {
    const store = getAccountStore(keyValueStore, uid);
    return {
      uid,
      store,
      sync: createSyncEngine({ store, api: backend.sync, clock, connectivity }),
    };
  }, [backend, clock, connectivity, keyValueStore, uid]);

  useEffect(
    () => (isSignInRequired ? undefined : account.sync.startSync()),
    [account, isSignInRequired],
  );
  useOnForeground(account.sync.requestSync);

  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountProvider');
}
