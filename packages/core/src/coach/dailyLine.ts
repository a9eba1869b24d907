import {
  describeGoalAssessment,
  describePattern,
  isGoalOverdue,
  TREND_DAY_COUNT,
} from '../insights';
import { SIGN_LABELS } from '../model/labels';
import type { LocalDate } from '../model/records';
import { formatCount, formatLatestShare } from '../model/text';
import { LONG_BREAK_DAY_COUNT } from '../pace';
import { formatDuration } from '../time/duration';
import { countDaysBetween, getDayNumber } from '../time/localDate';
import { describePlateau } from './plateauText';
import type { DogProgress, SuggestedTopic } from './suggestedQuestions';
import { needsVetReferral } from './vetAdvice';

const MIN_ROTATION_SIZE = 3;
const ADVISED_WEEKLY_SESSION_COUNT = 5;

interface DailyLine {
  title: string;
  text: string;
  /** The topic of the question that continues from this line. */
  topic: SuggestedTopic;
}

type LineBuilder = (progress: DogProgress) => DailyLine | undefined;

const buildTrendLine: LineBuilder = ({ dog, plan, insights }) => {
  const { trend, levelTrend } = insights;
  if (trend?.direction === 'improving') {
    return {
      title: 'The bigger picture',
      text: `In the last ${TREND_DAY_COUNT} days, ${dog.name}’s calm time has grown from ${formatDuration(trend.fromSec)} to ${formatDuration(trend.toSec)}. That says more than any single day.`,
      topic: 'progress-summary',
    };
  }
  if (levelTrend && plan.predepartureLevel > levelTrend.fromLevel) {
    return {
      title: 'The bigger picture',
      text: `${dog.name} has gone from level ${levelTrend.fromLevel} to level ${plan.predepartureLevel} at the door. Every timed absence will build on this.`,
      topic: 'progress-summary',
    };
  }
  return undefined;
};

const buildPatternLine: LineBuilder = ({ dog, insights }) => {
  const [pattern] = insights.patterns;
  return (
    pattern && {
      title: 'A pattern worth knowing',
      text: `${describePattern(pattern, dog.name)} Be ready to come back early on those.`,
      topic: 'pattern',
    }
  );
};

const buildRecoveryLine: LineBuilder = ({ dog, insights }) => {
  const recovery = insights.recoveries[insights.recoveries.length - 1];
  return (
    recovery && {
      title: 'Dips can pass',
      text: `After an earlier setback, ${dog.name} was back at ${formatDuration(recovery.previousBestSec)} within ${formatCount(recovery.dayCount, 'day')}. That’s worth remembering on a hard day.`,
      topic: 'progress-summary',
    }
  );
};

const buildPlateauLine: LineBuilder = ({ dog, insights: { plateau } }) =>
  plateau && {
    title: 'Holding steady',
    text: `${describePlateau(plateau, dog.name)} That’s common, and a rest day or another time of day often helps.`,
    topic: 'plateau',
  };

const buildSignLine: LineBuilder = ({ dog, insights }) => {
  const recurringSign = insights.recurringSigns.find(sign => sign.isRecent);
  return (
    recurringSign && {
      title: 'What to watch for',
      text: `You logged “${SIGN_LABELS[recurringSign.sign]}” in ${formatLatestShare(recurringSign.occurrenceCount, recurringSign.sessionCount)}. What ${dog.name} does just before it is your cue to stop.`,
      topic: 'reading-signs',
    }
  );
};

const buildRestLine: LineBuilder = ({ dog, insights: { weeklySummary } }) =>
  weeklySummary.sessionCount > ADVISED_WEEKLY_SESSION_COUNT
    ? {
        title: 'Rest days count too',
        text: `You and ${dog.name} trained on ${weeklySummary.sessionCount} of the last 7 days. About five is plenty, and a day off won’t break your streak.`,
        topic: 'session-frequency',
      }
    : undefined;

const buildGoalLine: LineBuilder = ({ dog, insights: { goal } }) =>
  goal && {
    title: 'Your goal',
    text:
      describeGoalAssessment(goal, dog.name) +
      (isGoalOverdue(goal) ? ' You’ll find your goal in Progress.' : ''),
    topic: goal.forecast ? 'forecast' : 'progress-summary',
  };

const NEUTRAL_LINE_BUILDERS = [buildPatternLine, buildSignLine, buildRestLine];
const ALL_LINE_BUILDERS = [
  buildTrendLine,
  buildPlateauLine,
  ...NEUTRAL_LINE_BUILDERS,
  buildRecoveryLine,
  buildGoalLine,
];

/** Returns lines that need no history. */
function buildTechniqueLines({
  dog,
  plan,
}: DogProgress): [DailyLine, ...DailyLine[]] {
  return [
    {
      title: 'Worry starts quietly',
      text: `A lip lick, a yawn or a stare at the door often comes first. If you see one from ${dog.name}, that’s the moment to ease off.`,
      topic: 'reading-signs',
    },
    {
      title: 'Between sessions',
      text: `Training sticks when ${dog.name} isn’t left for longer than they can manage. Line up company for this week’s longer outings.`,
      topic: 'must-leave',
    },
    plan.nextSessionType === 'absence'
      ? {
          title: 'Keep it ordinary',
          text: `Leave without fuss, and give ${dog.name} a quiet hello when you’re back. A good session looks boring.`,
          topic: 'greetings-and-goodbyes',
        }
      : {
          title: 'The pauses matter',
          text: `Let ${dog.name} settle fully between repetitions. A few easy ones teach more than many tense ones.`,
          topic: 'warm-ups-and-rests',
        },
  ];
}

/** Returns the coach's line on Today, rotating by `date` through those that the history supports. */
export function chooseDailyLine(
  progress: DogProgress,
  date: LocalDate,
): DailyLine {
  const { dog, insights } = progress;
  const lastDate = insights.latestSession?.date ?? date;
  if (countDaysBetween(lastDate, date) >= LONG_BREAK_DAY_COUNT) {
    return {
      title: 'Welcome back',
      text: `Breaks happen. ${dog.name} may be a little out of practice, so watch closely today and stop at the first sign of worry.`,
      topic: 'missed-days',
    };
  }
  // Reassurance about progress would contradict the vet advice on the same screen.
  const builders = needsVetReferral(progress)
    ? NEUTRAL_LINE_BUILDERS
    : ALL_LINE_BUILDERS;
  const historyLines = builders.flatMap(buildLine => buildLine(progress) ?? []);
  const techniqueLines = buildTechniqueLines(progress);
  const rotationSize = Math.max(historyLines.length, MIN_ROTATION_SIZE);
  const lines = [...historyLines, ...techniqueLines];
  return lines[getDayNumber(date) % rotationSize] ?? techniqueLines[0];
}
