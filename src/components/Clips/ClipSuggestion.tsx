import {
  getSuggestedLog,
  type Session,
  type SuggestedLog,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { useSessionClip } from '../../hooks/clips/useClip';
import { ClipStatusNotice } from './ClipStatusNotice';
import { NoClipNotice } from './NoClipNotice';
import { ReadingNotice } from './ReadingNotice';

interface Props {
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
  const suggestion = getSuggestedLog(clip.reading, session);
  return (
    <ReadingNotice
      reading={clip.reading}
      onAccept={suggestion && (() => onAccept(suggestion))}
    />
  );
}
