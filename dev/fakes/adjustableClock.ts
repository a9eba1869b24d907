import {
  addDays,
  getStepDeadline,
  toLocalDate,
  toTimestamp,
} from '@doorstep/core';
import type { Clock, KeyValueStore } from '../../src/services/device';
import { getAccountStore } from '../../src/store/accountStore';
import { loadCurrentUid } from '../../src/store/currentUid';
import { advanceSession } from '../../src/store/sessionActions';
import type { ControlRegistry } from '../controls/controlRegistry';

const OFFSET_KEY = 'dev/clockOffsetMs';

interface RunningStep {
  deadline: number;
  advanceStep(): void;
}

/** The system clock plus a stored offset that the controls increase. */
export function createAdjustableClock(
  keyValueStore: KeyValueStore,
  registry: ControlRegistry,
): Clock {
  function getNow(): number {
    return Date.now() + Number(keyValueStore.getString(OFFSET_KEY) ?? 0);
  }

  function advanceClockTo(timestamp: number): void {
    keyValueStore.set(
      OFFSET_KEY,
      String(Math.max(timestamp, getNow()) - Date.now()),
    );
  }

  function findRunningStep(): RunningStep | undefined {
    const uid = loadCurrentUid(keyValueStore);
    if (uid === undefined) {
      return undefined;
    }
    const store = getAccountStore(keyValueStore, uid);
    const run = store.runs
      .getAllRows()
      .filter(({ id }) => store.sessions.findRecord(id)?.status === 'running')
      .sort((first, second) => first.stepStartedAt - second.stepStartedAt)
      .pop();
    return (
      run && {
        deadline: getStepDeadline(store.sessions.getRecord(run.id), run),
        advanceStep: () => advanceSession(store, run.id, getNow()),
      }
    );
  }

  function skipSession(): void {
    for (let step = findRunningStep(); step; step = findRunningStep()) {
      advanceClockTo(step.deadline);
      step.advanceStep();
    }
  }

  registry.addAction({
    id: 'skipTimer',
    group: 'Time',
    label: 'Skip the timer',
    runAction: () => advanceClockTo(findRunningStep()?.deadline ?? 0),
  });
  registry.addAction({
    id: 'skipSession',
    group: 'Time',
    label: 'Skip the session',
    runAction: skipSession,
  });
  registry.addAction({
    id: 'nextDay',
    group: 'Time',
    label: 'Next day',
    runAction: () =>
      advanceClockTo(toTimestamp(addDays(toLocalDate(getNow()), 1), '09:00')),
  });

  return { getNow };
}
