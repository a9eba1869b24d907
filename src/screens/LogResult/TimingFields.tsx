import { formatDuration, type Session } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  DurationSheet,
  ListGroup,
  ListRow,
  useSheet,
} from '../../components/ui';
import {
  createFirstSignSchema,
  timeAwaySchema,
  useIsTimeAwayMissing,
  type LogControl,
} from './logForm';

export function TimingFields({
  control,
  session,
}: {
  control: LogControl;
  session: Session;
}): ReactElement {
  const { field: actual } = useController({ control, name: 'actualSec' });
  const { field: firstSign } = useController({ control, name: 'firstSignSec' });
  const isTimeAwayMissing = useIsTimeAwayMissing(control, session);
  const timeAwaySheet = useSheet();
  const firstSignSheet = useSheet();

  return (
    <>
      <ListGroup>
        <ListRow
          title="Time away"
          value={isTimeAwayMissing ? 'Not timed' : formatDuration(actual.value)}
          onPress={timeAwaySheet.open}
        />
        <ListRow
          title="First sign after"
          value={
            firstSign.value === null
              ? 'Optional'
              : formatDuration(firstSign.value)
          }
          onPress={firstSignSheet.open}
        />
      </ListGroup>
      <DurationSheet
        controller={timeAwaySheet}
        title="Time away"
        description="How long your last departure lasted."
        valueSec={isTimeAwayMissing ? undefined : actual.value}
        schema={timeAwaySchema}
        onChange={actual.onChange}
      />
      <DurationSheet
        controller={firstSignSheet}
        title="First sign after"
        description="Counted from when you stepped out. Leave it empty if you saw none or aren’t sure."
        valueSec={firstSign.value ?? undefined}
        schema={createFirstSignSchema(actual.value)}
        onChange={valueSec => firstSign.onChange(valueSec ?? null)}
      />
    </>
  );
}
