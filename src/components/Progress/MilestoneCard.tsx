import {
  computeForecast,
  formatDuration,
  formatForecast,
  MILESTONES,
  type Dog,
  type Insights,
} from '@doorstep/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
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
} from '../ui';
import { getMilestoneIcon } from './milestoneIcons';
import { MilestoneSheet } from './MilestoneSheet';

interface Props {
  dog: Dog;
  insights: Insights;
}

function describeProgress(
  { milestones, bestTime, growth }: Insights,
  dogName: string,
): string {
  if (!milestones.next) {
    return 'A few sessions a week will keep it familiar.';
  }
  if (!bestTime) {
    return `${dogName}’s first calm absence starts the count.`;
  }
  const best = `Best so far: ${formatDuration(bestTime.durationSec)}.`;
  const forecast = computeForecast(growth, milestones.next.durationSec);
  return forecast ? `${best} About ${formatForecast(forecast)} to go.` : best;
}

export function MilestoneCard({ dog, insights }: Props): ReactElement {
  const sheet = useSheet();
  const { milestones } = insights;
  const { next } = milestones;
  const heading = next ? 'Next milestone' : 'All milestones';
  const title = next
    ? `${formatDuration(next.durationSec)}: ${next.label}`
    : `${dog.name} has stayed calm for four hours`;
  const description = describeProgress(insights, dog.name);
  const reachedLabel = `${milestones.reached.length} of ${MILESTONES.length} reached`;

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
              {next ? (
                <IconTile icon={getMilestoneIcon(next)} />
              ) : (
                <IconTile icon={Trophy} tone="calm" />
              )}
              <Column isFlexible>
                <Text variant="bodyBold">{title}</Text>
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              </Column>
            </Row>
            <ProgressBar
              accessibilityLabel="Milestone progress"
              fraction={milestones.progress}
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
