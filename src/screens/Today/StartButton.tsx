import type { Dog } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button, Sheet, useSheet } from '../../components/ui';
import { useAccessStatus } from '../../hooks/billing/useEntitlement';
import { usePaidAccess } from '../../hooks/billing/usePaidAccess';
import { OpenFreeSessionSheet } from './OpenFreeSessionSheet';

interface Props {
  dog: Dog;
  isDailyLimitReached: boolean;
}

/** Checks the subscription first, then the daily limit. */
export function StartButton({ dog, isDailyLimitReached }: Props): ReactElement {
  const navigation = useNavigation();
  const hasPaidAccess = usePaidAccess();
  const isFreeSessionOpen = useAccessStatus() === 'freeSessionRunning';
  const freeSessionSheet = useSheet();
  const dailyLimitSheet = useSheet();

  function openReadyScreen(): void {
    navigation.navigate('SessionReady', { dogId: dog.id });
  }

  function handlePress(): void {
    if (!hasPaidAccess) {
      navigation.navigate('Paywall');
    } else if (isDailyLimitReached) {
      dailyLimitSheet.open();
    } else if (isFreeSessionOpen) {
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
          icon={hasPaidAccess ? Play : Lock}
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
