import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogSleeping } from '../../assets/illustrations/DogSleeping';
import { HeroCard, Row, Text } from '../../components/ui';
import { colors, radii, spacing, type ColorName } from '../../theme';

const EXAMPLE_ROWS: { cells: string[]; resultColor: ColorName }[] = [
  { cells: ['Date', 'Time alone', 'Result'], resultColor: 'text' },
  { cells: ['Nov 16', '45 sec', 'Good'], resultColor: 'calm' },
  { cells: ['Nov 17', '1:00', 'OK'], resultColor: 'mild' },
  { cells: ['Nov 19', '1m30', 'Aced it'], resultColor: 'calm' },
];
const RESULT_COLUMN_INDEX = 2;

/** An illustration, so its text does not scale. */
export function ExampleTable(): ReactElement {
  return (
    <HeroCard
      accessible
      role="img"
      aria-label="An example spreadsheet with columns for the date, the time alone and the result"
      style={styles.card}
    >
      <DogSleeping width={132} />
      <View style={styles.table}>
        {EXAMPLE_ROWS.map(({ cells, resultColor }, rowIndex) => (
          <Row
            key={rowIndex}
            style={[styles.row, rowIndex === 0 && styles.headerRow]}
          >
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? 'label' : 'caption'}
                color={
                  columnIndex === RESULT_COLUMN_INDEX ? resultColor : 'text'
                }
                allowFontScaling={false}
                style={styles.cell}
              >
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, alignItems: 'center', paddingTop: spacing.md },
  table: {
    alignSelf: 'stretch',
    borderRadius: radii.control,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  row: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.infoSoft },
  cell: { flex: 1 },
});
