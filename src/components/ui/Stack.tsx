import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  /** Lets children move to a new line, which large text needs. */
  isWrapping?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      style={[
        {
          gap: gap && spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping = false,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
