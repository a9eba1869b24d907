import { getMonitorStillPath, getTombstonePath } from '@doorstep/core';
import { logger } from 'firebase-functions/logger';
import { createClipDirectory, generateBarkingClip } from './analysis/testing';
import { readClip } from './readClip';
import { createClipAccount } from './testing/clipAccount';
import { handleClipChange, handleSessionChange } from './triggers';

const clipDirectory = createClipDirectory();
const videoPath = clipDirectory.getPath('barking.mp4');

beforeAll(() => generateBarkingClip(videoPath));
afterAll(clipDirectory.removeDirectory);

async function createAccount(options) {
  const account = await createClipAccount({ videoPath, ...options });
  const { dependencies, uid, clip } = account;
  return {
    ...account,
    ...dependencies,
    requestReading: () => readClip(dependencies, uid, clip.sessionId),
    runTrigger: before =>
      handleClipChange(dependencies, uid, { before, after: clip }),
  };
}

describe('readClip', () => {
  it('returns the outcome, signs and first sign of the stored video', async () => {
    const { requestReading } = await createAccount();
    expect(await requestReading()).toMatchObject({
      outcome: 'mild',
      signs: ['bark'],
      firstSignSec: 5,
    });
  });

  it('analyzes a clip only once', async () => {
    const { requestReading, clipStorage } = await createAccount();
    await requestReading();
    await requestReading();
    expect(clipStorage.downloadObject).toHaveBeenCalledTimes(1);
  });

  it('ignores barking while the owner was home', async () => {
    const departures = [{ startSec: 12, endSec: 22 }];
    const { requestReading } = await createAccount({
      clip: { source: 'monitor', startOffsetSec: 2, departures },
    });
    expect(await requestReading()).toMatchObject({ outcome: 'calm' });
  });

  it('refuses a clip that is not uploaded', async () => {
    const { requestReading } = await createAccount({
      clip: { uploadState: 'uploading' },
    });
    await expect(requestReading()).rejects.toMatchObject({ code: 'not-found' });
  });

  it('stores the failure when the object is missing', async () => {
    const account = await createAccount();
    account.clipStorage.downloadObject.mockResolvedValue(false);
    await expect(account.requestReading()).rejects.toThrow('no object');
    expect(await account.readStoredClip()).toHaveProperty('readingFailedAt');
  });

  it('clears a stored failure after a successful retry', async () => {
    const account = await createAccount({ clip: { readingFailedAt: 1 } });
    await account.requestReading();
    expect(await account.readStoredClip()).not.toHaveProperty(
      'readingFailedAt',
    );
  });
});

describe('handleClipChange', () => {
  it('stores a suggestion and keeps the owner’s answer', async () => {
    const { runTrigger, readStoredSession } = await createAccount();
    await runTrigger();
    expect(await readStoredSession()).toMatchObject({
      outcome: 'calm',
      signs: [],
      aiSuggestion: { outcome: 'mild', signs: ['bark'] },
    });
  });

  it('attaches a late recording to a session without a clip', async () => {
    const account = await createAccount({ session: { monitorLostAt: 1 } });
    await account.runTrigger();
    expect((await account.readStoredSession()).clipId).toBe('clip-1');
  });

  it('leaves a session that has another clip unchanged', async () => {
    const account = await createAccount({ session: { clipId: 'clip-2' } });
    await account.runTrigger();
    expect(await account.readStoredSession()).toEqual(account.session);
  });

  it('waits for the departures of a monitor’s clip', async () => {
    const account = await createAccount({ clip: { source: 'monitor' } });
    await account.runTrigger();
    expect(account.clipStorage.downloadObject).not.toHaveBeenCalled();
  });

  it('does not analyze again when the failure is stored', async () => {
    const account = await createAccount({ clip: { readingFailedAt: 1 } });
    await account.runTrigger({ ...account.clip, readingFailedAt: undefined });
    expect(account.clipStorage.downloadObject).not.toHaveBeenCalled();
  });

  it('stores a failure in place of a reading without paid access', async () => {
    jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
    const { runTrigger, readStoredClip, clipStorage } = await createAccount({
      entitlement: { freeSessionUsed: true },
    });
    await runTrigger();
    expect(clipStorage.downloadObject).not.toHaveBeenCalled();
    expect(await readStoredClip()).toHaveProperty('readingFailedAt');
  });

  it('writes nothing once the account has a tombstone', async () => {
    const account = await createAccount();
    await account.firestore.doc(getTombstonePath(account.uid)).set({});
    await account.runTrigger();
    expect(await account.readStoredClip()).toEqual(account.clip);
  });

  it('removes the still when the session has ended', async () => {
    const { firestore, uid, runTrigger } = await createAccount({
      clip: { source: 'monitor', uploadState: 'pending', departures: [] },
    });
    const still = firestore.doc(getMonitorStillPath(uid, 'clip-1'));
    await still.set({ jpegBase64: 'AAAA' });
    await runTrigger();
    expect((await still.get()).exists).toBe(false);
  });

  it('removes the suggestion of a deleted clip', async () => {
    const { runTrigger, readStoredSession } = await createAccount({
      clip: { deletedAt: 1 },
      session: { aiSuggestion: { outcome: 'mild', signs: [], confidence: 1 } },
    });
    await runTrigger();
    expect(await readStoredSession()).not.toHaveProperty('aiSuggestion');
  });
});

describe('handleSessionChange', () => {
  it('removes the suggestion when an unread clip replaces its clip', async () => {
    const aiSuggestion = { outcome: 'mild', signs: [], confidence: 1 };
    const { dependencies, uid, session, readStoredSession } =
      await createAccount({ session: { clipId: 'clip-1', aiSuggestion } });
    await handleSessionChange(dependencies, uid, {
      before: { ...session, clipId: 'clip-0' },
      after: session,
    });
    expect(await readStoredSession()).not.toHaveProperty('aiSuggestion');
  });
});
