import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/Services';
import { readSpreadsheet } from './readSpreadsheet';

const OPEN_FAILURE_MESSAGE =
  'We couldn’t open that file. If it’s stored online, download it to this phone and try again.';

export interface SpreadsheetFile {
  name: string;
  text: string;
}

interface SpreadsheetPicker {
  pickSpreadsheet(): void;
  isReading: boolean;
  errorMessage: string | undefined;
}

export function useSpreadsheetPicker(
  onRead: (file: SpreadsheetFile) => void,
): SpreadsheetPicker {
  const { filePicker, fileSystem } = useServices();
  const mutation = useMutation({
    /** Resolves to a message when the file is refused. */
    async mutationFn(): Promise<string | undefined> {
      const file = await filePicker.pickFile('spreadsheet');
      if (!file) {
        return undefined;
      }
      const content = await readSpreadsheet(fileSystem, file);
      if (typeof content !== 'string') {
        return content.message;
      }
      onRead({ name: file.name, text: content });
      return undefined;
    },
  });
  return {
    pickSpreadsheet: () => mutation.mutate(),
    isReading: mutation.isPending,
    errorMessage: mutation.isError ? OPEN_FAILURE_MESSAGE : mutation.data,
  };
}
