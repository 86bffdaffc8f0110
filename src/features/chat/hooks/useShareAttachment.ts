import { useOfflineReason, useShareDownload } from '@/api';
import type { Attachment } from '@/api/generated';
import { useFeedback } from '@/components/ui';

/** Downloads an attachment into the share sheet, from where it can be opened, saved or passed on. */
export function useShareAttachment({ url, name }: Attachment): {
  isDownloading: boolean;
  shareAttachment: () => void;
} {
  const { isDownloading, shareDownload } = useShareDownload();
  const { showError } = useFeedback();
  const offlineReason = useOfflineReason('download attachments');

  function shareAttachment(): void {
    if (offlineReason) return showError(offlineReason);
    const failureMessage = `Couldn't download "${name}". Try again.`;
    shareDownload({ path: url, fileName: name, failureMessage });
  }

  return { isDownloading, shareAttachment };
}
