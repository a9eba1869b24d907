import {
  checkImportFile,
  CSV_ENCODING_ERROR,
  type CsvError,
} from '@doorstep/core';
import type { FileSystem, PickedFile } from '../../services/files';

/** Resolves to the text of `file` or to the reason for refusing it. Rejects when it cannot be copied. */
export async function readSpreadsheet(
  fileSystem: FileSystem,
  file: PickedFile,
): Promise<string | CsvError> {
  const fileError = checkImportFile(file.name, file.sizeBytes ?? null);
  if (fileError) {
    return fileError;
  }
  const path = await file.copyToCache();
  try {
    // Some providers report no size, so the copy is checked as well.
    return (
      checkImportFile(file.name, await fileSystem.getSizeBytes(path)) ??
      (await fileSystem.readText(path).catch(() => CSV_ENCODING_ERROR))
    );
  } finally {
    await fileSystem.removeFile(path);
  }
}
