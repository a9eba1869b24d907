import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/ui';
import { spacing } from '../../theme';

export function LockedNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.notice}>
      <Banner
        tone="mild"
        icon={Lock}
        message="Replies need a subscription. Vet advice is free."
        action={{
          label: 'See subscriptions',
          onPress: () => navigation.navigate('Paywall'),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
