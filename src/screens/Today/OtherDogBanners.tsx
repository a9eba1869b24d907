import type { Dog } from '@doorstep/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDayStatus } from '../../hooks/useDayStatus';
import { useDogs } from '../../hooks/useRecords';
import { setActiveDog } from '../../store/dogActions';

function OpenSessionBanner({ dog }: { dog: Dog }): ReactElement | null {
  const { store } = useAccount();
  const { runningSession, unloggedSession } = useDayStatus(dog.id);
  if (!runningSession && !unloggedSession) {
    return null;
  }
  return (
    <Banner
      icon={runningSession ? Timer : NotebookPen}
      message={`${dog.name}’s session ${runningSession ? 'is still running' : 'needs its log'}.`}
      action={{ label: 'Switch', onPress: () => setActiveDog(store, dog.id) }}
    />
  );
}

/** Renders a banner for each other dog with a running or unlogged session. */
export function OtherDogBanners({
  activeDogId,
}: {
  activeDogId: string;
}): ReactElement[] {
  return useDogs()
    .filter(dog => dog.id !== activeDogId)
    .map(dog => <OpenSessionBanner key={dog.id} dog={dog} />);
}
