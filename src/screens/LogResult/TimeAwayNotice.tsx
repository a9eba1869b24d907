import { formatDuration, type Session } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button, Card, Text } from '../../components/ui';
import { useIsTimeAwayMissing, type LogControl } from './logForm';

export function TimeAwayNotice({
  control,
  session,
}: {
  control: LogControl;
  session: Session;
}): ReactElement | null {
  const outcome = useWatch({ control, name: 'outcome' });
  const { field: actual } = useController({ control, name: 'actualSec' });
  const isTimeAwayMissing = useIsTimeAwayMissing(control, session);
  const isEarlyReturn = outcome === 'calm' && actual.value < session.plannedSec;
  if (!isEarlyReturn && !isTimeAwayMissing) {
    return null;
  }
  const target = formatDuration(session.plannedSec);
  return (
    <Card>
      <Text color="textSecondary">
        {isTimeAwayMissing
          ? 'This phone didn’t time how long you were out. Set “Time away” below; your best guess is fine.'
          : `You came back after ${formatDuration(actual.value)}, so ${target} hasn’t been tested yet and will repeat.`}
      </Text>
      <Button
        label={`We did the full ${target}`}
        variant="secondary"
        size="small"
        onPress={() => actual.onChange(session.plannedSec)}
      />
    </Card>
  );
}
