import type { MonitorApi } from '../../api/monitorApi';
import type { Clock } from '../../services/device';
import type { AccountStore } from '../../store/accountStore';

export interface OwnerContext {
  store: AccountStore;
  api: MonitorApi;
  clock: Clock;
}
