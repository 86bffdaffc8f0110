import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DocumentCustomer } from '@/api/generated';
import { Avatar, Card, Row } from '@/components/ui';
import { ContactButtons } from '@/features/ledger';
import { formatCount, joinMetadata, useFormatters } from '@/utils';

import { ADDRESS_TYPES, formatAddressLine } from '../addresses';
import type { SalesDocument } from '../documentForm';
import { useActiveLocations } from '../hooks/useActiveLocations';

function CustomerRow({ customer }: { customer: DocumentCustomer }): ReactElement {
  const { id, name, orderCount, amountDue } = customer;
  const { formatMoney } = useFormatters();
  const avatar = <Avatar name={name} />;
  if (customer.isGuest) return <Row leading={avatar} title={name} subtitle="Guest checkout" />;

  return (
    <Row
      leading={avatar}
      title={name}
      subtitle={joinMetadata(
        orderCount === 0 ? 'No orders yet' : formatCount(orderCount, 'order'),
        amountDue > 0 && `owes ${formatMoney(amountDue)}`,
      )}
      onPress={() => router.push(`/customers/${id}`)}
      controls={<ContactButtons customer={customer} />}
    />
  );
}

/** The customer and the addresses of an order or a quote. */
export function CustomerCard({ document }: { document: SalesDocument }): ReactElement {
  const { customer, shippingAddress, billingAddress } = document;
  const hasSeveralLocations = (useActiveLocations()?.length ?? 0) > 1;
  const locationName = 'locationName' in document ? document.locationName : null;
  const isSameAddress = shippingAddress === billingAddress;
  return (
    <Card>
      <CustomerRow customer={customer} />
      {shippingAddress ? (
        <Row
          {...ADDRESS_TYPES.shippingAddress}
          {...(isSameAddress && { title: 'Ship and bill to' })}
          tone="neutral"
          subtitle={formatAddressLine(shippingAddress)}
        />
      ) : null}
      {billingAddress && !isSameAddress ? (
        <Row
          {...ADDRESS_TYPES.billingAddress}
          tone="neutral"
          subtitle={formatAddressLine(billingAddress)}
        />
      ) : null}
      {hasSeveralLocations && locationName ? (
        <Row icon="storefront-outline" tone="neutral" title="Ship from" subtitle={locationName} />
      ) : null}
    </Card>
  );
}
