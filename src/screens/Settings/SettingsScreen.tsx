import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AccountSection } from '../../components/Account/AccountSection';
import { SupportSection } from '../../components/Audience/SupportSection';
import { SubscriptionSection } from '../../components/Billing/SubscriptionSection';
import { HistorySection } from '../../components/History/HistorySection';
import { ReminderRow } from '../../components/Reminders/ReminderRow';
import { ListGroup, ListRow, Row, Screen, Text } from '../../components/ui';
import { useActiveDog } from '../../hooks/useActiveDog';
import { sizes, spacing } from '../../theme';
import { DogsSection } from './DogsSection';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const dog = useActiveDog();
  const header = (
    <Row style={styles.header}>
      <Text role="heading" variant="title">
        Settings
      </Text>
    </Row>
  );
  return (
    <Screen edges={['top']} header={header} contentStyle={styles.content}>
      <DogsSection />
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
      <ListGroup title="About Doorstep">
        <ListRow
          icon={FileText}
          title="Terms of Use"
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy Policy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <AccountSection />
      <Text variant="caption" color="textSecondary" align="center">
        Doorstep is training guidance, not a substitute for your vet.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  content: { gap: spacing.lg, paddingTop: 0 },
});
