import type Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '../../theme';

export type IconComponent = typeof Check;

interface Props {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

function UnmemoizedIcon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

export const Icon = memo(UnmemoizedIcon);
