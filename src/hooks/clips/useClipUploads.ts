// PLACEHOLDER
export function useClipUploads(): void {}
