import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, HeroBackground } from '../../components/ui';
import { colors, spacing } from '../../theme';
import { Disclaimer } from './Disclaimer';
import { OpeningHero } from './OpeningHero';
import { Suggestions, type SuggestionProps } from './Suggestions';

/** The tab before the first question. */
export function OpeningView(props: SuggestionProps): ReactElement {
  const { dog, insights } = props;
  const insets = useSafeAreaInsets();
  return (
    <Column isFlexible style={[styles.container, { paddingTop: insets.top }]}>
      {/* Fixed, so that the status bar stays on navy while the content scrolls. */}
      <View style={styles.backdrop}>
        <HeroBackground />
      </View>
      <ScrollView
        bounces={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <OpeningHero
          dogName={dog.name}
          sessionCount={insights.totals.sessionCount}
        />
        <Disclaimer />
        <Column gap="md" style={styles.suggestions}>
          <Suggestions {...props} />
        </Column>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.heroEnd, overflow: 'hidden' },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  content: { flexGrow: 1 },
  suggestions: {
    flexGrow: 1,
    padding: spacing.gutter,
    backgroundColor: colors.page,
  },
});
