import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import { getTrafficReportOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { DetailScreen } from '@/features/navigation';

import { PeriodToolbar } from '../components/PeriodToolbar';
import { ReportBody } from '../components/ReportBody';
import { TrafficBreakdown } from '../components/TrafficBreakdown';
import { useLiveVisitorInterval } from '../hooks/useLiveVisitorInterval';
import { usePeriodSelection } from '../hooks/usePeriodSelection';

const OWNER_GUIDANCE = {
  message: 'Add one line to your online store to see its visits and conversion rate here.',
  action: { label: 'Set up site analytics', onPress: () => router.push('/integrations') },
};
const TEAM_GUIDANCE = { message: "Ask the store's owner to add site analytics in Integrations." };

export function TrafficReportScreen(): ReactElement {
  const selection = usePeriodSelection();
  const guidance = usePermissions().canManageStore ? OWNER_GUIDANCE : TEAM_GUIDANCE;
  const traffic = useQuery({
    ...getTrafficReportOptions({ query: selection.query }),
    placeholderData: keepPreviousData,
    refetchInterval: useLiveVisitorInterval(),
  });

  return (
    <DetailScreen title="Traffic report" query={traffic}>
      {traffic.data?.isTrafficSetUp === false ? (
        <ScrollBody onRefresh={() => refreshQueries(traffic)}>
          <EmptyState icon="globe-outline" title="Not set up" {...guidance} />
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
