/** Paths are absolute and have no `file://` scheme. */
export interface FileSystem {
  /** Persistent, and excluded from device backups. */
  clipDirectory: string;
  /** Decodes the file as UTF-8. */
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  getSizeBytes(path: string): Promise<number>;
  hasFile(path: string): Promise<boolean>;
  /** Creates `clipDirectory` when it is missing. */
  ensureClipDirectory(): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves also when `path` does not exist. */
  removeFile(path: string): Promise<void>;
  /** Removes exports, thumbnails and copies of picked files. */
  clearCache(): Promise<void>;
  /** Returns a URL of the file that `fetch`, images and the video player accept. */
  getUrl(path: string): Promise<string>;
}

export interface PickedFile {
  name: string;
  /** Undefined when the provider does not report it. */
  sizeBytes?: number;
  mimeType?: string;
  /** Copies the file into the app's cache and resolves to the copy's path. */
  copyToCache(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to `null` when the owner cancels. */
  pickFile(kind: 'spreadsheet' | 'video'): Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Encoded as UTF-8. */
  content: string;
}

/** Both methods resolve also when the owner cancels. */
export interface ShareSheet {
  shareText(message: { subject: string; text: string }): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
