import {
  addDays,
  filterRecentDays,
  getCountedSessions,
  OUTCOME_LABELS,
  type Dog,
  type LocalDate,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTCOME_MARKS } from '../../components/Session/outcomeIcons';
import { Card, Column, IconTile, Row, Text } from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useSessions } from '../../hooks/useRecords';
import { colors, radii, spacing } from '../../theme';

const DAY_COUNT = 7;
const MARK_SIZE = 34;

export function WeekStrip({
  dog,
  currentDate,
}: {
  dog: Dog;
  currentDate: LocalDate;
}): ReactElement {
  const sessions = getCountedSessions(
    filterRecentDays(useSessions(dog.id), currentDate, DAY_COUNT),
  );
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addDays(currentDate, index + 1 - DAY_COUNT),
  );

  return (
    <Card style={styles.card}>
      <Row gap="xs" justify="space-around">
        {dates.map(date => {
          const outcome = sessions.find(
            session => session.date === date,
          )?.outcome;
          return (
            <Column
              key={date}
              gap="xs"
              align="center"
              accessible
              role="img"
              aria-label={`${formatDate(date, 'full')}: ${outcome ? OUTCOME_LABELS[outcome] : 'No result'}`}
            >
              <Text variant="caption" color="textSecondary">
                {formatDate(date, 'weekdayInitial')}
              </Text>
              {outcome ? (
                <IconTile
                  icon={OUTCOME_MARKS[outcome]}
                  tone={outcome}
                  size={MARK_SIZE}
                  isRound
                />
              ) : (
                <View
                  style={[
                    styles.emptyMark,
                    date === currentDate ? styles.currentDay : styles.restDay,
                  ]}
                />
              )}
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  emptyMark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radii.round },
  restDay: { backgroundColor: colors.controlFill },
  currentDay: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
});
