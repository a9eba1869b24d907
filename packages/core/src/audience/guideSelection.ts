import type { GuideId } from '../coach/guideIds';
import type { Dog, LocalDate, Session } from '../model/records';
import { countDaysBetween } from '../time/localDate';

/** A stage lasts until `endDayCount` days after the adoption, exclusive. */
const RESCUE_STAGES = [
  { guideId: 'rescueFirstDays', endDayCount: 7 },
  { guideId: 'rescueFirstWeeks', endDayCount: 30 },
  { guideId: 'rescueFirstMonths', endDayCount: 120 },
] as const satisfies { guideId: GuideId; endDayCount: number }[];

type RescueGuideId = (typeof RESCUE_STAGES)[number]['guideId'];
export type LifeStageGuideId = RescueGuideId | 'puppy' | 'senior';

function findRescueGuideId(
  { isRescue, adoptedOn }: Dog,
  currentDate: LocalDate,
): RescueGuideId | undefined {
  if (!isRescue || adoptedOn === undefined) {
    return undefined;
  }
  const dayCount = countDaysBetween(adoptedOn, currentDate);
  return RESCUE_STAGES.find(stage => dayCount < stage.endDayCount)?.guideId;
}

/** The rescue guide comes first, because it expires. */
export function getLifeStageGuideIds(
  dog: Dog,
  currentDate: LocalDate,
): LifeStageGuideId[] {
  const ageGuideId = dog.ageBand === 'adult' ? undefined : dog.ageBand;
  return [findRescueGuideId(dog, currentDate), ageGuideId].filter(
    guideId => guideId !== undefined,
  );
}

/** Returns the first guide that applies and is not dismissed. */
export function selectTodayGuideId(
  dog: Dog,
  currentDate: LocalDate,
): LifeStageGuideId | undefined {
  return getLifeStageGuideIds(dog, currentDate).find(
    guideId => !dog.dismissedGuideIds?.includes(guideId),
  );
}

/** True when any of `sessions` was started in the app, whatever its status. */
export function hasStartedSession(sessions: readonly Session[]): boolean {
  return sessions.some(session => session.importedAt === undefined);
}
