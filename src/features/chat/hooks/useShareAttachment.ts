import { useMutation } from '@tanstack/react-query';

import { getAccessToken, useOfflineReason } from '@/api';
import type { Attachment } from '@/api/generated';
import { useFeedback } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useServices } from '@/services';

/** Downloads an attachment into the share sheet, from where it can be opened, saved or passed on. */
export function useShareAttachment({ url, name }: Attachment): {
  isDownloading: boolean;
  shareAttachment: () => void;
} {
  const { sharing } = useServices();
  const { baseUrl } = useSession();
  const { showError } = useFeedback();
  const offlineReason = useOfflineReason('download attachments');
  const download = useMutation({
    mutationFn: async () => {
      const headers = { Authorization: `Bearer ${await getAccessToken()}` };
      await sharing.shareDownload({ url: baseUrl + url, headers, fileName: name });
    },
    onError: () => showError(`Couldn't download "${name}". Try again.`),
  });

  return {
    isDownloading: download.isPending,
    shareAttachment: () => (offlineReason ? showError(offlineReason) : download.mutate()),
  };
}
