import { useShareDownload } from '@/api';
import type { ExportRecordsData, ExportRecordType } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import { useSession } from '@/features/auth';

import type { PeriodSelection } from './usePeriodSelection';

/** Downloads the selected period's records as CSV and opens the share sheet. */
export function useExport({ query }: PeriodSelection): {
  isExporting: boolean;
  exportRecords: (recordType: ExportRecordType) => void;
} {
  const { store } = useSession();
  const { isDownloading, shareDownload } = useShareDownload();
  const periodName = query.period === 'all' ? 'all' : `${query.period}-${query.referenceDate}`;

  function exportRecords(recordType: ExportRecordType): void {
    const request: ExportRecordsData = {
      url: '/api/exports/{recordType}',
      path: { recordType },
      query,
    };
    shareDownload({
      path: client.buildUrl(request),
      fileName: `${store.slug}-${recordType}-${periodName}.csv`,
      failureMessage: `Couldn't export the ${recordType}. Check your connection and try again.`,
    });
  }

  return { isExporting: isDownloading, exportRecords };
}
