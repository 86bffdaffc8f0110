import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { zMetric, zPeriod } from '@/api/generated/zod.gen';

import { CustomerOrdersScreen } from './CustomerOrdersScreen';
import { MetricOrdersScreen } from './MetricOrdersScreen';

type SalesParams = Partial<Record<'customerId' | 'metric' | 'period' | 'referenceDate', string>>;

export function SalesScreen(): ReactElement {
  const { customerId, metric, period, referenceDate } = useLocalSearchParams<SalesParams>();
  if (customerId) return <CustomerOrdersScreen customerId={customerId} />;
  return (
    <MetricOrdersScreen
      metric={zMetric.safeParse(metric).data ?? 'totalSales'}
      period={zPeriod.safeParse(period).data ?? 'all'}
      referenceDate={referenceDate || undefined}
    />
  );
}
