import { existsSync } from 'node:fs';
import { copyFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { ClipStorage } from '../../functions/src/clips/clipStorage';

/** Excludes dots, so that no key leaves the directory. */
const OBJECT_KEY_PATTERN = /^users\/[\w-]+\/[\w/-]*$/;

export function isValidObjectKey(objectKey: string): boolean {
  return OBJECT_KEY_PATTERN.test(objectKey);
}

/** Also accepts a key prefix that ends in a slash, and then returns a directory. */
export function getObjectPath(objectKey: string): string {
  const directory = process.env.DEV_MEDIA_DIRECTORY;
  if (!directory) {
    throw new Error('DEV_MEDIA_DIRECTORY is not set');
  }
  if (!isValidObjectKey(objectKey)) {
    throw new Error(
      `objectKey must match ${OBJECT_KEY_PATTERN}, received ${objectKey}`,
    );
  }
  return path.join(directory, objectKey);
}

export function createDirectoryClipStorage(): ClipStorage {
  return {
    async downloadObject(objectKey, destinationPath) {
      const objectPath = getObjectPath(objectKey);
      if (!existsSync(objectPath)) {
        return false;
      }
      await copyFile(objectPath, destinationPath);
      return true;
    },
    removeObject: objectKey => rm(getObjectPath(objectKey), { force: true }),
    removeObjectsWithPrefix: prefix =>
      rm(getObjectPath(prefix), { recursive: true, force: true }),
  };
}
