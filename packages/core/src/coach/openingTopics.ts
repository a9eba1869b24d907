import type { LocalDate } from '../model/records';
import { countDaysBetween } from '../time/localDate';
import type { DogProgress, SuggestedTopic } from './suggestedQuestions';
import { needsVetReferral } from './vetAdvice';

const HISTORY_TOPIC_COUNT = 3;
const NEW_RESCUE_DAY_COUNT = 90;
const MIN_PATTERN_NON_CALM_COUNT = 4;

/** Returns the topics of the four questions that the Coach tab offers, most relevant first. */
export function chooseOpeningTopics(
  progress: DogProgress,
  currentDate: LocalDate,
): SuggestedTopic[] {
  const { dog, plan, insights } = progress;
  const { totals, latestSession, weeklySummary, growth, milestones } = insights;
  const hasSessions = totals.sessionCount > 0;
  const nonCalmCount = totals.sessionCount - totals.calmCount;
  const needsVet =
    needsVetReferral(progress) || (!hasSessions && dog.redFlags.length > 0);
  const isRegressing =
    latestSession?.outcome === 'distressed' ||
    insights.trend?.direction === 'declining';
  const isNewRescue =
    dog.isRescue &&
    dog.adoptedOn !== undefined &&
    countDaysBetween(dog.adoptedOn, currentDate) <= NEW_RESCUE_DAY_COUNT;
  const hasForecast =
    (growth?.dailyRate ?? 0) > 0 && milestones.next !== undefined;
  const reactsToCues =
    dog.onsetTiming === 'departureCues' &&
    plan.nextSessionType === 'predeparture';

  const candidates: [topic: SuggestedTopic, isRelevant: boolean][] = [
    ['professional-help', needsVet],
    ['missed-days', hasSessions && weeklySummary.sessionCount === 0],
    ['regression', isRegressing],
    ['plateau', insights.plateau !== undefined],
    ['last-session', latestSession?.outcome === 'mild'],
    ['how-it-works', !hasSessions],
    ['plan-reason', !needsVet],
    ['new-rescue', isNewRescue],
    ['puppy', dog.ageBand === 'puppy'],
    ['senior', dog.ageBand === 'senior'],
    ['departure-cues', reactsToCues],
    [
      'pattern',
      insights.patterns.length > 0 ||
        nonCalmCount >= MIN_PATTERN_NON_CALM_COUNT,
    ],
    ['forecast', hasForecast],
    ['progress-summary', hasSessions],
    ['reading-signs', true],
  ];
  const topics = candidates
    .filter(([, isRelevant]) => isRelevant)
    .map(([topic]) => topic);
  return [...topics.slice(0, HISTORY_TOPIC_COUNT), 'must-leave'];
}
