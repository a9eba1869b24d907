import {
  CSV_FIELD_LABELS,
  CSV_FIELDS,
  type CsvColumn,
  type CsvField,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { Chip, Row, Sheet, type SheetController } from '../../components/ui';
import { formatColumnName } from './importText';

interface Props {
  controller: SheetController;
  column: CsvColumn;
  onSelect(field: CsvField | null): void;
}

export function ColumnSheet({
  controller,
  column,
  onSelect,
}: Props): ReactElement {
  return (
    <Sheet
      controller={controller}
      title={`What’s in “${formatColumnName(column)}”?`}
      description="Time alone is the absence itself, without warm-ups or rests. Target is the time you were aiming for."
    >
      <Row isWrapping role="radiogroup" aria-label="What the column shows">
        {[...CSV_FIELDS, null].map(field => (
          <Chip
            key={String(field)}
            role="radio"
            label={field ? CSV_FIELD_LABELS[field] : 'Skip this column'}
            isSelected={field === column.field}
            onPress={() => controller.close(() => onSelect(field))}
          />
        ))}
      </Row>
    </Sheet>
  );
}
