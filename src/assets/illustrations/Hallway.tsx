import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Illustration, type IllustrationProps } from './Illustration';

export function Hallway({ width }: IllustrationProps): ReactElement {
  return (
    <Illustration width={width} viewBox={[0, 0, 390, 340]}>
      <Path d="M0 262h390" stroke="#FFF" strokeOpacity=".14" strokeWidth="2" />
      <Path d="M120 262V95a75 75 0 0 1 150 0v167z" fill="#2B3D7E" />
      <Path d="M132 262V95a63 63 0 0 1 126 0v167z" fill="#3F58AE" />
      <Path d="M152 100v-5a43 43 0 0 1 86 0v5z" fill="#FFD98A" />
      <Path
        d="M195 100V52M195 100l-31-35M195 100l31-35"
        stroke="#3F58AE"
        strokeWidth="4"
      />
      <Rect x="152" y="118" width="36" height="54" rx="5" fill="#364D9C" />
      <Rect x="202" y="118" width="36" height="54" rx="5" fill="#364D9C" />
      <Rect x="152" y="186" width="36" height="58" rx="5" fill="#364D9C" />
      <Rect x="202" y="186" width="36" height="58" rx="5" fill="#364D9C" />
      <Circle cx="247" cy="179" r="5.5" fill="#F6B73C" />
      <Rect x="40" y="112" width="56" height="8" rx="4" fill="#2B3D7E" />
      <Circle
        cx="55"
        cy="129"
        r="6"
        fill="none"
        stroke="#F6B73C"
        strokeWidth="2.5"
      />
      <Path
        d="M55 135v16m0-3h5m-5-5h4"
        stroke="#F6B73C"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Path
        d="M81 120c-10 26-10 56 0 56s10-30 0-56z"
        fill="none"
        stroke="#E8806A"
        strokeWidth="3"
      />
      <Path d="M322 226c-18-14-26-38-20-58 16 12 24 34 20 58z" fill="#2F8F73" />
      <Path d="M322 226c-6-28-2-56 10-74 10 22 6 52-10 74z" fill="#46B08F" />
      <Path d="M322 226c6-20 20-34 36-38-2 20-16 34-36 38z" fill="#2F8F73" />
      <Path
        d="M302 224h40l-5 34a5 5 0 0 1-5 4h-20a5 5 0 0 1-5-4z"
        fill="#E8806A"
      />
      <Rect x="76" y="292" width="238" height="28" rx="14" fill="#2B3D7E" />
    </Illustration>
  );
}
