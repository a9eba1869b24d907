import { createUpload } from './createUpload';
import { createClipAccount } from './testing/clipAccount';

const FREE_SESSION_USED = { active: false, freeSessionUsed: true };

it('issues the object key under the owner', async () => {
  const { dependencies, uid } = await createClipAccount();
  expect(await createUpload(dependencies, uid, 'clip-1')).toEqual({
    objectKey: `users/${uid}/clips/clip-1`,
  });
});

it('admits the clip of the free session', async () => {
  const { dependencies, uid, clip } = await createClipAccount({
    entitlement: { ...FREE_SESSION_USED, freeSessionId: 'session-1' },
  });
  expect(await createUpload(dependencies, uid, clip.id)).toEqual({
    objectKey: clip.objectKey,
  });
});

it.each([
  [
    'no subscription',
    { entitlement: FREE_SESSION_USED },
    'failed-precondition',
  ],
  ['a deleted clip', { clip: { deletedAt: 1 } }, 'not-found'],
  ['a deleted session', { session: { deletedAt: 1 } }, 'not-found'],
])('refuses an account with %s', async (_title, options, code) => {
  const { dependencies, uid } = await createClipAccount(options);
  await expect(createUpload(dependencies, uid, 'clip-1')).rejects.toMatchObject(
    {
      code,
    },
  );
});

it('refuses another user’s clip', async () => {
  const { dependencies } = await createClipAccount();
  await expect(
    createUpload(dependencies, 'another-user', 'clip-1'),
  ).rejects.toMatchObject({ code: 'not-found' });
});

it('reports itself unavailable without clipStorage', async () => {
  await expect(createUpload({}, 'user-1', 'clip-1')).rejects.toMatchObject({
    code: 'unimplemented',
  });
});
