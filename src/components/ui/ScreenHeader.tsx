import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

const LEADING_ACTIONS = {
  back: { icon: ChevronLeft, accessibilityLabel: 'Back' },
  close: { icon: X, accessibilityLabel: 'Close' },
};

interface Props {
  title?: string;
  leadingAction?: keyof typeof LEADING_ACTIONS;
  /** Defaults to going back. */
  onLeadingPress?(): void;
  trailing?: ReactNode;
  color?: ColorName;
}

export function ScreenHeader({
  title,
  leadingAction = 'back',
  onLeadingPress,
  trailing,
  color,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        {...LEADING_ACTIONS[leadingAction]}
        color={color}
        onPress={onLeadingPress ?? navigation.goBack}
      />
      <Text
        role="heading"
        variant="cardTitle"
        color={color}
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xs },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
