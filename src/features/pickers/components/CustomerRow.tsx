import type { ReactElement } from 'react';

import type { CatalogCustomer, CustomerSummary } from '@/api/generated';
import { Avatar, RecordRow, type BadgeProps } from '@/components/ui';
import { useFormatters } from '@/utils';

const PENDING_BADGE: BadgeProps = { label: 'Pending sync', tone: 'neutral' };

interface CustomerRowProps {
  customer: CatalogCustomer & Partial<CustomerSummary>;
  isPending?: boolean;
  /** Shows the e-mail address or phone number instead, in a list of one company's contacts. */
  hidesCompany?: boolean;
  onPress: () => void;
}

export function CustomerRow({
  customer,
  isPending,
  hidesCompany,
  onPress,
}: CustomerRowProps): ReactElement {
  const { formatMoney } = useFormatters();
  const { name, email, phone, balance = 0 } = customer;
  const companyName = hidesCompany ? null : customer.companyName;
  const balanceBadge: BadgeProps | undefined =
    balance > 0 ? { label: `Owes ${formatMoney(balance)}`, tone: 'warning' } : undefined;

  return (
    <RecordRow
      leading={<Avatar name={name} tone={isPending ? 'neutral' : 'accent'} />}
      title={name}
      metadata={companyName ?? email ?? phone}
      badge={isPending ? PENDING_BADGE : balanceBadge}
      onPress={onPress}
    />
  );
}
