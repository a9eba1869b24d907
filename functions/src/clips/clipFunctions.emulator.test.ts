import { setTimeout } from 'node:timers/promises';
import { MAX_CLIP_SIZE_BYTES } from '@doorstep/core';
import { buildClip, buildSession } from '@doorstep/core/testing';
import { getMediaUrl, sendMediaRequest } from '../../../dev/mediaClient';
import {
  getEmulatorAdmin,
  writeRecords,
} from '../../../dev/server/emulatorAdmin';
import { createTestAccount } from '../../../dev/server/testAccount';

const POLL_INTERVAL_MS = 200;
const REMOVAL_TIMEOUT_MS = 45_000;

let account;

beforeAll(async () => {
  account = await createTestAccount('newSubscriber');
});

afterAll(async () => {
  await account.closeClients();
  await getEmulatorAdmin().firestore.terminate();
});

/** Resolves to the last HTTP status, which is 404 unless the timeout passed. */
async function waitUntilRemoved(objectKey) {
  const deadline = Date.now() + REMOVAL_TIMEOUT_MS;
  for (;;) {
    const { status } = await fetch(getMediaUrl(objectKey));
    if (status === 404 || Date.now() > deadline) {
      return status;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

it.each([
  ['contentType', 'application/pdf'],
  ['sizeBytes', 0],
  ['sizeBytes', MAX_CLIP_SIZE_BYTES + 1],
  ['clipId', '../clip'],
])('createUpload refuses the %s %s', async (field, value) => {
  const request = { clipId: 'clip-1', contentType: 'video/mp4', sizeBytes: 1 };
  await expect(
    account.backend.clips.createUpload({ ...request, [field]: value }),
  ).rejects.toMatchObject({ code: 'invalidRequest' });
});

it('removes the stored video when its session is deleted', async () => {
  const clip = buildClip({}, account.uid);
  const session = buildSession({ id: clip.sessionId, clipId: clip.id });
  await writeRecords(account.uid, { sessions: [session], clips: [clip] });
  await sendMediaRequest('PUT', clip.objectKey, new Blob(['video']));

  await writeRecords(account.uid, { sessions: [{ ...session, deletedAt: 1 }] });
  expect(await waitUntilRemoved(clip.objectKey)).toBe(404);
});
