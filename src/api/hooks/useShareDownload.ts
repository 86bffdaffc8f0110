import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useFeedback } from '@/components/ui';
import { useServices } from '@/services';

import { getAccessToken, requireSession } from '../accessToken';
import { invalidateServerData } from '../queryClient';

interface Download {
  /** On the store's server, with any query string. */
  path: string;
  fileName: string;
  failureMessage: string;
}

/** Downloads a file as the signed-in user, and opens the share sheet with it. */
export function useShareDownload(): {
  isDownloading: boolean;
  shareDownload: (download: Download) => void;
} {
  const { sharing } = useServices();
  const { showError } = useFeedback();
  const queryClient = useQueryClient();

  const { mutate, isPending } = useMutation({
    mutationFn: async ({ path, fileName }: Download) => {
      const url = requireSession().baseUrl + path;
      const headers = { Authorization: `Bearer ${await getAccessToken()}` };
      await sharing.shareDownload({ url, headers, fileName });
    },
    onError: (_error, { failureMessage }) => {
      showError(failureMessage);
      // A download reports no HTTP status. A refetch reveals an ended session or a changed role.
      return invalidateServerData(queryClient);
    },
  });
  return { isDownloading: isPending, shareDownload: mutate };
}
