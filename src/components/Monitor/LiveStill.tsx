import { formatDuration, toRecordedSec } from '@doorstep/core';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useLatestStill } from '../../hooks/monitor/useLatestStill';
import { useClockValue } from '../../hooks/useClockValue';
import type { MonitorAssignment } from '../../monitor/owner/assignments';
import { colors, radii, spacing } from '../../theme';
import {
  Button,
  Column,
  Icon,
  Row,
  Sheet,
  Text,
  Touchable,
  useSheet,
} from '../ui';

interface Props {
  assignment: MonitorAssignment;
  /** False until the monitor has confirmed the command. */
  isRecording: boolean;
}

export function LiveStill({ assignment, isRecording }: Props): ReactElement {
  const { clipId, deviceName } = assignment;
  const still = useLatestStill(clipId);
  const sheet = useSheet();
  const status = useClockValue(now => {
    if (!still) {
      return isRecording ? 'Recording' : 'Starting the camera…';
    }
    const ageSec = toRecordedSec(now - still.receivedAt);
    return `Recording · ${formatDuration(ageSec)} ago`;
  });

  return (
    <View>
      <Touchable
        accessibilityLabel={`Enlarge the picture from ${deviceName}`}
        aria-valuetext={status}
        disabled={!still}
        onPress={sheet.open}
        style={styles.card}
      >
        <View style={styles.thumbnail}>
          {still ? (
            <Image
              testID="monitor-still"
              source={{ uri: still.uri }}
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <ActivityIndicator color={colors.onHeroSecondary} />
          )}
        </View>
        <Column isFlexible>
          <Text variant="bodyBold" color="onHero">
            {deviceName}
          </Text>
          <Row gap="xs">
            {isRecording && <View style={styles.recordingDot} />}
            <Text variant="caption" color="onHeroSecondary">
              {status}
            </Text>
          </Row>
        </Column>
        {still && <Icon icon={Maximize2} size={18} color="onHero" />}
      </Touchable>
      <Sheet controller={sheet} title={deviceName} description={status}>
        <Image
          accessible
          aria-label={`The latest picture from ${deviceName}`}
          source={{ uri: still?.uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={styles.enlargedStill}
        />
        <Button label="Back to the timer" onPress={() => sheet.close()} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.heroFill,
  },
  thumbnail: {
    width: '32%',
    aspectRatio: 3 / 2,
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.heroFill,
    overflow: 'hidden',
  },
  recordingDot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.heroAlert,
  },
  enlargedStill: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
});
