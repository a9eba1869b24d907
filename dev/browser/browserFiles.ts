import type {
  FilePicker,
  FileSystem,
  PickedFile,
} from '../../src/services/files';

// Files are kept in Cache Storage, so that they survive a reload as a phone's files do.
const CACHE_NAME = 'files';

const ACCEPTED_TYPES = {
  spreadsheet: '.csv,.tsv,.txt,.xlsx,.xls,.ods,.numbers',
  video: 'video/*',
};

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(path, new Response(blob));
}

async function readBlob(path: string): Promise<Blob> {
  const response = await caches.match(path);
  if (!response) {
    throw new Error(`no file at ${path}`);
  }
  return response.blob();
}

async function removeFile(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(path);
}

export const browserFileSystem: FileSystem = {
  clipDirectory: '/clips',
  readText: async path => (await readBlob(path)).text(),
  async readBase64(path) {
    const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
  getSizeBytes: async path => (await readBlob(path)).size,
  hasFile: async path => (await caches.match(path)) !== undefined,
  ensureClipDirectory: async () => {},
  async moveFile(sourcePath, destinationPath) {
    await writeBlob(destinationPath, await readBlob(sourcePath));
    await removeFile(sourcePath);
  },
  removeFile,
  async clearCache() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    await Promise.all(
      requests
        .filter(({ url }) => url.includes('/cache/'))
        .map(({ url }) => removeFile(url)),
    );
  },
  getUrl: async path => URL.createObjectURL(await readBlob(path)),
};

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    mimeType: file.type || undefined,
    async copyToCache() {
      const path = `/cache/${crypto.randomUUID()}`;
      await writeBlob(path, file);
      return path;
    },
  };
}

export const browserFilePicker: FilePicker = {
  pickFile: kind =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = ACCEPTED_TYPES[kind];
      input.onchange = () =>
        resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
