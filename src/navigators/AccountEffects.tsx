import { useAccountDeletionWatcher } from '../hooks/account/useAccountDeletionWatcher';
import { useEntitlementSync } from '../hooks/billing/useEntitlementSync';
import { useClipUploads } from '../hooks/clips/useClipUploads';
import { useMonitorControl } from '../hooks/monitor/useMonitorControl';
import { useMonitorModeRestore } from '../hooks/monitor/useMonitorModeRestore';
import { useNotifications } from '../hooks/notifications/useNotifications';

/** Runs the work that continues on every screen while an account is signed in. */
export function AccountEffects(): null {
  useAccountDeletionWatcher();
  useClipUploads();
  useEntitlementSync();
  useMonitorControl();
  useMonitorModeRestore();
  useNotifications();
  return null;
}
