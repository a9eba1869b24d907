import type { CoachTopic } from '@doorstep/core';
import { ABSENCE_GUIDANCE } from './absences';
import { APP_GUIDANCE } from './app';
import { AVERSIVE_GUIDANCE } from './aversives';
import { DOG_GUIDANCE } from './dogs';
import { ENVIRONMENT_GUIDANCE } from './environment';
import { FORECAST_GUIDANCE } from './forecast';
import { HEALTH_GUIDANCE } from './health';
import { HISTORY_GUIDANCE } from './history';
import { HOUSEHOLD_GUIDANCE } from './household';
import { METHOD_GUIDANCE } from './method';
import { OWNER_GUIDANCE } from './owner';
import { PACE_GUIDANCE } from './pace';
import { PLAN_GUIDANCE } from './plan';
import { PROGRESS_GUIDANCE } from './progress';
import { SCHEDULE_GUIDANCE } from './schedule';
import { SESSION_GUIDANCE } from './sessions';
import type { TopicGuidance } from './types';

export const GUIDANCE: Record<CoachTopic, TopicGuidance> = {
  ...ABSENCE_GUIDANCE,
  ...APP_GUIDANCE,
  ...AVERSIVE_GUIDANCE,
  ...DOG_GUIDANCE,
  ...ENVIRONMENT_GUIDANCE,
  ...FORECAST_GUIDANCE,
  ...HEALTH_GUIDANCE,
  ...HISTORY_GUIDANCE,
  ...HOUSEHOLD_GUIDANCE,
  ...METHOD_GUIDANCE,
  ...OWNER_GUIDANCE,
  ...PACE_GUIDANCE,
  ...PLAN_GUIDANCE,
  ...PROGRESS_GUIDANCE,
  ...SCHEDULE_GUIDANCE,
  ...SESSION_GUIDANCE,
};
