import { useEffect, useState, type ReactElement } from 'react';
import { DogSleeping } from '../../src/assets/illustrations/DogSleeping';
import type {
  Camera,
  CameraPreviewProps,
  CapturePermission,
  CapturePermissionStatus,
} from '../../src/services/media';
import type { ChoiceControl } from '../controls/controlRegistry';
import type { BrowserContext } from './browserContext';
import { createCanvasController } from './camera/canvasController';
import {
  DOG_BEHAVIORS,
  DOG_WIDTH,
  drawRoom,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  rasterizeSvg,
  type DogBehavior,
} from './camera/roomPicture';
import { startRoomSound, type RoomSound } from './camera/roomSound';

const FRAME_INTERVAL_MS = 200;
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

interface RoomPreviewProps extends CameraPreviewProps {
  getBehavior(): DogBehavior;
  /** Dispatches `error` when the control makes the camera fail. */
  faults: EventTarget;
}

function RoomPreview({
  hasAudio,
  onControllerChange,
  onError,
  getBehavior,
  faults,
}: RoomPreviewProps): ReactElement {
  const [canvas, setCanvas] = useState<HTMLCanvasElement | null>(null);
  const [illustration, setIllustration] = useState<HTMLElement | null>(null);
  const [dogImage, setDogImage] = useState<HTMLImageElement>();

  useEffect(() => {
    faults.addEventListener('error', onError);
    return () => faults.removeEventListener('error', onError);
  }, [faults, onError]);

  useEffect(() => {
    const svg = illustration?.querySelector('svg');
    if (svg) {
      rasterizeSvg(svg).then(setDogImage);
    }
  }, [illustration]);

  useEffect(() => {
    if (!canvas || !dogImage) {
      return undefined;
    }
    const drawFrame = (): void => drawRoom(canvas, dogImage, getBehavior());
    const startSound = (): RoomSound =>
      startRoomSound(() => getBehavior() === 'barking');
    drawFrame();
    const timer = setInterval(drawFrame, FRAME_INTERVAL_MS);
    onControllerChange(
      createCanvasController(canvas, faults, hasAudio ? startSound : undefined),
    );
    return () => {
      clearInterval(timer);
      onControllerChange(undefined);
    };
  }, [canvas, dogImage, faults, getBehavior, hasAudio, onControllerChange]);

  return (
    <>
      <div hidden ref={setIllustration}>
        <DogSleeping width={DOG_WIDTH} />
      </div>
      <canvas
        ref={setCanvas}
        width={PICTURE_WIDTH}
        height={PICTURE_HEIGHT}
        style={CANVAS_STYLE}
      />
    </>
  );
}

/** Films a drawn room, so that the preview needs no webcam. */
export function createBrowserCamera({ registry }: BrowserContext): Camera {
  const listeners = new Set<() => void>();

  function addPermissionControl(
    permission: CapturePermission,
    label: string,
  ): ChoiceControl<CapturePermissionStatus> {
    return registry.addChoice({
      id: `${permission}Permission`,
      group: 'Monitor',
      label,
      options: ['undetermined', 'granted', 'denied'],
      onChange: () => listeners.forEach(listener => listener()),
    });
  }

  const permissions = {
    camera: addPermissionControl('camera', 'Camera'),
    microphone: addPermissionControl('microphone', 'Microphone'),
  };
  const behavior = registry.addChoice({
    id: 'dogBehavior',
    group: 'Monitor',
    label: 'The dog on camera',
    options: DOG_BEHAVIORS,
  });
  const faults = new EventTarget();
  registry.addAction({
    id: 'failCamera',
    group: 'Monitor',
    label: 'Fail the camera',
    runAction() {
      faults.dispatchEvent(new Event('error'));
    },
  });

  return {
    Preview: props => (
      <RoomPreview {...props} getBehavior={behavior.getValue} faults={faults} />
    ),
    getPermissionStatus: permission => permissions[permission].getValue(),
    async requestPermission(permission) {
      if (permissions[permission].getValue() === 'undetermined') {
        permissions[permission].setValue('granted');
      }
    },
    subscribeToPermissions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
