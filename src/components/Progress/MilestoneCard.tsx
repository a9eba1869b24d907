import {
  computeForecast,
  formatDuration,
  formatForecast,
  MAX_PREDEPARTURE_LEVEL,
  MILESTONES,
  type Dog,
  type Insights,
  type Plan,
} from '@doorstep/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  Text,
  Touchable,
  useSheet,
  type IconComponent,
} from '../ui';
import { getMilestoneIcon } from './milestoneIcons';
import { MilestoneSheet } from './MilestoneSheet';

/** A longer range changes too much from one session to the next to show daily. */
const MAX_DISPLAYED_FORECAST_DAY_COUNT = 12 * 7;

interface Props {
  dog: Dog;
  plan: Plan;
  insights: Insights;
}

interface CardContent {
  icon: IconComponent;
  title: string;
  description: string;
  reachedLabel: string;
  fraction: number;
}

function describeProgress(
  { milestones, bestTime, growth, currentSetback }: Insights,
  dogName: string,
): string {
  if (!milestones.next) {
    return 'A few sessions a week will keep it familiar.';
  }
  if (!bestTime) {
    return `Each calm absence brings ${dogName} closer.`;
  }
  const best = `Best so far: ${formatDuration(bestTime.durationSec)}.`;
  if (currentSetback) {
    return `${best} Building back to that comes first.`;
  }
  const forecast = computeForecast(growth, milestones.next.durationSec);
  return forecast && forecast.maxDayCount <= MAX_DISPLAYED_FORECAST_DAY_COUNT
    ? `${best} About ${formatForecast(forecast)} to go.`
    : best;
}

function buildAbsenceContent(insights: Insights, dogName: string): CardContent {
  const { next, reached, progress } = insights.milestones;
  return {
    icon: next ? getMilestoneIcon(next) : Trophy,
    title: next
      ? `${formatDuration(next.durationSec)}: ${next.label}`
      : `${dogName} has stayed calm for four hours`,
    description: describeProgress(insights, dogName),
    reachedLabel: `${reached.length} of ${MILESTONES.length} reached`,
    fraction: progress,
  };
}

function buildPredepartureContent({ predepartureLevel }: Plan): CardContent {
  const completedLevelCount = predepartureLevel - 1;
  return {
    icon: DoorOpen,
    title: 'Calm with the door closed',
    description: `Timed absences begin after level ${MAX_PREDEPARTURE_LEVEL}.`,
    reachedLabel: `${completedLevelCount} of ${MAX_PREDEPARTURE_LEVEL} levels done`,
    fraction: completedLevelCount / MAX_PREDEPARTURE_LEVEL,
  };
}

export function MilestoneCard({ dog, plan, insights }: Props): ReactElement {
  const sheet = useSheet();
  const { milestones, bestTime } = insights;
  const { next } = milestones;
  const heading = next ? 'Next milestone' : 'All milestones';
  const { icon, title, description, reachedLabel, fraction } =
    plan.nextSessionType === 'predeparture' && !bestTime
      ? buildPredepartureContent(plan)
      : buildAbsenceContent(insights, dog.name);

  return (
    <>
      <Touchable
        accessibilityLabel={`${heading}, ${title}. ${description} ${reachedLabel}`}
        accessibilityHint="Shows all milestones"
        onPress={sheet.open}
      >
        <Card>
          <Row justify="space-between" isWrapping>
            <Text variant="cardTitle">{heading}</Text>
            <Row gap="xs">
              <Text variant="caption" color="textSecondary">
                {reachedLabel}
              </Text>
              <Icon icon={ChevronRight} size={16} color="textSecondary" />
            </Row>
          </Row>
          <Column gap="md">
            <Row gap="md">
              <IconTile icon={icon} tone={next ? 'info' : 'calm'} />
              <Column isFlexible>
                <Text variant="bodyBold">{title}</Text>
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              </Column>
            </Row>
            <ProgressBar
              accessibilityLabel="Milestone progress"
              fraction={fraction}
              color={next ? 'info' : 'calm'}
            />
          </Column>
        </Card>
      </Touchable>
      <MilestoneSheet
        controller={sheet}
        dogName={dog.name}
        milestones={milestones}
      />
    </>
  );
}
