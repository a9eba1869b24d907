import { useStore } from 'zustand';
import {
  getLiveMonitors,
  type LiveMonitors,
} from '../../monitor/owner/liveMonitors';
import { useAccount } from '../useAccount';

export function useLiveMonitors(): LiveMonitors {
  return useStore(getLiveMonitors(useAccount().store));
}
