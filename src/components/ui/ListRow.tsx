import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type ColorName, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { SelectionMark } from './SelectionMark';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this font scale, `value` and `trailing` move below the text, so that no word has to break. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.5;

interface Props {
  title: string;
  subtitle?: string;
  /** A short current value, shown at the end of the row. */
  value?: string;
  titleColor?: ColorName;
  icon?: IconComponent;
  tone?: Tone;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** Makes the row a checkbox or a radio button. */
  selection?: { role: 'checkbox' | 'radio'; isSelected: boolean };
  /** Defaults to `title`, `subtitle` and `value`. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  titleColor,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  selection,
  accessibilityLabel,
}: Props): ReactElement {
  const isStacked = PixelRatio.getFontScale() > MAX_SINGLE_LINE_FONT_SCALE;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Row isFlexible isWrapping>
        <View style={[styles.text, isStacked && styles.stackedText]}>
          <Text variant="bodyBold" color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="textSecondary">{value}</Text>}
        {trailing}
      </Row>
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={
        accessibilityLabel ??
        [title, subtitle, value].filter(Boolean).join(', ')
      }
      role={selection?.role}
      aria-checked={selection?.isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {selection ? (
        <SelectionMark isSelected={selection.isSelected} />
      ) : (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  stackedText: { flexBasis: '100%' },
});
