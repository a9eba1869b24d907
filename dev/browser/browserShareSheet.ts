import type { SharedFile, ShareSheet } from '../../src/services/files';

async function downloadFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
}

/** Whatever the app shares is downloaded. */
export const browserShareSheet: ShareSheet = {
  shareFile: downloadFile,
  shareText: ({ subject, text }) =>
    downloadFile({
      name: `${subject}.txt`,
      mimeType: 'text/plain',
      content: text,
    }),
};
