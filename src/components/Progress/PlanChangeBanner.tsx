import { describePlanChange, type Plan } from '@doorstep/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Banner } from '../ui';

interface Props {
  currentPlan: Plan;
  /** The plan that the unconfirmed edit or deletion would produce. */
  nextPlan: Plan;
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
