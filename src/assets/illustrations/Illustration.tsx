import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

export interface IllustrationProps {
  width: number;
}

interface Props extends IllustrationProps {
  viewBox: [x: number, y: number, width: number, height: number];
  children: ReactNode;
}

/** Decorative, so it is hidden from screen readers. */
export function Illustration({
  width,
  viewBox,
  children,
}: Props): ReactElement {
  const [, , viewBoxWidth, viewBoxHeight] = viewBox;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * viewBoxHeight) / viewBoxWidth}
        viewBox={viewBox.join(' ')}
      >
        {children}
      </Svg>
    </View>
  );
}
