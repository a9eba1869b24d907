import { isProfileContradictory } from '@doorstep/core';
import { useEffect, useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { BasicsFields } from '../../components/Dog/profile/BasicsFields';
import { ProfileContradictionSheet } from '../../components/Dog/profile/ProfileContradictionSheet';
import {
  toDogProfile,
  useProfileForm,
  type ProfileValues,
} from '../../components/Dog/profile/profileForm';
import { RedFlagsField } from '../../components/Dog/profile/RedFlagsField';
import { SymptomsField } from '../../components/Dog/profile/SymptomsField';
import {
  Button,
  DiscardGuard,
  Screen,
  ScreenHeader,
  useSheet,
  useToast,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDog } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigators/routes';
import { spacing } from '../../theme';
import { DeleteDogButton } from './DeleteDogButton';
import { FormSection } from './FormSection';
import { getProfileChanges } from './getProfileChanges';
import { StartingPointSection } from './StartingPointSection';

export function EditDogScreen({
  navigation,
  route,
}: StackScreenProps<'EditDog'>): ReactElement {
  const { store } = useAccount();
  const showToast = useToast();
  const dog = useDog(route.params.dogId);
  const [initialDog] = useState(dog);
  const form = useProfileForm(initialDog);
  const contradictionSheet = useSheet();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState } = form;
  const isDeleted = dog.deletedAt !== undefined;
  const isClosing = isSaved || isDeleted;

  // Navigates after the render in which `DiscardGuard` is released. Another device can also delete the dog.
  useEffect(() => {
    if (isClosing) {
      showToast('success', isDeleted ? 'Profile deleted' : 'Profile saved');
      navigation.popTo('Home');
    }
  }, [isClosing, isDeleted, navigation, showToast]);

  function saveProfile(values: ProfileValues): void {
    store.dogs.updateRecord(
      dog.id,
      getProfileChanges(initialDog, toDogProfile(values)),
    );
    setIsSaved(true);
  }

  function handleValid(values: ProfileValues): void {
    const isStartingPointEdited =
      values.onsetTiming !== initialDog.onsetTiming ||
      values.baselineCalmSec !== initialDog.baselineCalmSec;
    if (isStartingPointEdited && isProfileContradictory(values)) {
      contradictionSheet.open();
    } else {
      saveProfile(values);
    }
  }

  // The invalid field can be scrolled out of view, so the toast names it.
  function handleInvalid(errors: FieldErrors<ProfileValues>): void {
    showToast(
      'error',
      errors.name?.message ??
        errors.baselineCalmSec?.message ??
        'Please choose at least one sign.',
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Edit profile" />}
      footer={
        <Button
          label="Save changes"
          onPress={form.handleSubmit(handleValid, handleInvalid)}
        />
      }
      contentStyle={styles.content}
    >
      <BasicsFields control={control} />
      <FormSection
        title="Signs when alone"
        description="Everything you have seen or heard about."
      >
        <SymptomsField control={control} />
      </FormSection>
      <StartingPointSection control={control} dog={dog} />
      <FormSection
        title="Signs for a vet"
        description="These need a vet as well as training. Clear any that no longer apply."
      >
        <RedFlagsField control={control} />
      </FormSection>
      <DeleteDogButton dog={dog} />
      <ProfileContradictionSheet
        control={control}
        controller={contradictionSheet}
        onConfirm={form.handleSubmit(saveProfile)}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isClosing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxxl },
});
