import { getRecordPath, MAX_DEPARTURE_COUNT } from '@doorstep/core';
import { buildClip, buildClipReading } from '@doorstep/core/testing';
import {
  createCallers,
  pushRecord,
  writeAsServer,
} from './testing/rulesEnvironment';
import {
  PERMISSION_DENIED,
  testSyncedRecordRules,
} from './testing/syncedRecordRules';

const DEPARTURE = { startSec: 0, endSec: 60 };

testSyncedRecordRules('clips', {
  buildRecord: uid =>
    buildClip(
      {
        source: 'monitor',
        startOffsetSec: 1,
        departures: Array(MAX_DEPARTURE_COUNT).fill(DEPARTURE),
        deletedAt: 1,
      },
      uid,
    ),
  invalidValues: [
    ['sessionId', '../session'],
    ['objectKey', 'users/another-user/clips/clip-1'],
    ['source', 'webcam'],
    ['durationSec', 86_401],
    ['uploadState', 'paused'],
    ['startOffsetSec', -1],
    ['departures', Array(MAX_DEPARTURE_COUNT + 1).fill(DEPARTURE)],
    ['departures', [DEPARTURE, { startSec: 9, endSec: 8 }]],
    ['departures', [{ ...DEPARTURE, note: 'text' }]],
    ['deletedAt', 'today'],
    ['reading', buildClipReading()],
    ['readingFailedAt', 1],
  ],
});

describe('a clip that the server has read', () => {
  async function pushChanges(getChangedClip) {
    const { owner, uid } = createCallers();
    const clip = buildClip({ reading: buildClipReading() }, uid);
    const path = getRecordPath(uid, 'clips', clip.id);
    await writeAsServer(path, clip);
    return pushRecord(owner, uid, path, getChangedClip(clip));
  }

  it('can be marked as deleted', async () => {
    await expect(
      pushChanges(clip => ({ ...clip, deletedAt: 1 })),
    ).resolves.toBeUndefined();
  });

  it.each([
    ['reading', buildClipReading({ outcome: 'calm' })],
    ['sessionId', 'session-2'],
  ])('cannot have its %s changed', async (field, value) => {
    await expect(
      pushChanges(clip => ({ ...clip, [field]: value })),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
