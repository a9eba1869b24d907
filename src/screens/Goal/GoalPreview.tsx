import { assessGoal, MAX_PUPPY_TARGET_SEC, type Dog } from '@doorstep/core';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { DogSitting } from '../../assets/illustrations/DogSitting';
import { GoalForecast } from '../../components/Audience/GoalForecast';
import { Banner, Card, Row, Text } from '../../components/ui';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useInsights } from '../../hooks/usePlan';
import { goalFormSchema, type GoalValues } from './goalForm';

interface Props {
  control: Control<GoalValues>;
  dog: Dog;
}

/** Assesses the unsaved goal while it is valid. */
export function GoalPreview({ control, dog }: Props): ReactElement {
  const currentDate = useCurrentDate();
  const insights = useInsights(dog);
  const { goalSec, goalDate } = useWatch({ control });
  const goal =
    goalFormSchema.isValidSync({ goalSec, goalDate }) &&
    assessGoal(
      { ...dog, goalSec, goalDate: goalDate ?? undefined },
      insights,
      currentDate,
    );
  if (!goal) {
    return (
      <Card>
        <Row gap="lg">
          <DogSitting width={64} />
          <Text color="textSecondary">
            Choose a time to see how far {dog.name} has to go, and how long it
            might take.
          </Text>
        </Row>
      </Card>
    );
  }
  return (
    <>
      <Card aria-live="polite">
        <GoalForecast goal={goal} dogName={dog.name} />
      </Card>
      {dog.ageBand === 'puppy' && goal.goalSec > MAX_PUPPY_TARGET_SEC && (
        <Banner
          icon={PawPrint}
          tone="mild"
          message={`While ${dog.name} is a puppy, plan a visit at least every two hours.`}
        />
      )}
    </>
  );
}
