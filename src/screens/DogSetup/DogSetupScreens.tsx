import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useProfileForm } from '../../components/Dog/profile/profileForm';
import { DiscardGuard, IconButton } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import type { StackScreenProps } from '../../navigators/routes';
import { useServices } from '../../services/Services';
import { createDog } from '../../store/dogActions';
import { DogSetupWizard, type SetupResult } from './DogSetupWizard';

/** Storing the dog replaces this screen with the tabs. */
export function FirstDogScreen(): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { store } = useAccount();
  const form = useProfileForm();

  function completeSetup({ profile, hasSpreadsheet }: SetupResult): void {
    const dog = createDog(store, profile, clock.getNow());
    if (hasSpreadsheet) {
      navigation.navigate('ImportHistory', { dogId: dog.id });
    }
  }

  const accountButton = (
    <IconButton
      icon={UserRound}
      accessibilityLabel="Your account"
      onPress={() => navigation.navigate('Account')}
    />
  );
  return (
    <DogSetupWizard
      form={form}
      exitButton={accountButton}
      onComplete={completeSetup}
    />
  );
}

export function AddDogScreen({
  navigation,
}: StackScreenProps<'AddDog'>): ReactElement {
  const { clock } = useServices();
  const { store } = useAccount();
  const form = useProfileForm();
  const [savedSetup, setSavedSetup] = useState<{
    dogId: string;
    hasSpreadsheet: boolean;
  }>();

  // Navigates after the render in which `DiscardGuard` is released.
  useEffect(() => {
    if (savedSetup) {
      navigation.popTo('Home', { screen: 'Today' });
    }
    if (savedSetup?.hasSpreadsheet) {
      navigation.navigate('ImportHistory', { dogId: savedSetup.dogId });
    }
  }, [navigation, savedSetup]);

  function completeSetup({ profile, hasSpreadsheet }: SetupResult): void {
    setSavedSetup({
      dogId: createDog(store, profile, clock.getNow()).id,
      hasSpreadsheet,
    });
  }

  return (
    <>
      <DogSetupWizard
        form={form}
        exitButton={
          <IconButton
            icon={X}
            accessibilityLabel="Close"
            onPress={navigation.goBack}
          />
        }
        onComplete={completeSetup}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !savedSetup} />
    </>
  );
}
