import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getReportSummaryOptions } from '@/api/generated/@tanstack/react-query.gen';
import { MetadataText, Row } from '@/components/ui';
import { DetailScreen } from '@/features/navigation';
import { formatCount } from '@/utils';

import { ExportButton } from '../components/ExportButton';
import { PeriodToolbar } from '../components/PeriodToolbar';
import { RankingCard } from '../components/RankingCard';
import { ReportBody } from '../components/ReportBody';
import { SalesChartCard } from '../components/SalesChartCard';
import { TrafficCard } from '../components/TrafficCard';
import { useLiveVisitorInterval } from '../hooks/useLiveVisitorInterval';
import { usePeriodSelection } from '../hooks/usePeriodSelection';

export function ReportsScreen(): ReactElement {
  const selection = usePeriodSelection();
  const liveVisitorInterval = useLiveVisitorInterval();
  const summary = useQuery({
    ...getReportSummaryOptions({ query: selection.query }),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => state.data?.traffic.isTrafficSetUp && liveVisitorInterval,
  });

  function openReport(name: 'sales' | 'products' | 'customers' | 'traffic'): void {
    router.push({ pathname: `/reports/${name}`, params: selection.query });
  }

  return (
    <DetailScreen
      title="Reports"
      query={summary}
      headerActions={<ExportButton selection={selection} />}
    >
      <PeriodToolbar selection={selection} />
      <ReportBody query={summary}>
        {(report) => (
          <>
            <SalesChartCard report={report}>
              <Row
                title="Sales breakdown"
                trailing={<MetadataText>{formatCount(report.orderCount, 'order')}</MetadataText>}
                onPress={() => openReport('sales')}
              />
            </SalesChartCard>
            <TrafficCard traffic={report.traffic} onPress={() => openReport('traffic')} />
            <RankingCard
              recordsName="products"
              entries={report.topProducts.map((item) => ({ ...item, amount: item.revenue }))}
              onPressEntry={(id) => router.push(`/products/${id}`)}
              onSeeAll={() => openReport('products')}
            />
            <RankingCard
              recordsName="customers"
              entries={report.topCustomers.map((item) => ({ ...item, amount: item.totalSales }))}
              onPressEntry={(id) => router.push(`/customers/${id}`)}
              onSeeAll={() => openReport('customers')}
            />
          </>
        )}
      </ReportBody>
    </DetailScreen>
  );
}
