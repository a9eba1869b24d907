import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Pill({ label, tone = 'info', icon }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap="xs"
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: 28,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.hero,
  },
});
