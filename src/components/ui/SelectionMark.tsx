import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Icon } from './Icon';

export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && (
        <Icon icon={Check} size={14} color="onHero" strokeWidth={3} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
