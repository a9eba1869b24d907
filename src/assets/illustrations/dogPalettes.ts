import { createContext } from 'react';

interface DogPalette {
  head: string;
  body: string;
  patches: string;
  ears: string;
  collar: string;
  /** The background of the dog's avatar. */
  backdrop: string;
}

/** Each coat is light enough for the dark eyes, and for the navy cards. */
export const DOG_PALETTES: readonly [DogPalette, ...DogPalette[]] = [
  {
    head: '#F2B26E',
    body: '#E9A25B',
    patches: '#C97B3A',
    ears: '#9C5A2B',
    collar: '#3451B2',
    backdrop: '#EBEFFC',
  },
  {
    head: '#B9C0CE',
    body: '#A7AFC0',
    patches: '#7F889D',
    ears: '#626B82',
    collar: '#E8806A',
    backdrop: '#FFE9B8',
  },
  {
    head: '#B98058',
    body: '#A96F48',
    patches: '#8A5733',
    ears: '#70442A',
    collar: '#46B08F',
    backdrop: '#CFEEE1',
  },
  {
    head: '#EFD5A7',
    body: '#E6C791',
    patches: '#CFA96D',
    ears: '#C2934F',
    collar: '#8A63D2',
    backdrop: '#DDD0F7',
  },
  {
    head: '#E58B5A',
    body: '#DB7A47',
    patches: '#B65C30',
    ears: '#934524',
    collar: '#3FA7C9',
    backdrop: '#C6E8F5',
  },
  {
    head: '#E0E4EC',
    body: '#D5DAE4',
    patches: '#62687A',
    ears: '#4F5568',
    collar: '#D9508A',
    backdrop: '#FACBD8',
  },
];

/** The colors of every dog illustration below the provider. */
export const DogPaletteContext = createContext(DOG_PALETTES[0]);
