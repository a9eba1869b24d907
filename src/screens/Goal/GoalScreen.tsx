import { useEffect, useState, type ReactElement } from 'react';
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  Screen,
  ScreenHeader,
  ScreenIntro,
  useSheet,
  useToast,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDog } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigators/routes';
import { GoalFields } from './GoalFields';
import { useGoalForm, type GoalValues } from './goalForm';
import { GoalPreview } from './GoalPreview';

export function GoalScreen({
  navigation,
  route,
}: StackScreenProps<'Goal'>): ReactElement {
  const { store } = useAccount();
  const showToast = useToast();
  const dog = useDog(route.params.dogId);
  const { control, formState, handleSubmit } = useGoalForm(dog);
  const removalSheet = useSheet();
  const [isSaved, setIsSaved] = useState(false);

  // Navigates after the render in which `DiscardGuard` is released.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveGoal({ goalSec, goalDate }: Partial<GoalValues>): void {
    store.dogs.updateRecord(dog.id, {
      goalSec,
      goalDate: goalDate ?? undefined,
    });
    showToast('success', goalSec ? 'Goal saved' : 'Goal removed');
    setIsSaved(true);
  }

  return (
    <Screen
      header={<ScreenHeader title="Goal" />}
      footer={<Button label="Save goal" onPress={handleSubmit(saveGoal)} />}
    >
      <ScreenIntro
        title="How long do you need to be away?"
        description={`A goal never rushes ${dog.name}’s plan. It shows what to expect, so you can arrange help in time.`}
      />
      <GoalFields control={control} />
      <GoalPreview control={control} dog={dog} />
      {dog.goalSec !== undefined && (
        <Button
          label="Remove goal"
          variant="destructivePlain"
          size="small"
          onPress={removalSheet.open}
        />
      )}
      <ConfirmSheet
        controller={removalSheet}
        title="Remove this goal?"
        description={`${dog.name}’s plan and history stay as they are. You can set a new goal any time.`}
        confirmLabel="Remove goal"
        isDestructive
        onConfirm={() => saveGoal({ goalSec: undefined, goalDate: undefined })}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
