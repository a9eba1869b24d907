import { formatDuration, MIN_TARGET_SEC } from '@doorstep/core';
import Eye from 'lucide-react-native/icons/eye';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  Button,
  Chip,
  Column,
  DurationField,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  useSheet,
} from '../../ui';
import type { ProfileFieldProps } from './profileForm';

const PRESETS_SEC = [0, 10, 30, 60, 300, 900];

export function CalmTimeField({ control }: ProfileFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'baselineCalmSec',
  });
  const helpSheet = useSheet();

  function selectMinimum(): void {
    field.onChange(MIN_TARGET_SEC);
    helpSheet.close();
  }

  return (
    <Column gap="lg">
      <DurationField
        valueSec={field.value ?? undefined}
        onChange={valueSec => field.onChange(valueSec ?? null)}
        error={fieldState.error?.message}
      />
      <Row isWrapping>
        {PRESETS_SEC.map(presetSec => (
          <Chip
            key={presetSec}
            role="radio"
            label={presetSec === 0 ? 'Not at all' : formatDuration(presetSec)}
            isSelected={field.value === presetSec}
            onPress={() => field.onChange(presetSec)}
          />
        ))}
      </Row>
      <Button
        label="I’m not sure"
        variant="secondary"
        size="small"
        onPress={helpSheet.open}
      />
      <Sheet
        controller={helpSheet}
        title="Most owners aren’t sure"
        description="Starting too short costs a few easy days, so guess low. Or find out in a few minutes:"
      >
        <ListGroup>
          <ListRow
            icon={Video}
            title="Point a camera at the door"
            subtitle="A video call to a laptop works"
          />
          <ListRow
            icon={Eye}
            title="Leave as usual, and watch"
            subtitle="Look for whining, pacing or staring at the door"
          />
          <ListRow
            icon={Timer}
            title="Come back at the first sign"
            subtitle="The time until then is your answer"
          />
        </ListGroup>
        <Button
          label={`Start gently at ${formatDuration(MIN_TARGET_SEC)}`}
          onPress={selectMinimum}
        />
        <Button
          label="I’ll enter a time"
          variant="secondary"
          onPress={() => helpSheet.close()}
        />
      </Sheet>
    </Column>
  );
}
