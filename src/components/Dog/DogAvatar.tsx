import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogFace } from '../../assets/illustrations/DogFace';
import { colors, radii } from '../../theme';

export function DogAvatar({ size = 44 }: { size?: number }): ReactElement {
  return (
    <View style={[styles.avatar, { width: size, height: size }]}>
      <DogFace width={size * 0.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.infoSoft,
  },
});
