import type { Dog, Session } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { DogSitting } from '../../assets/illustrations/DogSitting';
import {
  Button,
  ConfirmSheet,
  Row,
  Text,
  TitledCard,
  useSheet,
} from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../services/Services';
import { dismissSessionLog } from '../../store/sessionActions';
import { StatusCard } from './StatusCard';

interface Props {
  dog: Dog;
  session: Session;
}

function LogActions({
  session,
  isOnHero,
}: {
  session: Session;
  isOnHero: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { store } = useAccount();
  const skipSheet = useSheet();
  return (
    <>
      <Button
        label="Log how it went"
        variant={isOnHero ? 'heroPrimary' : 'primary'}
        size={isOnHero ? 'regular' : 'small'}
        onPress={() =>
          navigation.navigate('LogResult', { sessionId: session.id })
        }
      />
      <Button
        label="I don’t remember"
        variant={isOnHero ? 'heroSecondary' : 'secondary'}
        size="small"
        onPress={skipSheet.open}
      />
      <ConfirmSheet
        controller={skipSheet}
        title="Skip this log?"
        description="That’s better than guessing. The plan stays exactly as it is."
        confirmLabel="Skip the log"
        onConfirm={() => dismissSessionLog(store, session.id, clock.getNow())}
      />
    </>
  );
}

export function AwaitingLogCard({ dog, session }: Props): ReactElement {
  return (
    <StatusCard
      illustration={<DogSitting width={96} />}
      title="One thing left: the log"
      description={`Tell us how ${dog.name} did, and tomorrow’s plan will follow from it.`}
    >
      <LogActions session={session} isOnHero />
    </StatusCard>
  );
}

export function EarlierLogCard({ dog, session }: Props): ReactElement {
  return (
    <TitledCard
      icon={NotebookPen}
      tone="mild"
      title="A session is missing its log"
    >
      <Text color="textSecondary">
        How did {dog.name} do on {formatDate(session.date, 'full')}?
      </Text>
      <Row isWrapping>
        <LogActions session={session} isOnHero={false} />
      </Row>
    </TitledCard>
  );
}
