import Cable from 'lucide-react-native/icons/cable';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactElement } from 'react';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
} from '../../src/components/ui';
import { colors, spacing } from '../../src/theme';
import { DEV_SERVER_URL } from '../addresses';

interface Props {
  reason: string;
  onRetry(): void;
}

export function StackUnreachableScreen({
  reason,
  onRetry,
}: Props): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="dark-content" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          pose="sleeping"
          title="The dev stack is unreachable"
          description={`${DEV_SERVER_URL}\n${reason}`}
        >
          <ListGroup>
            <ListRow
              icon={Terminal}
              title="Start the stack"
              subtitle="Run “npm run dev” on your computer."
            />
            <ListRow
              icon={Cable}
              title="On Android, forward its ports"
              subtitle="Run “npm run android” again after you reconnect the phone or restart the emulator."
            />
            <ListRow
              icon={Smartphone}
              title="On iOS, use the Simulator"
              subtitle="An iPhone can’t reach your computer’s loopback address."
            />
          </ListGroup>
        </EmptyState>
      </ScrollView>
      <Button label="Try again" onPress={onRetry} style={styles.retry} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
  retry: { margin: spacing.gutter },
});
