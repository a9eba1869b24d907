import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { nativeFileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('nativeFileSystem', () => {
  it('excludes the clip directory from backups', async () => {
    await nativeFileSystem.ensureClipDirectory();
    expect(mkdir).toHaveBeenCalledWith('/documents/clips', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('removes an existing file', async () => {
    exists.mockResolvedValue(true);
    await nativeFileSystem.removeFile('/documents/clips/a.mp4');
    expect(unlink).toHaveBeenCalledWith('/documents/clips/a.mp4');
  });

  it('skips the removal of a missing file', async () => {
    exists.mockResolvedValue(false);
    await nativeFileSystem.removeFile('/documents/clips/a.mp4');
    expect(unlink).not.toHaveBeenCalled();
  });
});
