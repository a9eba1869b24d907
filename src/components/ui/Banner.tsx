import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  icon: IconComponent;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  icon,
  tone = 'info',
  action,
}: Props): ReactElement {
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'distressed' ? message : undefined);
  return (
    <Row style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={16} color={foreground} />
      <Row isFlexible isWrapping style={styles.content}>
        <Text variant="caption" color={foreground} style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextLink
            label={action.label}
            color={foreground}
            onPress={action.onPress}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  content: { rowGap: 0 },
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: spacing.sm },
});
