import {
  formatHistoryCsv,
  getExportFileName,
  isLoggedSession,
  toLocalDate,
  type Dog,
} from '@doorstep/core';
import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { useServices } from '../../services/Services';
import { yieldToEventLoop } from '../../store/yieldToEventLoop';
import { useSessions } from '../useRecords';

interface HistoryExport {
  /** The number of sessions that the file would have. */
  sessionCount: number;
  isExporting: boolean;
  exportHistory(): void;
}

export function useExportHistory(dog: Dog): HistoryExport {
  const { clock, shareSheet } = useServices();
  const showToast = useToast();
  const sessions = useSessions(dog.id);
  const mutation = useMutation({
    async mutationFn() {
      await yieldToEventLoop();
      await shareSheet.shareFile({
        name: getExportFileName(dog, toLocalDate(clock.getNow())),
        mimeType: 'text/csv',
        content: formatHistoryCsv(dog, sessions),
      });
    },
    onError: () =>
      showToast(
        'error',
        'We couldn’t export the file. Check that this phone has free space, then try again.',
      ),
  });
  return {
    sessionCount: sessions.filter(isLoggedSession).length,
    isExporting: mutation.isPending,
    exportHistory: () => mutation.mutate(),
  };
}
