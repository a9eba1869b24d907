import { useContext, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { DogPaletteContext } from './dogPalettes';

export function DogHead(): ReactElement {
  const palette = useContext(DogPaletteContext);
  return (
    <G>
      <Path
        d="M39 50c0-24 17-40 41-40s41 16 41 40c0 22-18 35-41 35S39 72 39 50z"
        fill={palette.head}
      />
      <Path
        d="M76 10.2h8c0 16 2 30 9 39 8 4 12 10 12 17 0 13-12 19-25 19s-25-6-25-19c0-7 4-13 12-17 7-9 9-23 9-39z"
        fill="#FFF7EA"
      />
      <Path
        d="M59 15C43 10 25 26 23 50c-1 12 5 18 12 16 12-4 14-30 24-51zM101 15c16-5 34 11 36 35 1 12-5 18-12 16-12-4-14-30-24-51z"
        fill={palette.ears}
      />
      <Circle cx="62" cy="43" r="4.5" fill="#33231A" />
      <Circle cx="98" cy="43" r="4.5" fill="#33231A" />
      <Path d="M71 59c0-4 4-5 9-5s9 1 9 5-5 8-9 8-9-4-9-8z" fill="#33231A" />
      <Path
        d="M80 67v3M69 71c4 5 9 3 11-1 2 4 7 6 11 1"
        fill="none"
        stroke="#33231A"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
