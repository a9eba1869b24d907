import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, spacing } from '../../theme';
import { Button, Column, Icon, Text } from '../ui';

/** Replaces the player when the clip cannot be loaded. */
export function PlayerMessage({ onRetry }: { onRetry(): void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Column gap="md" align="center" justify="center" style={styles.message}>
      <Icon
        icon={isOnline ? VideoOff : WifiOff}
        size={28}
        color="onHeroSecondary"
      />
      <Text color="onHero" align="center">
        {isOnline
          ? 'We couldn’t play this clip.'
          : 'Playing this clip needs a connection.'}
      </Text>
      <Button
        label="Try again"
        variant="heroSecondary"
        size="small"
        onPress={onRetry}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  message: {
    minHeight: 190,
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.primary,
  },
});
