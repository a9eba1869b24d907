import {
  formatDuration,
  getCurrentStep,
  getStepDeadline,
  isDepartureStep,
  type Dog,
  type Session,
  type SessionRun,
} from '@doorstep/core';
import type { ScheduledNotification } from '../services/notifier';

/** Longest first. */
const RETURN_WARNINGS = [
  { minDurationSec: 60 * 60, leadSec: 10 * 60 },
  { minDurationSec: 20 * 60, leadSec: 5 * 60 },
  { minDurationSec: 5 * 60, leadSec: 60 },
];

export function buildTimerNotifications(
  dog: Dog,
  session: Session,
  run: SessionRun,
  now: number,
): ScheduledNotification[] {
  const step = getCurrentStep(session, run);
  if (session.status !== 'running' || !isDepartureStep(step)) {
    return [];
  }
  const deadline = getStepDeadline(session, run);
  const common = {
    channel: 'timers',
    target: { dogId: dog.id, sessionId: session.id },
  } as const;
  const notifications: ScheduledNotification[] = [
    {
      ...common,
      id: `timer-end-${session.id}`,
      title: 'Time to go in',
      body: `That’s ${formatDuration(step.durationSec)}. Go back to ${dog.name} calmly.`,
      fireAt: deadline,
    },
  ];
  const warning = RETURN_WARNINGS.find(
    ({ minDurationSec }) => step.durationSec >= minDurationSec,
  );
  if (warning) {
    notifications.push({
      ...common,
      id: `timer-warning-${session.id}`,
      title: 'Start heading back',
      body: `${dog.name}’s absence ends in ${formatDuration(warning.leadSec)}.`,
      fireAt: deadline - warning.leadSec * 1000,
    });
  }
  return notifications.filter(notification => notification.fireAt > now);
}
