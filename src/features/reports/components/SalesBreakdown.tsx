import type { ReactElement } from 'react';

import type { SalesReport } from '@/api/generated';
import {
  AmountRow,
  Card,
  CardSection,
  MetadataText,
  Money,
  Row,
  SectionHeader,
} from '@/components/ui';
import { formatCount, useFormatters } from '@/utils';

import { openMetricOrders } from '../openMetricOrders';

interface SalesBreakdownProps {
  report: SalesReport;
}

function GrossToTotalCard({ report }: SalesBreakdownProps): ReactElement {
  return (
    <Card>
      <CardSection className="gap-1">
        <AmountRow label="Gross sales" amount={report.grossSales} />
        <AmountRow label="Discounts" amount={-report.discounts} />
        <AmountRow label="Refunds and write-offs" amount={-report.refunds} />
        <AmountRow isTotal label="Total sales" amount={report.totalSales} />
      </CardSection>
      <CardSection className="gap-1">
        <MetadataText>Included in gross sales</MetadataText>
        <AmountRow label="Tax" amount={report.tax} />
        <AmountRow label="Shipping" amount={report.shipping} />
      </CardSection>
    </Card>
  );
}

function OrdersCard({ report }: SalesBreakdownProps): ReactElement {
  const { formatMoney } = useFormatters();
  const { averageOrderValue } = report;
  return (
    <Card>
      <Row
        icon="receipt-outline"
        tone="info"
        title={formatCount(report.orderCount, 'order')}
        subtitle={averageOrderValue !== null && `Average order ${formatMoney(averageOrderValue)}`}
        onPress={() => openMetricOrders('totalSales', report)}
      />
      <Row
        icon="checkmark-circle-outline"
        tone="success"
        title="Paid"
        trailing={<Money amount={report.paid} />}
        onPress={() => openMetricOrders('paid', report)}
      />
      <Row
        icon="time-outline"
        tone="warning"
        title="Outstanding"
        subtitle={formatCount(report.unpaidCount, 'invoice')}
        trailing={<Money amount={report.outstanding} />}
        onPress={() => openMetricOrders('outstanding', report)}
      />
    </Card>
  );
}

function CashFlowCard({ report }: SalesBreakdownProps): ReactElement {
  const { moneyReceived, moneyRefunded } = report;
  return (
    <Card>
      <CardSection className="gap-1">
        <AmountRow label="Money received" amount={moneyReceived} />
        <AmountRow label="Money refunded" amount={-moneyRefunded} />
        <AmountRow isTotal label="Net received" amount={moneyReceived - moneyRefunded} />
        <MetadataText>Counted on the day the money moved.</MetadataText>
      </CardSection>
    </Card>
  );
}

export function SalesBreakdown({ report }: SalesBreakdownProps): ReactElement {
  return (
    <>
      <SectionHeader title="From gross to total" />
      <GrossToTotalCard report={report} />
      <SectionHeader title="Orders" />
      <OrdersCard report={report} />
      <SectionHeader title="Money in and out" />
      <CashFlowCard report={report} />
    </>
  );
}
