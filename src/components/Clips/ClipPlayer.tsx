import type { Clip } from '@doorstep/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClipUrl } from '../../hooks/clips/useClipUrl';
import { colors, radii, spacing } from '../../theme';
import { Card, Icon, Touchable } from '../ui';
import { PlayerMessage } from './PlayerMessage';
import { VideoPlayer } from './VideoPlayer';

interface Props {
  clip: Clip;
  onRemove(): void;
}

export function ClipPlayer({ clip, onRemove }: Props): ReactElement {
  const { data: url, isError, refetch } = useClipUrl(clip);
  const [failedUrl, setFailedUrl] = useState<string>();

  async function reloadClip(): Promise<void> {
    await refetch();
    setFailedUrl(undefined);
  }

  return (
    <Card style={styles.card}>
      {isError || (url !== undefined && url === failedUrl) ? (
        <PlayerMessage onRetry={reloadClip} />
      ) : (
        <VideoPlayer
          key={url}
          clip={clip}
          url={url}
          onError={() => setFailedUrl(url)}
        />
      )}
      <Touchable
        accessibilityLabel="Remove clip"
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon icon={Trash} size={16} color="onHero" />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  removeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
  },
  removeIcon: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.heroScrim,
  },
});
