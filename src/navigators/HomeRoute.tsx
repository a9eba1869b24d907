import type { ReactElement } from 'react';
import { DogPaletteProvider } from '../components/Dog/DogPaletteProvider';
import { ActiveDogContext, useOptionalActiveDog } from '../hooks/useActiveDog';
import { useUser } from '../hooks/useRecords';
import { RestoringScreen } from '../screens/Account/RestoringScreen';
import { FirstDogScreen } from '../screens/DogSetup/DogSetupScreens';
import { TabNavigator } from './TabNavigator';

export function HomeRoute(): ReactElement {
  const user = useUser();
  const activeDog = useOptionalActiveDog();

  if (!user) {
    return <RestoringScreen />;
  }
  if (!activeDog) {
    return <FirstDogScreen />;
  }
  return (
    <ActiveDogContext value={activeDog}>
      <DogPaletteProvider dogId={activeDog.id}>
        <TabNavigator />
      </DogPaletteProvider>
    </ActiveDogContext>
  );
}
