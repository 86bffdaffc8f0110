import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { refreshQueries } from '@/api';
import type { Overview, Period } from '@/api/generated';
import { getOverviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { Notice } from '@/components/ui';
import { QueryContent, TabScreen } from '@/features/navigation';
import {
  NO_DATA_MESSAGE,
  PeriodChips,
  PeriodContent,
  useLiveVisitorInterval,
} from '@/features/reports';

import { AttentionSection } from '../components/AttentionSection';
import { CreateButton } from '../components/CreateButton';
import { MetricCards } from '../components/MetricCards';
import { OnboardingSection } from '../components/OnboardingSection';
import { OverviewSkeleton } from '../components/OverviewSkeleton';
import { SalesTrendCard } from '../components/SalesTrendCard';
import { StoreHeading } from '../components/StoreHeading';

interface OverviewContentProps {
  overview: Overview;
  isPlaceholder: boolean;
}

function OverviewContent({ overview, isPlaceholder }: OverviewContentProps): ReactElement {
  const { attention, onboarding } = overview;
  return (
    <>
      <PeriodContent isPlaceholder={isPlaceholder}>
        <MetricCards overview={overview} />
        {onboarding ? (
          <Notice tone="neutral" icon="bar-chart-outline" message={NO_DATA_MESSAGE} />
        ) : (
          <SalesTrendCard overview={overview} />
        )}
      </PeriodContent>
      <AttentionSection attention={attention} isHiddenWhenEmpty={onboarding !== null} />
      {onboarding && <OnboardingSection {...onboarding} />}
    </>
  );
}

export function OverviewScreen(): ReactElement {
  const [period, setPeriod] = useState<Period>('month');
  const liveVisitorInterval = useLiveVisitorInterval();
  const overview = useQuery({
    ...getOverviewOptions({ query: { period } }),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      typeof state.data?.liveVisitors === 'number' && liveVisitorInterval,
  });

  return (
    <TabScreen title="Overview" query={overview}>
      <ScrollBody hasFloatingButton onRefresh={() => refreshQueries(overview)}>
        <StoreHeading overview={overview.isPlaceholderData ? undefined : overview.data} />
        <PeriodChips value={period} onChange={setPeriod} />
        <QueryContent isInline query={overview} skeleton={<OverviewSkeleton />}>
          {(data) => <OverviewContent overview={data} isPlaceholder={overview.isPlaceholderData} />}
        </QueryContent>
      </ScrollBody>
      <CreateButton />
    </TabScreen>
  );
}
