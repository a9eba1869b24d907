import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, type IconComponent } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../theme';

interface Props {
  icon: IconComponent;
  message: string;
  trailing?: ReactNode;
}

export function MonitorNote({ icon, message, trailing }: Props): ReactElement {
  return (
    <Row style={styles.note}>
      <Icon icon={icon} color="accent" />
      <Row isFlexible isWrapping style={styles.content}>
        <Text color="onHero" style={styles.message}>
          {message}
        </Text>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.heroFill,
  },
  content: { rowGap: 0 },
  message: { flexGrow: 1, flexBasis: '73%', paddingVertical: spacing.sm },
});
