import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { analyzeClip } from './analyzeClip';
import { createClipDirectory, generateBarkingClip, runFfmpeg } from './testing';

const { createClip, getPath, removeDirectory } = createClipDirectory();
const barkingPath = getPath('barking.mp4');
beforeAll(() => generateBarkingClip(barkingPath));
afterEach(() => jest.restoreAllMocks());
afterAll(removeDirectory);

async function convertBarkingClip(fileName, outputArguments = ['-c', 'copy']) {
  await runFfmpeg(['-i', barkingPath, ...outputArguments, getPath(fileName)]);
  return getPath(fileName);
}

it.each([
  ['clip.mov', ['-c', 'copy']],
  ['clip.mts', ['-c', 'copy']],
  ['clip.avi', ['-c:v', 'mjpeg', '-c:a', 'pcm_s16le']],
  ['stereo.mp4', ['-c:v', 'copy', '-ac', '2', '-ar', '48000']],
  ['no-duration.webm', ['-c:v', 'libvpx', '-g', '5', '-live', '1']],
])('reads %s like the original MP4', async (fileName, outputArguments) => {
  const filePath = await convertBarkingClip(fileName, outputArguments);
  expect(await analyzeClip({ filePath })).toMatchObject({
    signs: ['bark'],
    firstSignSec: 5,
    durationSec: 20,
    limitations: [],
  });
});

it('keeps clip time when the audio track starts late', async () => {
  const filePath = await convertBarkingClip('late.mkv', [
    '-c:v',
    'copy',
    '-af',
    'asetpts=PTS+2.5/TB',
  ]);
  expect((await analyzeClip({ filePath })).firstSignClipSec).toBe(7);
});

it('treats punctuation in a file name as text', async () => {
  const filePath = getPath("-Maple's clip: $(1); 100%.mp4");
  await copyFile(barkingPath, filePath);
  expect((await analyzeClip({ filePath })).signs).toEqual(['bark']);
});

it('returns no outcome for a truncated quiet clip', async () => {
  const filePath = await createClip({ durationSec: 20 });
  const bytes = await readFile(filePath);
  await writeFile(filePath, bytes.subarray(0, bytes.length / 2));
  expect(await analyzeClip({ filePath })).toMatchObject({
    outcome: null,
    limitations: ['incomplete'],
  });
});

it.each([
  ['an empty file', ''],
  ['a text file', 'not a video'],
])('returns unreadable for %s', async (_, content) => {
  const filePath = getPath('invalid.mp4');
  await writeFile(filePath, content);
  expect(await analyzeClip({ filePath })).toMatchObject({
    outcome: null,
    limitations: ['unreadable'],
  });
});

it.each([
  ['concat.mp4', 'ffconcat version 1.0\nfile segment.ts\n'],
  [
    'hls.m3u8',
    '#EXTM3U\n#EXT-X-TARGETDURATION:20\n#EXTINF:20,\nsegment.ts\n#EXT-X-ENDLIST\n',
  ],
])('does not follow the playlist in %s', async (fileName, content) => {
  await convertBarkingClip('segment.ts');
  const filePath = getPath(fileName);
  await writeFile(filePath, content);
  expect((await analyzeClip({ filePath })).limitations).toEqual(['unreadable']);
});

it('rejects when the file does not exist', async () => {
  await expect(
    analyzeClip({ filePath: getPath('missing.mp4') }),
  ).rejects.toThrow('no such file');
});

it('rejects when ffmpeg is not installed', async () => {
  jest.replaceProperty(process, 'env', { PATH: getPath('missing') });
  await expect(analyzeClip({ filePath: barkingPath })).rejects.toThrow(
    'install ffmpeg',
  );
});

it('rejects after timeoutMs', async () => {
  await expect(
    analyzeClip({ filePath: barkingPath, timeoutMs: 1 }),
  ).rejects.toThrow('timed out');
});

it.each([
  { startSec: 9, endSec: 3 },
  { startSec: 0, endSec: NaN },
])('rejects the interval from $startSec to $endSec', async interval => {
  await expect(
    analyzeClip({ filePath: barkingPath, absenceIntervals: [interval] }),
  ).rejects.toThrow('absenceIntervals must');
});
