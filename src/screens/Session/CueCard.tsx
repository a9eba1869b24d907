import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FadeIn,
  HeroCard,
  Icon,
  Row,
  Text,
  type IconComponent,
} from '../../components/ui';
import { colors, radii, spacing } from '../../theme';

interface Props {
  icon: IconComponent;
  title: ReactNode;
  instruction: string;
  repetition: number;
  repetitionCount: number;
}

export function CueCard({
  icon,
  title,
  instruction,
  repetition,
  repetitionCount,
}: Props): ReactElement {
  return (
    <HeroCard style={styles.card}>
      <FadeIn style={styles.cue}>
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={48} color="accent" strokeWidth={1.6} />
        </View>
        <Text
          role="heading"
          variant="title"
          color="onHero"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="onHeroSecondary" align="center">
          {instruction}
        </Text>
      </FadeIn>
      <Row aria-hidden gap="xs" justify="center">
        {Array.from({ length: repetitionCount }, (_, index) => {
          const isDone = index + 1 < repetition;
          return (
            <View
              key={index}
              style={[
                styles.dot,
                index < repetition && styles.reachedDot,
                isDone && styles.doneDot,
              ]}
            >
              {isDone && <Icon icon={Check} size={14} strokeWidth={3} />}
            </View>
          );
        })}
      </Row>
      <Text variant="caption" color="onHeroSecondary" align="center">
        Repetition {repetition} of {repetitionCount}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  cue: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  iconCircle: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.heroFill,
  },
  title: { fontVariant: ['tabular-nums'] },
  dot: {
    flexShrink: 1,
    width: 28,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.heroBorder,
  },
  reachedDot: { borderColor: colors.accent },
  doneDot: { backgroundColor: colors.accent },
});
