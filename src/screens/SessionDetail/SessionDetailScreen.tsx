import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { AttachVideoRow } from '../../components/Clips/AttachVideoRow';
import { ClipCard } from '../../components/Clips/ClipCard';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useSessionClip } from '../../hooks/clips/useClip';
import { useIsSessionSynced } from '../../hooks/progress/useIsSessionSynced';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useDog, useSession } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigators/routes';
import { setActiveDog } from '../../store/dogActions';
import { CueList } from './CueList';
import { DeleteSessionButton } from './DeleteSessionButton';
import { LogRows } from './LogRows';
import { NearbySessionsCard } from './NearbySessionsCard';
import { ResultCard } from './ResultCard';

const COACH_QUESTION = 'What happened in this session?';

export function SessionDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const { store } = useAccount();
  const session = useSession(sessionId);
  const dog = useDog(session.dogId);
  const hasClip = useSessionClip(session) !== undefined;
  const isSynced = useIsSessionSynced(sessionId);
  const currentYear = useCurrentDate().slice(0, 4);
  const title = formatDate(
    session.date,
    session.date.startsWith(currentYear) ? 'full' : 'withYear',
  );
  const isLogged = session.outcome !== undefined;
  const isRemoved =
    session.deletedAt !== undefined ||
    session.status === 'abandoned' ||
    dog.deletedAt !== undefined;

  function openLogForm(): void {
    navigation.navigate('LogResult', { sessionId });
  }

  function askCoach(): void {
    // The coach answers for the active dog, which another device can have changed.
    setActiveDog(store, dog.id);
    navigation.popTo('Home', {
      screen: 'Coach',
      params: { question: COACH_QUESTION, sessionId },
    });
  }

  if (isRemoved) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <EmptyState
          pose="sleeping"
          title="This session was deleted"
          description={`It’s no longer part of ${dog.name}’s history or plan, on any of your phones.`}
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const editButton = (
    <Button label="Edit" variant="plain" size="small" onPress={openLogForm} />
  );
  const footer = (
    <>
      {isLogged ? (
        <Button
          label="Ask the coach about this"
          variant="secondary"
          icon={Sparkles}
          onPress={askCoach}
        />
      ) : (
        <Button label="Log how it went" onPress={openLogForm} />
      )}
      <DeleteSessionButton dog={dog} session={session} />
    </>
  );

  // The key scrolls to the top, where a video that was just attached appears.
  return (
    <Screen
      key={String(hasClip)}
      header={<ScreenHeader title={title} trailing={isLogged && editButton} />}
      footer={footer}
    >
      <ClipCard session={session} />
      <ResultCard session={session} />
      <LogRows dog={dog} session={session} />
      {session.type === 'predeparture' && <CueList session={session} />}
      {!hasClip && <AttachVideoRow session={session} />}
      <NearbySessionsCard dog={dog} sessionId={sessionId} />
      {!isSynced && (
        <Banner
          tone="neutral"
          icon={CloudOff}
          message="Saved on this phone, and not synced yet."
        />
      )}
    </Screen>
  );
}
