import { MAX_CLIP_SIZE_BYTES } from '@doorstep/core';
import { useMutation } from '@tanstack/react-query';
import {
  attachVideo,
  type VideoRefusal,
} from '../../monitor/uploads/attachVideo';
import { useServices } from '../../services/Services';
import { useAccount } from '../useAccount';

const REFUSAL_MESSAGES: Record<VideoRefusal, string> = {
  unsupportedType: 'That isn’t a video we can read. MP4 and MOV work best.',
  empty: 'That file is empty. Try saving it from your camera again.',
  tooLarge: `That video is over ${MAX_CLIP_SIZE_BYTES / 1e9} GB. Trim it to the time you were out, then try again.`,
};
const COPY_FAILURE_MESSAGE =
  'We couldn’t copy that video. Check that this phone has free space, then try again.';

interface AttachVideoState {
  pickVideo(): void;
  isAttaching: boolean;
  wasCanceled: boolean;
  errorMessage: string | undefined;
}

export function useAttachVideo(sessionId: string): AttachVideoState {
  const services = useServices();
  const { store } = useAccount();
  const mutation = useMutation({
    async mutationFn() {
      const file = await services.filePicker.pickFile('video');
      return file ? attachVideo(store, services, sessionId, file) : null;
    },
  });
  const refusalMessage = mutation.data
    ? REFUSAL_MESSAGES[mutation.data]
    : undefined;
  return {
    pickVideo: () => mutation.mutate(),
    isAttaching: mutation.isPending,
    wasCanceled: mutation.data === null,
    errorMessage: mutation.isError ? COPY_FAILURE_MESSAGE : refusalMessage,
  };
}
