import { analyzeClip } from './analyzeClip';
import { createClipDirectory, generateBarkingClip } from './testing';

const { createClip, getPath, removeDirectory } = createClipDirectory();
afterAll(removeDirectory);

async function analyzeGeneratedClip(options) {
  return analyzeClip({
    filePath: await createClip({ durationSec: 10, ...options }),
  });
}

describe('audio', () => {
  it('returns calm for a still dog in a quiet room', async () => {
    expect(await analyzeGeneratedClip({})).toMatchObject({
      outcome: 'calm',
      signs: [],
      firstSignSec: null,
      durationSec: 10,
      limitations: [],
    });
  });

  it('returns mild and the time of a short run of barks', async () => {
    const filePath = getPath('barking.mp4');
    await generateBarkingClip(filePath);
    expect(await analyzeClip({ filePath })).toMatchObject({
      outcome: 'mild',
      firstSignSec: 5,
      timeline: { events: [{ sign: 'bark', startSec: 5, endSec: 8 }] },
    });
  });

  it.each(['bark', 'howl', 'whine'])('detects a repeated %s', async sound => {
    const reading = await analyzeGeneratedClip({
      sounds: [{ sound, startSec: 2, endSec: 8 }],
    });
    expect(reading.signs).toEqual([sound]);
  });

  it.each(['beep', 'speech'])('ignores repeated %s sounds', async sound => {
    const reading = await analyzeGeneratedClip({
      sounds: [{ sound, startSec: 2, endSec: 8 }],
    });
    expect(reading.outcome).toBe('calm');
  });

  it('detects barks that alternate with howls', async () => {
    const reading = await analyzeGeneratedClip({
      sounds: [
        { sound: 'bark', startSec: 1, endSec: 3 },
        { sound: 'howl', startSec: 3.5, endSec: 6 },
        { sound: 'bark', startSec: 6.5, endSec: 8 },
      ],
    });
    expect(reading.signs).toEqual(['bark', 'howl']);
  });

  it('detects barks over loud stationary noise', async () => {
    const reading = await analyzeGeneratedClip({
      sounds: [{ sound: 'bark', startSec: 2, endSec: 8 }],
      noiseAmplitude: 0.05,
    });
    expect(reading.signs).toEqual(['bark']);
  });

  it('includes a howl that the end of the clip interrupts', async () => {
    const reading = await analyzeGeneratedClip({
      sounds: [{ sound: 'howl', startSec: 5.5, endSec: 12 }],
    });
    expect(reading.timeline.events).toEqual([
      { sign: 'howl', startSec: 5, endSec: 10 },
    ]);
  });
});

describe('video', () => {
  const videoOnly = { durationSec: 60, hasAudio: false };
  const movement = { startSec: 10, endSec: 50 };
  const exposureFilter =
    "eq=brightness='0.2*sin(t)':contrast='1+0.3*sin(2*t)':eval=frame";
  const noiseFilter = 'noise=alls=40:allf=t';

  it.each([1, 2, 5, 10])(
    'detects sustained movement with keyframes %i s apart',
    async keyframeIntervalSec => {
      const reading = await analyzeGeneratedClip({
        ...videoOnly,
        movement,
        keyframeIntervalSec,
      });
      expect(reading.timeline.events).toEqual([{ sign: 'pace', ...movement }]);
    },
  );

  it('detects movement through exposure changes and sensor noise', async () => {
    const reading = await analyzeGeneratedClip({
      ...videoOnly,
      movement,
      videoFilter: `${exposureFilter},${noiseFilter}`,
    });
    expect(reading.timeline.events).toEqual([{ sign: 'pace', ...movement }]);
  });

  it.each([
    ['a brief change of position', { movement: { startSec: 10, endSec: 14 } }],
    ['exposure changes', { videoFilter: `vignette,${exposureFilter}` }],
    ['sensor noise', { videoFilter: noiseFilter }],
    [
      'a flickering screen',
      { videoFilter: "drawbox=10:10:30:20:white:fill:enable='lt(mod(t,2),1)'" },
    ],
  ])('ignores %s', async (_, options) => {
    expect(
      await analyzeGeneratedClip({ ...videoOnly, ...options }),
    ).toMatchObject({ signs: [], limitations: ['noAudioTrack'] });
  });
});

describe('limitations', () => {
  const darkFilter = 'lutyuv=y=16+val/16';

  it.each([
    ['noAudioTrack', { hasAudio: false }],
    ['silent', { noiseAmplitude: 0 }],
    ['dark', { videoFilter: darkFilter }],
    ['tooFewFrames', { keyframeIntervalSec: 30 }],
    ['tooFewFrames', { keyframeIntervalSec: 5 }],
    ['tooShort', { durationSec: 2 }],
  ])('returns %s and no outcome', async (limitation, options) => {
    expect(await analyzeGeneratedClip(options)).toMatchObject({
      outcome: null,
      confidence: 0,
      limitations: [limitation],
    });
  });

  it('reports barking in a dark clip', async () => {
    const reading = await analyzeGeneratedClip({
      videoFilter: darkFilter,
      sounds: [{ sound: 'bark', startSec: 2, endSec: 4 }],
    });
    expect(reading).toMatchObject({
      outcome: 'mild',
      signs: ['bark'],
      limitations: ['dark'],
    });
  });
});
