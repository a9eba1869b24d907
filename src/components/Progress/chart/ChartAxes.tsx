import { addDays, countDaysBetween, type LocalDate } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../format/dates';
import { Row, Text } from '../../ui';
import type { ChartGeometry, DateRange } from './chartGeometry';

const TICK_HEIGHT = 24;

function TickLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="tab" color="textSecondary" numberOfLines={1}>
      {label}
    </Text>
  );
}

export function ValueLabels({
  ticks,
}: Pick<ChartGeometry, 'ticks'>): ReactElement {
  return (
    <View aria-hidden>
      {ticks.map(({ label, y }) => (
        <View key={label} style={[styles.tick, { top: y - TICK_HEIGHT / 2 }]}>
          <TickLabel label={label} />
        </View>
      ))}
    </View>
  );
}

export function DateLabels({
  dateRange: { firstDate, lastDate },
  currentDate,
}: {
  dateRange: DateRange;
  currentDate: LocalDate;
}): ReactElement {
  const middleDate = addDays(
    firstDate,
    Math.round(countDaysBetween(firstDate, lastDate) / 2),
  );
  return (
    <Row aria-hidden justify="space-between">
      {[firstDate, middleDate, lastDate].map(date => (
        <TickLabel
          key={date}
          label={date === currentDate ? 'Today' : formatDate(date, 'short')}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Unlike absolute positioning, the negative margin lets the widest label size the column.
  tick: {
    height: TICK_HEIGHT,
    marginBottom: -TICK_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
