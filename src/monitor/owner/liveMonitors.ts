import {
  isMonitorIdle,
  LINK_TIMEOUT_SEC,
  type MonitorLink,
} from '@doorstep/core';
import { createStore } from 'zustand/vanilla';
import type { MonitorApi } from '../../api/monitorApi';
import type { Unsubscribe } from '../../services/device';
import type { AccountStore } from '../../store/accountStore';
import { memoizeByAccount } from '../memoizeByAccount';

export interface LiveMonitors {
  /** The monitors that send heartbeats, ordered by id. */
  links: MonitorLink[];
  /** `null` when the owner declined to record; `undefined` before any choice. */
  chosenLinkId?: string | null;
}

export const getLiveMonitors = memoizeByAccount(() =>
  createStore<LiveMonitors>(() => ({ links: [] })),
);

export function findSingleIdleLink(
  links: readonly MonitorLink[],
): MonitorLink | undefined {
  const idleLinks = links.filter(isMonitorIdle);
  return idleLinks.length === 1 ? idleLinks[0] : undefined;
}

/** Before any choice, a single idle monitor is selected. */
export function findSelectedLink({
  links,
  chosenLinkId,
}: LiveMonitors): MonitorLink | undefined {
  return chosenLinkId === undefined
    ? findSingleIdleLink(links)
    : links.find(link => link.id === chosenLinkId && isMonitorIdle(link));
}

/**
 * Keeps `getLiveMonitors(store)` current. A heartbeat is an observed change of
 * `lastSeenAt`, which is server time and is never compared with this device's clock.
 */
export function trackLiveMonitors(
  store: AccountStore,
  api: MonitorApi,
  onHeartbeat: (link: MonitorLink) => void,
): Unsubscribe {
  const liveMonitors = getLiveMonitors(store);
  const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let latestLinks: MonitorLink[] | undefined;

  function publishLinks(): void {
    liveMonitors.setState({
      links: (latestLinks ?? []).filter(link => expiryTimers.has(link.id)),
    });
  }

  function restartExpiryTimer({ id }: MonitorLink): void {
    clearTimeout(expiryTimers.get(id));
    const timer = setTimeout(() => {
      expiryTimers.delete(id);
      publishLinks();
    }, LINK_TIMEOUT_SEC * 1000);
    expiryTimers.set(id, timer);
  }

  function hasNewHeartbeat({ id, lastSeenAt }: MonitorLink): boolean {
    return (
      latestLinks !== undefined &&
      latestLinks.find(link => link.id === id)?.lastSeenAt !== lastSeenAt
    );
  }

  const unsubscribe = api.subscribeToLinks(store.uid, links => {
    const heartbeats = links.filter(hasNewHeartbeat);
    latestLinks = links;
    heartbeats.forEach(restartExpiryTimer);
    publishLinks();
    heartbeats.forEach(onHeartbeat);
  });

  return () => {
    unsubscribe();
    expiryTimers.forEach(timer => clearTimeout(timer));
    liveMonitors.setState({ links: [] });
  };
}
