import { SIGN_LABELS, SIGNS } from '@doorstep/core';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip, Column, Row, Text, toggleItem } from '../../components/ui';
import type { LogControl } from './logForm';

function UnmemoizedSignsField({
  control,
}: {
  control: LogControl;
}): ReactElement {
  const { field } = useController({ control, name: 'signs' });
  return (
    <Column gap="sm">
      <Text role="heading" variant="cardTitle">
        What did you see?
      </Text>
      <Row isWrapping>
        {SIGNS.map(sign => (
          <Chip
            key={sign}
            role="checkbox"
            label={SIGN_LABELS[sign]}
            isSelected={field.value.includes(sign)}
            onPress={() => field.onChange(toggleItem(field.value, sign))}
          />
        ))}
      </Row>
    </Column>
  );
}

export const SignsField = memo(UnmemoizedSignsField);
