import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useActiveDog } from '../../hooks/useActiveDog';
import { useDogs } from '../../hooks/useRecords';
import { colors, radii, sizes, spacing } from '../../theme';
import { Column, Icon, Row, Text, Touchable, useSheet } from '../ui';
import { DogAvatar } from './DogAvatar';
import { DogSwitcherSheet } from './DogSwitcherSheet';

const COMPACT_AVATAR_SIZE = 28;
/** Below this window width divided by the font scale, the name needs the avatar's space. */
const MIN_AVATAR_WINDOW_WIDTH = 340;

interface Props {
  /** The compact variants render nothing while the account has one dog. */
  variant: 'header' | 'compact' | 'compactOnHero';
  /** Shown above the name. */
  caption?: string;
}

export function DogSwitcher({ variant, caption }: Props): ReactElement | null {
  const dog = useActiveDog();
  const dogCount = useDogs().length;
  const sheet = useSheet();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = width / fontScale >= MIN_AVATAR_WINDOW_WIDTH;
  const isCompact = variant !== 'header';
  const isOnHero = variant === 'compactOnHero';
  const color = isOnHero ? 'onHero' : 'text';
  if (isCompact && dogCount === 1) {
    return null;
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${dog.name}, switch dog`}
        onPress={sheet.open}
        style={[
          styles.control,
          isCompact ? styles.compact : styles.header,
          isCompact && !hasAvatar && styles.compactWithoutAvatar,
          isOnHero && styles.onHero,
        ]}
      >
        {hasAvatar && (
          <DogAvatar size={isCompact ? COMPACT_AVATAR_SIZE : undefined} />
        )}
        <Column style={styles.text}>
          {caption !== undefined && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
          <Row gap="xs">
            <Text
              variant={isCompact ? 'control' : 'heading'}
              color={color}
              numberOfLines={1}
            >
              {dog.name}
            </Text>
            <Icon icon={ChevronDown} size={18} color={color} />
          </Row>
        </Column>
      </Touchable>
      <DogSwitcherSheet controller={sheet} />
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  // The fixed basis truncates a long name instead of wrapping the next sibling.
  header: { flexGrow: 1, flexBasis: '52%' },
  compact: {
    maxWidth: 160,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  compactWithoutAvatar: { paddingLeft: spacing.lg },
  onHero: { borderColor: colors.transparent, backgroundColor: colors.heroFill },
  text: { flexShrink: 1 },
});
