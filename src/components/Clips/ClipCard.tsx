import type { Clip, Session } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useSessionClip, useUploadJob } from '../../hooks/clips/useClip';
import { useSheet } from '../ui';
import { ClipPlayer } from './ClipPlayer';
import { ClipStatusNotice } from './ClipStatusNotice';
import { LateReadingNotice } from './LateReadingNotice';
import { NoClipNotice } from './NoClipNotice';
import { RemoveClipSheet } from './RemoveClipSheet';

function AttachedClip({
  session,
  clip,
}: {
  session: Session;
  clip: Clip;
}): ReactElement {
  const isLocal = useUploadJob(clip.id) !== undefined;
  const isPlayable = isLocal || clip.uploadState === 'done';
  const removeSheet = useSheet();
  return (
    <>
      {isPlayable && <ClipPlayer clip={clip} onRemove={removeSheet.open} />}
      {clip.reading ? (
        <LateReadingNotice session={session} reading={clip.reading} />
      ) : (
        <ClipStatusNotice
          clip={clip}
          onRemove={isPlayable ? undefined : removeSheet.open}
        />
      )}
      <RemoveClipSheet controller={removeSheet} clip={clip} />
    </>
  );
}

export function ClipCard({ session }: { session: Session }): ReactElement {
  const clip = useSessionClip(session);
  if (clip) {
    return <AttachedClip key={clip.id} session={session} clip={clip} />;
  }
  return <NoClipNotice session={session} />;
}
