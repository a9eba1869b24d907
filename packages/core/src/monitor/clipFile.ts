/** Holds the longest absence at the monitor's bit rate. */
export const MAX_CLIP_SIZE_BYTES = 1_500_000_000;

export const CLIP_FILE_EXTENSIONS = {
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/x-m4v': 'm4v',
  'video/3gpp': '3gp',
  'video/webm': 'webm',
  'video/x-matroska': 'mkv',
  'video/x-msvideo': 'avi',
} as const;
export type ClipContentType = keyof typeof CLIP_FILE_EXTENSIONS;

export const CLIP_CONTENT_TYPES = Object.keys(
  CLIP_FILE_EXTENSIONS,
) as ClipContentType[];

export interface CreateUploadRequest {
  clipId: string;
  contentType: ClipContentType;
  sizeBytes: number;
}

export interface CreateUploadResponse {
  objectKey: string;
}

/** Some file providers report no MIME type or a generic one, so the extension also counts. */
export function findClipContentType(
  fileName: string,
  mimeType: string | undefined,
): ClipContentType | undefined {
  return (
    CLIP_CONTENT_TYPES.find(contentType => contentType === mimeType) ??
    CLIP_CONTENT_TYPES.find(contentType =>
      fileName.toLowerCase().endsWith(`.${CLIP_FILE_EXTENSIONS[contentType]}`),
    )
  );
}
