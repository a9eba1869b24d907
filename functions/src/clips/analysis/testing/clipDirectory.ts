import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generateClip, type GeneratedClipOptions } from './generateClip';

/** Creates a temporary directory for generated clips. */
export function createClipDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'doorstep-clips-'));
  return {
    getPath: (fileName: string) => path.join(directory, fileName),
    async createClip(options: Omit<GeneratedClipOptions, 'filePath'>) {
      const filePath = path.join(directory, `${randomUUID()}.mp4`);
      await generateClip({ ...options, filePath });
      return filePath;
    },
    removeDirectory: () => rmSync(directory, { recursive: true }),
  };
}
