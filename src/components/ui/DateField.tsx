import { toLocalDate, type LocalDate } from '@doorstep/core';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { formatDate, toPickerDate } from '../../format/dates';
import { useServices } from '../../services/Services';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Column } from './Stack';
import { TextLink } from './TextLink';

interface Props {
  label: string;
  value: LocalDate | undefined;
  onChange(value: LocalDate | undefined): void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

/** An optional date, chosen with the system's picker. */
export function DateField({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: Props): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(toLocalDate(date.getTime()));
  }

  return (
    <Column>
      <ListGroup>
        <ListRow
          icon={Calendar}
          title={label}
          subtitle={value ? formatDate(value, 'withYear') : 'Optional'}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {value !== undefined && (
        <TextLink
          label="Remove the date"
          color="textSecondary"
          onPress={() => onChange(undefined)}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          initialValue={toPickerDate(
            value ?? minimumDate ?? toLocalDate(clock.getNow()),
          )}
          minimumDate={
            minimumDate ? toPickerDate(minimumDate, '00:00') : undefined
          }
          maximumDate={
            maximumDate ? toPickerDate(maximumDate, '23:59') : undefined
          }
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
