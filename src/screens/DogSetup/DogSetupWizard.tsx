import { isProfileContradictory, type DogProfile } from '@doorstep/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DogAvatar } from '../../components/Dog/DogAvatar';
import { ProfileContradictionSheet } from '../../components/Dog/profile/ProfileContradictionSheet';
import {
  toDogProfile,
  type ProfileForm,
} from '../../components/Dog/profile/profileForm';
import {
  Button,
  Column,
  FadeIn,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScreenIntro,
  StepBar,
  Text,
  useSheet,
} from '../../components/ui';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { spacing } from '../../theme';
import { SETUP_STEPS } from './setupSteps';

export interface SetupResult {
  profile: DogProfile;
  hasSpreadsheet: boolean;
}

interface Props {
  form: ProfileForm;
  /** Shown on the first step in place of the back button. */
  exitButton: ReactElement;
  onComplete(result: SetupResult): void;
}

export function DogSetupWizard({
  form,
  exitButton,
  onComplete,
}: Props): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const [hasSpreadsheet, setHasSpreadsheet] = useState(false);
  const contradictionSheet = useSheet();
  const { getTitle, description, fieldNames, Fields } =
    SETUP_STEPS[stepIndex] ?? SETUP_STEPS[0];
  const isCalmTimeStep = fieldNames.includes('baselineCalmSec');
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;

  useAndroidBackButton(
    stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined,
  );

  async function submitStep(): Promise<void> {
    if (!(await form.trigger(fieldNames))) {
      return;
    }
    if (isCalmTimeStep && isProfileContradictory(form.getValues())) {
      contradictionSheet.open();
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  const submitProfile = form.handleSubmit(values =>
    onComplete({ profile: toDogProfile(values), hasSpreadsheet }),
  );

  const header = (
    <Row style={styles.header}>
      {stepIndex === 0 ? (
        exitButton
      ) : (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Back"
          onPress={() => setStepIndex(stepIndex - 1)}
        />
      )}
      <Column isFlexible>
        <StepBar stepCount={SETUP_STEPS.length} stepIndex={stepIndex} />
      </Column>
      <Text variant="caption" color="textSecondary">
        {stepIndex + 1} of {SETUP_STEPS.length}
      </Text>
    </Row>
  );

  // The key resets the scroll position and replays the entry animation on each step.
  return (
    <Screen
      key={stepIndex}
      header={header}
      footer={
        <Button
          label={isLastStep ? 'Create the plan' : 'Continue'}
          onPress={isLastStep ? submitProfile : submitStep}
        />
      }
    >
      <FadeIn style={styles.step}>
        {stepIndex === 0 && <DogAvatar size={72} />}
        <ScreenIntro
          title={getTitle(form.getValues('name').trim())}
          description={description}
        />
        <Fields control={form.control} />
        {isCalmTimeStep && (
          <ListGroup title="Already training?">
            <ListRow
              icon={Table}
              title="I keep a spreadsheet"
              subtitle="Import it right after setup"
              selection={{ role: 'checkbox', isSelected: hasSpreadsheet }}
              onPress={() => setHasSpreadsheet(!hasSpreadsheet)}
            />
          </ListGroup>
        )}
      </FadeIn>
      {isCalmTimeStep && (
        <ProfileContradictionSheet
          control={form.control}
          controller={contradictionSheet}
          onConfirm={() => setStepIndex(stepIndex + 1)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xs, paddingRight: spacing.gutter },
  step: { gap: spacing.lg },
});
