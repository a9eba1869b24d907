import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import {
  Button,
  ListGroup,
  ListRow,
  ScreenIntro,
  Text,
  TitledCard,
} from '../../components/ui';
import { ExampleTable } from './ExampleTable';
import { ImportLayout } from './ImportLayout';

interface Props {
  dogName: string;
  isBusy: boolean;
  /** Why the previous file was refused. */
  errorMessage: string | undefined;
  onPickFile(): void;
}

function FileErrorCard({ message }: { message: string }): ReactElement {
  return (
    <TitledCard
      role="alert"
      icon={CircleAlert}
      tone="mild"
      title="We can’t read that file yet"
    >
      <Text>{message}</Text>
    </TitledCard>
  );
}

export function FileStep({
  dogName,
  isBusy,
  errorMessage,
  onPickFile,
}: Props): ReactElement {
  const hasError = errorMessage !== undefined && !isBusy;
  const idleLabel = hasError ? 'Choose another file' : 'Choose a file';
  // The key resets the scroll position, so that a new error is in view.
  return (
    <ImportLayout
      key={errorMessage}
      footer={
        <Button
          label={isBusy ? 'Reading your file…' : idleLabel}
          isLoading={isBusy}
          onPress={onPickFile}
        />
      }
    >
      {hasError ? (
        <FileErrorCard message={errorMessage} />
      ) : (
        <ScreenIntro
          title="Pick up where you left off"
          description={`Bring in the log you already keep, and ${dogName}’s plan continues from your last session.`}
        />
      )}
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
