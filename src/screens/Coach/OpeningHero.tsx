import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DogSitting } from '../../assets/illustrations/DogSitting';
import { DogSwitcher } from '../../components/Dog/DogSwitcher';
import { Column, Pill, Row, Text } from '../../components/ui';
import { maxFontScales, sizes, spacing } from '../../theme';

const ILLUSTRATION_WIDTH_FRACTION = 0.32;
/** The longest name that fits beside the illustration in the unscaled title font. */
const MAX_INLINE_NAME_LENGTH = 10;

interface Props {
  dogName: string;
  sessionCount: number;
}

function formatGreeting({ dogName, sessionCount }: Props): string {
  if (sessionCount === 0) {
    return `I’m here for you and ${dogName}.`;
  }
  return sessionCount === 1
    ? `I’ve read ${dogName}’s first session.`
    : `I’ve read ${dogName}’s ${sessionCount}\u00A0sessions.`;
}

export function OpeningHero(props: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const nameLength = props.dogName.length;
  const isGreetingInline =
    nameLength * Math.min(fontScale, maxFontScales.title) <=
    MAX_INLINE_NAME_LENGTH;
  const greeting = (
    <Text
      role="heading"
      variant={nameLength > MAX_INLINE_NAME_LENGTH ? 'heading' : 'title'}
      maxFontSizeMultiplier={maxFontScales.title}
      color="onHero"
    >
      {formatGreeting(props)}
    </Text>
  );

  return (
    <View style={styles.hero}>
      <Row justify="space-between" style={styles.topRow}>
        <Pill tone="hero" icon={Sparkles} label="Coach" />
        <DogSwitcher variant="compactOnHero" />
      </Row>
      {!isGreetingInline && <View style={styles.fullWidth}>{greeting}</View>}
      <Row gap="xs" align="flex-end">
        <Column
          isFlexible
          gap="xs"
          style={isGreetingInline ? styles.inline : styles.belowGreeting}
        >
          {isGreetingInline && greeting}
          <Text color="onHeroSecondary">Ask me anything, at any hour.</Text>
        </Column>
        <View style={styles.illustration}>
          <DogSitting width={width * ILLUSTRATION_WIDTH_FRACTION} />
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.sm, paddingLeft: spacing.xl, overflow: 'hidden' },
  topRow: { minHeight: sizes.touchTarget, paddingRight: spacing.gutter },
  fullWidth: { paddingTop: spacing.md, paddingRight: spacing.gutter },
  inline: { paddingVertical: spacing.xxl },
  belowGreeting: {
    alignSelf: 'flex-start',
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  // The hero's bottom edge crops the paws.
  illustration: { marginBottom: -spacing.xxl, marginRight: spacing.xs },
});
