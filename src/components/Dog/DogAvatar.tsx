import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogFace } from '../../assets/illustrations/DogFace';
import { DogPaletteContext } from '../../assets/illustrations/dogPalettes';
import { radii } from '../../theme';
import { DogPaletteProvider } from './DogPaletteProvider';

interface Props {
  /** Defaults to the dog of the enclosing `DogPaletteProvider`. */
  dogId?: string;
  size?: number;
}

function AvatarCircle({ size }: { size: number }): ReactElement {
  const { backdrop } = useContext(DogPaletteContext);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: backdrop },
      ]}
    >
      <DogFace width={size * 0.8} />
    </View>
  );
}

export function DogAvatar({ dogId, size = 44 }: Props): ReactElement {
  return (
    <DogPaletteProvider dogId={dogId}>
      <AvatarCircle size={size} />
    </DogPaletteProvider>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
