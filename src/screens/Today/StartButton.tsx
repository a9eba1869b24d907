import type { Dog } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button, Sheet, useSheet } from '../../components/ui';
import { useStartRefusal } from '../../hooks/useStartRefusal';
import { OpenFreeSessionSheet } from './OpenFreeSessionSheet';

interface Props {
  dog: Dog;
  isDailyLimitReached: boolean;
}

export function StartButton({ dog, isDailyLimitReached }: Props): ReactElement {
  const navigation = useNavigation();
  const refusal = useStartRefusal(dog);
  const freeSessionSheet = useSheet();
  const dailyLimitSheet = useSheet();

  function openReadyScreen(): void {
    navigation.navigate('SessionReady', { dogId: dog.id });
  }

  function handlePress(): void {
    if (refusal === 'subscriptionRequired') {
      navigation.navigate('Paywall');
    } else if (refusal === 'dailyLimitReached') {
      dailyLimitSheet.open();
    } else if (refusal === 'freeSessionRunning') {
      freeSessionSheet.open();
    } else {
      openReadyScreen();
    }
  }

  if (!isDailyLimitReached) {
    return (
      <>
        <Button
          label="Start session"
          variant="heroPrimary"
          icon={refusal === 'subscriptionRequired' ? Lock : Play}
          onPress={handlePress}
        />
        <OpenFreeSessionSheet
          controller={freeSessionSheet}
          onDiscard={openReadyScreen}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label="Start session"
        variant="secondary"
        size="small"
        onPress={handlePress}
      />
      <Sheet
        controller={dailyLimitSheet}
        icon={Moon}
        title="One session a day"
        description={`${dog.name} has done today’s work, and rest is when it sinks in. The next session opens tomorrow.`}
      >
        <Button label="Got it" onPress={() => dailyLimitSheet.close()} />
      </Sheet>
    </>
  );
}
