import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getAccessToken, invalidateServerData } from '@/api';
import type { ExportRecordsData, ExportRecordType } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import { useFeedback } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useServices } from '@/services';

import type { PeriodSelection } from './usePeriodSelection';

/** Downloads the selected period's records as CSV and opens the share sheet. */
export function useExport({
  query,
}: PeriodSelection): UseMutationResult<void, Error, ExportRecordType> {
  const { baseUrl, store } = useSession();
  const { sharing } = useServices();
  const { showError } = useFeedback();
  const queryClient = useQueryClient();
  const periodName = query.period === 'all' ? 'all' : `${query.period}-${query.referenceDate}`;

  return useMutation({
    mutationFn: async (recordType) => {
      const request: ExportRecordsData = {
        url: '/api/exports/{recordType}',
        path: { recordType },
        query,
      };
      await sharing.shareDownload({
        url: client.buildUrl({ ...request, baseURL: baseUrl }),
        headers: { Authorization: `Bearer ${await getAccessToken()}` },
        fileName: `${store.slug}-${recordType}-${periodName}.csv`,
      });
    },
    onError: (_error, recordType) => {
      showError(`Couldn't export the ${recordType}. Check your connection and try again.`);
      // A download reports no HTTP status. A refetch reveals an ended session or a changed role.
      return invalidateServerData(queryClient);
    },
  });
}
