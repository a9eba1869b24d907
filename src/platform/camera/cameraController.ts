import { MAX_CLIP_SIZE_BYTES } from '@doorstep/core';
import type {
  CameraPhotoOutput,
  CameraVideoOutput,
} from 'react-native-vision-camera';
import {
  STILL_JPEG_QUALITY,
  STILL_LONG_EDGE_PX,
  type CameraController,
  type Recording,
  type RecordingResult,
} from '../../services/media';

/** Leaves room for the index that the recorder appends after it reaches the limit. */
const MAX_RECORDED_BYTES = MAX_CLIP_SIZE_BYTES * 0.95;

async function startRecording(
  videoOutput: CameraVideoOutput,
  filePath: string,
  maxDurationSec: number,
): Promise<Recording> {
  // iOS defaults to HEVC. Android ignores the setting and uses its camcorder profile.
  await videoOutput.setOutputSettings({ codec: 'h264' });
  const recorder = await videoOutput.createRecorder({
    filePath,
    maxDuration: maxDurationSec,
    maxFileSize: MAX_RECORDED_BYTES,
  });
  let resolveFinished: (result: RecordingResult) => void;
  const finished = new Promise<RecordingResult>(resolve => {
    resolveFinished = resolve;
  });
  await recorder.startRecording(
    () => resolveFinished('completed'),
    () => resolveFinished('failed'),
  );
  return {
    finished,
    stopRecording() {
      // Android rejects when the recording has already ended.
      recorder.stopRecording().catch(() => {});
    },
  };
}

/** Frees the native buffer at once, which the garbage collector would do much later. */
async function withDisposal<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  readResource: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  try {
    return await readResource(resource);
  } finally {
    resource.dispose();
  }
}

/** Uses the photo output, because the preview's `takeSnapshot` throws on iOS. */
async function captureStill(photoOutput: CameraPhotoOutput): Promise<string> {
  const fullImage = await withDisposal(
    await photoOutput.capturePhoto(
      { flashMode: 'off', enableShutterSound: false },
      {},
    ),
    photo => photo.toImageAsync(),
  );
  const { width, height } = fullImage;
  const scale = STILL_LONG_EDGE_PX / Math.max(width, height);
  // On Android, a resize to the same size shares the bitmap that disposal recycles.
  const scaledImage =
    scale < 1
      ? await withDisposal(fullImage, image =>
          image.resizeAsync(
            Math.round(width * scale),
            Math.round(height * scale),
          ),
        )
      : fullImage;
  return withDisposal(scaledImage, image =>
    image.saveToTemporaryFileAsync('jpg', STILL_JPEG_QUALITY * 100),
  );
}

export function createCameraController(
  videoOutput: CameraVideoOutput,
  photoOutput: CameraPhotoOutput,
): CameraController {
  return {
    startRecording: ({ filePath, maxDurationSec }) =>
      startRecording(videoOutput, filePath, maxDurationSec),
    captureStill: () => captureStill(photoOutput),
  };
}
