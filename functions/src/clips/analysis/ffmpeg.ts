import { MAX_TARGET_SEC } from '@doorstep/core';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

/** Self-contained formats only: a playlist could reference other files or URLs. */
const ALLOWED_DEMUXERS = 'mov,matroska,avi,mpegts';
const MAX_PIXEL_COUNT = 8192 * 4320;
/** The longest target plus overtime. Bounds the memory that retained features use. */
export const MAX_DECODED_SEC = MAX_TARGET_SEC + 30 * 60;

export interface MediaSource {
  filePath: string;
  /** Kills the child process when aborted. */
  signal: AbortSignal;
}

export interface MediaInfo {
  hasAudio: boolean;
  hasVideo: boolean;
  /** `null` when the container declares none, as in streamed WebM. */
  declaredDurationSec: number | null;
}

interface ProbeOutput {
  streams?: { codec_type?: string }[];
  format?: { duration?: string };
}

/** ffmpeg or ffprobe ran and rejected the file. */
export class UnreadableMediaError extends Error {}

function buildInputArguments(filePath: string): string[] {
  return [
    ['-loglevel', 'quiet'],
    ['-protocol_whitelist', 'file'],
    ['-format_whitelist', ALLOWED_DEMUXERS],
    ['-max_pixels', String(MAX_PIXEL_COUNT)],
    ['-i', `file:${path.resolve(filePath)}`],
  ].flat();
}

/** Runs `command` on the source. `readOutput` receives file descriptors 1 and 3. */
export async function runMediaCommand<Result>(
  command: 'ffmpeg' | 'ffprobe',
  { filePath, signal }: MediaSource,
  options: { input?: string[]; output: string[] },
  readOutput: (stdout: Readable, metadata: Readable) => Promise<Result>,
): Promise<Result> {
  const child = spawn(
    command,
    [
      ...(options.input ?? []),
      ...buildInputArguments(filePath),
      ...options.output,
    ],
    {
      stdio: ['ignore', 'pipe', 'ignore', 'pipe'],
      // The decoder parses untrusted input, so it inherits no secrets.
      env: { PATH: process.env.PATH },
      signal,
      killSignal: 'SIGKILL',
    },
  );
  try {
    const [[exitCode, exitSignal], result] = await Promise.all([
      once(child, 'close'),
      readOutput(child.stdio[1] as Readable, child.stdio[3] as Readable),
    ]);
    if (exitSignal) {
      throw new Error(`${command} was terminated by ${exitSignal}`);
    }
    if (exitCode !== 0) {
      throw new UnreadableMediaError(
        `${command} exited with code ${exitCode} for filePath ${filePath}`,
      );
    }
    return result;
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code === 'ENOENT') {
      throw new Error(
        `${command} was not found on PATH; install ffmpeg 4.4 or later`,
        { cause },
      );
    }
    if (signal.aborted) {
      throw new Error(`${command} timed out for filePath ${filePath}`, {
        cause,
      });
    }
    throw cause;
  }
}

export async function probeMedia(source: MediaSource): Promise<MediaInfo> {
  const json = await runMediaCommand(
    'ffprobe',
    source,
    {
      output: [
        ['-show_entries', 'stream=codec_type:format=duration'],
        ['-of', 'json'],
      ].flat(),
    },
    stdout => text(stdout),
  );
  const { streams = [], format }: ProbeOutput = JSON.parse(json);
  const durationSec = Number(format?.duration);
  return {
    hasAudio: streams.some(stream => stream.codec_type === 'audio'),
    hasVideo: streams.some(stream => stream.codec_type === 'video'),
    declaredDurationSec: durationSec > 0 ? durationSec : null,
  };
}

/** Calls `onBlock` with each consecutive `blockByteCount` bytes of `stream`. */
export async function readBlocks(
  stream: Readable,
  blockByteCount: number,
  onBlock: (block: Buffer) => void | Promise<void>,
): Promise<void> {
  let pending = Buffer.alloc(0);
  for await (const chunk of stream) {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= blockByteCount) {
      await onBlock(pending.subarray(0, blockByteCount));
      pending = pending.subarray(blockByteCount);
    }
  }
}
