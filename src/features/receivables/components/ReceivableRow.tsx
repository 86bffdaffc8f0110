import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReceivableSummary } from '@/api/generated';
import { Avatar, Card, IconButton, MetadataText, Money, Row } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { describeLateness } from '@/features/invoices';
import { ContactButtons, openPaymentEditor } from '@/features/ledger';
import { formatCount, useFormatters } from '@/utils';

import { AgingBar } from './AgingBar';

export function ReceivableRow({ receivable }: { receivable: ReceivableSummary }): ReactElement {
  const { customer, amountDue, openCount, overdueAmount, daysOverdue } = receivable;
  const { canManagePayments } = usePermissions();
  const { formatMoney } = useFormatters();
  const isOverdue = overdueAmount > 0;
  const subtitle = isOverdue
    ? `Up to ${describeLateness(daysOverdue)}`
    : formatCount(openCount, 'open invoice');

  return (
    <Card>
      <Row
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        titleLineCount={2}
        subtitle={subtitle}
        trailing={<Money amount={amountDue} variant="title" />}
        hasChevron={false}
        accessibilityLabel={`${customer.name}, owes ${formatMoney(amountDue)}, ${subtitle}`}
        onPress={() => router.push(`/receivables/${customer.id}`)}
      />
      <View className="flex-row flex-wrap items-center justify-end gap-1 pb-2.5 pl-3.5 pr-3">
        <View className="grow basis-28 gap-1 pr-2">
          <AgingBar totals={receivable} />
          <MetadataText tone={isOverdue ? 'danger' : 'muted'}>
            {`${isOverdue ? formatMoney(overdueAmount) : 'Nothing'} overdue`}
          </MetadataText>
        </View>
        <ContactButtons customer={customer} />
        {canManagePayments && (
          <IconButton
            variant="tinted"
            icon="wallet-outline"
            accessibilityLabel={`Record payment from ${customer.name}`}
            onPress={() => openPaymentEditor({ customerId: customer.id })}
          />
        )}
      </View>
    </Card>
  );
}
