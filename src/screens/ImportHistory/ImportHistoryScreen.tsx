import type { ReactElement } from 'react';
import { useImportDraft } from '../../hooks/history/useImportDraft';
import { useSpreadsheetPicker } from '../../hooks/history/useSpreadsheetPicker';
import { useDog } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigators/routes';
import { FileStep } from './FileStep';
import { ImportWizard } from './ImportWizard';

export function ImportHistoryScreen({
  route,
}: StackScreenProps<'ImportHistory'>): ReactElement {
  const dog = useDog(route.params.dogId);
  const editor = useImportDraft(dog.id);
  const picker = useSpreadsheetPicker(editor.setFile);
  const { draft } = editor;
  // The wizard handles the other two codes.
  const fileError = draft?.errors.find(
    ({ code }) => code !== 'invalidRow' && code !== 'missingColumn',
  );

  if (draft && !fileError) {
    return <ImportWizard dog={dog} draft={draft} editor={editor} />;
  }
  return (
    <FileStep
      dogName={dog.name}
      isBusy={picker.isReading || editor.isParsing}
      errorMessage={picker.errorMessage ?? fileError?.message}
      onPickFile={picker.pickSpreadsheet}
    />
  );
}
