import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeFilePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*', video: 'video/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

function pickVideo(overrides = {}) {
  pick.mockResolvedValue([
    {
      uri: 'content://videos/1',
      name: 'Hall 10:15 #2.mp4',
      size: 2048,
      type: 'video/mp4',
      ...overrides,
    },
  ]);
  return nativeFilePicker.pickFile('video');
}

describe('nativeFilePicker', () => {
  it('returns the metadata of the picked file', async () => {
    expect(await pickVideo()).toMatchObject({
      name: 'Hall 10:15 #2.mp4',
      sizeBytes: 2048,
      mimeType: 'video/mp4',
    });
  });

  it('leaves unreported metadata undefined', async () => {
    expect(await pickVideo({ size: null, type: null })).toMatchObject({
      sizeBytes: undefined,
      mimeType: undefined,
    });
  });

  it('resolves to null when the owner cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await nativeFilePicker.pickFile('video')).toBeNull();
  });

  it('rejects with any other error', async () => {
    const error = { code: 'NULL_PRESENTER' };
    pick.mockRejectedValue(error);
    await expect(nativeFilePicker.pickFile('video')).rejects.toBe(error);
  });

  it('copies to a path that keeps only the extension of the name', async () => {
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => [
      { status: 'success', localUri: `file:///cache/1/${fileName}` },
    ]);
    const file = await pickVideo();
    expect(await file.copyToCache()).toBe('/cache/1/picked.mp4');
  });

  it('rejects with the cause when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space left on device' },
    ]);
    const file = await pickVideo();
    await expect(file.copyToCache()).rejects.toThrow('No space left on device');
  });
});
