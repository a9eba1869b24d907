import {
  CSV_FIELD_LABELS,
  type CsvColumn,
  type CsvField,
} from '@doorstep/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  ListRow,
  Pill,
  ScreenIntro,
  useSheet,
} from '../../components/ui';
import type { ImportDraft } from '../../hooks/history/useImportDraft';
import { ColumnSheet } from './ColumnSheet';
import { ImportLayout } from './ImportLayout';
import { formatColumnName, formatColumnSamples } from './importText';
import { PagedList } from './PagedList';

const COLUMN_PAGE_SIZE = 20;

interface Props {
  draft: ImportDraft;
  isParsing: boolean;
  onAssign(columnIndex: number, field: CsvField | null): void;
  onContinue(): void;
}

export function ColumnsStep({
  draft,
  isParsing,
  onAssign,
  onContinue,
}: Props): ReactElement {
  const sheet = useSheet();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const selectedColumn =
    draft.columns.find(({ index }) => index === selectedIndex) ??
    draft.columns[0];
  const columnError = draft.errors.find(({ code }) => code === 'missingColumn');

  function openColumn(columnIndex: number): void {
    setSelectedIndex(columnIndex);
    sheet.open();
  }

  function renderColumn(column: CsvColumn): ReactElement {
    const name = formatColumnName(column);
    const fieldLabel = column.field
      ? CSV_FIELD_LABELS[column.field]
      : 'Skipped';
    return (
      <ListRow
        key={column.index}
        title={name}
        subtitle={formatColumnSamples(column)}
        trailing={
          <Pill label={fieldLabel} tone={column.field ? 'info' : 'neutral'} />
        }
        accessibilityLabel={`${name}: ${fieldLabel}`}
        onPress={() => openColumn(column.index)}
      />
    );
  }

  const footer = (
    <>
      {columnError && (
        <Banner icon={CircleAlert} tone="mild" message={columnError.message} />
      )}
      <Button
        label="Continue"
        isLoading={isParsing}
        isDisabled={columnError !== undefined}
        onPress={onContinue}
      />
    </>
  );

  return (
    <ImportLayout footer={footer}>
      <ScreenIntro
        title="Check the columns"
        description="Here’s how we read your file. Tap a column to change what it’s used for."
      />
      <PagedList
        title={draft.fileName}
        items={draft.columns}
        pageSize={COLUMN_PAGE_SIZE}
        renderItem={renderColumn}
      />
      {selectedColumn && (
        <ColumnSheet
          controller={sheet}
          column={selectedColumn}
          onSelect={field => onAssign(selectedColumn.index, field)}
        />
      )}
    </ImportLayout>
  );
}
