import type { ClipInterval } from '@doorstep/core';
import { createSeededRandom } from '@doorstep/core/testing';

export const SAMPLE_RATE_HZ = 16_000;
const SOUND_AMPLITUDE = 0.15;
const FADE_SEC = 0.02;

/** `pitchRise` is the fraction by which the pitch rises mid-sound; `harmonics` holds amplitudes. */
const SOUND_MODELS = {
  bark: {
    lengthSec: 0.16,
    periodSec: 0.5,
    pitchHz: 420,
    pitchRise: 0.25,
    harmonics: [0.7, 1, 0.5, 0.2],
  },
  howl: {
    lengthSec: 2.2,
    periodSec: 3,
    pitchHz: 380,
    pitchRise: 0.2,
    harmonics: [1, 0.5, 0.1],
  },
  whine: {
    lengthSec: 0.5,
    periodSec: 1,
    pitchHz: 1100,
    pitchRise: 0.2,
    harmonics: [1, 0.1],
  },
  beep: {
    lengthSec: 0.25,
    periodSec: 0.5,
    pitchHz: 1000,
    pitchRise: 0,
    harmonics: [1],
  },
  speech: {
    lengthSec: 0.2,
    periodSec: 0.35,
    pitchHz: 130,
    pitchRise: 0.1,
    harmonics: [0.8, 0.6, 0.7, 1, 0.6, 0.3],
  },
};

/** A sound that repeats from `startSec` until `endSec`. */
export interface SoundInterval extends ClipInterval {
  sound: keyof typeof SOUND_MODELS;
}

function addSound(
  samples: Float32Array,
  sound: SoundInterval['sound'],
  startSec: number,
): void {
  const { lengthSec, pitchHz, pitchRise, harmonics } = SOUND_MODELS[sound];
  const soundSamples = samples.subarray(
    Math.round(startSec * SAMPLE_RATE_HZ),
    Math.round((startSec + lengthSec) * SAMPLE_RATE_HZ),
  );
  let phase = 0;
  soundSamples.forEach((sample, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const pitchFactor =
      1 + pitchRise * Math.sin((Math.PI * timeSec) / lengthSec);
    phase += (2 * Math.PI * pitchHz * pitchFactor) / SAMPLE_RATE_HZ;
    const envelope = Math.min(
      1,
      timeSec / FADE_SEC,
      (lengthSec - timeSec) / FADE_SEC,
    );
    const value = harmonics.reduce(
      (sum, amplitude, harmonicIndex) =>
        sum + amplitude * Math.sin((harmonicIndex + 1) * phase),
      0,
    );
    soundSamples[index] = sample + SOUND_AMPLITUDE * envelope * value;
  });
}

/** Returns mono samples at `SAMPLE_RATE_HZ`: `sounds` over seeded white noise. */
export function synthesizeAudio(
  durationSec: number,
  sounds: readonly SoundInterval[],
  noiseAmplitude: number,
): Float32Array {
  const getRandomValue = createSeededRandom(1);
  const samples = new Float32Array(
    Math.round(durationSec * SAMPLE_RATE_HZ),
  ).map(() => (2 * getRandomValue() - 1) * noiseAmplitude);
  for (const { sound, startSec, endSec } of sounds) {
    const { lengthSec, periodSec } = SOUND_MODELS[sound];
    for (
      let timeSec = startSec;
      timeSec + lengthSec <= endSec;
      timeSec += periodSec
    ) {
      addSound(samples, sound, timeSec);
    }
  }
  return samples;
}
