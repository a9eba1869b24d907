import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

function UnmemoizedIconTile({
  icon,
  tone = 'info',
  size = 36,
  isRound = false,
}: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

export const IconTile = memo(UnmemoizedIconTile);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  round: { borderRadius: radii.round },
});
