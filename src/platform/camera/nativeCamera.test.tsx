import { act, render } from '@testing-library/react-native';
import {
  Camera,
  useCameraDevices,
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { nativeCamera } from '.';
import { changeAppState } from '../../testing/appState';

// The library creates its native objects on import.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { VGA_4_3: { width: 480, height: 640 } },
  VisionCamera: { requestMicrophonePermission: jest.fn() },
  useCameraDevices: jest.fn(),
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));

const BACK_DEVICE = { position: 'back' };
const RECORDING_OPTIONS = { filePath: '/clips/a.mp4', maxDurationSec: 90 };

function createNativeObjects() {
  const recorder = {
    startRecording: jest.fn(async () => {}),
    stopRecording: jest.fn(async () => {}),
  };
  const scaledImage = {
    saveToTemporaryFileAsync: jest.fn(async () => '/tmp/still.jpg'),
    dispose: jest.fn(),
  };
  const image = {
    width: 3024,
    height: 4032,
    saveToTemporaryFileAsync: jest.fn(async () => '/tmp/unscaled.jpg'),
    resizeAsync: jest.fn(async () => scaledImage),
    dispose: jest.fn(),
  };
  const photo = { toImageAsync: async () => image, dispose: jest.fn() };
  const photoOutput = { capturePhoto: jest.fn(async () => photo) };
  const videoOutput = {
    setOutputSettings: jest.fn(async () => {}),
    createRecorder: jest.fn(async () => recorder),
  };
  return { recorder, scaledImage, image, photo, photoOutput, videoOutput };
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function renderStartedPreview(props, devices = [BACK_DEVICE]) {
  const native = createNativeObjects();
  const onControllerChange = jest.fn();
  useCameraDevices.mockReturnValue(devices);
  usePhotoOutput.mockReturnValue(native.photoOutput);
  useVideoOutput.mockReturnValue(native.videoOutput);
  render(
    <nativeCamera.Preview
      position="back"
      hasAudio
      onControllerChange={onControllerChange}
      {...props}
    />,
  );
  act(() => getCameraProps().onStarted());
  return {
    ...native,
    getController: () => onControllerChange.mock.lastCall[0],
  };
}

it.each([true, false])('configures 480p MP4 with enableAudio %s', hasAudio => {
  renderStartedPreview({ hasAudio });
  expect(useVideoOutput).toHaveBeenLastCalledWith({
    targetResolution: { width: 480, height: 640 },
    targetBitRate: 500_000,
    enableAudio: hasAudio,
    fileType: 'mp4',
  });
});

it('falls back to any camera when the position has none', () => {
  renderStartedPreview({ position: 'front' });
  expect(getCameraProps().device).toBe(BACK_DEVICE);
});

it('reports the library’s error on a device without cameras', () => {
  const onError = jest.fn();
  renderStartedPreview({ onError }, []);
  getCameraProps().onError(new Error('No CameraDevice exists'));
  expect(onError).toHaveBeenCalledTimes(1);
});

it('withdraws the controller during an interruption', () => {
  const { getController } = renderStartedPreview();
  act(() => getCameraProps().onInterruptionStarted());
  expect(getController()).toBeUndefined();
  act(() => getCameraProps().onInterruptionEnded());
  expect(getController()).toBeDefined();
});

it('stops the camera in the background', async () => {
  renderStartedPreview();
  await changeAppState('background');
  expect(getCameraProps().isActive).toBe(false);
});

it('records H.264 to the path, with the deadline as a native limit', async () => {
  const { getController, videoOutput } = renderStartedPreview();
  await getController().startRecording(RECORDING_OPTIONS);
  expect(videoOutput.setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' });
  expect(videoOutput.createRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ filePath: '/clips/a.mp4', maxDuration: 90 }),
  );
});

it('is not finished by the stop request alone', async () => {
  const { getController } = renderStartedPreview();
  const recording = await getController().startRecording(RECORDING_OPTIONS);
  const onFinished = jest.fn();
  recording.finished.then(onFinished);
  await act(async () => recording.stopRecording());
  expect(onFinished).not.toHaveBeenCalled();
});

it.each([
  ['completed', 0],
  ['failed', 1],
])('finishes as %s at native callback %i', async (expectedResult, index) => {
  const { getController, recorder } = renderStartedPreview();
  const recording = await getController().startRecording(RECORDING_OPTIONS);
  recorder.startRecording.mock.lastCall[index]();
  expect(await recording.finished).toBe(expectedResult);
});

it('captures a still without flash or shutter sound', async () => {
  const { getController, photoOutput } = renderStartedPreview();
  await getController().captureStill();
  expect(photoOutput.capturePhoto).toHaveBeenCalledWith(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
});

it('scales a still to 480 px', async () => {
  const { getController, image } = renderStartedPreview();
  expect(await getController().captureStill()).toBe('/tmp/still.jpg');
  expect(image.resizeAsync).toHaveBeenCalledWith(360, 480);
});

it('saves a photo of at most 480 px without scaling it', async () => {
  const { getController, image } = renderStartedPreview();
  Object.assign(image, { width: 360, height: 480 });
  expect(await getController().captureStill()).toBe('/tmp/unscaled.jpg');
});

it('disposes of every buffer when saving a still fails', async () => {
  const { getController, photo, image, scaledImage } = renderStartedPreview();
  scaledImage.saveToTemporaryFileAsync.mockRejectedValue(new Error('no space'));
  await expect(getController().captureStill()).rejects.toThrow('no space');
  [photo, image, scaledImage].forEach(({ dispose }) =>
    expect(dispose).toHaveBeenCalledTimes(1),
  );
});

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['restricted', 'denied'],
])('reports the permission %s as %s', (nativeStatus, expected) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;
  expect(nativeCamera.getPermissionStatus('camera')).toBe(expected);
});

it('notifies subscribers after a permission request', async () => {
  const listener = jest.fn();
  nativeCamera.subscribeToPermissions(listener);
  await nativeCamera.requestPermission('microphone');
  expect(listener).toHaveBeenCalledTimes(1);
});
