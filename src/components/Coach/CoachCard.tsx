import {
  chooseDailyLine,
  formatPaceQuestion,
  SUGGESTED_QUESTIONS,
  type DogProgress,
  type LocalDate,
} from '@doorstep/core';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useEasierTarget } from '../../hooks/useEasierTarget';
import type { TabRoutes } from '../../navigators/routes';
import { formatTarget } from '../Session/formatTarget';
import { Button, Row, Text } from '../ui';
import { CoachNote } from './CoachNote';

interface Props extends DogProgress {
  /** The date of the next session: today, or tomorrow once today's is done. */
  sessionDate: LocalDate;
}

function AskButton({
  label,
  question,
}: {
  label: string;
  question: string;
}): ReactElement {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  return (
    <Button
      label={label}
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Coach', { question })}
    />
  );
}

export function CoachCard({ sessionDate, ...progress }: Props): ReactElement {
  const easierTarget = useEasierTarget(progress.dog, sessionDate);
  if (easierTarget) {
    const { target, reason } = easierTarget;
    return (
      <CoachNote
        title={`Your coach suggests ${formatTarget(target).toLowerCase()}`}
        text={reason}
      >
        <Row justify="space-between" isWrapping>
          <Text variant="caption" color="textSecondary">
            You choose when you start.
          </Text>
          <AskButton label="Ask why" question={formatPaceQuestion(target)} />
        </Row>
      </CoachNote>
    );
  }

  const { title, text, topic } = chooseDailyLine(progress, sessionDate);
  return (
    <CoachNote title={title} text={text}>
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="textSecondary">
          From your coach
        </Text>
        <AskButton
          label="Ask more"
          question={SUGGESTED_QUESTIONS[topic](progress)}
        />
      </Row>
    </CoachNote>
  );
}
