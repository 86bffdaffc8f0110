import type { ReactElement } from 'react';

import { useIsOnline } from '@/api';
import type { TrafficReport } from '@/api/generated';
import { Card, Row, Text } from '@/components/ui';
import { formatCount, formatNumber } from '@/utils';

import { formatConversionRate } from '../conversionRate';
import { ChartCard } from './ChartCard';

export function TrafficBreakdown({ report }: { report: TrafficReport }): ReactElement {
  const { visits, liveVisitors, storefrontOrderCount, registeredUsers } = report;
  const isOnline = useIsOnline();

  return (
    <>
      <ChartCard
        title="Site visits"
        unit="visits"
        report={report}
        total={visits}
        isEmpty={visits === 0}
      />
      <Card>
        <Row
          icon="radio-outline"
          tone="success"
          title="Live visitors"
          subtitle={isOnline ? 'In the last 5 minutes' : "Unknown while you're offline"}
          trailing={<Text variant="heading">{isOnline ? formatNumber(liveVisitors) : '—'}</Text>}
        />
        <Row
          icon="cart-outline"
          tone="info"
          title="Conversion rate"
          subtitle={formatCount(storefrontOrderCount, 'online order')}
          trailing={<Text variant="heading">{formatConversionRate(report)}</Text>}
        />
        <Row
          icon="person-add-outline"
          tone="accent"
          title="Registered users"
          subtitle="Opened an account"
          trailing={<Text variant="heading">{formatNumber(registeredUsers)}</Text>}
        />
      </Card>
    </>
  );
}
