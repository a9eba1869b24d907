import type { Clip } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { deleteClip } from '../../monitor/clipActions';
import { useServices } from '../../services/Services';
import { ConfirmSheet, type SheetController } from '../ui';

interface Props {
  controller: SheetController;
  clip: Clip;
}

export function RemoveClipSheet({ controller, clip }: Props): ReactElement {
  const { clock } = useServices();
  const { store } = useAccount();

  function removeClip(): void {
    deleteClip(store, clip, clock.getNow());
    store.sessions.updateRecord(clip.sessionId, { monitorLostAt: undefined });
  }

  return (
    <ConfirmSheet
      controller={controller}
      title="Remove this clip?"
      description="Doorstep’s copy of the video is deleted for good. The session and your answers stay."
      confirmLabel="Remove clip"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={removeClip}
    />
  );
}
