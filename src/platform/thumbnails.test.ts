import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { nativeThumbnails } from './thumbnails';

jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(async () => ({ path: '/cache/a.jpeg' })),
}));

const OPTIONS = {
  videoUrl: 'file:///Application%20Support/a.mp4',
  positionSec: 5,
  cacheKey: 'a',
};

it.each([
  ['ios', '/Application Support/a.mp4'],
  ['android', OPTIONS.videoUrl],
])('passes a local file on %s as %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await nativeThumbnails.createThumbnail(OPTIONS);
  expect(createThumbnail).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: expectedUrl, timeStamp: 5000 }),
  );
});

it.each(['/cache/a.jpeg', 'file:///cache/a.jpeg'])(
  'returns a file URL for the native path %s',
  async path => {
    createThumbnail.mockResolvedValueOnce({ path });
    expect(await nativeThumbnails.createThumbnail(OPTIONS)).toBe(
      'file:///cache/a.jpeg',
    );
  },
);
