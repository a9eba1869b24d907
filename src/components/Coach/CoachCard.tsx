import {
  chooseDailyLine,
  formatPaceQuestion,
  SUGGESTED_QUESTIONS,
  type DogProgress,
  type LocalDate,
} from '@doorstep/core';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useEasierTarget } from '../../hooks/useEasierTarget';
import type { TabRoutes } from '../../navigators/routes';
import { colors, spacing } from '../../theme';
import { formatSuggestion } from '../Session/formatTarget';
import { Button, Column, Row, Text } from '../ui';
import { CoachNote } from './CoachNote';

interface Props extends DogProgress {
  /** The date of the next session: today, or tomorrow once today's is done. */
  sessionDate: LocalDate;
}

function AskRow({
  caption,
  label,
  question,
}: {
  caption: string;
  label: string;
  question: string;
}): ReactElement {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
      <Button
        label={label}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Coach', { question })}
      />
    </Row>
  );
}

export function CoachCard({ sessionDate, ...progress }: Props): ReactElement {
  const easierTarget = useEasierTarget(progress.dog, sessionDate);
  const { title, text, topic } = chooseDailyLine(progress, useCurrentDate());
  const askMoreRow = (
    <AskRow
      caption="From your coach"
      label="Ask more"
      question={SUGGESTED_QUESTIONS[topic](progress)}
    />
  );
  if (!easierTarget) {
    return (
      <CoachNote title={title} text={text}>
        {askMoreRow}
      </CoachNote>
    );
  }

  const { target, reason } = easierTarget;
  return (
    <CoachNote title={formatSuggestion(target)} text={reason}>
      <AskRow
        caption="You choose when you start."
        label="Ask why"
        question={formatPaceQuestion(target)}
      />
      <Column gap="xs" style={styles.dailyLine}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text color="textSecondary">{text}</Text>
        {askMoreRow}
      </Column>
    </CoachNote>
  );
}

const styles = StyleSheet.create({
  dailyLine: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
