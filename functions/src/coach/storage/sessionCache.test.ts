import { createSessionCache } from './sessionCache';

describe('createSessionCache', () => {
  it('fetches nothing while the revision is unchanged', async () => {
    const fetchSessions = jest.fn().mockResolvedValue([{ id: 'a' }]);
    const cache = createSessionCache(fetchSessions);
    await cache.readSessions('user-1', 4);
    expect(await cache.readSessions('user-1', 4)).toEqual([{ id: 'a' }]);
    expect(fetchSessions).toHaveBeenCalledTimes(1);
  });

  it('merges the sessions changed after the cached revision', async () => {
    const fetchSessions = jest
      .fn()
      .mockResolvedValueOnce([{ id: 'a' }, { id: 'b' }])
      .mockResolvedValueOnce([{ id: 'b', deletedAt: 1 }]);
    const cache = createSessionCache(fetchSessions);
    await cache.readSessions('user-1', 4);
    expect(await cache.readSessions('user-1', 5)).toEqual([
      { id: 'a' },
      { id: 'b', deletedAt: 1 },
    ]);
    expect(fetchSessions).toHaveBeenLastCalledWith('user-1', 4);
  });

  it('keeps accounts separate', async () => {
    const cache = createSessionCache(async uid => [{ id: uid }]);
    await cache.readSessions('user-1', 1);
    expect(await cache.readSessions('user-2', 1)).toEqual([{ id: 'user-2' }]);
  });

  it('evicts the least recently used account past maxRecordCount', async () => {
    const fetchSessions = jest.fn().mockResolvedValue([{ id: 'a' }]);
    const cache = createSessionCache(fetchSessions, 4);
    for (const uid of [
      'user-1',
      'user-2',
      'user-1',
      'user-3',
      'user-1',
      'user-2',
    ]) {
      await cache.readSessions(uid, 1);
    }
    expect(fetchSessions.mock.calls.map(([uid]) => uid)).toEqual([
      'user-1',
      'user-2',
      'user-3',
      'user-2',
    ]);
  });
});
