import {
  STILL_JPEG_QUALITY,
  VIDEO_BIT_RATE,
  type CameraController,
  type RecordingResult,
} from '../../../src/services/media';
import { writeBlob } from '../browserFiles';
import type { RoomSound } from './roomSound';

const RECORDER_OPTIONS = {
  mimeType: ['video/mp4', 'video/webm'].find(mimeType =>
    MediaRecorder.isTypeSupported(mimeType),
  ),
  videoBitsPerSecond: VIDEO_BIT_RATE,
  // Phones write about one keyframe a second, and movement detection reads only keyframes.
  videoKeyFrameIntervalDuration: 1000,
};

function waitForEvent<T extends Event>(
  target: EventTarget,
  type: string,
): Promise<T> {
  return new Promise(resolve =>
    target.addEventListener(type, event => resolve(event as T), { once: true }),
  );
}

/** Records `canvas` into a real video file. Without `startSound` the file has no audio track. */
export function createCanvasController(
  canvas: HTMLCanvasElement,
  faults: EventTarget,
  startSound?: () => RoomSound,
): CameraController {
  return {
    async startRecording({ filePath, maxDurationSec }) {
      const sound = startSound?.();
      const stream = canvas.captureStream();
      sound?.tracks.forEach(track => stream.addTrack(track));
      const recorder = new MediaRecorder(stream, RECORDER_OPTIONS);
      const stopRecording = (): void => recorder.stop();
      const timer = setTimeout(stopRecording, maxDurationSec * 1000);
      let result: RecordingResult = 'completed';

      function failRecording(): void {
        result = 'failed';
        stopRecording();
      }

      async function saveRecording(): Promise<RecordingResult> {
        const event = await waitForEvent<BlobEvent>(recorder, 'dataavailable');
        clearTimeout(timer);
        faults.removeEventListener('error', failRecording);
        sound?.stopSound();
        stream.getTracks().forEach(track => track.stop());
        await writeBlob(filePath, event.data);
        return result;
      }

      faults.addEventListener('error', failRecording);
      recorder.start();
      return { finished: saveRecording(), stopRecording };
    },

    async captureStill() {
      const path = `/cache/${crypto.randomUUID()}.jpg`;
      const dataUrl = canvas.toDataURL('image/jpeg', STILL_JPEG_QUALITY);
      await writeBlob(path, await (await fetch(dataUrl)).blob());
      return path;
    },
  };
}
