import {
  applySuggestedLog,
  describeClipReading,
  getSuggestedLog,
  matchesSuggestedLog,
  OUTCOME_LABELS,
  type ClipReading,
  type Session,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useDog } from '../../hooks/useRecords';
import { saveSessionLog } from '../../store/sessionActions';
import { ConfirmSheet, useSheet, useToast } from '../ui';
import { ReadingNotice } from './ReadingNotice';

interface Props {
  session: Session;
  reading: ClipReading;
}

/** Shows the reading of a finished session, and offers it when it differs from the log. */
export function LateReadingNotice({ session, reading }: Props): ReactElement {
  const { store } = useAccount();
  const dog = useDog(session.dogId);
  const sheet = useSheet();
  const showToast = useToast();
  const suggestion = getSuggestedLog(reading, session);

  if (!suggestion) {
    return <ReadingNotice reading={reading} />;
  }
  const log = applySuggestedLog(session, suggestion);
  const canAccept =
    session.status === 'completed' && !matchesSuggestedLog(session, suggestion);

  function acceptSuggestion(): void {
    saveSessionLog(store, session.id, log);
    showToast('success', 'Result updated');
  }

  return (
    <>
      <ReadingNotice
        reading={reading}
        summary={describeClipReading(reading, dog.name)}
        onAccept={canAccept ? sheet.open : undefined}
      />
      <ConfirmSheet
        controller={sheet}
        title="Use the clip’s reading?"
        description={`The result will be “${OUTCOME_LABELS[log.outcome]}”, and ${dog.name}’s plan follows it. Signs from the clip are added to yours, and your note stays.`}
        confirmLabel="Update result"
        cancelLabel={session.outcome ? 'Keep my answer' : 'Not now'}
        onConfirm={acceptSuggestion}
      />
    </>
  );
}
