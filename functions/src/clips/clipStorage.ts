/** The server's access to the objects that the app's `MediaStore` uploads. */
export interface ClipStorage {
  /** Resolves to false when no object has `objectKey`. */
  downloadObject(objectKey: string, destinationPath: string): Promise<boolean>;
  /** Resolves also when no object has `objectKey`. */
  removeObject(objectKey: string): Promise<void>;
  removeObjectsWithPrefix(prefix: string): Promise<void>;
}
