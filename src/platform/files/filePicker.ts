import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker } from '../../services/files';
import { toFilePath } from './fileUrl';

const FILE_TYPES = {
  // Providers report CSV files under many types, and a filter would disable some of them.
  spreadsheet: types.allFiles,
  video: types.video,
};

async function copyToCache(uri: string, name: string): Promise<string> {
  // Each copy gets its own directory. A fixed name is safe where native code parses a path as a URL.
  const extension = /\.\w+$/.exec(name)?.[0] ?? '';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: `picked${extension}` }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copying ${name} to the cache failed: ${copy.copyError}`);
  }
  return toFilePath(copy.localUri);
}

export const nativeFilePicker: FilePicker = {
  async pickFile(kind) {
    try {
      const [file] = await pick({ type: FILE_TYPES[kind] });
      const name = file.name ?? 'Untitled';
      return {
        name,
        sizeBytes: file.size ?? undefined,
        mimeType: file.type ?? undefined,
        copyToCache: () => copyToCache(file.uri, name),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
