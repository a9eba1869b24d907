import { useContext, type ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { DogPaletteContext } from './dogPalettes';
import { Illustration, type IllustrationProps } from './Illustration';

export function DogSleeping({ width }: IllustrationProps): ReactElement {
  const palette = useContext(DogPaletteContext);
  return (
    <Illustration width={width} viewBox={[0, 0, 260, 130]}>
      <Ellipse
        cx="130"
        cy="116"
        rx="124"
        ry="12"
        fill="#0E1734"
        opacity=".14"
      />
      <Path
        d="M84 112C72 66 108 30 158 30c46 0 74 28 74 58 0 16-10 26-26 26H92z"
        fill={palette.body}
      />
      <Path
        d="M126 35c10-3 21-5 32-5 18 0 33 4 45 12-4 14-20 22-40 21-19-1-34-12-37-28z"
        fill={palette.patches}
      />
      <Path
        d="M166 108c-4-22 10-38 30-36"
        fill="none"
        stroke={palette.patches}
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Rect x="140" y="101" width="48" height="15" rx="7.5" fill="#FFF1DD" />
      <Path
        d="M228 80c18 6 22 38-10 40h-30c-9 0-9-13 0-14 22-2 38-6 40-26z"
        fill={palette.patches}
      />
      <Path d="M200 104.6V120h-12c-9 0-9-13 0-14z" fill="#FFF1DD" />
      <Rect x="20" y="102" width="62" height="16" rx="8" fill="#FFF1DD" />
      <Rect x="84" y="102" width="48" height="16" rx="8" fill="#FFF1DD" />
      <Path
        d="M30 112v5M37 112v5M116 112v5M123 112v5"
        stroke="#E3C59D"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path
        d="M36 78c0-24 17-40 41-40s41 16 41 40c0 20-18 32-41 32S36 98 36 78z"
        fill={palette.head}
      />
      <Path
        d="M73 38.2h8c0 16 2 29 9 38 8 4 12 10 12 17 0 12-12 18-25 18s-25-6-25-18c0-7 4-13 12-17 7-9 9-22 9-38z"
        fill="#FFF7EA"
      />
      <Path
        d="M56 43C40 38 22 54 20 78c-1 12 5 18 12 16 12-4 14-30 24-51zM98 43c16-5 34 11 36 35 1 12-5 18-12 16-12-4-14-30-24-51z"
        fill={palette.ears}
      />
      <Path
        d="M52 72c3 4 9 4 12 0M90 72c3 4 9 4 12 0"
        fill="none"
        stroke="#33231A"
        strokeWidth="2.6"
        strokeLinecap="round"
      />
      <Path d="M68 87c0-4 4-5 9-5s9 1 9 5-5 8-9 8-9-4-9-8z" fill="#33231A" />
      <Path
        d="M77 95v3M68 100c3 3 7 2 9-2 2 4 6 5 9 2"
        fill="none"
        stroke="#33231A"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Illustration>
  );
}
