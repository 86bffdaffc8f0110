import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar, Badge, Card, Row, type IconName } from '@/components/ui';
import { summarizeEntry, type QueueEntryOf } from '@/features/offline';
import { useFormatters } from '@/utils';

export function UnsentCustomer({ entry }: { entry: QueueEntryOf<'customer'> }): ReactElement {
  const formatters = useFormatters();
  const { id, input, preview, createdAt } = entry;
  const fields: { icon: IconName; title: string; subtitle?: string | null }[] = [
    { icon: 'mail-outline', title: 'E-mail', subtitle: input.email },
    { icon: 'call-outline', title: 'Phone', subtitle: input.phone },
    { icon: 'business-outline', title: 'Company', subtitle: preview.companyName },
    { icon: 'receipt-outline', title: 'Billing address', subtitle: input.billingAddress },
    { icon: 'location-outline', title: 'Shipping address', subtitle: input.shippingAddress },
  ];

  return (
    <>
      <Card>
        <Row
          leading={<Avatar name={input.name} />}
          title={input.name}
          subtitle={formatters.formatDateTime(createdAt)}
          trailing={<Badge {...summarizeEntry(entry, formatters).badge} />}
        />
        {fields
          .filter((field) => field.subtitle)
          .map((field) => (
            <Row key={field.title} tone="neutral" {...field} />
          ))}
      </Card>
      <Card>
        <Row
          icon="cart-outline"
          tone="success"
          title="New order"
          onPress={() => router.push(`/orders/new?customerId=${id}`)}
        />
        <Row
          icon="document-text-outline"
          tone="info"
          title="New quote"
          onPress={() => router.push(`/quotes/new?customerId=${id}`)}
        />
      </Card>
    </>
  );
}
