import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { nativeShareSheet } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function shareCsv(name) {
  return nativeShareSheet.shareFile({
    name,
    mimeType: 'text/csv',
    content: 'Note\r\nCafé',
  });
}

describe('nativeShareSheet', () => {
  it('writes the content to the cache as UTF-8', async () => {
    await shareCsv('Maple.csv');
    expect(writeFile).toHaveBeenLastCalledWith(
      '/cache/export/Maple.csv',
      'Note\r\nCafé',
      'utf8',
    );
  });

  it('shares the file by its encoded URL', async () => {
    await shareCsv('Zoë history.csv');
    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/export/Zo%C3%AB%20history.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('keeps a name with separators inside the export directory', async () => {
    await shareCsv('../AC/DC.csv');
    expect(writeFile.mock.lastCall[0]).toBe('/cache/export/..-AC-DC.csv');
  });

  it('shares text with its subject', async () => {
    await nativeShareSheet.shareText({ subject: 'Maple', text: 'Hello' });
    expect(Share.open).toHaveBeenLastCalledWith({
      subject: 'Maple',
      message: 'Hello',
      failOnCancel: false,
    });
  });
});
