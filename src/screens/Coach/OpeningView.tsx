import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DogSitting } from '../../assets/illustrations/DogSitting';
import { DogSwitcher } from '../../components/Dog/DogSwitcher';
import { Column, HeroBackground, Pill, Row, Text } from '../../components/ui';
import { colors, maxFontScales, sizes, spacing } from '../../theme';
import { Disclaimer } from './Disclaimer';
import { Suggestions, type SuggestionProps } from './Suggestions';

const ILLUSTRATION_WIDTH_FRACTION = 0.32;
const MAX_TITLE_NAME_LENGTH = 10;

function getGreeting(dogName: string, sessionCount: number): string {
  if (sessionCount === 0) {
    return `I’m here for you and ${dogName}.`;
  }
  return sessionCount === 1
    ? `I’ve read ${dogName}’s first session.`
    : `I’ve read ${dogName}’s ${sessionCount}\u00A0sessions.`;
}

/** The tab before the first question. */
export function OpeningView(props: SuggestionProps): ReactElement {
  const { dog, insights } = props;
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const hasLongName = dog.name.length > MAX_TITLE_NAME_LENGTH;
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
        <View style={styles.hero}>
          <Row justify="space-between" style={styles.topRow}>
            <Pill tone="hero" icon={Sparkles} label="Coach" />
            <DogSwitcher variant="compactOnHero" />
          </Row>
          <Row gap="xs" align="flex-end">
            <Column isFlexible gap="xs" style={styles.greeting}>
              <Text
                role="heading"
                variant={hasLongName ? 'heading' : 'title'}
                maxFontSizeMultiplier={maxFontScales.title}
                color="onHero"
              >
                {getGreeting(dog.name, insights.totals.sessionCount)}
              </Text>
              <Text color="onHeroSecondary">Ask me anything, at any hour.</Text>
            </Column>
            <View style={styles.illustration}>
              <DogSitting width={window.width * ILLUSTRATION_WIDTH_FRACTION} />
            </View>
          </Row>
        </View>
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
  hero: { paddingTop: spacing.sm, paddingLeft: spacing.xl, overflow: 'hidden' },
  topRow: { minHeight: sizes.touchTarget, paddingRight: spacing.gutter },
  greeting: { paddingVertical: spacing.xxl },
  // The hero's bottom edge crops the paws.
  illustration: { marginBottom: -spacing.xxl, marginRight: spacing.xs },
  suggestions: {
    flexGrow: 1,
    padding: spacing.gutter,
    backgroundColor: colors.page,
  },
});
