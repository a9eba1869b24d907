import type { ClipInterval } from '@doorstep/core';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  SAMPLE_RATE_HZ,
  synthesizeAudio,
  type SoundInterval,
} from './synthesizeAudio';

export interface GeneratedClipOptions {
  /** The extension selects the container. */
  filePath: string;
  durationSec: number;
  sounds?: readonly SoundInterval[];
  /** 0 gives the digital silence of a muted microphone. */
  noiseAmplitude?: number;
  hasAudio?: boolean;
  /** When the rectangle that represents the dog moves back and forth. */
  movement?: ClipInterval;
  /** An ffmpeg filter chain applied to the finished picture. */
  videoFilter?: string;
  keyframeIntervalSec?: number;
  height?: number;
  frameRate?: number;
}

export async function runFfmpeg(
  args: readonly string[],
  input?: Uint8Array,
): Promise<void> {
  const execution = promisify(execFile)('ffmpeg', [
    '-loglevel',
    'error',
    '-y',
    ...args,
  ]);
  execution.child.stdin?.end(input);
  await execution;
}

function buildSceneFilter({
  movement = { startSec: 0, endSec: 0 },
  videoFilter = 'null',
  height = 120,
  frameRate = 5,
}: GeneratedClipOptions): string {
  const width = (height * 4) / 3;
  const position = `W*(0.4+0.35*sin(0.9*clip(t,${movement.startSec},${movement.endSec})))`;
  return [
    `color=0x9aa0b0:size=${width}x${height}:rate=${frameRate},drawbox=y=ih*0.6:color=0x8a7660:thickness=fill[room]`,
    `color=0x50301a:size=${width / 5}x${height / 5}:rate=${frameRate}[dog]`,
    `[room][dog]overlay=x='${position}':y=H*0.55,${videoFilter},format=yuv420p`,
  ].join(';');
}

/** Writes an H.264 video of a room with a dog, by default still and quiet. */
export async function generateClip(
  options: GeneratedClipOptions,
): Promise<void> {
  const {
    filePath,
    durationSec,
    sounds = [],
    noiseAmplitude = 0.003,
    hasAudio = true,
    keyframeIntervalSec = 1,
  } = options;
  const audio = hasAudio
    ? new Uint8Array(
        synthesizeAudio(durationSec, sounds, noiseAmplitude).buffer,
      )
    : undefined;
  await runFfmpeg(
    [
      audio
        ? ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-i', 'pipe:0']
        : [],
      ['-filter_complex', buildSceneFilter(options)],
      ['-t', String(durationSec)],
      ['-c:v', 'libx264', '-preset', 'ultrafast'],
      ['-force_key_frames', `expr:gte(t,n_forced*${keyframeIntervalSec})`],
      ['-c:a', 'aac', '-movflags', '+faststart'],
      [`file:${filePath}`],
    ].flat(),
    audio,
  );
}

/** Writes a 20 s video that reads as mild, with barking from 5 s to 8 s. */
export function generateBarkingClip(filePath: string): Promise<void> {
  return generateClip({
    filePath,
    durationSec: 20,
    sounds: [{ sound: 'bark', startSec: 5, endSec: 8 }],
  });
}
