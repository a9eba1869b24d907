import type { ReactElement } from 'react';
import { DogHead } from './DogHead';
import { Illustration, type IllustrationProps } from './Illustration';

export function DogFace({ width }: IllustrationProps): ReactElement {
  return (
    <Illustration width={width} viewBox={[18, -12, 124, 124]}>
      <DogHead />
    </Illustration>
  );
}
