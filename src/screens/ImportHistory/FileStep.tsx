import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { ScreenIntro } from '../../components/Audience/ScreenIntro';
import { Button, EmptyState, ListGroup, ListRow } from '../../components/ui';
import { ExampleTable } from './ExampleTable';
import { ImportLayout } from './ImportLayout';

interface Props {
  dogName: string;
  isBusy: boolean;
  /** Why the previous file was refused. */
  errorMessage: string | undefined;
  onPickFile(): void;
}

export function FileStep({
  dogName,
  isBusy,
  errorMessage,
  onPickFile,
}: Props): ReactElement {
  if (errorMessage !== undefined && !isBusy) {
    return (
      <ImportLayout
        footer={<Button label="Choose another file" onPress={onPickFile} />}
      >
        <EmptyState
          title="We can’t read that file yet"
          description={errorMessage}
        />
      </ImportLayout>
    );
  }
  return (
    <ImportLayout
      footer={
        <Button
          label={isBusy ? 'Reading your file…' : 'Choose a file'}
          isLoading={isBusy}
          onPress={onPickFile}
        />
      }
    >
      <ScreenIntro
        title="Pick up where you left off"
        description={`Bring in the log you already keep, and ${dogName}’s plan continues from your last session.`}
      />
      <ExampleTable />
      <ListGroup>
        <ListRow
          icon={Table}
          title="One row for each session"
          subtitle="The date, the time alone and how it went"
        />
        <ListRow
          icon={FileSpreadsheet}
          title="Saved as CSV or TSV"
          subtitle="From Excel, Numbers or Google Sheets"
        />
        <ListRow
          icon={Eye}
          title="You check it first"
          subtitle="Nothing is saved until you confirm"
        />
      </ListGroup>
    </ImportLayout>
  );
}
