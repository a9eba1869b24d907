import { useContext, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  DOG_PALETTES,
  DogPaletteContext,
} from '../../assets/illustrations/dogPalettes';
import { useAccount } from '../../hooks/useAccount';
import { assignPaletteIndexes } from './assignPaletteIndexes';

interface Props {
  /** When undefined, the enclosing palette applies. */
  dogId: string | undefined;
  children: ReactNode;
}

/** Draws the illustrations in `children` in the colors of the dog with `dogId`. */
export function DogPaletteProvider({ dogId, children }: Props): ReactElement {
  const { dogs } = useAccount().store;
  const enclosingPalette = useContext(DogPaletteContext);
  const palette = useStore(dogs.rows, () => {
    if (dogId === undefined) {
      return undefined;
    }
    const index = assignPaletteIndexes(dogs.getAllRecords()).get(dogId) ?? 0;
    return DOG_PALETTES[index % DOG_PALETTES.length];
  });
  return (
    <DogPaletteContext value={palette ?? enclosingPalette}>
      {children}
    </DogPaletteContext>
  );
}
