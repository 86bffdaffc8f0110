import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CatalogCustomer, Customer } from '@/api/generated';
import { Badge, Card, DetailField, ProfileHeader, Row } from '@/components/ui';
import { useFormatters } from '@/utils';

import { QuickActions } from './QuickActions';

interface CustomerCardProps {
  /** From the server, or the shorter copy in the offline catalog. */
  customer: CatalogCustomer & Partial<Customer>;
}

export function ProfileCard({ customer }: CustomerCardProps): ReactElement {
  const { formatDateFields } = useFormatters();
  const { name, createdAt, taxExempt, isGuest = false } = customer;
  const sinceText =
    createdAt &&
    `Customer since ${formatDateFields(createdAt, { month: 'short', year: 'numeric' })}`;

  return (
    <Card padded>
      <ProfileHeader
        name={name}
        tone="accent"
        metadata={isGuest ? 'Checked out as a guest' : sinceText}
      >
        {taxExempt && <Badge label="Tax exempt" tone="info" />}
      </ProfileHeader>
      <QuickActions customer={customer} isGuest={isGuest} />
    </Card>
  );
}

export function ContactCard({ customer }: CustomerCardProps): ReactElement | null {
  const { phone, email, companyId, companyName, shippingAddress, billingAddress } = customer;
  if (![phone, email, companyName, shippingAddress, billingAddress].some(Boolean)) return null;
  const hasOneAddress = shippingAddress === billingAddress;

  return (
    <Card>
      {companyName !== null && (
        <Row
          icon="business-outline"
          tone="info"
          title={companyName}
          subtitle="Company"
          onPress={companyId ? () => router.push(`/companies/${companyId}`) : undefined}
        />
      )}
      <DetailField icon="call-outline" label="Phone" value={phone} />
      <DetailField icon="mail-outline" label="E-mail" value={email} />
      <DetailField
        icon="location-outline"
        label={hasOneAddress ? 'Shipping and billing address' : 'Shipping address'}
        value={shippingAddress}
      />
      {!hasOneAddress && (
        <DetailField icon="reader-outline" label="Billing address" value={billingAddress} />
      )}
    </Card>
  );
}
