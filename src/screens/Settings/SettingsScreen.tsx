// PLACEHOLDER
import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { AccountSection } from '../../components/Account/AccountSection';
import { SupportSection } from '../../components/Audience/SupportSection';
import { SubscriptionSection } from '../../components/Billing/SubscriptionSection';
import { HistorySection } from '../../components/History/HistorySection';
import { ReminderRow } from '../../components/Reminders/ReminderRow';
import { ListGroup, ListRow, Screen, Text } from '../../components/ui';
import { useActiveDog } from '../../hooks/useActiveDog';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const dog = useActiveDog();
  return (
    <Screen edges={['top']}>
      <Text role="heading" variant="title">
        Settings
      </Text>
      <ListGroup title="Training">
        <ReminderRow />
        <ListRow
          icon={Video}
          title="Use this phone as a monitor"
          onPress={() => navigation.navigate('MonitorMode')}
        />
      </ListGroup>
      <HistorySection dog={dog} />
      <SupportSection dog={dog} />
      <SubscriptionSection />
      <AccountSection />
    </Screen>
  );
}
