import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Screen, ScreenHeader } from '../../components/ui';
import { colors, spacing } from '../../theme';
import { PaywallHero } from './PaywallHero';

interface Props {
  footer: ReactNode;
  children: ReactNode;
}

/** The hero scrolls under a close bar, which then turns opaque to keep the status bar legible. */
export function PaywallLayout({ footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen
      edges={['bottom']}
      statusBarStyle="light-content"
      isScrollable={false}
      footer={footer}
    >
      <View
        style={[
          styles.closeBar,
          isScrolled && styles.opaque,
          { paddingTop: insets.top },
        ]}
      >
        <ScreenHeader leadingAction="close" color="onHero" />
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)
        }
      >
        <PaywallHero />
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeBar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaque: { backgroundColor: colors.heroEnd },
  content: { padding: spacing.gutter },
});
