import type { ReactElement } from 'react';
import { Button, EmptyState, ScreenIntro } from '../../components/ui';
import type { ImportDraft } from '../../hooks/history/useImportDraft';
import { ImportLayout } from './ImportLayout';
import { describeDuplicates } from './importText';
import { RowErrorList } from './RowErrorList';

const TITLE = 'Nothing new to import';

interface Props {
  draft: ImportDraft;
  onRestart(): void;
}

/** Shown when every row is a duplicate or has an error. */
export function EmptyPreviewStep({ draft, onRestart }: Props): ReactElement {
  const duplicates = describeDuplicates(draft);
  return (
    <ImportLayout footer={<Button label="Start over" onPress={onRestart} />}>
      {draft.errors.length === 0 ? (
        <EmptyState pose="sleeping" title={TITLE} description={duplicates} />
      ) : (
        <ScreenIntro
          title={TITLE}
          description={`Fix the rows below in your file, or go back and check the columns. ${duplicates}`.trim()}
        />
      )}
      <RowErrorList errors={draft.errors} />
    </ImportLayout>
  );
}
