// PLACEHOLDER
export function createDirectoryClipStorage(): undefined {
  return undefined;
}
