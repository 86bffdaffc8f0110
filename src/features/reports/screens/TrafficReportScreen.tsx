import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import { getTrafficReportOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { DetailScreen } from '@/features/navigation';

import { PeriodToolbar } from '../components/PeriodToolbar';
import { ReportBody } from '../components/ReportBody';
import { TrafficBreakdown } from '../components/TrafficBreakdown';
import { TrafficSetupState } from '../components/TrafficSetupState';
import { useLiveVisitorInterval } from '../hooks/useLiveVisitorInterval';
import { usePeriodSelection } from '../hooks/usePeriodSelection';

export function TrafficReportScreen(): ReactElement {
  const selection = usePeriodSelection();
  const traffic = useQuery({
    ...getTrafficReportOptions({ query: selection.query }),
    placeholderData: keepPreviousData,
    refetchInterval: useLiveVisitorInterval(),
  });

  return (
    <DetailScreen title="Traffic report" query={traffic}>
      {traffic.data?.isTrafficSetUp === false ? (
        <ScrollBody onRefresh={() => refreshQueries(traffic)}>
          <TrafficSetupState />
        </ScrollBody>
      ) : (
        <>
          <PeriodToolbar selection={selection} />
          <ReportBody query={traffic}>
            {(report) => <TrafficBreakdown report={report} />}
          </ReportBody>
        </>
      )}
    </DetailScreen>
  );
}
