import { useContext, type ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { DogHead } from './DogHead';
import { DogPaletteContext } from './dogPalettes';
import { Illustration, type IllustrationProps } from './Illustration';

export function DogSitting({ width }: IllustrationProps): ReactElement {
  const palette = useContext(DogPaletteContext);
  return (
    <Illustration width={width} viewBox={[0, 0, 170, 190]}>
      <Ellipse cx="85" cy="179" rx="72" ry="9" fill="#0E1734" opacity=".14" />
      <Path
        d="M120 166c26 0 40-20 36-48-1-7-10-7-11 0-2 18-10 28-25 30z"
        fill={palette.patches}
      />
      <Path
        d="M156.5 130c.3-4 .1-8-.5-12-1-7-10-7-11 0-.4 3-.9 6-1.6 9z"
        fill="#FFF1DD"
      />
      <Ellipse cx="50" cy="156" rx="20" ry="22" fill={palette.patches} />
      <Ellipse cx="110" cy="156" rx="20" ry="22" fill={palette.patches} />
      <Rect x="22" y="167" width="34" height="14" rx="7" fill="#FFF1DD" />
      <Rect x="104" y="167" width="34" height="14" rx="7" fill="#FFF1DD" />
      <Path
        d="M56 80h48c10 24 12 58 4 96H52c-8-38-6-72 4-96z"
        fill={palette.body}
      />
      <Path d="M63 90h34c3 22-5 42-17 52-12-10-20-30-17-52z" fill="#FFF7EA" />
      <Path
        d="M80 148v26"
        stroke={palette.patches}
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Rect x="52" y="167" width="27" height="16" rx="8" fill="#FFF7EA" />
      <Rect x="81" y="167" width="27" height="16" rx="8" fill="#FFF7EA" />
      <Path
        d="M62 177v5M69 177v5M91 177v5M98 177v5"
        stroke="#E3C59D"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path
        d="M55 84c14 10 36 10 50 0"
        fill="none"
        stroke={palette.collar}
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Circle cx="80" cy="100" r="6" fill="#F6B73C" />
      <DogHead />
      <Circle cx="63.5" cy="41.5" r="1.4" fill="#FFF" />
      <Circle cx="99.5" cy="41.5" r="1.4" fill="#FFF" />
    </Illustration>
  );
}
