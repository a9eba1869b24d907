import { findClipContentType } from './clipFile';

it.each([
  ['clip', 'video/mp4', 'video/mp4'],
  ['IMG_0042.MOV', undefined, 'video/quicktime'],
  ['porch.2026.mkv', 'application/octet-stream', 'video/x-matroska'],
  ['notes.mp4.pdf', 'application/pdf', undefined],
])('maps %s with MIME type %s to %s', (fileName, mimeType, expected) => {
  expect(findClipContentType(fileName, mimeType)).toBe(expected);
});
