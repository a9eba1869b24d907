import { describePlanTarget, type Plan } from '@doorstep/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Banner } from '../ui';

interface Props {
  currentPlan: Plan;
  /** The plan that the unconfirmed edit or deletion would produce. */
  nextPlan: Plan;
}

function describePlanChange(currentPlan: Plan, nextPlan: Plan): string {
  const currentTarget = describePlanTarget(currentPlan);
  const nextTarget = describePlanTarget(nextPlan);
  return nextTarget === currentTarget
    ? `The next session stays at ${nextTarget}`
    : `The next session changes from ${currentTarget} to ${nextTarget}`;
}

export function PlanChangeBanner({
  currentPlan,
  nextPlan,
}: Props): ReactElement {
  return (
    <Banner
      icon={CalendarDays}
      message={`${describePlanChange(currentPlan, nextPlan)}.`}
    />
  );
}
