import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { Illustration, type IllustrationProps } from './Illustration';

export function Logo({ width }: IllustrationProps): ReactElement {
  return (
    <Illustration width={width} viewBox={[0, 0, 64, 64]}>
      <Path
        d="M27.5 6.7a7 7 0 0 1 9 0l19 16A7 7 0 0 1 58 28v23a8 8 0 0 1-8 8H14a8 8 0 0 1-8-8V28a7 7 0 0 1 2.5-5.3z"
        fill="#F6B73C"
      />
      <G fill="#0E1734">
        <Path d="M32 35c4.5 0 10.5 7 10.5 11.5S37 50 32 50s-10.5 1-10.5-3.5S27.5 35 32 35z" />
        <Ellipse cx="20" cy="34.5" rx="3.3" ry="4.2" />
        <Ellipse cx="27.6" cy="27" rx="3.4" ry="4.7" />
        <Ellipse cx="36.4" cy="27" rx="3.4" ry="4.7" />
        <Ellipse cx="44" cy="34.5" rx="3.3" ry="4.2" />
      </G>
    </Illustration>
  );
}
