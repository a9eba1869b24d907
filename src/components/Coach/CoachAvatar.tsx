import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { HeroBackground, Icon } from '../ui';

export function CoachAvatar(): ReactElement {
  return (
    <View style={styles.avatar}>
      <HeroBackground />
      <Icon icon={Sparkles} size={18} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
