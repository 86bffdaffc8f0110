import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import type { CustomerReport, RankedCustomer } from '@/api/generated';
import { getCustomerReportInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card, StatGroup, type RecordRowProps } from '@/components/ui';
import { DetailScreen } from '@/features/navigation';
import { formatCount, formatNumber, joinMetadata, useFormatters } from '@/utils';

import { PeriodToolbar } from '../components/PeriodToolbar';
import { RankingList } from '../components/RankingList';
import { usePeriodSelection } from '../hooks/usePeriodSelection';

interface CustomerCountsCardProps {
  report: CustomerReport | undefined;
  /** No order precedes all time, so it has no split into new and returning customers. */
  isAllTime: boolean;
}

function CustomerCountsCard({ report, isAllTime }: CustomerCountsCardProps): ReactElement {
  const counts = isAllTime
    ? [{ label: 'Customers who have ordered', count: report?.customerCount }]
    : [
        { label: 'Customers', count: report?.customerCount },
        { label: 'New', count: report?.newCustomerCount },
        { label: 'Returning', count: report?.returningCustomerCount },
      ];
  return (
    <Card padded>
      <StatGroup
        stats={counts.map(({ label, count }) => ({
          label,
          value: count === undefined ? '—' : formatNumber(count),
        }))}
      />
    </Card>
  );
}

export function CustomerReportScreen(): ReactElement {
  const selection = usePeriodSelection();
  const { formatMoney } = useFormatters();
  const customers = usePagedList(getCustomerReportInfiniteOptions({ query: selection.query }));

  function getRowProps(customer: RankedCustomer): RecordRowProps {
    const { id, name, orderCount, totalSales, outstanding } = customer;
    return {
      title: name,
      metadata: joinMetadata(
        formatCount(orderCount, 'order'),
        outstanding > 0 && `${formatMoney(outstanding)} due`,
      ),
      amount: totalSales,
      onPress: () => router.push(`/customers/${id}`),
    };
  }

  return (
    <DetailScreen title="Customer report" query={customers}>
      <PeriodToolbar selection={selection} />
      <RankingList
        list={customers}
        header={
          <CustomerCountsCard
            report={customers.data}
            isAllTime={selection.query.period === 'all'}
          />
        }
        getValue={(customer) => customer.totalSales}
        getRowProps={getRowProps}
        emptyIcon="people-outline"
        emptyMessage="Nobody placed an order. Try a longer or an earlier period."
      />
    </DetailScreen>
  );
}
