import { SESSION_TYPE_LABELS, type Dog, type Session } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { DogSitting } from '../../assets/illustrations/DogSitting';
import { formatTarget } from '../../components/Session/formatTarget';
import { Button } from '../../components/ui';
import { useSessionRuns } from '../../hooks/useSessionSnapshot';
import { StatusCard } from './StatusCard';

export function RunningCard({
  dog,
  session,
}: {
  dog: Dog;
  session: Session;
}): ReactElement {
  const navigation = useNavigation();
  const isOnThisDevice = useSessionRuns().has(session.id);
  const hint = isOnThisDevice
    ? 'Pick up right where you left off.'
    : 'It was started on another phone.';
  return (
    <StatusCard
      illustration={<DogSitting width={96} />}
      title={`${dog.name}’s session is running`}
      description={`${SESSION_TYPE_LABELS[session.type]} · ${formatTarget(session)}. ${hint}`}
    >
      {isOnThisDevice ? (
        <Button
          label="Resume session"
          variant="heroPrimary"
          icon={Play}
          onPress={() =>
            navigation.navigate('SessionRunner', { sessionId: session.id })
          }
        />
      ) : (
        <>
          <Button
            label="Use this phone as a monitor"
            variant="heroSecondary"
            onPress={() => navigation.navigate('MonitorMode')}
          />
          <Button
            label="Log it here instead"
            variant="heroSecondary"
            onPress={() =>
              navigation.navigate('LogResult', { sessionId: session.id })
            }
          />
        </>
      )}
    </StatusCard>
  );
}
