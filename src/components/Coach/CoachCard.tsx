import {
  chooseDailyLine,
  formatPaceQuestion,
  SUGGESTED_QUESTIONS,
  type DogProgress,
  type LocalDate,
} from '@doorstep/core';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useEasierTarget } from '../../hooks/useEasierTarget';
import type { TabRoutes } from '../../navigators/routes';
import { formatSuggestion } from '../Session/formatTarget';
import { Button, Row, Text } from '../ui';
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
  const currentDate = useCurrentDate();
  if (!easierTarget) {
    const { title, text, topic } = chooseDailyLine(progress, currentDate);
    return (
      <CoachNote title={title} text={text}>
        <AskRow
          caption="From your coach"
          label="Ask more"
          question={SUGGESTED_QUESTIONS[topic](progress)}
        />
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
    </CoachNote>
  );
}
