import { getClipObjectKey } from '@doorstep/core';
import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

export const STILL_BASE64 = 'c3RpbGw=';

/** `files` maps a path to its content. */
function createFakeFileSystem() {
  const files = new Map<string, string>();
  return {
    files,
    clipDirectory: '/clips',
    readText: jest.fn(async path => files.get(path)),
    readBase64: jest.fn(async path => btoa(files.get(path))),
    getSizeBytes: jest.fn(async path => files.get(path).length),
    hasFile: jest.fn(async path => files.has(path)),
    clearCache: jest.fn(async () => {}),
    ensureClipDirectory: jest.fn(async () => {}),
    moveFile: jest.fn(async (sourcePath, destinationPath) => {
      files.set(destinationPath, files.get(sourcePath));
      files.delete(sourcePath);
    }),
    removeFile: jest.fn(async path => {
      files.delete(path);
    }),
    getUrl: jest.fn(async path => `file://${path}`),
  };
}

function createFakeCamera(files: Map<string, string>) {
  const permissions = createStore(() => ({
    camera: 'granted',
    microphone: 'granted',
  }));
  const controller = {
    startRecording: jest.fn(async ({ filePath, maxDurationSec }) => {
      files.set(filePath, 'video');
      let stopRecording;
      const finished = new Promise(resolve => {
        stopRecording = () => resolve('completed');
        controller.failRecording = () => resolve('failed');
        setTimeout(stopRecording, maxDurationSec * 1000);
      });
      return { finished, stopRecording };
    }),
    captureStill: jest.fn(async () => {
      files.set('/cache/still.jpg', atob(STILL_BASE64));
      return '/cache/still.jpg';
    }),
  };

  function FakePreview({ onControllerChange }) {
    useEffect(() => {
      onControllerChange(controller);
      return () => onControllerChange(undefined);
    }, [onControllerChange]);
    return null;
  }

  return {
    controller,
    Preview: jest.fn(FakePreview),
    setPermissions: permissions.setState,
    getPermissionStatus: permission => permissions.getState()[permission],
    requestPermission: jest.fn(async permission =>
      permissions.setState({ [permission]: 'granted' }),
    ),
    subscribeToPermissions: permissions.subscribe,
  };
}

/** Its server clock is Jest's, which is months apart from the app's fake clock. */
function createFakeMonitorApi() {
  const links = createStore(() => ({}));
  const stills = createStore(() => ({}));
  const updateLink = (id, fields) =>
    links.setState(state => ({ [id]: { ...state[id], ...fields } }));
  const getLinks = () => Object.values(links.getState()).filter(Boolean);
  return {
    updateLink,
    getLinks,
    getStill: clipId => stills.getState()[clipId]?.jpegBase64,
    sendHeartbeat: jest.fn(async (userId, heartbeat) =>
      updateLink(heartbeat.id, {
        recordingClipId: undefined,
        ...heartbeat,
        userId,
        lastSeenAt: Date.now(),
      }),
    ),
    sendCommand: jest.fn(async (_uid, id, request) =>
      updateLink(id, { command: { ...request, issuedAt: Date.now() } }),
    ),
    readLink: jest.fn(async (_uid, id) => links.getState()[id]),
    removeLink: jest.fn(async (_uid, id) =>
      links.setState({ [id]: undefined }),
    ),
    subscribeToLinks: jest.fn((_uid, listener) => {
      listener(getLinks());
      return links.subscribe(() => listener(getLinks()));
    }),
    putStill: jest.fn(async (_uid, clipId, jpegBase64) =>
      stills.setState({ [clipId]: { jpegBase64, capturedAt: Date.now() } }),
    ),
    removeStill: jest.fn(async (_uid, clipId) =>
      stills.setState({ [clipId]: undefined }),
    ),
    readStill: jest.fn(async (_uid, clipId) => stills.getState()[clipId]),
    subscribeToStill: jest.fn((_uid, clipId, listener) => {
      listener(stills.getState()[clipId]);
      return stills.subscribe(state => listener(state[clipId]));
    }),
  };
}

export function createMediaFakes() {
  const fileSystem = createFakeFileSystem();
  return {
    services: {
      fileSystem,
      camera: createFakeCamera(fileSystem.files),
      mediaStore: {
        put: jest.fn(async () => {}),
        getUrl: jest.fn(async objectKey => `https://media.test/${objectKey}`),
        remove: jest.fn(async () => {}),
      },
      thumbnails: {
        createThumbnail: jest.fn(async () => 'file:///cache/thumbnail.jpg'),
      },
    },
    backend: {
      monitor: createFakeMonitorApi(),
      clips: {
        createUpload: jest.fn(async ({ clipId }) => ({
          objectKey: getClipObjectKey('user-1', clipId),
        })),
        readClip: jest.fn(async () => {}),
      },
    },
  };
}
