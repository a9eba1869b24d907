import { computePlan, type Dog } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CalmTimeField } from '../../components/Dog/profile/CalmTimeField';
import { OnsetField } from '../../components/Dog/profile/OnsetField';
import type { ProfileFieldProps } from '../../components/Dog/profile/profileForm';
import { PlanChangeBanner } from '../../components/Progress/PlanChangeBanner';
import { durationInputSchema, Text } from '../../components/ui';
import { usePlan } from '../../hooks/usePlan';
import { useSessions } from '../../hooks/useRecords';
import { FormSection } from './FormSection';

export function StartingPointSection({
  control,
  dog,
}: ProfileFieldProps & { dog: Dog }): ReactElement {
  const sessions = useSessions(dog.id);
  const currentPlan = usePlan(dog);
  const [onsetTiming, baselineCalmSec] = useWatch({
    control,
    name: ['onsetTiming', 'baselineCalmSec'],
  });
  const isChanged =
    onsetTiming !== dog.onsetTiming || baselineCalmSec !== dog.baselineCalmSec;

  return (
    <FormSection
      title="Starting point"
      description={`These two answers only set where the plan starts. From the first logged session on, it follows how ${dog.name} really does.`}
    >
      <Text variant="cardTitle">When the worry starts</Text>
      <OnsetField control={control} />
      <Text variant="cardTitle">Longest calm time before training</Text>
      <CalmTimeField control={control} />
      {isChanged &&
        durationInputSchema.required().isValidSync(baselineCalmSec) && (
          <PlanChangeBanner
            currentPlan={currentPlan}
            nextPlan={computePlan(
              { ...dog, onsetTiming, baselineCalmSec },
              sessions,
            )}
          />
        )}
    </FormSection>
  );
}
