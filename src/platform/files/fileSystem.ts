import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../../services/files';
import { toFileUrl } from './fileUrl';

// iOS moves the app's container on an update, so this path is valid for one launch only.
const clipDirectory = `${DocumentDirectoryPath}/clips`;

export const nativeFileSystem: FileSystem = {
  clipDirectory,
  readText: path => readFile(path, 'utf8'),
  readBase64: path => readFile(path, 'base64'),
  getSizeBytes: async path => (await stat(path)).size,
  hasFile: exists,
  // On Android, the manifest excludes all files from backups.
  ensureClipDirectory: () =>
    mkdir(clipDirectory, { NSURLIsExcludedFromBackupKey: true }),
  moveFile,
  async removeFile(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
  async clearCache() {
    const entries = await readDir(CachesDirectoryPath);
    // The system owns some entries and refuses their removal.
    await Promise.allSettled(entries.map(entry => unlink(entry.path)));
  },
  getUrl: async path => toFileUrl(path),
};
