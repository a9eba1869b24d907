import { formatTimer, toRecordedSec } from '@doorstep/core';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pencil from 'lucide-react-native/icons/pencil';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row, Text, Touchable } from '../../components/ui';
import { useClockValue } from '../../hooks/useClockValue';
import { colors, radii, spacing } from '../../theme';

interface Props {
  deviceName: string;
  isLinked: boolean;
  /** Undefined unless the camera is recording. */
  recordingStartedAt: number | undefined;
  hasCameraError: boolean;
  onRename(): void;
  onSwitchCamera(): void;
  /** The camera's preview. */
  children: ReactNode;
}

function RecordingBadge({ startedAt }: { startedAt: number }): ReactElement {
  const elapsedSec = useClockValue(now => toRecordedSec(now - startedAt));
  return (
    <Row style={[styles.badge, styles.corner]}>
      <Icon icon={CircleDot} size={14} color="heroAlert" strokeWidth={3} />
      <Text variant="label" color="onHero" style={styles.timer}>
        {formatTimer(elapsedSec)}
      </Text>
    </Row>
  );
}

export function Viewfinder({
  deviceName,
  isLinked,
  recordingStartedAt,
  hasCameraError,
  onRename,
  onSwitchCamera,
  children,
}: Props): ReactElement {
  const label = isLinked ? `Linked as ${deviceName}` : deviceName;
  return (
    <View style={styles.viewfinder}>
      {children}
      <Touchable
        accessibilityLabel={`${label}. Rename`}
        onPress={onRename}
        style={styles.nameButton}
      >
        <Row style={styles.badge}>
          <Icon
            icon={isLinked ? Wifi : WifiOff}
            size={14}
            color={isLinked ? 'heroPositive' : 'accent'}
          />
          <Text variant="label" color="onHero">
            {label}
          </Text>
          <Icon icon={Pencil} size={12} color="onHeroSecondary" />
        </Row>
      </Touchable>
      {hasCameraError && (
        <Row justify="center">
          <Icon icon={CameraOff} size={48} color="accent" />
        </Row>
      )}
      {recordingStartedAt === undefined ? (
        <IconButton
          icon={SwitchCamera}
          color="onHero"
          accessibilityLabel="Switch camera"
          onPress={onSwitchCamera}
          style={[styles.switchButton, styles.corner]}
        />
      ) : (
        <RecordingBadge startedAt={recordingStartedAt} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 220,
    justifyContent: 'space-between',
    borderRadius: radii.hero,
    backgroundColor: colors.heroFill,
    overflow: 'hidden',
  },
  nameButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: spacing.md,
  },
  badge: {
    minHeight: 28,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.hero,
    backgroundColor: colors.heroScrim,
  },
  corner: { alignSelf: 'flex-end', margin: spacing.md },
  switchButton: {
    borderRadius: radii.round,
    backgroundColor: colors.heroScrim,
  },
  timer: { fontVariant: ['tabular-nums'] },
});
