import { setTimeout as sleep } from 'node:timers/promises';
import type { SyncApi } from '../../api/syncApi';

const PUSH_FAULT_RATE = 0.5;
const READ_FAULT_RATE = 0.07;

export const FAULTS = [
  'reset',
  'hang',
  'lostResponse',
  'lateArrival',
  'restart',
] as const;

interface FaultOptions {
  getRandom(): number;
  requestTimeoutMs: number;
  restartProcess(): void;
}

/** Wraps `api` and injects one of `FAULTS` into a seeded fraction of its requests. */
export function createFaultySyncApi(
  api: SyncApi,
  { getRandom, requestTimeoutMs, restartProcess }: FaultOptions,
) {
  const state = {
    pushFaults: new Set<string>(),
    lateRequests: [] as Promise<unknown>[],
  };

  async function sendWithFault(sendRequest, isPush: boolean) {
    const fault =
      getRandom() < (isPush ? PUSH_FAULT_RATE : READ_FAULT_RATE)
        ? FAULTS[Math.floor(getRandom() * FAULTS.length)]
        : undefined;
    if (fault && isPush) {
      state.pushFaults.add(fault);
    }
    switch (fault) {
      case 'reset':
        throw new Error('connection reset before the request');
      case 'hang':
        return new Promise(() => {});
      case 'lostResponse':
        await sendRequest();
        throw new Error('connection reset before the response');
      case 'lateArrival':
        state.lateRequests.push(
          sleep(requestTimeoutMs * 1.2).then(sendRequest),
        );
        return state.lateRequests.at(-1);
      case 'restart': {
        const request = sendRequest();
        restartProcess();
        return request;
      }
      case undefined:
        return sendRequest();
    }
  }

  const faultyApi: SyncApi = {
    ...api,
    readRevision: (...args) =>
      sendWithFault(() => api.readRevision(...args), false),
    readChanges: (...args) =>
      sendWithFault(() => api.readChanges(...args), false),
    commitWrites: (...args) =>
      sendWithFault(() => api.commitWrites(...args), true),
  };
  return { api: faultyApi, state };
}
