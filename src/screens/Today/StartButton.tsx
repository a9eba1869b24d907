import type { Dog } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button, Sheet, useSheet } from '../../components/ui';
import { useCanStartSession } from '../../hooks/billing/usePaidAccess';

interface Props {
  dog: Dog;
  isDailyLimitReached: boolean;
}

/** Checks the subscription first, then the daily limit. */
export function StartButton({ dog, isDailyLimitReached }: Props): ReactElement {
  const navigation = useNavigation();
  const canStartSession = useCanStartSession();
  const dailyLimitSheet = useSheet();

  function handlePress(): void {
    if (!canStartSession) {
      navigation.navigate('Paywall');
    } else if (isDailyLimitReached) {
      dailyLimitSheet.open();
    } else {
      navigation.navigate('SessionReady', { dogId: dog.id });
    }
  }

  if (!isDailyLimitReached) {
    return (
      <Button
        label="Start session"
        variant="heroPrimary"
        icon={canStartSession ? Play : Lock}
        onPress={handlePress}
      />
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
