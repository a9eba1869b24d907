import {
  buildSessionSteps,
  describePlanReason,
  formatCount,
  getCue,
  getDurationParts,
  getPlanTarget,
  SESSION_TYPE_LABELS,
  type Dog,
  type LocalDate,
  type Plan,
  type SessionTarget,
} from '@doorstep/core';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Timer from 'lucide-react-native/icons/timer';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DogSitting } from '../../assets/illustrations/DogSitting';
import {
  formatSessionLength,
  formatTarget,
} from '../../components/Session/formatTarget';
import { Column, HeroCard, Pill, Row, Text } from '../../components/ui';
import { DepartureBars, LevelTiles } from './SessionOutline';
import { StartButton } from './StartButton';

/** The width that the longest target, "59 min 59 s", and the card's margins take. */
const RESERVED_WIDTH = 262;
const MAX_ILLUSTRATION_WIDTH = 104;

interface Props {
  dog: Dog;
  plan: Plan;
  date: LocalDate;
}

function describeRepetitions({
  nextSessionType,
  reps,
  predepartureLevel,
}: Plan): string {
  const repetitions = formatCount(reps, 'repetition');
  if (nextSessionType === 'predeparture') {
    return `${repetitions} of ${predepartureLevel === 1 ? 'one step' : `${predepartureLevel} steps`}`;
  }
  return reps === 1
    ? `${repetitions}, no warm-ups`
    : `${repetitions}: ${formatCount(reps - 1, 'warm-up')}, then the target`;
}

function TargetText({ target }: { target: SessionTarget }): ReactElement {
  return (
    <Text
      testID="planned-target"
      variant="display"
      color="onHero"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {target.type === 'predeparture'
        ? formatTarget(target)
        : getDurationParts(target.plannedSec).map(({ value, unit }) => (
            <Fragment key={unit}>
              {value}
              <Text variant="displayUnit" color="onHero">{` ${unit} `}</Text>
            </Fragment>
          ))}
    </Text>
  );
}

export function PlannedCard({ dog, plan, date }: Props): ReactElement {
  const window = useWindowDimensions();
  const target = getPlanTarget(plan);
  const isAbsence = target.type === 'absence';
  const { steps, estimatedTotalSec } = buildSessionSteps({
    ...target,
    dogId: dog.id,
    date,
  });

  return (
    <HeroCard>
      <Row gap="xs">
        <Column isFlexible gap="md" align="flex-start">
          <Pill
            tone="hero"
            icon={isAbsence ? Timer : DoorOpen}
            label={SESSION_TYPE_LABELS[target.type]}
          />
          <Column gap="xs" style={styles.target}>
            <Text variant="label" color="onHeroSecondary">
              {isAbsence
                ? 'Today’s target'
                : getCue(plan.predepartureLevel).title}
            </Text>
            <TargetText target={target} />
          </Column>
        </Column>
        <DogSitting
          width={Math.min(
            MAX_ILLUSTRATION_WIDTH,
            window.width - RESERVED_WIDTH,
          )}
        />
      </Row>
      {isAbsence ? (
        <DepartureBars steps={steps} />
      ) : (
        <LevelTiles level={plan.predepartureLevel} />
      )}
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="onHeroSecondary">
          {describeRepetitions(plan)}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {formatSessionLength(estimatedTotalSec)}
        </Text>
      </Row>
      <Text color="onHero">
        {describePlanReason(plan.reasonCode, dog.name)}
      </Text>
      <StartButton dog={dog} isDailyLimitReached={false} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'stretch' },
});
