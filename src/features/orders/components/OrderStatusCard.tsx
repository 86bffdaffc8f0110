import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Order, OrderStatus } from '@/api/generated';
import { AmountHeader, Card, CardSection, Row, StatusStepper } from '@/components/ui';
import { joinMetadata, useFormatters } from '@/utils';

import { ORDER_STATUSES, PAYMENT_BADGES } from '../orderStatuses';

const STEP_STATUSES: OrderStatus[] = ['pending', 'processing', 'completed'];
const STEP_LABELS = STEP_STATUSES.map((status) => ORDER_STATUSES[status].label);

function OrderStepper({ status }: { status: OrderStatus }): ReactElement {
  return STEP_STATUSES.includes(status) ? (
    <StatusStepper steps={STEP_LABELS} currentIndex={STEP_STATUSES.indexOf(status)} />
  ) : (
    <StatusStepper steps={STEP_LABELS} currentIndex={1} interruption={ORDER_STATUSES[status]} />
  );
}

export function OrderStatusCard({ order }: { order: Order }): ReactElement {
  const { formatDateTime, formatInlineDate, formatMoney } = useFormatters();
  const { total, amountDue, quoteId } = order;
  const dueText = `due ${formatInlineDate(order.dueDate)}`;
  const metadata = joinMetadata(
    formatDateTime(order.createdAt),
    amountDue > 0 && (amountDue === total ? dueText : `${formatMoney(amountDue)} ${dueText}`),
  );

  return (
    <Card>
      <CardSection>
        <AmountHeader
          amount={total}
          badge={PAYMENT_BADGES[order.displayedPaymentStatus]}
          metadata={metadata}
        />
        <OrderStepper status={order.status} />
      </CardSection>
      {quoteId !== null && (
        <Row
          icon="document-text-outline"
          title={`From quote ${order.quoteNumber}`}
          onPress={() => router.push(`/quotes/${quoteId}`)}
        />
      )}
    </Card>
  );
}
