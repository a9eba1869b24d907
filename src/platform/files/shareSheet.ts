import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../../services/files';
import { nativeFileSystem } from './fileSystem';
import { toFileUrl } from './fileUrl';

// Of the app's private directories, the library's FileProvider on Android exposes only the cache.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`;
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

export const nativeShareSheet: ShareSheet = {
  async shareText({ subject, text }) {
    await Share.open({ subject, message: text, failOnCancel: false });
  },

  async shareFile({ name, mimeType, content }) {
    // The receiving app can read a file after `open` resolves, so it stays until the next export.
    await nativeFileSystem.removeFile(EXPORT_DIRECTORY);
    await mkdir(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${name.replace(RESERVED_CHARACTERS, '-')}`;
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: toFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
