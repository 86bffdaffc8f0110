import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Notice, type Action } from '@/components/ui';
import { getEntryHref } from '@/features/offline';

import type { CustomerFormValues } from '../customerForm';
import { useDuplicateCustomers, type DuplicateMatch } from '../hooks/useDuplicateCustomers';

interface DuplicateNoticesProps {
  control: Control<CustomerFormValues>;
  excludedId?: string;
  /** Replaces the link to the existing customer. */
  getAction?: (match: DuplicateMatch) => Action | undefined;
}

function getOpenAction({ customer, isPending }: DuplicateMatch): Action {
  return {
    label: 'Open',
    accessibilityLabel: `Open ${customer.name}`,
    onPress: () => router.push(isPending ? getEntryHref(customer.id) : `/customers/${customer.id}`),
  };
}

export function DuplicateNotices({
  control,
  excludedId,
  getAction,
}: DuplicateNoticesProps): ReactElement[] {
  const [email, phone] = useWatch({ control, name: ['email', 'phone'] });
  return useDuplicateCustomers(email, phone, excludedId).map((match) => (
    <Notice
      key={match.customer.id}
      tone="warning"
      title="Possible duplicate"
      message={`${match.customer.name} already has this ${match.fieldLabel}.`}
      action={getAction?.(match) ?? getOpenAction(match)}
    />
  ));
}
