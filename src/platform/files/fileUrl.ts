export const FILE_SCHEME = 'file://';

export function toFileUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.replace(FILE_SCHEME, ''));
}
