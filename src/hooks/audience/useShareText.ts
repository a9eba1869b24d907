import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { useServices } from '../../services/Services';

interface SharedText {
  subject: string;
  text: string;
}

/** Returns a function that opens the share sheet and reports a failure in a toast. */
export function useShareText(): (message: SharedText) => void {
  const { shareSheet } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: (message: SharedText) => shareSheet.shareText(message),
    onError: () =>
      showToast('error', 'We couldn’t open sharing. Please try again.'),
  }).mutate;
}
