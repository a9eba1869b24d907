import {
  getSuggestedLog,
  keepWorseOutcome,
  matchesSuggestedLog,
  type Session,
  type SuggestedLog,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { useSessionClip } from '../../hooks/clips/useClip';
import { ClipStatusNotice } from './ClipStatusNotice';
import { NoClipNotice } from './NoClipNotice';
import { ReadingNotice } from './ReadingNotice';

interface Props {
  /** Includes the unsaved `outcome` and `signs`. */
  session: Session;
  onAccept(log: SuggestedLog): void;
}

export function ClipSuggestion({ session, onAccept }: Props): ReactElement {
  const clip = useSessionClip(session);
  if (!clip) {
    return <NoClipNotice session={session} />;
  }
  if (!clip.reading) {
    return <ClipStatusNotice clip={clip} />;
  }
  const clipLog = getSuggestedLog(clip.reading, session);
  const suggestion = clipLog && keepWorseOutcome(clipLog, session.outcome);
  const canAccept = suggestion && !matchesSuggestedLog(session, suggestion);
  return (
    <ReadingNotice
      reading={clip.reading}
      onAccept={canAccept ? () => onAccept(suggestion) : undefined}
    />
  );
}
