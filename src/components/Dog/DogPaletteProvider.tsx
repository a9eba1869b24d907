import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  DOG_PALETTES,
  DogPaletteContext,
} from '../../assets/illustrations/dogPalettes';
import { useAccount } from '../../hooks/useAccount';
import { assignPaletteIndexes } from './assignPaletteIndexes';

interface Props {
  dogId: string;
  children: ReactNode;
}

/** Draws the illustrations in `children` in the colors of the dog with `dogId`. */
export function DogPaletteProvider({ dogId, children }: Props): ReactElement {
  const { dogs } = useAccount().store;
  const paletteIndex = useStore(
    dogs.rows,
    () => assignPaletteIndexes(dogs.getAllRecords()).get(dogId) ?? 0,
  );
  const palette =
    DOG_PALETTES[paletteIndex % DOG_PALETTES.length] ?? DOG_PALETTES[0];
  return <DogPaletteContext value={palette}>{children}</DogPaletteContext>;
}
